import {
  type Engine,
  type JobFilter,
  onAbort,
  type RunResult,
  type TransferJob,
  type TransfersState,
} from "@homeward/engine";
import type { ErrorCode } from "@homeward/protocol";
import type { EngineSetup } from "../../device/open-engine";
import { countOf } from "../format";
import { showProgress } from "../progress";
import { Remote } from "./remote";
import { connect, interruption, withEngine } from "./session";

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
  private readonly ids = new Set<string>();
  private readonly stopper = new AbortController();
  /** Aborted by Ctrl+C, once there are jobs. Until then that simply ends the process. */
  readonly signal = this.stopper.signal;
  private hearsInterruption = false;
  private totalBytes = 0;
  private allAdded = () => {};
  private earlyRun: Promise<RunResult> | undefined;
  stoppedBy: ErrorCode | null = null;

  /**
   * Jobs move as soon as they are added, unless there are leftovers.
   * @param leftovers the jobs of an earlier run, which are dropped unless they are asked for again.
   */
  constructor(
    private readonly engine: Engine,
    private readonly leftovers: TransferJob[],
  ) {
    engine.transfers.onSettled((job) => this.settled.set(job.id, job));
    engine.transfers.state.subscribe((state) => this.draw(state));
    if (leftovers.length > 0) return;
    const adding = new Promise<void>((resolve) => {
      this.allAdded = resolve;
    });
    this.earlyRun = engine.runOnce(this.signal, adding);
    // Where the command fails first, `run` never awaits it.
    this.earlyRun.catch(() => {});
  }

  async add(queueing: Promise<string[]>, bytes: number): Promise<void> {
    if (!this.hearsInterruption) onAbort(interruption(), () => this.stopper.abort());
    this.hearsInterruption = true;
    this.totalBytes += bytes;
    for (const id of await queueing) this.ids.add(id);
  }

  /** @param isWhole false after a listing that was cut short, which says nothing of the leftovers beyond it. */
  async run(isWhole = true): Promise<void> {
    const { engine, earlyRun } = this;
    this.earlyRun = undefined;
    this.allAdded();
    const leftovers = isWhole ? this.leftovers.splice(0) : [];
    for (const { id } of leftovers) if (!this.ids.has(id)) await engine.transfers.cancel(id);
    ({ stoppedBy: this.stoppedBy } = await (earlyRun ?? engine.runOnce(this.signal)));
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
    if (unfinished === 0 || !process.stderr.isTTY) return;
    const progress = { done: Math.max(0, this.totalBytes - bytesLeft), total: this.totalBytes };
    showProgress({ label: `${countOf(unfinished, "file")} to go`, ...progress, bytesPerSecond, secondsLeft });
  }
}

/** Runs `work` once the computer has answered. */
export function withJobs(
  setup: Omit<EngineSetup, "report">,
  work: (jobs: Jobs, remote: Remote, engine: Engine) => Promise<void>,
): Promise<void> {
  return withEngine(async (engine) => {
    const list = (filter: JobFilter) => allPages((page) => engine.transfers.list(filter, page));
    const jobs = new Jobs(engine, [...(await list("unfinished")), ...(await list("failed"))]);
    await connect(engine);
    await work(jobs, new Remote(engine, jobs.signal), engine);
  }, setup);
}
