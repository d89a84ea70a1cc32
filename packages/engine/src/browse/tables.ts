import type { CacheKind } from "../api";

type Flag = 0 | 1;

export interface CacheRow {
  /** Its name in the cache folder. */
  key: string;
  kind: CacheKind;
  /** The hash of what it is a picture or a copy of. */
  content: string;
  /** Set where the entry is a folder around one file of this name. */
  name: string | null;
  sizeBytes: number;
  /** A counter, not a time, so that a wrong clock cannot upset the order. */
  lastUse: number;
  /** It goes as soon as nobody holds it. */
  leaving: Flag;
}

export interface RemoteMediaRow {
  id: string;
  day: string;
  instant: number;
  folderKey: string;
  /** JSON: the `RemoteMedia`. */
  item: string;
}

/**
 * `shown`: a tile of its own. `listed`: part of the computer's tile. `hidden`: held but not listed, so locked.
 * `held`: shown, and not listed yet. `asked`: the same, and a listing that will settle it is on its way.
 */
export type Standing = "shown" | "held" | "asked" | "listed" | "hidden";

export interface ListingRow {
  folderKey: string;
  /** Empty for the first page. */
  after: string;
  next: string | null;
  /** JSON: the page's entries. */
  entries: string;
  /** JSON: the hashes of its files that the media listing does not cover. */
  hashes: string;
}

export interface FileRow {
  /** Of the path and the content. It names the file's folder on this device. */
  id: string;
  path: string;
  sha256: string;
  sizeBytes: number;
  modifiedAt: number;
}

export interface KeptRow extends FileRow {
  /** On this device. A rename on the computer changes `path` alone. */
  fileName: string;
  /** Of the library in which `path` was last seen to hold this content. No other library may replace it. */
  epoch: string | null;
  /** The innermost locked folder that it is known to lie in. */
  gate: string | null;
  /** The computer holds it somewhere that this device cannot find. */
  astray: Flag;
}

export interface BrowseTables {
  cacheEntries: CacheRow;
  remoteMedia: RemoteMediaRow;
  /** A new epoch's listing, until it is whole. */
  freshMedia: RemoteMediaRow;
  /** Kept in step with `remoteMedia` by triggers. */
  remoteParts: { sha256: string; mediaId: string };
  /** Where each of this device's assets stands in the grid. */
  assetTiles: { assetId: string; day: string; instant: number; standing: Standing; mediaId: string | null };
  /** Assets whose row of `assetTiles` must be worked out again, noted by triggers. */
  staleTiles: { assetId: string };
  listings: ListingRow;
  /** Videos whose poster the computer has yet to get. */
  owedPosters: { assetId: string };
  /** Downloads under way. */
  wantedFiles: FileRow & { jobId: string | null; fetched: Flag };
  keptFiles: KeptRow;
  /** `item` is JSON: the `RemoteMedia`. `jobIds` is JSON too, and null once cancelled. */
  galleryExports: { id: string; item: string; jobIds: string | null };
}

/** The condition of the index of tiles, which a query must repeat to use it. */
export const HAS_OWN_TILE = "standing IN ('shown', 'held', 'asked')";

const MEDIA_COLUMNS =
  "id TEXT PRIMARY KEY, day TEXT NOT NULL, instant INTEGER NOT NULL, folderKey TEXT NOT NULL, item TEXT NOT NULL";
const FILE_COLUMNS =
  "id TEXT PRIMARY KEY, path TEXT NOT NULL, sha256 TEXT NOT NULL, sizeBytes INTEGER NOT NULL, modifiedAt INTEGER NOT NULL";

// Not INSERT OR IGNORE: the statement that fires a trigger overrides the trigger's own conflict clause.
const markStale = (assetId: string, source = "WHERE") =>
  `INSERT INTO staleTiles SELECT DISTINCT ${assetId} ${source}
   NOT EXISTS (SELECT 1 FROM staleTiles AS stale WHERE stale.assetId = ${assetId});`;

const trigger = (name: string, event: string, body: string) =>
  `CREATE TRIGGER ${name} AFTER ${event} BEGIN ${body} END`;

const hashesOf = (row: string) =>
  `SELECT DISTINCT value ->> 'sha256' AS sha256 FROM json_each(${row}.item, '$.parts')`;
const markOwners = (row: string) => markStale("parts.assetId", `FROM parts WHERE sha256 = ${row}.sha256 AND`);

export const BROWSE_SCHEMA: string[] = [
  `CREATE TABLE cacheEntries (
    key TEXT PRIMARY KEY, kind TEXT NOT NULL, content TEXT NOT NULL, name TEXT, sizeBytes INTEGER NOT NULL,
    lastUse INTEGER NOT NULL, leaving INTEGER NOT NULL
  ) WITHOUT ROWID`,
  "CREATE INDEX cacheInOrder ON cacheEntries (leaving, lastUse)",

  `CREATE TABLE remoteMedia (${MEDIA_COLUMNS})`,
  "CREATE INDEX remoteMediaInOrder ON remoteMedia (day, instant, id)",
  `CREATE TABLE freshMedia (${MEDIA_COLUMNS})`,
  "CREATE TABLE remoteParts (sha256 TEXT NOT NULL, mediaId TEXT NOT NULL, PRIMARY KEY (sha256, mediaId)) WITHOUT ROWID",
  `CREATE TABLE assetTiles (
    assetId TEXT PRIMARY KEY, day TEXT NOT NULL, instant INTEGER NOT NULL, standing TEXT NOT NULL, mediaId TEXT
  ) WITHOUT ROWID`,
  `CREATE INDEX assetTilesInOrder ON assetTiles (day, instant, assetId, standing) WHERE ${HAS_OWN_TILE}`,
  "CREATE INDEX assetTilesByMedia ON assetTiles (mediaId) WHERE mediaId IS NOT NULL",
  "CREATE TABLE staleTiles (assetId TEXT PRIMARY KEY) WITHOUT ROWID",
  trigger(
    "mediaListed",
    "INSERT ON remoteMedia",
    `INSERT INTO remoteParts SELECT sha256, new.id FROM (${hashesOf("new")});`,
  ),
  trigger(
    "mediaUnlisted",
    "DELETE ON remoteMedia",
    `DELETE FROM remoteParts WHERE sha256 IN (${hashesOf("old")}) AND mediaId = old.id;`,
  ),
  trigger("partListed", "INSERT ON remoteParts", markOwners("new")),
  trigger("partUnlisted", "DELETE ON remoteParts", markOwners("old")),
  trigger("assetSeen", "INSERT ON assets", markStale("new.id")),
  trigger("assetChanged", "UPDATE OF createdAt, hashed ON assets", markStale("new.id")),
  trigger("assetGone", "DELETE ON assets", markStale("old.id")),
  trigger("partHashed", "INSERT ON parts", markStale("new.assetId")),
  trigger("partLookedUp", "UPDATE OF holding ON parts", markStale("new.assetId")),

  `CREATE TABLE listings (
    folderKey TEXT NOT NULL, after TEXT NOT NULL, next TEXT, hashes TEXT NOT NULL, entries TEXT NOT NULL,
    PRIMARY KEY (folderKey, after)
  )`,
  "CREATE TABLE owedPosters (assetId TEXT PRIMARY KEY) WITHOUT ROWID",
  `CREATE TABLE wantedFiles (${FILE_COLUMNS}, jobId TEXT, fetched INTEGER NOT NULL) WITHOUT ROWID`,
  "CREATE INDEX wantedFilesByJob ON wantedFiles (jobId)",
  `CREATE TABLE keptFiles (
    ${FILE_COLUMNS}, fileName TEXT NOT NULL, epoch TEXT, gate TEXT, astray INTEGER NOT NULL
  ) WITHOUT ROWID`,
  "CREATE INDEX keptFilesByHash ON keptFiles (sha256)",
  "CREATE INDEX keptFilesByPath ON keptFiles (path)",
  "CREATE TABLE galleryExports (id TEXT PRIMARY KEY, item TEXT NOT NULL, jobIds TEXT) WITHOUT ROWID",
];
