import { seededBytes } from "@homeward/testkit";
import { describe, expect, it } from "vitest";
import { browsingPhone, MB } from "../../../test/browsing";

const smallCache = () => browsingPhone({ settings: { cacheLimitMB: 1 } });
const thirds = (phone, ...names) => names.map((name) => phone.put(`${name}.bin`, 0.3 * MB));
const places = (phone, files) => Promise.all(files.map(phone.whereIs));

describe("keyed by content", () => {
  it("fetches nothing after a rename, and gives the file its new name", async () => {
    const phone = await browsingPhone();
    const file = phone.put("a.txt", "hello");
    await phone.view(file);
    await phone.clock.finish(phone.engine.files.change("a.txt", { name: "b.md" }));

    const lease = await phone.open({ ...file, path: "b.md" }, { named: true });
    expect(lease.uri).toMatch(/^\/cache\/.*\/b\.md$/);
    expect(phone.textOf(lease.uri)).toBe("hello");
    expect(phone.downloads()).toBe(1);
  });

  it("never serves a changed file stale", async () => {
    const phone = await browsingPhone();
    await phone.view(phone.put("a.txt", "old"));
    expect(phone.textOf(await phone.view(phone.put("a.txt", "new")))).toBe("new");
  });

  it.each(["100%#?.txt", "con.txt", "x.", `${"字".repeat(255)}`])("opens a file named %s", async (name) => {
    const phone = await browsingPhone();
    const lease = await phone.open(phone.put(name, "content"), { named: true });
    expect(phone.textOf(lease.uri)).toBe("content");
  });

  it("opens an empty file", async () => {
    const phone = await browsingPhone();
    expect(phone.files.get(await phone.view(phone.put("empty.txt", "")))).toHaveLength(0);
  });
});

describe("eviction", () => {
  it("takes the least recently used first, in an order that survives a restart", async () => {
    const phone = await smallCache();
    const [a, b, c, d] = thirds(phone, "a", "b", "c", "d");
    for (const file of [a, b, c, a]) await phone.view(file);
    await phone.reopen();
    await phone.view(d);
    expect(await places(phone, [a, b, c, d])).toEqual(["cache", null, "cache", "cache"]);
    expect(phone.cacheBytes()).toBe(0.9 * MB);
  });

  it("never takes a file in use, and catches up when it is released", async () => {
    const phone = await smallCache();
    const leases = [];
    for (const file of thirds(phone, "a", "b", "c", "d", "e")) leases.push(await phone.open(file));
    expect(phone.cacheBytes()).toBe(1.5 * MB);
    for (const lease of leases) lease.release();
    await phone.clock.advance();
    expect(phone.cacheBytes()).toBe(0.9 * MB);
  });

  it("counts a second release of one lease for nothing", async () => {
    const phone = await smallCache();
    const [a] = thirds(phone, "a");
    const [first, second] = await Promise.all([phone.open(a), phone.open(a)]);
    first.release();
    first.release();
    await phone.engine.cache.clear();
    expect(phone.files.get(second.uri)).not.toBeNull();
    expect(phone.downloads()).toBe(1);
  });

  it("opens a file larger than the limit, pushes nothing out for it, and drops it when closed", async () => {
    const phone = await smallCache();
    const small = thirds(phone, "a", "b", "c");
    for (const file of small) await phone.view(file);
    const film = phone.put("film.mp4", 5 * MB);
    const playing = await phone.open(film);
    const shared = await phone.open(film, { named: true });
    expect(shared.uri).toBe(playing.uri);
    expect(phone.cacheBytes()).toBe(5.9 * MB);

    playing.release();
    shared.release();
    await phone.clock.advance();
    expect(await places(phone, [...small, film])).toEqual(["cache", "cache", "cache", null]);
    expect(phone.cacheBytes()).toBe(0.9 * MB);
  });

  it("follows a lowered limit at once, dropping first what no longer fits at all", async () => {
    const phone = await browsingPhone();
    const files = [...thirds(phone, "a", "b", "c", "d"), phone.put("large.bin", 2 * MB)];
    for (const file of files) await phone.view(file);
    await phone.engine.settings.update({ cacheLimitMB: 1 });
    await phone.clock.advance();
    expect(await places(phone, files)).toEqual([null, "cache", "cache", "cache", null]);
  });
});

describe("size and Clear", () => {
  it("splits the size by kind", async () => {
    const phone = await browsingPhone();
    phone.server.pictures.draw = (_, size) => seededBytes(size === "preview" ? 200 : 100);
    const video = phone.photos.add({ name: "clip.mp4", bytes: seededBytes(50) });
    await phone.settle();
    const photo = phone.put("a.jpg", 400);
    await phone.see(photo, "thumbnail");
    await phone.see(photo, "preview");
    await phone.view(photo);
    await phone.engine.pictures.localPoster(video);
    await phone.engine.downloads.openLocal(video, { named: true });

    const poster = `poster of ${video}`.length;
    expect(phone.engine.cache.state.getState().byKind).toEqual({
      thumbnail: 100,
      preview: 200,
      file: 400,
      poster,
      share: 50,
    });
    await phone.reopen();
    expect(phone.cacheBytes()).toBe(750 + poster);
  });

  it("clears to 0, and leaves kept files, the queue, partial transfers and listings", async () => {
    const phone = await browsingPhone();
    const { engine, server, clock } = phone;
    await phone.view(phone.put("cached.txt"));
    await phone.see(phone.put("a.jpg"));
    await engine.downloads.setStorageMode("both");
    await phone.view(phone.put("kept.txt"));
    const film = phone.put("film.mp4", 9 * MB);
    await phone.settle();
    await phone.list("");
    server.inject({ route: "getChunk", index: 1, effect: "stall", times: Number.POSITIVE_INFINITY });
    await engine.downloads.fetch([film]);
    await clock.until(() => phone.files.sizeOf("/data") > 4 * MB);
    await phone.goOffline();
    const data = phone.files.under("/data");

    await engine.cache.clear();
    expect(phone.cacheBytes()).toBe(0);
    expect(phone.files.under("/cache")).toEqual([]);
    expect(phone.files.under("/data")).toEqual(data);
    expect(await phone.keptPaths()).toEqual(["kept.txt"]);
    expect(await engine.transfers.list("unfinished", { offset: 0, limit: 9 })).toHaveLength(1);
    expect((await phone.list("")).entries).toHaveLength(4);
    expect(await phone.grid()).toHaveLength(2);
  });

  it("lets a file in use outlast Clear until it is released, or the app restarts", async () => {
    const phone = await browsingPhone();
    const [a, b] = [await phone.open(phone.put("a.txt")), await phone.open(phone.put("b.txt"))];
    await phone.engine.cache.clear();
    a.release();
    await phone.clock.advance();
    expect(phone.files.under("/cache")).toEqual([b.uri]);
    await phone.reopen();
    expect(phone.cacheBytes()).toBe(0);
  });
});

describe("mishaps", () => {
  it("mends a purge at the next use", async () => {
    const phone = await browsingPhone();
    const [a, b] = [phone.put("a.jpg"), phone.put("b.jpg")];
    await phone.see(a);
    await phone.view(b);
    phone.files.erase("/cache");

    const uri = await phone.see(a);
    await phone.clock.advance();
    expect(phone.textOf(uri)).toBe(`thumbnail of ${a.sha256}`);
    expect(phone.cacheBytes()).toBe(phone.files.get(uri).length);
  });

  it("never serves a file that was cut short", async () => {
    const phone = await browsingPhone();
    const photo = phone.put("a.jpg");
    phone.files.put(await phone.see(photo), "thumb");
    expect(phone.textOf(await phone.see(photo))).toBe(`thumbnail of ${photo.sha256}`);
  });

  it("removes orphans soon after a start", async () => {
    const phone = await browsingPhone();
    const uri = await phone.see(phone.put("a.jpg"));
    for (const orphan of ["drafts/half", "ab/abc-thumbnail.jpg", "stray"])
      phone.files.put(`/cache/${orphan}`, "x");
    await phone.reopen();
    await phone.settle();
    expect(phone.files.under("/cache")).toEqual([uri]);
  });

  it("makes room on a full phone, and says so when it cannot", async () => {
    const phone = await browsingPhone();
    const [a, b] = [phone.put("a.jpg"), phone.put("b.jpg")];
    phone.files.free = 0;
    await expect(phone.load(a)).rejects.toMatchObject({ code: "device_full" });
    expect(phone.cacheBytes()).toBe(0);

    phone.files.free = 100;
    await phone.see(a);
    const uri = await phone.see(b);
    expect(phone.files.under("/cache")).toEqual([uri]);
    expect(phone.cacheBytes()).toBeGreaterThan(0);
  });

  it("drops the cache and the listings on Forget, and still opens kept files", async () => {
    const phone = await browsingPhone();
    await phone.see(phone.put("a.jpg"));
    await phone.engine.downloads.setStorageMode("both");
    await phone.view(phone.put("kept.txt", "mine"));
    await phone.list("");
    await phone.settle();
    await phone.clock.finish(phone.engine.trust.forget());
    await phone.reopen();

    expect(phone.cacheBytes()).toBe(0);
    expect(await phone.grid()).toEqual([]);
    await expect(phone.list("")).rejects.toMatchObject({ code: "not_paired" });
    const [kept] = await phone.engine.downloads.kept();
    expect(phone.textOf((await phone.open(kept, { named: true })).uri)).toBe("mine");
  });
});
