import { hashOf } from "@homeward/testkit/bytes";
import { describe, expect, it } from "vitest";
import {
  FACTS,
  MONTH,
  memoryLibrary,
  refusal,
  toBackup,
  toFolder,
  toPart,
  uploadOf,
} from "../../../test/library";

describe("backup", () => {
  it("files a photo by its local day, dated when it was taken", async () => {
    const { phone } = await memoryLibrary();
    const takenAt = "2026-01-01T00:30:00+08:00";
    const path = "Photos/2026/01/IMG_1.HEIC";
    expect(await phone.send("a", toBackup("IMG_1.HEIC", { takenAt }))).toEqual({ outcome: "stored", path });
    expect((await phone.call("getEntry", { path })).modifiedAt).toBe("2025-12-31T16:30:00.000Z");
    expect((await phone.call("listMedia")).items).toMatchObject([
      { ...FACTS, takenAt, path, mime: "image/heic" },
    ]);
  });

  it("D3: keeps exactly two files for two photos of one name, however often they come", async () => {
    const { phone, tablet, files } = await memoryLibrary();
    for (let round = 0; round < 4; round++) {
      await Promise.all([phone.backUp("a", "IMG_0001.JPG"), tablet.backUp("b", "IMG_0001.JPG")]);
    }
    expect(files()).toEqual({ [`${MONTH}/IMG_0001.JPG`]: "a", [`${MONTH}/IMG_0001 (2).JPG`]: "b" });
  });

  it("D4: stores one file for a photo that two devices send at once, and leaves nothing behind", async () => {
    const { phone, tablet, paths, disk } = await memoryLibrary();
    const [[first, second], third, fourth] = await Promise.all([
      phone.batch([
        ["a", toBackup("one.jpg")],
        ["a", toBackup("two.jpg")],
      ]),
      tablet.backUp("a", "three.jpg"),
      tablet.transfer("a", toBackup("four.jpg")),
    ]);
    expect([first, second, third, fourth].map(({ outcome }) => outcome).sort()).toEqual([
      "held",
      "held",
      "held",
      "stored",
    ]);
    expect(paths()).toHaveLength(1);
    expect(disk.files(".homeward/drafts").size + disk.files(".homeward/staging").size).toBe(0);
  });

  it("D7: gives each of two Live Photos of one name its own video, in any order", async () => {
    const { phone, files } = await memoryLibrary();
    await phone.batch([
      ["motion b", toPart("IMG_1.MOV", "motion", "still b")],
      ["still a", toBackup("IMG_1.HEIC")],
      ["still b", toBackup("IMG_1.JPG")],
      ["motion a", toPart("IMG_1.MOV", "motion", "still a")],
      ["a video", toBackup("img_1.mov")],
    ]);
    expect(await phone.assets()).toEqual([
      ["IMG_1 (2).JPG", "IMG_1 (2).MOV"],
      ["IMG_1.HEIC", "IMG_1.MOV"],
      ["img_1 (3).mov"],
    ]);
    expect(files()).toMatchObject({
      [`${MONTH}/IMG_1.MOV`]: "motion a",
      [`${MONTH}/IMG_1 (2).MOV`]: "motion b",
    });
  });

  it("puts later parts beside their original, wherever it was moved, and overwrites none", async () => {
    const { phone, paths } = await memoryLibrary();
    await phone.backUp("still", "IMG_1.HEIC");
    await phone.call("changeEntry", { path: `${MONTH}/IMG_1.HEIC`, folder: "", name: "Beach.HEIC" });
    for (const [content, name, role] of [
      ["edit 1", "FullSizeRender.jpg", "edit"],
      ["edit 2", "FullSizeRender.heic", "edit"],
      ["motion 1", "IMG_1.MOV", "motion"],
      ["motion 2", "IMG_1.MOV", "motion"],
      ["raw 1", "IMG_1.DNG", "raw"],
      ["raw 2", "IMG_1.DNG", "raw"],
    ]) {
      await phone.send(content, toPart(name, role, "still"));
    }
    expect(paths()).toHaveLength(7);
    expect(await phone.assets()).toEqual([
      ["Beach (2).DNG"],
      ["Beach.HEIC", "Beach.DNG", "Beach.MOV", "Beach.edited.MOV", "Beach.edited.jpg", "Beach.edited-2.heic"],
    ]);
  });

  it("leaves room in a long name for the parts that follow", async () => {
    const { phone, paths } = await memoryLibrary();
    const name = `${"图".repeat(255)}.jpg`;
    await phone.batch([
      ["a", toBackup(name)],
      ["b", toBackup(name)],
      ["edit of b", toPart("x.jpeg", "edit", "b")],
    ]);
    expect((await phone.assets()).map((parts) => parts.length).sort()).toEqual([1, 2]);
    for (const path of paths())
      expect(Buffer.byteLength(path.slice(MONTH.length + 1))).toBeLessThanOrEqual(255);
  });

  it("refuses a part whose original is absent, and skips one whose original was deleted", async () => {
    const { phone, paths } = await memoryLibrary();
    const motion = toPart("a.mov", "motion", "still");
    expect(await refusal(phone.send("motion", motion))).toBe("original_missing");
    expect(await refusal(phone.open("motion", motion))).toBe("original_missing");
    await phone.call("deleteEntry", { path: (await phone.backUp("still", "a.jpg")).path });
    expect(await phone.send("motion", motion)).toEqual({ outcome: "deleted", path: null });
    expect(paths()).toEqual([]);
  });

  it("never replaces a file that the index has not seen yet, nor stops at a file named Photos", async () => {
    const { phone, disk, files } = await memoryLibrary({ watch: false });
    await phone.put("a file", "", "Photos");
    disk.put("Photos (2)/2025/12/a.jpg", Buffer.from("by hand"));
    await phone.backUp("sent", "a.jpg");
    expect(files()).toEqual({
      Photos: "a file",
      "Photos (2)/2025/12/a.jpg": "by hand",
      "Photos (2)/2025/12/a (2).jpg": "sent",
    });
  });
});

describe("files for a folder", () => {
  it("D5: keeps every content when names differ only in case or Unicode form, and repeats safely", async () => {
    const { phone, files } = await memoryLibrary();
    const batch = ["a.txt", "A.txt", "caf\u00e9", "cafe\u0301"].map((name, index) => [
      `${index}`,
      toFolder("d", name),
    ]);
    await phone.batch(batch);
    expect((await phone.batch(batch)).map(({ outcome }) => outcome)).toEqual(Array(4).fill("held"));
    expect(files()).toEqual({
      "d/a.txt": "0",
      "d/A (2).txt": "1",
      "d/caf\u00e9": "2",
      "d/caf\u00e9 (2)": "3",
    });
  });

  it.each([
    "con.air.txt",
    "a:b.jpg",
    "x.",
    "100%#?.jpg",
    "🌅.jpg",
    "图".repeat(255),
    "..",
    ".homeward",
    "a/b",
    "",
  ])("D6: stores %j under a safe name, from which it can be read", async (name) => {
    const { phone, paths } = await memoryLibrary();
    const { path } = await phone.put("content", "in:side", name);
    expect(path).toMatch(/^in_side\/[^/:?]+$/);
    expect(paths()).toEqual([path]);
    expect(await phone.read(path)).toBe("content");
  });

  it("sends a replaced file to the trash", async () => {
    const { phone, files } = await memoryLibrary();
    await phone.put("old", "", "a.txt");
    await phone.put("new", "", "a.txt", "replace");
    expect((await phone.put("new", "", "a.txt", "replace")).outcome).toBe("held");
    const [item, ...others] = await phone.trash();
    await phone.call("restore", { id: item.id });
    expect([files(), others]).toEqual([{ "a.txt": "new", "a (2).txt": "old" }, []]);
  });

  it("copies held content without bytes, but never from a file that has rotted", async () => {
    const { phone, disk, files } = await memoryLibrary();
    await phone.put("sound", "", "a");
    await phone.put("rotten", "", "b");
    disk.rot("b");
    const copies = ["sound", "rotten", "unknown"].map((content) =>
      uploadOf(content, toFolder("copies", content)),
    );
    expect((await phone.call("copyBatch", { files: copies })).results).toMatchObject([
      { outcome: "stored", path: "copies/sound" },
      { error: { code: "not_found" } },
      { error: { code: "not_found" } },
    ]);
    expect(Object.keys(files()).sort()).toEqual(["a", "b", "copies/sound"]);
    expect(await phone.states("rotten")).toEqual(["absent"]);
    expect((await phone.open("sound", toFolder("again", "a"))).placement).toEqual({
      outcome: "stored",
      path: "again/a",
    });
  });

  it("stores the rest of a batch when one file is wrong", async () => {
    const { phone, library, files } = await memoryLibrary();
    const item = (content, folder, meta = {}) => ({
      meta: { ...uploadOf(content, toFolder(folder, content)), ...meta },
      bytes: Buffer.from(content),
    });
    const results = await library.device.uploadBatch(phone.caller, [
      item("a", "", { sha256: hashOf("other") }),
      item("b", "../out"),
      item("c", ""),
    ]);
    expect(results.map((result) => result.error?.code ?? result.outcome)).toEqual([
      "hash_mismatch",
      "invalid_path",
      "stored",
    ]);
    expect(files()).toEqual({ c: "c" });
  });

  it("flushes the folder once for a whole batch, and hashes none of its own writes again", async () => {
    const { phone, disk, clock, library } = await memoryLibrary();
    await phone.put("first", "d", "first");
    const flushes = [];
    disk.beforeStep = (step, path) => step === "flushFolder" && flushes.push(path);
    await phone.batch(Array.from({ length: 100 }, (_, index) => [`${index}`, toFolder("d", `${index}`)]));
    expect(flushes).toEqual([`${disk.root}/d`]);
    await clock.advance(10_000);
    await library.rescan();
    expect(disk.hashed).toEqual([]);
    expect(await library.summary()).toMatchObject({ files: 101, bytes: 195 });
  });
});
