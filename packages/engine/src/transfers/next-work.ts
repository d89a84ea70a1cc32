import { CHUNK_BYTES, MAX_BATCH_FILES, MAX_FRAME_HEADER_BYTES } from "@homeward/protocol";
import { sql } from "kysely";
import type { Database } from "../core";
import { among } from "../database/bulk";
import { indexed } from "../database/core-schema";
import { isChunked, type ReadyJob } from "./jobs";

/** Room in a frame's header for one file, beside its names. */
const HEADER_BYTES_A_FILE = 400;
/** A character takes at most this much as JSON. */
const BYTES_A_CHARACTER = 6;

/** Enough to fill a batch of photos. After smaller files, and for them, more are looked at. */
const FIRST_LOOK = 8;

export interface Exclusions {
  runningIds: string[];
  /** Large content that is on its way: a second file with it waits, and is then a copy on the computer. */
  uploadingHashes: string[];
  downloadsOnly: boolean;
  /** Batches keep the link busy already, so a few small files wait for more to be hashed and go with them. */
  fullBatchesOnly: boolean;
}

function readyJobs(db: Database, { runningIds, uploadingHashes, downloadsOnly }: Exclusions) {
  return db
    .selectFrom("jobs")
    .where(indexed("ready"))
    .where("id", "not in", among(runningIds))
    .where((where) =>
      where.or([where("direction", "=", "down"), where("sha256", "not in", among(uploadingHashes))]),
    )
    .$if(downloadsOnly, (query) => query.where("direction", "=", "down"))
    .orderBy("rank");
}

/** Which of the next `limit` ready jobs go together: a large one alone, or small ones that fit one batch. */
async function choose(db: Database, exclusions: Exclusions, limit: number): Promise<string[]> {
  const candidates = await readyJobs(db, exclusions)
    .select(["id", "direction", "purpose", "sizeBytes"])
    .select(sql<number>`length(sourcePath) + length(destPath)`.as("characters"))
    .limit(limit)
    .execute();
  const [first] = candidates;
  if (!first || isChunked(first)) return first ? [first.id] : [];

  const ids: string[] = [];
  let contentRoom = CHUNK_BYTES;
  let headerRoom = MAX_FRAME_HEADER_BYTES;
  for (const job of candidates) {
    if (job.purpose !== first.purpose) break;
    const headerBytes = HEADER_BYTES_A_FILE + BYTES_A_CHARACTER * job.characters;
    if (job.sizeBytes > contentRoom || headerBytes > headerRoom) continue;
    ids.push(job.id);
    contentRoom -= job.sizeBytes;
    headerRoom -= headerBytes;
  }
  if (ids.length < candidates.length || ids.length === MAX_BATCH_FILES) return ids;
  if (ids.length === limit) return choose(db, exclusions, Math.min(MAX_BATCH_FILES, limit * 8));
  const couldGrow = first.direction === "up" && contentRoom > CHUNK_BYTES / 2;
  return couldGrow && exclusions.fullBatchesOnly ? [] : ids;
}

/** The jobs of the next batch or large file, in order. @param lastCount how many the one before had. */
export async function nextWork(db: Database, exclusions: Exclusions, lastCount: number): Promise<ReadyJob[]> {
  const ids = await choose(
    db,
    exclusions,
    Math.min(MAX_BATCH_FILES, FIRST_LOOK + Math.ceil(lastCount * 1.5)),
  );
  if (ids.length === 0) return [];
  const jobs = await db.selectFrom("jobs").selectAll().where("id", "in", among(ids)).execute();
  // The user may have paused or cancelled some since the first query.
  return jobs
    .filter((job): job is ReadyJob => job.state === "queued" && job.sha256 !== null)
    .sort((a, b) => a.rank - b.rank);
}
