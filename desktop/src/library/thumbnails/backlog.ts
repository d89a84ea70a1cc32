import type { PictureSize } from "@homeward/protocol";
import type { Caller } from "../types";

/** A phone asks again for what it still shows, so older requests are of tiles that have scrolled away. */
const MAX_REQUESTED = 512;

export interface Order {
  sha256: string;
  size: PictureSize;
  /** Null for one that nobody has asked for yet. */
  caller: Caller | null;
}

/** The pictures to be made: the viewer's previews, then the latest screen of tiles, then the rest. */
export class Backlog {
  /** Most urgent last. */
  private readonly requested = { preview: new Map<string, Order>(), thumbnail: new Map<string, Order>() };
  private readonly unasked = new Set<string>();

  get hasUnasked(): boolean {
    return this.unasked.size > 0;
  }

  /** Most urgent first. */
  request(orders: Order[]): void {
    for (const order of [...orders].reverse()) {
      const queue = this.requested[order.size];
      queue.delete(order.sha256);
      queue.set(order.sha256, order);
      const [oldest] = queue.keys();
      if (oldest && queue.size > MAX_REQUESTED) queue.delete(oldest);
    }
  }

  addUnasked(hashes: string[]): void {
    for (const sha256 of hashes) this.unasked.add(sha256);
  }

  takeRequested(): Order | undefined {
    const order = [...this.requested.thumbnail.values(), ...this.requested.preview.values()].pop();
    if (order) this.requested[order.size].delete(order.sha256);
    return order;
  }

  takeUnasked(): Order | undefined {
    const [sha256] = this.unasked;
    if (sha256 === undefined) return undefined;
    this.unasked.delete(sha256);
    return { sha256, size: "thumbnail", caller: null };
  }
}
