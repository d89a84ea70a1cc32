import { RankedQueue } from "../lib/ranked-queue";

export interface Slot {
  /** A second call does nothing. */
  release(): void;
}

/** A slot is leave to hold one chunk or batch in memory. All transfers share the same few. */
export class Slots {
  private taken = 0;
  private readonly waiting = new RankedQueue<{ rank(): number; grant(slot: Slot): void }>();

  constructor(private readonly count: number) {}

  /** @param rank is read each time a slot comes free. */
  acquire(rank: () => number): Promise<Slot> {
    return new Promise((grant) => {
      this.waiting.add({ rank, grant });
      this.serve();
    });
  }

  private serve(): void {
    while (this.taken < this.count) {
      const first = this.waiting.take();
      if (!first) return;
      first.grant(this.take());
    }
  }

  private take(): Slot {
    this.taken++;
    let held = true;
    return {
      release: () => {
        if (held) this.taken--;
        held = false;
        // Not at once: the file that gave the slot back gets to ask for its next chunk first.
        void Promise.resolve().then(() => this.serve());
      },
    };
  }
}
