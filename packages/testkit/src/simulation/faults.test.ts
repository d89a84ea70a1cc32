import { CHUNK_BYTES } from "@homeward/protocol";
import { expect, onTestFinished, test } from "vitest";
import { hashOf, seededBytes } from "../bytes";
import { check } from "./simulate";
import { CALM } from "./wire";
import { OWNER, World } from "./world";

const SECOND = 1000;
const MINUTE = 60 * SECOND;
const HOUR = 60 * MINUTE;
const ALL = { offset: 0, limit: 10_000 };
const isChunk = ({ path }) => path.includes("/chunks/");
const carriesMedia = (request) => isChunk(request) || request.path.startsWith("/batches/up");

/** The real engine paired with the real companion. The promises are checked when the test ends. */
async function home() {
  const world = new World(1);
  await world.begin();
  onTestFinished(() => check(world).finally(() => world.end()));
  const { clock, computer, promises, phones } = world;
  const [phone, other] = phones;
  other.kill();

  const { transport } = phone.ports;
  const carry = transport.request;
  const scene = {
    ...phone.ports,
    world,
    computer,
    phone,
    other,
    sent: [],
    /** May hold a request back or alter it. */
    meddle: (request) => request,
    status: () => phone.engine.backup.state.getState(),
    jobs: (filter) => phone.engine.transfers.list(filter, ALL),
    stored: () => [...promises.onDisk().keys()].sort(),
    synced: (count, limitMs = MINUTE) => clock.until(() => scene.status().synced === count, limitMs),
    content(size, seed = size) {
      const bytes = seededBytes(size, seed);
      promises.genuine.add(hashOf(bytes));
      return bytes;
    },
    takePhotos: (count) =>
      Array.from({ length: count }, (_, n) => phone.ports.photos.add({ bytes: scene.content(40, `${n}`) })),
    takeVideo(chunks) {
      const bytes = scene.content((chunks - 1) * CHUNK_BYTES + 1000);
      phone.ports.photos.add({ name: "a.mov", bytes });
      return hashOf(bytes);
    },
    async reopen(afterMs = 0) {
      phone.kill();
      await clock.advance(afterMs);
      await phone.start();
    },
  };
  transport.request = async (request) => {
    scene.sent.push({ path: request.path });
    return carry(await scene.meddle(request));
  };
  return scene;
}

const corrupting = (matches) => (request) =>
  matches(request)
    ? { ...request, body: request.body.map((byte, at) => (at === 20 ? byte ^ 1 : byte)) }
    : request;

test("L6: a Live Photo whose video fails is neither synced nor removable, and the others finish", async () => {
  const scene = await home();
  const { phone, photos, clock, content } = scene;
  scene.meddle = corrupting(isChunk);
  const motion = { role: "motion", name: "a.MOV", bytes: content(CHUNK_BYTES + 1) };
  const live = photos.add({ name: "a.HEIC", bytes: content(100), parts: [motion] });
  const others = scene.takePhotos(3);
  await clock.advance(30 * SECOND);
  expect(scene.status()).toMatchObject({ synced: 3, failed: 1, failureCause: "chunk_corrupt" });

  const { removed, heldBack } = await phone.during(phone.engine.freeUp.remove());
  expect([removed.sort(), photos.ids]).toEqual([others, [live]]);
  expect(heldBack).toMatchObject([{ assetId: live, reason: "not_backed_up" }]);
});

test("L8: a disk that fills during an upload gives one notice, uses no attempts, and resumes with room", async () => {
  const scene = await home();
  const { clock, notifier } = scene;
  const { disk } = scene.computer;
  const video = scene.takeVideo(3);
  await clock.until(() => scene.sent.filter(isChunk).length > 1);
  const { capacity } = disk;
  disk.capacity = disk.usedBytes;
  await clock.advance(10 * MINUTE);
  expect(scene.status()).toMatchObject({ phase: "waiting", reason: "disk_full", left: 1, failed: 0 });
  expect(await scene.jobs("unfinished")).toMatchObject([{ state: "queued", attempts: 0 }]);
  expect([notifier.sounded(), notifier.shown("needsYou").length, scene.stored()]).toEqual([1, 1, []]);

  disk.capacity = capacity;
  await scene.synced(1);
  await clock.advance(10 * SECOND);
  expect([scene.stored(), notifier.shown("needsYou")]).toEqual([[video], []]);
});

test('D1: deleted and emptied from the trash, a photo is sent by neither phone until "Back up again"', async () => {
  const scene = await home();
  const { clock, computer, phone, other } = scene;
  const bytes = scene.photos.contentOf(scene.takePhotos(1)[0]);
  await scene.synced(1);
  const { library } = computer.running;
  const [path] = computer.disk.files().keys();
  await clock.finish(library.device.deleteEntry(OWNER, { path }, ""));
  await clock.finish(library.emptyTrash());
  scene.world.promises.acknowledged.clear();

  other.ports.photos.add({ bytes });
  await other.start();
  await scene.reopen();
  await clock.advance(MINUTE);
  for (const { engine } of [phone, other]) {
    expect(engine.backup.state.getState()).toMatchObject({ synced: 0, deleted: 1, left: 0 });
  }
  expect(scene.stored()).toEqual([]);

  await phone.during(phone.engine.backup.backUpAgain());
  await scene.synced(1);
  expect(scene.stored()).toEqual([hashOf(bytes)]);
});

test("S4: the cached grid shows with the computer off, and an unchanged rescan reads no file on either side", async () => {
  const scene = await home();
  const { clock, computer, phone, photos, files } = scene;
  for (let n = 0; n < 2500; n++) photos.add({ bytes: scene.content(40, `${n % 100}`) });
  await scene.synced(2500, 10 * MINUTE);
  await clock.advance(MINUTE);
  const work = () => [files.readCount, computer.disk.hashed.length, scene.sent.filter(carriesMedia).length];
  const [before, grid] = [work(), await phone.engine.media.page(ALL)];
  expect(grid.length).toBeGreaterThanOrEqual(100);

  computer.kill();
  await scene.reopen();
  expect(await phone.engine.media.page(ALL)).toEqual(grid);
  await computer.start();
  await phone.during(phone.engine.backup.backUpNow());
  await clock.advance(MINUTE);
  expect([work(), scene.status().phase, scene.status().synced]).toEqual([before, "done", 2500]);
});

test("S5: an app that is killed every 30 s still finishes a video, and hashes it once", async () => {
  const scene = await home();
  const { clock, files, phone } = scene;
  // One chunk crosses every 9 s, and those of a killed run never arrive.
  let freeAt = 0;
  scene.meddle = (request) => {
    if (!isChunk(request)) return request;
    const { engine } = phone;
    freeAt = Math.max(freeAt, clock.now()) + 9 * SECOND;
    return new Promise((resolve) =>
      clock.after(freeAt - clock.now(), () => phone.engine === engine && resolve(request)),
    );
  };
  const { hash } = files;
  let hashings = 0;
  files.hash = (...given) => {
    hashings++;
    return hash(...given);
  };
  const video = scene.takeVideo(10);
  let runs = 0;
  for (; scene.stored().length === 0 && runs < 10; runs++) {
    await clock.advance(30 * SECOND);
    freeAt = 0;
    await scene.reopen();
  }
  await scene.synced(1);
  expect([scene.stored(), hashings, runs > 2]).toEqual([[video], 1, true]);
});

test("S6: 500 failures are one notification, which is cleared on recovery", async () => {
  const scene = await home();
  const { clock, notifier } = scene;
  const mended = scene.meddle;
  scene.meddle = corrupting(carriesMedia);
  scene.takePhotos(500);
  await clock.advance(3 * MINUTE);
  expect(notifier.shown()).toEqual([{ kind: "failures", count: 500, cause: "chunk_corrupt" }]);
  expect(notifier.sounded()).toBe(1);

  scene.meddle = mended;
  await scene.synced(500, 10 * MINUTE);
  await clock.advance(20 * SECOND);
  expect([notifier.shown(), scene.stored().length]).toEqual([[{ kind: "summary", count: 500 }], 500]);
});

test("S7: three days without a backup give one reminder, though the app never wakes", async () => {
  const scene = await home();
  const { clock, notifier } = scene;
  scene.takePhotos(1);
  await scene.synced(1);
  await clock.advance(MINUTE);
  scene.phone.kill();
  await clock.advance(71 * HOUR);
  expect(notifier.sounded("reminder")).toBe(0);
  await clock.advance(100 * HOUR);
  expect([notifier.shown("reminder").length, notifier.sounded("reminder")]).toEqual([1, 1]);

  await scene.reopen();
  await clock.advance(MINUTE);
  expect(notifier.shown("reminder")).toEqual([]);
});

test("N1: after eight silent hours in the middle of an upload it resumes by itself, with no attempt used", async () => {
  const scene = await home();
  const { clock, world } = scene;
  const video = scene.takeVideo(3);
  await clock.until(() => scene.sent.filter(isChunk).length > 1);
  world.wire.weather = { ...CALM, silence: 1 };
  await clock.advance(8 * HOUR);
  expect([scene.status().left, scene.stored(), scene.notifier.sounded()]).toEqual([1, [], 0]);
  expect(await scene.jobs("unfinished")).toMatchObject([{ attempts: 0, error: null }]);

  world.wire.weather = CALM;
  await scene.synced(1, 2 * MINUTE);
  expect(scene.stored()).toEqual([video]);
  expect(scene.sent.filter(({ path }) => path.endsWith("/chunks/0"))).toHaveLength(1);
});

test("N5: on cellular it stops at once and sends nothing, then resumes on Wi-Fi", async () => {
  const scene = await home();
  const { clock, network, sent } = scene;
  const video = scene.takeVideo(4);
  await clock.until(() => sent.filter(isChunk).length > 1);
  network.setLocal(false);
  const requests = sent.length;
  await clock.advance(HOUR);
  expect([sent.length, scene.status().reason, scene.stored()]).toEqual([requests, "no_wifi", []]);

  network.setLocal(true);
  await scene.synced(1);
  expect(scene.stored()).toEqual([video]);
  expect(sent.filter(({ path }) => path.endsWith("/chunks/0"))).toHaveLength(1);
});
