import { localCaptureTime, type MediaFacts } from "@homeward/protocol";
import { Asset } from "expo-media-library";
import { isIos } from "../native";

/** No two time zones lie further apart. */
const ZONES_APART_MS = 26 * 60 * 60 * 1000;

type Exif = Record<string, unknown>;

/**
 * The library knows the instant, and only the file knows the clock where it was taken.
 * Where the two disagree by more than a zone could, the owner has corrected the date, and the library is right.
 */
function exifTime(exif: Exif, createdAt: number | null): string | null {
  const [, day, time] = /^(\d{4}:\d\d:\d\d) (\d\d:\d\d:\d\d)/.exec(String(exif.DateTimeOriginal)) ?? [];
  const clock = `${day?.replace(/:/g, "-")}T${time}`;
  const asUtc = Date.parse(`${clock}Z`);
  if (Number.isNaN(asUtc) || Math.abs(asUtc - (createdAt ?? asUtc)) > ZONES_APART_MS) return null;
  return clock + (/^[+-]\d\d:\d\d$/.exec(String(exif.OffsetTimeOriginal))?.[0] ?? "");
}

async function readExif(asset: Asset): Promise<Exif> {
  if (!isIos()) return asset.getExif();
  // getExif would fetch the photo from iCloud.
  return (await asset.getIsInCloud()) ? {} : ((await asset.getExif())["{Exif}"] ?? {});
}

export async function readFacts(systemId: string): Promise<MediaFacts> {
  const asset = new Asset(systemId);
  const createdAt = await asset.getCreationTime();
  const duration = await asset.getDuration();
  const shape = await asset.getShape();
  const exif = duration ? {} : await readExif(asset).catch(() => ({}));
  return {
    takenAt:
      exifTime(exif, createdAt) ??
      localCaptureTime(createdAt ?? (await asset.getModificationTime()) ?? Date.now()),
    width: shape?.width ?? 0,
    height: shape?.height ?? 0,
    durationSec: duration ? duration / 1000 : null,
  };
}
