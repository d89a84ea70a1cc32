import type { ErrorCode } from "@homeward/protocol";
import { sql } from "kysely";
import type { BackupStatus } from "../api";
import type { Database } from "../core";
import type { PhotoAccess } from "../ports";
import { secondsFor } from "../transfers/meter";

export type Counts = Pick<
  BackupStatus,
  "total" | "synced" | "left" | "failed" | "failureCause" | "inCloud" | "deleted"
>;

export async function countAssets(db: Database): Promise<Counts> {
  const count = sql<number>`count(*)`.as("count");
  // One transaction, or an asset hashed between the two queries would be counted as synced.
  const [{ count: total }, groups] = await db
    .transaction()
    .execute(
      async (transaction) =>
        [
          await transaction.selectFrom("assets").select(count).executeTakeFirstOrThrow(),
          await transaction
            .selectFrom("unsynced")
            .select(["state", "error", count])
            .groupBy(["state", "error"])
            .orderBy("count", "desc")
            .execute(),
        ] as const,
    );
  const inState = (state: string) =>
    groups.reduce((sum, group) => (group.state === state ? sum + group.count : sum), 0);
  const counts = {
    left: inState("pending"),
    failed: inState("failed"),
    inCloud: inState("inCloud"),
    deleted: inState("deleted"),
  };
  const worst = groups.find((group) => group.state === "failed");
  return {
    ...counts,
    total,
    synced: total - counts.left - counts.failed - counts.inCloud - counts.deleted,
    failureCause: worst ? (worst.error ?? "cancelled") : null,
  };
}

export function countParts(db: Database): Promise<{ held: number; deleted: number }> {
  // A later part of a deleted original is skipped with it, whatever is known of its own content.
  const skipped = sql`assetId IN (SELECT id FROM unsynced WHERE state = 'deleted')`;
  return db
    .selectFrom("parts")
    .select([
      sql<number>`total(holding IS 'held')`.as("held"),
      sql<number>`total(holding IS NOT 'held' AND ${skipped})`.as("deleted"),
    ])
    .executeTakeFirstOrThrow();
}

export interface Circumstances {
  access: PhotoAccess;
  hasAlbums: boolean;
  /** Auto-sync is on, or the user has asked for this run. */
  wanted: boolean;
  paused: boolean;
  /** The albums have not been listed since the app started, or are being listed now. */
  scanning: boolean;
  scanError: ErrorCode | null;
  connectionProblem: ErrorCode | null;
  /** Why the queue does not move, although the computer is there. */
  queueProblem: ErrorCode | null;
  /** Something is being hashed or sent. */
  busy: boolean;
  /** All that is left are jobs that the user has paused one by one. */
  onlyPausedJobs: boolean;
}

export function phaseOf(counts: Counts, now: Circumstances): Pick<BackupStatus, "phase" | "reason"> {
  const waiting = (reason: ErrorCode) => ({ phase: "waiting" as const, reason });
  const plainly = (phase: BackupStatus["phase"]) => ({ phase, reason: null });

  if (now.access === "denied") return waiting("photo_access_denied");
  if (!now.hasAlbums) return plainly("off");
  if (now.connectionProblem === "not_paired") return waiting("not_paired");
  if (counts.left > 0) {
    if (now.paused) return plainly("paused");
    if (!now.wanted && !now.busy) return plainly("off");
    if (now.connectionProblem) return waiting(now.connectionProblem);
    if (now.queueProblem && !now.busy) return waiting(now.queueProblem);
    return plainly(now.onlyPausedJobs && !now.busy ? "paused" : "working");
  }
  if (now.scanError) return waiting(now.scanError);
  if (now.scanning) return plainly("scanning");
  // Nothing is left, yet "all backed up" would be the word of a computer that cannot vouch for it.
  if (now.connectionProblem && !["no_wifi", "unreachable"].includes(now.connectionProblem)) {
    return waiting(now.connectionProblem);
  }
  return counts.inCloud > 0 ? waiting("only_in_cloud") : plainly("done");
}

/** What is not hashed yet is taken to be of the size that this run has seen so far. */
export function estimateSeconds(
  left: number,
  queued: { jobs: number; bytes: number },
  meanBytes: number,
  bytesPerSecond: number | null,
): number | null {
  return left === 0
    ? null
    : secondsFor(queued.bytes + Math.max(0, left - queued.jobs) * meanBytes, bytesPerSecond);
}
