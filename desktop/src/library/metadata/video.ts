import { CustomSource, Input, Logging, LogLevel, MATROSKA, MP4, MPEG_TS, QTFF, WEBM } from "mediabunny";
import { videoCaptureTime } from "./dates";
import { readMovieDuration } from "./movie-duration";
import type { FoundFacts, MediaSource } from "./source";

Logging.level = LogLevel.Silent;

/** Far above the index of a video of many hours. A damaged header can ask for the whole file. */
const MOST_BYTES = 64 * 1024 * 1024;

export async function readVideoFacts(source: MediaSource): Promise<FoundFacts> {
  let budget = MOST_BYTES;
  const input = new Input({
    formats: [MP4, QTFF, MATROSKA, WEBM, MPEG_TS],
    source: new CustomSource({
      getSize: () => source.size,
      async read(start, end) {
        budget -= end - start;
        if (budget < 0) throw new Error("The video's header is too large.");
        return source.read(start, end);
      },
      prefetchProfile: "fileSystem",
      handleUnhandledError: () => {},
    }),
  });
  try {
    const tags = await input.getMetadataTags();
    const track = await input.getPrimaryVideoTrack();
    const duration =
      (await readMovieDuration(source)) ?? (await input.getDurationFromMetadata().catch(() => null));
    return {
      takenAt: videoCaptureTime(tags.creationTime) ?? videoCaptureTime(tags.date),
      width: Math.max(0, Math.round((await track?.getDisplayWidth()) || 0)),
      height: Math.max(0, Math.round((await track?.getDisplayHeight()) || 0)),
      durationSec:
        duration !== null && Number.isFinite(duration) && duration >= 0
          ? Math.round(duration * 100) / 100
          : null,
    };
  } finally {
    input.dispose();
  }
}
