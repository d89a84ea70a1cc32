export * from "./accents";
export * from "./logo";
export * from "./palette";
