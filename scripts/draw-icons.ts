// Draws the phone app's icons from the logo. Run it after changing that: npx tsx scripts/draw-icons.ts
import { mkdir } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { LOGO } from "../packages/theme/src";

const { size, strokeWidth, paths, ground } = LOGO;
const middle = size / 2;

function tile(radius: number): string {
  return `<linearGradient id="ground" x2="0" y2="1">
      <stop stop-color="${ground[0]}"/><stop offset="1" stop-color="${ground[1]}"/>
    </linearGradient>
    <rect width="${size}" height="${size}" rx="${radius}" fill="url(#ground)"/>`;
}

function mark(scale: number): string {
  return `<path d="${paths.join(" ")}" fill="none" stroke="#fff" stroke-width="${strokeWidth}"
    stroke-linecap="round" stroke-linejoin="round"
    transform="translate(${middle} ${middle}) scale(${scale}) translate(-${middle} -${middle})"/>`;
}

const ICONS = [
  { name: "icon", pixels: 1024, drawing: tile(0) + mark(1) },
  // Android may crop all but a circle of 61% of the width.
  { name: "adaptive-icon", pixels: 1024, drawing: mark(0.7) },
  { name: "splash", pixels: 512, drawing: tile(11) + mark(1) },
  { name: "notification-icon", pixels: 96, drawing: mark(1.45) },
];

const folder = new URL("../mobile/assets/", import.meta.url);
await mkdir(folder, { recursive: true });
for (const { name, pixels, drawing } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${size} ${size}">${drawing}</svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel.
  if (name === "icon") image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(fileURLToPath(new URL(`${name}.png`, folder)));
}
