import { join } from "node:path";
import { hashOf, seededBytes } from "@homeward/testkit/bytes";
import { expect, onTestFinished, test } from "vitest";
import { scratchFolder } from "../test/scratch";
import { Thread } from "./thread";

function start(entry) {
  const thread = new Thread(entry);
  onTestFinished(() => thread.close());
  return thread;
}

test("each of many requests gets its own answer, and one that fails fails alone, with its code", async () => {
  const thread = start("disk-worker.js");
  const folder = scratchFolder({ 7: "taken" });
  // The long writes are answered after shorter ones that were asked for later.
  const sizes = Array.from({ length: 40 }, (_, index) => (index % 10 === 0 ? 2 ** 21 : 0) + index);
  const outcomes = await Promise.allSettled(
    sizes.map((size, name) =>
      thread.ask({ kind: "create", path: join(folder, `${name}`), bytes: new Uint8Array(size) }),
    ),
  );
  expect(outcomes.map(({ value, reason }) => value?.size ?? reason.code)).toEqual(sizes.with(7, "EEXIST"));
  expect(thread.load).toBe(0);
});

test("closing fails what is waiting, and the next request starts another thread", async () => {
  const thread = start("hash-worker.js");
  const bytes = seededBytes(100);
  const stopped = expect(thread.ask({ kind: "bytes", bytes })).rejects.toThrow("stopped");
  await thread.close();
  await stopped;
  expect(await thread.ask({ kind: "bytes", bytes })).toBe(hashOf(bytes));
});
