import { hashOf } from "@homeward/testkit/bytes";
import { describe, expect, it } from "vitest";
import { DAY, memoryLibrary, refusal, toBackup } from "../../../test/library";

describe("L5: a missing drive", () => {
  it.each(["while running", "at start-up"])("%s is never written to or read as deletion", async (when) => {
    const world = await memoryLibrary();
    const { phone, disk, clock } = world;
    const { path } = await phone.backUp("a", "a.jpg");
    const before = await phone.status();
    if (when === "at start-up") await world.restart(() => disk.unplug());
    else disk.unplug();

    const attempts = [
      phone.status(),
      phone.states("a"),
      phone.proofs("a"),
      phone.names(),
      phone.backUp("b", "b.jpg"),
      phone.open("b", toBackup("b.jpg")),
      phone.call("createFolder", { parent: "", name: "d" }),
      phone.call("deleteEntry", { path }),
      world.library.check(),
      world.library.emptyTrash(),
      world.library.thumbnailsFolder(),
    ];
    expect(new Set(await Promise.all(attempts.map(refusal)))).toEqual(new Set(["drive_missing"]));
    expect((await world.library.summary()).driveMissing).toBe(true);
    await clock.advance(60_000);
    expect(disk.plugIn()).toEqual([]);

    const indexed = [];
    world.library.on("mediaIndexed", (hashes) => indexed.push(...hashes));
    disk.put("new.jpg", Buffer.from("new"));
    await clock.advance(10_000);
    expect(indexed).toEqual([hashOf("new")]);
    expect(await phone.call("blobChanges")).toMatchObject({ epoch: before.epoch, prefixes: [] });
    expect(await phone.proofs("a")).toEqual(["held"]);
  });

  it("is not read as deletion by a scan that nobody asked for", async () => {
    const { phone, disk, clock } = await memoryLibrary();
    await phone.backUp("a", "a.jpg");
    const { cursor } = await phone.status();
    disk.unplug();
    await clock.advance(DAY / 4 + 1000);
    expect([disk.plugIn(), (await phone.status()).cursor]).toEqual([[], cursor]);
  });
});

describe("a lost index", () => {
  it.each(["erased", "overwritten"])("that was %s is rebuilt with a new epoch", async (how) => {
    const { phone, disk, restart } = await memoryLibrary();
    await phone.backUp("a", "a.jpg");
    const { epoch } = await phone.status();
    const index = ".homeward/index.sqlite";
    await restart(() => (how === "erased" ? disk.erase(index) : disk.put(index, Buffer.alloc(8192, "x"))));
    expect((await phone.backUp("a", "again.jpg")).outcome).toBe("held");
    expect((await phone.status()).epoch).not.toBe(epoch);
  });

  it("invites no duplicate and opens no lock while the rebuilding takes long", async () => {
    const { phone, disk, restart, clock } = await memoryLibrary();
    await phone.put("secret", "z/Safe", "a.jpg");
    await phone.call("setPin", { path: "z/Safe", pin: "1234" });
    let finishScan;
    const slow = new Promise((resolve) => {
      finishScan = resolve;
    });
    const ports = disk.ports.bind(disk);
    disk.ports = (options) => {
      const real = ports(options);
      const list = (path) =>
        (path.endsWith("/z") ? slow : Promise.resolve()).then(() => real.disk.list(path));
      return { ...real, disk: { ...real.disk, list } };
    };
    await restart(() => disk.erase(".homeward/index.sqlite"));

    const attempts = [
      phone.states("secret"),
      phone.backUp("secret", "a.jpg"),
      phone.call("deleteEntry", { path: "z" }),
      phone.names("z"),
    ];
    expect(await clock.finish(Promise.all(attempts.map(refusal)))).toEqual(Array(4).fill("busy"));
    expect(await phone.assets()).toEqual([]);
    finishScan();
    await clock.advance();
    expect([await phone.states("secret"), await phone.assets()]).toEqual([["held"], []]);
  });
});
