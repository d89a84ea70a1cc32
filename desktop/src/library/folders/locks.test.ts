import { PIN_LOCKOUT_MS, UNLOCK_TTL_MS } from "@homeward/protocol";
import { hashOf } from "@homeward/testkit/bytes";
import { describe, expect, it } from "vitest";
import { ID, memoryLibrary, refusal } from "../../../test/library";

const NOTE = "Safe/.homeward-folder.json";

async function withSafe(options?) {
  const world = await memoryLibrary(options);
  await world.phone.put("secret", "Safe", "a.jpg");
  await world.phone.call("setPin", { path: "Safe", pin: "1234" });
  return world;
}

describe("a PIN", () => {
  it("is stored salted, inside its folder", async () => {
    const { disk } = await withSafe();
    const { lock } = JSON.parse(
      new TextDecoder().decode(await disk.ports().disk.read(`${disk.root}/${NOTE}`)),
    );
    expect(lock.pinHash).toBe(hashOf(`${lock.salt}1234`));
  });

  it("takes five guesses across devices, restarts and guesses sent at once", async () => {
    const { phone, tablet, restart, clock, disk } = await withSafe();
    await expect(phone.unlock("Safe", "0000")).rejects.toMatchObject({
      code: "wrong_pin",
      details: { attemptsLeft: 4 },
    });
    await restart(disk.losePower.bind(disk));
    const guesses = [
      tablet.unlock("safe", "0001"),
      phone.unlock("Safe", "0002"),
      tablet.unlock("SAFE", "0003"),
      phone.call("setPin", { path: "Safe", pin: null, currentPin: "0004" }),
    ];
    expect((await Promise.all(guesses.map(refusal))).sort()).toEqual([
      "too_many_pins",
      "wrong_pin",
      "wrong_pin",
      "wrong_pin",
    ]);
    await restart(() => disk.erase(".homeward/index.sqlite"));
    await clock.advance(PIN_LOCKOUT_MS - 1000);
    await expect(phone.unlock("Safe")).rejects.toMatchObject({
      status: 423,
      details: { retryAfterMs: 1000 },
    });
    await clock.advance(1000);
    await phone.unlock("Safe");
    expect(await phone.names("Safe")).toEqual(["a.jpg"]);
  });

  it("is not checked when the guess cannot be saved", async () => {
    const { phone, disk } = await withSafe();
    disk.capacity = 0;
    expect(await Promise.all(["0000", "1234"].map((pin) => refusal(phone.unlock("Safe", pin))))).toEqual([
      "disk_full",
      "disk_full",
    ]);
  });

  it("is needed to change or clear it, and can be reset on the computer", async () => {
    const { phone, library } = await withSafe();
    await phone.unlock("Safe");
    expect(await refusal(phone.call("setPin", { path: "Safe", pin: null }))).toBe("folder_locked");
    await phone.call("setPin", { path: "Safe", pin: "5678", currentPin: "1234" });
    expect(await refusal(phone.names("Safe"))).toBe("folder_locked");
    expect([await library.lockedFolders(), await phone.assets()]).toEqual([["Safe"], []]);
    await library.resetPin("Safe");
    expect([await library.lockedFolders(), await phone.assets()]).toEqual([[], [["a.jpg"]]]);
  });

  it("fails closed when its file cannot be read", async () => {
    const { phone, disk, restart } = await withSafe();
    await restart(() => {
      disk.put(NOTE, Buffer.from("{"));
      disk.erase(".homeward/index.sqlite");
    });
    expect(await refusal(phone.unlock("Safe"))).toBe("wrong_pin");
    expect(await refusal(phone.call("changeEntry", { path: "Safe", color: "#3B82F6" }))).toBe(
      "folder_locked",
    );
    expect([await refusal(phone.names("Safe")), await phone.assets()]).toEqual(["folder_locked", []]);
  });
});

describe("a grant", () => {
  it("is for one device, slides while it is used, and can be ended", async () => {
    const { phone, tablet, clock, library } = await withSafe();
    tablet.caller.grants.push(await phone.unlock("Safe"));
    expect(await refusal(tablet.names("Safe"))).toBe("folder_locked");
    for (let use = 0; use < 3; use++) {
      await clock.advance(UNLOCK_TTL_MS - 1);
      expect(await phone.read("Safe/a.jpg")).toBe("secret");
    }
    for (const end of [
      () => clock.advance(UNLOCK_TTL_MS),
      (grant) => phone.call("endUnlock", { grant }),
      () => library.forgetDevice("phone"),
    ]) {
      await end(await phone.unlock("Safe"));
      expect(await refusal(phone.names("Safe"))).toBe("folder_locked");
    }
  });

  it("opens neither a lock further in, nor the grid, nor search", async () => {
    const { phone, library } = await withSafe();
    await phone.unlock("Safe");
    await phone.put("deeper", "Safe/Inner", "b.jpg");
    await phone.call("setPin", { path: "Safe/Inner", pin: "9999" });
    await expect(phone.names("Safe/Inner")).rejects.toMatchObject({ details: { lockedPath: "Safe/Inner" } });
    expect(await refusal(phone.call("deleteEntry", { path: "Safe" }))).toBe("folder_locked");
    expect([await phone.assets(), (await phone.call("search", { q: "jpg" })).entries]).toEqual([[], []]);
    expect((await phone.status()).lockedPaths).toEqual(["Safe"]);
    const copies = [phone.caller, null].map((caller) => library.readableCopy(caller, hashOf("secret")));
    expect(await Promise.all(copies)).toMatchObject([{ name: "a.jpg" }, null]);
  });
});

describe("a lock", () => {
  it("takes a photo out of the grid without inviting it again, and stops its download", async () => {
    const { phone, tablet, library } = await withSafe();
    const { path } = await phone.backUp("photo", "b.jpg");
    const { items, cursor } = await tablet.call("listMedia");
    await phone.unlock("Safe");
    await phone.call("changeEntry", { path, folder: "Safe" });
    expect(await tablet.call("listMedia", { since: cursor })).toMatchObject({
      items: [],
      removed: [items[0].id],
    });
    expect(await tablet.backUp("photo", "b.jpg")).toEqual({ outcome: "held", path: null });
    expect(await tablet.proofs("photo")).toEqual(["held"]);

    await phone.put("open", "Open", "c");
    await tablet.call("openTransfer", { direction: "down", path: "Open/c", sha256: hashOf("open") });
    await phone.call("setPin", { path: "Open", pin: "1234" });
    expect(await refusal(library.device.getChunk(tablet.caller, ID, 0))).toBe("folder_locked");
  });

  it("lets backup write into its folder, without telling where", async () => {
    const { phone, paths } = await memoryLibrary();
    await phone.call("createFolder", { parent: "", name: "Photos" });
    await phone.call("setPin", { path: "Photos", pin: "1234" });
    expect([await phone.backUp("a", "a.jpg"), paths().length]).toEqual([
      { outcome: "stored", path: null },
      1,
    ]);
  });

  it("goes with its folder when that is moved by hand, deleted and restored", async () => {
    const { phone, tablet, disk, clock } = await withSafe();
    disk.rename("Safe", "New/Moved");
    await clock.advance(1000);
    expect([(await phone.status()).lockedPaths, await phone.assets()]).toEqual([["New/Moved"], []]);
    await phone.unlock("New/Moved");
    const { id } = await phone.call("deleteEntry", { path: "New" });
    await tablet.call("restore", { id });
    expect([await refusal(tablet.names("New/Moved")), await tablet.assets()]).toEqual(["folder_locked", []]);
  });

  it("covers what was deleted from its folder, before or after it was set, wherever the folder goes", async () => {
    const { phone, tablet, library, paths } = await memoryLibrary();
    await Promise.all([phone.put("1", "Safe", "1.jpg"), phone.put("2", "Safe", "2.jpg")]);
    const before = await phone.call("deleteEntry", { path: "Safe/1.jpg" });
    await phone.call("setPin", { path: "Safe", pin: "1234" });
    await phone.unlock("Safe");
    const after = await phone.call("deleteEntry", { path: "Safe/2.jpg" });
    await phone.call("changeEntry", { path: "Safe", name: "Vault" });
    expect([await tablet.trash(), await refusal(tablet.call("restore", before))]).toEqual([[], "not_found"]);
    expect((await phone.call("restore", before)).path).toBe("Vault/1.jpg");

    await phone.call("deleteEntry", { path: "Vault" });
    expect(await tablet.trash()).toMatchObject([{ path: "Vault", sizeBytes: 0 }]);
    await library.restore(after.id);
    expect([paths(), await library.lockedFolders(), await tablet.assets()]).toEqual([
      ["Safe/2.jpg"],
      ["Safe"],
      [],
    ]);
  });
});
