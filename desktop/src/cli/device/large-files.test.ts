import {
  closeSync,
  ftruncateSync,
  openSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeSync,
} from "node:fs";
import { join } from "node:path";
import { CHUNK_BYTES, WINDOW_CHUNKS } from "@homeward/protocol";
import { seededBytes } from "@homeward/testkit/bytes";
import { needs } from "@homeward/testkit/needs";
import { describe, expect, it } from "vitest";
import { eventually, paired } from "../../../test/command";
import { filesIn, hashFile, scratchFolder } from "../../../test/scratch";

/** Sparse, with a mark in each chunk and at the very end, so that a misplaced chunk changes the hash. */
function largeFile(size, name = "large.bin") {
  const path = join(scratchFolder(), name);
  const file = openSync(path, "w");
  for (let offset = 0; offset < size; offset += CHUNK_BYTES) writeSync(file, `${name} ${offset}`, offset);
  ftruncateSync(file, size);
  writeSync(file, "!", size - 1);
  closeSync(file);
  return path;
}

const stagedBytes = (library) => {
  const staging = join(library, ".homeward/staging");
  return filesIn(staging).reduce(
    (sum, path) => sum + (statSync(join(staging, path), { throwIfNoEntry: false })?.size ?? 0),
    0,
  );
};

describe("large files", () => {
  it("S1: 0 bytes, and 4 MiB with one byte either side, arrive whole both ways", async () => {
    const { device } = await paired();
    const sizes = [0, CHUNK_BYTES - 1, CHUNK_BYTES, CHUNK_BYTES + 1];
    const source = scratchFolder(
      Object.fromEntries(sizes.map((size) => [`t/${size}`, seededBytes(size, size)])),
    );
    const target = scratchFolder();
    await device.ok("put", join(source, "t"));
    await device.ok("get", "t", target);
    const hashes = (root) => Promise.all(filesIn(root).map((path) => hashFile(join(root, path))));
    expect(await hashes(target)).toEqual(await hashes(source));
  });

  const SIZE = 20 * CHUNK_BYTES;
  const MOST_ON_THE_WIRE = (SIZE + WINDOW_CHUNKS * CHUNK_BYTES) * 1.01;

  it.each([
    ["put", "device"],
    ["put", "companion"],
    ["get", "device"],
    ["get", "companion"],
  ])(
    "S2: %s with the %s killed at 60% resumes, at the cost of at most eight chunks",
    async (command, victim) => {
      const { companion, device, library, wire } = await paired({ counted: true });
      const source = largeFile(SIZE);
      const target = command === "put" ? library : scratchFolder();
      if (command === "get") await device.ok("put", source);
      const args = command === "put" ? ["put", source] : ["get", "large.bin", target];

      const before = wire.bytes;
      const first = device.start(args);
      await wire.after(SIZE * 0.6, () => (victim === "device" ? first.kill() : companion.kill()));
      expect(filesIn(target).filter((name) => !name.startsWith(".homeward"))).toEqual([]);
      await companion.start();
      if ((await first.ended).status !== 0) await device.ok(...args);

      expect(wire.bytes - before).toBeLessThan(MOST_ON_THE_WIRE);
      expect(filesIn(target)).toEqual(["large.bin"]);
      expect(await hashFile(join(target, "large.bin"))).toBe(await hashFile(source));
      expect(stagedBytes(library)).toBe(0);
    },
  );

  it("S3: ten uploads that are stopped give their space back, and leak into no other command", async () => {
    const { device, library, wire } = await paired({ counted: true });
    const folder = scratchFolder(
      Object.fromEntries(
        Array.from({ length: 10 }, (_, n) => [`t/${n}.bin`, seededBytes(3 * CHUNK_BYTES, n)]),
      ),
    );
    const first = device.start(["put", join(folder, "t")]);
    await wire.after(2.5 * CHUNK_BYTES, () => first.kill());
    const stored = filesIn(library);

    expect(await device.ok("put", join(scratchFolder({ small: "s" }), "small"))).toMatchObject({
      uploaded: 1,
    });
    await device.ok("backup", scratchFolder());
    expect(filesIn(library)).toEqual(["small", ...stored]);
    expect(stagedBytes(library)).toBeGreaterThan(0);

    for (const name of readdirSync(join(folder, "t"))) rmSync(join(folder, "t", name));
    expect(await device.ok("put", join(folder, "t"))).toEqual({ uploaded: 0, skipped: 0, failed: 0 });
    await eventually(() => stagedBytes(library)).toBe(0);
    expect(
      filesIn(device.home).reduce((sum, path) => sum + statSync(join(device.home, path)).size, 0),
    ).toBeLessThan(CHUNK_BYTES);
  });

  it("gives up on a computer that has gone, says why, and counts what is left", async () => {
    const { companion, device, wire } = await paired({ counted: true });
    const running = device.start(["backup", join(largeFile(3 * CHUNK_BYTES, "clip.mp4"), "..")]);
    await wire.after(CHUNK_BYTES, () => companion.kill());
    expect(await running.ended).toMatchObject({
      status: 1,
      json: { uploaded: 0, skipped: 0, failed: 1, error: { code: "unreachable" } },
      stderr: expect.stringContaining("Cannot reach"),
    });
  });
});

describe.runIf(needs("memory use with huge files", { files: ["/proc/self/status"] }))("huge files", () => {
  const MOST_MEMORY_KB = 300_000;

  function peakMemory(pid) {
    try {
      return Number(/VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${pid}/status`, "utf8"))?.[1] ?? 0);
    } catch {
      return 0;
    }
  }

  async function expectFlat(running) {
    let peak = 0;
    const sampling = setInterval(() => {
      peak = Math.max(peak, peakMemory(running.pid));
    }, 100);
    expect(await running.ended.finally(() => clearInterval(sampling))).toMatchObject({ status: 0 });
    expect(peak).toBeGreaterThan(0);
    expect(peak).toBeLessThan(MOST_MEMORY_KB);
  }

  it("S1: 4 GiB + 1, past both 32-bit limits, arrives whole both ways, in flat memory", {
    timeout: 900_000,
  }, async () => {
    const { companion, device } = await paired();
    const source = largeFile(4 * 2 ** 30 + 1);
    const target = scratchFolder();
    await expectFlat(device.start(["put", source]));
    await expectFlat(device.start(["get", "large.bin", target]));
    expect(peakMemory(companion.pid())).toBeLessThan(MOST_MEMORY_KB);
    const [sent, restored] = await Promise.all([source, join(target, "large.bin")].map(hashFile));
    expect(restored).toBe(sent);
  });
});
