import { X509Certificate } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:https";
import { setTimeout as sleep } from "node:timers/promises";
import { MAX_REPLY_BYTES } from "@homeward/engine";
import { readIdentity } from "@homeward/protocol";
import { hashOf, seededBytes } from "@homeward/testkit/bytes";
import { describe, expect, it, onTestFinished } from "vitest";
import { makeIdentity } from "../trust/identity";
import { nodeTransport } from "./transport";

const [identity, other] = await Promise.all(["a", "b"].map((digit) => makeIdentity(digit.repeat(32))));
const tlsOf = ({ certificate, privateKey }) => ({ cert: certificate, key: privateKey });
const pinOf = ({ certificate }) => readIdentity(new X509Certificate(certificate).raw).fingerprint;
const echo = (request, response) => request.pipe(response);

async function setUp(handler = echo) {
  const seen = { connections: 0, requests: 0, resumed: 0 };
  const server = createServer(tlsOf(identity), (request, response) => {
    seen.requests++;
    handler(request, response, seen.requests);
  });
  server.on("secureConnection", (socket) => {
    seen.connections++;
    if (socket.isSessionReused()) seen.resumed++;
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const endpoint = { host: "127.0.0.1", port: server.address().port };
  const transport = nodeTransport();
  onTestFinished(() => {
    transport.close();
    server.close().closeAllConnections();
  });
  const defaults = {
    fingerprint: pinOf(identity),
    method: "POST",
    path: "/",
    headers: {},
    lane: "bulk",
    idleTimeoutMs: 60_000,
  };
  const send = (request = {}) => transport.request({ ...endpoint, ...defaults, ...request });
  return { server, seen, endpoint, transport, send };
}

describe("the Node transport", () => {
  it("carries a view into a larger buffer, both ways", async () => {
    const { send } = await setUp();
    const body = seededBytes(5_000_000).subarray(7, 4_500_000);
    const reply = await send({ body });
    expect([reply.status, hashOf(reply.body)]).toEqual([200, hashOf(body)]);
  });

  it("tells of every byte as it leaves and as it arrives", async () => {
    const { send } = await setUp();
    const steps = [];
    await send({ body: seededBytes(3_000_001), onMoved: (bytes) => steps.push(bytes) });
    expect(steps.reduce((sum, bytes) => sum + bytes)).toBe(2 * 3_000_001);
    expect(Math.max(...steps)).toBeLessThanOrEqual(512 * 1024);
  });

  it("gives an error status as a reply, follows no redirect, and reads no body for HEAD", async () => {
    const { send, seen } = await setUp((_, response) =>
      response.writeHead(302, { location: "/other", "content-length": 2 }).end("ab"),
    );
    expect(await send({ method: "HEAD" })).toMatchObject({ status: 302, body: { length: 0 } });
    expect(seen.requests).toBe(1);
  });

  it("probes with a handshake alone", async () => {
    const { transport, endpoint, seen } = await setUp();
    expect(readIdentity(await transport.probe(endpoint, 60_000))).toEqual({
      fingerprint: pinOf(identity),
      serverId: "a".repeat(32),
    });
    expect(seen.requests).toBe(0);
  });

  it("sends nothing under another pin, not even on a connection that is kept alive", async () => {
    const { send, seen } = await setUp();
    await send();
    await expect(send({ fingerprint: pinOf(other), body: seededBytes(9) })).rejects.toMatchObject({
      code: "identity_changed",
    });
    expect(seen.requests).toBe(1);
  });

  it("notices a new certificate although the server could resume the old session", async () => {
    const { server, send, seen } = await setUp();
    await send();
    const ticketKeys = server.getTicketKeys();
    server.setSecureContext({ ...tlsOf(other), ticketKeys });
    server.closeAllConnections();
    await expect(send()).rejects.toMatchObject({ code: "identity_changed" });
    expect(seen).toMatchObject({ requests: 1, resumed: 0 });
  });

  it("keeps eight connections alive, and browsing does not wait for them", async () => {
    const waiting = [];
    const { send, seen } = await setUp((request, response) =>
      request.url === "/slow" ? waiting.push(response) : response.end(),
    );
    for (const _ of [1, 2]) {
      const slow = Array.from({ length: 8 }, () => send({ path: "/slow" }));
      await expect.poll(() => waiting.length, { timeout: 60_000 }).toBe(8);
      await send({ lane: "browse" });
      for (const response of waiting.splice(0)) response.end();
      await Promise.all(slow);
    }
    expect(seen.connections).toBe(9);
  });

  it("takes a kept-alive connection that was closed for no outage", async () => {
    const { send } = await setUp((request, response, count) =>
      count === 2 ? request.socket.destroy() : echo(request, response),
    );
    await send();
    expect((await send({ body: seededBytes(100) })).body).toHaveLength(100);
  });

  it("times out on silence, and not while bytes move", async () => {
    const { send } = await setUp(async (request, response) => {
      if (request.url === "/silent") return;
      for (let count = 0; count < 50; count++) await sleep(50, response.write("x"));
      response.end();
    });
    const silent = expect(send({ path: "/silent", idleTimeoutMs: 200 })).rejects.toMatchObject({
      code: "unreachable",
    });
    expect((await send({ idleTimeoutMs: 2000 })).body).toHaveLength(50);
    await silent;
  });

  it("gives a refusal that comes before the body has left", async () => {
    const { send } = await setUp((_, response) => response.writeHead(507).end("full"));
    expect((await send({ body: new Uint8Array(20_000_000) })).status).toBe(507);
  });

  it.each([{ "content-length": MAX_REPLY_BYTES + 1 }, {}])(
    "refuses an oversized reply, with headers %j",
    async (headers) => {
      const { send } = await setUp((_, response) =>
        response.writeHead(200, headers).end(Buffer.alloc(MAX_REPLY_BYTES + 1)),
      );
      await expect(send()).rejects.toMatchObject({ code: "bad_reply" });
    },
  );

  it("calls a reply that is cut short, and a closed port, unreachable", async () => {
    const { server, send, transport, endpoint } = await setUp((request, response) =>
      response.writeHead(200, { "content-length": 10 }).write("half", () => request.socket.destroy()),
    );
    await expect(send()).rejects.toMatchObject({ code: "unreachable" });
    await once(server.close(), "close");
    await expect(send()).rejects.toMatchObject({ code: "unreachable" });
    await expect(transport.probe(endpoint, 60_000)).rejects.toMatchObject({ code: "unreachable" });
  });

  it("stops when aborted, before or during a request", async () => {
    const controller = new AbortController();
    const { send, seen } = await setUp(() => controller.abort());
    for (const _ of [1, 2])
      await expect(send({ signal: controller.signal })).rejects.toMatchObject({ code: "cancelled" });
    expect(seen.requests).toBe(1);
  });
});
