import { once } from "node:events";
import { existsSync } from "node:fs";
import { mkdir, mkdtemp, readdir, rm, symlink, writeFile } from "node:fs/promises";
import { get } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { WebSocket } from "ws";
import { bytesOf, hashOf, testCrypto } from "../bytes";
import { DemoPhone } from "../demo/phone";
import { FakeBrowser } from "../fakes/network";
import { FILE_PATH, SOCKET_PATH } from "./api";
import { connectBridge } from "./client";
import { startBridge } from "./server";
import { webCrypto } from "./web-crypto";

let folder;
let roll;
let phone;
let bridge;

beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), "homeward-bridge-"));
  roll = join(folder, "pictures");
  await mkdir(roll);
  await writeFile(join(roll, "a.jpg"), "the user's photo");
  await writeFile(join(folder, "private.txt"), "not the demo's");
  phone = new DemoPhone({ folder: join(folder, "phone"), browser: new FakeBrowser(), roll });
  bridge = await startBridge(phone, join(folder, "web"));
  vi.stubGlobal(
    "WebSocket",
    class extends WebSocket {
      constructor(url) {
        super(url, { origin: bridge.origin });
      }
    },
  );
});

afterEach(async () => {
  await bridge.close();
  await phone.close();
  await rm(folder, { recursive: true });
});

async function openPage(onClosed = () => {}) {
  const client = connectBridge({ ...bridge, onNotices() {}, onClosed });
  return { ...client, ...(await client.createPorts()) };
}

const statusOf = async (url, headers = {}) =>
  (await once(get(url, { headers }), "response"))[0].resume().statusCode;

it("serves a file, in ranges, only to its own page with the token", async () => {
  const { files, folders, fileUrl } = await openPage();
  const uri = files.join(folders.cache, "clip.mp4");
  await files.write(uri, bytesOf("0123456789"));

  expect(await (await fetch(fileUrl(uri), { headers: { range: "bytes=2-4" } })).text()).toBe("234");
  expect(await statusOf(`${bridge.origin}${FILE_PATH}?${new URLSearchParams({ uri })}`)).toBe(403);
  expect(await statusOf(fileUrl(uri), { host: "elsewhere.test" })).toBe(403);
  expect(await statusOf(fileUrl(uri), { origin: "http://elsewhere.test" })).toBe(403);
});

it("opens a socket only to its own page with the token", async () => {
  for (const [token, origin] of [
    ["0".repeat(64), bridge.origin],
    [bridge.token, "http://elsewhere.test"],
    [bridge.token, undefined],
  ]) {
    const socket = new WebSocket(`${bridge.origin}${SOCKET_PATH}?token=${token}`, { origin });
    await expect(once(socket, "open")).rejects.toThrow("401");
  }
});

it("keeps the page inside the demo's folders", async () => {
  const { files, folders, fileUrl } = await openPage();
  const outside = `${folders.data}/../../private.txt`;
  await symlink(outside, join(roll, "link.jpg"));
  for (const attempt of [
    () => files.readStart(join(roll, "link.jpg"), 10),
    () => files.readStart(outside, 10),
    () => files.copy(outside, files.join(folders.data, "copy")),
    () => files.remove(outside),
    () => files.makeFolder(`${folders.data}-sibling`),
  ]) {
    await expect(attempt()).rejects.toMatchObject({ code: "invalid_path" });
  }
  expect(await statusOf(fileUrl(outside))).toBe(404);
  expect(existsSync(outside)).toBe(true);
});

it("reads the user's own roll and never changes it", async () => {
  const { files, photos } = await openPage();
  const { uri } = await photos.openPart("a.jpg", "a.jpg", false);
  expect((await files.hash(uri)).sha256).toBe(hashOf("the user's photo"));
  await expect(files.write(uri, bytesOf("x"))).rejects.toMatchObject({ code: "invalid_path" });
  await expect(photos.openPart("a.jpg", "../private.txt", false)).rejects.toMatchObject({
    code: "source_missing",
  });

  await photos.save([{ uri, name: "b.jpg", role: "original" }], "2026-01-01T10:00:00");
  expect(await photos.remove(["a.jpg"])).toEqual(["a.jpg"]);
  expect(await photos.parts("a.jpg")).toBeNull();
  expect(await readdir(roll)).toEqual(["a.jpg"]);
});

it("rolls back what a reloaded page left unfinished", async () => {
  const closed = vi.fn();
  const { sql } = await openPage(closed);
  for (const statement of ["CREATE TABLE notes (text)", "BEGIN", "INSERT INTO notes VALUES ('half')"]) {
    await sql.execute(statement, []);
  }
  const reloaded = await openPage();
  await reloaded.sql.execute("BEGIN", []);
  expect(await reloaded.sql.execute("SELECT * FROM notes", [])).toEqual([]);
  await vi.waitFor(() => expect(closed).toHaveBeenCalled(), 30_000);
});

it("seals in the browser exactly as Node does", async () => {
  const [key, nonce, aad] = [32, 12, 8].map((length) => webCrypto.randomBytes(length));
  const pieces = [bytesOf("two "), bytesOf("pieces")];
  const sealed = await webCrypto.encrypt(key, nonce, aad, pieces);
  expect(sealed).toEqual(await testCrypto.encrypt(key, nonce, aad, pieces));
  expect(await webCrypto.decrypt(key, aad, sealed)).toEqual(bytesOf("two pieces"));
  await expect(webCrypto.decrypt(key, new Uint8Array(8), sealed)).rejects.toThrow();
});
