import { createFakePorts, hashOf, pairEngine, StandIn, seededBytes } from "@homeward/testkit";
import { describe, expect, test } from "vitest";
import { chunksOf, MINUTE, newPhone, SECOND, sentChunks } from "../../test/phone";

const names = (phone) => phone.server.library.paths.map((path) => path.split("/").pop());
const live = (seed) => ({
  name: "IMG_0001.HEIC",
  bytes: `still ${seed}`,
  parts: [{ role: "motion", name: "IMG_0001.MOV", bytes: `motion ${seed}` }],
});
const PAGE = { offset: 0, limit: 100 };

describe("backup", () => {
  test("sends the enabled albums, newest first, and says when it finished", async () => {
    const phone = await newPhone();
    for (const year of [2020, 2024, 2022])
      phone.photos.add({ bytes: seededBytes(3e6, year), takenAt: `${year}-05-06T07:08:09+02:00` });
    phone.photos.add({ albums: ["Memes"] });
    const order = [];
    phone.engine.transfers.onSettled((job) => order.push(job.destPath.slice(0, 14)));
    await phone.runOnce();
    expect(order).toEqual(["Photos/2024/05", "Photos/2022/05", "Photos/2020/05"]);
    expect(phone.status()).toMatchObject({
      phase: "done",
      total: 3,
      synced: 3,
      lastFinishedAt: phone.clock.now(),
    });
  });

  test("a new photo goes unprompted, unless auto-sync is off or backup is paused", async () => {
    const phone = await newPhone({ settings: { autoSync: false } });
    const addAndWait = async () => {
      phone.photos.add();
      await phone.clock.advance(2 * SECOND);
      return [phone.status().phase, phone.status().synced];
    };
    phone.engine.start();
    expect(await addAndWait()).toEqual(["off", 0]);
    await phone.call(phone.engine.backup.backUpNow());
    await phone.clock.advance(2 * SECOND);
    expect(await addAndWait()).toEqual(["off", 1]);
    await phone.engine.settings.update({ autoSync: true });
    expect(await addAndWait()).toEqual(["done", 3]);
    await phone.engine.transfers.pauseAll();
    expect(await addAndWait()).toEqual(["paused", 3]);
    await phone.engine.transfers.resumeAll();
    expect(await addAndWait()).toEqual(["done", 5]);
  });

  test("S4: an unchanged rescan reads no file, asks about no hash and makes no job", async () => {
    const phone = await newPhone({ mirrorsMedia: false });
    phone.photos.addMany(2500, { name: "a.jpg", bytes: "same" });
    await phone.runOnce();
    await phone.engine.transfers.clearFinished();
    const before = [phone.files.readCount, phone.server.requests("lookUp").length, []];
    await phone.restart();
    await phone.runOnce();
    expect([phone.files.readCount, phone.server.requests("lookUp").length, await phone.jobs()]).toEqual(
      before,
    );
    expect(phone.status().synced).toBe(2500);
  });

  test("a photo taken while the computer is off is queued, and goes when it is back", async () => {
    const phone = await newPhone();
    phone.server.offline = true;
    phone.engine.start();
    phone.photos.add();
    await phone.clock.advance(MINUTE);
    expect(await phone.jobs()).toMatchObject([{ state: "queued", attempts: 0 }]);
    phone.server.offline = false;
    await phone.clock.until(() => phone.status().synced === 1, 15 * SECOND);
  });

  test("D2: after a reinstall no media bytes are sent, and no copy of a video is left behind", async () => {
    const first = await newPhone();
    const roll = [live(1), { name: "a.mov", bytes: chunksOf(2) }];
    for (const asset of roll) first.photos.add(asset);
    await first.runOnce();
    const sent = first.server.contentBytesReceived;
    const phone = await newPhone({ ports: createFakePorts({ clock: first.clock, server: first.server }) });
    for (const [index, asset] of roll.entries()) phone.photos.add({ ...asset, id: `new-${index}` });
    await phone.runOnce();
    expect([phone.status().synced, phone.server.contentBytesReceived, await phone.jobs()]).toEqual([
      2,
      sent,
      [],
    ]);
    expect([...first.photos.opened, ...phone.photos.opened]).toEqual([]);
  });

  test("D4: one photo in three albums, and its twin, are sent once", async () => {
    const phone = await newPhone({ albums: ["Camera", "A", "B"] });
    phone.photos.add({ bytes: chunksOf(2), albums: ["Camera", "A", "B"] });
    phone.photos.add({ bytes: chunksOf(2), albums: ["B"] });
    await phone.runOnce();
    expect([names(phone).length, sentChunks(phone), phone.status().synced]).toEqual([1, [0, 1], 2]);
  });

  test("D7: two Live Photos of one name each keep their own video", async () => {
    const phone = await newPhone();
    for (const seed of [1, 2]) phone.photos.add(live(seed));
    await phone.runOnce();
    const text = (path) => Buffer.from(phone.server.library.read(path)).toString();
    const stills = phone.server.library.paths.filter((path) => path.endsWith("HEIC"));
    expect(stills.map((path) => `${text(path)}, ${text(path.replace("HEIC", "MOV"))}`).sort()).toEqual([
      "still 1, motion 1",
      "still 2, motion 2",
    ]);
  });

  test("D1: a deleted photo stays deleted and is not backed up, until it is asked for again", async () => {
    const phone = await newPhone();
    const id = phone.photos.add(live(1));
    await phone.runOnce();
    phone.server.library.delete(...phone.server.library.paths);
    phone.photos.edit(id, {
      parts: [...live(1).parts, { role: "edit", name: "FullSizeRender.jpg", bytes: "edit" }],
    });
    await phone.runOnce();
    expect([names(phone), await phone.engine.backup.skipped(PAGE)]).toMatchObject([[], [{ assetId: id }]]);
    expect(phone.status()).toMatchObject({ synced: 0, deleted: 1, left: 0 });

    await phone.engine.backup.backUpAgain();
    await phone.runOnce();
    expect(names(phone)).toEqual(["IMG_0001.HEIC", "IMG_0001.MOV", "IMG_0001.edited.jpg"]);
  });

  test("a file that vanishes from the computer by other means is sent again", async () => {
    const phone = await newPhone();
    phone.photos.addMany(2);
    phone.engine.start();
    await phone.clock.advance(SECOND);
    phone.server.library.vanish(phone.server.library.paths[0]);
    await phone.clock.advance(5 * SECOND);
    expect([names(phone).length, phone.status().synced]).toEqual([2, 2]);
  });

  test("L3: an asset that comes back with other bytes is sent again, and the earlier version stays", async () => {
    const phone = await newPhone();
    const id = phone.photos.add({ bytes: "before" });
    await phone.runOnce();
    phone.photos.edit(id, { bytes: "after" });
    await phone.engine.backup.scan();
    expect(phone.status()).toMatchObject({ synced: 0, left: 1 });
    await phone.runOnce();
    expect(["before", "after"].map((text) => phone.server.library.stateOf(hashOf(text)))).toEqual([
      "held",
      "held",
    ]);
  });

  test("L4: of a video that grows while it is sent, only the finished file is stored", async () => {
    const phone = await newPhone();
    phone.server.latencyMs = 10;
    phone.photos.announcesChanges = false;
    const whole = chunksOf(4);
    const id = phone.photos.add({ name: "a.mov", bytes: whole.subarray(0, 9e6) });
    phone.engine.start();
    await phone.clock.until(() => sentChunks(phone).length > 0);
    phone.photos.edit(id, { bytes: whole });
    await phone.clock.until(() => phone.status().synced === 1);
    expect(phone.server.library.paths.map((path) => hashOf(phone.server.library.read(path)))).toEqual([
      hashOf(whole),
    ]);
    expect(phone.server.requests("closeTransfer")).toHaveLength(1);
  });

  test("L5: with the drive missing nothing is sent, forgotten or freed, and work resumes with it", async () => {
    const phone = await newPhone();
    phone.photos.add();
    await phone.runOnce();
    phone.server.driveMissing = true;
    phone.photos.add();
    expect(await phone.runOnce()).toEqual({ stoppedBy: "drive_missing" });
    expect(phone.status()).toMatchObject({ phase: "waiting", reason: "drive_missing", synced: 1, left: 1 });
    await expect(phone.engine.freeUp.remove()).rejects.toMatchObject({ code: "drive_missing" });
    phone.server.driveMissing = false;
    await phone.runOnce();
    expect(phone.status().synced).toBe(2);
  });

  test("L6: a Live Photo whose video fails is neither synced nor removable, and the others finish", async () => {
    const phone = await newPhone();
    const id = phone.photos.add({
      ...live(1),
      parts: [{ role: "motion", name: "IMG_0001.MOV", bytes: chunksOf(2) }],
    });
    phone.photos.addMany(3);
    phone.server.inject({ route: "putChunk", effect: "corrupt", times: Infinity });
    await phone.runOnce();
    expect(phone.status()).toMatchObject({
      synced: 3,
      failed: 1,
      failureCause: "chunk_corrupt",
      lastFinishedAt: null,
    });
    expect(await phone.engine.backup.problems(PAGE)).toMatchObject([{ assetId: id, error: "chunk_corrupt" }]);
    expect((await phone.engine.freeUp.remove({ assetIds: [id] })).heldBack).toMatchObject([
      { reason: "not_backed_up" },
    ]);
  });

  test("L7: nothing counts as synced until a new library, or another computer, has confirmed it", async () => {
    const phone = await newPhone();
    phone.photos.addMany(2);
    await phone.runOnce();
    await phone.engine.settings.update({ autoSync: false });
    phone.server.library.rebuild({ empty: true });
    await phone.runOnce();
    expect(phone.status()).toMatchObject({ synced: 0, left: 2 });
    await phone.engine.settings.update({ autoSync: true });
    await phone.runOnce();

    const other = new StandIn(phone.clock, { host: "192.168.1.30" });
    phone.computers.push(other);
    await phone.call(pairEngine(phone.engine, other.endpoint, other.code));
    expect(phone.status().synced).toBe(0);
    await phone.runOnce();
    expect(other.library.paths).toHaveLength(2);
  });

  test("L8: a full disk uses no attempts, holds up nothing that fits, and is left when there is room", async () => {
    const phone = await newPhone();
    phone.server.library.freeBytes = 1e6;
    phone.photos.add({ bytes: chunksOf(2) });
    phone.photos.add({ bytes: seededBytes(2e6) });
    phone.photos.add();
    phone.engine.start();
    await phone.clock.advance(10 * MINUTE);
    expect(phone.status()).toMatchObject({
      phase: "waiting",
      reason: "disk_full",
      synced: 1,
      left: 2,
      failed: 0,
    });
    expect(await phone.jobs("unfinished")).toMatchObject(Array(2).fill({ state: "queued", attempts: 0 }));
    expect([phone.notifier.sounded("needsYou"), phone.server.contentBytesReceived < 1e4]).toEqual([1, true]);
    phone.server.library.freeBytes = 1e9;
    await phone.clock.advance(6 * SECOND);
    expect([phone.status().synced, phone.notifier.shown("needsYou")]).toEqual([3, []]);
  });

  test("S5: runs that are ended again and again still finish a video, and hash it once", async () => {
    const phone = await newPhone();
    phone.server.latencyMs = ({ route }) => (route === "putChunk" ? 9 * SECOND : 0);
    phone.photos.add({ name: "a.mov", bytes: chunksOf(12) });
    let runs = 0;
    while (phone.status().synced === 0 && runs++ < 10) {
      const expiry = new AbortController();
      phone.clock.after(30 * SECOND, () => expiry.abort());
      await phone.restart();
      await phone.runOnce(expiry.signal);
    }
    expect([phone.status().synced, runs > 1]).toEqual([1, true]);
    expect(phone.files.readCount).toBe(1 + runs);
  });

  test("an original only in iCloud waits, is never called backed up, and is fetched once that is turned on", async () => {
    const phone = await newPhone();
    phone.photos.add({ inCloud: true });
    phone.engine.start();
    await phone.clock.advance(40 * MINUTE);
    expect(phone.status()).toMatchObject({
      phase: "waiting",
      reason: "only_in_cloud",
      inCloud: 1,
      synced: 0,
      failed: 0,
    });
    await phone.engine.settings.update({ fetchCloudOriginals: true });
    await phone.clock.advance(SECOND);
    expect(phone.status().synced).toBe(1);
  });

  test("an unreadable photo fails alone and is read again after the backoff", async () => {
    const phone = await newPhone();
    const id = phone.photos.add({ unreadable: true });
    phone.photos.add();
    phone.engine.start();
    await phone.clock.advance(30 * SECOND);
    expect(phone.status()).toMatchObject({ synced: 1, failed: 1, failureCause: "source_unreadable" });
    phone.photos.edit(id, { unreadable: false }, { keepVersion: true });
    await phone.clock.advance(31 * SECOND);
    expect(phone.status()).toMatchObject({ synced: 2, failed: 0 });
  });

  test("withdrawn photo access forgets nothing, and a disabled album's jobs leave the queue", async () => {
    const phone = await newPhone();
    phone.server.offline = true;
    phone.photos.addMany(2);
    phone.engine.start();
    await phone.clock.advance(5 * SECOND);
    phone.photos.setAccess("denied");
    await phone.clock.advance(5 * SECOND);
    expect(phone.status()).toMatchObject({ reason: "photo_access_denied", total: 2 });
    phone.photos.setAccess("full");
    await phone.engine.backup.setAlbums([]);
    await phone.clock.advance(5 * SECOND);
    expect([phone.status().phase, await phone.jobs()]).toEqual(["off", []]);
  });

  test("a cancelled backup stays cancelled, and counts as not backed up, until it is retried", async () => {
    const phone = await newPhone();
    phone.server.offline = true;
    phone.photos.add();
    await phone.runOnce();
    const [{ id }] = await phone.jobs();
    await phone.engine.transfers.cancel(id);
    await phone.engine.transfers.clearFinished();
    phone.server.offline = false;
    await phone.runOnce();
    expect(phone.status()).toMatchObject({ synced: 0, failed: 1 });
    await phone.engine.transfers.retry(id);
    await phone.runOnce();
    expect(phone.status().synced).toBe(1);
  });
});
