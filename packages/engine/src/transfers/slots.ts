import { WINDOW_CHUNKS } from "@homeward/protocol";
import type { Clock } from "../ports";

/** Enough to keep the link busy while one chunk is read and another is written. */
const FEWEST = 3;
/**
 * The window is sized so that a request takes about this long. More at once would only queue in the network,
 * where they cause losses, hold up browsing, and are all sent again after a crash.
 */
const REQUEST_TARGET_MS = 400;

export interface Slot {
  /**
   * From now on the slot waits on a disk and not on the link, so another may take its place there.
   * @param timed whether it has just carried a chunk's worth, and so says something of the link's speed.
   */
  leaveLink(timed: boolean): void;
  release(): void;
}

/**
 * The window that all transfers share. A slot is leave to hold one chunk or batch in memory and in flight.
 * There are eight. How many of them may be on the link starts small and grows with throughput;
 * the lowest rank is served first.
 */
export class Slots {
  private size = FEWEST;
  private taken = 0;
  private onLink = 0;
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
    while (this.onLink < this.size && this.taken < WINDOW_CHUNKS && this.waiting.length > 0) {
      const first = this.waiting.reduce((best, other) => (other.rank() < best.rank() ? other : best));
      this.waiting.splice(this.waiting.indexOf(first), 1);
      first.grant(this.take());
    }
  }

  private take(): Slot {
    this.taken++;
    this.onLink++;
    const takenAt = this.clock.now();
    const sizeThen = this.size;
    let stage: "link" | "disk" | "released" = "link";
    // Not at once: the file that gave the slot back gets to ask for its next chunk first.
    const serveSoon = () => void Promise.resolve().then(() => this.serve());
    const leaveLink = (timed: boolean) => {
      if (stage !== "link") return;
      stage = "disk";
      this.onLink--;
      const fitting = Math.round((sizeThen * REQUEST_TARGET_MS) / Math.max(1, this.clock.now() - takenAt));
      if (timed) this.size = Math.min(WINDOW_CHUNKS, Math.max(FEWEST, fitting));
      serveSoon();
    };
    return {
      leaveLink,
      release: () => {
        leaveLink(false);
        if (stage === "disk") this.taken--;
        stage = "released";
        serveSoon();
      },
    };
  }
}
