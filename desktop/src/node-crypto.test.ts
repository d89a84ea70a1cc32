import { CHUNK_BYTES, createSealer } from "@homeward/protocol";
import { hashOf, seededBytes, testCrypto } from "@homeward/testkit/bytes";
import { expect, test } from "vitest";
import { allocate } from "./buffers";
import { nodeCrypto } from "./node-crypto";

const key = seededBytes(32);
const [threaded, plain] = [nodeCrypto, testCrypto].map((crypto) => createSealer(crypto, key));
const shared = (bytes) => allocate(bytes.length).fill(bytes);

test("chunks sealed and opened side by side on the thread agree with the plain cipher", async () => {
  const sizes = [0, 10, 2 ** 20 - 1, 2 ** 20, 2 ** 20 + 5, ...Array(7).fill(CHUNK_BYTES)];
  await Promise.all(
    sizes.map(async (size, index) => {
      const bytes = seededBytes(size, index);
      const sealed = await threaded.seal(index, size > 0 ? shared(bytes) : bytes);
      expect(hashOf(await plain.open(index, sealed))).toBe(hashOf(bytes));
      expect(hashOf(await threaded.open(index, shared(await plain.seal(index, bytes))))).toBe(hashOf(bytes));
      await expect(threaded.open(index + 1, sealed)).rejects.toMatchObject({ code: "chunk_corrupt" });
    }),
  );
});

test("a frame of small and shared pieces is sealed whole, and the pieces stay as they were", async () => {
  const originals = [4, 0, 70_001, 2 ** 20, 333, 2 ** 19, 63_488].map((size, index) =>
    seededBytes(size, index),
  );
  for (let round = 0; round < 6; round++) {
    const pieces = originals.map((bytes) => (bytes.length < 2 ** 20 ? Buffer.from(bytes) : shared(bytes)));
    const opened = await plain.open(0, await threaded.seal(0, ...pieces));
    expect([opened, Buffer.concat(pieces)].map(hashOf)).toEqual(
      Array(2).fill(hashOf(Buffer.concat(originals))),
    );
  }
});
