import { hashOf } from "@homeward/testkit/bytes";
import { describe, expect, it } from "vitest";
import { MONTH, memoryLibrary, toBackup, toFolder, toPart, uploadOf } from "../../../test/library";

const OLD = ["old still", "old motion", "old note"];

const at = (path, content) => (world) => expect(world.files()[path]).toBe(content);
const move = (input, check) => async (phone) => phone.call("changeEntry", input).then(() => check);
const stored = (content, { path }) => at(path, content);

/** Each does one thing, and gives the check of what its answer promised. */
const ACTIONS = {
  async "storing a batch"(phone) {
    const files = [
      ["still", toBackup("b.heic", { takenAt: "2026-02-01T10:00:00" })],
      ["motion", toPart("b.mov", "motion", "still")],
      ["note", toFolder("new/deep", "note.txt")],
    ];
    const results = await phone.batch(files);
    return (world) =>
      results.forEach((result, index) => void (result.error ?? stored(files[index][0], result)(world)));
  },
  "storing a transfer": async (phone) =>
    stored("film", await phone.transfer("film", toFolder("films", "a.bin"))),
  async copying(phone) {
    const { results } = await phone.call("copyBatch", {
      files: [uploadOf("old note", toFolder("copies", "a"))],
    });
    return results[0].error ? () => {} : stored("old note", results[0]);
  },
  replacing: async (phone) => stored("newer", await phone.put("newer", "docs", "note.txt", "replace")),
  "moving an asset": move({ path: `${MONTH}/a.heic`, folder: "docs" }, at("docs/a.mov", "old motion")),
  "moving a folder": move({ path: "docs", folder: "Photos" }, at("Photos/docs/note.txt", "old note")),
  async "trashing an asset"(phone) {
    const item = await phone.call("deleteEntry", { path: `${MONTH}/a.heic` });
    return async () => {
      expect(await phone.states("old still", "old motion")).toEqual(["deleted", "deleted"]);
      expect(await phone.trash()).toContainEqual(item);
    };
  },
  async "trashing and restoring a folder"(phone) {
    await phone.call("restore", await phone.call("deleteEntry", { path: "docs" }));
    return at("docs/note.txt", "old note");
  },
  async locking(phone) {
    await phone.call("setPin", { path: "docs", pin: "1234" });
    return async () => expect((await phone.status()).lockedPaths).toEqual(["docs"]);
  },
};
const WHOLE = [...OLD, "still", "motion", "note", "film", "newer"];

/** How each blow is struck, and how the companion gets going again. */
const BLOWS = {
  "a kill": (disk) => disk.kill(),
  "a kill, with a power cut in the next run,": (disk) => disk.kill(),
  "a power cut": (disk) => disk.losePower("nothing"),
  "a power cut that spares names": (disk) => disk.losePower("names"),
  "an unplugging": (disk) => disk.unplug(),
  "a full disk": () => {},
};

async function listedFiles(phone, path = "") {
  const { entries } = await phone.call("listFiles", { path });
  return (
    await Promise.all(entries.map((entry) => (entry.isFolder ? listedFiles(phone, entry.path) : entry)))
  ).flat();
}

/** Strikes before write step number `step`, or after the answer. Gives false once the action has fewer steps. */
async function strikeAt(step, blow, action, sabotage?) {
  const world = await memoryLibrary();
  const { disk, phone, clock } = world;
  await phone.batch([
    ["old still", toBackup("a.heic")],
    ["old motion", toPart("a.mov", "motion", "old still")],
    ["old note", toFolder("docs", "note.txt")],
  ]);
  if (sabotage) await sabotage(world);

  let stepsLeft = step;
  disk.beforeStep = () => {
    if (stepsLeft-- !== 0) return;
    BLOWS[blow](disk);
    throw Object.assign(new Error(blow), { code: blow === "a full disk" ? "ENOSPC" : "EIO" });
  };
  const checkPromise = await ACTIONS[action](phone).catch(() => null);
  const wasStruck = stepsLeft < 0;
  disk.beforeStep = undefined;
  if (!wasStruck) BLOWS[blow](disk);
  await clock.advance();
  expect(disk.plugIn()).toEqual([]);
  if (blow.includes("kill") || blow.includes("power")) await world.restart();
  if (blow.includes("next run")) {
    // New files make that run flush the folders that things were leaving.
    await phone.batch([
      ["note", toFolder(MONTH, "x")],
      ["note", toFolder("", "x")],
    ]);
    await world.restart(() => disk.losePower());
  }
  world.errors.length = 0;

  await checkPromise?.(world);
  await world.library.resetPin("docs").catch(() => {});
  await world.library.rescan();
  const listed = await listedFiles(phone);
  expect(listed.map(({ path }) => path).sort()).toEqual(world.paths());
  for (const { path, sha256 } of listed) {
    expect(WHOLE).toContain(world.files()[path]);
    expect(sha256).toBe(hashOf(world.files()[path]));
  }
  for (const item of await phone.trash()) await phone.call("restore", item);
  expect(await phone.proofs(...OLD)).toEqual(["held", "held", "held"]);
  return wasStruck;
}

async function strikeAtEveryStep(blow, action, sabotage?) {
  let step = 0;
  while (await strikeAt(step, blow, action, sabotage)) step++;
  return step;
}

describe.each(Object.keys(BLOWS))("%s at every write step", (blow) => {
  it.each(Object.keys(ACTIONS))("of %s loses nothing and lists nothing partial", async (action) => {
    expect(await strikeAtEveryStep(blow, action)).toBeGreaterThan(2);
  });
});

describe("the same test fails", () => {
  const without = (flush) => (world) => {
    const ports = world.disk.ports.bind(world.disk);
    world.disk.ports = (options) => {
      const real = ports(options);
      Object.assign(real.disk, { [flush]: (path) => real.disk.stat(path) });
      return real;
    };
    return world.restart();
  };

  it.each([
    ["flushFile", "storing a batch"],
    ["flushFile", "storing a transfer"],
    ["flushFolder", "storing a batch"],
    ["flushFolder", "moving a folder"],
    ["flushFolder", "trashing an asset"],
  ])("without %s in %s", async (flush, action) => {
    await expect(strikeAtEveryStep("a power cut", action, without(flush))).rejects.toMatchObject({
      name: "AssertionError",
    });
  });

  it("without the note of the flushes that a killed run owes", async () => {
    const loseNote = ({ disk }) => {
      const kill = disk.kill.bind(disk);
      disk.kill = () => {
        kill();
        disk.erase(".homeward/last-move.json");
      };
    };
    const striking = strikeAtEveryStep(
      "a kill, with a power cut in the next run,",
      "trashing an asset",
      loseNote,
    );
    await expect(striking).rejects.toMatchObject({ name: "AssertionError" });
  });
});
