import {
  CHUNK_BYTES,
  type Crypto,
  encodeJson,
  type HomewardError,
  type Placement,
  sha256Hex,
} from "@homeward/protocol";
import type { TransferJob } from "../api";
import type { JobRow } from "../database/tables";

export const BACKUP = "backup";
export const UPLOAD = "upload";

export type ReadyJob = JobRow & { sha256: string };

/** How one try at a job ended. */
export type JobResult =
  | { job: ReadyJob; outcome: Placement["outcome"]; destPath: string | null }
  | { job: JobRow; error: HomewardError };

/** A larger file moves chunk by chunk and can resume; smaller ones share a batch. */
export const isChunked = (job: Pick<JobRow, "sizeBytes">) => job.sizeBytes > CHUNK_BYTES;

const BACKOFF_MINUTES = [1, 5, 30];

/** When to try again after that many failures in a row. Null means only by hand. */
export function retryTime(error: HomewardError, failures: number, now: number): number | null {
  const minutes = error.remedy === "retry" ? BACKOFF_MINUTES[failures - 1] : undefined;
  return minutes === undefined ? null : now + minutes * 60_000;
}

/** The same transfer always has the same id, here and on the computer, so asking again resumes it. */
export function jobId(crypto: Crypto, ...identity: string[]): string {
  return sha256Hex(crypto, encodeJson(identity)).slice(0, 32);
}

type Particulars = Pick<
  JobRow,
  | "id"
  | "direction"
  | "purpose"
  | "rank"
  | "name"
  | "sourcePath"
  | "destPath"
  | "assetId"
  | "sizeBytes"
  | "sha256"
>;

export const FRESH = {
  state: "queued",
  bytesDone: 0,
  error: null,
  errorMessage: null,
  attempts: 0,
  retryAt: null,
  outcome: null,
  settledAt: null,
} as const;

export function newJob(particulars: Particulars, spec: object): JobRow {
  return { ...particulars, spec: JSON.stringify(spec), ...FRESH };
}

export function toTransferJob({ rank, sha256, spec, settledAt, ...job }: JobRow): TransferJob {
  return job;
}
