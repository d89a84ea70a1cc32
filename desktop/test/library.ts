import { mkdtemp, realpath, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { CHUNK_BYTES, chunkCount, HomewardError, JSON_ROUTES } from "@homeward/protocol";
import { bytesOf, hashOf } from "@homeward/testkit/bytes";
import { FakeClock } from "@homeward/testkit/fakes/clock";
import { MemoryDisk } from "@homeward/testkit/memory-disk";
import { expect, onTestFinished } from "vitest";
import { type Library, openLibrary } from "../src/library";

export const DAY = 24 * 60 * 60_000;
export const MONTH = "Photos/2025/12";
export const FACTS = { takenAt: "2025-12-30T23:04:00", width: 4, height: 3, durationSec: null };
const readMediaFacts = async () => ({ ...FACTS, takenAt: "2019-03-04T05:06:07" });

export const toBackup = (name, more = {}) => ({ kind: "backup", name, role: "original", ...FACTS, ...more });
export const toPart = (name, role, original) => toBackup(name, { role, original: hashOf(original) });
export const toFolder = (folder, name, onClash = "keepBoth") => ({
  kind: "file",
  folder,
  name,
  onClash,
  modifiedAt: "2019-03-04T05:06:07.000Z",
});
export const uploadOf = (content, target) => ({
  sha256: hashOf(content),
  sizeBytes: bytesOf(content).length,
  target,
});
export const chunkOf = (bytes, index) => bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
export const ID = "0".repeat(32);

/** The code with which `work` is refused. */
export const refusal = (work) =>
  work.then(
    () => "no refusal",
    (error) => error.code ?? error,
  );

/** A paired device that calls the library directly. Contents are text or bytes. */
export function deviceOf(library: () => Library, deviceId = "phone") {
  const caller = { deviceId, grants: [] as string[] };
  const api = () => library().device;
  const call = (name, input = {}, id = ID) => api()[name](caller, JSON_ROUTES[name].input.parse(input), id);
  const batch = (files) =>
    api().uploadBatch(
      caller,
      files.map(([content, target]) => ({ meta: uploadOf(content, target), bytes: bytesOf(content) })),
    );
  const open = (content, target, id = ID) =>
    call("openTransfer", { direction: "up", ...uploadOf(content, target) }, id);
  const chunk = (bytes, index, id = ID) => api().putChunk(caller, id, index, chunkOf(bytes, index));

  async function send(content, target) {
    const [result] = await batch([[content, target]]);
    if ("error" in result) throw HomewardError.fromBody(result.error);
    return result;
  }

  return {
    caller,
    call,
    batch,
    open,
    chunk,
    send,
    status: () => api().status(),
    backUp: (content, name) => send(content, toBackup(name)),
    put: (content, folder, name, onClash?) => send(content, toFolder(folder, name, onClash)),
    async transfer(content, target, id = ID) {
      const bytes = bytesOf(content);
      const state = await open(bytes, target, id);
      if (state.placement) return state.placement;
      for (let index = state.lastConfirmedChunk + 1; index < chunkCount(bytes.length); index++) {
        await chunk(bytes, index, id);
      }
      return call("completeTransfer", {}, id);
    },
    async read(path) {
      const { sha256 } = await call("getEntry", { path });
      const [{ meta, bytes }] = await api().downloadBatch(caller, [{ path, sha256 }]);
      if (meta.error) throw HomewardError.fromBody(meta.error);
      return new TextDecoder().decode(bytes);
    },
    states: async (...contents) => (await call("lookUp", { hashes: contents.map(hashOf) })).states,
    proofs: async (...contents) => (await call("verify", { hashes: contents.map(hashOf) })).states,
    names: async (path = "") => (await call("listFiles", { path })).entries.map((entry) => entry.name),
    /** Each asset of the grid, as the names of its parts. */
    assets: async () =>
      (await call("listMedia")).items.map(({ parts }) => parts.map((part) => part.name)).sort(),
    trash: async () => (await call("listTrash")).items,
    async unlock(path, pin = "1234") {
      const { grant } = await call("unlock", { path, pin });
      caller.grants.push(grant);
      return grant;
    },
  };
}

/** A library on a disk in memory, on a clock that stands still. A failure in the background fails the test. */
export async function memoryLibrary({ disk = new MemoryDisk(), watch = true } = {}) {
  const clock = new FakeClock();
  const errors: unknown[] = [];
  const open = (expectedId?) =>
    openLibrary({
      root: disk.root,
      expectedId,
      readMediaFacts,
      onError: (error) => errors.push(error),
      ports: { ...disk.ports({ watch }), clock },
    });
  const world = {
    disk,
    clock,
    errors,
    library: await open(),
    phone: deviceOf(() => world.library),
    tablet: deviceOf(() => world.library, "tablet"),
    /** The library's files, as text. */
    files: () =>
      Object.fromEntries([...disk.files()].map(([path, bytes]) => [path, new TextDecoder().decode(bytes)])),
    paths: () => [...disk.files().keys()].sort(),
    /** Kills the companion, and starts it again after `meanwhile`. */
    async restart(meanwhile = () => {}) {
      disk.kill();
      await world.library.close();
      meanwhile();
      world.library = await open(world.library.id);
    },
  };
  await clock.finish(world.library.rescan());
  onTestFinished(async () => {
    expect(errors).toEqual([]);
    await world.library.close();
  });
  return world;
}

/** A library in a temporary folder, with the real disk, index, hashing and watcher. */
export async function realLibrary(prepare = async (_root: string) => {}) {
  const outside = await realpath(await mkdtemp(join(tmpdir(), "homeward-library-")));
  const root = join(outside, "Homeward");
  const open = (expectedId?) => openLibrary({ root, expectedId, readMediaFacts });
  await prepare(root);
  const world = { root, outside, open, library: await open(), phone: deviceOf(() => world.library) };
  onTestFinished(async () => {
    await world.library.close();
    await rm(outside, { recursive: true, force: true });
  });
  await world.library.rescan();
  return world;
}
