import { forThread } from "../../buffers";
import { Thread } from "../../thread";
import type { Hashing } from "../ports";
import type { HashRequest } from "./messages";

const hashThread = () => new Thread<HashRequest, string>("hash-worker.js");

/** What is arriving has a thread of its own, so that reading a large file never holds it up. */
export function workerHashing(fileThreads = 2): Hashing & { prepare(): void } {
  const streaming = hashThread();
  const readers = Array.from({ length: fileThreads }, () => hashThread());
  let lastStream = 0;
  return {
    start(path) {
      const stream = ++lastStream;
      streaming.holds++;
      return {
        add: async (range) => void (await streaming.ask({ kind: "add", stream, path, range })),
        digest() {
          streaming.holds--;
          return streaming.ask({ kind: "digest", stream });
        },
      };
    },
    ofFile: (path) =>
      readers.reduce((best, reader) => (reader.load < best.load ? reader : best)).ask({ kind: "file", path }),
    ofBytes: (bytes) => streaming.ask({ kind: "bytes", bytes: forThread(bytes) }),
    prepare: () => readers.forEach((reader) => void reader.prepare()),
    close: async () => void (await Promise.all([streaming, ...readers].map((thread) => thread.close()))),
  };
}
