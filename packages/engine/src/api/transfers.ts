import type { ErrorCode, Placement } from "@homeward/protocol";
import type { Watchable } from "./store";

export type JobState = "queued" | "running" | "paused" | "done" | "failed" | "cancelled";

export interface TransferJob {
  id: string;
  direction: "up" | "down";
  /** `backup`, `upload`, or the purpose that a download was asked with. */
  purpose: string;
  /** Empty for a file in a locked folder that is not unlocked now, as are both paths. */
  name: string;
  sourcePath: string;
  /** Once done, where the file really is. */
  destPath: string;
  assetId: string | null;
  sizeBytes: number;
  bytesDone: number;
  state: JobState;
  error: ErrorCode | null;
  /** The cause in English, for the command and logs. Screens translate `error`. */
  errorMessage: string | null;
  attempts: number;
  /** When a failed job tries again by itself. Null when it waits for a manual retry. */
  retryAt: number | null;
  /** Once done. `held`: the same content was already there, in either direction. */
  outcome: Placement["outcome"] | null;
}

export interface JobProgress {
  /** `hashing` is local work, before an upload or after a download. */
  stage: "hashing" | "moving";
  assetId: string | null;
  bytesDone: number;
  bytesPerSecond: number | null;
  secondsLeft: number | null;
}

/** Emitted at most every 200 ms. Speed is averaged over 3 s, and null after 6 s of silence. */
export interface TransfersState {
  /** By job id. A job that is here is `running`, whatever an earlier `list` said. */
  running: Record<string, JobProgress>;
  /** Queued and running jobs. */
  unfinished: number;
  failed: number;
  bytesLeft: number;
  /** File content moved since the engine was made. */
  bytesMoved: number;
  bytesPerSecond: number | null;
  secondsLeft: number | null;
  /** Why unfinished jobs do not move: a connection's reason, or `disk_full`. */
  waitingFor: ErrorCode | null;
}

export interface UploadRequest {
  uri: string;
  name: string;
  /** The library folder. Missing folders are made. */
  folder: string;
  onClash: "keepBoth" | "replace";
  /** The file's own date by default. */
  modifiedAt?: number;
  /** For a picked document: the engine moves the file into its data folder, and removes it when the job ends. */
  takeOver?: boolean;
}

export interface DownloadRequest {
  path: string;
  sha256: string;
  sizeBytes: number;
  modifiedAt: number;
  /** Made if need be. Nothing in it is overwritten: other content under `name` gives a numbered name. */
  folderUri: string;
  name: string;
  purpose: string;
}

export type JobFilter = "all" | "unfinished" | "failed" | "done";

/** Asking for the same transfer again gives the same job, resumed or retried. */
export interface TransfersApi {
  state: Watchable<TransfersState>;
  /** Unfinished jobs first, in the order they will run, then the rest, latest first. */
  list(filter: JobFilter, page: { offset: number; limit: number }): Promise<TransferJob[]>;
  get(id: string): Promise<TransferJob | null>;
  /** Gives job ids in order. These go ahead of backup. */
  upload(requests: UploadRequest[]): Promise<string[]>;
  download(requests: DownloadRequest[]): Promise<string[]>;
  /** Hears of each job that becomes done, failed or cancelled. */
  onSettled(listener: (job: TransferJob) => void): () => void;

  pause(id: string): Promise<void>;
  resume(id: string): Promise<void>;
  /** A cancelled backup is not tried again until it is retried. */
  cancel(id: string): Promise<void>;
  retry(id: string): Promise<void>;
  /** Stops backup and uploads until `resumeAll`, across restarts. Downloads go on, so that files still open. */
  pauseAll(): Promise<void>;
  resumeAll(): Promise<void>;
  /** Every failed job, and every photo that could not be read. */
  retryFailed(): Promise<void>;
  clearFinished(): Promise<void>;
}
