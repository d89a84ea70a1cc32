import { createHash } from "node:crypto";
import { CHUNK_BYTES } from "@homeward/protocol";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { device } from "../test/fake-device";
import { coded } from "../test/fake-gallery";
import { setAppState, settle } from "../test/setup";
import { files } from ".";
import { openInOtherApp, pickDocuments, share } from "./documents";
import { DATA_FOLDER, locate } from "./locations";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn(async () => {}) }));

const at = (name) => files.join(DATA_FOLDER, name);
const read = async (uri) => [...(await files.readStart(uri, 100))];

beforeEach(() => files.makeFolder(DATA_FOLDER));

test("a uri holds nothing of the app's container, which iOS moves at each update", () => {
  expect(at("a.jpg")).not.toContain(Paths.document.uri);
  expect(locate(at("a.jpg"))).toBe(`${Paths.document.uri}homeward/data/a.jpg`);
});

test.each(["100%#?.jpg", "a b+c&d.txt", "%20", "写真 🌄.heic", "[x] {y} ^`|.png"])(
  "keeps the name %s",
  async (name) => {
    await files.write(at(name), Uint8Array.of(1, 2));
    expect(await files.list(DATA_FOLDER)).toEqual([{ name, isFolder: false, sizeBytes: 2 }]);
    expect(await read(at(name))).toEqual([1, 2]);
    // Android parses it with java.net.URI, which refuses anything unescaped.
    expect(new File(locate(at(name))).uri).toMatch(/^[\w%:/.()!~*'-]+$/);
  },
);

test("a writer keeps what the file holds, and write replaces it", async () => {
  await files.write(at("a"), Uint8Array.of(1, 2, 3, 4));
  const writer = await files.openWrite(at("a"));
  await Promise.all([writer.write(4, Uint8Array.of(5)), writer.write(0, Uint8Array.of(9))]);
  await writer.close();
  expect(await read(at("a"))).toEqual([9, 2, 3, 4, 5]);
  await files.write(at("a"), Uint8Array.of(7));
  expect(await read(at("a"))).toEqual([7]);
});

test("reads that overlap each get their own bytes", async () => {
  await files.write(at("a"), Uint8Array.of(1, 2, 3, 4));
  const reader = await files.openRead(at("a"));
  const pieces = await Promise.all([reader.read(2, 9), reader.read(0, 2)]);
  expect(pieces.flatMap((piece) => [...piece])).toEqual([3, 4, 1, 2]);
});

test("hashing gives up the thread between chunks", async () => {
  const bytes = new Uint8Array(2 * CHUNK_BYTES + 1).fill(7);
  await files.write(at("a"), bytes);
  device.nextTurn.mockClear();
  const sha256 = createHash("sha256").update(bytes).digest("hex");
  expect(await files.hash(at("a"))).toEqual({ sha256, sizeBytes: bytes.length });
  expect(device.nextTurn.mock.calls.length).toBeGreaterThanOrEqual(3);
});

test("what is missing is null, empty, no error or source_missing", async () => {
  expect(await files.stat(at("no"))).toBeNull();
  expect(await files.list(at("no"))).toEqual([]);
  await files.remove(at("no"));
  for (const attempt of [
    files.openRead,
    files.hash,
    (uri) => files.copy(uri, at("b")),
    (uri) => files.place(uri, at("b")),
  ]) {
    await expect(attempt(at("no"))).rejects.toMatchObject({ code: "source_missing" });
  }
});

test("removes a whole tree", async () => {
  await files.makeFolder(files.join(at("tree"), "branch"));
  await files.write(files.join(files.join(at("tree"), "branch"), "leaf"), Uint8Array.of(1));
  await files.remove(at("tree"));
  expect(await files.list(DATA_FOLDER)).toEqual([]);
});

test("a failed write is device_full only when the disk is", async () => {
  const nowhere = files.join(at("no"), "a");
  await expect(files.write(nowhere, Uint8Array.of(1))).rejects.toMatchObject({ code: "target_unwritable" });
  const space = jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(1000);
  await expect(files.write(nowhere, Uint8Array.of(1))).rejects.toMatchObject({ code: "device_full" });
  space.mockRestore();
});

test("picked documents become files of our own, even under one name", async () => {
  const assets = [1, 2].map((byte) => {
    const source = new File(Paths.cache, `source-${byte}`);
    source.write(Uint8Array.of(byte));
    return { uri: source.uri, name: "scan.pdf", lastModified: 5 };
  });
  getDocumentAsync.mockResolvedValueOnce({ assets });
  const picked = await pickDocuments();
  expect(picked).toMatchObject(assets.map(() => ({ name: "scan.pdf", sizeBytes: 1, modifiedAt: 5 })));
  expect(await Promise.all(picked.map(({ uri }) => read(uri)))).toEqual([[1], [2]]);

  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickDocuments()).toEqual([]);
});

test("several files share one sheet, and are held until the app is back", async () => {
  setAppState("background");
  const done = jest.fn();
  const shared = ["image/jpeg", "image/png"].map((mime, index) => ({ uri: at(String(index)), mime }));
  void share(shared).then(done);
  await settle();
  expect(device.shareFiles).toHaveBeenCalledWith([expect.any(String), expect.any(String)], "image/*");
  expect(done).not.toHaveBeenCalled();
  setAppState("active");
  await settle();
  expect(done).toHaveBeenCalled();
});

test("a file that no app opens goes to the share sheet", async () => {
  startActivityAsync.mockRejectedValueOnce(coded("ERR_UNEXPECTED"));
  await openInOtherApp({ uri: at("a.xyz"), mime: "x/y" });
  expect(startActivityAsync).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
  expect(shareAsync).toHaveBeenCalledWith(locate(at("a.xyz")), { mimeType: "x/y" });
});
