import { link, mkdir, readdir, readFile, rename, rm, stat, symlink, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { hashOf } from "@homeward/testkit/bytes";
import Sqlite from "better-sqlite3";
import { describe, expect, it } from "vitest";
import { realLibrary, refusal, toBackup, toFolder, uploadOf } from "../../test/library";
import { surveyFolder } from ".";
import { nodeDisk, renameIfFree } from "./ports/node-disk";

const eventually = (read) => expect.poll(() => read().catch(String), { timeout: 60_000, interval: 100 });

describe("on the real disk", () => {
  it.each([
    ["with links", nodeDisk.move],
    ["with none", renameIfFree],
  ])("a move %s never replaces a file or a folder", async (_, move) => {
    const { outside } = await realLibrary();
    const path = (name) => join(outside, name);
    await Promise.all([
      writeFile(path("a"), "a"),
      writeFile(path("b"), "b"),
      mkdir(path("c")),
      mkdir(path("d")),
    ]);
    expect(await Promise.all([move(path("a"), path("b")), move(path("c"), path("d"))].map(refusal))).toEqual([
      "EEXIST",
      "EEXIST",
    ]);
    await Promise.all([move(path("a"), path("A")), move(path("c"), path("e"))]);
    expect((await readdir(outside)).sort()).toEqual(["A", "Homeward", "b", "d", "e"]);
    expect(await readFile(path("b"), "utf8")).toBe("b");
  });

  it("files keep their dates, also from before 1970, and a copy is no hard link", async () => {
    const { phone, root } = await realLibrary();
    const { path } = await phone.send("scan", toBackup("a.jpg", { takenAt: "1965-05-01T10:00:00Z" }));
    await phone.call("copyBatch", { files: [uploadOf("scan", toFolder("", "copy.jpg"))] });
    expect(await stat(join(root, path))).toMatchObject({ mtime: new Date("1965-05-01T10:00:00Z"), nlink: 1 });
    expect(await stat(join(root, "copy.jpg"))).toMatchObject({
      mtime: new Date("2019-03-04T05:06:07Z"),
      nlink: 1,
    });
  });

  it("no link leads out of the library or into its hidden folder", async () => {
    const { phone, root, outside, library } = await realLibrary();
    await Promise.all([
      phone.put("same", "d", "a"),
      phone.put("same", "e", "a"),
      phone.put("same", "f", "a"),
    ]);
    await mkdir(join(outside, "private"));
    await writeFile(join(outside, "private/a"), "same");
    await rename(join(root, "d"), join(outside, "d"));
    await symlink(join(outside, "d"), join(root, "d"));
    await rm(join(root, "e/a"));
    await symlink(join(outside, "private/a"), join(root, "e/a"));
    await symlink(join(root, ".homeward"), join(root, "hidden"));

    expect(
      await Promise.all(["d/a", "e/a", "hidden/library.json"].map((path) => refusal(phone.read(path)))),
    ).toEqual(Array(3).fill("not_found"));
    for (const folder of ["d", "hidden/trash"])
      expect(await refusal(phone.put("new", folder, "b"))).toBe("invalid_path");
    await library.rescan();
    expect([await phone.names(), await readdir(join(outside, "d"))]).toEqual([["e", "f"], ["a"]]);
  });

  it("staging that a crash left linked to a placed file is never written to", async () => {
    const world = await realLibrary();
    await world.phone.open("whole", toFolder("", "a"));
    await world.phone.chunk(Buffer.from("whole"), 0);
    await world.library.close();
    const staging = join(world.root, ".homeward/staging");
    await link(join(staging, (await readdir(staging)).sort()[0]), join(world.root, "a"));
    world.library = await world.open();
    expect(await refusal(world.phone.chunk(Buffer.from("other"), 0))).toBe("unknown_transfer");
    expect(await readFile(join(world.root, "a"), "utf8")).toBe("whole");
  });

  it("the watcher follows a file, also deep inside a folder that was moved in", async () => {
    const { phone, root, outside } = await realLibrary();
    await mkdir(join(outside, "trip/day/hour"), { recursive: true });
    await writeFile(join(outside, "trip/day/hour/a.txt"), "a");
    await rename(join(outside, "trip"), join(root, "trip"));
    await eventually(() => phone.names("trip/day/hour")).toEqual(["a.txt"]);
    await rename(join(root, "trip/day/hour/a.txt"), join(root, "trip/day/hour/b.txt"));
    await eventually(() => phone.names("trip/day/hour")).toEqual(["b.txt"]);
    await rm(join(root, "trip"), { recursive: true });
    await eventually(() => phone.names()).toEqual([]);
  });

  it("a library opens once at a time, and can be surveyed", async () => {
    const world = await realLibrary();
    await world.phone.put("a", "d", "a");
    await expect(world.open()).rejects.toThrow(/Another Homeward/);
    expect(await surveyFolder(world.root)).toEqual({ libraryId: world.library.id, files: 1 });
    expect(await surveyFolder(join(world.outside, "none"))).toEqual({ libraryId: null, files: 0 });
  });

  it("L5: work goes on when the drive is back", async () => {
    const { phone, root, outside } = await realLibrary();
    await phone.backUp("a", "a.jpg");
    await rename(root, join(outside, "away"));
    await mkdir(root);
    expect([await refusal(phone.backUp("b", "b.jpg")), await readdir(root)]).toEqual(["drive_missing", []]);
    await rename(join(outside, "away"), root);
    await phone.backUp("b", "b.jpg");
    expect(await phone.proofs("a", "b")).toEqual(["held", "held"]);
  });

  it("an index that is damaged in the middle is rebuilt when that is found", async () => {
    const world = await realLibrary();
    await world.phone.batch(
      Array.from({ length: 200 }, (_, index) => [`${index}`, toBackup(`${index}.jpg`)]),
    );
    const { epoch } = await world.phone.status();
    await world.library.close();
    const index = join(world.root, ".homeward/index.sqlite");
    await writeFile(index, (await readFile(index)).fill(7, 24 * 4096));
    world.library = await world.open();
    await eventually(async () => (await world.phone.assets()).length).toBe(200);
    expect((await world.phone.status()).epoch).not.toBe(epoch);
    expect(await world.library.readableCopy(null, hashOf("7"))).toMatchObject({ name: "7.jpg" });
  });

  it("an index or library of a newer version is refused, untouched", async () => {
    const { library, root, open } = await realLibrary();
    await library.close();
    const index = new Sqlite(join(root, ".homeward/index.sqlite"));
    index.pragma("user_version = 99");
    index.close();
    await expect(open(library.id)).rejects.toThrow(/index was made by a newer Homeward/);
    await writeFile(join(root, ".homeward/library.json"), JSON.stringify({ version: 99, id: library.id }));
    await expect(open(library.id)).rejects.toThrow(/was made by a newer Homeward/);
  });
});
