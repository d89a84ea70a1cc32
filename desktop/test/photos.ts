import sharp from "sharp";

/** A small real JPEG, 40 by 30, with those tags of the EXIF directory. */
export function jpegWith(tags, orientation = 1) {
  return sharp({ create: { width: 40, height: 30, channels: 3, background: "teal" } })
    .withExif({ IFD2: tags })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}
