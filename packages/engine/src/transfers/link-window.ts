import { CHUNK_BYTES, WINDOW_CHUNKS } from "@homeward/protocol";
import type { OnMoved } from "../client/server-client";
import { cancelled, onAbort } from "../lib/abort";
import { RankedQueue } from "../lib/ranked-queue";
import type { Clock } from "../ports";

/** The next request starts well before the last has ended, so the link never waits for a reply. */
const LEAST_BYTES = 1.5 * CHUNK_BYTES;
/**
 * Beyond that, the window holds what the link carries in this time. More would only queue in the network, where
 * connections starve each other and hold up browsing.
 */
const WORTH_MS = 100;
/** All that a crash can make either side send again. */
const MOST_UNCONFIRMED_BYTES = WINDOW_CHUNKS * CHUNK_BYTES;
/** A smaller request says more of the round trip than of the link's speed. */
const TELLING_BYTES = CHUNK_BYTES / 4;

/** Bounds the content that has been asked to cross the link and has not yet done so. */
export class LinkWindow {
  private sizeBytes = LEAST_BYTES;
  private unmoved = 0;
  private unconfirmed = 0;
  private confirmed = 0;
  private readonly waiting = new RankedQueue<{ rank(): number; begin(): void }>();

  constructor(private readonly clock: Clock) {}

  /** Calls `send` once there is room. The lowest rank goes first. */
  carry<T>(
    bytes: number,
    rank: number,
    signal: AbortSignal,
    send: (onMoved: OnMoved) => Promise<T>,
  ): Promise<T> {
    return new Promise((resolve, reject) => {
      const waiter = {
        rank: () => rank,
        begin: () => {
          stopListening();
          this.follow(bytes, send).then(resolve, reject);
        },
      };
      this.waiting.add(waiter);
      const stopListening = onAbort(signal, () => {
        this.waiting.remove(waiter);
        reject(cancelled());
      });
      this.serve();
    });
  }

  /** For a link of which nothing is known. */
  reset(): void {
    this.sizeBytes = LEAST_BYTES;
  }

  private serve(): void {
    while (this.unmoved < this.sizeBytes && this.unconfirmed + CHUNK_BYTES <= MOST_UNCONFIRMED_BYTES) {
      const first = this.waiting.take();
      if (!first) return;
      first.begin();
    }
  }

  private async follow<T>(bytes: number, send: (onMoved: OnMoved) => Promise<T>): Promise<T> {
    const before = { at: this.clock.now(), confirmed: this.confirmed };
    let left = bytes;
    this.unmoved += bytes;
    this.unconfirmed += bytes;
    const onMoved = (moved: number) => {
      const counted = Math.min(left, moved);
      left -= counted;
      this.unmoved -= counted;
      this.serve();
    };
    try {
      const reply = await send(onMoved);
      this.confirmed += bytes;
      const bytesPerMs = (this.confirmed - before.confirmed) / Math.max(1, this.clock.now() - before.at);
      if (bytes >= TELLING_BYTES) this.sizeBytes = Math.max(LEAST_BYTES, bytesPerMs * WORTH_MS);
      return reply;
    } finally {
      this.unconfirmed -= bytes;
      onMoved(left);
    }
  }
}
