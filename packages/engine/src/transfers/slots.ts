import { WINDOW_CHUNKS } from "@homeward/protocol";
import type { Clock } from "../ports";

/** Enough to keep the link busy while one chunk is read and another is written. */
const FEWEST = 3;
/**
 * The window is sized so that a request takes about this long. More at once would only queue in the network,
 * where they cause losses, hold up browsing, and are all sent again after a crash.
 */
const REQUEST_TARGET_MS = 400;
/** Allowed for each file of a batch, since time spent flushing is no time on the link. */
const FLUSH_MS = 5;

export interface Slot {
  /** @param files how many files' content the slot carried. With none, it says nothing of the link's speed. */
  release(files?: number): void;
}

/**
 * The window that all transfers share. A slot is leave to hold one chunk or batch in memory and in flight.
 * It starts small and grows with throughput; the lowest rank is served first.
 */
export class Slots {
  private size = FEWEST;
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
    this.size = FEWEST;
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
      release: (files = 0) => {
        if (released) return;
        released = true;
        this.taken--;
        if (files > 0) {
          const targetMs = REQUEST_TARGET_MS + files * FLUSH_MS;
          const fitting = Math.round((sizeThen * targetMs) / Math.max(1, this.clock.now() - takenAt));
          this.size = Math.min(WINDOW_CHUNKS, Math.max(FEWEST, fitting));
        }
        // Not at once: the file that gave the slot back gets to ask for its next chunk first.
        void Promise.resolve().then(() => this.serve());
      },
    };
  }
}
