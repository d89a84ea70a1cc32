import { addEventListener, stopSearch } from "@inthepocket/react-native-service-discovery";
import { Platform } from "react-native";
import { device, deviceEvents } from "../test/fake-device";
import { coded } from "../test/fake-gallery";
import { setAppState, settle } from "../test/setup";
import { discovery } from "./discovery";
import { localNetworkPermission } from "./permission";
import { transport } from "./transport";

jest.mock("@inthepocket/react-native-service-discovery", () => ({
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  startSearch: jest.fn(async () => {}),
  stopSearch: jest.fn(async () => {}),
}));

const request = {
  host: "192.168.1.5",
  port: 8443,
  fingerprint: "ab",
  method: "PUT",
  path: "/x?y=%20",
  headers: {},
  lane: "bulk",
  idleTimeoutMs: 1000,
};
const listener = { found: jest.fn(), lost: jest.fn(), failed: jest.fn() };

test("splits a reply into status and body", async () => {
  device.request.mockResolvedValueOnce(Uint8Array.of(1, 251, 7, 8));
  const body = Uint8Array.of(0, 1, 2).subarray(1);
  expect(await transport.request({ ...request, body })).toEqual({ status: 507, body: Uint8Array.of(7, 8) });
  expect(device.request).toHaveBeenCalledWith(
    expect.objectContaining({ url: "https://192.168.1.5:8443/x?y=%20", fingerprint: "ab" }),
    body,
  );
});

test.each(["127.0.0.1", "203.0.113.7", "example.invalid"])("never hands %s to the system", async (host) => {
  await expect(transport.request({ ...request, host })).rejects.toMatchObject({ code: "unreachable" });
  await expect(transport.probe({ host, port: 1 }, 1)).rejects.toMatchObject({ code: "unreachable" });
  expect(device.request).not.toHaveBeenCalled();
  expect(device.probe).not.toHaveBeenCalled();
});

test.each([
  ["identity_changed", "identity_changed"],
  ["no_wifi", "no_wifi"],
  ["ERR_UNEXPECTED", "unreachable"],
])("a rejection with %s is %s", async (native, code) => {
  device.request.mockRejectedValueOnce(coded(native));
  await expect(transport.request(request)).rejects.toMatchObject({ name: "HomewardError", code });
});

test("an abort cancels that request, and a later one is never sent", async () => {
  const controller = new AbortController();
  const { signal } = controller;
  device.request.mockImplementationOnce(
    ({ id }) =>
      new Promise((_, reject) => {
        device.cancel.mockImplementationOnce(
          async (cancelled) => cancelled === id && reject(coded("cancelled")),
        );
      }),
  );
  const pending = transport.request({ ...request, signal });
  controller.abort();
  await expect(pending).rejects.toMatchObject({ code: "cancelled" });
  await expect(transport.request({ ...request, signal })).rejects.toMatchObject({ code: "cancelled" });
  expect(device.request).toHaveBeenCalledTimes(1);
});

test("each request that asks hears its own progress, until it has succeeded or failed", async () => {
  const ends = [];
  const held = () => new Promise((resolve, reject) => ends.push({ resolve, reject }));
  device.request.mockImplementationOnce(held).mockImplementationOnce(held).mockImplementationOnce(held);
  const heard = [[], []];
  const [first, second] = heard.map((list) =>
    transport.request({ ...request, onMoved: (bytes) => list.push(bytes) }),
  );
  transport.request(request);
  const sent = device.request.mock.calls.map(([pinned]) => pinned);
  expect(sent.map(({ reportsMoved }) => reportsMoved)).toEqual([true, true, false]);
  const move = (...amounts) => {
    for (const [index, bytes] of amounts.entries())
      deviceEvents.emit("onMoved", { id: sent[index].id, bytes });
  };

  move(1, 10);
  move(2, 20);
  ends[0].resolve(Uint8Array.of(0, 200));
  await first;
  move(3, 30);
  ends[1].reject(coded("no_wifi"));
  await expect(second).rejects.toMatchObject({ code: "no_wifi" });
  move(4, 40);
  expect(heard).toEqual([
    [1, 2],
    [10, 20, 30],
  ]);
  expect(deviceEvents.listenerCount("onMoved")).toBe(0);
});

test("a browse passes on what it finds, and lets go of everything once", async () => {
  const stop = discovery.browse(listener);
  const [[, found], [, lost]] = addEventListener.mock.calls;
  found({ name: "Desk", port: 1, addresses: ["fe80::1"], txt: { ip: "10.0.0.2" } });
  lost({ name: "Desk" });
  await settle();
  stop();
  stop();
  expect(listener.found).toHaveBeenCalledWith({
    instance: "Desk",
    port: 1,
    addresses: ["fe80::1"],
    txt: { ip: "10.0.0.2" },
  });
  expect(listener.lost).toHaveBeenCalledWith("Desk");
  expect(listener.failed).not.toHaveBeenCalled();
  expect(stopSearch).toHaveBeenCalledTimes(1);
  expect(device.holdMulticast.mock.calls).toEqual(Platform.OS === "android" ? [[true], [false]] : []);
});

test("a browse says when the system refuses it", async () => {
  await localNetworkPermission.request();
  if (Platform.OS === "ios") device.isLocalNetworkDenied.mockResolvedValueOnce(true);
  else device.localNetworkPermission.mockResolvedValueOnce({ status: "denied", canAskAgain: false });
  discovery.browse(listener);
  await settle();
  expect(listener.failed).toHaveBeenCalledWith(expect.objectContaining({ code: "local_network_denied" }));
});

if (Platform.OS === "ios") {
  test("only a request shows the local network prompt, and its answer is read once that has closed", async () => {
    expect(await localNetworkPermission.read()).toEqual({ status: "undetermined", canAsk: true });
    expect(device.isLocalNetworkDenied).not.toHaveBeenCalled();
    setAppState("inactive");
    device.isLocalNetworkDenied.mockResolvedValueOnce(true);
    const answer = localNetworkPermission.request();
    await settle();
    setAppState("active");
    expect(await answer).toMatchObject({ status: "granted" });
  });
}
