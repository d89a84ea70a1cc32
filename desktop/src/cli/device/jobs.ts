import type { Engine, TransferJob, TransfersState } from "@homeward/engine";
import type { ErrorCode } from "@homeward/protocol";
import { countOf } from "../format";
import { showProgress } from "../progress";

const PAGE = 1000;

export async function allPages<T>(
  page: (range: { offset: number; limit: number }) => Promise<T[]>,
): Promise<T[]> {
  const items: T[] = [];
  for (let count = PAGE; count === PAGE; ) {
    const next = await page({ offset: items.length, limit: PAGE });
    items.push(...next);
    count = next.length;
  }
  return items;
}

/** The jobs of one `put` or `get`, and how each ended. */
export class Jobs {
  private readonly settled = new Map<string, TransferJob>();
  private ids = new Set<string>();
  stoppedBy: ErrorCode | null = null;

  constructor(
    private readonly engine: Engine,
    private readonly totalBytes: number,
  ) {
    engine.transfers.onSettled((job) => this.settled.set(job.id, job));
    engine.transfers.state.subscribe((state) => this.draw(state));
  }

  /** Takes these jobs as the whole of the work, and drops what an earlier run left that is not asked for now. */
  async adopt(ids: string[]): Promise<void> {
    const { transfers } = this.engine;
    this.ids = new Set(ids);
    for (const filter of ["unfinished", "failed"] as const) {
      const jobs = await allPages((page) => transfers.list(filter, page));
      for (const { id } of jobs) if (!this.ids.has(id)) await transfers.cancel(id);
    }
  }

  async run(signal: AbortSignal): Promise<void> {
    ({ stoppedBy: this.stoppedBy } = await this.engine.runOnce(signal));
    showProgress(null);
  }

  get failures(): TransferJob[] {
    return this.ended.filter((job) => job.state !== "done");
  }

  /** A job that the run did not get to counts as failed. */
  get counts(): { moved: number; skipped: number; failed: number } {
    const done = this.ended.filter((job) => job.state === "done");
    const moved = done.filter((job) => job.outcome === "stored").length;
    return { moved, skipped: done.length - moved, failed: this.ids.size - done.length };
  }

  private get ended(): TransferJob[] {
    return [...this.settled.values()].filter(({ id }) => this.ids.has(id));
  }

  private draw({ unfinished, bytesLeft, bytesPerSecond, secondsLeft }: TransfersState): void {
    if (unfinished === 0) return;
    const progress = { done: Math.max(0, this.totalBytes - bytesLeft), total: this.totalBytes };
    showProgress({ label: `${countOf(unfinished, "file")} to go`, ...progress, bytesPerSecond, secondsLeft });
  }
}
