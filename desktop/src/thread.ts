import { parentPort, Worker } from "node:worker_threads";
import { builtPath } from "./built";

const IDLE_MS = 2000;
/** A thread with more to do holds its replies back for this long, and sends them together. */
const GATHER_MS = 1;

type Outcome<Value> = { value: Value } | { failure: { message: string; code?: string } };
type Numbered<T> = [id: number, T];

/**
 * One worker thread, started on demand and ended when it has been idle for a while. It begins requests in order.
 * Those of one turn of the event loop share a message, which costs more than the work on a small file.
 */
export class Thread<Request, Value> {
  /** While above 0, the thread holds state of its caller's, and is not ended. */
  holds = 0;
  private worker: Worker | undefined;
  private idleTimer: NodeJS.Timeout | undefined;
  private lastId = 0;
  private readonly unsent: Numbered<Request>[] = [];
  private readonly waiting = new Map<number, (outcome: Outcome<Value>) => void>();

  constructor(private readonly entry: string) {}

  get load(): number {
    return this.waiting.size;
  }

  async ask(request: Request): Promise<Value> {
    const outcome = await new Promise<Outcome<Value>>((resolve) => {
      this.waiting.set(++this.lastId, resolve);
      if (this.unsent.push([this.lastId, request]) === 1) process.nextTick(() => this.send());
    });
    if ("failure" in outcome) throw Object.assign(new Error(outcome.failure.message), outcome.failure);
    return outcome.value;
  }

  /** Starts it ahead of a request that is sure to come. */
  prepare(): void {
    if (this.worker) return;
    this.spawn();
    this.rest();
  }

  async close(message = "The work was stopped."): Promise<void> {
    const { worker } = this;
    this.worker = undefined;
    clearTimeout(this.idleTimer);
    worker?.removeAllListeners("message");
    this.unsent.length = 0;
    for (const resolve of this.waiting.values()) resolve({ failure: { message } });
    this.waiting.clear();
    await worker?.terminate();
  }

  private send(): void {
    if (this.unsent.length === 0) return;
    clearTimeout(this.idleTimer);
    try {
      const worker = this.worker ?? this.spawn();
      worker.ref();
      worker.postMessage(this.unsent.splice(0));
    } catch (error) {
      void this.close(String(error));
    }
  }

  private rest(): void {
    this.worker?.unref();
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(() => this.holds === 0 && this.close(), IDLE_MS).unref();
  }

  private spawn(): Worker {
    this.worker = new Worker(builtPath(this.entry), {
      execArgv: [],
      resourceLimits: { maxYoungGenerationSizeMb: 3 },
    });
    this.worker.on("message", (replies: Numbered<Outcome<Value>>[]) => {
      for (const [id, outcome] of replies) {
        this.waiting.get(id)?.(outcome);
        this.waiting.delete(id);
      }
      if (this.load === 0) this.rest();
    });
    this.worker.on("error", (error) => void this.close(error.message));
    return this.worker;
  }
}

/** The other end, in a thread's entry. An answer that waits holds up no other. */
export function answerRequests<Request, Value>(answer: (request: Request) => Value | Promise<Value>): void {
  const replies: Numbered<Outcome<Value>>[] = [];
  let sentAt = 0;

  function send(): void {
    sentAt = performance.now();
    if (replies.length > 0) parentPort?.postMessage(replies.splice(0));
  }

  async function serve([id, request]: Numbered<Request>): Promise<void> {
    try {
      replies.push([id, { value: await answer(request) }]);
    } catch (error) {
      const { message, code } = error as NodeJS.ErrnoException;
      replies.push([id, { failure: { message, code } }]);
    }
    if (performance.now() - sentAt >= GATHER_MS) send();
    else if (replies.length === 1) setImmediate(send);
  }

  parentPort?.on("message", async (requests: Numbered<Request>[]) => {
    for (const request of requests) {
      void serve(request);
      // Lets an answer that is ready leave before the next request is begun.
      await Promise.resolve();
    }
  });
}
