import { hasCode, type UploadTarget } from "@homeward/protocol";
import type { Runtime } from "../base";
import { among } from "../database/bulk";
import type { JobRow } from "../database/tables";
import type { JobResult } from "../transfers/jobs";
import type { BackupQueue } from "../transfers/queue";
import { type Origin, sourceChanged } from "../transfers/task";
import { unreadable } from "./hasher";
import type { Answer, Holdings } from "./holdings";

/** How often an asset may change on its way before that counts as a failure. */
const RESTARTS = 3;

export interface PartSpec {
  assetId: string;
  key: string;
  /** The asset's version when this part was hashed. */
  version: string;
  target: Extract<UploadTarget, { kind: "backup" }>;
}

const specOf = (job: JobRow): PartSpec => JSON.parse(job.spec);

function answersIn(result: JobResult): Answer[] {
  const { original } = specOf(result.job).target;
  const askAgain: Answer[] = original ? [[original, null]] : [];
  if ("error" in result) return hasCode(result.error, "original_missing") ? askAgain : [];
  if (result.outcome !== "deleted") return [[result.job.sha256, "held"]];
  // For a later part, "deleted" may speak of its original and not of itself.
  return [[result.job.sha256, original ? null : "deleted"], ...askAgain];
}

/** The photo library as a source of uploads. */
export function photoOrigin(runtime: Runtime, holdings: Holdings, queue: BackupQueue): Origin {
  const { db, ports, settings } = runtime;
  const restarts = new Map<string, number>();

  return {
    async open(job) {
      const { assetId, key } = specOf(job);
      return (await ports.photos.openPart(assetId, key, settings.state.getState().fetchCloudOriginals)).uri;
    },
    target: (job) => specOf(job).target,
    async assertUnchanged(job) {
      const { assetId, version } = specOf(job);
      if ((await ports.photos.parts(assetId))?.version !== version) throw sourceChanged(job);
    },
    wasJustAbsent: (job) => holdings.wasJustAbsent(job.sha256),
    // Noted before sending, so that a run killed between the computer's storing and its reply is still counted.
    async sending(jobs) {
      const ids = among(jobs.map((job) => specOf(job).assetId));
      await db.updateTable("assets").set({ unannounced: 1 }).where("id", "in", ids).execute();
    },
    expectAnswers() {
      const record = holdings.expectAnswers();
      return (results) => record(results.flatMap(answersIn));
    },
    async startOver(job, error) {
      const { assetId, version } = specOf(job);
      const count = (restarts.get(assetId) ?? 0) + 1;
      restarts.set(assetId, count % (RESTARTS + 1));
      await db.transaction().execute(async (transaction) => {
        const hashedAsset = transaction
          .selectFrom("assets")
          .where("id", "=", assetId)
          .where("version", "=", version);
        const asset = await hashedAsset.select("attempts").executeTakeFirst();
        if (asset) {
          const columns =
            count > RESTARTS ? unreadable(error, asset.attempts, ports.clock.now()) : { hashed: 0 as const };
          await transaction.deleteFrom("parts").where("assetId", "=", assetId).execute();
          await transaction.updateTable("assets").set(columns).where("id", "=", assetId).execute();
        }
        await transaction.deleteFrom("jobs").where("id", "=", job.id).execute();
      });
      await queue.abandon([job]);
    },
    async release(job) {
      const { assetId, key } = specOf(job);
      await ports.photos.releasePart(assetId, key);
    },
  };
}
