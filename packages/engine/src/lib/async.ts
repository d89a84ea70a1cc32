import type { Clock } from "../ports";
import { onAbort } from "./abort";

/** Resolves after `ms`, or as soon as `signal` is aborted. */
export function sleep(clock: Clock, ms: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const cancel = clock.after(ms, () => {
      stopListening();
      resolve();
    });
    const stopListening = onAbort(signal, () => {
      cancel();
      resolve();
    });
  });
}

/**
 * Runs `work` one at a time. Calls made during a run share one further run,
 * so each caller's promise is of a run that began after the call.
 */
export function coalesce<T>(work: () => Promise<T>): () => Promise<T> {
  let last: Promise<unknown> = Promise.resolve();
  let waiting: Promise<T> | null = null;
  const begin = () => {
    waiting = null;
    return work();
  };
  return () => {
    waiting ??= last.then(begin, begin);
    last = waiting;
    return waiting;
  };
}

/** Runs `work` on each item, `limit` at a time. After a failure it starts no more, and lets the others end. */
export async function forEachLimited<T>(
  items: readonly T[],
  limit: number,
  work: (item: T) => Promise<void>,
  shouldStop: () => boolean = () => false,
): Promise<void> {
  const errors: unknown[] = [];
  let next = 0;
  const lane = async () => {
    while (next < items.length && errors.length === 0 && !shouldStop()) {
      await work(items[next++] as T).catch((error) => errors.push(error));
    }
  };
  await Promise.all(Array.from({ length: Math.min(limit, items.length) }, lane));
  if (errors.length > 0) throw errors[0];
}

/** Results wait for others to be saved with, as a save costs more than a small file's hash. Each wait is longer. */
const GATHER_MS = { first: 25, longest: 200 };

interface Steps<T, Result> {
  clock: Clock;
  produce(item: T): Promise<Result>;
  save(results: Result[]): Promise<void>;
  shouldStop(): boolean;
}

/** As `forEachLimited`, saving the first result at once and the others in groups as they come. */
export async function produceAndSave<T, Result>(
  items: readonly T[],
  limit: number,
  steps: Steps<T, Result>,
): Promise<void> {
  const unsaved: Result[] = [];
  const errors: unknown[] = [];
  let savedAt = -Infinity;
  let gatherMs = GATHER_MS.first / 2;
  const save = coalesce(async () => {
    gathering.clear();
    savedAt = steps.clock.now();
    gatherMs = Math.min(GATHER_MS.longest, gatherMs * 2);
    if (unsaved.length > 0) await steps.save(unsaved.splice(0)).catch((error) => errors.push(error));
  });
  const gathering = new Alarm(steps.clock, save);
  const produce = async (item: T) => {
    unsaved.push(await steps.produce(item));
    if (Math.abs(steps.clock.now() - savedAt) >= gatherMs) void save();
    else gathering.ensure(gatherMs);
  };
  await forEachLimited(items, limit, produce, () => errors.length > 0 || steps.shouldStop()).finally(save);
  if (errors.length > 0) throw errors[0];
}

export function inGroupsOf<T>(size: number, items: readonly T[]): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, i) =>
    items.slice(i * size, (i + 1) * size),
  );
}

/** One timer that is set again and again. */
export class Alarm {
  private cancel: (() => void) | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly ring: () => void,
  ) {}

  set(ms: number): void {
    this.clear();
    this.cancel = this.clock.after(Math.max(0, ms), () => {
      this.cancel = null;
      this.ring();
    });
  }

  /** Keeps an earlier setting. */
  ensure(ms: number): void {
    if (!this.cancel) this.set(ms);
  }

  clear(): void {
    this.cancel?.();
    this.cancel = null;
  }
}

/** Counts promises under way. */
export class Pending {
  private count = 0;
  private waiters: (() => void)[] = [];

  track<T>(work: Promise<T>): Promise<T> {
    this.count++;
    return work.finally(() => {
      if (--this.count === 0) for (const wake of this.waiters.splice(0)) wake();
    });
  }

  async idle(): Promise<void> {
    while (this.count > 0) await new Promise<void>((wake) => this.waiters.push(wake));
  }
}
