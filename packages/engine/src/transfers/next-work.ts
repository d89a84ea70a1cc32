import { CHUNK_BYTES, MAX_BATCH_FILES, MAX_FRAME_HEADER_BYTES } from "@homeward/protocol";
import type { Database } from "../core";
import { among } from "../database/bulk";
import { indexed } from "../database/core-schema";
import { isChunked, type ReadyJob } from "./jobs";

/** Room in a frame's header for one file, beside its names. */
const HEADER_BYTES_A_FILE = 400;
/** A character takes at most this much as JSON. */
const BYTES_A_CHARACTER = 6;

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

/** Null when no job is ready. */
export async function nextRank(db: Database, exclusions: Exclusions): Promise<number | null> {
  return (await readyJobs(db, exclusions).select("rank").limit(1).executeTakeFirst())?.rank ?? null;
}

/** The first ready job: alone if it is large, or else with those that follow it and fit the same batch. */
export async function nextWork(db: Database, exclusions: Exclusions): Promise<ReadyJob[]> {
  const ready = readyJobs(db, exclusions).selectAll().$narrowType<{ sha256: string }>();
  const first = await ready.limit(1).executeTakeFirst();
  if (!first || isChunked(first)) return first ? [first] : [];

  const likelyCount = Math.min(MAX_BATCH_FILES, Math.ceil((2 * CHUNK_BYTES) / (first.sizeBytes + 1)) + 6);
  const batch: ReadyJob[] = [];
  let contentRoom = CHUNK_BYTES;
  let headerRoom = MAX_FRAME_HEADER_BYTES;
  const following = await ready.limit(likelyCount).execute();
  for (const job of following) {
    if (job.purpose !== first.purpose) break;
    const headerBytes =
      HEADER_BYTES_A_FILE + BYTES_A_CHARACTER * (job.destPath.length + job.sourcePath.length);
    if (job.sizeBytes > contentRoom || headerBytes > headerRoom) continue;
    batch.push(job);
    contentRoom -= job.sizeBytes;
    headerRoom -= headerBytes;
  }
  const couldGrow =
    batch.length === following.length && batch.length < likelyCount && contentRoom > CHUNK_BYTES / 2;
  return couldGrow && first.direction === "up" && exclusions.fullBatchesOnly ? [] : batch;
}
