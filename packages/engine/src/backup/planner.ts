import { backupFolder, joinPath, localCaptureTime, MediaFacts, safeName } from "@homeward/protocol";
import { sql } from "kysely";
import type { Runtime } from "../base";
import { indexed } from "../database/core-schema";
import type { JobRow } from "../database/tables";
import { produceAndSave } from "../lib/async";
import { BACKUP, jobId, newJob } from "../transfers/jobs";
import type { BackupQueue } from "../transfers/queue";
import type { PartSpec } from "./photo-origin";

/**
 * How far hashing runs ahead of sending. Further would gain nothing, hold up newer photos,
 * and on iPhone keep more copies of large videos on disk.
 */
const AHEAD = { jobs: 2000, bytes: 512 * 1024 * 1024 };
const PLAN_ROWS = 512;
const FACTS_AT_ONCE = 4;
/** Above the rank of every request of the user's, and less the time of capture, so that the newest goes first. */
const BACKUP_RANK = 2 ** 52;

export interface Backlog {
  jobs: number;
  /** Of the jobs that can run now. */
  ready: number;
  bytes: number;
}

/** The next file is always hashed while one is sent, however large that is. */
export const isFarAhead = ({ jobs, ready, bytes }: Backlog) =>
  jobs >= AHEAD.jobs || (ready > 1 && bytes >= AHEAD.bytes);

export function measureBacklog({ db }: Runtime): Promise<Backlog> {
  return db
    .selectFrom("jobs")
    .select([
      sql<number>`count(*)`.as("jobs"),
      sql<number>`total(retryAt IS NULL AND error IS NOT 'disk_full')`.as("ready"),
      sql<number>`total((retryAt IS NULL) * sizeBytes)`.as("bytes"),
    ])
    .where("state", "=", "queued")
    .where("purpose", "=", BACKUP)
    .executeTakeFirstOrThrow();
}

/**
 * The parts that the computer lacks and no job covers. A later part waits until its original is held, so that it
 * can go beside it. Offline, what has not been asked about is queued too; the queue asks before it sends.
 */
function partsToSend({ db }: Runtime, online: boolean, limit: number) {
  const open = db.selectFrom("parts").select(["assetId", "key"]).where(indexed("notHeld"));
  const uncovered = open.where(
    sql<boolean>`CASE holding WHEN 'absent' THEN NOT EXISTS (
        SELECT 1 FROM jobs INDEXED BY jobsByHash WHERE jobs.sha256 = parts.sha256 AND purpose = 'backup' AND state != 'done')
      WHEN 'deleted' THEN false
      ELSE ${online ? 0 : 1} AND NOT EXISTS (
        SELECT 1 FROM jobs INDEXED BY jobsByHash WHERE jobs.sha256 = parts.sha256 AND purpose = 'backup') END`,
  );
  return db
    .selectFrom(uncovered.as("wanted"))
    .crossJoin("parts as part")
    .crossJoin("assets as asset")
    .crossJoin("parts as original")
    .whereRef("part.assetId", "=", "wanted.assetId")
    .whereRef("part.key", "=", "wanted.key")
    .whereRef("asset.id", "=", "wanted.assetId")
    .whereRef("original.assetId", "=", "wanted.assetId")
    .where("original.role", "=", "original")
    .where((where) => where.or([where("part.role", "=", "original"), where("original.holding", "=", "held")]))
    .select(["part.assetId", "part.key", "part.role", "part.name", "part.sha256", "part.sizeBytes"])
    .select(["asset.version", "asset.createdAt", "asset.width", "asset.height", "asset.durationSec"])
    .select("original.sha256 as original")
    .orderBy("asset.createdAt", "desc")
    .limit(limit)
    .execute();
}

type Wanted = Awaited<ReturnType<typeof partsToSend>>[number];

async function jobFor({ ports }: Runtime, part: Wanted): Promise<JobRow> {
  const { assetId, key, role, sha256, sizeBytes, version } = part;
  // Metadata that cannot be read or makes no sense never keeps a photo from being backed up.
  const facts =
    MediaFacts.safeParse(await ports.photos.facts(assetId).catch(() => null)).data ??
    MediaFacts.safeParse({ ...part, takenAt: localCaptureTime(part.createdAt) }).data ??
    ({
      takenAt: localCaptureTime(ports.clock.now()),
      width: 0,
      height: 0,
      durationSec: null,
    } satisfies MediaFacts);
  const name = safeName(part.name);
  const original = role === "original" ? undefined : part.original;
  const spec: PartSpec = {
    assetId,
    key,
    version,
    target: { kind: "backup", ...facts, name, role, original },
  };
  const places = {
    name: part.name,
    sourcePath: part.name,
    destPath: joinPath(backupFolder(facts.takenAt), name),
  };
  const id = jobId(ports.crypto, BACKUP, sha256);
  const rank = BACKUP_RANK - part.createdAt;
  return newJob({ id, direction: "up", purpose: BACKUP, rank, assetId, sizeBytes, sha256, ...places }, spec);
}

/** Queues what is hashed and missing from the computer, one job a content, as far as the backlog allows. */
export async function queueMissing(
  runtime: Runtime,
  queue: BackupQueue,
  online: boolean,
  signal: AbortSignal,
) {
  while (!signal.aborted) {
    const backlog = await measureBacklog(runtime);
    const wanted = await partsToSend(
      runtime,
      online,
      Math.min(PLAN_ROWS, Math.max(0, 2 * AHEAD.jobs - backlog.jobs)),
    );
    if (wanted.length === 0) return backlog;
    const distinct = [...new Map(wanted.reverse().map((part) => [part.sha256, part])).values()].reverse();
    await produceAndSave(distinct, Math.max(FACTS_AT_ONCE, runtime.options.hashers ?? 0), {
      clock: runtime.ports.clock,
      produce: (part) => jobFor(runtime, part),
      save: queue.add,
      shouldStop: () => signal.aborted,
    });
  }
  return measureBacklog(runtime);
}

/** Drops the jobs of assets that have changed or left the enabled albums, and stopped ones that are not needed. */
export function dropObsolete(queue: BackupQueue): Promise<void> {
  return queue.drop(
    () => sql<boolean>`purpose = 'backup' AND state IN ('queued', 'paused', 'failed', 'cancelled') AND NOT EXISTS (
      SELECT 1 FROM parts WHERE parts.assetId = jobs.assetId AND parts.sha256 = jobs.sha256
        AND (jobs.state = 'queued' OR holding IS NULL OR holding = 'absent'))`,
  );
}
