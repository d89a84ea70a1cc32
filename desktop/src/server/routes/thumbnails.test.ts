import { readdirSync } from "node:fs";
import { join, relative } from "node:path";
import {
  BINARY_ROUTES,
  CHUNK_BYTES,
  ErrorBody,
  encodeJson,
  MAX_JSON_BYTES,
  MAX_SEALED_CHUNK_BYTES,
  MAX_THUMBNAILS,
  openFrame,
  ThumbnailMeta,
} from "@homeward/protocol";
import { hashOf } from "@homeward/testkit/bytes";
import fc from "fast-check";
import sharp from "sharp";
import { describe, expect, it, onTestFinished } from "vitest";
import { realLibrary } from "../../../test/library";
import { appFor, request, sealer } from "../../../test/library-app";
import { openThumbnails } from "../../library/thumbnails";
import { mountThumbnailRoutes } from "./thumbnails";

const PHOTO = await sharp({ create: { width: 64, height: 48, channels: 3, background: "red" } })
  .jpeg()
  .toBuffer();
const FILES = { "a.jpg": PHOTO, "broken.jpg": "broken", "a.mov": "one", "b.mp4": "two", "a.txt": "text" };
const VIDEOS = [FILES["a.mov"], FILES["b.mp4"]].map(hashOf);
const HELD = Object.values(FILES).map(hashOf);

const mostly = (usual, odd) => fc.oneof({ weight: 4, arbitrary: usual }, { weight: 1, arbitrary: odd });
const junk = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.constant(undefined));
const hash = mostly(fc.constantFrom(...HELD), fc.string().map(hashOf));
const oddHash = fc.oneof(
  fc.string({ unit: "binary", minLength: 3 }),
  fc
    .constantFrom(...VIDEOS)
    .chain((held) =>
      fc.constantFrom(
        held.toUpperCase(),
        held.slice(1),
        `${held}\n`,
        `${held}\0`,
        `../../${held}`,
        `${held}/..`,
      ),
    ),
);
const hashes = fc.oneof(
  fc.array(mostly(hash, mostly(hash, fc.oneof(oddHash, junk))), { maxLength: 4 }),
  fc.array(hash, { minLength: MAX_THUMBNAILS - 1, maxLength: MAX_THUMBNAILS + 1 }),
);
const size = mostly(
  fc.constantFrom("thumbnail", "preview"),
  fc.oneof(fc.constantFrom("poster", "undecodable", "../a", "__proto__"), junk),
);
const jpegOfLength = (length) => Buffer.concat([PHOTO], length);
const poster = fc.oneof(
  fc.constant(PHOTO),
  fc.nat(PHOTO.length).map(jpegOfLength),
  fc.uint8Array().map((rest) => Uint8Array.of(0xff, 0xd8, ...rest)),
  mostly(fc.uint8Array(), fc.constantFrom(CHUNK_BYTES, MAX_SEALED_CHUNK_BYTES + 1).map(jpegOfLength)),
);

const WRAPPINGS = {
  plain: (bytes) => bytes,
  sealed: (bytes) => sealer.seal(0, bytes),
  sealedForAnotherIndex: (bytes) => sealer.seal(1, bytes),
  cutShort: async (bytes) => (await sealer.seal(0, bytes)).subarray(0, -1),
};
const wrapping = (usual) => mostly(fc.constant(usual), fc.constantFrom(...Object.keys(WRAPPINGS)));

const anyRequest = fc.oneof(
  fc.record({
    route: fc.constant("thumbnails"),
    bytes: mostly(
      fc.record({ hashes: mostly(hashes, junk), size }).map(encodeJson),
      fc.oneof(
        fc.uint8Array(),
        fc.jsonValue().map(encodeJson),
        fc.constant(MAX_JSON_BYTES + 1).map((length) => new Uint8Array(length)),
      ),
    ),
    wrap: wrapping("plain"),
  }),
  fc.record({
    route: fc.constant("putPoster"),
    sha256: mostly(hash, oddHash),
    bytes: poster,
    wrap: wrapping("sealed"),
  }),
);

/** Gives the states or the error code that the reply holds. */
async function checkReply({ route, bytes }, response) {
  if (!response.ok) {
    const { code, message } = ErrorBody.parse(await response.json());
    expect(String(response.status), message).toMatch(/^4/);
    expect(code).not.toBe("internal");
    return [code];
  }
  if (route === "putPoster") {
    expect(await response.json()).toEqual({});
    return ["accepted"];
  }
  const items = await openFrame(sealer, ThumbnailMeta, new Uint8Array(await response.arrayBuffer()));
  expect(items.map(({ meta }) => meta.sha256)).toEqual(JSON.parse(Buffer.from(bytes).toString()).hashes);
  for (const { meta, bytes: jpeg } of items) {
    if (!HELD.includes(meta.sha256)) expect(meta.state).toBe("none");
    if (meta.state === "ready") expect((await sharp(jpeg).metadata()).format).toBe("jpeg");
    else expect(jpeg).toHaveLength(0);
  }
  return items.map(({ meta }) => meta.state);
}

const allFilesIn = (root) =>
  readdirSync(root, { recursive: true, withFileTypes: true })
    .filter((entry) => !entry.isDirectory())
    .map((entry) => relative(root, join(entry.parentPath, entry.name)));

describe("the thumbnail routes", () => {
  it("answer any request with a valid reply or a clear 4xx, and write only pictures of what is held", async () => {
    const { library, phone, outside } = await realLibrary();
    for (const [name, content] of Object.entries(FILES)) await phone.put(content, "", name);
    const before = allFilesIn(outside);
    const errors = [];
    const thumbnails = openThumbnails({ library, onError: (error) => errors.push(error) });
    onTestFinished(() => thumbnails.close());
    const app = appFor(library, phone.caller);
    mountThumbnailRoutes(app, thumbnails);
    const send = async (sent) => {
      const body = await WRAPPINGS[sent.wrap](sent.bytes);
      return checkReply(sent, await request(app, BINARY_ROUTES[sent.route], body, sent));
    };
    // One picture is made beforehand, so that what the run meets does not hang on the renderer's pace.
    const first = {
      route: "thumbnails",
      wrap: "plain",
      bytes: encodeJson({ hashes: [hashOf(PHOTO)], size: "thumbnail" }),
    };
    await expect.poll(() => send(first), { timeout: 30_000 }).toEqual(["ready"]);

    const met = new Set();
    const run = async (requests) => {
      for (const outcome of (await Promise.all(requests.map(send))).flat()) met.add(outcome);
    };
    await fc.assert(fc.asyncProperty(fc.array(anyRequest, { minLength: 1, maxLength: 4 }), run), {
      seed: 7,
      numRuns: 300,
      endOnFailure: true,
    });
    await thumbnails.close();

    expect(errors).toEqual([]);
    expect([...met].sort()).toEqual([
      "accepted",
      "bad_request",
      "chunk_corrupt",
      "none",
      "pending",
      "ready",
      "too_large",
    ]);
    const added = allFilesIn(outside).filter((path) => !before.includes(path));
    const picture = new RegExp(
      `^Homeward/\\.homeward/thumbnails/[0-9a-f]{2}/(${HELD.join("|")})\\.v1\\.[a-z]+$`,
    );
    expect(added.filter((path) => !picture.test(path))).toEqual([]);
    expect(
      added
        .filter((path) => path.endsWith(".poster"))
        .map((path) => picture.exec(path)[1])
        .sort(),
    ).toEqual(VIDEOS.toSorted());
  });
});
