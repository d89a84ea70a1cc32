import { open } from "node:fs/promises";
import { localCaptureTime, type MediaFacts, mediaTypeOf } from "@homeward/protocol";
import { readPhotoFacts } from "./photo";
import type { MediaSource } from "./source";

/** Dates past this cannot be written with a four-digit year. */
const LATEST_MS = Date.UTC(9999, 0);

/**
 * What a photo or video says of itself. Whatever it does not say is filled in: the date from the file's own,
 * the size as 0. It rejects only when the file cannot be opened.
 */
export async function readMediaFacts(absolutePath: string): Promise<MediaFacts> {
  const file = await open(absolutePath, "r");
  try {
    const { size, mtimeMs } = await file.stat();
    const source: MediaSource = {
      size,
      async read(start, end) {
        const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(end - start), 0, end - start, start);
        return buffer.subarray(0, bytesRead);
      },
    };
    const isVideo = mediaTypeOf(absolutePath)?.kind === "video";
    const readFacts = isVideo ? (await import("./video")).readVideoFacts : readPhotoFacts;
    const found = await readFacts(source).catch(() => null);
    return {
      takenAt: found?.takenAt ?? localCaptureTime(Math.min(mtimeMs, LATEST_MS)),
      width: found?.width ?? 0,
      height: found?.height ?? 0,
      durationSec: found?.durationSec ?? null,
    };
  } finally {
    await file.close();
  }
}
