import type { Palette } from "@homeward/theme";

/** What a status means. */
export type Tone = "muted" | "accent" | "success" | "warning" | "danger";
/** What words and icons are drawn in. */
export type Ink = Tone | "default" | "onAccent";

export const INK_COLOR = {
  default: "foreground",
  muted: "muted",
  accent: "accentText",
  success: "successText",
  warning: "warningText",
  danger: "dangerText",
  onAccent: "onAccent",
} satisfies Record<Ink, keyof Palette>;

export const INK_CLASS = {
  default: "text-foreground",
  muted: "text-muted",
  accent: "text-accent-text",
  success: "text-success-text",
  warning: "text-warning-text",
  danger: "text-danger-text",
  onAccent: "text-on-accent",
} satisfies Record<Ink, string>;

export const TINT_CLASS = {
  muted: "bg-quiet",
  accent: "bg-accent-tint",
  success: "bg-success-tint",
  warning: "bg-warning-tint",
  danger: "bg-danger-tint",
} satisfies Record<Tone, string>;

export const FILL_CLASS = {
  muted: "bg-outline",
  accent: "bg-accent",
  success: "bg-success",
  warning: "bg-warning",
  danger: "bg-danger-text",
} satisfies Record<Tone, string>;
