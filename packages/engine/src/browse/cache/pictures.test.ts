import { describe, expect, it } from "vitest";
import { browsingPhone } from "../../../test/browsing";

async function withPhotos(count) {
  const phone = await browsingPhone();
  const photos = Array.from({ length: count }, (_, index) => phone.put(`${index}.jpg`));
  await phone.settle();
  const drawn = [];
  const { draw } = phone.server.pictures;
  phone.server.pictures.draw = (sha256, size) => {
    drawn.push(photos.findIndex((photo) => photo.sha256 === sha256));
    return draw(sha256, size);
  };
  const ask = ({ sha256 }, signal) => phone.engine.pictures.load(sha256, "thumbnail", signal);
  return { phone, photos, drawn, ask, batches: () => phone.server.requests("thumbnails").length };
}

describe("pictures", () => {
  it("fetches a screen in one batch, and each picture once", async () => {
    const { phone, photos, drawn, ask, batches } = await withPhotos(60);
    const leases = await phone.clock.finish(Promise.all([...photos, ...photos].map((photo) => ask(photo))));
    expect(phone.textOf(leases[7].uri)).toBe(`thumbnail of ${photos[7].sha256}`);
    await phone.reopen();
    await phone.clock.finish(Promise.all(photos.map((photo) => ask(photo))));
    expect([batches(), drawn.length]).toEqual([1, 60]);
  });

  it("stocks the newest thumbnails of assets that are about to leave, for browsing offline", async () => {
    const phone = await browsingPhone({ settings: { cacheLimitMB: 1 } });
    const ids = Array.from({ length: 7 }, (_, day) =>
      phone.photos.add({
        name: `${day}.jpg`,
        bytes: `photo ${day}`,
        takenAt: `2020-01-0${day + 1}T10:00:00`,
      }),
    );
    await phone.settle();
    await phone.clock.finish(phone.engine.pictures.stockThumbnails(ids));
    await phone.clock.finish(phone.engine.freeUp.remove());
    await phone.settle();
    await phone.goOffline();

    const shown = [];
    for (const item of await phone.grid())
      shown.push([item.location, await phone.see(item).then(Boolean, () => false)]);
    expect(shown).toEqual([...Array(5).fill(["server", true]), ...Array(2).fill(["server", false])]);
  });

  it("asks for the latest first, and drops those scrolled past", async () => {
    const { phone, photos, drawn, ask } = await withPhotos(300);
    phone.server.latencyMs = 50;
    const scrolled = new AbortController();
    const passed = Promise.allSettled(photos.slice(0, 290).map((photo) => ask(photo, scrolled.signal)));
    await phone.clock.advance(10);
    scrolled.abort();
    await phone.clock.finish(Promise.all(photos.slice(290).map((photo) => ask(photo))));
    await phone.settle();

    expect((await passed).every(({ reason }) => reason.code === "cancelled")).toBe(true);
    expect(drawn[0]).toBe(289);
    expect(drawn).toHaveLength(2 * 64 + 10);
  });

  it("asks again for one that is being made, until it is aborted", async () => {
    const { phone, photos, ask, batches } = await withPhotos(2);
    for (const { sha256 } of photos) phone.server.pictures.pending.add(sha256);
    const scrolled = new AbortController();
    const [awaited, dropped] = [ask(photos[0]), ask(photos[1], scrolled.signal).catch(({ code }) => code)];
    await phone.clock.advance(1000);
    phone.server.pictures.pending.delete(photos[0].sha256);
    expect(await phone.clock.finish(awaited)).not.toBeNull();

    scrolled.abort();
    const asked = batches();
    await phone.settle();
    expect([await dropped, batches()]).toEqual(["cancelled", asked]);
  });

  it("gives null where there is no picture, and asks again only after the library has changed", async () => {
    const { phone, photos, batches } = await withPhotos(1);
    phone.server.pictures.draw = () => null;
    expect([await phone.see(photos[0]), await phone.see(photos[0]), batches()]).toEqual([null, null, 1]);
    phone.put("new.txt");
    await phone.settle();
    await phone.see(photos[0]);
    expect(batches()).toBe(2);
  });

  it("serves hits offline, and rejects a miss with the reason", async () => {
    const { phone, photos } = await withPhotos(2);
    const uri = await phone.see(photos[0]);
    await phone.goOffline();
    expect(await phone.see(photos[0])).toBe(uri);
    await expect(phone.load(photos[1])).rejects.toMatchObject({ code: "unreachable" });
  });
});

describe("posters", () => {
  it("sends one for a backed-up video, and none for a photo or its motion part", async () => {
    const phone = await browsingPhone();
    phone.photos.add({ name: "IMG_1.HEIC", parts: [{ role: "motion", name: "IMG_1.MOV", bytes: "motion" }] });
    const id = phone.photos.add({ name: "clip.mp4" });
    await phone.settle();
    const video = (await phone.grid()).find(({ isVideo }) => isVideo);
    expect(phone.textOf(await phone.see(video))).toBe(`poster of ${id}`);
    expect(phone.server.requests("putPoster")).toHaveLength(1);
  });

  it("still owes it after a lost connection and a restart", async () => {
    const phone = await browsingPhone();
    const mend = phone.server.inject({ route: "putPoster", effect: "drop", times: Number.POSITIVE_INFINITY });
    phone.photos.add({ name: "clip.mp4" });
    await phone.settle();
    expect(phone.server.requests("putPoster").length).toBeLessThan(10);
    await phone.close();
    mend();
    await phone.reopen();
    await phone.settle();
    expect(phone.server.pictures.posters.size).toBe(1);
  });

  it("makes a local one once for each version of a video", async () => {
    const phone = await browsingPhone({ settings: { autoSync: false } });
    const id = phone.photos.add({ name: "clip.mp4" });
    await phone.clock.finish(phone.engine.backup.scan());
    const poster = async () => (await phone.engine.pictures.localPoster(id)).uri;
    const [first, second] = await Promise.all([poster(), poster()]);
    phone.photos.edit(id, { bytes: "trimmed" });
    await phone.clock.finish(phone.engine.backup.scan());
    expect(second).toBe(first);
    expect(await poster()).not.toBe(first);
  });
});
