import { type ErrorCode, HomewardError } from "@homeward/protocol";
import type { TransferJob } from "../api";
import type { Runtime } from "../base";
import { among, insertRows, updateRows } from "../database/bulk";
import type { JobRow } from "../database/tables";
import { isConnectionError } from "../trust/reasons";
import { DownloadTarget } from "./download-target";
import { BACKUP, FRESH, isChunked, type JobResult, retryTime, toTransferJob } from "./jobs";
import type { Origin } from "./task";

/** After one of these the job starts again at once, a few times, before it counts as a failure. */
const STALE_SOURCE: ErrorCode[] = ["source_changed", "hash_mismatch"];
const LOST_TRANSFER: ErrorCode[] = ["unknown_transfer", "transfer_incomplete", "chunk_out_of_range"];
const RESTARTS = 3;
/** How long a job that waits for something of its own, such as room on the computer, is left alone. */
const SET_ASIDE_MS = 60_000;

export type DownloadHandler = (job: TransferJob & { sha256: string }, uri: string) => Promise<void>;

/** The columns that a try changes. */
function standing(job: JobRow) {
  const { id, state, bytesDone, destPath, error, errorMessage, attempts, retryAt, outcome, settledAt } = job;
  return { id, state, bytesDone, destPath, error, errorMessage, attempts, retryAt, outcome, settledAt };
}

/** Writes down how each try at a job ended, and decides whether and when it is tried again. */
export class Ledger {
  readonly origins = new Map<string, Origin>();
  readonly downloadHandlers = new Map<string, DownloadHandler>();
  readonly listeners = new Set<(job: TransferJob) => void>();
  private readonly restarts = new Map<string, number>();

  constructor(private readonly runtime: Runtime) {}

  originOf(job: JobRow): Origin {
    const origin = this.origins.get(job.purpose);
    if (!origin) throw new Error(`Nothing can upload a job for ${job.purpose}.`);
    return origin;
  }

  /** @param bytesDone how far each job got. */
  async record(results: JobResult[], bytesDone: (job: JobRow) => number): Promise<void> {
    const { db } = this.runtime;
    const done: JobRow[] = [];
    const undone: JobRow[] = [];
    for (const given of results) {
      const result = await this.handOver(given);
      if ("outcome" in result) done.push(this.asDone(result));
      else
        undone.push(
          ...(await this.afterError({ ...result.job, bytesDone: bytesDone(result.job) }, result.error)),
        );
    }

    // A photo that the computer turned out to have was never a transfer, so it leaves no trace in the list.
    const isDuplicate = (job: JobRow) => job.purpose === BACKUP && job.outcome !== "stored";
    const duplicates = done.filter(isDuplicate).map((job) => job.id);
    if (duplicates.length > 0) await db.deleteFrom("jobs").where("id", "in", among(duplicates)).execute();
    await updateRows(db, "jobs", done.filter((job) => !isDuplicate(job)).map(standing));
    // The user may have paused or cancelled it meanwhile. The plus keeps SQLite from walking every queued job.
    await updateRows(db, "jobs", undone.map(standing), "+jobs.state = 'queued'");

    for (const job of done) if (job.direction === "up") await this.originOf(job).release(job);
    this.announce([...done, ...undone.filter((job) => job.state === "failed")]);
  }

  announce(jobs: JobRow[]): void {
    this.runtime.changed("transfers");
    if (jobs.some((job) => job.purpose === BACKUP)) this.runtime.changed("media", "backup");
    for (const job of jobs) {
      this.restarts.delete(job.id);
      for (const listener of this.listeners) listener(toTransferJob(job));
    }
  }

  /** Gives back the temporary space of jobs that will not go on, here now and on the computer when it can be told. */
  async abandon(jobs: JobRow[]): Promise<void> {
    const { db, ports } = this.runtime;
    await insertRows(
      db,
      "abandoned",
      jobs.filter(isChunked).map(({ id }) => ({ id })),
    );
    for (const job of jobs) {
      if (job.direction === "up") await this.originOf(job).release(job);
      else await ports.files.remove(new DownloadTarget(ports.files, job).partialUri);
    }
  }

  private async handOver(result: JobResult): Promise<JobResult> {
    const handler = this.downloadHandlers.get(result.job.purpose);
    if (!handler || !("outcome" in result) || result.destPath === null) return result;
    const { job, destPath } = result;
    return handler({ ...toTransferJob(job), sha256: job.sha256 }, destPath).then(
      () => result,
      (error) => ({ job, error: HomewardError.from(error, "target_unwritable") }),
    );
  }

  private asDone({ job, outcome, destPath }: Extract<JobResult, { outcome: unknown }>): JobRow {
    const settledAt = this.runtime.ports.clock.now();
    return {
      ...job,
      ...FRESH,
      state: "done",
      bytesDone: job.sizeBytes,
      destPath: destPath ?? "",
      outcome,
      settledAt,
    };
  }

  /** The job as it should now be stored; nothing where its origin has taken it back. */
  private async afterError(job: JobRow, error: HomewardError): Promise<JobRow[]> {
    const now = this.runtime.ports.clock.now();
    if (error.code === "cancelled" || isConnectionError(error.code)) return [job];

    const restarts = this.restarts.get(job.id) ?? 0;
    const isStale = STALE_SOURCE.includes(error.code);
    const isSourceTrouble = isStale || ["source_missing", "only_in_cloud"].includes(error.code);
    if (job.purpose === BACKUP && isSourceTrouble) {
      await this.originOf(job).startOver(job, error);
      return [];
    }
    if (isStale && job.direction === "up") await this.originOf(job).startOver(job, error);
    const next = isStale ? { ...job, bytesDone: 0 } : job;
    if ((isStale || LOST_TRANSFER.includes(error.code)) && restarts < RESTARTS) {
      this.restarts.set(job.id, restarts + 1);
      return [next];
    }

    const noted = { ...next, error: error.code, errorMessage: error.message };
    if (error.remedy === "wait") return [{ ...noted, retryAt: now + SET_ASIDE_MS }];
    const attempts = job.attempts + 1;
    return [
      { ...noted, state: "failed", attempts, retryAt: retryTime(error, attempts, now), settledAt: now },
    ];
  }
}
