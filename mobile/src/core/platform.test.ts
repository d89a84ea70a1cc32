import { systemClock } from "@homeward/engine";
import { CHUNK_BYTES } from "@homeward/protocol";
import { seededBytes } from "@homeward/testkit/bytes";
import { StandIn } from "@homeward/testkit/stand-in/stand-in";
import * as SecureStore from "expo-secure-store";
import { PermissionsAndroid, Platform } from "react-native";
import { getEngine } from "./engine";
import { files } from "./files";
import { PART_COPIES_FOLDER } from "./files/locations";
import { device } from "./test/fake-device";
import { gallery } from "./test/fake-gallery";
import { notifeeNative } from "./test/fake-notifee";

jest.mock("@inthepocket/react-native-service-discovery", () => ({
  addEventListener: () => ({ remove() {} }),
  startSearch: async () => {},
  stopSearch: async () => {},
}));
jest.mock("expo-secure-store", () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after first unlock",
    getItemAsync: async (key) => items.get(key) ?? null,
    deleteItemAsync: async (key) => void items.delete(key),
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
  };
});
jest.mock("expo-intent-launcher", () => ({}));
jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: jest.fn(async () => ({
    execAsync: async () => {},
    getAllAsync: require("@homeward/testkit/fakes/storage").memorySql().execute,
  })),
}));

function connectTo(server) {
  device.probe.mockImplementation(() => server.probe());
  device.request.mockImplementation(async ({ url, ...request }, body) => {
    const path = url.slice(url.indexOf("/", "https://".length));
    const reply = await server.request({ ...request, ...server.endpoint, path, body: body ?? undefined });
    return new Uint8Array(Buffer.concat([Uint8Array.of(reply.status >> 8, reply.status), reply.body]));
  });
}

test("the engine pairs, backs up and frees space on the phone's own ports", async () => {
  const ios = Platform.OS === "ios";
  const warn = jest.spyOn(console, "warn");
  jest.spyOn(PermissionsAndroid, "check").mockResolvedValue(true);
  const server = new StandIn(systemClock);
  connectTo(server);
  const video = seededBytes(2 * CHUNK_BYTES + 1, 1);
  gallery.add("clip.mp4", { bytes: video, duration: 3000 });
  const photo = gallery.add("IMG_1.jpg");
  if (ios) photo.resources.push([4, "IMG_1.dng", seededBytes(9, 2)]);
  else gallery.add("IMG_1.dng");

  require("expo-sqlite").openDatabaseAsync.mockRejectedValueOnce(new Error("The phone is locked."));
  await expect(getEngine()).rejects.toThrow("locked");
  const engine = await getEngine();
  expect(await getEngine()).toBe(engine);
  expect(device.excludeFromBackup.mock.lastCall).toEqual(
    ios ? ["file:///mock/document/homeward"] : undefined,
  );

  const pairing = await engine.trust.beginPairing(server.endpoint);
  expect(await pairing.submit(server.code)).toEqual({ step: "paired", server: expect.anything() });
  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({ keychainAccessible: "after first unlock" });
  const albums = await engine.backup.albums();
  await engine.backup.setAlbums(albums.filter(({ enabled }) => enabled).map(({ id }) => id));
  expect(await engine.runOnce()).toEqual({ stoppedBy: null });

  expect([...server.library.paths].sort()).toEqual(
    ["IMG_1.dng", "IMG_1.jpg", "clip.mp4"].map((name) => `Photos/2026/07/${name}`),
  );
  expect(Buffer.compare(server.library.read("Photos/2026/07/clip.mp4"), video)).toBe(0);
  expect(notifeeNative.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({ title: "2 items backed up" }),
  );

  const late = gallery.add("IMG_2.jpg");
  expect((await engine.freeUp.remove()).removed).toHaveLength(2);
  expect(gallery.items).toEqual([late]);
  expect(await files.list(PART_COPIES_FOLDER)).toEqual([]);
  await engine.close();
  expect(warn).not.toHaveBeenCalled();
});
