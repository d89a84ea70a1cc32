import {
  closeSync,
  openSync,
  readFileSync,
  statSync,
  truncateSync,
  utimesSync,
  writeFileSync,
  writeSync,
} from "node:fs";
import { join } from "node:path";
import { needs } from "@homeward/testkit/needs";
import { describe, expect, it } from "vitest";
import { paired } from "../../../test/command";
import { contentsOf, filesIn, scratchFolder, writeTree } from "../../../test/scratch";

const TEN = Object.fromEntries(Array.from({ length: 10 }, (_, n) => [`IMG_${n}.jpg`, `photo ${n}`]));

async function backedUp(files) {
  const { device, library } = await paired();
  const roll = scratchFolder(files);
  await device.ok("backup", roll);
  return { device, library, roll, storedAs: (name) => filesIn(library).find((path) => path.endsWith(name)) };
}

function alterQuietly(path) {
  const { size, mtime } = statSync(path);
  writeFileSync(path, "x".repeat(size));
  utimesSync(path, mtime, mtime);
}

describe("free-up", () => {
  it("offers only what is backed up, uploads nothing, and removes nothing without a yes", async () => {
    const { device, library, roll } = await backedUp({ ...TEN, "IMG_0.mov": "motion", "notes.txt": "text" });
    writeTree(roll, { "pending.jpg": "new" });
    for (const input of ["", "n\n"]) {
      expect(await device.start(["free-up", roll], { input }).ended).toMatchObject({
        status: 1,
        json: { offered: 11, removed: 0 },
        stdout: expect.stringContaining("pending.jpg: it is not backed up"),
      });
    }
    expect(filesIn(roll)).toHaveLength(13);
    expect(await device.start(["free-up", roll], { input: "y\n" }).ended).toMatchObject({
      status: 0,
      json: { offered: 11, removed: 11 },
    });
    expect([filesIn(roll), filesIn(library).length]).toEqual([["notes.txt", "pending.jpg"], 11]);
  });

  it.each([
    ["cut short", (path) => truncateSync(path, 3)],
    ["altered with size and date kept", alterQuietly],
  ])("L1: keeps a photo whose copy was %s, and sends it again", async (_, damage) => {
    const { device, library, roll, storedAs } = await backedUp(TEN);
    damage(join(library, storedAs("IMG_4.jpg")));
    expect(await device.run("free-up", roll, "--yes")).toMatchObject({
      json: { offered: 9, removed: 9 },
      stdout: expect.stringContaining("IMG_4.jpg"),
    });
    expect(await device.ok("backup", roll)).toMatchObject({ uploaded: 1 });
    expect(contentsOf(library)).toContain("photo 4");
  });

  it("L2: does not offer a photo whose only copy is in the trash", async () => {
    const { device, roll, storedAs } = await backedUp({ "a.jpg": "a", "b.jpg": "b" });
    await device.ok("rm", storedAs("a.jpg"));
    expect(await device.ok("free-up", roll, "--yes")).toEqual({ offered: 1, removed: 1 });
    expect(filesIn(roll)).toEqual(["a.jpg"]);
  });

  it("L3: keeps a photo with other bytes, or a new part, until that is uploaded too", async () => {
    const { device, library, roll } = await backedUp({ "a.jpg": "first", "b.heic": "still" });
    alterQuietly(join(roll, "a.jpg"));
    writeTree(roll, { "b.mov": "motion" });
    expect(await device.ok("free-up", roll, "--yes")).toEqual({ offered: 0, removed: 0 });
    expect(await device.ok("backup", roll)).toMatchObject({ uploaded: 2, skipped: 1 });
    expect(await device.ok("free-up", roll, "--yes")).toEqual({ offered: 3, removed: 3 });
    expect(contentsOf(library)).toEqual(["first", "motion", "still", "xxxxx"]);
  });

  it("keeps and names a photo that a paused writer holds open, until it is closed and backed up", async () => {
    const { device, library, roll } = await backedUp({ "a.jpg": "a", "b.heic": "still", "b.mov": "start" });
    const writer = openSync(join(roll, "b.mov"), "a");
    const ended = await device.run("free-up", roll, "--yes");
    writeSync(writer, " and end");
    closeSync(writer);
    expect(filesIn(roll)).toEqual(["b.heic", "b.mov"]);
    expect(readFileSync(join(roll, "b.mov"), "utf8")).toBe("start and end");
    expect(ended).toMatchObject({
      status: 0,
      json: { offered: 1, removed: 1 },
      stdout: expect.stringContaining("b.mov: a program still has it open"),
    });
    await device.ok("backup", roll);
    expect(await device.ok("free-up", roll, "--yes")).toEqual({ offered: 2, removed: 2 });
    expect(contentsOf(library)).toContain("start and end");
  });
});

describe.runIf(needs("free-up through a mount", { root: true, programs: ["unshare", "mount"] }))(
  "a mount",
  () => {
    it("of a folder inside the library does not make free-up remove the library's own files", async () => {
      const { device, library, roll } = await backedUp({ "a.jpg": "a", "b.jpg": "b" });
      const share = join(writeTree(roll, { "share/.keep": "" }), "share");
      const mount = 'mount --bind "$0" "$1" && shift && exec "$@"';
      const through = ["unshare", "--mount", "sh", "-c", mount, join(library, "Photos"), share];
      expect(await device.start(["free-up", roll, "--yes"], { through }).ended).toMatchObject({
        status: 1,
        stderr: expect.stringContaining("no backup of itself"),
      });
      expect([contentsOf(library), filesIn(roll)]).toEqual([
        ["a", "b"],
        ["a.jpg", "b.jpg", "share/.keep"],
      ]);
    });
  },
);
