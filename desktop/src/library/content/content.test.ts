import { HASH_PREFIX_LENGTH } from "@homeward/protocol";
import { hashOf } from "@homeward/testkit/bytes";
import { describe, expect, it } from "vitest";
import { DAY, MONTH, memoryLibrary, toBackup, toPart } from "../../../test/library";

const prefixOf = (content) => hashOf(content).slice(0, HASH_PREFIX_LENGTH);

describe("proof of a copy", () => {
  it("L1: reads the disk, and takes a good copy again in place of one that rotted", async () => {
    const { phone, disk, library, files, restart } = await memoryLibrary();
    await phone.batch([
      ["still", toBackup("a.heic")],
      ["motion", toPart("a.mov", "motion", "still")],
    ]);
    disk.rot(`${MONTH}/a.heic`);
    expect(await phone.proofs("still", "motion")).toEqual(["absent", "held"]);
    expect((await phone.call("blobChanges")).prefixes).toEqual([prefixOf("still")]);
    await library.rescan();
    await restart();
    expect(await phone.states("still")).toEqual(["absent"]);

    expect((await phone.backUp("still", "a.heic")).outcome).toBe("stored");
    expect(await phone.proofs("still")).toEqual(["held"]);
    expect(await phone.assets()).toEqual([["a.heic", "a.mov"]]);
    expect(files()[`${MONTH}/a.heic.damaged`]).toBe("rtill");
  });

  it("L1: does not count a copy that was cut short, and keeps it", async () => {
    const { phone, disk, files } = await memoryLibrary({ watch: false });
    const { path } = await phone.backUp("photo", "a.jpg");
    disk.put(path, Buffer.from("pho"));
    expect(await phone.states("photo")).toEqual(["absent"]);
    await phone.backUp("photo", "a.jpg");
    expect(Object.values(files())).toEqual(["pho", "photo"]);
  });

  it("accepts a second copy when the first is damaged, and a file whose date alone has changed", async () => {
    const { phone, disk } = await memoryLibrary({ watch: false });
    await Promise.all([phone.put("x", "", "1"), phone.put("x", "", "2"), phone.put("y", "", "3")]);
    disk.rot("1");
    disk.put("3", Buffer.from("y"));
    expect([await phone.states("y"), await phone.proofs("x")]).toEqual([["held"], ["held"]]);
  });

  it("notices a file that vanished unreported, and finds one that was moved", async () => {
    const { phone, disk, library } = await memoryLibrary({ watch: false });
    const gone = [];
    library.on("contentGone", (hashes) => gone.push(...hashes));
    await Promise.all([phone.backUp("a", "a.jpg"), phone.backUp("b", "b.jpg")]);
    disk.erase(`${MONTH}/a.jpg`);
    disk.rename("Photos", "Pictures");
    expect(await phone.states("a", "b")).toEqual(["absent", "held"]);
    expect(await phone.backUp("b", "b.jpg")).toEqual({ outcome: "held", path: "Pictures/2025/12/b.jpg" });
    expect(gone).toEqual([hashOf("a")]);
  });

  it("check names damaged files until they are mended", async () => {
    const { phone, disk, library } = await memoryLibrary();
    const [, { path }] = await Promise.all([phone.backUp("a", "a.jpg"), phone.backUp("b", "b.jpg")]);
    disk.rot(path);
    const progress = [];
    expect(await library.check((step) => progress.push(step))).toEqual({ checked: 2, damaged: [path] });
    expect(progress.at(-1)).toEqual({ checked: 2, total: 2 });
    expect((await library.check()).damaged).toEqual([path]);
    await phone.backUp("b", "b.jpg");
    expect(await library.check()).toEqual({ checked: 3, damaged: [] });
  });
});

describe("deleted content", () => {
  it("L2, D1: stays deleted after the trash and the index are gone, until it is revived", async () => {
    const { phone, tablet, library, disk, restart, paths } = await memoryLibrary();
    await phone.call("deleteEntry", { path: (await phone.backUp("a", "a.jpg")).path });
    expect(await phone.proofs("a")).toEqual(["deleted"]);
    await library.emptyTrash();
    await restart(() => disk.erase(".homeward/index.sqlite"));
    expect([await tablet.backUp("a", "a.jpg"), paths()]).toEqual([{ outcome: "deleted", path: null }, []]);

    const { cursor } = await phone.status();
    await phone.call("revive", { hashes: [hashOf("a")] });
    expect((await phone.call("blobChanges", { since: cursor })).prefixes).toEqual([prefixOf("a")]);
    await restart();
    expect((await tablet.backUp("a", "a.jpg")).outcome).toBe("stored");
  });

  it("is only what lost its last copy through Homeward", async () => {
    const { phone, disk } = await memoryLibrary();
    await Promise.all([
      phone.put("a", "d", "1"),
      phone.put("a", "d", "2"),
      phone.put("b", "d", "3"),
      phone.put("b", "", "4"),
    ]);
    await phone.call("deleteEntry", { path: "d" });
    disk.erase("4");
    expect(await phone.states("a", "b")).toEqual(["deleted", "absent"]);
  });

  it("is forgotten on a full disk too, and for good once there is room", async () => {
    const { phone, disk, library, restart } = await memoryLibrary({ watch: false });
    await phone.call("deleteEntry", { path: (await phone.backUp("a", "a.jpg")).path });
    disk.put("back.jpg", Buffer.from("a"));
    disk.capacity = 0;
    await library.rescan();
    disk.erase("back.jpg");
    expect(await phone.states("a")).toEqual(["absent"]);
    disk.capacity = 2 ** 40;
    await library.rescan();
    await restart();
    expect(await phone.states("a")).toEqual(["absent"]);
  });

  it.each(["restored", "uploaded", "copied in by hand"])("is forgotten once it is %s", async (how) => {
    const { phone, disk, clock } = await memoryLibrary();
    await phone.put("a", "", "a.jpg");
    const { id } = await phone.call("deleteEntry", { path: "a.jpg" });
    if (how === "restored") await phone.call("restore", { id });
    else if (how === "uploaded") await phone.put("a", "", "a.jpg");
    else disk.put("a.jpg", Buffer.from("a"));
    await clock.advance(DAY);
    disk.erase("a.jpg");
    expect(await phone.states("a")).toEqual(["absent"]);
  });
});

describe("the media feed", () => {
  it("pages through changes, keeps an id across a move, and reports removals", async () => {
    const { phone } = await memoryLibrary();
    await phone.batch(["a", "b", "c", "d", "e"].map((name) => [name, toBackup(`${name}.jpg`)]));
    await phone.put("text", "", "notes.txt");
    const items = [];
    let page = { cursor: 0, more: true, items: [] };
    while (page.more) {
      page = await phone.call("listMedia", { since: page.cursor, limit: 2 });
      items.push(...page.items);
    }
    expect(items.map(({ path }) => path.at(-5))).toEqual(["a", "b", "c", "d", "e"]);
    expect(page.cursor).toBe((await phone.status()).cursor);

    await phone.call("changeEntry", { path: items[0].path, folder: "" });
    await phone.call("deleteEntry", { path: items[1].path });
    expect(await phone.call("listMedia", { since: page.cursor })).toMatchObject({
      items: [{ id: items[0].id, path: "a.jpg" }],
      removed: [items[1].id],
    });
  });
});
