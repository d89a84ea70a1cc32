import { describe, expect, it } from "vitest";
import { ACCENT_NAMES, accentNamed, cssVariables, palette, tailwindColors } from "./index";

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => Number.parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [dark, light] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

const TONES = ["accent", "success", "warning", "danger"];
const GROUNDS = ["page", "card", "quiet"];
const pairs = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

const WORDS = [
  ...pairs(["foreground", "muted", ...TONES.map((tone) => `${tone}Text`)], GROUNDS),
  ...TONES.flatMap((tone) => pairs(["foreground", "muted", `${tone}Text`], [`${tone}Tint`])),
  ["onAccent", "accent"],
];
const CONTROLS = pairs(["accent", "outline"], GROUNDS);

describe.each(pairs(["light", "dark"], [...ACCENT_NAMES]))("%s with %s", (scheme, accent) => {
  const colors = palette(scheme, accent);
  const below = (least, list) =>
    list.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < least);

  it("gives words a contrast of 4.5", () => expect(below(4.5, WORDS)).toEqual([]));
  it("gives controls a contrast of 3", () => expect(below(3, CONTROLS)).toEqual([]));
});

it("falls back to teal for an unknown accent", () => {
  expect(accentNamed("pink")).toBe("pink");
  expect(accentNamed("plaid")).toBe("teal");
});

it("names the same variables for CSS and Tailwind", () => {
  expect(cssVariables(palette("light"))["--accent-text"]).toBe("8 121 104");
  expect(tailwindColors()["accent-text"]).toBe("rgb(var(--accent-text) / <alpha-value>)");
});
