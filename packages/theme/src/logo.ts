/** A house with an arrow rising into it: SVG paths on a square, to be stroked with round ends. */
export const LOGO = {
  size: 48,
  strokeWidth: 3.2,
  paths: [
    "M17 36h-2a4 4 0 0 1-4-4V22.4a4 4 0 0 1 1.4-3.04l9-7.7a4 4 0 0 1 5.2 0l9 7.7A4 4 0 0 1 37 22.4V32a4 4 0 0 1-4 4h-2",
    "M24 36V21.5M18.8 26.4l5.2-5.2 5.2 5.2",
  ],
  /** The tile behind it runs from the first colour at the top to the second. */
  ground: ["#19B59B", "#0A6F61"],
} as const;
