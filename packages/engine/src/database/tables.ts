import type { BlobState, ErrorCode, PartRole, Placement } from "@homeward/protocol";
import type { Generated } from "kysely";
import type { JobState } from "../api";

type Flag = 0 | 1;

/** An asset of an enabled album, as the last scan saw it. */
export interface AssetRow {
  id: string;
  version: string;
  filename: string;
  isVideo: Flag;
  createdAt: number;
  width: number;
  height: number;
  durationSec: number | null;
  /** Whether `parts` holds the hashes of this version. A new version empties `parts`. */
  hashed: Generated<Flag>;
  /** Hashings begun and not ended. An asset that short runs cannot get through goes last. */
  hashStarts: Generated<number>;
  /** Why it could not be read. It stays until a read succeeds. */
  error: ErrorCode | null;
  errorMessage: string | null;
  attempts: Generated<number>;
  retryAt: number | null;
  /** This device has sent bytes of it, and no summary has counted it yet. */
  unannounced: Generated<Flag>;
}

export interface PartRow {
  assetId: string;
  key: string;
  role: PartRole;
  name: string;
  sha256: string;
  sizeBytes: number;
  exact: Flag;
  /** What the computer last said of this content. Null means that it must be asked. */
  holding: BlobState | null;
}

export interface JobRow {
  id: string;
  direction: "up" | "down";
  purpose: string;
  /** The queue's order, lowest first: the user's requests as asked, then backup, newest photo first. */
  rank: number;
  name: string;
  sourcePath: string;
  destPath: string;
  assetId: string | null;
  sizeBytes: number;
  /** Null for an upload that has not been hashed. */
  sha256: string | null;
  /** JSON: what else it takes to run the job. */
  spec: string;
  bytesDone: number;
  /** Running is not a stored fact: a job that was running is queued after a restart. */
  state: Exclude<JobState, "running">;
  error: ErrorCode | null;
  errorMessage: string | null;
  attempts: number;
  retryAt: number | null;
  outcome: Placement["outcome"] | null;
  settledAt: number | null;
}

export type AssetState = "pending" | "synced" | "failed" | "inCloud" | "deleted";

export interface CoreTables {
  /** Single facts, through `Facts`. */
  facts: { key: string; value: string };
  /** The enabled albums. */
  albums: { id: string; isCamera: Flag; lastScanAt: number | null };
  assets: AssetRow;
  parts: PartRow;
  jobs: JobRow;
  /** The hash of an uploaded file, good while its version lasts. */
  fileHashes: { uri: string; version: string; sha256: string };
  /** Transfers whose staging the computer has yet to be told to free. */
  abandoned: { id: string };
  /** A view of every asset. */
  assetStates: { id: string; state: AssetState };
  /** A view of the assets that are not synced, which costs nothing for those that are. */
  unsynced: {
    id: string;
    state: Exclude<AssetState, "synced">;
    error: ErrorCode | null;
    errorMessage: string | null;
  };
}
