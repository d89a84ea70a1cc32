import { FakeClock } from "@homeward/testkit/fakes/clock";
import { expect, it, vi } from "vitest";
import { joinNetwork } from "./network";

const said = vi.hoisted(() => []);

// No socket is opened: the adapter, the listeners and mDNS are all stand-ins.
vi.mock("node:os", () => ({ networkInterfaces: () => ({ wlan0: [{ address: "192.168.1.20" }] }) }));
vi.mock("./listeners", () => ({
  createListeners: () => ({
    port: () => 1,
    addresses: () => ["192.168.1.20"],
    follow: async () => [],
    close() {},
  }),
}));
vi.mock("./mdns", () => ({
  advertise({ addresses }) {
    said.push(`here at ${addresses}`);
    return async () => void said.push("goodbye");
  },
}));

it("announces itself again after the computer has slept, and not otherwise", async () => {
  const clock = new FakeClock();
  const onError = vi.fn();
  const network = await joinNetwork({ port: 1, advert: {}, clock, onAddresses() {}, onError });
  await clock.advance(60_000);
  expect(said).toEqual(["here at 192.168.1.20"]);

  clock.jump(8 * 3_600_000);
  await clock.advance(5000);
  await expect.poll(() => said).toEqual(["here at 192.168.1.20", "goodbye", "here at 192.168.1.20"]);
  await network.close();
  expect([clock.pendingTimers, onError.mock.calls]).toEqual([0, []]);
});
