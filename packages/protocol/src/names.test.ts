import { posix } from "node:path";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  assertMovable,
  backupFolder,
  captureDay,
  groupParts,
  HomewardError,
  isWithin,
  localCaptureTime,
  nameKey,
  nameProblem,
  numberedName,
  pathNames,
  safeName,
  shownPart,
  visiblePathNames,
} from "./index";

fc.configureGlobal({ seed: 20270106, numRuns: 2000 });
const awkward = fc.constantFrom(
  ".",
  "..",
  " ",
  "/",
  "\\",
  ":",
  "con",
  "NUL",
  "\0",
  "\ud800",
  "é",
  "e\u0301",
  "汉",
  "😀",
  ".jpg",
  ".Homeward",
);
const anyName = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.string({ unit: awkward, maxLength: 300, size: "max" }),
  fc.string({ unit: awkward }),
);

describe("names", () => {
  test.each([
    ["Holiday 2026", null],
    ["汉".repeat(255), null],
    [".hidden", null],
    ["console", null],
    ["", "empty"],
    ["  ", "empty"],
    ["a".repeat(256), "too_long"],
    ...[...'/\\:*?"<>|\n'].map((character) => [`a${character}b`, "forbidden_character"]),
    [".", "reserved"],
    ["..", "reserved"],
    ["CON", "reserved"],
    ["lpt1.txt", "reserved"],
    [".HOMEWARD", "reserved"],
    ["a.", "bad_ending"],
    ["a ", "bad_ending"],
  ])("typed %j: %s", (name, problem) => expect(nameProblem(name)).toBe(problem));

  test.each([
    ["con.air.txt", "_con.air.txt"],
    ["a:b.jpg", "a_b.jpg"],
    ["x.", "x_"],
    ["100%#?.jpg", "100%#_.jpg"],
    ["😀.png", "😀.png"],
    ["e\u0301.txt", "é.txt"],
    ["", "_"],
    ["../../x", ".._.._x"],
    [`${"汉".repeat(255)}.jpg`, `${"汉".repeat(83)}.jpg`],
  ])("D6: %j arrives as %j", (name, safe) => expect(safeName(name)).toBe(safe));

  test("any name is made one that could have been typed, fits 255 bytes, and then stays as it is", () =>
    fc.assert(
      fc.property(anyName, fc.integer({ min: 2, max: 9999 }), (name, copy) => {
        const safe = safeName(name);
        expect(safeName(safe)).toBe(safe);
        for (const stored of [safe, numberedName(safe, copy)]) {
          expect(nameProblem(stored)).toBeNull();
          expect(Buffer.byteLength(stored)).toBeLessThanOrEqual(255);
        }
      }),
    ));

  test("D5: uniqueness ignores case and Unicode form", () => {
    expect(nameKey("Caf\u00e9.TXT")).toBe(nameKey("cafe\u0301.txt"));
    expect(nameKey("ΟΔΟΣ")).toBe(nameKey("οδος"));
    expect(nameKey("cafe")).not.toBe(nameKey("café"));
  });
});

describe("paths", () => {
  test("a path is refused with a 400, or stays inside the library and out of its own folder", () =>
    fc.assert(
      fc.property(fc.array(anyName, { maxLength: 4 }), (names) => {
        try {
          const resolved = posix.resolve("/library", ...visiblePathNames(names.join("/")));
          return `${resolved}/`.startsWith("/library/") && !/\/\.homeward/i.test(resolved);
        } catch (error) {
          return error instanceof HomewardError && error.code === "invalid_path";
        }
      }),
    ));

  test("nesting has a stated limit", () => {
    expect(pathNames(Array(100).fill("a").join("/"))).toHaveLength(100);
    expect(() => pathNames(Array(101).fill("a").join("/"))).toThrow("at most 100 deep");
  });

  test("a folder cannot move into itself or a descendant, however that is spelt", () => {
    for (const target of ["A", "a/b", "A/b/c"])
      expect(() => assertMovable("A", target)).toThrow("into itself");
    expect(() => assertMovable("A", "AB")).not.toThrow();
    expect(isWithin("Photos", "")).toBe(true);
  });
});

describe("parts", () => {
  const grouped = (...names) =>
    groupParts(names).map((parts) => parts.map(({ name, role }) => `${role} ${name}`));

  test("one stem is one asset, with the newest edit shown", () => {
    const names = [
      "IMG_1.edited-2.jpg",
      "img_1.MOV",
      "IMG_1.HEIC",
      "IMG_1.DNG",
      "IMG_1.edited.jpg",
      "IMG_1.edited-3.mov",
    ];
    const [parts, ...others] = groupParts([...names, "notes.txt"]);
    expect(others).toEqual([]);
    expect(parts.map(({ role }) => role)).toEqual(["original", "motion", "raw", "edit", "edit", "edit"]);
    expect(shownPart(parts).name).toBe("IMG_1.edited-2.jpg");
  });

  test("files that merely share a stem stay apart", () => {
    expect(grouped("logo.png", "logo.jpg")).toEqual([["original logo.png"], ["original logo.jpg"]]);
    expect(grouped("trip.jpg", "trip.mp4")).toEqual([["original trip.jpg"], ["original trip.mp4"]]);
    expect(grouped("a.edited.jpg")).toEqual([["original a.edited.jpg"]]);
  });

  test("every media file is in exactly one asset, which has exactly one original", () => {
    const name = fc.tuple(
      fc.constantFrom("a", "A", "b"),
      fc.constantFrom("", ".edited", ".edited-2"),
      fc.constantFrom(".jpg", ".heic", ".mov", ".mp4", ".dng"),
    );
    fc.assert(
      fc.property(fc.uniqueArray(name.map((pieces) => pieces.join(""))), (names) => {
        const assets = groupParts(names);
        expect(
          assets
            .flat()
            .map((part) => part.name)
            .sort(),
        ).toEqual([...names].sort());
        for (const parts of assets)
          expect(parts.filter(({ role }) => role === "original")).toEqual([parts[0]]);
      }),
      { numRuns: 300 },
    );
  });
});

describe("capture times", () => {
  test("F1: the clock of the place of capture decides the day, whatever the reader's zone", () => {
    for (const takenAt of ["2026-12-30T23:04:00", "2026-12-30T23:04:00-11:00", "2026-12-30T00:04:00+14:00"]) {
      expect(captureDay(takenAt)).toBe("2026-12-30");
      expect(backupFolder(takenAt)).toBe("Photos/2026/12");
    }
  });

  test("an instant keeps its value in the local form", () => {
    const instant = Date.parse("2019-03-04T05:06:07Z");
    expect(Date.parse(localCaptureTime(instant))).toBe(instant);
    expect(captureDay("2019-03-04T05:06:07Z")).toBe(localCaptureTime(instant).slice(0, 10));
  });
});
