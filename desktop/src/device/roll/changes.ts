import { mediaTypeOf } from "@homeward/protocol";
import type { Asset } from "./asset";

/** A burst of events gives one scan, and a long copy one every so often. */
const GATHER_MS = 250;
/** A network drive sends no events, nor does a drive that was plugged in again. */
const LOOK_ANYWAY_MS = 60_000;

/** Tells of changes under a folder, and holds back what is still being written. */
export class Changes {
  private readonly listeners = new Set<() => void>();
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly root: string,
    private readonly options: { settleMs: number; startedAt: number; onError(error: unknown): void },
  ) {}

  /**
   * Whether the asset may still be growing; if so, the listeners hear again later.
   * Without listeners, nobody would come back for it, so only what changed after `startedAt` is held back,
   * and a video that has just been written to, since a recorder or a download pauses between writes.
   */
  isUnsettled({ changedAt, modifiedAt, parts }: Asset): boolean {
    const { settleMs, startedAt } = this.options;
    const isRecent = (time: number) => Math.abs(Date.now() - time) < settleMs;
    if (!isRecent(changedAt)) return false;
    this.announce(settleMs);
    if (this.listeners.size > 0 || changedAt > startedAt) return true;
    return (
      Number.isFinite(startedAt) &&
      isRecent(modifiedAt) &&
      mediaTypeOf(parts[0]?.name ?? "")?.kind === "video"
    );
  }

  subscribe(listener: () => void): () => void {
    const watching = import("@parcel/watcher").then(({ default: watcher }) =>
      watcher.subscribe(this.root, () => this.announce(GATHER_MS)),
    );
    // Whatever changed while the watch was being set up.
    watching.then(() => this.announce(GATHER_MS), this.options.onError);
    const looking = setInterval(listener, LOOK_ANYWAY_MS).unref();
    this.listeners.add(listener);
    return () => {
      clearInterval(looking);
      this.listeners.delete(listener);
      watching.then((watch) => watch.unsubscribe()).catch(() => {});
    };
  }

  private announce(delayMs: number): void {
    if (this.listeners.size === 0) return;
    this.timer ??= setTimeout(() => {
      this.timer = undefined;
      for (const listener of this.listeners) listener();
    }, delayMs).unref();
  }
}
