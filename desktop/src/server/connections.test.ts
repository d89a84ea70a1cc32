import { EventEmitter } from "node:events";
import { FakeClock } from "@homeward/testkit/fakes/clock";
import { beforeEach, expect, it } from "vitest";
import { MAX_PER_OWNER, MAX_STRANGERS, STRANGER_LIFE_MS, trackConnections } from "./connections";
import { privateAddresses } from "./network";

let clock;
let connections;
let nextPort = 1;

function connect(remoteAddress) {
  const socket = Object.assign(new EventEmitter(), {
    remoteAddress,
    remotePort: nextPort++,
    served: false,
    destroyed: false,
    destroy() {
      socket.destroyed = true;
    },
  });
  connections.admit(socket, () => {
    socket.served = true;
  });
  return socket;
}

const many = (count, address) => Array.from({ length: count }, (_, index) => connect(address(index)));
const alive = (sockets) => sockets.filter((socket) => !socket.destroyed).length;

beforeEach(() => {
  clock = new FakeClock();
  connections = trackConnections(clock);
});

it.each(["192.168.1.5", "10.0.0.1", "172.31.0.1", "127.0.0.1"])("serves %s", (address) => {
  expect(connect(address)).toMatchObject({ served: true, destroyed: false });
});

it.each(["203.0.113.7", "172.32.0.1", "100.64.0.1", "2001:db8::1", undefined])(
  "drops %s before the handshake",
  (address) => {
    expect(connect(address)).toMatchObject({ served: false, destroyed: true });
  },
);

it("lets a flood from one address displace only itself", () => {
  const [paired, neighbour] = [connect("10.0.0.9"), connect("10.0.0.2")];
  connections.recognise(paired, "phone");
  expect(alive(many(1000, () => "10.0.0.9"))).toBe(MAX_PER_OWNER);
  expect(alive([paired, neighbour])).toBe(2);
});

it("bounds the strangers of many addresses, and still lets a newcomer in", () => {
  const neighbour = connect("10.0.0.2");
  const flood = many(1000, (index) => `10.0.1.${index % 20}`);
  const newcomer = connect("10.0.0.3");
  expect(alive([neighbour, newcomer, ...flood])).toBe(MAX_STRANGERS);
  expect(alive([neighbour, newcomer])).toBe(2);
});

it("delays the handshakes of an address that connects too often, and no other's", async () => {
  const last = many(200, () => "10.0.0.9").at(-1);
  expect([last.served, connect("10.0.0.2").served]).toEqual([false, true]);
  await clock.advance(1000);
  expect(last.served).toBe(true);
});

it("ends a connection that never shows a token", async () => {
  const [stranger, paired] = many(2, () => "10.0.0.2");
  connections.recognise(paired, "phone");
  await clock.advance(STRANGER_LIFE_MS);
  expect([stranger.destroyed, paired.destroyed]).toEqual([true, false]);
});

it("lists private addresses only, with virtual adapters last", () => {
  const adapter = (...addresses) => addresses.map((address) => ({ address }));
  const adapters = {
    lo: adapter("127.0.0.1"),
    docker0: adapter("172.17.0.1"),
    eth0: adapter("203.0.113.7", "fe80::1"),
    wlan0: adapter("192.168.1.20"),
  };
  expect(privateAddresses(adapters)).toEqual(["192.168.1.20", "172.17.0.1"]);
});
