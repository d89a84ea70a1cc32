export type Scheme = "light" | "dark";

/** `fill` is for surfaces; `text` is for words and small icons. */
export interface Forms {
  fill: string;
  text: string;
}

export const ACCENT_NAMES = ["teal", "blue", "indigo", "violet", "pink", "orange", "gold", "green"] as const;
export type AccentName = (typeof ACCENT_NAMES)[number];

export const ACCENTS: Record<AccentName, Record<Scheme, Forms>> = {
  teal: { light: { fill: "#108F7A", text: "#087968" }, dark: { fill: "#14A38C", text: "#5EE0C8" } },
  blue: { light: { fill: "#2B8AE8", text: "#1263B8" }, dark: { fill: "#4A9FF0", text: "#8AC4FA" } },
  indigo: { light: { fill: "#737DF2", text: "#4A4FCF" }, dark: { fill: "#858EF5", text: "#B0B7FC" } },
  violet: { light: { fill: "#A56BEE", text: "#7A38CC" }, dark: { fill: "#B280F2", text: "#D2B2FB" } },
  pink: { light: { fill: "#E8529A", text: "#B41F68" }, dark: { fill: "#EE6AAA", text: "#F9A8D0" } },
  orange: { light: { fill: "#E2621B", text: "#AC430A" }, dark: { fill: "#F07E38", text: "#FDB583" } },
  gold: { light: { fill: "#B0830B", text: "#82600A" }, dark: { fill: "#D6A520", text: "#F2D06B" } },
  green: { light: { fill: "#4F9A22", text: "#39721A" }, dark: { fill: "#68B535", text: "#A5DE78" } },
};

/** Teal for a name that is not one of the eight. */
export function accentNamed(name: string): AccentName {
  return ACCENT_NAMES.find((accent) => accent === name) ?? "teal";
}
