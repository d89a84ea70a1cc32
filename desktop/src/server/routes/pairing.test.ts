import { ErrorBody, PROTOCOL_HEADER, PROTOCOL_VERSION } from "@homeward/protocol";
import { FakeClock } from "@homeward/testkit/fakes/clock";
import { Computer } from "@homeward/testkit/simulation/computer";
import fc from "fast-check";
import { expect, it, onTestFinished } from "vitest";

const hex = (length) =>
  fc.uint8Array({ minLength: length, maxLength: length }).map((bytes) => Buffer.from(bytes).toString("hex"));
const point = fc.oneof(hex(32), fc.constantFrom("00".repeat(32), "ff".repeat(32)));
const guess = fc.record({ publicKey: point, proof: hex(32), deviceName: fc.string({ unit: "binary" }) });
const anyBody = fc.oneof(
  guess.map((fields) => (sessionId) => JSON.stringify({ ...fields, sessionId })),
  fc.oneof(fc.json(), fc.uint8Array(), fc.constant("[".repeat(2000))).map((body) => () => body),
);

it("answers any body from an unpaired client with a clear 4xx, and pairs no device", async () => {
  const clock = new FakeClock();
  const computer = new Computer(clock, (library) => library);
  await computer.start();
  onTestFinished(() => computer.kill());
  const { trust, fetch } = computer.running;
  const headers = { [PROTOCOL_HEADER]: String(PROTOCOL_VERSION) };
  const post = (path, body) =>
    fetch(new Request(`https://computer${path}`, { method: "POST", headers, body }));

  const refuses = async (bodyFor) => {
    await clock.advance(1000);
    trust.pairing.open();
    const { sessionId } = await (await post("/pair/start")).json();
    const reply = await post("/pair", bodyFor(sessionId));
    expect([400, 403]).toContain(reply.status);
    ErrorBody.parse(await reply.json());
  };
  await fc.assert(fc.asyncProperty(anyBody, refuses), { seed: 1, numRuns: 80 });
  expect([trust.devices.list(), computer.errors]).toEqual([[], []]);
});
