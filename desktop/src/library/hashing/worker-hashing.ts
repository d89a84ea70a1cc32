import { createHash } from "node:crypto";
import { Worker } from "node:worker_threads";
import { builtPath } from "../../built";
import type { Hashing } from "../ports";
import type { HashReply, HashRequest } from "./messages";

const IDLE_MS = 10_000;
/** Below this, asking another thread costs more than the hash. */
const INLINE_BYTES = 64 * 1024;

/** One thread, started on demand and ended when it has been idle for a while. */
class HashThread {
  private worker: Worker | undefined;
  private idleTimer: NodeJS.Timeout | undefined;
  private readonly waiting: ((reply: HashReply) => void)[] = [];
  /** Running hashes, whose state lives in the thread. */
  streams = 0;

  get load(): number {
    return this.waiting.length;
  }

  async ask(request: HashRequest): Promise<string> {
    clearTimeout(this.idleTimer);
    const worker = this.worker ?? this.spawn();
    worker.ref();
    const reply = await new Promise<HashReply>((resolve) => {
      this.waiting.push(resolve);
      worker.postMessage(request);
    });
    if (this.load === 0) {
      worker.unref();
      clearTimeout(this.idleTimer);
      if (this.streams === 0) this.idleTimer = setTimeout(() => void this.close(), IDLE_MS).unref();
    }
    if ("failure" in reply) throw Object.assign(new Error(reply.failure.message), reply.failure);
    return reply.value;
  }

  async close(message = "Hashing was stopped."): Promise<void> {
    const { worker } = this;
    this.worker = undefined;
    clearTimeout(this.idleTimer);
    worker?.removeAllListeners("message");
    for (const resolve of this.waiting.splice(0)) resolve({ failure: { message } });
    await worker?.terminate();
  }

  private spawn(): Worker {
    this.worker = new Worker(builtPath("hash-worker.js"), { execArgv: [] });
    this.worker.on("message", (reply: HashReply) => this.waiting.shift()?.(reply));
    this.worker.on("error", (error) => void this.close(error.message));
    return this.worker;
  }
}

/** What is arriving has a thread of its own, so that reading a large file never holds it up. */
export function workerHashing(fileThreads = 2): Hashing {
  const streaming = new HashThread();
  const readers = Array.from({ length: fileThreads }, () => new HashThread());
  let lastStream = 0;
  return {
    start(path) {
      const stream = ++lastStream;
      streaming.streams++;
      return {
        add: async (range) => void (await streaming.ask({ kind: "add", stream, path, range })),
        digest() {
          streaming.streams--;
          return streaming.ask({ kind: "digest", stream });
        },
      };
    },
    ofFile: (path) =>
      readers.reduce((best, reader) => (reader.load < best.load ? reader : best)).ask({ kind: "file", path }),
    ofWritten: async (path, bytes) =>
      bytes.length <= INLINE_BYTES
        ? createHash("sha256").update(bytes).digest("hex")
        : streaming.ask({ kind: "file", path }),
    close: async () => void (await Promise.all([streaming, ...readers].map((thread) => thread.close()))),
  };
}
