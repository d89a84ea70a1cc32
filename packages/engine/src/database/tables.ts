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
  /** Why it could not be read. */
  error: ErrorCode | null;
  errorMessage: string | null;
  attempts: Generated<number>;
  retryAt: number | null;
  /** This device has stored a part that no summary has counted yet. */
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
  albums: { id: string; lastScanAt: number | null };
  assets: AssetRow;
  parts: PartRow;
  /** What the computer last said of some content. No row means that it must be asked. */
  holdings: { sha256: string; state: BlobState };
  jobs: JobRow;
  /** The hash of an uploaded file, good while its version lasts. */
  fileHashes: { uri: string; version: string; sha256: string };
  /** A view. `error` is set for `failed`. */
  assetStates: { id: string; state: AssetState; error: ErrorCode | null };
}

export const CORE_SCHEMA = [
  "CREATE TABLE facts (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID",
  "CREATE TABLE albums (id TEXT PRIMARY KEY, lastScanAt INTEGER) WITHOUT ROWID",
  `CREATE TABLE assets (
    id TEXT PRIMARY KEY, version TEXT NOT NULL, filename TEXT NOT NULL, isVideo INTEGER NOT NULL,
    createdAt INTEGER NOT NULL, width INTEGER NOT NULL, height INTEGER NOT NULL, durationSec REAL,
    hashed INTEGER NOT NULL DEFAULT 0, hashStarts INTEGER NOT NULL DEFAULT 0,
    error TEXT, errorMessage TEXT, attempts INTEGER NOT NULL DEFAULT 0, retryAt INTEGER,
    unannounced INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID`,
  "CREATE INDEX assetsByDate ON assets (createdAt DESC)",
  "CREATE INDEX assetsToHash ON assets (hashStarts, createdAt DESC) WHERE hashed = 0 AND error IS NULL",
  "CREATE INDEX assetsUnreadable ON assets (retryAt) WHERE error IS NOT NULL",
  `CREATE TABLE parts (
    assetId TEXT NOT NULL REFERENCES assets (id) ON DELETE CASCADE, key TEXT NOT NULL, role TEXT NOT NULL,
    name TEXT NOT NULL, sha256 TEXT NOT NULL, sizeBytes INTEGER NOT NULL, exact INTEGER NOT NULL,
    PRIMARY KEY (assetId, key)
  ) WITHOUT ROWID`,
  "CREATE INDEX partsByHash ON parts (sha256)",
  "CREATE TABLE holdings (sha256 TEXT PRIMARY KEY, state TEXT NOT NULL) WITHOUT ROWID",
  `CREATE TABLE jobs (
    id TEXT PRIMARY KEY, direction TEXT NOT NULL, purpose TEXT NOT NULL, rank INTEGER NOT NULL,
    name TEXT NOT NULL, sourcePath TEXT NOT NULL, destPath TEXT NOT NULL, assetId TEXT,
    sizeBytes INTEGER NOT NULL, sha256 TEXT, spec TEXT NOT NULL, bytesDone INTEGER NOT NULL, state TEXT NOT NULL,
    error TEXT, errorMessage TEXT, attempts INTEGER NOT NULL, retryAt INTEGER, outcome TEXT, settledAt INTEGER
  )`,
  "CREATE INDEX jobsInOrder ON jobs (state, rank)",
  "CREATE INDEX jobsByHash ON jobs (sha256)",
  "CREATE TABLE fileHashes (uri TEXT PRIMARY KEY, version TEXT NOT NULL, sha256 TEXT NOT NULL) WITHOUT ROWID",
  `CREATE VIEW assetStates AS
    SELECT id, error, CASE
      WHEN error = 'only_in_cloud' THEN 'inCloud'
      WHEN error IS NOT NULL THEN 'failed'
      ELSE 'pending' END AS state
    FROM assets`,
];
