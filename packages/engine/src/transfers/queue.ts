import { pathNames } from "@homeward/protocol";
import { type Expression, type ExpressionBuilder, type SqlBool, sql } from "kysely";
import type { Runtime } from "../base";
import type { Queue } from "../core";
import { insertRows } from "../database/bulk";
import type { CoreTables, JobRow } from "../database/tables";
import { inGroupsOf } from "../lib/async";
import type { Ports } from "../ports";
import type { Connection } from "../trust/connection";
import type { Locks } from "../trust/locks";
import { fileOrigin } from "./file-origin";
import { jobList } from "./job-list";
import { BACKUP, FRESH, UPLOAD } from "./jobs";
import { Ledger } from "./ledger";
import { Progress } from "./progress";
import { downloadJobs, outboxOf, uploadJobs } from "./requests";
import { Runner } from "./runner";
import type { Origin } from "./task";
import { startUpkeep } from "./upkeep";

const INSERT_ROWS = 1000;
const REQUESTS_AT_ONCE = 128;

/** A job that is queued already goes on as it is. Any other starts again, from where its transfer stands. */
const ASKED_AGAIN = `(id) DO UPDATE SET ${[
  ...Object.keys(FRESH),
  "rank",
  "destPath",
  "assetId",
  "sizeBytes",
  "sha256",
  "spec",
]
  .map((column) => `"${column}" = excluded."${column}"`)
  .join(", ")} WHERE state != 'queued' OR retryAt IS NOT NULL`;

export type JobCondition = (where: ExpressionBuilder<CoreTables, "jobs">) => Expression<SqlBool>;

/** The queue as backup uses it. */
export interface BackupQueue extends Queue {
  stall: Runner["stall"];
  setBackupOrigin(origin: Origin): void;
  add(jobs: JobRow[]): Promise<void>;
  /** Takes jobs off the queue without trace, and frees their temporary space. */
  drop(condition: JobCondition): Promise<void>;
  /** Frees the temporary space of jobs that are off the queue already. */
  abandon(jobs: JobRow[]): Promise<void>;
  /** Hears whenever jobs have ended, or the user has changed some. */
  onChange(listener: () => void): void;
  publishNow(): Promise<void>;
}

export async function createQueue(
  runtime: Runtime,
  connection: Connection,
  locks: Locks,
): Promise<BackupQueue> {
  const { db, ports, settings, spawn } = runtime;
  const ledger = new Ledger(runtime);
  const progress = new Progress(runtime, connection);
  const runner = new Runner(runtime, connection, ledger, progress);
  const upkeep = startUpkeep(runtime, connection, runner);
  const listeners: (() => void)[] = [];
  ledger.origins.set(UPLOAD, fileOrigin(runtime));

  const latest = await db
    .selectFrom("jobs")
    .select(sql<number | null>`max(rank)`.as("rank"))
    .where("purpose", "!=", BACKUP)
    .executeTakeFirstOrThrow();
  let nextRank = (latest.rank ?? 0) + 1;
  function takeRanks(count: number): number {
    nextRank += count;
    return nextRank - count;
  }

  function noteChange() {
    runtime.changed("transfers");
    progress.refresh.soon();
    for (const listener of listeners) listener();
  }
  runner.onWorkEnded = (allSucceeded) => {
    upkeep.afterWork(allSucceeded);
    spawn(locks.releaseUnneeded());
    noteChange();
  };

  function wake(rank = 0, needsHashing = true) {
    if (needsHashing) runner.kickHashing();
    runner.kick(rank);
    noteChange();
  }

  async function add(jobs: JobRow[]) {
    for (const group of inGroupsOf(INSERT_ROWS, jobs)) {
      await insertRows(db, "jobs", group, ASKED_AGAIN);
      wake(group[0]?.rank, group[0]?.sha256 === null);
    }
  }

  /** In groups, so that the first move while the rest are looked at, and no step is long. */
  async function request<Request>(
    requests: Request[],
    toJobs: (ports: Ports, group: Request[], firstRank: number) => JobRow[] | Promise<JobRow[]>,
  ) {
    const firstRank = takeRanks(requests.length);
    const ids: string[] = [];
    for (const group of inGroupsOf(REQUESTS_AT_ONCE, requests)) {
      const jobs = await toJobs(ports, group, firstRank + ids.length);
      await add(jobs);
      ids.push(...jobs.map((job) => job.id));
    }
    return ids;
  }

  async function halt(jobs: JobRow[]) {
    const ids = new Set(jobs.map((job) => job.id));
    if (jobs.some((job) => job.sha256 === null)) runner.restartHashing();
    await runner.interrupt((job) => ids.has(job.id));
    runner.kick();
  }

  async function abandon(jobs: JobRow[]) {
    await ledger.abandon(jobs);
    runtime.activity.work(upkeep.freeStaging());
  }

  async function discard(jobs: JobRow[]) {
    await halt(jobs);
    await abandon(jobs.filter((job) => job.state !== "done"));
    noteChange();
  }

  async function drop(condition: JobCondition) {
    const jobs = await db.deleteFrom("jobs").where(condition).returningAll().execute();
    if (jobs.length > 0) await discard(jobs);
  }

  const move = (from: JobRow["state"][], to: Partial<JobRow>) =>
    db
      .updateTable("jobs")
      .set({ retryAt: null, ...to })
      .where("state", "in", from)
      .returningAll();
  // The error stays until the job succeeds, so that a retry is not taken for a recovery.
  const AGAIN = { state: "queued", attempts: 0, settledAt: null } as const;

  connection.onForget(async () => {
    await drop((where) => where.lit(true));
    await db.deleteFrom("abandoned").execute();
    await ports.files.remove(outboxOf(ports));
  });
  await progress.refresh.now();

  return {
    ...jobList(db, progress, locks.hides),
    state: progress.state,
    stall: runner.stall,
    add,
    drop,
    abandon,
    publishNow: progress.refresh.now,
    onChange: (listener) => void listeners.push(listener),
    setBackupOrigin: (origin) => void ledger.origins.set(BACKUP, origin),
    onDownloaded: (purpose, handler) => void ledger.downloadHandlers.set(purpose, handler),
    onSettled(listener) {
      ledger.listeners.add(listener);
      return () => ledger.listeners.delete(listener);
    },

    async upload(requests) {
      for (const folder of new Set(requests.map(({ folder }) => folder))) pathNames(folder);
      return request(requests, uploadJobs);
    },
    download: (requests) => request(requests, downloadJobs),

    async pause(id) {
      const bytesDone = progress.bytesDone(id) ?? undefined;
      await halt(await move(["queued"], { state: "paused", bytesDone }).where("id", "=", id).execute());
      noteChange();
    },
    async resume(id) {
      const [job] = await move(["paused"], { state: "queued" }).where("id", "=", id).execute();
      wake(job?.rank);
    },
    async cancel(id) {
      const ended = { state: "cancelled", bytesDone: 0, error: null, errorMessage: null } as const;
      const jobs = await move(["queued", "paused", "failed"], { ...ended, settledAt: ports.clock.now() })
        .where("id", "=", id)
        .execute();
      await discard(jobs);
      ledger.announce(jobs);
    },
    async retry(id) {
      const [job] = await move(["failed", "cancelled"], AGAIN).where("id", "=", id).execute();
      runtime.changed("media", "backup");
      wake(job?.rank);
    },
    async retryFailed() {
      await move(["failed", "cancelled"], AGAIN)
        .where((where) => where.or([where("state", "=", "failed"), where("purpose", "=", BACKUP)]))
        .execute();
      runtime.changed("media", "backup");
      wake();
    },
    async pauseAll() {
      await settings.update({ paused: true });
      runner.restartHashing();
      await runner.interrupt((job) => job.direction === "up");
      noteChange();
    },
    async resumeAll() {
      await settings.update({ paused: false });
      wake();
    },
    // A cancelled backup is the record that its photo is not to be sent, so it stays.
    clearFinished: () =>
      drop((where) =>
        where.or([
          where("state", "=", "done"),
          where("state", "=", "cancelled").and("purpose", "!=", BACKUP),
        ]),
      ),
  };
}
