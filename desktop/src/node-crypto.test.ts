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
