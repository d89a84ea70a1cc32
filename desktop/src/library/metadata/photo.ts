import ExifReader, { type ExpandedTags } from "exifreader";
import { exifCaptureTime } from "./dates";
import type { FoundFacts, MediaSource } from "./source";

/** Enough for nearly every photo that a camera writes. */
const HEAD_BYTES = 128 * 1024;
/** For formats that may keep their metadata after the picture. */
const MOST_BYTES = 16 * 1024 * 1024;

const SIZE_TAGS = ["Image Width", "Image Height"];
const includeTags = {
  file: [...SIZE_TAGS, "FileType", "Rotation"],
  png: SIZE_TAGS,
  gif: SIZE_TAGS,
  riff: ["ImageWidth", "ImageHeight"],
  exif: [
    "DateTimeOriginal",
    "OffsetTimeOriginal",
    "DateTimeDigitized",
    "OffsetTimeDigitized",
    "Orientation",
    "PixelXDimension",
    "PixelYDimension",
    "ImageWidth",
    "ImageLength",
  ],
};

type Tag = { value: unknown } | undefined;

const textOf = (tag: Tag) => (Array.isArray(tag?.value) ? String(tag.value[0] ?? "") : "");
const countOf = (tag: Tag) => (Number.isInteger(tag?.value) ? Math.max(0, Number(tag?.value)) : 0);

function isSideways({ file, exif }: ExpandedTags): boolean {
  // HEIF turns the picture by a property of its own, and viewers ignore what its EXIF says.
  if (["heic", "avif"].includes(file?.FileType?.value ?? "")) return countOf(file?.Rotation) % 180 === 90;
  return [5, 6, 7, 8].includes(countOf(exif?.Orientation));
}

function factsOf(tags: ExpandedTags): FoundFacts {
  const { file, pngFile, gif, riff, exif } = tags;
  // The container knows the true size: an editor that crops often leaves the one in EXIF as it was.
  const sizes = [
    ...[file, pngFile, gif].map((group) => [group?.["Image Width"], group?.["Image Height"]]),
    [riff?.ImageWidth, riff?.ImageHeight],
    [exif?.PixelXDimension, exif?.PixelYDimension],
    [exif?.ImageWidth, exif?.ImageLength],
  ];
  const size = sizes.map((pair) => pair.map(countOf)).find((pair) => pair.every(Boolean)) ?? [];
  const [width, height] = isSideways(tags) ? size.reverse() : size;
  const takenAt =
    exifCaptureTime(textOf(exif?.DateTimeOriginal), textOf(exif?.OffsetTimeOriginal)) ??
    exifCaptureTime(textOf(exif?.DateTimeDigitized), textOf(exif?.OffsetTimeDigitized));
  return { takenAt, width, height };
}

/** A WebP without the extended header has no metadata, and its size is in the picture's own first bytes. */
function plainWebpSize(head: Buffer): FoundFacts | null {
  const kind = head.length >= 30 && head.toString("latin1", 8, 16);
  if (kind === "WEBPVP8 ")
    return { width: head.readUInt16LE(26) & 0x3fff, height: head.readUInt16LE(28) & 0x3fff };
  if (kind !== "WEBPVP8L") return null;
  const bits = head.readUInt32LE(21);
  return { width: (bits & 0x3fff) + 1, height: ((bits >> 14) & 0x3fff) + 1 };
}

export async function readPhotoFacts(source: MediaSource): Promise<FoundFacts> {
  const readStart = (length: number) => source.read(0, Math.min(length, source.size));
  const tagsIn = (bytes: Buffer) => ExifReader.load(bytes, { expanded: true, includeTags });

  const head = await readStart(HEAD_BYTES);
  const webpSize = plainWebpSize(head);
  if (webpSize) return webpSize;
  const tags = tagsIn(head);
  const facts = factsOf(tags);
  // A JPEG's size comes after all its metadata, so with the size there is no date left to find.
  const complete = tags.file?.FileType?.value === "jpeg" ? tags.file["Image Width"] : facts.takenAt;
  return complete || source.size <= HEAD_BYTES ? facts : factsOf(tagsIn(await readStart(MOST_BYTES)));
}
