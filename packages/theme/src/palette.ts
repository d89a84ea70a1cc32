import { ACCENTS, type AccentName, type Scheme } from "./accents";

const SCHEMES = {
  light: {
    surfaces: {
      page: "#FFFFFF",
      card: "#F5FAF8",
      quiet: "#ECF5F2",
      border: "#DDEAE6",
      outline: "#7C8F93",
      foreground: "#020817",
      muted: "#5B6B81",
    },
    success: { fill: "#16A34A", text: "#15803D" },
    warning: { fill: "#F59F0A", text: "#B35309" },
    danger: { fill: "#EF4444", text: "#BA1C1C" },
    tintShare: 0.09,
  },
  dark: {
    surfaces: {
      page: "#121E20",
      card: "#18282B",
      quiet: "#203538",
      border: "#203538",
      outline: "#668081",
      foreground: "#EAF3F1",
      muted: "#9AB0AE",
    },
    success: { fill: "#22C55E", text: "#4ADE80" },
    warning: { fill: "#FACC14", text: "#FBBD23" },
    danger: { fill: "#7F1D1D", text: "#F87171" },
    tintShare: 0.16,
  },
};

function channels(hex: string): number[] {
  return [1, 3, 5].map((at) => Number.parseInt(hex.slice(at, at + 2), 16));
}

function mix(ground: string, color: string, share: number): string {
  const over = channels(color);
  const mixed = channels(ground).map((value, at) =>
    Math.round(value + ((over[at] ?? value) - value) * share),
  );
  return `#${mixed.map((value) => value.toString(16).padStart(2, "0")).join("")}`;
}

/** Every colour, as `#RRGGBB`. A tint is the opaque ground of a pill or banner, under the text form. */
export function palette(scheme: Scheme, accentName: AccentName = "teal") {
  const { surfaces, success, warning, danger, tintShare } = SCHEMES[scheme];
  const accent = ACCENTS[accentName][scheme];
  const tint = (color: string) => mix(surfaces.page, color, tintShare);
  return {
    ...surfaces,
    accent: accent.fill,
    accentText: accent.text,
    accentTint: tint(accent.fill),
    onAccent: "#020817",
    success: success.fill,
    successText: success.text,
    successTint: tint(success.fill),
    warning: warning.fill,
    warningText: warning.text,
    warningTint: tint(warning.fill),
    danger: danger.fill,
    dangerText: danger.text,
    // The dark fill is too deep to tint with.
    dangerTint: tint(SCHEMES.light.danger.fill),
  };
}
export type Palette = ReturnType<typeof palette>;

function kebab(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

/** As `{ "--accent-text": "8 121 104" }`. */
export function cssVariables(colors: Palette): Record<`--${string}`, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([name, hex]) => [`--${kebab(name)}`, channels(hex).join(" ")]),
  );
}

/** Tailwind's `colors`, reading those variables: `bg-card`, `text-accent-text`. */
export function tailwindColors(): Record<string, string> {
  return Object.fromEntries(
    Object.keys(palette("light")).map((name) => [kebab(name), `rgb(var(--${kebab(name)}) / <alpha-value>)`]),
  );
}
