import { sql } from "kysely";
import type { JobFilter, TransferJob } from "../api";
import type { Database } from "../core";
import { among } from "../database/bulk";
import type { JobRow } from "../database/tables";
import { toTransferJob } from "./jobs";
import type { Progress } from "./progress";

const STATES: Record<JobFilter, JobRow["state"][]> = {
  all: ["queued", "paused", "failed", "done", "cancelled"],
  unfinished: ["queued", "paused"],
  failed: ["failed"],
  done: ["done"],
};

/** Jobs as screens see them: with live progress, and with nothing of a locked folder. */
export function jobList(db: Database, progress: Progress, hides: (path: string) => boolean) {
  function present(row: JobRow): TransferJob {
    const job = toTransferJob(row);
    const bytesDone = progress.bytesDone(row.id);
    if (bytesDone !== null && row.state === "queued") Object.assign(job, { state: "running", bytesDone });
    if (!hides(row.direction === "up" ? row.destPath : row.sourcePath)) return job;
    return { ...job, name: "", sourcePath: "", destPath: "", errorMessage: null };
  }

  return {
    async list(filter: JobFilter, { offset, limit }: { offset: number; limit: number }) {
      const rows = await db
        .selectFrom("jobs")
        .selectAll()
        .where("state", "in", STATES[filter])
        .orderBy(sql`id IN ${among(progress.runningIds())}`, "desc")
        .orderBy(sql`settledAt IS NULL`, "desc")
        .orderBy("settledAt", "desc")
        .orderBy("rank")
        .limit(limit)
        .offset(offset)
        .execute();
      return rows.map(present);
    },
    async get(id: string) {
      const row = await db.selectFrom("jobs").selectAll().where("id", "=", id).executeTakeFirst();
      return row ? present(row) : null;
    },
  };
}
