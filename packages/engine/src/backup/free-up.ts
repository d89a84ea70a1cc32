import { MAX_LOOKUP_HASHES } from "@homeward/protocol";
import { sql } from "kysely";
import type { AssetRef, FreeUpApi, Proof, ProofOptions } from "../api";
import type { Runtime } from "../base";
import type { ServerClient } from "../client/server-client";
import type { Link } from "../core";
import { among } from "../database/bulk";
import { throwIfAborted } from "../lib/abort";
import { inGroupsOf } from "../lib/async";
import { MAX_REMOVALS } from "../ports";
import { toAssetRef } from "./backup";
import type { Holdings } from "./holdings";
import { prove } from "./proof";
import type { Reading } from "./read-asset";
import { forgetAssets } from "./scanner";

/** Assets a request to the computer, which is how often progress moves. */
const STEP = 32;

interface Passed {
  asset: AssetRef;
  reading: Reading;
}

export function createFreeUp(runtime: Runtime, link: Link, holdings: Holdings): FreeUpApi {
  const { db, ports } = runtime;

  async function candidatesFor(assetIds: string[] | undefined, proof: Proof): Promise<AssetRef[]> {
    const rows = await db
      .selectFrom("assets")
      .innerJoin("assetStates", "assetStates.id", "assets.id")
      .select(["assets.id", "filename", "isVideo", "createdAt", "state"])
      .$if(assetIds !== undefined, (query) => query.where("assets.id", "in", among(assetIds ?? [])))
      .orderBy("createdAt")
      .execute();
    return rows.flatMap((row) => {
      if (assetIds || row.state === "synced") return toAssetRef(row);
      proof.heldBack.push({
        ...toAssetRef(row),
        reason: row.state === "inCloud" ? "only_in_cloud" : "not_backed_up",
      });
      return [];
    });
  }

  /** A long proof leaves time for a deletion there, or an edit here, after an asset has had its turn. */
  async function stillStanding(
    client: ServerClient,
    passed: Passed[],
    proof: Proof,
  ): Promise<Proof["proven"]> {
    const held = new Set<string>();
    const allHashes = passed.flatMap(({ reading }) => reading.parts.map((part) => part.sha256));
    for (const hashes of inGroupsOf(MAX_LOOKUP_HASHES, allHashes)) {
      const { states } = await client.call("lookUp", { hashes });
      for (const [index, sha256] of hashes.entries()) if (states[index] === "held") held.add(sha256);
    }
    const proven: Proof["proven"] = [];
    for (const { asset, reading } of passed) {
      const now = await ports.photos.parts(asset.assetId).catch(() => null);
      const sameParts = now?.version === reading.version && now.parts.length === reading.parts.length;
      if (!sameParts) proof.heldBack.push({ ...asset, reason: "changed" });
      else if (!reading.parts.every((part) => held.has(part.sha256)))
        proof.heldBack.push({ ...asset, reason: "not_backed_up" });
      else proven.push({ ...asset, sizeBytes: reading.parts.reduce((sum, part) => sum + part.sizeBytes, 0) });
    }
    return proven;
  }

  /** Proves a prompt's worth at a time, and hands over each lot while its proof is fresh. */
  async function run(
    { assetIds, onProgress, signal }: ProofOptions,
    goOn: (lot: Proof["proven"]) => Promise<boolean>,
  ) {
    const proof: Proof = { proven: [], bytes: 0, heldBack: [] };
    await link.refresh();
    const client = await link.client();
    await holdings.askAboutUnknown(client, signal ?? runtime.closing);
    const candidates = await candidatesFor(assetIds, proof);

    let done = 0;
    onProgress?.(done, candidates.length);
    for (const lot of inGroupsOf(MAX_REMOVALS, candidates)) {
      const passed: Passed[] = [];
      for (const step of inGroupsOf(STEP, lot)) {
        const verdicts = await prove(
          runtime,
          client,
          holdings,
          step.map((asset) => asset.assetId),
          signal,
        );
        for (const asset of step) {
          const verdict = verdicts.get(asset.assetId);
          if (verdict && "reason" in verdict) proof.heldBack.push({ ...asset, reason: verdict.reason });
          if (verdict && "reading" in verdict) passed.push({ asset, reading: verdict.reading });
        }
        done += step.length;
        onProgress?.(done, candidates.length);
      }
      holdings.onChange();
      const proven = await stillStanding(client, passed, proof);
      proof.proven.push(...proven);
      proof.bytes += proven.reduce((sum, asset) => sum + asset.sizeBytes, 0);
      throwIfAborted(signal);
      if (proven.length > 0 && !(await goOn(proven))) break;
    }
    return proof;
  }

  return {
    estimate: () =>
      db
        .selectFrom("parts")
        .select([sql<number>`count(DISTINCT assetId)`.as("count"), sql<number>`total(sizeBytes)`.as("bytes")])
        .where("assetId", "not in", db.selectFrom("unsynced").select("id"))
        .where("exact", "=", 1)
        .executeTakeFirstOrThrow(),

    findsMark: async (mark) => (await (await link.client()).call("findMark", { mark })).found,

    check: (options = {}) => run(options, async () => true),

    async remove(options = {}) {
      const removed: string[] = [];
      let removedBytes = 0;
      const proof = await run(options, async (lot) => {
        const confirmed = new Set(await ports.photos.remove(lot.map((asset) => asset.assetId)));
        for (const { assetId, sizeBytes } of lot.filter((asset) => confirmed.has(asset.assetId))) {
          removed.push(assetId);
          removedBytes += sizeBytes;
        }
        await forgetAssets(db, [...confirmed]);
        runtime.changed("media", "backup");
        holdings.onChange();
        // A declined prompt ends it: the user is not asked again for the next lot.
        return confirmed.size > 0;
      });
      return { ...proof, removed, removedBytes };
    },
  };
}
