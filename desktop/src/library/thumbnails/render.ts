/// <reference path="./heic-decode.d.ts" />
import { createHash } from "node:crypto";
import { readFile, stat } from "node:fs/promises";
import type { PictureSize } from "@homeward/protocol";
import sharp from "sharp";
import type { RenderJob, RenderResult } from "./messages";
import { firstFrame } from "./video-frame";

const MAX_PHOTO_BYTES = 512 * 1024 * 1024;
const LIMITS: Record<PictureSize, { shortSide: number; longSide: number; quality: number }> = {
  thumbnail: { shortSide: 360, longSide: 2048, quality: 75 },
  preview: { shortSide: 2048, longSide: 2048, quality: 82 },
};
const UNDECODABLE: RenderResult = { outcome: "undecodable" };

sharp.cache(false);
// An SVG under a photo's name could draw other files into its picture.
sharp.block({ operation: ["VipsForeignLoadSvg"] });

async function decode(bytes: Uint8Array) {
  const image = sharp(bytes, { failOn: "none" });
  const { compression, autoOrient } = await image.metadata();
  if (compression !== "hevc") return { image: image.autoOrient(), ...autoOrient };
  const { default: decodeHeic } = await import("heic-decode");
  const { width, height, data } = await decodeHeic({ buffer: bytes });
  return { image: sharp(data, { raw: { width, height, channels: 4 } }), width, height };
}

/** sharp writes no metadata unless asked, so neither place nor camera comes along. */
async function shrink(bytes: Uint8Array, size: PictureSize): Promise<RenderResult> {
  try {
    const { shortSide, longSide, quality } = LIMITS[size];
    const { image, width, height } = await decode(bytes);
    const scale = Math.min(1, shortSide / Math.min(width, height), longSide / Math.max(width, height));
    const scaled = (side: number) => Math.max(1, Math.round(side * scale));
    const fitted = image
      .resize(scaled(width), scaled(height), { fit: "fill" })
      .flatten({ background: "white" });
    return { outcome: "made", jpeg: await fitted.jpeg({ quality }).toBuffer() };
  } catch {
    return UNDECODABLE;
  }
}

async function renderVideo({ path, size }: RenderJob, posterPath: string): Promise<RenderResult> {
  const fromPoster = await readFile(posterPath).then(
    (poster) => shrink(poster, size),
    () => UNDECODABLE,
  );
  if (fromPoster.outcome === "made") return fromPoster;
  const frame = await firstFrame(path);
  // ffmpeg says the same of a file that has just moved as of one that it cannot decode.
  await stat(path);
  return frame ? shrink(frame, size) : UNDECODABLE;
}

/** Rejects where the fault may not be the content's. */
export async function render(job: RenderJob): Promise<RenderResult> {
  if (job.posterPath !== null) return renderVideo(job, job.posterPath);
  if ((await stat(job.path)).size > MAX_PHOTO_BYTES) return UNDECODABLE;
  const bytes = await readFile(job.path);
  // Pictures are stored by hash, so a file that has just been edited must not lend its face to the old one.
  if (createHash("sha256").update(bytes).digest("hex") !== job.sha256) return { outcome: "failed" };
  return shrink(bytes, job.size);
}
