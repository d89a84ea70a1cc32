import type { MediaSource } from "./source";

/** The header is among the first few boxes of its level. */
const MOST_BOXES = 64;

async function viewAt(source: MediaSource, start: number, length: number): Promise<DataView> {
  const bytes = await source.read(start, start + length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Where the content of the first box of that type starts. */
async function findBox(source: MediaSource, type: string, from: number): Promise<number | null> {
  const wanted = Buffer.from(type).readUInt32BE();
  for (let start = from, seen = 0; start + 16 <= source.size && seen < MOST_BOXES; seen++) {
    const header = await viewAt(source, start, 16);
    const isLong = header.getUint32(0) === 1;
    if (header.getUint32(4) === wanted) return start + (isLong ? 16 : 8);
    const size = isLong ? Number(header.getBigUint64(8)) : header.getUint32(0);
    if (size < 8) break;
    start += size;
  }
  return null;
}

/**
 * The seconds that an MP4 or QuickTime movie plays for, or null. A trimmed movie keeps media that is never shown,
 * and mediabunny gives the length of that media.
 */
export async function readMovieDuration(source: MediaSource): Promise<number | null> {
  const movie = await findBox(source, "moov", 0);
  const start = movie && (await findBox(source, "mvhd", movie));
  if (!start) return null;
  const header = await viewAt(source, start, 32);
  const isLong = header.getUint8(0) === 1;
  const ticks = isLong ? header.getBigInt64(24) : header.getInt32(16);
  const ticksPerSecond = header.getUint32(isLong ? 20 : 12);
  return ticks > 0 && ticksPerSecond > 0 ? Number(ticks) / ticksPerSecond : null;
}
