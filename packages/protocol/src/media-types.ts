import { splitName } from "./names";

export type MediaKind = "photo" | "raw" | "video";

const PHOTOS = {
  jpg: "jpeg",
  jpeg: "jpeg",
  jpe: "jpeg",
  jfif: "jpeg",
  insp: "jpeg",
  mpo: "jpeg",
  png: "png",
  gif: "gif",
  webp: "webp",
  heic: "heic",
  heif: "heif",
  hif: "heif",
  avif: "avif",
  jxl: "jxl",
  jp2: "jp2",
  bmp: "bmp",
  tif: "tiff",
  tiff: "tiff",
};
const RAWS = {
  dng: "x-adobe-dng",
  cr2: "x-canon-cr2",
  cr3: "x-canon-cr3",
  crw: "x-canon-crw",
  nef: "x-nikon-nef",
  nrw: "x-nikon-nrw",
  arw: "x-sony-arw",
  raf: "x-fuji-raf",
  orf: "x-olympus-orf",
  rw2: "x-panasonic-rw2",
  pef: "x-pentax-pef",
  srw: "x-samsung-srw",
  rwl: "x-leica-rwl",
  "3fr": "x-hasselblad-3fr",
  raw: "x-dcraw",
};
const VIDEOS = {
  mov: "quicktime",
  mp4: "mp4",
  insv: "mp4",
  m4v: "x-m4v",
  "3gp": "3gpp",
  "3g2": "3gpp2",
  webm: "webm",
  mkv: "x-matroska",
  avi: "x-msvideo",
  wmv: "x-ms-wmv",
  mpg: "mpeg",
  mpeg: "mpeg",
  mts: "mp2t",
  m2ts: "mp2t",
};

export interface MediaType {
  kind: MediaKind;
  mime: string;
}

function typesOf(kind: MediaKind, family: string, subtypes: Record<string, string>): [string, MediaType][] {
  return Object.entries(subtypes).map(([ending, subtype]) => [
    `.${ending}`,
    { kind, mime: `${family}/${subtype}` },
  ]);
}

const TYPES = new Map([
  ...typesOf("photo", "image", PHOTOS),
  ...typesOf("raw", "image", RAWS),
  ...typesOf("video", "video", VIDEOS),
]);

/** By extension. Null for a file that is no photo or video. */
export function mediaTypeOf(name: string): MediaType | null {
  return TYPES.get(splitName(name).extension.toLowerCase()) ?? null;
}
