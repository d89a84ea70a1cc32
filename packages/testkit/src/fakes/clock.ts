import { setImmediate } from "node:timers/promises";
import type { Clock } from "@homeward/engine";

const HOUR = 3_600_000;

/** Time that moves only when a test moves it. */
export class FakeClock implements Clock {
  #now: number;
  readonly #timers = new Set<{ at: number; run(): void }>();

  constructor(start = Date.parse("2026-07-15T12:00:00Z")) {
    this.#now = start;
  }

  now = () => this.#now;

  after = (ms: number, run: () => void) => {
    const timer = { at: this.#now + Math.max(0, ms), run };
    this.#timers.add(timer);
    return () => void this.#timers.delete(timer);
  };

  get pendingTimers(): number {
    return this.#timers.size;
  }

  /** Runs the timers that fall due, in order, and lets promises settle after each. */
  async advance(ms = 0): Promise<void> {
    const end = this.#now + ms;
    await setImmediate();
    while (this.#runNext(end)) await setImmediate();
    this.#now = Math.max(this.#now, end);
  }

  /** Moves time on until `condition` holds, and throws if `limitMs` passes first. */
  async until(condition: () => unknown, limitMs = HOUR): Promise<void> {
    const end = this.#now + limitMs;
    await setImmediate();
    while (!(await condition())) {
      if (!this.#runNext(end))
        throw new Error(`Still waiting after ${limitMs} ms of fake time: ${condition}`);
      await setImmediate();
    }
  }

  /** Awaits work that needs time to pass. */
  async finish<T>(work: Promise<T>, limitMs = HOUR): Promise<T> {
    let settled = false;
    const note = () => {
      settled = true;
    };
    work.then(note, note);
    await this.until(() => settled, limitMs);
    return work;
  }

  /** Sets the time without running a timer early or late, as when the user changes the date. */
  jump(ms: number): void {
    this.#now += ms;
    for (const timer of this.#timers) timer.at += ms;
  }

  #runNext(end: number): boolean {
    const [next] = [...this.#timers].sort((a, b) => a.at - b.at);
    if (!next || next.at > end) return false;
    this.#timers.delete(next);
    this.#now = Math.max(this.#now, next.at);
    next.run();
    return true;
  }
}
