import { execFile } from "node:child_process";
import { mkdir, rename, utimes, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { promisify } from "node:util";
import { localCaptureTime } from "@homeward/protocol";
import sharp from "sharp";
import { seededBytes } from "../bytes";
import { CAMERA_ALBUM } from "../fakes/photos";
import { sceneSvg } from "./scenes";

export interface ShotOptions {
  /** Camera by default. */
  album?: string;
  name?: string;
  /** Now by default. */
  takenAt?: Date;
}

export interface Shot {
  name: string;
  path: string;
}

const HOUR = 3_600_000;
/** How many pictures each day has, from today backwards, with gaps. */
const OUTINGS = [
  { daysAgo: 0, count: 5 },
  { daysAgo: 1, count: 9 },
  { daysAgo: 4, count: 6 },
  { daysAgo: 12, count: 12 },
  { daysAgo: 40, count: 7 },
  { daysAgo: 400, count: 9 },
];

/** A JPEG with its date in EXIF. Every fourth one is upright. */
export function drawPhoto(seed: number, takenAt = new Date(), longSide = 960): Promise<Buffer> {
  const shortSide = (longSide * 3) / 4;
  const svg = seed % 4 === 3 ? sceneSvg(seed, shortSide, longSide) : sceneSvg(seed, longSide, shortSide);
  const time = localCaptureTime(takenAt.getTime());
  const DateTimeOriginal = time.slice(0, 19).replaceAll("-", ":").replace("T", " ");
  return sharp(Buffer.from(svg))
    .withExif({ IFD2: { DateTimeOriginal, OffsetTimeOriginal: time.slice(19) } })
    .jpeg({ quality: 88 })
    .toBuffer();
}

/** Takes photos and videos into a roll folder. Each appears there whole, as on a phone. */
export class Camera {
  #shots = 0;

  /** @param drafts a folder on the roll's disk, outside the roll. */
  constructor(
    readonly roll: string,
    private readonly drafts: string,
    private readonly longSide?: number,
  ) {}

  takePhoto(options: ShotOptions = {}): Promise<Shot> {
    return this.#shoot("IMG_#.jpg", options, async (draft, seed, takenAt) =>
      writeFile(draft, await drawPhoto(seed, takenAt, this.longSide)),
    );
  }

  /** Spread over several days, newest first. */
  async takePhotos(count: number, { album }: Pick<ShotOptions, "album"> = {}): Promise<Shot[]> {
    const days = OUTINGS.flatMap(({ daysAgo, count }) => Array<number>(count).fill(daysAgo));
    const shots = Array.from({ length: count }, (_, index) => {
      const hoursAgo = (days[index] ?? 400 + Math.floor(index / 8)) * 24 + (index + 1) / 60;
      return this.takePhoto({ album, takenAt: new Date(Date.now() - hoursAgo * HOUR) });
    });
    return Promise.all(shots);
  }

  /** A slow pan over a scene, in a format that every Chromium plays. It needs ffmpeg. */
  recordVideo(options: ShotOptions = {}): Promise<Shot> {
    return this.#shoot("VID_#.mp4", options, async (draft, seed, takenAt) => {
      await writeFile(
        `${draft}.png`,
        await sharp(Buffer.from(sceneSvg(seed, 960, 540)))
          .png()
          .toBuffer(),
      );
      const pan = "loop=71:1,crop=640:360:n*4:90,format=yuv420p";
      await promisify(execFile)("ffmpeg", [
        ...["-v", "error", "-framerate", "24", "-i", `${draft}.png`, "-vf", pan],
        ...["-c:v", "libvpx-vp9", "-deadline", "realtime", "-cpu-used", "8", "-b:v", "600k"],
        ...["-metadata", `creation_time=${takenAt.toISOString()}`, "-movflags", "+faststart", draft],
      ]);
    });
  }

  /** A video by name only, of any size, for a transfer of many chunks. */
  recordNoise(sizeBytes: number, options: ShotOptions = {}): Promise<Shot> {
    return this.#shoot("VID_#.mp4", options, (draft, seed) => writeFile(draft, seededBytes(sizeBytes, seed)));
  }

  async #shoot(
    pattern: string,
    { album = CAMERA_ALBUM, name, takenAt = new Date() }: ShotOptions,
    make: (draft: string, seed: number, takenAt: Date) => Promise<void>,
  ): Promise<Shot> {
    const seed = ++this.#shots;
    const numbered = pattern.replace("#", String(seed).padStart(4, "0"));
    const draft = join(this.drafts, numbered);
    const path = join(this.roll, album, name ?? numbered);
    await Promise.all([this.drafts, dirname(path)].map((folder) => mkdir(folder, { recursive: true })));
    await make(draft, seed, takenAt);
    await utimes(draft, takenAt, takenAt);
    await rename(draft, path);
    return { name: name ?? numbered, path };
  }
}
