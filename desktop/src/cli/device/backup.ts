import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import type { Engine } from "@homeward/engine";
import type { ErrorCode } from "@homeward/protocol";
import { type FolderRoll, SETTLE_MS, WHOLE_ROLL } from "../../device/roll";
import { countOf } from "../format";
import { fail, warn } from "../output";
import { followProgress } from "./backup-progress";
import { keepWatch } from "./backup-watch";
import { aboutFile, conclude } from "./conclude";
import { allPages } from "./jobs";
import { countFiles, openRoll, pathsOf } from "./roll";
import { claimDatabase, interruption, obstacle, withEngine } from "./session";

/** How often a run goes back for files that are still being written. */
const SETTLING_ROUNDS = 15;

async function runToEnd(engine: Engine, roll: FolderRoll, signal: AbortSignal): Promise<ErrorCode | null> {
  for (let round = 0; ; round++) {
    const { stoppedBy } = await engine.runOnce(signal);
    if (stoppedBy) return stoppedBy;
    const problems = await allPages(engine.backup.problems);
    const growing =
      roll.census().unsettled.size > 0 || problems.some(({ error }) => error === "source_changed");
    if (!growing || round === SETTLING_ROUNDS) return null;
    await sleep(SETTLE_MS, null, { signal }).catch(() => {});
    await engine.transfers.retryFailed();
  }
}

/** Says what was left out, and counts the roll's files by how they stand now. */
async function takeStock({ backup }: Engine, root: string, roll: FolderRoll, uploaded: number) {
  const { assets, ignored, unsettled, unreadable } = roll.census();
  for (const { message } of unreadable) fail(message);
  const growing = [...unsettled.keys()].flatMap((id) => pathsOf(root, roll, id));
  for (const path of growing) fail(`${path} is still being written.`);
  for (const { assetId, errorMessage } of await allPages(backup.problems))
    fail(aboutFile(join(root, assetId), errorMessage));

  const { left, failed: failedAssets, deleted } = backup.state.getState();
  if (deleted > 0)
    warn(
      `Skipped ${countOf(deleted, "item")} that had been deleted from the computer. \`homeward put\` stores them again.`,
    );
  if (ignored > 0)
    warn(
      `Ignored ${countOf(ignored, "file")} other than photos and videos. \`homeward put\` stores any file.`,
    );

  const files = countFiles(
    roll,
    [...assets.keys()].filter((id) => !unsettled.has(id)),
  );
  const unsynced = left + failedAssets;
  const known = unsynced === 0 ? { held: files, deleted: 0 } : await backup.countParts();
  const missing = Math.max(unsynced, files - known.held - known.deleted);
  const failed = missing + growing.length + unreadable.length;
  return { uploaded, skipped: Math.max(0, files - missing - uploaded), failed, ignored };
}

export function backup(dir: string, { watch }: { watch?: boolean }): Promise<void> {
  const { root, roll } = openRoll(dir);
  const sql = claimDatabase("roll", [root], `A backup of ${dir}`);

  return withEngine(
    async (engine) => {
      const link = engine.trust.state.getState();
      if (link.status === "unpaired") throw obstacle("not_paired", link);
      let uploaded = 0;
      engine.transfers.onSettled(({ outcome }) => {
        if (outcome === "stored") uploaded++;
      });
      const stopDrawing = followProgress(engine, roll);

      await engine.backup.setAlbums([WHOLE_ROLL]);
      await engine.transfers.retryFailed();
      const signal = interruption();
      const stoppedBy = await (watch ? keepWatch(engine, root, signal) : runToEnd(engine, roll, signal));
      // A run that could not start may have ended before its scan did.
      if (stoppedBy) await engine.backup.scan();
      stopDrawing();

      conclude(engine, stoppedBy, await takeStock(engine, root, roll, uploaded));
    },
    { sql, photos: roll },
  );
}
