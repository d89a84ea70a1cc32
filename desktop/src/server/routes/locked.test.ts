import { BINARY_ROUTES, JSON_ROUTES, openFrame, sealFrame } from "@homeward/protocol";
import { hashOf } from "@homeward/testkit/bytes";
import { expect, it } from "vitest";
import * as z from "zod";
import { ID, memoryLibrary, toBackup, toFolder, toPart, uploadOf } from "../../../test/library";
import { appFor, request, sealer } from "../../../test/library-app";

const LOCKED = "Outer/Caf\u00e9";
const SPELLINGS = [LOCKED, "outer/CAFE\u0301"];
const CONTENT = "hidden bytes";
const sha256 = hashOf(CONTENT);
const hashes = [sha256, hashOf("hidden and deleted")];
const UPLOAD_ID = "1".repeat(32);

/** For each route, everything that could be asked about `name` in `folder`. */
function probes(folder, name, trashId) {
  const path = `${folder}/${name}`;
  const frame = (content, target) =>
    sealFrame(sealer, [{ meta: uploadOf(content, target), bytes: Buffer.from(content) }]);
  const up = (content, target) => ({ direction: "up", ...uploadOf(content, target) });
  const inside = [toFolder(folder, name), toFolder(folder, name, "replace"), toFolder(path, "x")];
  const ownId = (...inputs) => inputs.map((input) => [input, { id: "2".repeat(32) }]);
  const each = (...inputs) => inputs.map((input) => [input, { id: ID, index: 0, sha256 }]);
  return {
    lookUp: each({ hashes }),
    verify: each({ hashes }),
    findMark: each({ mark: ID }),
    revive: each({ hashes: [sha256] }),
    blobChanges: each({}),
    listMedia: each({}),
    openTransfer: ownId(
      { direction: "down", path, sha256 },
      up(CONTENT, toBackup("x.jpg")),
      ...inside.map((target) => up(CONTENT, target)),
    ),
    getTransfer: each({}),
    completeTransfer: [[{}, { id: UPLOAD_ID }]],
    closeTransfer: ownId({}),
    copyBatch: each(
      ...[toFolder("", "x"), toBackup("x.jpg"), ...inside].map((target) => ({
        files: [uploadOf(CONTENT, target)],
      })),
    ),
    listFiles: each({ path: folder }, { path }, { path: "Outer" }),
    getEntry: each({ path }, { path: folder }),
    search: each({ q: "hid" }, { q: "jpg" }),
    createFolder: each(
      { parent: folder, name },
      { parent: folder, name, fromTree: true },
      { parent: path, name: "x" },
    ),
    changeEntry: each(
      { path, name: "x" },
      { path, folder: "" },
      { path, color: "#3B82F6" },
      { path: "open.txt", folder, name },
      { path: folder, folder: "" },
      { path: "Outer", name: "x" },
    ),
    deleteEntry: each({ path }, { path, sha256 }, { path: folder }, { path: "Outer" }),
    listTrash: each({}),
    restore: each({ id: trashId }),
    setPin: each({ path, pin: "0000" }, { path: folder, pin: null }),
    unlock: each({ path, pin: "1234" }),
    endUnlock: each({ grant: ID }),
    headBlob: each({}),
    putChunk: [[sealer.seal(0, Buffer.from("late")), { id: UPLOAD_ID, index: 0 }]],
    getChunk: each({}),
    uploadBatch: each(frame(CONTENT, toBackup("x.jpg")), ...inside.map((target) => frame(CONTENT, target))),
    downloadBatch: each({ files: [{ path, sha256 }] }),
  };
}

/** These say nothing of any one file, or go through `readableCopy`, which is asked below. */
const NOT_MOUNTED_HERE = ["status", "unpair", "thumbnails", "putPoster"];
const ROUTES = Object.entries({ ...JSON_ROUTES, ...BINARY_ROUTES }).filter(
  ([name]) => !NOT_MOUNTED_HERE.includes(name),
);

async function textOf(response: Response) {
  if (response.headers.get("content-type") !== "application/octet-stream") return response.text();
  const sealed = new Uint8Array(await response.arrayBuffer());
  const items = await openFrame(sealer, z.unknown(), sealed);
  return JSON.stringify(items.map(({ meta, bytes }) => [meta, Buffer.from(bytes).toString()]));
}

it("no route gives a name, path or byte of a locked folder, tells what is in it, or changes it", async () => {
  const { phone, tablet, library, files } = await memoryLibrary();
  await phone.put("open", "", "open.txt");
  await phone.put(CONTENT, LOCKED, "hidden.jpg");
  await phone.put("hidden deeper", `${LOCKED}/hidden folder`, "hidden.jpg");
  await phone.put("hidden and deleted", LOCKED, "hidden deleted.jpg");
  await tablet.call("openTransfer", { direction: "down", path: `${LOCKED}/hidden.jpg`, sha256 });
  await tablet.open("late", toFolder(LOCKED, "hidden.jpg", "replace"), UPLOAD_ID);
  await tablet.chunk(Buffer.from("late"), 0, UPLOAD_ID);
  await phone.call("setPin", { path: LOCKED, pin: "1234" });
  tablet.caller.grants.push(await phone.unlock(LOCKED));
  const trashed = await phone.call("deleteEntry", { path: `${LOCKED}/hidden deleted.jpg` });
  expect(await tablet.send("hidden part", toPart("x.mov", "motion", CONTENT))).toEqual({
    outcome: "stored",
    path: null,
  });
  const before = files();
  const app = appFor(library, tablet.caller);

  async function walk(folder, name, trashId) {
    const asked = probes(folder, name, trashId);
    const answers = [];
    for (const [routeName, route] of ROUTES) {
      for (const [input, parameters] of asked[routeName]) {
        const response = await request(app, route, await input, parameters);
        answers.push(`${routeName} ${response.status} ${await textOf(response)}`);
      }
    }
    return answers;
  }

  const forNothing = await walk(LOCKED, "nothing", "none");
  expect(forNothing.join("\n")).not.toMatch(new RegExp(`hidden|${hashes.join("|")}| 5\\d\\d `));
  for (const folder of SPELLINGS) {
    for (const name of ["hidden.jpg", "hidden folder"])
      expect(await walk(folder, name, trashed.id)).toEqual(forNothing);
  }
  expect(files()).toEqual(before);
  expect(await library.readableCopy(tablet.caller, sha256)).toBeNull();
  expect((await tablet.status()).lockedPaths).toEqual([LOCKED]);
});
