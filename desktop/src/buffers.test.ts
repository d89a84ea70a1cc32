import { CHUNK_BYTES } from "@homeward/protocol";
import { expect, test } from "vitest";
import { allocate, discard, drain } from "./buffers";

test("a chunk's buffer is lent again once, however often it is given back", () => {
  const chunk = allocate(CHUNK_BYTES);
  discard(chunk);
  discard(chunk.subarray(10));
  const [first, second] = [allocate(CHUNK_BYTES + 28), allocate(CHUNK_BYTES)];
  expect([first.buffer === chunk.buffer, second.buffer === chunk.buffer]).toEqual([true, false]);
  expect(first).toHaveLength(CHUNK_BYTES + 28);
});

test("a piece is freed only if nothing else shares its memory", () => {
  const target = Buffer.alloc(200_000);
  const [own, shared, pooled] = [Buffer.alloc(100_000, 1), Buffer.alloc(200_000, 2), Buffer.from("pooled")];
  expect(drain(own, target, 0) + drain(shared.subarray(100_000), target, 100_000)).toBe(200_000);
  discard(pooled);
  expect([target[99_999], target[100_000]]).toEqual([1, 2]);
  expect([own.length, shared.length, pooled.toString()]).toEqual([0, 200_000, "pooled"]);
});
