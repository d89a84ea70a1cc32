import { MAX_THUMBNAILS, type PictureSize } from "@homeward/protocol";
import type { Lease } from "../../api";
import type { Core } from "../../core";
import { cancelled, onAbort } from "../../lib/abort";
import { coalesce, sleep } from "../../lib/async";
import type { Cache, Held } from "./cache";
import { pictureSlot } from "./layout";

/** A frame holds 4 MiB, which is only a few previews. */
const BATCH_SIZES: Record<PictureSize, number> = { thumbnail: MAX_THUMBNAILS, preview: 3 };
const BATCHES_AT_ONCE = 2;
const FIRST_WAIT_MS = 150;
const LONGEST_WAIT_MS = 2000;

interface Waiter {
  resolve(lease: Lease | null): void;
  reject(error: unknown): void;
}

interface Want {
  sha256: string;
  waiters: Set<Waiter>;
  timesPending: number;
}

/** Loads pictures of one size: from the cache, or else from the computer, in batches and each once. */
export class PictureLoader {
  private readonly wants = new Map<string, Want>();
  private readonly unchecked: Want[] = [];
  /** Latest last. */
  private missing: Want[] = [];
  private readonly withoutPicture = new Set<string>();
  private batches = 0;

  constructor(
    private readonly core: Core,
    private readonly cache: Cache,
    private readonly size: PictureSize,
  ) {
    onAbort(core.closing, () => this.fail([...this.wants.values()], cancelled()));
  }

  load(sha256: string, signal?: AbortSignal): Promise<Lease | null> {
    if (signal?.aborted || this.core.closing.aborted) return Promise.reject(cancelled());
    if (this.withoutPicture.has(sha256)) return Promise.resolve(null);
    const { waiters } = this.wants.get(sha256) ?? this.begin(sha256);
    let stopListening = () => {};
    return new Promise<Lease | null>((resolve, reject) => {
      const waiter = { resolve, reject };
      waiters.add(waiter);
      stopListening = onAbort(signal, () => waiters.delete(waiter) && reject(cancelled()));
    }).finally(stopListening);
  }

  /** For when the computer may have a picture that it had not. */
  askAgain(): void {
    this.withoutPicture.clear();
  }

  private begin(sha256: string): Want {
    const want = { sha256, waiters: new Set<Waiter>(), timesPending: 0 };
    this.wants.set(sha256, want);
    this.unchecked.push(want);
    if (this.unchecked.length === 1) this.core.spawn(this.check());
    return want;
  }

  private readonly check = coalesce(async () => {
    const wants = this.stillWanted(this.unchecked.splice(0));
    try {
      const found = await this.cache.find(wants.map((want) => this.slotOf(want)));
      for (const want of wants) {
        const held = found.get(this.slotOf(want).key);
        if (held) this.deliver(want, held);
        else this.missing.push(want);
      }
    } catch (error) {
      this.fail(wants, error);
    }
    this.sendBatches();
  });

  private sendBatches(): void {
    this.missing = this.stillWanted(this.missing);
    while (this.missing.length > 0 && this.batches < BATCHES_AT_ONCE) {
      const batch = this.missing.splice(-BATCH_SIZES[this.size]).reverse();
      this.batches++;
      const sent = this.fetch(batch).catch((error) => this.fail(batch, error));
      this.core.spawn(
        sent.then(() => {
          this.batches--;
          this.sendBatches();
        }),
      );
    }
  }

  private async fetch(batch: Want[]): Promise<void> {
    const { generation } = this.cache;
    const client = await this.core.link.client();
    const hashes = batch.map(({ sha256 }) => sha256);
    const replies = await client.thumbnails(hashes, this.size, { signal: this.core.closing });
    const byHash = new Map(replies.map((reply) => [reply.meta.sha256, reply]));
    const pending: Want[] = [];
    await Promise.all(
      batch.map(async (want) => {
        const reply = byHash.get(want.sha256);
        if (reply?.meta.state === "pending") return void pending.push(want);
        if (reply?.meta.state !== "ready") {
          this.withoutPicture.add(want.sha256);
          return this.deliver(want, null);
        }
        await this.cache.addBytes(this.slotOf(want), reply.bytes, generation).then(
          (held) => this.deliver(want, held),
          (error) => this.fail([want], error),
        );
      }),
    );
    if (pending.length > 0) this.core.spawn(this.askLater(pending));
  }

  private async askLater(wants: Want[]): Promise<void> {
    const times = Math.min(...wants.map((want) => want.timesPending++));
    await sleep(
      this.core.ports.clock,
      Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 1.5 ** times),
      this.core.closing,
    );
    // Behind whatever has come into view since.
    this.missing.unshift(...wants.reverse());
    this.sendBatches();
  }

  private stillWanted(wants: Want[]): Want[] {
    for (const want of wants) if (want.waiters.size === 0) this.end(want);
    return wants.filter(({ waiters }) => waiters.size > 0);
  }

  private deliver(want: Want, held: Held | null): void {
    for (const waiter of this.end(want)) waiter.resolve(held?.again() ?? null);
    held?.release();
  }

  private fail(wants: Want[], error: unknown): void {
    for (const waiter of wants.flatMap((want) => this.end(want))) waiter.reject(error);
  }

  private end(want: Want): Waiter[] {
    const waiters = [...want.waiters];
    want.waiters.clear();
    if (this.wants.get(want.sha256) === want) this.wants.delete(want.sha256);
    return waiters;
  }

  private slotOf({ sha256 }: Want) {
    return pictureSlot(this.size, sha256);
  }
}
