import { once } from "node:events";
import { existsSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { createServer } from "node:https";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { makeIdentity } from "@homeward/desktop/trust/identity";
import { createEngine, MAX_REPLY_BYTES, systemClock } from "@homeward/engine";
import { CHUNK_BYTES, readIdentity } from "@homeward/protocol";
import { createFakePorts, hashOf, needs, pairEngine, seededBytes } from "@homeward/testkit";
import { startTestCompanion } from "@homeward/testkit/companion";
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { scratchFolder } from "../tools";
import { JARS, startDriver } from "./driver";

const folder = scratchFolder();
const STEP_BYTES = 256 * 1024;

describe.runIf(needs("the Kotlin checks", { programs: ["kotlinc", "java"], files: JARS }))(
  "Kotlin on a JVM",
  () => {
    let driver;
    beforeAll(async () => {
      driver = await startDriver(folder);
    });
    afterAll(() => driver?.close());

    async function serve(handler) {
      const { certificate, privateKey, fingerprint } = await makeIdentity("0".repeat(32));
      const server = createServer({ cert: certificate, key: privateKey }, handler).listen(0, "127.0.0.1");
      await once(server, "listening");
      onTestFinished(() => server.close().closeAllConnections());
      const defaults = {
        host: "127.0.0.1",
        port: server.address().port,
        fingerprint,
        method: "GET",
        path: "/",
        headers: {},
        lane: "bulk",
        idleTimeoutMs: 60_000,
      };
      return {
        server,
        endpoint: defaults,
        send: (request = {}) => driver.request({ ...defaults, ...request }),
      };
    }

    test("carries the engine to the real companion: pairing, 4 MiB chunks both ways, then a new identity", async () => {
      const companion = await startTestCompanion();
      onTestFinished(() => companion.close());
      const ports = createFakePorts();
      const network = { allowsLoopback: true, isLocal: async () => true, subscribe: () => () => {} };
      const engine = await createEngine({ ...ports, network, clock: systemClock, transport: driver }, {});
      onTestFinished(() => engine.close());
      expect(readIdentity(await driver.probe(companion, 60_000)).fingerprint).toBe(
        await companion.fingerprint(),
      );
      await pairEngine(engine, { host: companion.host, port: companion.port }, await companion.code());

      const bytes = seededBytes(3 * CHUNK_BYTES + 1, 1);
      const name = "100% 写真 #1.bin";
      ports.files.put("/data/source", bytes);
      await engine.transfers.upload([{ uri: "/data/source", name, folder: "", onClash: "keepBoth" }]);
      await engine.runOnce();
      expect(hashOf(readFileSync(join(companion.library, name)))).toBe(hashOf(bytes));

      const file = { path: name, name, sha256: hashOf(bytes), sizeBytes: bytes.length, modifiedAt: 0 };
      await engine.transfers.download([{ ...file, folderUri: "/data/back", purpose: "test" }]);
      await engine.runOnce();
      expect(await ports.files.hash(`/data/back/${name}`)).toMatchObject({ sha256: file.sha256 });

      await companion.resetIdentity();
      expect(await engine.trust.check()).toMatchObject({ status: "untrusted", reason: "identity_changed" });
    });

    test("sends nothing under a wrong pin, even with a connection open under the right one, nor when probing", async () => {
      const paths = [];
      const { send, endpoint } = await serve((request, reply) => reply.end(String(paths.push(request.url))));
      await send({ path: "/right" });
      await expect(send({ path: "/wrong", fingerprint: "0".repeat(64) })).rejects.toMatchObject({
        code: "identity_changed",
      });
      await driver.probe(endpoint, 60_000);
      await send({ path: "/right" });
      expect(paths).toEqual(["/right", "/right"]);
    });

    test("keeps eight chunks in flight while browsing goes on", async () => {
      const held = [];
      const { send } = await serve(async (request, reply) => {
        const body = Buffer.concat(await request.toArray());
        held.push(() => reply.end(body));
        if (held.length === 9) for (const release of held) release();
      });
      const bodies = Array.from({ length: 8 }, (_, seed) => seededBytes(CHUNK_BYTES, seed));
      const replies = await Promise.all([
        ...bodies.map((body) => send({ method: "PUT", body })),
        send({ lane: "browse" }),
      ]);
      expect(replies.slice(0, 8).map(({ body }) => hashOf(body))).toEqual(bodies.map(hashOf));
    });

    test("tells of a large body step by step, no faster than the computer takes it", async () => {
      const { server, send } = await serve(() => {});
      const steps = 128;
      const body = seededBytes(steps * STEP_BYTES + 1, 1);
      const moved = [];
      const outcome = send({ method: "PUT", body, onMoved: (bytes) => moved.push(bytes) });
      const [request, reply] = await once(server, "request");
      await vi.waitUntil(() => moved.length > 0, 30_000);
      await sleep(200);
      expect(moved.length).toBeLessThan(steps);

      expect(request.headers["content-length"]).toBe(String(body.length));
      expect(hashOf(Buffer.concat(await request.toArray()))).toBe(hashOf(body));
      reply.end();
      await outcome;
      expect(moved).toEqual(Array(steps).fill(STEP_BYTES));
    });

    test("tells of a large reply step by step as it arrives, up to the largest allowed", async () => {
      const { server, send } = await serve(() => {});
      const body = seededBytes(MAX_REPLY_BYTES, 2);
      const moved = [];
      const outcome = send({ onMoved: (bytes) => moved.push(bytes) });
      const [, reply] = await once(server, "request");
      reply.write(body.subarray(0, 3.5 * STEP_BYTES));
      await vi.waitUntil(() => moved.length === 3, 30_000);

      reply.end(body.subarray(3.5 * STEP_BYTES));
      expect(hashOf((await outcome).body)).toBe(hashOf(body));
      expect(moved).toEqual(Array(MAX_REPLY_BYTES / STEP_BYTES).fill(STEP_BYTES));
    });

    test.each(["cancelled", "no_wifi"])(
      "ends a request under way as %s, and drops its connection",
      async (code) => {
        const { server, send } = await serve(() => {});
        const controller = new AbortController();
        const outcome = send({ signal: controller.signal }).catch((error) => error);
        const [, reply] = await once(server, "request");
        const dropped = once(reply, "close");
        if (code === "cancelled") controller.abort();
        else driver.loseWifi();
        expect(await outcome).toMatchObject({ code });
        await dropped;
      },
    );

    test("takes silence and a closed port for unreachable", async () => {
      const { server, send, endpoint } = await serve(() => {});
      await expect(send({ idleTimeoutMs: 300 })).rejects.toMatchObject({ code: "unreachable" });
      server.close();
      await expect(driver.probe(endpoint, 60_000)).rejects.toMatchObject({ code: "unreachable" });
    });

    test("follows no redirect, and refuses an oversized reply", async () => {
      const { send } = await serve(({ url }, reply) =>
        url === "/"
          ? reply.writeHead(307, { location: "/large" }).end()
          : reply.end(Buffer.alloc(MAX_REPLY_BYTES + 1)),
      );
      expect(await send()).toMatchObject({ status: 307 });
      await expect(send({ path: "/large" })).rejects.toMatchObject({ code: "bad_reply" });
    });

    test("places a file with its date, and never over another", async () => {
      const [source, target] = ["source", "target"].map((name) => join(folder, name));
      writeFileSync(source, "first");
      expect(await driver.place(source, target, 1_500_000_000_000)).toBe(true);
      expect([existsSync(source), statSync(target).mtimeMs]).toEqual([false, 1_500_000_000_000]);
      await expect(driver.place(source, target, 0)).rejects.toMatchObject({ code: "source_missing" });
      writeFileSync(source, "second");
      expect(await driver.place(source, target, 0)).toBe(false);
      expect([source, target].map((path) => readFileSync(path, "utf8"))).toEqual(["second", "first"]);
    });
  },
);
