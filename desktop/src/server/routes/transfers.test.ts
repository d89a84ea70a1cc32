import { once } from "node:events";
import { request } from "node:http";
import { serve } from "@hono/node-server";
import { expect, it, onTestFinished } from "vitest";
import { ID, memoryLibrary, toFolder } from "../../../test/library";
import { appFor, sealer } from "../../../test/library-app";

async function listen() {
  const { library, phone } = await memoryLibrary();
  const server = serve({ fetch: appFor(library, phone.caller).fetch, hostname: "127.0.0.1", port: 0 });
  await once(server, "listening");
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });

  /** Sends the start of a request, and resolves once the server has it. */
  async function begin(method, path, length) {
    const arrived = once(server, "request");
    const headers = { "content-length": length };
    const sent = request({
      host: "127.0.0.1",
      port: server.address().port,
      method,
      path,
      headers,
      agent: false,
    });
    const outcome = once(sent, "response").then(
      ([response]) => response.resume().statusCode,
      (error) => error.code,
    );
    sent.flushHeaders();
    const [incoming] = await arrived;
    return { sent, outcome, incoming };
  }
  return { phone, begin };
}

it("a chunk that is sent again displaces the writer that went silent, however often", async () => {
  const { phone, begin } = await listen();
  await phone.open("abc", toFolder("", "a"));
  const sealed = await sealer.seal(0, Buffer.from("abc"));
  const tries = [];
  for (let count = 0; count < 30; count++)
    tries.push(await begin("PUT", `/transfers/${ID}/chunks/0`, sealed.length));
  tries.at(-1).sent.end(sealed);
  expect(await Promise.all(tries.map(({ outcome }) => outcome))).toEqual([
    ...Array(29).fill("ECONNRESET"),
    200,
  ]);
  expect((await phone.call("completeTransfer")).outcome).toBe("stored");
});

it("reads only so many bodies at a time, and goes on with the next when one is given up", async () => {
  const { begin } = await listen();
  const batches = [];
  for (let count = 0; count < 12; count++) batches.push(await begin("POST", "/batches/up", 100));
  await expect.poll(() => batches.filter(({ incoming }) => incoming.readableFlowing).length).toBe(10);
  batches[11].sent.end(Buffer.alloc(100));
  for (const { sent } of batches.slice(0, 2)) sent.destroy();
  expect(await batches[11].outcome).toBe(422);
});
