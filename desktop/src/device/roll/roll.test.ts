import { execFileSync } from "node:child_process";
import { appendFileSync, readdirSync, renameSync, rmSync, statSync, symlinkSync, utimesSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { filesIn, readTree, scratchFolder, writeTree } from "../../../test/scratch";
import { folderRoll, WHOLE_ROLL } from ".";

const LIVE = { "IMG_1.HEIC": "still", "IMG_1.MOV": "motion" };

async function assetsOf(roll, album = WHOLE_ROLL) {
  const assets = [];
  await roll.listAssets(album, async (page) => void assets.push(...page));
  return assets;
}
const idsOf = async (roll, album) => (await assetsOf(roll, album)).map(({ id }) => id).sort();

describe("a folder as a camera roll", () => {
  it("has its subfolders as albums, with the camera's marked", async () => {
    const root = scratchFolder({
      "Camera/a.jpg": "a",
      "Camera/100/b.mp4": "b",
      "Trip/c.png": "c",
      "Trip/notes.txt": "",
    });
    const roll = folderRoll(root);
    expect(await roll.albums()).toEqual([
      { id: "Camera", title: "Camera", itemCount: 2, isCamera: true },
      { id: "Trip", title: "Trip", itemCount: 1, isCamera: false },
    ]);
    expect(await idsOf(roll, "Camera")).toEqual(["Camera/100/b.mp4", "Camera/a.jpg"]);
    writeTree(root, { "loose.jpg": "d" });
    expect((await roll.albums())[0]).toMatchObject({ id: WHOLE_ROLL, itemCount: 4, isCamera: false });
  });

  it("groups parts, and gives a new version when one changes or joins", async () => {
    const root = scratchFolder(LIVE);
    const roll = folderRoll(root);
    const [asset] = await assetsOf(roll);
    const listed = await roll.parts(asset.id);
    expect(listed.version).toBe(asset.version);
    expect(listed.parts.map(({ role }) => role)).toEqual(["original", "motion"]);
    expect(await roll.openPart(asset.id, listed.parts[1].key, false)).toEqual({
      uri: join(root, "IMG_1.MOV"),
      exact: true,
    });

    appendFileSync(join(root, "IMG_1.MOV"), "more");
    const grown = await roll.parts(asset.id);
    writeTree(root, { "IMG_1.edited.jpg": "edit" });
    const edited = await roll.parts(asset.id);
    expect(new Set([listed, grown, edited].map(({ version }) => version)).size).toBe(3);
    expect(edited.parts).toHaveLength(3);
    rmSync(join(root, "IMG_1.HEIC"));
    expect(await roll.parts(asset.id)).toBeNull();
  });

  it("follows no link, opens no special file, and removes neither", async () => {
    const outside = scratchFolder({ "far.jpg": "far" });
    const root = scratchFolder({ "a.jpg": "a", "._a.jpg": "resource fork" });
    symlinkSync(root, join(root, "loop"));
    symlinkSync(outside, join(root, "out"));
    symlinkSync(join(outside, "far.jpg"), join(root, "link.jpg"));
    execFileSync("mkfifo", [join(root, "pipe.jpg")]);
    const roll = folderRoll(root);
    expect(await idsOf(roll)).toEqual(["a.jpg"]);
    expect(roll.census().ignored).toBe(5);

    const ids = ["link.jpg", "pipe.jpg", "out/far.jpg", "../far.jpg"];
    await Promise.allSettled(ids.map((id) => roll.parts(id)));
    expect(await roll.remove(ids)).toEqual([]);
    expect([readdirSync(root).length, filesIn(outside)]).toEqual([6, ["far.jpg"]]);
  });

  it("rejects for a folder that is not there, rather than list nothing", async () => {
    const roll = folderRoll(join(scratchFolder(), "unplugged"), { skipsUnreadable: true });
    await expect(assetsOf(roll)).rejects.toMatchObject({ code: "source_missing" });
    await expect(roll.albums()).rejects.toMatchObject({ code: "source_missing" });
  });

  it("removes every part of what is unchanged since it was asked about, and nothing else", async () => {
    const root = scratchFolder({
      ...LIVE,
      "edited.jpg": "e",
      "joined.jpg": "j",
      "swapped.jpg": "s",
      "unasked.jpg": "u",
      spare: "t",
    });
    const roll = folderRoll(root);
    const asked = ["IMG_1.HEIC", "edited.jpg", "joined.jpg", "swapped.jpg"];
    for (const id of asked) await roll.parts(id);
    appendFileSync(join(root, "edited.jpg"), "!");
    writeTree(root, { "joined.dng": "raw" });
    renameSync(join(root, "spare"), join(root, "swapped.jpg"));
    expect(await roll.remove([...asked, "unasked.jpg"])).toEqual(["IMG_1.HEIC"]);
    expect(filesIn(root)).toEqual(["edited.jpg", "joined.dng", "joined.jpg", "swapped.jpg", "unasked.jpg"]);
  });

  it("offers a file that was just copied at once, and holds back one that changes during the run", async () => {
    const root = scratchFolder({ "a.mov": "a" });
    utimesSync(join(root, "a.mov"), 1e9, 1e9);
    const changedAt = statSync(join(root, "a.mov")).ctimeMs;
    expect(await idsOf(folderRoll(root, { settleMs: 60_000, startedAt: changedAt + 1 }))).toEqual(["a.mov"]);
    const running = folderRoll(root, { settleMs: 60_000, startedAt: changedAt - 1 });
    expect([await idsOf(running), await running.parts("a.mov")]).toEqual([[], null]);
    expect([...running.census().unsettled.keys()]).toEqual(["a.mov"]);
  });

  it("L4: holds back a video that was written to just before the run, but no photo", async () => {
    const root = scratchFolder({ "clip.mp4": "start", "a.jpg": "a", "a.mov": "motion" });
    expect(await idsOf(folderRoll(root, { settleMs: 60_000, startedAt: Date.now() + 1000 }))).toEqual([
      "a.jpg",
    ]);
  });

  it("L4: tells a subscriber of a new file, and offers it once it has settled", async () => {
    const root = scratchFolder();
    const roll = folderRoll(root, { settleMs: 500 });
    let offered = [];
    onTestFinished(
      roll.subscribe(async () => {
        offered = await idsOf(roll);
      }),
    );
    writeTree(root, { "new/clip.mov": "start" });
    const now = vi.spyOn(Date, "now").mockReturnValue(statSync(join(root, "new/clip.mov")).ctimeMs + 1);
    expect(await idsOf(roll)).toEqual([]);
    now.mockRestore();
    await expect.poll(() => offered, { timeout: 30_000 }).toEqual(["new/clip.mov"]);
  });

  it("saves an asset with its date, and keeps its parts together when the name is taken", async () => {
    const from = scratchFolder(LIVE);
    const root = scratchFolder({ "Homeward/img_1.mov": "another" });
    const parts = Object.keys(LIVE).map((name) => ({ uri: join(from, name), name }));
    await folderRoll(root).save(parts, "2019-06-15T12:00:00Z");
    expect(readTree(join(root, "Homeward"))).toEqual({
      "IMG_1 (2).HEIC": "still",
      "IMG_1 (2).MOV": "motion",
      "img_1.mov": "another",
    });
    expect(statSync(join(root, "Homeward/IMG_1 (2).MOV")).mtime).toEqual(new Date("2019-06-15T12:00:00Z"));
    expect(readTree(from)).toEqual(LIVE);
  });
});
