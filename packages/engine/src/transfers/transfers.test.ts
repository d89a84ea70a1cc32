import { CHUNK_BYTES, totalLength, WINDOW_CHUNKS } from "@homeward/protocol";
import { createFakePorts, hashOf, seededBytes } from "@homeward/testkit";
import { describe, expect, test } from "vitest";
import { chunksOf, MINUTE, newPhone, SECOND, sentChunks } from "../../test/phone";

async function upload(phone, name, bytes, more = {}) {
  const uri = phone.files.put(`/picked/${name}`, bytes);
  return (
    await phone.engine.transfers.upload([{ uri, name, folder: "Docs", onClash: "keepBoth", ...more }])
  )[0];
}

async function download(phone, name, bytes, more = {}) {
  const path = `Docs/${name}`;
  const file = {
    path,
    sha256: phone.server.library.put(path, bytes),
    sizeBytes: bytes.length,
    modifiedAt: 1_500_000_000_000,
  };
  return (
    await phone.engine.transfers.download([{ ...file, folderUri: "/out", name, purpose: "get", ...more }])
  )[0];
}

const stored = (phone, name) => hashOf(phone.server.library.read(`Docs/${name}`));
const directions = [
  { direction: "upload", queue: upload, route: "putChunk", batch: "uploadBatch", arrived: stored },
  {
    direction: "download",
    queue: download,
    route: "getChunk",
    batch: "downloadBatch",
    arrived: (phone, name) => hashOf(phone.files.get(`/out/${name}`)),
  },
];

describe.each(directions)("$direction", ({ queue, route, batch, arrived }) => {
  test("S1: sizes around a chunk's arrive whole", async () => {
    const phone = await newPhone();
    const files = [0, 1, CHUNK_BYTES - 1, CHUNK_BYTES, CHUNK_BYTES + 1, 2 * CHUNK_BYTES].map((size) =>
      seededBytes(size, size),
    );
    for (const bytes of files) await queue(phone, `${bytes.length}.bin`, bytes);
    await phone.runOnce();
    for (const bytes of files) expect(arrived(phone, `${bytes.length}.bin`)).toBe(hashOf(bytes));
  });

  test("a flipped bit is retried three times, in a chunk and in a batch, at no cost in attempts", async () => {
    const phone = await newPhone();
    phone.server.inject({ route, index: 1, effect: "corrupt", times: 3 });
    phone.server.inject({ route: batch, effect: "corrupt", times: 3 });
    await queue(phone, "large", chunksOf(3));
    await queue(phone, "small", seededBytes(10));
    await phone.runOnce();
    expect(await phone.jobs()).toMatchObject(Array(2).fill({ state: "done", attempts: 0 }));
    expect(
      phone.server
        .requests(route)
        .map(({ index }) => index)
        .sort(),
    ).toEqual([0, 1, 1, 1, 1, 2]);
  });

  test("a chunk that keeps failing fails the job, which retries after 1, 5 and 30 minutes and then by hand", async () => {
    const phone = await newPhone();
    const mend = phone.server.inject({ route, index: 1, effect: "corrupt", times: Infinity });
    const id = await queue(phone, "large", chunksOf(2));
    const failures = [];
    phone.engine.transfers.onSettled((job) =>
      failures.push([job.error, job.attempts, (phone.clock.now() - began) / MINUTE]),
    );
    const began = phone.clock.now();
    phone.engine.start();
    await phone.clock.advance(120 * MINUTE);
    expect(failures).toEqual([0, 1, 6, 36].map((minute, index) => ["chunk_corrupt", index + 1, minute]));
    expect(phone.server.requests(route).filter(({ index }) => index === 1)).toHaveLength(16);
    expect(await phone.engine.transfers.get(id)).toMatchObject({ state: "failed", retryAt: null });

    mend();
    await phone.engine.transfers.retry(id);
    await phone.clock.advance(SECOND);
    expect(arrived(phone, "large")).toBe(hashOf(chunksOf(2)));
  });

  test("the window starts at two, and never passes eight chunks beyond a slow one", async () => {
    const phone = await newPhone();
    phone.server.latencyMs = ({ index }) => (index === 2 ? 3000 : 10);
    await queue(phone, "large", chunksOf(13));
    await phone.runOnce();
    const at = (index) => phone.server.requests(route).find((request) => request.index === index).at;
    expect([at(1) === at(0), at(2) > at(0)]).toEqual([true, true]);
    expect(at(WINDOW_CHUNKS)).toBe(at(2));
    expect(at(2 + WINDOW_CHUNKS)).toBeGreaterThanOrEqual(at(2) + 3000);
  });

  test("S2: a restart in the middle costs at most eight chunks, and nothing partial has the file's name", async () => {
    const phone = await newPhone();
    phone.server.latencyMs = 10;
    await queue(phone, "large", chunksOf(20));
    phone.engine.start();
    await phone.clock.until(() => phone.server.requests(route).length >= 12);
    await phone.restart();
    expect(() => arrived(phone, "large")).toThrow();
    await phone.runOnce();
    expect(arrived(phone, "large")).toBe(hashOf(chunksOf(20)));
    expect(phone.server.requests(route).length).toBeLessThanOrEqual(20 + WINDOW_CHUNKS);
  });

  test("pause holds a job across a restart, and S3: cancelling offline frees both sides' space", async () => {
    const phone = await newPhone();
    phone.server.latencyMs = 10;
    const id = await queue(phone, "large", chunksOf(12));
    phone.engine.start();
    await phone.clock.until(() => phone.server.requests(route).length > 3);
    await phone.call(phone.engine.transfers.pause(id));
    await phone.restart();
    const requests = phone.server.requests(route).length;
    await phone.runOnce();
    expect(await phone.engine.transfers.get(id)).toMatchObject({
      state: "paused",
      bytesDone: CHUNK_BYTES,
    });
    expect(phone.server.requests(route)).toHaveLength(requests);

    phone.server.offline = true;
    await phone.call(phone.engine.transfers.cancel(id));
    phone.server.offline = false;
    await phone.runOnce();
    expect([phone.server.transfers.size, phone.files.under("/out")]).toEqual([0, []]);
    expect((await phone.engine.transfers.get(id)).state).toBe("cancelled");
  });

  test("small files share requests, 256 at most", async () => {
    const phone = await newPhone();
    phone.server.latencyMs = 10;
    for (let file = 0; file < 600; file++) await queue(phone, `${file}.txt`, seededBytes(100, file));
    await phone.runOnce();
    expect(phone.server.requests(batch).length).toBeLessThan(20);
    expect(arrived(phone, "599.txt")).toBe(hashOf(seededBytes(100, 599)));
  });
});

test("with the phone's settings, no step handles more than a chunk and at most 32 MiB is in flight", async () => {
  const ports = createFakePorts();
  const { crypto, transport } = ports;
  const seen = { step: 0, inFlight: 0, mostInFlight: 0 };
  const note = (length) => Object.assign(seen, { step: Math.max(seen.step, length) });
  ports.crypto = {
    ...crypto,
    encrypt: (key, nonce, aad, pieces) =>
      note(totalLength(pieces)) && crypto.encrypt(key, nonce, aad, pieces),
    decrypt: (key, aad, sealed) => note(sealed.length) && crypto.decrypt(key, aad, sealed),
  };
  ports.transport = {
    ...transport,
    request(request) {
      const bytes =
        request.method === "GET" && request.path.includes("/chunks/")
          ? CHUNK_BYTES
          : (request.body?.length ?? 0);
      seen.inFlight += bytes;
      seen.mostInFlight = Math.max(seen.mostInFlight, seen.inFlight);
      return transport
        .request(request)
        .finally(() => Object.assign(seen, { inFlight: seen.inFlight - bytes }));
    },
  };
  const phone = await newPhone({ ports });
  phone.server.latencyMs = 10;
  await download(phone, "down", chunksOf(6));
  for (let file = 0; file < 60; file++) await upload(phone, `${file}`, seededBytes(300_000, file));
  phone.photos.add({ bytes: chunksOf(12) });
  await phone.runOnce();
  const chunks = (bytes) => Math.round((10 * bytes) / CHUNK_BYTES) / 10;
  expect([chunks(seen.step), chunks(seen.mostInFlight)]).toEqual([1, WINDOW_CHUNKS]);
  expect(await phone.jobs("done")).toHaveLength(62);
});

test("a batch that is cut short is written down without a walk over the whole queue", async () => {
  const ports = createFakePorts();
  const { execute } = ports.sql;
  const updates = [];
  ports.sql.execute = (text, values) => {
    if (text.startsWith("UPDATE jobs")) updates.push([text, values]);
    return execute(text, values);
  };
  const phone = await newPhone({ ports });
  phone.server.inject({ route: "uploadBatch", effect: "drop" });
  await upload(phone, "a", "a");
  await phone.runOnce();
  const plans = await Promise.all(
    updates.map(([text, values]) => execute(`EXPLAIN QUERY PLAN ${text}`, values)),
  );
  const steps = plans.flat().filter(({ detail }) => /^(SEARCH|SCAN) jobs/.test(detail));
  expect(updates.some(([text]) => text.includes("'queued'"))).toBe(true);
  expect(steps.map(({ detail }) => detail.endsWith("(id=?)"))).toEqual(updates.map(() => true));
});

describe("uploads", () => {
  test("a lost reply neither sends the bytes again nor makes a second file", async () => {
    const phone = await newPhone();
    phone.server.inject({ route: "completeTransfer", effect: "dropReply" });
    phone.server.inject({ route: "uploadBatch", effect: "dropReply" });
    await upload(phone, "large", chunksOf(2));
    await upload(phone, "small", "small");
    await phone.runOnce();
    expect(phone.server.library.paths).toEqual(["Docs/large", "Docs/small"]);
    expect([sentChunks(phone), phone.server.requests("uploadBatch").length]).toEqual([[0, 1], 1]);
  });

  test("known content goes to a second folder as a copy on the computer", async () => {
    const phone = await newPhone();
    phone.server.library.put("Old/small", "small");
    await upload(phone, "small", "small");
    await upload(phone, "one", chunksOf(2));
    await upload(phone, "two", chunksOf(2));
    await phone.runOnce();
    expect(phone.server.library.paths).toEqual(["Docs/one", "Docs/small", "Docs/two", "Old/small"]);
    expect([sentChunks(phone), phone.server.requests("uploadBatch")]).toEqual([[0, 1], []]);
  });

  test("a file that changes on the way starts again, and no mixture is stored", async () => {
    const phone = await newPhone();
    phone.server.latencyMs = 10;
    await upload(phone, "log", chunksOf(3, 1));
    phone.engine.start();
    await phone.clock.until(() => sentChunks(phone).length > 0);
    phone.files.put("/picked/log", chunksOf(3, 2));
    await phone.clock.advance(SECOND);
    expect([phone.server.library.paths, stored(phone, "log")]).toEqual([
      ["Docs/log"],
      hashOf(chunksOf(3, 2)),
    ]);
  });

  test("an unreadable or missing source fails alone, with its cause", async () => {
    const phone = await newPhone();
    const ids = [await upload(phone, "a", "a"), await upload(phone, "b", "b"), await upload(phone, "c", "c")];
    phone.files.unreadable.add("/picked/a");
    phone.files.erase("/picked/b");
    await phone.runOnce();
    const jobs = await Promise.all(ids.map(phone.engine.transfers.get));
    expect(jobs.map((job) => job.error)).toEqual(["source_unreadable", "source_missing", null]);
    expect(phone.server.library.paths).toEqual(["Docs/c"]);
  });

  test("a picked document outlives the system's cache, and goes when its job ends", async () => {
    const phone = await newPhone();
    await upload(phone, "a.pdf", "a", { takeOver: true });
    expect([phone.files.under("/picked"), phone.files.under("/data").length]).toEqual([[], 1]);
    await phone.restart();
    await phone.runOnce();
    expect([stored(phone, "a.pdf"), phone.files.under("/data")]).toEqual([hashOf("a"), []]);
  });

  test("what the user asks for goes ahead of backup, with its speed and time left", async () => {
    const phone = await newPhone();
    phone.server.latencyMs = 500;
    phone.photos.add({ bytes: chunksOf(30) });
    phone.engine.start();
    await phone.clock.until(() => sentChunks(phone).length > 9);
    await phone.clock.advance(250);
    const { bytesPerSecond, secondsLeft, running } = phone.engine.transfers.state.getState();
    expect([bytesPerSecond > CHUNK_BYTES, secondsLeft > 0, Object.values(running)[0].stage]).toEqual([
      true,
      true,
      "moving",
    ]);
    await upload(phone, "urgent", "urgent");
    await phone.clock.until(() => phone.server.library.paths.length > 0);
    expect(phone.server.library.paths).toEqual(["Docs/urgent"]);
  });
});

describe("downloads", () => {
  test("nothing is overwritten, the same content is not fetched twice, and the date is kept", async () => {
    const phone = await newPhone();
    phone.files.put("/out/a.txt", "mine");
    const id = await download(phone, "a.txt", seededBytes(4));
    await phone.runOnce();
    await download(phone, "a.txt", seededBytes(4));
    await phone.runOnce();
    expect(await phone.engine.transfers.get(id)).toMatchObject({
      outcome: "held",
      destPath: "/out/a (2).txt",
    });
    expect([phone.files.under("/out"), hashOf(phone.files.get("/out/a.txt"))]).toEqual([
      ["/out/a (2).txt", "/out/a.txt"],
      hashOf("mine"),
    ]);
    expect((await phone.files.stat("/out/a (2).txt")).modifiedAt).toBe(1_500_000_000_000);
    expect(phone.server.requests("downloadBatch")).toHaveLength(1);
  });

  test("a name from the computer cannot lead out of the folder", async () => {
    const phone = await newPhone();
    await download(phone, "a", seededBytes(4), { name: "../../data/a" });
    await phone.runOnce();
    expect(phone.files.under("/out")).toEqual(["/out/.._.._data_a"]);
  });

  test("it is refused when free space is less than the size plus 5%", async () => {
    const phone = await newPhone();
    const bytes = chunksOf(2);
    phone.files.free = Math.floor(bytes.length * 1.04);
    await download(phone, "large", bytes);
    await phone.runOnce();
    expect(await phone.jobs()).toMatchObject([{ state: "failed", error: "device_full" }]);
    expect(phone.server.requests("getChunk")).toEqual([]);
  });

  test("content that has rotted on the computer is never placed", async () => {
    const phone = await newPhone();
    await download(phone, "large", chunksOf(2));
    await download(phone, "small", seededBytes(9));
    for (const path of phone.server.library.paths) phone.server.library.rot(path);
    await phone.runOnce();
    expect(await phone.jobs()).toMatchObject(Array(2).fill({ state: "failed" }));
    expect(phone.server.library.stateOf(hashOf(seededBytes(9)))).toBe("absent");
    expect(phone.files.under("/out")).toEqual([]);
  });
});

test("a file dated beyond the calendar is stored, and fails no other file of its batch", async () => {
  const phone = await newPhone();
  const dates = [4e14, -4e14, 0];
  for (const modifiedAt of dates) await upload(phone, `${modifiedAt}`, `${modifiedAt}`, { modifiedAt });
  await phone.runOnce();
  expect((await phone.jobs()).map((job) => job.state)).toEqual(dates.map(() => "done"));
});
