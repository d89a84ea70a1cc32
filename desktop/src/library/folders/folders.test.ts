import { hashOf } from "@homeward/testkit/bytes";
import { describe, expect, it } from "vitest";
import { DAY, MONTH, memoryLibrary, refusal, toBackup, toFolder, toPart } from "../../../test/library";

const livePhoto = (phone, stem = "a") =>
  phone.batch([
    [`still ${stem}`, toBackup(`${stem}.heic`)],
    [`motion ${stem}`, toPart("x.mov", "motion", `still ${stem}`)],
    [`edit ${stem}`, toPart("x.jpg", "edit", `still ${stem}`)],
  ]);

describe("folders", () => {
  it("lists folders first, then by name, a page at a time", async () => {
    const { phone } = await memoryLibrary();
    await phone.batch(["b", "A", "c"].map((name) => [name, toFolder("", name)]));
    for (const name of ["z", "Y"]) await phone.call("createFolder", { parent: "", name });
    const pages = [];
    for (let after; after !== null; ) {
      const page = await phone.call("listFiles", { after, limit: 2 });
      pages.push(page.entries.map(({ name }) => name));
      after = page.next;
    }
    expect(pages).toEqual([["Y", "z"], ["A", "b"], ["c"]]);
  });

  it("finds names by any part, in any case, taking % as itself", async () => {
    const { phone } = await memoryLibrary();
    await phone.batch(["Caf\u00e9 100%.txt", "other.txt"].map((name) => [name, toFolder("d", name)]));
    for (const q of ["CAFE\u0301", "%"]) {
      expect((await phone.call("search", { q })).entries).toMatchObject([{ path: "d/Caf\u00e9 100%.txt" }]);
    }
  });

  it("refuses bad and taken names, and a move into itself", async () => {
    const { phone } = await memoryLibrary();
    await phone.put("x", "A/inner", "x");
    const make = (name, parent = "") => refusal(phone.call("createFolder", { parent, name }));
    expect(
      await Promise.all([
        make("a"),
        make("a:b"),
        make(".homeward"),
        make("b", "none"),
        make("b", ".homeward"),
      ]),
    ).toEqual(["name_taken", "invalid_name", "invalid_name", "not_found", "invalid_path"]);
    expect(await refusal(phone.call("changeEntry", { path: "A", folder: "a/INNER" }))).toBe("invalid_move");
    expect(await refusal(phone.call("deleteEntry", { path: "" }))).toBe("invalid_path");
    expect((await phone.call("createFolder", { parent: "a/b?", name: "c.", fromTree: true })).path).toBe(
      "A/b_/c_",
    );
  });

  it("moves a folder with its contents and colour, and leaves a neighbour with a longer name alone", async () => {
    const { phone, paths, restart, disk } = await memoryLibrary();
    await Promise.all([phone.put("1", "🌅/b", "1.jpg"), phone.put("2", "🌅 2", "2.jpg")]);
    await phone.call("changeEntry", { path: "🌅", name: "new", folder: "🌅 2", color: "#3B82F6" });
    expect(paths()).toEqual(["🌅 2/2.jpg", "🌅 2/new/b/1.jpg"]);
    expect((await phone.call("listMedia")).items.map(({ path }) => path).sort()).toEqual(paths());
    await restart(() => disk.erase(".homeward/index.sqlite"));
    expect((await phone.call("getEntry", { path: "🌅 2/new" })).color).toBe("#3B82F6");
    expect(await phone.names("🌅 2/new")).toEqual(["b"]);
  });

  it("renames by case alone, and moves an asset's parts together or not at all", async () => {
    const { phone, paths, disk } = await memoryLibrary({ watch: false });
    await livePhoto(phone);
    await phone.call("changeEntry", { path: `${MONTH}/a.heic`, name: "A.heic" });
    await phone.call("changeEntry", { path: `${MONTH}/A.mov`, folder: "", name: "b.mov" });
    expect(paths()).toEqual(["b.edited.jpg", "b.heic", "b.mov"]);

    await phone.put("rival", "", "c.png");
    disk.put("d.mov", Buffer.from("not yet indexed"));
    for (const name of ["c.heic", "d.heic"]) {
      expect(await refusal(phone.call("changeEntry", { path: "b.heic", name }))).toBe("name_taken");
    }
    expect(paths()).toEqual(["b.edited.jpg", "b.heic", "b.mov", "c.png", "d.mov"]);
  });
});

describe("the trash", () => {
  it("takes an asset's parts together, and brings them back on one stem", async () => {
    const { phone, paths } = await memoryLibrary();
    await livePhoto(phone);
    const item = await phone.call("deleteEntry", { path: `${MONTH}/a.heic` });
    expect([paths(), await phone.trash()]).toEqual([[], [item]]);
    await phone.backUp("newcomer", "a.png");
    expect((await phone.call("restore", { id: item.id })).name).toBe("a (2).heic");
    expect(await phone.assets()).toEqual([["a (2).heic", "a (2).mov", "a (2).edited.jpg"], ["a.png"]]);
    expect(await refusal(phone.call("restore", { id: item.id }))).toBe("not_found");
  });

  it("restores a folder whose parent is gone, hashing what it held afresh", async () => {
    const { phone, disk, restart } = await memoryLibrary();
    await Promise.all([phone.put("sound", "p/d", "1"), phone.put("rotten", "p/d/e", "2")]);
    const { id, sizeBytes } = await phone.call("deleteEntry", { path: "p/d" });
    await phone.call("deleteEntry", { path: "p" });
    await restart(() => disk.rot(`.homeward/trash/${id}/d/e/2`));
    expect((await phone.trash()).map(({ path }) => path)).toEqual(["p", "p/d"]);
    await phone.call("restore", { id });
    expect([sizeBytes, await phone.read("p/d/1")]).toEqual([11, "sound"]);
    expect(await phone.states("sound", "rotten")).toEqual(["held", "deleted"]);
  });

  it("refuses a file that has become another", async () => {
    const { phone, disk, files } = await memoryLibrary({ watch: false });
    await phone.put("seen", "", "a");
    disk.put("a", Buffer.from("newer"));
    expect(await refusal(phone.call("deleteEntry", { path: "a", sha256: hashOf("seen") }))).toBe(
      "content_changed",
    );
    expect(files()).toEqual({ a: "newer" });
  });

  it("keeps an item for 30 days", async () => {
    const { phone, clock, disk } = await memoryLibrary();
    await phone.put("a", "", "a");
    await phone.call("deleteEntry", { path: "a" });
    await clock.advance(29.9 * DAY);
    expect(await phone.trash()).toHaveLength(1);
    await clock.advance(DAY);
    expect([
      await phone.trash(),
      disk.files(".homeward/trash").size,
      disk.files(".homeward/drafts").size,
    ]).toEqual([[], 0, 0]);
  });
});
