import { closeSync, fstatSync, openSync, read, readSync } from "node:fs";
import { promisify } from "node:util";
import { localCaptureTime, type MediaFacts, mediaTypeOf } from "@homeward/protocol";
import { readPhotoFacts } from "./photo";
import type { MediaSource } from "./source";

/** Dates past this cannot be written with a four-digit year. */
const LATEST_MS = Date.UTC(9999, 0);
/** The file has just been hashed, so it is in memory, and a short read costs less than a trip to the thread pool. */
const INLINE_BYTES = 256 * 1024;

const readInPool = promisify(read);

function sourceOf(file: number, size: number): MediaSource {
  return {
    size,
    async read(start, end) {
      const bytes = Buffer.allocUnsafe(end - start);
      const length =
        bytes.length <= INLINE_BYTES
          ? readSync(file, bytes, 0, bytes.length, start)
          : (await readInPool(file, bytes, 0, bytes.length, start)).bytesRead;
      return bytes.subarray(0, length);
    },
  };
}

/**
 * What a photo or video says of itself. Whatever it does not say is filled in: the date from the file's own,
 * the size as 0. It rejects only when the file cannot be opened.
 */
export async function readMediaFacts(absolutePath: string): Promise<MediaFacts> {
  const isVideo = mediaTypeOf(absolutePath)?.kind === "video";
  const readFacts = isVideo ? (await import("./video")).readVideoFacts : readPhotoFacts;
  const file = openSync(absolutePath, "r");
  try {
    const { size, mtimeMs } = fstatSync(file);
    const found = await readFacts(sourceOf(file, size)).catch(() => null);
    return {
      takenAt: found?.takenAt ?? localCaptureTime(Math.min(mtimeMs, LATEST_MS)),
      width: found?.width ?? 0,
      height: found?.height ?? 0,
      durationSec: found?.durationSec ?? null,
    };
  } finally {
    closeSync(file);
  }
}
