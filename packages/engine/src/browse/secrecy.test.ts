import { describe, expect, it } from "vitest";
import { browsingPhone, MB, PIN } from "../../test/browsing";

const LOCKED = { code: "folder_locked", details: { lockedPath: "Private" } };
const unlock = (phone, path = "Private") => phone.clock.finish(phone.engine.locks.unlock(path, PIN));

async function lock(phone, path = "Private") {
  phone.server.library.setPin(path, PIN);
  await phone.settle();
}

/** Looks at a photo and a document in that folder in every way that caches something. */
async function browse(phone, folder) {
  const [photo, note] = [phone.put(`${folder}/Deep/${folder}.jpg`), phone.put(`${folder}/${folder}.txt`)];
  await phone.settle();
  for (const path of ["", folder, `${folder}/Deep`]) await phone.list(path);
  const uris = [
    await phone.see(photo),
    await phone.see(photo, "preview"),
    await phone.view(photo),
    await phone.view(note),
  ];
  return { photo, note, uris: uris.sort() };
}

async function expectNoTrace(phone, secret, open) {
  expect(phone.files.under("/cache")).toEqual(open.uris);
  expect((await phone.grid()).map(({ filename }) => filename)).toEqual(["Open.jpg"]);
  for (const table of ["listings", "remoteMedia", "remoteParts", "cacheEntries"]) {
    const rows = JSON.stringify(await phone.ports.sql.execute(`SELECT * FROM ${table}`, []));
    for (const { path, sha256 } of [secret.photo, secret.note]) {
      expect(rows).not.toContain(sha256);
      expect(rows).not.toContain(path);
    }
  }
}

describe("the caches", () => {
  it("drop a folder that another device locks, and stay so offline and after a restart", async () => {
    const phone = await browsingPhone();
    const [open, secret] = [await browse(phone, "Open"), await browse(phone, "Private")];
    phone.server.inject({
      route: ["listMedia", "listFiles"],
      effect: "busy",
      times: Number.POSITIVE_INFINITY,
    });
    await lock(phone);
    await expectNoTrace(phone, secret, open);

    await phone.goOffline();
    await phone.reopen();
    await expect(phone.list("Private/Deep")).rejects.toMatchObject(LOCKED);
    await expect(phone.open(secret.note)).rejects.toMatchObject(LOCKED);
    await expect(phone.load(secret.photo)).rejects.toMatchObject({ code: "unreachable" });
  });

  it.each([
    ["the unlock ends", (phone) => phone.clock.finish(phone.engine.locks.relock())],
    ["the app is ended while it is unlocked", (phone) => phone.reopen()],
  ])("drop what was seen in a locked folder when %s", async (_, leave) => {
    const phone = await browsingPhone();
    const open = await browse(phone, "Open");
    await lock(phone);
    await unlock(phone);
    const secret = await browse(phone, "Private");
    await phone.goOffline();
    await expect(phone.list("Private")).rejects.toMatchObject({ code: "unreachable" });
    await leave(phone);
    await phone.clock.advance();
    await expectNoTrace(phone, secret, open);
  });

  it("drop what another device moves into a locked folder", async () => {
    const phone = await browsingPhone();
    await lock(phone);
    const [open, secret] = [await browse(phone, "Open"), await browse(phone, "Trip")];
    phone.server.library.move("Trip", "Private/Trip");
    await phone.settle();
    await expectNoTrace(phone, secret, open);
  });

  it("drop at once what this device moves there, and keep what it only renames", async () => {
    const phone = await browsingPhone();
    await lock(phone);
    const { note } = await browse(phone, "Open");
    const change = (...args) => phone.clock.finish(phone.engine.files.change(...args));
    await change(note.path, { name: "b.txt" });
    await phone.settle();
    expect(await phone.whereIs(note)).toBe("cache");
    await unlock(phone);
    await change("Open/b.txt", { folder: "Private" });
    await phone.clock.finish(phone.engine.locks.relock());
    expect(await phone.whereIs(note)).toBeNull();
  });

  it("do not keep a picture or a file that arrives after the unlock has ended", async () => {
    const phone = await browsingPhone();
    const [photo, film] = [phone.put("Private/a.jpg"), phone.put("Private/film.mp4", 5 * MB)];
    await lock(phone);
    await unlock(phone);
    phone.server.latencyMs = ({ route }) => (route === "endUnlock" ? 5000 : 1000);
    const picture = phone.engine.pictures.load(photo.sha256, "thumbnail");
    const opened = phone.engine.downloads.open(film).catch(({ code }) => code);
    await phone.clock.advance(100);
    await phone.clock.finish(phone.engine.locks.relock());
    (await phone.clock.finish(picture)).release();
    expect(await phone.clock.finish(opened)).toBe("folder_locked");
    await phone.clock.advance();
    expect(phone.cacheBytes()).toBe(0);
  });
});

describe("the grid", () => {
  it("loses a photo of this device that is moved into a locked folder, until the PIN is cleared", async () => {
    const phone = await browsingPhone();
    phone.photos.add({ name: "a.jpg" });
    await lock(phone);
    phone.server.library.move((await phone.grid())[0].serverPath, "Private/a.jpg");
    await phone.settle();
    phone.server.library.rebuild();
    await phone.clock.until(async () => {
      expect(await phone.grid()).toEqual([]);
      return phone.server.requests("lookUp").length > 1;
    });
    await phone.settle();
    expect([await phone.grid(), phone.server.library.paths]).toEqual([[], ["Private/a.jpg"]]);

    phone.server.library.setPin("Private", null);
    await phone.settle();
    expect(await phone.grid()).toMatchObject([{ location: "both", serverPath: "Private/a.jpg" }]);
  });

  it("loses a new asset whose content the computer holds only locked", async () => {
    const phone = await browsingPhone();
    phone.put("Private/a.jpg", "secret");
    await lock(phone);
    phone.photos.add({ bytes: "secret" });
    await phone.settle();
    await phone.goOffline();
    expect(await phone.grid()).toEqual([]);
  });
});

describe("a kept file", () => {
  async function keeping(path) {
    const phone = await browsingPhone({ settings: { storageMode: "both" } });
    const file = phone.put(path, "secret");
    const uri = await phone.view(file);
    await lock(phone);
    return { phone, file, uri };
  }

  it("stays on disk, and shows only while its folder is unlocked or after Forget", async () => {
    const { phone, file, uri } = await keeping("Private/a.txt");
    await unlock(phone);
    expect(await phone.view(file)).toBe(uri);
    await phone.goOffline();
    await phone.reopen();
    await phone.engine.downloads.removeKept([file.path]);
    expect([await phone.keptPaths(), phone.textOf(uri)]).toEqual([[], "secret"]);
    await expect(phone.open(file)).rejects.toMatchObject(LOCKED);

    await phone.clock.finish(phone.engine.trust.forget());
    expect(await phone.view(file)).toBe(uri);
  });

  it.each([
    ["its locked folder is renamed", "Private/a.txt", "Private", "Vault", "Vault"],
    ["it is moved into a locked folder", "a.txt", "a.txt", "Private/a.txt", "Private"],
  ])("stays hidden when %s on the computer", async (_, path, from, to, folder) => {
    const { phone, file } = await keeping(path);
    phone.server.library.move(from, to);
    await phone.settle();
    expect(await phone.keptPaths()).toEqual([]);
    await expect(phone.open(file)).rejects.toMatchObject({ code: "not_found" });

    await unlock(phone, folder);
    await phone.list(folder);
    await phone.clock.advance();
    expect(await phone.keptPaths()).toEqual([`${folder}/a.txt`]);
  });

  it("needs the PIN of an inner folder too", async () => {
    const { phone } = await keeping("Private/Inner/a.txt");
    await lock(phone, "Private/Inner");
    await unlock(phone);
    await phone.settle();
    expect(await phone.keptPaths()).toEqual([]);
    await unlock(phone, "Private/Inner");
    expect(await phone.keptPaths()).toEqual(["Private/Inner/a.txt"]);
  });
});
