// The grid is the computer's listing plus those assets of this device that it lacks. Joining the two for each
// page would cost as much as the library is large, so each asset's standing is stored and redone when stale.
import { sql } from "kysely";
import type { MediaDay } from "../../api";
import type { Database } from "../../core";
import { HAS_OWN_TILE, type Standing } from "../tables";

const OWN_TILES = sql.raw(`assetTiles INDEXED BY assetTilesInOrder WHERE ${HAS_OWN_TILE}`);

/** A tile of the computer's listing, or else of this device alone. */
export interface TileRef {
  mediaId: string | null;
  assetId: string | null;
}

/*
 * Content that the computer holds and does not list is in a locked folder, or has only just arrived. So an asset
 * that has a tile keeps it until a listing asked for later has left it out.
 */
const RESTATE = sql`
  REPLACE INTO assetTiles
  SELECT id, coalesce(date(createdAt / 1000, 'unixepoch', 'localtime'), '1970-01-01'), createdAt, CASE
      WHEN mediaId IS NOT NULL THEN 'listed'
      WHEN holding = 'held' AND was IN ('listed', 'hidden') THEN 'hidden'
      WHEN holding = 'held' THEN CASE was WHEN 'asked' THEN 'asked' ELSE 'held' END
      WHEN holding IS NULL AND hashed AND was = 'hidden' THEN 'hidden'
      ELSE 'shown' END, mediaId
  FROM (
    SELECT assets.id, createdAt, hashed, holding, assetTiles.standing AS was,
      (SELECT min(mediaId) FROM remoteParts WHERE remoteParts.sha256 = parts.sha256) AS mediaId
    FROM staleTiles CROSS JOIN assets ON assets.id = staleTiles.assetId
    LEFT JOIN parts ON parts.assetId = assets.id AND role = 'original'
    LEFT JOIN assetTiles ON assetTiles.assetId = assets.id
  )`;

/** Brings the stored standings up to date. Gives true when some asset now waits for a listing. */
export async function settleTiles(db: Database): Promise<boolean> {
  if (!(await db.selectFrom("staleTiles").selectAll().limit(1).executeTakeFirst())) return false;
  return db.transaction().execute(async (transaction) => {
    await sql`DELETE FROM assetTiles WHERE assetId IN (
      SELECT assetId FROM staleTiles WHERE NOT EXISTS (SELECT 1 FROM assets WHERE id = assetId)
    )`.execute(transaction);
    await RESTATE.execute(transaction);
    const held = await sql`SELECT 1 FROM staleTiles CROSS JOIN assetTiles USING (assetId)
      WHERE standing = 'held' LIMIT 1`.execute(transaction);
    await transaction.deleteFrom("staleTiles").execute();
    return held.rows.length > 0;
  });
}

async function advance(db: Database, from: Standing, to: Standing): Promise<boolean> {
  await settleTiles(db);
  const { rows } = await sql`UPDATE assetTiles SET standing = ${to}
    WHERE assetId IN (SELECT assetId FROM ${OWN_TILES} AND standing = ${from}) RETURNING 1`.execute(db);
  return rows.length > 0;
}

/** Call it before asking for the listing, and `hideUnlisted` once that has been read to its end. */
export const askAboutHeld = (db: Database) => advance(db, "held", "asked");
export const hideUnlisted = (db: Database) => advance(db, "asked", "hidden");

export async function readDays(db: Database): Promise<MediaDay[]> {
  const { rows } = await sql<MediaDay>`SELECT day, sum(count) AS count FROM (
      SELECT day, count(*) AS count FROM remoteMedia GROUP BY day
      UNION ALL SELECT day, count(*) FROM ${OWN_TILES} GROUP BY day
    ) GROUP BY day ORDER BY day DESC`.execute(db);
  return rows;
}

/** In the grid's order. A listed tile comes with the asset that lends it its id. */
export async function readTiles(
  db: Database,
  { day, offset = 0, limit = -1 }: { day?: string; offset?: number; limit?: number },
): Promise<TileRef[]> {
  const onDay = day === undefined ? sql`true` : sql`day = ${day}`;
  const { rows } = await sql<TileRef>`
    SELECT CASE WHEN listed THEN id END AS mediaId,
      CASE WHEN listed THEN (SELECT min(assetId) FROM assetTiles WHERE mediaId = tiles.id) ELSE id END AS assetId
    FROM (
      SELECT day, instant, id, 1 AS listed FROM remoteMedia WHERE ${onDay}
      UNION ALL SELECT day, instant, assetId, 0 FROM ${OWN_TILES} AND ${onDay}
      ORDER BY 1 DESC, 2 DESC, 3 DESC LIMIT ${limit} OFFSET ${offset}
    ) AS tiles`.execute(db);
  return rows;
}
