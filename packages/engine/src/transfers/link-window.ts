import { CHUNK_BYTES, WINDOW_CHUNKS } from "@homeward/protocol";
import type { OnMoved } from "../client/server-client";
import { cancelled, onAbort } from "../lib/abort";
import { RankedQueue } from "../lib/ranked-queue";
import type { Clock } from "../ports";

/*
 * Each bound is what the link carries in `worthMs`, and at least `chunks`. More would only queue in the network,
 * where connections starve each other and hold up browsing.
 */
/** Of content that has not moved yet. The next request starts before the last has ended, so the link never idles. */
const UNMOVED = { chunks: 1.5, worthMs: 100 };
/** Of content without a reply. The system takes a whole chunk into its buffers, which then only seems to have moved. */
const UNCONFIRMED = { chunks: 4, worthMs: 300 };
/** All that a crash can make either side send again. */
const MOST_UNCONFIRMED_BYTES = WINDOW_CHUNKS * CHUNK_BYTES;
/** A smaller request says more of the round trip than of the link's speed. */
const TELLING_BYTES = CHUNK_BYTES / 4;

/** Decides when each request with content leaves. The window starts small, and follows the throughput. */
export class LinkWindow {
  private bytesPerMs = 0;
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
    this.bytesPerMs = 0;
  }

  private hasRoom(): boolean {
    const bound = ({ chunks, worthMs }: typeof UNMOVED) =>
      Math.max(chunks * CHUNK_BYTES, this.bytesPerMs * worthMs);
    return (
      this.unmoved < bound(UNMOVED) &&
      this.unconfirmed < bound(UNCONFIRMED) &&
      this.unconfirmed + CHUNK_BYTES <= MOST_UNCONFIRMED_BYTES
    );
  }

  private serve(): void {
    while (this.hasRoom()) {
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
      const tookMs = Math.max(1, this.clock.now() - before.at);
      if (bytes >= TELLING_BYTES) this.bytesPerMs = (this.confirmed - before.confirmed) / tookMs;
      return reply;
    } finally {
      this.unconfirmed -= bytes;
      onMoved(left);
    }
  }
}
