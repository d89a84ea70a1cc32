import { readFileSync, utimesSync } from "node:fs";
import { join } from "node:path";
import { captureInstant, MediaFacts } from "@homeward/protocol";
import { seededBytes } from "@homeward/testkit/bytes";
import { needs, samplesFolder } from "@homeward/testkit/needs";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { jpegWith } from "../../../test/photos";
import { scratchFolder } from "../../../test/scratch";
import { readMediaFacts } from ".";
import { exifCaptureTime, videoCaptureTime } from "./dates";
import { readPhotoFacts } from "./photo";
import { readVideoFacts } from "./video";

const MODIFIED = new Date("2019-06-15T12:00:00Z");

function factsOf(name, content) {
  const path = join(scratchFolder({ [name]: content }), name);
  utimesSync(path, MODIFIED, MODIFIED);
  return readMediaFacts(path);
}

describe("capture dates", () => {
  it.each([
    ["2026:12:30 23:04:00", "", "2026-12-30T23:04:00"],
    ["2026:12:30 23:04:00", "+08:00", "2026-12-30T23:04:00+08:00"],
    ["2026:12:30 23:04:00", "-0330", "2026-12-30T23:04:00-03:30"],
    ["2026:12:30 23:04:00", "   :  ", "2026-12-30T23:04:00"],
    ["2026:12:30 23:04:00", "+99:00", "2026-12-30T23:04:00"],
    ["2026-12-30T23:04:00.123+01:00", "", "2026-12-30T23:04:00+01:00"],
    ["2026-12-30T23:04:00Z", "", "2026-12-30T23:04:00+00:00"],
    ["2026/1/3 9:04", "", "2026-01-03T09:04:00"],
    ["2026:12:30 11:04:00 PM", "", "2026-12-30T23:04:00"],
    ["2026:12:30 24:04:00", "", "2026-12-30T00:04:00"],
    ["1965:07:01", "", "1965-07-01T00:00:00"],
    ["0000:00:00 00:00:00", "", null],
    ["    :  :     :  :  ", "", null],
    ["2026:02:30 10:00:00", "", null],
    ["2026:12:30 25:61:00", "", null],
    ["9999:12:31 23:59:59", "", null],
  ])("reads EXIF %j with offset %j as %j", (date, offset, expected) => {
    expect(exifCaptureTime(date, offset)).toBe(expected);
  });

  it("takes a video's unset date for none, and mends one that counts from the wrong year", () => {
    expect(videoCaptureTime(new Date(0))).toBeNull();
    expect(videoCaptureTime(new Date(Number.NaN))).toBeNull();
    expect(videoCaptureTime(new Date(Date.UTC(2020, 4, 5) - 2_082_844_800_000))).toBe("2020-05-05T00:00:00Z");
  });
});

describe("readMediaFacts", () => {
  it("gives the size as displayed, and the clock as it was", async () => {
    const photo = await jpegWith({ DateTimeOriginal: "2026:12:30 23:04:00" }, 6);
    expect(await factsOf("a.JPG", photo)).toEqual({
      takenAt: "2026-12-30T23:04:00",
      width: 30,
      height: 40,
      durationSec: null,
    });
  });

  it("finds a header that lies far into the file", async () => {
    const photo = await jpegWith({ DateTimeOriginal: "2026:12:30 23:04:00" });
    const comment = Buffer.concat([Buffer.from([0xff, 0xfe, 0xff, 0xff]), Buffer.alloc(0xfffd, 32)]);
    const padded = Buffer.concat([photo.subarray(0, 2), comment, comment, comment, photo.subarray(2)]);
    expect(await factsOf("a.jpg", padded)).toMatchObject({ takenAt: "2026-12-30T23:04:00", width: 40 });
  });

  it.each([
    ["png", {}],
    ["webp", {}],
    ["webp", { lossless: true }],
    ["gif", {}],
    ["tiff", {}],
    ["avif", {}],
  ])("reads the size of a %s %j", async (format, options) => {
    const picture = await sharp(await jpegWith({}))
      .toFormat(format, options)
      .toBuffer();
    expect(await factsOf(`a.${format}`, picture)).toMatchObject({ width: 40, height: 30 });
  });

  it("falls back to the file's date when the photo's is impossible", async () => {
    const facts = await factsOf("a.jpg", await jpegWith({ DateTimeOriginal: "0000:00:00 00:00:00" }));
    expect(captureInstant(facts.takenAt)).toBe(MODIFIED.getTime());
  });

  it.each(["a.jpg", "a.heic", "a.mov", "a.mkv", "a.mts"])(
    "F3: %s that no decoder reads has the file's date",
    async (name) => {
      for (const content of ["", seededBytes(300_000)]) {
        const facts = await factsOf(name, content);
        expect({ ...facts, takenAt: captureInstant(facts.takenAt) }).toEqual({
          takenAt: MODIFIED.getTime(),
          width: 0,
          height: 0,
          durationSec: null,
        });
      }
    },
  );
});

describe.runIf(needs("the samples' metadata", { samples: true }))("the samples", () => {
  const expected = () =>
    Object.entries(JSON.parse(readFileSync(join(samplesFolder, "expected.json"), "utf8")));
  const bytesOf = (name) => readFileSync(join(samplesFolder, "media", name));

  it("match what ExifTool reads", async () => {
    for (const [name, { takenAt, width, height, durationSec }] of expected()) {
      expect({ name, ...(await factsOf(name, bytesOf(name))) }).toEqual({
        name,
        takenAt: takenAt ?? expect.stringMatching(/^2019-06-1/),
        width,
        height,
        durationSec,
      });
    }
  });

  it("give valid facts when cut short or damaged", async () => {
    for (const [name] of expected()) {
      const bytes = bytesOf(name);
      const damaged = Buffer.from(bytes).fill(0xff, 60, 400);
      for (const content of [bytes.subarray(0, 100), bytes.subarray(0, 3000), damaged]) {
        expect(MediaFacts.safeParse(await factsOf(name, content)).error).toBeUndefined();
      }
    }
  });

  it.each([
    ["portrait_4k60.mp4", readVideoFacts],
    ["iphone_13_pro_max.HEIC", readPhotoFacts],
    ["ultraHDR.jpg", readPhotoFacts],
  ])("read only a small part of %s", async (name, readFacts) => {
    const bytes = bytesOf(name);
    let count = 0;
    const read = async (start, end) => {
      count += end - start;
      return bytes.subarray(start, end);
    };
    expect((await readFacts({ size: bytes.length, read })).takenAt).toMatch(/^202/);
    expect(count).toBeLessThan(bytes.length / 4);
  });
});
