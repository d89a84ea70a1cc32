import { WINDOW_CHUNKS } from "@homeward/protocol";
import type { Clock } from "../ports";

/** The window is sized so that a request takes about this long at most, however slow the link. */
const REQUEST_TARGET_MS = 4000;

export interface Slot {
  /** @param moved whether the slot carried content, and so says something of the link's speed. */
  release(moved?: boolean): void;
}

/**
 * The window that all transfers share. A slot is leave to hold one chunk or batch in memory and in flight.
 * It starts at one slot and grows with throughput; the lowest rank is served first.
 */
export class Slots {
  private size = 1;
  private taken = 0;
  private readonly waiting: { rank(): number; grant(slot: Slot): void }[] = [];

  constructor(private readonly clock: Clock) {}

  /** @param rank is read each time a slot comes free. */
  acquire(rank: () => number): Promise<Slot> {
    return new Promise((grant) => {
      this.waiting.push({ rank, grant });
      this.serve();
    });
  }

  /** For a link of which nothing is known. */
  reset(): void {
    this.size = 1;
  }

  private serve(): void {
    while (this.taken < this.size && this.waiting.length > 0) {
      const first = this.waiting.reduce((best, other) => (other.rank() < best.rank() ? other : best));
      this.waiting.splice(this.waiting.indexOf(first), 1);
      first.grant(this.take());
    }
  }

  private take(): Slot {
    this.taken++;
    const takenAt = this.clock.now();
    const sizeThen = this.size;
    let released = false;
    return {
      release: (moved) => {
        if (released) return;
        released = true;
        this.taken--;
        if (moved) {
          const fitting = Math.round(
            (sizeThen * REQUEST_TARGET_MS) / Math.max(1, this.clock.now() - takenAt),
          );
          this.size = Math.min(WINDOW_CHUNKS, Math.max(2, fitting));
        }
        // Not at once: the file that gave the slot back gets to ask for its next chunk first.
        void Promise.resolve().then(() => this.serve());
      },
    };
  }
}
