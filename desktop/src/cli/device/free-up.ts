import { join } from "node:path";
import type { HoldBackReason, Proof } from "@homeward/engine";
import { deviceDatabases } from "../../device/open-engine";
import { WHOLE_ROLL } from "../../device/roll";
import { countOf, formatBytes } from "../format";
import { fail, report, say } from "../output";
import { showProgress } from "../progress";
import { confirm } from "../prompts";
import { outsideLibrary } from "./mark-check";
import { countFiles, openRoll, pathsOf } from "./roll";
import { connect, withEngine } from "./session";

const REASONS: Record<HoldBackReason, string> = {
  not_backed_up: "it is not backed up",
  damaged: "the computer's copy is damaged, so run backup again",
  changed: "it has changed since it was backed up",
  not_original: "its original cannot be read",
  only_in_cloud: "its original is not on this computer",
  unreadable: "it cannot be read",
};

/** A proof may wait minutes on a slow disk, so only asking in between tells that from a computer that has gone. */
const HEARTBEAT_MS = 3000;

const idsOf = ({ proven }: Proof) => proven.map(({ assetId }) => assetId);
const onProgress = (done: number, total: number) =>
  showProgress({ label: "Checking both copies", done, total });

export function freeUp(dir: string, { yes }: { yes?: boolean }): Promise<void> {
  const { root, roll } = openRoll(dir);
  // The records only explain a refusal, so the proof can do without them while a backup has the database.
  const sql = deviceDatabases().open("roll", [root]) ?? undefined;

  const named = new Set<string>();
  function keep(assetId: string, why: string): void {
    if (!named.has(assetId)) say(...pathsOf(root, roll, assetId).map((path) => `Keeping ${path}: ${why}.`));
    named.add(assetId);
  }

  function nameHeldBack({ heldBack }: Proof): void {
    showProgress(null);
    for (const { assetId, reason } of heldBack) {
      keep(assetId, REASONS[reason]);
    }
    for (const assetId of roll.census().unsettled.keys()) keep(assetId, "it is still being written");
    for (const assetId of roll.heldOpen) keep(assetId, "a program still has it open and may write more");
  }

  let removeProven = async (_assetIds: string[]): Promise<string[]> => [];
  let heartbeat: NodeJS.Timeout | undefined;

  return withEngine(
    async (engine) => {
      await connect(engine);
      removeProven = async (assetIds) => roll.remove(await outsideLibrary(engine, root, assetIds));
      heartbeat = setInterval(engine.trust.check, HEARTBEAT_MS).unref();
      await engine.backup.setAlbums([WHOLE_ROLL]);
      await engine.backup.scan();
      const { assets, unreadable } = roll.census();
      for (const { message } of unreadable) fail(message);

      let assetIds = [...assets.keys()];
      if (!yes) {
        const proof = await engine.freeUp.check({ assetIds, onProgress });
        nameHeldBack(proof);
        assetIds = idsOf(proof);
        const offered = countFiles(roll, assetIds);
        const question = `Remove ${countOf(offered, "file")} (${formatBytes(proof.bytes)}) from ${dir}? The computer has each of them.`;
        if (offered > 0 && !(await confirm(question))) {
          fail("Nothing was removed. Answer yes, or pass --yes.");
          return report({ offered, removed: 0 }, []);
        }
      }

      const result = await engine.freeUp.remove({ assetIds, onProgress });
      nameHeldBack(result);
      const offeredIds = yes ? idsOf(result).filter((id) => !roll.heldOpen.has(id)) : assetIds;
      const gone = new Set(result.removed);
      for (const id of offeredIds) if (!gone.has(id)) fail(`${join(root, id)} was not removed.`);
      const removed = countFiles(roll, gone);
      report(
        { offered: countFiles(roll, offeredIds), removed },
        removed > 0
          ? `Removed ${countOf(removed, "file")}, which frees ${formatBytes(result.removedBytes)}.`
          : "Nothing was removed.",
      );
    },
    { sql, photos: { ...roll, remove: (assetIds) => removeProven(assetIds) } },
  ).finally(() => clearInterval(heartbeat));
}
