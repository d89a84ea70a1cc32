export * from "./api";
export type { CallOptions, ServerClient } from "./client/server-client";
export * from "./ports";
export { hashByChunks } from "./transfers/hash-by-chunks";
