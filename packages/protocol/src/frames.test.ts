import * as crypto from "node:crypto";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import * as z from "zod";
import {
  CHUNK_BYTES,
  chunkCount,
  chunkRange,
  createSealer,
  decodeFrame,
  encodeFrame,
  HomewardError,
  MAX_BATCH_FILES,
  nodeStyleCrypto,
  openFrame,
  sealFrame,
} from "./index";

fc.configureGlobal({ seed: 20270106, numRuns: 200 });
const key = Buffer.alloc(32, 7);
const sealer = createSealer(nodeStyleCrypto(crypto), key);
const corrupt = { code: "chunk_corrupt" };

describe("chunks", () => {
  test("on the wire a chunk is nonce, ciphertext and tag, with its index as 8 big-endian bytes of additional data", async () => {
    const plain = crypto.randomBytes(200_000);
    const sealed = await sealer.seal(2 ** 32 + 5, plain);
    const decipher = crypto.createDecipheriv("aes-256-gcm", key, sealed.subarray(0, 12));
    decipher.setAAD(Buffer.from("0000000100000005", "hex")).setAuthTag(sealed.subarray(-16));
    expect(Buffer.concat([decipher.update(sealed.subarray(12, -16)), decipher.final()]).equals(plain)).toBe(
      true,
    );
    expect((await sealer.seal(2 ** 32 + 5, plain)).subarray(0, 12)).not.toEqual(sealed.subarray(0, 12));
  });

  test("any flipped bit, cut, other index or other key fails the tag", () =>
    fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 300 }), fc.nat(), fc.nat(), async (plain, index, spot) => {
        const sealed = await sealer.seal(index, plain);
        expect(await sealer.open(index, sealed)).toEqual(plain);
        const flipped = sealed.slice();
        flipped[spot % sealed.length] ^= 1 << (spot % 8);
        await expect(sealer.open(index, flipped)).rejects.toMatchObject(corrupt);
        await expect(sealer.open(index, sealed.subarray(0, spot % sealed.length))).rejects.toMatchObject(
          corrupt,
        );
        await expect(sealer.open(index + 1, sealed)).rejects.toMatchObject(corrupt);
        const stranger = createSealer(nodeStyleCrypto(crypto), Buffer.alloc(32, 8));
        await expect(stranger.open(index, sealed)).rejects.toMatchObject(corrupt);
      }),
    ));

  test("a file's chunks cover it exactly, past 4 GiB too", () =>
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 2 ** 40 }), (size) => {
        const count = chunkCount(size);
        const last = chunkRange(size, count - 1);
        expect(last.offset + last.length).toBe(size);
        expect(last.length > 0 && last.length <= CHUNK_BYTES).toBe(true);
        for (const index of [-1, count, 0.5, Number.NaN])
          expect(() => chunkRange(size, index)).toThrow(HomewardError);
      }),
    ));
});

describe("frames", () => {
  const items = fc.array(fc.record({ meta: fc.string({ unit: "grapheme" }), bytes: fc.uint8Array() }));

  test("what is packed comes back", () =>
    fc.assert(
      fc.asyncProperty(items, async (files) => {
        expect(await openFrame(sealer, z.string(), await sealFrame(sealer, files))).toEqual(files);
      }),
    ));

  test("a frame that is cut short or padded is refused", () =>
    fc.assert(
      fc.property(items, fc.nat(), (files, spot) => {
        const frame = Buffer.concat(encodeFrame(files));
        for (const bad of [frame.subarray(0, spot % frame.length), Buffer.concat([frame, Buffer.of(0)])]) {
          expect(() => decodeFrame(z.string(), bad)).toThrow(expect.objectContaining({ status: 400 }));
        }
      }),
    ));

  test("any bytes or header give files inside the frame or a clear refusal", () => {
    const withHeader = (json, rest) => {
      const header = Buffer.from(JSON.stringify(json));
      return Buffer.concat([Buffer.of(0, 0, header.length >> 8, header.length & 255), header, rest]);
    };
    const header = fc.oneof(
      fc.jsonValue(),
      fc.array(fc.record({ meta: fc.string(), length: fc.integer({ min: -9, max: 9 }) })),
    );
    const frames = fc.oneof(
      fc.uint8Array(),
      fc.tuple(header, fc.uint8Array()).map((pair) => withHeader(...pair)),
    );
    fc.assert(
      fc.property(frames, (frame) => {
        try {
          return (
            decodeFrame(z.string(), frame).reduce((sum, item) => sum + item.bytes.length, 0) <= frame.length
          );
        } catch (error) {
          return error instanceof HomewardError && error.code === "bad_request";
        }
      }),
      { numRuns: 2000 },
    );
  });

  test("a batch past its limits is not packed", () => {
    const tooLarge = expect.objectContaining({ code: "too_large" });
    const file = (length) => ({ meta: "", bytes: new Uint8Array(length) });
    expect(() => encodeFrame(Array(MAX_BATCH_FILES + 1).fill(file(0)))).toThrow(tooLarge);
    expect(() => encodeFrame([file(CHUNK_BYTES), file(1)])).toThrow(tooLarge);
  });
});
