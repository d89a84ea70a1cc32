import { pairEngine } from "@homeward/testkit";
import { describe, expect, it } from "vitest";
import { browsingPhone, MB } from "../../../test/browsing";

const FOREVER = Number.POSITIVE_INFINITY;
const keepingPhone = () => browsingPhone({ settings: { storageMode: "both", cacheLimitMB: 1 } });
const keptTexts = async (phone) => (await phone.engine.downloads.kept()).map(({ uri }) => phone.textOf(uri));

describe("server only", () => {
  it("keeps a download in the cache alone", async () => {
    const phone = await browsingPhone();
    const file = phone.put("a.pdf");
    await phone.engine.downloads.fetch([file]);
    await phone.settle();
    expect([await phone.whereIs(file), phone.files.under("/data")]).toEqual(["cache", []]);
    await phone.engine.cache.clear();
    expect([await phone.whereIs(file), phone.cacheBytes()]).toEqual([null, 0]);
  });

  it("refuses to fetch what the cache would drop at once, and fetches the rest", async () => {
    const phone = await browsingPhone({ settings: { cacheLimitMB: 1 } });
    const files = [phone.put("large.bin", 2 * MB), phone.put("small.txt")];
    await expect(phone.engine.downloads.fetch(files)).rejects.toMatchObject({ code: "too_large" });
    await phone.settle();
    expect(await Promise.all(files.map(phone.whereIs))).toEqual([null, "cache"]);
  });
});

describe("opening", () => {
  async function halfway(options = {}) {
    const phone = await browsingPhone();
    const film = phone.put("film.mp4", 9 * MB);
    const mend = phone.server.inject({ route: "getChunk", index: 1, effect: "stall", times: FOREVER });
    const progress = [];
    const onProgress = (done) => progress.push(done);
    const outcome = phone.engine.downloads.open(film, { onProgress, ...options }).catch(({ code }) => code);
    await phone.clock.until(() => progress.some((done) => done > 0));
    return { phone, film, mend, outcome };
  }

  it("keeps a partial download out of the cache, and gives its space back when aborted", async () => {
    const closed = new AbortController();
    const { phone, outcome } = await halfway({ signal: closed.signal });
    expect([phone.files.sizeOf("/data") > 4 * MB, phone.cacheBytes()]).toEqual([true, 0]);
    closed.abort();
    await phone.settle();
    expect([await outcome, phone.files.under("/data")]).toEqual(["cancelled", []]);
  });

  it("can open a file again straight after an abort", async () => {
    const closed = new AbortController();
    const { phone, film, mend } = await halfway({ signal: closed.signal });
    mend();
    closed.abort();
    expect(phone.files.get((await phone.open(film)).uri)).toHaveLength(9 * MB);
  });

  it("lets a download that the user asked for go on when the viewer closes", async () => {
    const closed = new AbortController();
    const { phone, film, mend } = await halfway({ signal: closed.signal });
    await phone.engine.downloads.fetch([film]);
    closed.abort();
    mend();
    await phone.clock.until(() => phone.whereIs(film));
  });

  it("rejects when the computer goes away, and resumes after a restart", async () => {
    const { phone, film, mend, outcome } = await halfway();
    await phone.goOffline();
    expect(await outcome).toBe("unreachable");
    mend();
    phone.server.offline = false;
    await phone.reopen();
    await phone.open(film);
    expect(phone.server.requests("getChunk").filter(({ index }) => index === 0)).toHaveLength(1);
  });

  it("opens a file again that was cleared while the rest of its batch was still being stored", async () => {
    const phone = await browsingPhone();
    const [first, second] = [phone.put("first.txt"), phone.put("second.txt")];
    const { place } = phone.files;
    phone.files.place = async (from, ...rest) => {
      if (from.endsWith("second.txt")) await new Promise((resolve) => phone.clock.after(1000, resolve));
      return place(from, ...rest);
    };
    await phone.engine.downloads.fetch([first, second]);
    await phone.clock.advance(100);
    await phone.engine.cache.clear();
    expect(phone.textOf(await phone.view(first))).toBe("first.txt");
  });

  it("rejects for a file that is gone, and opens it once it is back", async () => {
    const phone = await browsingPhone();
    const file = phone.put("a.txt");
    phone.server.library.vanish("a.txt");
    await expect(phone.open(file)).rejects.toMatchObject({ code: "not_found" });
    expect(phone.textOf(await phone.view(phone.put("a.txt")))).toBe("a.txt");
  });

  it("lends this device's own copy, and lets go of it afterwards", async () => {
    const phone = await browsingPhone({ albums: [] });
    const id = phone.photos.add({
      name: "a.HEIC",
      parts: [{ role: "edit", name: "a.jpg", bytes: "edited" }],
    });
    const [first, second] = [
      await phone.engine.downloads.openLocal(id),
      await phone.engine.downloads.openLocal(id),
    ];
    expect(phone.textOf(first.uri)).toBe("edited");
    first.release();
    await phone.clock.advance();
    expect(phone.photos.opened.size).toBe(1);
    second.release();
    await phone.clock.advance();
    expect(phone.photos.opened.size).toBe(0);
  });
});

describe("server and device", () => {
  it("keeps downloads outside the cache and its limit, and opens them offline", async () => {
    const phone = await keepingPhone();
    const file = phone.put("Docs/large.bin", 2 * MB);
    await phone.engine.downloads.fetch([file]);
    await phone.settle();
    await phone.goOffline();
    await phone.reopen();
    expect(await phone.view(file)).toMatch(/^\/data\/.*large\.bin$/);
    expect([await phone.whereIs(file), phone.cacheBytes()]).toEqual(["kept", 0]);
  });

  it("loses nothing on switching, and fetches nothing twice", async () => {
    const phone = await browsingPhone();
    const file = phone.put("a.txt");
    await phone.view(file);
    await phone.engine.downloads.setStorageMode("both");
    await phone.engine.downloads.fetch([file]);
    await phone.engine.downloads.setStorageMode("serverOnly");
    await phone.engine.cache.clear();
    expect([await keptTexts(phone), phone.downloads()]).toEqual([["a.txt"], 1]);

    await phone.engine.downloads.removeKept(["a.txt"]);
    expect(phone.files.under("/data")).toEqual([]);
  });

  it("refreshes a kept file when the computer's copy changes, in either mode", async () => {
    const phone = await keepingPhone();
    await phone.view(phone.put("a.txt", "first"));
    await phone.engine.downloads.setStorageMode("serverOnly");
    phone.put("a.txt", "second");
    await phone.settle();
    expect(await keptTexts(phone)).toEqual(["second"]);
    expect(phone.files.under("/data")).toHaveLength(1);
  });

  it.each([
    ["a rename", "Docs/a.txt", "Docs/a.txt", "Docs/b.txt", "Docs/b.txt"],
    ["a move", "Docs/a.txt", "Docs/a.txt", "Old/a.txt", "Old/a.txt"],
    ["its folder's rename", "Docs/a.txt", "Docs", "Papers", "Papers/a.txt"],
    ["a photo's rename and move", "Docs/a.jpg", "Docs/a.jpg", "Old/b.jpg", "Old/b.jpg"],
  ])("follows %s on the computer", async (_, path, from, to, expected) => {
    const phone = await keepingPhone();
    await phone.view(phone.put(path));
    phone.server.library.move(from, to);
    await phone.settle();
    expect([await phone.keptPaths(), phone.downloads()]).toEqual([[expected], 1]);
  });

  it("keeps both when a renamed file's first path is used again", async () => {
    const phone = await keepingPhone();
    await phone.view(phone.put("a.txt", "same"));
    await phone.clock.finish(phone.engine.files.change("a.txt", { name: "b.txt" }));
    await phone.engine.downloads.fetch([phone.put("a.txt", "same")]);
    await phone.engine.downloads.removeKept(["a.txt"]);
    expect([await phone.keptPaths(), await keptTexts(phone)]).toEqual([["b.txt"], ["same"]]);
  });

  it("keeps a file that is deleted from the computer, also when its name is used again", async () => {
    const phone = await keepingPhone();
    await phone.view(phone.put("a.txt", "mine"));
    phone.server.library.delete("a.txt");
    await phone.settle();
    const namesake = phone.put("a.txt", "unrelated");
    await phone.settle();
    expect(await keptTexts(phone)).toEqual(["mine"]);
    await phone.view(namesake);
    await phone.engine.downloads.removeKept(["a.txt"]);
    expect([await phone.keptPaths(), await keptTexts(phone)]).toEqual([["a (2).txt"], ["mine"]]);
  });

  it("lets no other library replace a kept file", async () => {
    const phone = await keepingPhone();
    const { server, engine, clock } = phone;
    await phone.view(phone.put("a.txt", "mine"));
    await clock.finish(engine.trust.forget());
    server.library.rebuild({ empty: true });
    phone.put("a.txt", "theirs");
    await clock.finish(pairEngine(engine, server.endpoint, server.code));
    await phone.settle();
    expect(await keptTexts(phone)).toEqual(["mine"]);
  });
});

describe("export to the gallery", () => {
  async function withLivePhoto() {
    const phone = await browsingPhone();
    const facts = { takenAt: "2019-12-30T23:04:00", width: 4, height: 3, durationSec: null };
    phone.server.library.put("Photos/IMG_1.HEIC", "still", { facts });
    phone.put("Photos/IMG_1.MOV", 9 * MB);
    await phone.settle();
    const mend = phone.server.inject({ route: "getChunk", index: 1, effect: "stall", times: FOREVER });
    const exportAll = async () => phone.engine.media.exportToGallery(await phone.engine.media.ids());
    expect(await exportAll()).toEqual({ queued: 1 });
    await phone.clock.advance(1000);
    return { phone, mend, exportAll };
  }

  it("saves every part with its date, across a restart, and does not back it up again", async () => {
    const { phone, mend, exportAll } = await withLivePhoto();
    expect(phone.photos.saved).toEqual([]);
    mend();
    await phone.reopen();
    await phone.settle();

    const parts = [
      { role: "original", name: "IMG_1.HEIC" },
      { role: "motion", name: "IMG_1.MOV" },
    ];
    expect(phone.photos.saved).toMatchObject([{ takenAt: "2019-12-30T23:04:00", parts }]);
    expect([phone.files.under("/data"), phone.server.contentBytesReceived]).toEqual([[], 0]);
    expect(await phone.grid()).toMatchObject([{ location: "both" }]);
    expect(await exportAll()).toEqual({ queued: 0 });
  });

  it("drops every part when one is cancelled, and brings them back on a retry", async () => {
    const { phone, mend } = await withLivePhoto();
    const [job] = await phone.engine.transfers.list("unfinished", { offset: 0, limit: 9 });
    await phone.clock.finish(phone.engine.transfers.cancel(job.id));
    await phone.settle();
    expect(phone.files.under("/data")).toEqual([]);
    mend();
    await phone.engine.transfers.retry(job.id);
    await phone.settle();
    expect(phone.photos.saved).toHaveLength(1);
  });
});
