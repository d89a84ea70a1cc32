import {
  appendFileSync,
  chmodSync,
  cpSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmdirSync,
  statSync,
  symlinkSync,
  utimesSync,
  writeFileSync,
} from "node:fs";
import { basename, dirname, join } from "node:path";
import { seededBytes } from "@homeward/testkit/bytes";
import { needs, samplesFolder } from "@homeward/testkit/needs";
import { describe, expect, it } from "vitest";
import { eventually, newDevice, paired } from "../../../test/command";
import { jpegWith } from "../../../test/photos";
import { contentsOf, filesIn, hashFile, readTree, scratchFolder, writeTree } from "../../../test/scratch";

const counts = (given) => ({ uploaded: 0, skipped: 0, failed: 0, ignored: 0, ...given });

function datedRoll(files, date = new Date("2019-06-15T12:00:00Z")) {
  const roll = scratchFolder(files);
  for (const path of filesIn(roll)) utimesSync(join(roll, path), date, date);
  return roll;
}

describe.runIf(needs("backup of the samples", { samples: true }))("backup of the samples", () => {
  it("F3: files them by date, unaltered; a second run sends nothing; get restores them with their dates", async () => {
    const { device, library, wire } = await paired({ counted: true });
    const expected = JSON.parse(readFileSync(join(samplesFolder, "expected.json"), "utf8"));
    const media = join(samplesFolder, "media");
    const total = Object.keys(expected).length;
    expect(await device.ok("backup", media)).toEqual(counts({ uploaded: total }));

    const sent = wire.bytes;
    expect(await device.ok("backup", media)).toEqual(counts({ skipped: total }));
    expect(wire.bytes - sent).toBeLessThan(30_000);

    const restored = scratchFolder();
    expect(await device.ok("get", "Photos", restored)).toEqual({ downloaded: total, skipped: 0, failed: 0 });
    expect(filesIn(restored)).toEqual(filesIn(library));
    for (const path of filesIn(restored)) {
      const { sha256, takenAt } = expected[basename(path)];
      const date = takenAt
        ? Date.parse(takenAt)
        : Math.floor(statSync(join(media, basename(path))).mtimeMs / 1000) * 1000;
      expect([path, await hashFile(join(restored, path)), statSync(join(restored, path)).mtimeMs]).toEqual([
        path,
        sha256,
        date,
      ]);
      if (takenAt) expect(dirname(path)).toBe(`Photos/${takenAt.slice(0, 4)}/${takenAt.slice(5, 7)}`);
    }
  });
});

describe("backup", () => {
  it("F1, F2, F3: files by the clock where it was taken or the file's date, and points to put for other files", async () => {
    const { device, library } = await paired({ companionOptions: { env: { TZ: "Asia/Shanghai" } } });
    const roll = datedRoll({
      "late.jpg": await jpegWith({ DateTimeOriginal: "2025:12:31 23:04:00" }),
      "old/no-exif.JPG": await jpegWith({}),
      "noise.heic": seededBytes(5000),
      "notes.txt": "text",
    });
    expect(await device.run("backup", roll)).toMatchObject({
      status: 0,
      json: counts({ uploaded: 3, ignored: 1 }),
      stderr: expect.stringContaining("homeward put"),
    });
    expect(filesIn(library)).toEqual([
      "Photos/2019/06/no-exif.JPG",
      "Photos/2019/06/noise.heic",
      "Photos/2025/12/late.jpg",
    ]);
    expect(statSync(join(library, "Photos/2025/12/late.jpg")).mtime).toEqual(
      new Date("2025-12-31T23:04:00+08:00"),
    );

    const restored = scratchFolder();
    await device.ok("get", "Photos/2019/06", restored);
    expect(statSync(join(restored, "06/no-exif.JPG")).mtime).toEqual(new Date("2019-06-15T12:00:00Z"));
    expect(await hashFile(join(restored, "06/noise.heic"))).toBe(await hashFile(join(roll, "noise.heic")));
  });

  it("D1: what was deleted stays deleted, for two devices, until it is put again", async () => {
    const { companion, device, library } = await paired();
    const second = newDevice();
    await second.pair(companion);
    const roll = datedRoll({ "a.jpg": "a", "a.mov": "motion", "b.jpg": "b" });
    await device.ok("backup", roll);
    await device.ok("rm", "Photos/2019/06/a.jpg");
    await companion.admin("emptyTrash");
    for (const each of [device, second])
      expect(await each.ok("backup", roll)).toEqual(counts({ skipped: 3 }));
    expect(contentsOf(library)).toEqual(["b"]);
    expect(await device.ok("put", join(roll, "a.jpg"))).toMatchObject({ uploaded: 1 });
  });

  it("D2: a new device with the same photos under other names sends no media", async () => {
    const { companion, device, wire } = await paired({ counted: true });
    const photos = (prefix) =>
      Object.fromEntries([1, 2, 3].map((n) => [`${prefix}${n}.jpg`, seededBytes(n * 2_000_000, n)]));
    await device.ok("backup", scratchFolder(photos("IMG_")));
    const reinstalled = newDevice();
    await reinstalled.pair(companion, wire.port);
    const sent = wire.bytes;
    expect(await reinstalled.ok("backup", scratchFolder(photos("copy/PXL_")))).toEqual(
      counts({ skipped: 3 }),
    );
    expect(wire.bytes - sent).toBeLessThan(30_000);
  });

  it("D3, D4, D7: two devices at once store each content once, and each Live Photo keeps its video", async () => {
    const { companion, device, library } = await paired();
    const second = newDevice();
    await second.pair(companion);
    const shared = { "A/same.jpg": "same", "B/same.jpg": "same", "C/other name.jpg": "same" };
    const rolls = [1, 2].map((n) =>
      datedRoll({ ...shared, "IMG_0001.JPG": `still ${n}`, "IMG_0001.MOV": `motion ${n}` }),
    );
    const both = () => Promise.all([device.ok("backup", rolls[0]), second.ok("backup", rolls[1])]);
    const [one, two] = await both();
    expect([one.uploaded + two.uploaded, one.skipped + two.skipped]).toEqual([5, 5]);
    for (const _ of [1, 2, 3]) expect(await both()).toEqual([counts({ skipped: 5 }), counts({ skipped: 5 })]);

    expect(contentsOf(library)).toEqual(["motion 1", "motion 2", "same", "still 1", "still 2"]);
    const stored = readTree(library);
    for (const path of Object.keys(stored).filter((name) => name.endsWith(".JPG"))) {
      expect(stored[path.replace(".JPG", ".MOV")]).toBe(stored[path].replace("still", "motion"));
    }
  });

  it("L4: stores only the finished file of a video that grows on its way", async () => {
    const { device, library, wire } = await paired({ counted: true });
    const roll = scratchFolder({ "clip.mp4": seededBytes(20_000_000) });
    const grown = wire.after(5_000_000, () => appendFileSync(join(roll, "clip.mp4"), "the end"));
    expect(await device.ok("backup", roll)).toEqual(counts({ uploaded: 1 }));
    await grown;
    expect(await Promise.all(filesIn(library).map((path) => hashFile(join(library, path))))).toEqual([
      await hashFile(join(roll, "clip.mp4")),
    ]);
  });

  it("L5: writes and frees nothing while the drive is missing, and goes on when it is back", async () => {
    const library = join(scratchFolder(), "drive");
    const { companion, device } = await paired({ companionOptions: { library } });
    const roll = scratchFolder({ "a.jpg": "a" });
    await device.ok("backup", roll);
    writeTree(roll, { "b.jpg": "b" });
    renameSync(library, `${library}-away`);
    mkdirSync(library);
    for (const restart of [false, true]) {
      if (restart) await companion.stop().then(companion.start);
      for (const args of [
        ["backup", roll],
        ["free-up", roll, "--yes"],
      ]) {
        expect(await device.run(...args)).toMatchObject({
          status: 1,
          json: { error: { code: "drive_missing" } },
        });
      }
    }
    expect([readdirSync(library), filesIn(roll)]).toEqual([[], ["a.jpg", "b.jpg"]]);
    rmdirSync(library);
    renameSync(`${library}-away`, library);
    await eventually(async () => (await device.run("status")).status).toBe(0);
    expect(await device.ok("backup", roll)).toEqual(counts({ uploaded: 1, skipped: 1 }));
  });

  it("refuses a folder that is, holds or lies inside a library, also through a link", async () => {
    const holder = scratchFolder();
    const library = join(holder, "deep/Homeward");
    mkdirSync(dirname(library));
    const { device } = await paired({ companionOptions: { library } });
    await device.ok("backup", datedRoll({ "a.jpg": "a" }));
    const link = join(scratchFolder(), "link");
    symlinkSync(join(library, "Photos"), link);
    for (const args of [
      ["backup", holder],
      ["free-up", library, "--yes"],
      ["free-up", link, "--yes"],
    ]) {
      expect(await device.run(...args)).toMatchObject({
        status: 1,
        stderr: expect.stringContaining("no backup of itself"),
      });
    }
    expect(contentsOf(library)).toEqual(["a"]);
  });

  it("--watch takes what appears, outlasts the computer's absence, and keeps its roll to itself", async () => {
    const { companion, device, library } = await paired();
    const roll = scratchFolder({ "a.jpg": "a" });
    const watch = device.start(["backup", roll, "--watch"]);
    await eventually(() => contentsOf(library)).toEqual(["a"]);
    expect((await device.run("backup", roll)).json.error.code).toBe("busy");

    await companion.stop();
    cpSync(scratchFolder({ "new/b.jpg": "b" }), roll, { recursive: true });
    await eventually(() => watch.output.stderr).toContain("Cannot reach");
    await companion.start();
    await eventually(() => watch.output.stdout.match(/backed up/g)?.length).toBe(2);
    expect(await device.ok("free-up", roll, "--yes")).toEqual({ offered: 2, removed: 2 });
    expect(await watch.kill("SIGINT")).toMatchObject({ status: 0, json: { uploaded: 2, failed: 0 } });
    expect(contentsOf(library)).toEqual(["a", "b"]);
  });
});

const isRoot = process.getuid?.() === 0;
describe.runIf(needs("unreadable sources", { programs: isRoot ? ["setpriv"] : [], files: ["/proc"] }))(
  "unreadable sources",
  () => {
    const through = isRoot ? ["setpriv", "--bounding-set=-dac_override,-dac_read_search"] : [];

    it.each(["backup", "put"])(
      "%s names each one, finishes the rest, and tries again on the next run",
      async (command) => {
        const { device, library } = await paired();
        const roll = scratchFolder({ "good.jpg": "good", "shut.jpg": "shut", "closed/inner.jpg": "inner" });
        const latin1 = Buffer.concat([Buffer.from(`${roll}/caf`), Buffer.from([0xe9]), Buffer.from(".jpg")]);
        writeFileSync(latin1, "latin");
        const allow = (mode) =>
          ["shut.jpg", "closed"].forEach((name) => void chmodSync(join(roll, name), mode));
        allow(0);
        const first = await device.start([command, roll], { through }).ended;
        allow(0o700);
        renameSync(latin1, join(roll, "café.jpg"));
        expect(first).toMatchObject({ status: 1, json: { uploaded: 1, skipped: 0, failed: 3 } });
        for (const cause of [/shut\.jpg: permission denied/, /closed: permission denied/, /not valid UTF-8/])
          expect(first.stderr).toMatch(cause);
        expect(await device.ok(command, roll)).toMatchObject({ uploaded: 3, skipped: 1, failed: 0 });
        expect(contentsOf(library)).toEqual(["good", "inner", "latin", "shut"]);
      },
    );
  },
);
