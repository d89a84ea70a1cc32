import { parentPort, Worker } from "node:worker_threads";
import { builtPath } from "./built";

const IDLE_MS = 10_000;

type Reply<Value> = { value: Value } | { failure: { message: string; code?: string } };

/** One worker thread, started on demand and ended when it has been idle for a while. It answers in order. */
export class Thread<Request, Value> {
  /** While above 0, the thread holds state of its caller's, and is not ended. */
  holds = 0;
  private worker: Worker | undefined;
  private idleTimer: NodeJS.Timeout | undefined;
  private readonly waiting: ((reply: Reply<Value>) => void)[] = [];

  constructor(private readonly entry: string) {}

  get load(): number {
    return this.waiting.length;
  }

  async ask(request: Request): Promise<Value> {
    clearTimeout(this.idleTimer);
    const worker = this.worker ?? this.spawn();
    worker.ref();
    const reply = await new Promise<Reply<Value>>((resolve) => {
      worker.postMessage(request);
      this.waiting.push(resolve);
    });
    if (this.load === 0) {
      worker.unref();
      clearTimeout(this.idleTimer);
      if (this.holds === 0) this.idleTimer = setTimeout(() => void this.close(), IDLE_MS).unref();
    }
    if ("failure" in reply) throw Object.assign(new Error(reply.failure.message), reply.failure);
    return reply.value;
  }

  async close(message = "The work was stopped."): Promise<void> {
    const { worker } = this;
    this.worker = undefined;
    clearTimeout(this.idleTimer);
    worker?.removeAllListeners("message");
    for (const resolve of this.waiting.splice(0)) resolve({ failure: { message } });
    await worker?.terminate();
  }

  private spawn(): Worker {
    this.worker = new Worker(builtPath(this.entry), { execArgv: [] });
    this.worker.on("message", (reply: Reply<Value>) => this.waiting.shift()?.(reply));
    this.worker.on("error", (error) => void this.close(error.message));
    return this.worker;
  }
}

/** The other end, in a thread's entry. */
export function answerRequests<Request, Value>(answer: (request: Request) => Value | Promise<Value>): void {
  let last = Promise.resolve();
  parentPort?.on("message", (request: Request) => {
    last = last
      .then(() => answer(request))
      .then(
        (value): Reply<Value> => ({ value }),
        ({ message, code }: NodeJS.ErrnoException) => ({ failure: { message, code } }),
      )
      .then((reply) => parentPort?.postMessage(reply));
  });
}
