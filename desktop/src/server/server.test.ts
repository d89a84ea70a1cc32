import { once } from "node:events";
import { readFileSync } from "node:fs";
import { createConnection } from "node:net";
import { join } from "node:path";
import { connect, createServer } from "node:tls";
import { BINARY_ROUTES, JSON_ROUTES, MAX_JSON_BYTES, PROTOCOL_HEADER } from "@homeward/protocol";
import { startTestCompanion } from "@homeward/testkit/companion";
import { FakeClock } from "@homeward/testkit/fakes/clock";
import { afterEach, beforeEach, expect, it, onTestFinished } from "vitest";
import { connectTo } from "../../test/wire";
import { makeIdentity } from "../trust/identity";
import { createApp } from "./app";
import { MAX_PER_OWNER } from "./connections";

let companion;
let wire;

async function open(endpoint) {
  const opened = await connectTo(endpoint);
  onTestFinished(opened.close);
  return opened;
}

const pair = async () => wire.pair(await companion.code());
const refused = (status, code) => ({ status, body: { code } });

beforeEach(async () => {
  companion = await startTestCompanion({ name: "Study" });
  wire = await open(companion);
});
afterEach(() => companion.close());

it("tells an unpaired client its name and id, and refuses every other route", async () => {
  expect((await wire.send("GET", "/hello")).body).toEqual({
    id: wire.serverId,
    name: "Study",
    os: expect.any(String),
    protocol: 1,
  });
  for (const { method, path } of [
    ...Object.values({ ...JSON_ROUTES, ...BINARY_ROUTES }),
    { method: "GET", path: "/unknown" },
  ]) {
    for (const headers of [{}, { authorization: "Bearer 00" }]) {
      expect((await wire.send(method, path, { headers })).status, `${method} ${path}`).toBe(401);
    }
  }
});

it("serves a paired device across a restart, until it unpairs", async () => {
  const { headers } = await pair();
  await companion.stop();
  await companion.start();
  expect((await wire.send("GET", "/status", { headers })).body.name).toBe("Study");
  expect((await wire.send("DELETE", "/device", { headers })).status).toBe(200);
  expect(await wire.send("GET", "/status", { headers })).toMatchObject(refused(401, "device_removed"));
});

it("refuses a revoked device on the connection that it already has", async () => {
  const [first, second] = [await pair(), await pair()];
  await wire.send("GET", "/status", { headers: first.headers });
  await companion.revoke(first.credentials.deviceId);
  expect((await wire.send("GET", "/status", { headers: first.headers })).status).toBe(401);
  expect((await wire.send("GET", "/status", { headers: second.headers })).status).toBe(200);
});

it("answers under the new certificate only, once the identity is regenerated", async () => {
  const { headers } = await pair();
  await companion.resetIdentity();
  await expect(wire.send("GET", "/hello")).rejects.toMatchObject({ code: "identity_changed" });
  const anew = await open(companion);
  expect(anew.serverId).toBe(wire.serverId);
  expect((await anew.send("GET", "/status", { headers })).status).toBe(401);
});

it("does not pair through a relay with its own certificate, although the code is right", async () => {
  const { certificate, privateKey } = await makeIdentity(wire.serverId);
  const relay = createServer({ cert: certificate, key: privateKey }, (phone) => {
    const computer = connect({ host: companion.host, port: companion.port, rejectUnauthorized: false });
    for (const side of [phone, computer]) side.on("error", () => {});
    phone.pipe(computer).pipe(phone);
  }).listen(0, companion.host);
  onTestFinished(() => void relay.close());
  await once(relay, "listening");

  const code = await companion.code();
  const relayed = await open({ host: companion.host, port: relay.address().port });
  expect((await relayed.send("GET", "/hello")).body.id).toBe(wire.serverId);
  expect(await relayed.pair(code)).toMatchObject(refused(403, "wrong_code"));
  expect((await companion.admin("devices")).devices).toEqual([]);
  expect((await wire.pair(code)).status).toBe(200);
});

it("shows its certificate on every connection, resuming no session", async () => {
  const options = {
    host: companion.host,
    port: companion.port,
    rejectUnauthorized: false,
    maxVersion: "TLSv1.2",
  };
  const first = connect(options);
  await once(first, "secureConnect");
  const second = connect({ ...options, session: first.getSession() });
  await once(second, "secureConnect");
  expect(second.isSessionReused()).toBe(false);
  for (const socket of [first, second]) socket.destroy();
});

it("names the cause of a bad request", async () => {
  const { headers } = await pair();
  const newer = { ...headers, [PROTOCOL_HEADER]: "2" };
  expect(await wire.send("GET", "/status", { headers: newer })).toMatchObject(
    refused(426, "unsupported_protocol"),
  );
  expect(await wire.send("POST", "/pair/start", { headers: newer })).toMatchObject(
    refused(426, "unsupported_protocol"),
  );
  expect((await wire.send("GET", "/hello", { headers: newer })).status).toBe(200);
  expect((await wire.send("POST", "/pair", { body: Buffer.from("{") })).body.message).toMatch(/not JSON/);
  expect((await wire.send("POST", "/pair", { body: { sessionId: 1 } })).body.message).toMatch(/^sessionId/);
  expect(await wire.send("GET", "/nowhere", { headers })).toMatchObject(refused(404, "not_found"));
  const oversized = { headers, body: new Uint8Array(MAX_JSON_BYTES + 1) };
  expect(await wire.send("POST", "/blobs/lookup", oversized)).toMatchObject(refused(413, "too_large"));
});

it.each([
  ["PUT /transfers/a/chunks/0", "content-length: 4000000", "", 401],
  ["POST /pair", "content-length: 4000000000", "", 413],
  ["POST /pair", "transfer-encoding: chunked", `2000\r\n${"x".repeat(0x2000)}\r\n`, 413],
])(
  "refuses an unpaired %s with %s before the body ends, and hangs up",
  async (request, header, start, status) => {
    const socket = connect({ host: companion.host, port: companion.port, rejectUnauthorized: false });
    socket.write(`${request} HTTP/1.1\r\nhost: x\r\n${PROTOCOL_HEADER}: 1\r\n${header}\r\n\r\n${start}`);
    expect(Buffer.concat(await socket.toArray()).toString()).toContain(`HTTP/1.1 ${status}`);
  },
);

it("serves a paired device while a stranger at its address holds all the connections that it can", async () => {
  const { headers } = await pair();
  await wire.send("GET", "/status", { headers });
  const idle = Array.from({ length: 3 * MAX_PER_OWNER }, () =>
    createConnection(companion.port, companion.host)
      .on("error", () => {})
      .resume(),
  );
  onTestFinished(() => void idle.map((socket) => socket.destroy()));
  await expect
    .poll(() => idle.filter((socket) => !socket.destroyed).length, { timeout: 20_000 })
    .toBe(MAX_PER_OWNER);

  for (const client of [wire, await open(companion)])
    expect((await client.send("GET", "/status", { headers })).status).toBe(200);
});

it("limits the rate of unpaired requests only, with no socket too", async () => {
  const { headers } = await pair();
  const { trust, library } = companion.inside();
  const clock = new FakeClock();
  const app = createApp({ name: "Study", os: "linux", trust, library: library(), clock, onError: () => {} });
  const statuses = await Promise.all(
    Array.from({ length: 200 }, async () => (await app.request("/hello")).status),
  );
  expect(statuses.filter((status) => status === 429)).toHaveLength(80);

  const lookUp = {
    method: "POST",
    headers: { ...headers, [PROTOCOL_HEADER]: "1" },
    body: JSON.stringify({ hashes: ["ab".repeat(32)] }),
  };
  expect(await (await app.request("/blobs/lookup", lookUp)).json()).toEqual({ states: ["absent"] });
  await clock.advance(1000);
  expect((await app.request("/hello")).status).toBe(200);
});

it("writes no code, key or token to its log", async () => {
  const code = await companion.code();
  const { credentials } = await wire.pair(code);
  await companion.revoke();
  const log = readFileSync(join(companion.home, "companion/companion.log"), "utf8");
  expect(log).toContain(credentials.deviceId);
  const pageToken = companion.pageUrl().split("=")[1];
  for (const secret of [`"${code}"`, credentials.token, credentials.sessionKey, pageToken])
    expect(log).not.toContain(secret);
});
