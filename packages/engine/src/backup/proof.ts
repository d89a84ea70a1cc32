import { type BlobState, hasCode, MAX_VERIFY_HASHES } from "@homeward/protocol";
import type { HoldBackReason } from "../api";
import type { Runtime } from "../base";
import type { ServerClient } from "../client/server-client";
import { among } from "../database/bulk";
import type { PartRow } from "../database/tables";
import { throwIfAborted } from "../lib/abort";
import { forEachLimited, inGroupsOf } from "../lib/async";
import type { Holdings } from "./holdings";
import { type Reading, readAsset } from "./read-asset";

export type Verdict = { reading: Reading } | { reason: HoldBackReason } | { gone: true };

async function readAfresh({ ports }: Runtime, assetId: string, signal?: AbortSignal): Promise<Verdict> {
  try {
    // A copy kept for an upload would prove only what the asset was then.
    for (const { key } of (await ports.photos.parts(assetId))?.parts ?? [])
      await ports.photos.releasePart(assetId, key);
    const reading = await readAsset(ports, assetId, { allowCloud: false, signal });
    if (!reading) return { gone: true };
    return reading.parts.every((part) => part.exact) ? { reading } : { reason: "not_original" };
  } catch (error) {
    throwIfAborted(signal);
    return { reason: hasCode(error, "only_in_cloud") ? "only_in_cloud" : "unreadable" };
  }
}

async function reReadOnComputer(
  client: ServerClient,
  holdings: Holdings,
  parts: PartRow[],
  signal?: AbortSignal,
) {
  const states = new Map<string, BlobState>();
  for (const group of inGroupsOf(MAX_VERIFY_HASHES, parts)) {
    const hashes = group.map((part) => part.sha256);
    const workBytes = group.reduce((sum, part) => sum + part.sizeBytes, 0);
    const record = holdings.expectAnswers();
    const reply = await client.call("verify", { hashes }, { signal, workBytes });
    const answers = hashes.map((sha256, index): [string, BlobState] => [
      sha256,
      reply.states[index] ?? "absent",
    ]);
    for (const [sha256, state] of answers) states.set(sha256, state);
    await record(answers);
  }
  return states;
}

/**
 * The one proof behind every removal from this device. An asset passes only if its parts, listed and hashed here
 * just now, have each just been read again and hashed from the computer's disk. The records explain a refusal,
 * and never allow a removal.
 */
export async function prove(
  runtime: Runtime,
  client: ServerClient,
  holdings: Holdings,
  assetIds: string[],
  signal?: AbortSignal,
): Promise<Map<string, Verdict>> {
  const { db, options } = runtime;
  const recorded = await db.selectFrom("parts").selectAll().where("assetId", "in", among(assetIds)).execute();
  const verdicts = new Map<string, Verdict>();
  await forEachLimited(assetIds, options.hashers ?? 1, async (assetId) => {
    verdicts.set(assetId, await readAfresh(runtime, assetId, signal));
  });

  const readParts = [...verdicts.values()].flatMap((verdict) =>
    "reading" in verdict ? verdict.reading.parts : [],
  );
  const states = await reReadOnComputer(client, holdings, readParts, signal);

  for (const [assetId, verdict] of verdicts) {
    if (!("reading" in verdict)) continue;
    const before = recorded.filter((part) => part.assetId === assetId);
    const recordOf = ({ sha256 }: PartRow) => before.find((part) => part.sha256 === sha256);
    const lacking = verdict.reading.parts.filter((part) => states.get(part.sha256) !== "held");
    if (lacking.length === 0) continue;

    if (before.length > 0 && !lacking.every(recordOf)) {
      verdicts.set(assetId, { reason: "changed" });
      // The bytes may have changed under the same version, which no scan would see.
      await db.transaction().execute(async (transaction) => {
        await transaction.deleteFrom("parts").where("assetId", "=", assetId).execute();
        await transaction.updateTable("assets").set({ hashed: 0 }).where("id", "=", assetId).execute();
      });
    } else {
      const wasHeld = (part: PartRow) =>
        recordOf(part)?.holding === "held" && states.get(part.sha256) === "absent";
      verdicts.set(assetId, { reason: lacking.some(wasHeld) ? "damaged" : "not_backed_up" });
    }
  }
  return verdicts;
}
