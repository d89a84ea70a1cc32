import { createEngine } from "@homeward/engine";
import { hashOf, pairedEngine, seededBytes } from "@homeward/testkit";
import fc from "fast-check";
import { expect, it } from "vitest";
import { MB, mortal } from "../../../test/browsing";

const SIZES = [0, 0.05, 0.2, 0.3, 0.45, 0.6, 1, 1.2].map((size) => Math.round(size * MB));
const CONTENTS = SIZES.map((size, index) => seededBytes(size, index));
const PICTURE = seededBytes(0.12 * MB, "picture");

const which = fc.nat(SIZES.length - 1);
const action = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({ kind: fc.constantFrom("open", "share", "picture"), which, holds: fc.boolean() }),
  },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant("fetch"), which }) },
  { weight: 3, arbitrary: fc.record({ kind: fc.constant("release"), which }) },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant("limit"), limit: fc.constantFrom(1, 2) }) },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant("clear") }) },
);
/** A step's actions run side by side. */
const step = fc.record({
  actions: fc.array(action, { minLength: 1, maxLength: 4 }),
  mishap: fc.oneof(
    { weight: 5, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: fc.record({ purge: fc.constantFrom("all", "half") }) },
    { weight: 2, arbitrary: fc.record({ crashAfter: fc.nat(50) }) },
  ),
});

async function play(steps) {
  const phone = await pairedEngine({ settings: { cacheLimitMB: 1 } });
  const { clock, files, server } = phone;
  await phone.close();
  server.pictures.draw = () => PICTURE;
  const remote = CONTENTS.map((bytes, index) => {
    const path = `${index}.jpg`;
    server.library.put(`other-${path}`, bytes);
    return { path, sha256: server.library.put(path, bytes), sizeBytes: bytes.length, modifiedAt: 0 };
  });

  let life;
  let engine;
  let held;
  async function begin() {
    held = [];
    life = mortal(phone.ports);
    engine = await createEngine(life.ports);
    engine.start();
  }

  async function act({ kind, which, holds, limit }) {
    const file = remote[which];
    const leases = held;
    if (kind === "release") return leases.splice(which % (leases.length || 1), 1)[0]?.lease.release();
    if (kind === "limit") return engine.settings.update({ cacheLimitMB: limit });
    if (kind === "clear") return engine.cache.clear();
    if (kind === "fetch")
      return engine.downloads.fetch([file]).catch(({ code }) => expect(code).toBe("too_large"));
    const asked = kind === "share" ? { ...file, path: `other-${file.path}` } : file;
    const lease = await (kind === "picture"
      ? engine.pictures.load(file.sha256, "thumbnail")
      : engine.downloads.open(asked, { named: kind === "share" }));
    const sha256 = kind === "picture" ? hashOf(PICTURE) : file.sha256;
    expect(hashOf(files.get(lease.uri))).toBe(sha256);
    if (holds) leases.push({ lease, sha256 });
    else lease.release();
  }

  await begin();
  for (const { actions, mishap } of steps) {
    if (mishap?.crashAfter === undefined) await clock.finish(Promise.all(actions.map(act)));
    else {
      life.dieAfter(mishap.crashAfter);
      void Promise.allSettled(actions.map(act));
      await life.bury(100);
      await begin();
    }
    await clock.advance(mishap ? 6000 : 500);
    if (mishap?.purge) {
      const purged = files.under("/cache").filter((_, index) => index % 2 === 0);
      for (const uri of mishap.purge === "all" ? ["/cache"] : purged) files.erase(uri);
      for (const { lease } of held.splice(0)) lease.release();
      await engine.cache.reconcile();
    }

    const inUse = new Set(held.map(({ lease }) => lease.uri));
    for (const { lease, sha256 } of held) expect(hashOf(files.get(lease.uri) ?? "evicted")).toBe(sha256);
    const { bytes, byKind } = engine.cache.state.getState();
    expect(bytes).toBe(files.sizeOf("/cache"));
    expect(Object.values(byKind).reduce((sum, size) => sum + size)).toBe(bytes);
    const idle = files.under("/cache").filter((uri) => !inUse.has(uri));
    const idleBytes = idle.reduce((sum, uri) => sum + files.get(uri).length, 0);
    expect(idleBytes).toBeLessThanOrEqual(engine.settings.state.getState().cacheLimitMB * MB);
  }

  for (const { lease } of held) lease.release();
  await engine.cache.clear();
  expect(files.under("/cache")).toEqual([]);
  await clock.finish(engine.close());
  expect(phone.reported).toEqual([]);
}

it("holds its size and in-use rules through any fetch, open, evict, clear, purge and crash", async () => {
  const numRuns = Number(process.env.HOMEWARD_RUNS ?? 50);
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 12 }), play), {
    seed: 4,
    numRuns,
  });
});
