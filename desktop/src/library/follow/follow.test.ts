import { hashOf } from "@homeward/testkit/bytes";
import { MemoryDisk } from "@homeward/testkit/memory-disk";
import { describe, expect, it } from "vitest";
import { DAY, memoryLibrary, refusal, toFolder } from "../../../test/library";

const text = (content) => Buffer.from(content);

describe("the library follows the computer", () => {
  it("takes in an existing folder of photos, but not the system's own trash", async () => {
    const disk = new MemoryDisk();
    for (const path of ["Trip/a.heic", "Trip/a.mov", "notes.txt", ".Trash-1000/files/b.jpg"])
      disk.put(path, text(path));
    const { phone } = await memoryLibrary({ disk });
    expect([await phone.names(), await phone.assets()]).toEqual([
      ["Trip", "notes.txt"],
      [["a.heic", "a.mov"]],
    ]);
    expect((await phone.call("listMedia")).items[0].takenAt).toBe("2019-03-04T05:06:07");
    expect((await phone.backUp("Trip/a.heic", "other.heic")).outcome).toBe("held");
  });

  it.each(["running", "off", "running with no watcher"])(
    "through changes made while it is %s",
    async (when) => {
      const { phone, disk, clock, restart } = await memoryLibrary({ watch: when === "running" });
      await phone.batch(["edited", "moved", "erased", "swapped"].map((name) => [name, toFolder("d", name)]));
      const change = () => {
        disk.put("new/deep/added", text("added"));
        disk.put("d/edited", text("anew"));
        disk.rename("d/moved", "new/moved");
        disk.erase("d/erased");
        disk.erase("d/swapped");
        disk.put("d/swapped/inner", text("inner"));
      };
      if (when === "off") await restart(change);
      else change();
      await clock.advance(when === "running with no watcher" ? DAY : 1000);

      expect([await phone.names("d"), await phone.names("new")]).toEqual([
        ["swapped", "edited"],
        ["deep", "moved"],
      ]);
      const states = await phone.states("added", "anew", "moved", "inner", "edited", "erased", "swapped");
      expect(states).toEqual([...Array(4).fill("held"), ...Array(3).fill("absent")]);
      expect(disk.hashed.map((path) => path.split("/").pop()).sort()).toEqual(["added", "edited", "inner"]);
      expect((await phone.call("blobChanges")).prefixes).not.toContain(hashOf("moved").slice(0, 8));
    },
  );

  it("waits until a file that is being copied in stands still", async () => {
    const { phone, disk, clock } = await memoryLibrary();
    for (let second = 1; second <= 8; second++) {
      disk.put("film.mov", text("x".repeat(second)), { ctimeMs: clock.now() });
      await clock.advance(1000);
      expect(await phone.names()).toEqual([]);
    }
    await clock.advance(5000);
    expect([await phone.read("film.mov"), disk.hashed.length]).toEqual(["xxxxxxxx", 1]);
  });

  it("reaches hand-made names that differ only in case, each behind its own lock", async () => {
    const { phone, disk, library } = await memoryLibrary();
    for (const path of ["d/a.txt", "d/A.txt", "D/a.txt", "a:b/x"]) disk.put(path, text(path));
    await library.rescan();
    await phone.call("setPin", { path: "D", pin: "1234" });
    expect([await phone.read("d/a.txt"), await phone.read("d/A.txt")]).toEqual(["d/a.txt", "d/A.txt"]);
    expect(await refusal(phone.read("D/a.txt"))).toBe("folder_locked");
    expect((await phone.put("y", "a:b", "y")).path).toBe("a:b/y");
  });

  it("makes a folder again that was removed by hand just before an upload", async () => {
    const { phone, disk, paths } = await memoryLibrary({ watch: false });
    await phone.backUp("a", "a.jpg");
    disk.erase("Photos");
    expect((await phone.backUp("b", "b.jpg")).outcome).toBe("stored");
    expect(paths()).toEqual(["Photos/2025/12/b.jpg"]);
  });

  it("does nothing while nothing happens", async () => {
    const { phone, disk, clock } = await memoryLibrary();
    await phone.backUp("a", "a.jpg");
    await clock.advance(60_000);
    const { steps } = disk;
    const { cursor } = await phone.status();
    expect(clock.pendingTimers).toBe(1);
    await clock.advance(DAY);
    expect([disk.steps, (await phone.status()).cursor]).toEqual([steps, cursor]);
  });
});
