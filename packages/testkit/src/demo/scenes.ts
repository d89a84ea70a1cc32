// Landscapes as SVG, drawn from a seed, so that the demo needs no photograph.
import { seededBytes } from "../bytes";

type Palette = readonly [
  sky: string,
  glow: string,
  horizon: string,
  light: string,
  far: string,
  near: string,
];

const PALETTES = {
  dawn: ["#5b7fbd", "#f0a9a0", "#ffe3b3", "#fff6dc", "#b790ad", "#35305c"],
  noon: ["#2483d9", "#7cc4f2", "#e2f5fb", "#ffffff", "#7fb8b2", "#1d5c45"],
  sunset: ["#3b2667", "#e2587a", "#ffc069", "#fff0c2", "#c2597a", "#2a1540"],
  golden: ["#4f9dc4", "#f4d9a0", "#ffc46b", "#fffbe8", "#e2a35d", "#7a3a1e"],
  mist: ["#8fb3b8", "#cfe0da", "#f4f3e4", "#ffffff", "#9dbbb0", "#173c38"],
  night: ["#060b26", "#15306b", "#3c78a0", "#f3f6ff", "#24467a", "#050a1c"],
  spring: ["#57aee8", "#b3e0f5", "#fdf6d8", "#fffef2", "#a9d17c", "#2f7a35"],
} satisfies Record<string, Palette>;
const BRIGHTS = ["#f2545b", "#ffb627", "#ff7eb6", "#ffffff", "#9b6bf2", "#20c5c0"];

interface Canvas {
  width: number;
  height: number;
  palette: Palette;
  between(low: number, high: number): number;
  pick<T>(choices: T[]): T | undefined;
}

const repeat = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join("");

/** The colour of land at a depth from 0, the horizon, to 1, the foreground. */
function land({ palette }: Canvas, depth: number): string {
  const channel = (color: string, at: number) => Number.parseInt(color.slice(at, at + 2), 16);
  const mixed = [1, 3, 5].map(
    (at) => channel(palette[4], at) * (1 - depth) + channel(palette[5], at) * depth,
  );
  return `rgb(${mixed.map(Math.round)})`;
}

/** The height of a skyline along the picture. `roughness` runs from dunes at 0.2 to crags at 0.55. */
function contour({ height, between }: Canvas, level: number, swing: number, roughness: number) {
  const waves = [0, 1, 2, 3, 4, 5].map((octave) => ({
    octave,
    phase: between(0, 7),
    pace: between(0.8, 1.3),
  }));
  return (x: number) =>
    waves.reduce(
      (y, { octave, phase, pace }) =>
        y + swing * height * roughness ** octave * Math.sin((x / 170) * 2.1 ** octave * pace + phase),
      level * height,
    );
}

function ground(canvas: Canvas, top: (x: number) => number, depth: number): string {
  const points = repeat(canvas.width / 4 + 1, (step) => `${step * 4},${top(step * 4).toFixed(1)} `);
  return `<polygon points="${points}${canvas.width},${canvas.height} 0,${canvas.height}" fill="${land(canvas, depth)}"/>`;
}

const ranges = (canvas: Canvas, level: number, roughness: number, count = 5) =>
  repeat(count, (index) => {
    const depth = index / (count - 1);
    return ground(canvas, contour(canvas, level + depth * (0.88 - level), 0.055, roughness), depth);
  });

function water(canvas: Canvas, level: number, sunX: number): string {
  const { width, height, palette, between } = canvas;
  const glints = repeat(90, () => {
    const depth = between(0, 1) ** 1.6;
    const length = between(10, 40) + depth * 90;
    const x = sunX + between(-1, 1) * (30 + depth * 150) - length / 2;
    const y = height * (level + depth * (1 - level));
    return `<rect x="${x}" y="${y}" width="${length}" height="${1.5 + depth * 4}" rx="3" fill="${palette[3]}" opacity="${between(0.15, 0.6)}"/>`;
  });
  return `<rect y="${height * level}" width="${width}" height="${height * (1 - level)}" fill="url(#water)"/>${glints}`;
}

const pine = (x: number, y: number, size: number, fill: string) =>
  repeat(5, (tier) => {
    const half = size * (0.08 + tier * 0.04);
    return `<path d="M${x} ${y - size + tier * size * 0.16}l${half} ${size * 0.38}h${-2 * half}z" fill="${fill}"/>`;
  });

const SUBJECTS: [subject: (canvas: Canvas, sunX: number) => string, moods: (keyof typeof PALETTES)[]][] = [
  [(canvas) => ranges(canvas, 0.5, 0.5), ["dawn", "sunset", "night", "noon"]],
  [
    (canvas, sunX) => {
      const boat = `translate(${canvas.between(0.2, 0.8) * canvas.width} ${canvas.height * 0.76})`;
      return `${ground(canvas, contour(canvas, 0.6, 0.04, 0.45), 0.2)}${water(canvas, 0.6, sunX)}<g transform="${boat}"><path d="M-62 0h124l-22 22h-84z" fill="${land(canvas, 1)}"/><path d="M4-8v-170q62 80 60 170zM-4-8v-140l-58 140z" fill="${canvas.palette[3]}"/></g>`;
    },
    ["sunset", "noon", "golden", "dawn"],
  ],
  [
    (canvas) =>
      repeat(4, (row) => {
        const top = contour(canvas, 0.56 + row * 0.13, 0.04, 0.25);
        const trees = repeat(46 - row * 12, () => {
          const x = canvas.between(0, canvas.width);
          return pine(x, top(x) + 8, canvas.between(0.7, 1.3) * (55 + row * row * 24), land(canvas, row / 3));
        });
        return ground(canvas, top, row / 3) + trees;
      }),
    ["mist", "noon", "dawn", "night"],
  ],
  [
    (canvas) =>
      ranges(canvas, 0.72, 0.3, 4) +
      repeat(5, (index) => {
        const place = `translate(${((((index * 2) % 5) + canvas.between(0.3, 0.7)) / 5) * canvas.width} ${canvas.between(0.15, 0.55) * canvas.height}) scale(${0.35 + index * index * 0.07})`;
        const skin = (scale: number) =>
          `<path transform="scale(${scale} 1)" d="M-14 86C-30 56-70 34-70-10a70 70 0 0 1 140 0c0 44-40 66-56 96z" fill="${canvas.pick(BRIGHTS)}"/>`;
        return `<g transform="${place}">${[1, 0.66, 0.26].map(skin).join("")}<path d="M-12 86l3 18h18l3-18" fill="none" stroke="#4a3426"/><rect x="-10" y="102" width="20" height="15" rx="3" fill="#5d3f2a"/></g>`;
      }),
    ["noon", "golden", "dawn", "spring"],
  ],
  [
    (canvas, sunX) =>
      repeat(3, (row) =>
        repeat(16, (column) => {
          const [x, wide] = [(column * canvas.width) / 15 - canvas.between(0, 40), canvas.between(48, 84)];
          const top = canvas.height * (canvas.between(0.36, 0.56) + row * 0.09);
          const windows = repeat(row * 9, () => {
            const [across, down] = [Math.floor(canvas.between(0, 4)), Math.floor(canvas.between(0, 9))];
            return `<rect x="${x + 7 + across * 10}" y="${top + 12 + down * 16}" width="5" height="8" fill="#ffd98a"/>`;
          });
          return `<rect x="${x}" y="${top}" width="${wide}" height="${canvas.height}" fill="${land(canvas, row / 2)}"/>${windows}`;
        }),
      ) + water(canvas, 0.84, sunX),
    ["night", "sunset", "dawn"],
  ],
  [
    (canvas) =>
      ranges(canvas, 0.5, 0.2, 4) +
      repeat(150, (index) => {
        const depth = (index / 150) ** 2.5;
        const petals = repeat(
          6,
          (petal) => `<ellipse cy="-9" rx="5" ry="8" transform="rotate(${petal * 60})"/>`,
        );
        const place = `translate(${canvas.between(0, canvas.width)} ${canvas.height * (0.68 + depth * 0.26 + canvas.between(0, 0.06))}) scale(${0.2 + depth * 2.2})`;
        return `<g transform="${place}" fill="${canvas.pick(BRIGHTS)}"><path d="M0 0q4 20 0 46" fill="none" stroke="#235c28" stroke-width="2"/>${petals}<circle r="4.5" fill="#f7c531"/></g>`;
      }),
    ["spring"],
  ],
  [(canvas) => ranges(canvas, 0.58, 0.18, 4), ["golden", "sunset"]],
];

function skyDetail(canvas: Canvas): string {
  const { width, height, between, palette } = canvas;
  if (palette === PALETTES.night) {
    return repeat(
      160,
      () =>
        `<circle cx="${between(0, width)}" cy="${between(0, height * 0.6)}" r="${between(0.5, 1.9)}" fill="#fff" opacity="${between(0.3, 1)}"/>`,
    );
  }
  return repeat(
    9,
    () =>
      `<ellipse cx="${between(0, width)}" cy="${between(0.06, 0.4) * height}" rx="${between(120, 300)}" ry="${between(14, 36)}" fill="url(#halo)"/>`,
  );
}

/** Neighbouring seeds give different subjects. */
export function sceneSvg(seed: number, width: number, height: number): string {
  const noise = new Uint16Array(seededBytes(16_384, seed).buffer);
  let drawn = 0;
  const between = (low: number, high: number) =>
    low + ((noise[drawn++ % noise.length] ?? 0) / 65_536) * (high - low);
  const pick = <T>(choices: T[]) => choices[Math.floor(between(0, choices.length))];
  const [subject, moods = []] = SUBJECTS[seed % SUBJECTS.length] ?? [];
  const palette =
    PALETTES[moods[(Math.floor(seed / SUBJECTS.length) + (seed % SUBJECTS.length)) % moods.length] ?? "noon"];
  const canvas = { width: 1000, height: (1000 * height) / width, palette, between, pick };
  const [sky, glow, horizon, light] = palette;
  const sunX = between(250, 750);
  const sun = `cx="${sunX}" cy="${between(0.26, 0.44) * canvas.height}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 1000 ${canvas.height}">
<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${sky}"/><stop offset=".4" stop-color="${glow}"/><stop offset=".66" stop-color="${horizon}"/></linearGradient>
<linearGradient id="water" x2="0" y2="1"><stop stop-color="${glow}"/><stop offset="1" stop-color="${sky}"/></linearGradient>
<radialGradient id="halo"><stop stop-color="${light}" stop-opacity=".55"/><stop offset="1" stop-color="${light}" stop-opacity="0"/></radialGradient>
<rect width="1000" height="${canvas.height}" fill="url(#sky)"/>${skyDetail(canvas)}
<circle ${sun} r="260" fill="url(#halo)"/><circle ${sun} r="${between(34, 62)}" fill="${light}"/>${subject?.(canvas, sunX)}</svg>`;
}
