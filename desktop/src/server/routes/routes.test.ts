import {
  BatchResults,
  BINARY_ROUTES,
  ErrorBody,
  encodeJson,
  JSON_ROUTES,
  MAX_JSON_BYTES,
  MAX_SEALED_CHUNK_BYTES,
  sealFrame,
} from "@homeward/protocol";
import { hashOf } from "@homeward/testkit/bytes";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { ID, memoryLibrary, realLibrary, toFolder } from "../../../test/library";
import { appFor, request, sealer } from "../../../test/library-app";

const mostly = (usual, odd) => fc.oneof({ weight: 12, arbitrary: usual }, { weight: 1, arbitrary: odd });
const junk = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: "binary" }), fc.constant(undefined));
const loose = (shape) =>
  fc.record(Object.fromEntries(Object.entries(shape).map(([key, value]) => [key, mostly(value, junk)])));
const perhaps = (value) => fc.option(value, { nil: undefined, freq: 2 });

const oddName = fc.constantFrom(
  "",
  ".",
  "..",
  ".homeward",
  "con",
  "a\\..\\b",
  "x\0",
  "\ud800",
  "图".repeat(255),
  "x.edited.jpg",
  ".jpg",
);
const name = mostly(
  fc.constantFrom("a", "A", "b", "a.jpg", "a.mov", "Photos"),
  fc.oneof(oddName, fc.string({ unit: "binary" })),
);
const path = mostly(fc.array(name, { maxLength: 2 }), fc.array(name, { minLength: 99, maxLength: 102 })).map(
  (names) => names.join("/"),
);
const content = fc.constantFrom("", "one", "two", "six");
const hash = content.map(hashOf);
const time = fc.constantFrom(
  "2025-12-30T23:04:00Z",
  "0000-01-01T00:00:00Z",
  "9999-12-31T23:59:59-23:59",
  "1969-12-31T23:59:59.5+01:00",
);
const count = mostly(fc.nat(3), fc.constantFrom(-1, 0.5, 2 ** 53 - 1, 1e300));
const pin = fc.constantFrom("1234", "1234", "0000");
const target = fc.oneof(
  fc.record({
    kind: fc.constant("file"),
    folder: path,
    name,
    modifiedAt: time,
    onClash: fc.constantFrom("keepBoth", "replace"),
  }),
  fc.record({
    kind: fc.constant("backup"),
    name,
    role: fc.constantFrom("original", "original", "edit", "motion", "raw"),
    original: perhaps(hash),
    takenAt: time,
    width: count,
    height: count,
    durationSec: count,
  }),
);
const upload = fc
  .tuple(content, target)
  .map(([text, to]) => ({ sha256: hashOf(text), sizeBytes: text.length, target: to, text }));
const few = (item) => fc.array(item, { maxLength: 4 });
const hashes = loose({ hashes: few(hash) });
const feed = loose({ since: count, limit: count });
const nothing = fc.constant({});

const INPUTS = {
  lookUp: hashes,
  verify: hashes,
  findMark: loose({ mark: fc.constant(ID) }),
  revive: hashes,
  blobChanges: feed,
  listMedia: feed,
  openTransfer: fc.oneof(
    upload.map((file) => ({ direction: "up", ...file })),
    loose({ direction: fc.constantFrom("up", "down"), path, sha256: hash, sizeBytes: fc.nat(1e6), target }),
  ),
  getTransfer: nothing,
  completeTransfer: nothing,
  closeTransfer: nothing,
  copyBatch: loose({ files: few(upload) }),
  listFiles: loose({ path, after: fc.constantFrom("0/", "1/a", "x"), limit: count }),
  getEntry: loose({ path }),
  search: loose({ q: name }),
  createFolder: loose({
    parent: path,
    name,
    color: fc.constantFrom(null, "#3B82F6"),
    fromTree: fc.boolean(),
  }),
  changeEntry: loose({ path, name: perhaps(name), folder: perhaps(path), color: perhaps(fc.constant(null)) }),
  deleteEntry: loose({ path }),
  listTrash: nothing,
  restore: loose({ id: fc.oneof(name, fc.constant("latest")) }),
  setPin: loose({ path, pin: fc.option(pin, { freq: 2 }), currentPin: perhaps(pin) }),
  unlock: loose({ path, pin }),
  endUnlock: loose({ grant: fc.constant(ID) }),
  headBlob: nothing,
  putChunk: content,
  getChunk: nothing,
  uploadBatch: few(upload),
  downloadBatch: loose({ files: few(loose({ path, sha256: hash })) }),
};
const ROUTES = { ...JSON_ROUTES, ...BINARY_ROUTES };
const segment = (usual) => mostly(usual, fc.stringMatching(/^[\w%-]{1,40}$/));
const anyRequest = fc.oneof(
  ...Object.entries(INPUTS).map(([route, input]) =>
    fc.record({
      route: fc.constant(route),
      input,
      garbage: mostly(fc.constant(null), fc.uint8Array()),
      parameters: fc.record({
        id: segment(fc.constant(ID)),
        index: segment(fc.constant(0)),
        sha256: segment(hash),
      }),
    }),
  ),
);

async function bodyOf({ route, input, garbage }, library) {
  const isSealed = route === "putChunk" || route === "uploadBatch";
  if (garbage && !["GET", "HEAD", "DELETE"].includes(ROUTES[route].method)) {
    return isSealed && garbage.length % 2 ? sealer.seal(0, garbage) : garbage;
  }
  if (route === "putChunk") return sealer.seal(0, Buffer.from(input));
  if (route === "uploadBatch")
    return sealFrame(
      sealer,
      input.map((meta) => ({ meta, bytes: Buffer.from(meta.text) })),
    );
  return input.id === "latest" ? { id: (await library.listTrash())[0]?.id } : input;
}

describe("the routes", () => {
  it("cover the protocol", () => {
    expect(Object.keys(ROUTES).filter((route) => !(route in INPUTS))).toEqual([
      "status",
      "unpair",
      "thumbnails",
      "putPoster",
    ]);
  });

  it.each([
    ["in memory", memoryLibrary, 25],
    ["on the real disk", realLibrary, 2],
  ])("answer any run of requests %s with a valid reply or a clear 4xx", async (_, open, numRuns) => {
    const run = async (requests) => {
      const { library, phone } = await open();
      const app = appFor(library, phone.caller);
      for (const sent of requests) {
        const route = ROUTES[sent.route];
        const response = await request(app, route, await bodyOf(sent, library), sent.parameters);
        const isJson = route.method !== "HEAD" && response.headers.get("content-type") === "application/json";
        const reply = isJson ? await response.json() : null;
        expect(response.status, JSON.stringify(reply)).toBeLessThan(500);
        expect(JSON.stringify(reply)).not.toContain('"code":"internal"');
        const schema = response.ok ? (sent.route === "uploadBatch" ? BatchResults : route.reply) : ErrorBody;
        if (isJson) schema?.parse(reply);
        if (reply?.grant) phone.caller.grants.push(reply.grant);
      }
      // The index has kept step with the disk: a scan finds nothing to change.
      const { cursor } = await phone.status();
      await library.rescan();
      expect([(await phone.status()).cursor, (await library.check()).damaged]).toEqual([cursor, []]);
      await library.close();
    };
    await fc.assert(fc.asyncProperty(fc.array(anyRequest, { minLength: 150, maxLength: 150 }), run), {
      seed: 7,
      numRuns,
      endOnFailure: true,
    });
  });

  it("refuse oversized bodies and a chunk sealed for another index", async () => {
    const { library, phone } = await memoryLibrary();
    const app = appFor(library, phone.caller);
    await phone.open("abc", toFolder("", "a"));
    const chunk = (body) => request(app, BINARY_ROUTES.putChunk, body, { id: ID, index: 0 });
    const responses = await Promise.all([
      request(app, JSON_ROUTES.lookUp, encodeJson("x".repeat(MAX_JSON_BYTES))),
      chunk(new Uint8Array(MAX_SEALED_CHUNK_BYTES + 1)),
      chunk(await sealer.seal(1, Buffer.from("abc"))),
    ]);
    const codes = await Promise.all(responses.map(async (response) => (await response.json()).code));
    expect(codes).toEqual(["too_large", "too_large", "chunk_corrupt"]);
  });
});
