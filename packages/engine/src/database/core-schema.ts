import { sql } from "kysely";

const CONDITIONS = {
  unhashed: "hashed = 0",
  unannounced: "unannounced = 1",
  notHeld: "holding IS NOT 'held'",
  ready: "state = 'queued' AND retryAt IS NULL AND sha256 IS NOT NULL",
  awaitingHash: "state = 'queued' AND retryAt IS NULL AND sha256 IS NULL",
};

/** SQLite takes a partial index only for a query that repeats its condition, without parameters. */
export const indexed = (condition: keyof typeof CONDITIONS) => sql.raw<boolean>(CONDITIONS[condition]);

const STOPPED_JOB = "jobs.sha256 = parts.sha256 AND purpose = 'backup' AND state IN ('failed', 'cancelled')";

/** The state of an asset, as an aggregate over those of its parts that are not held. */
const STATE_BY_PARTS = `CASE
  WHEN count(*) = 0 THEN 'synced'
  WHEN max(role = 'original' AND holding IS 'deleted') OR min(holding IS 'deleted') THEN 'deleted'
  WHEN count(jobs.id) > 0 THEN 'failed'
  ELSE 'pending' END`;

const STATE_BEFORE_HASHING =
  "CASE WHEN error IS NULL THEN 'pending' WHEN error = 'only_in_cloud' THEN 'inCloud' ELSE 'failed' END";

export const CORE_SCHEMA = [
  "CREATE TABLE facts (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID",
  "CREATE TABLE albums (id TEXT PRIMARY KEY, isCamera INTEGER NOT NULL, lastScanAt INTEGER) WITHOUT ROWID",
  `CREATE TABLE assets (
    id TEXT PRIMARY KEY, version TEXT NOT NULL, filename TEXT NOT NULL, isVideo INTEGER NOT NULL,
    createdAt INTEGER NOT NULL, width INTEGER NOT NULL, height INTEGER NOT NULL, durationSec REAL,
    hashed INTEGER NOT NULL DEFAULT 0, hashStarts INTEGER NOT NULL DEFAULT 0,
    error TEXT, errorMessage TEXT, attempts INTEGER NOT NULL DEFAULT 0, retryAt INTEGER,
    unannounced INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID`,
  "CREATE INDEX assetsByDate ON assets (createdAt DESC)",
  `CREATE INDEX assetsToHash ON assets (hashStarts, createdAt DESC, error, retryAt) WHERE ${CONDITIONS.unhashed}`,
  `CREATE INDEX assetsToAnnounce ON assets (id) WHERE ${CONDITIONS.unannounced}`,
  `CREATE TABLE parts (
    assetId TEXT NOT NULL REFERENCES assets (id) ON DELETE CASCADE, key TEXT NOT NULL, role TEXT NOT NULL,
    name TEXT NOT NULL, sha256 TEXT NOT NULL, sizeBytes INTEGER NOT NULL, exact INTEGER NOT NULL, holding TEXT,
    PRIMARY KEY (assetId, key)
  ) WITHOUT ROWID`,
  "CREATE INDEX partsByHash ON parts (sha256)",
  `CREATE INDEX partsNotHeld ON parts (assetId, holding, role, sha256) WHERE ${CONDITIONS.notHeld}`,
  `CREATE TABLE jobs (
    id TEXT PRIMARY KEY, direction TEXT NOT NULL, purpose TEXT NOT NULL, rank INTEGER NOT NULL,
    name TEXT NOT NULL, sourcePath TEXT NOT NULL, destPath TEXT NOT NULL, assetId TEXT,
    sizeBytes INTEGER NOT NULL, sha256 TEXT, spec TEXT NOT NULL, bytesDone INTEGER NOT NULL, state TEXT NOT NULL,
    error TEXT, errorMessage TEXT, attempts INTEGER NOT NULL, retryAt INTEGER, outcome TEXT, settledAt INTEGER
  )`,
  "CREATE INDEX jobsByState ON jobs (state, settledAt)",
  `CREATE INDEX jobsReady ON jobs (state, retryAt, rank) WHERE ${CONDITIONS.ready}`,
  `CREATE INDEX jobsToHash ON jobs (state, retryAt, sha256, rank) WHERE ${CONDITIONS.awaitingHash}`,
  "CREATE INDEX jobsToRetry ON jobs (retryAt) WHERE retryAt IS NOT NULL",
  "CREATE INDEX jobsByHash ON jobs (sha256)",
  "CREATE TABLE fileHashes (uri TEXT PRIMARY KEY, version TEXT NOT NULL, sha256 TEXT NOT NULL) WITHOUT ROWID",
  "CREATE TABLE abandoned (id TEXT PRIMARY KEY) WITHOUT ROWID",
  `CREATE VIEW assetStates AS
    SELECT id, CASE WHEN hashed = 0 THEN ${STATE_BEFORE_HASHING} ELSE (
      SELECT ${STATE_BY_PARTS} FROM parts LEFT JOIN jobs INDEXED BY jobsByHash ON ${STOPPED_JOB}
      WHERE parts.assetId = assets.id AND ${CONDITIONS.notHeld}
    ) END AS state FROM assets`,
  `CREATE VIEW unsynced AS
    SELECT id, ${STATE_BEFORE_HASHING} AS state, error, errorMessage
    FROM assets INDEXED BY assetsToHash WHERE ${CONDITIONS.unhashed}
    UNION ALL
    SELECT parts.assetId, ${STATE_BY_PARTS}, max(jobs.error), max(jobs.errorMessage)
    FROM parts INDEXED BY partsNotHeld LEFT JOIN jobs INDEXED BY jobsByHash ON ${STOPPED_JOB}
    WHERE ${CONDITIONS.notHeld} GROUP BY parts.assetId`,
];
