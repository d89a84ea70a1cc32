import { HomewardError } from "@homeward/protocol";
import { sql } from "kysely";
import type { Runtime } from "../base";
import { among, insertRows, updateRows } from "../database/bulk";
import { indexed } from "../database/core-schema";
import { produceAndSave } from "../lib/async";
import { isChunked, retryTime } from "../transfers/jobs";
import { type Reading, readAsset } from "./read-asset";
import { forgetAssets } from "./scanner";

const PAGE = 512;
/** For an asset that waits on something outside the app: iCloud, or photo access. */
const LOOK_AGAIN_MS = 30 * 60_000;

interface Unhashed {
  id: string;
  version: string;
  isVideo: number;
  attempts: number;
}

type Result = { asset: Unhashed; reading: Reading | null } | { asset: Unhashed; error: HomewardError };

/** The columns of an asset that could not be read. Waiting uses no attempt. */
export function unreadable(error: HomewardError, attemptsBefore: number, now: number) {
  const waits = error.remedy === "wait";
  const attempts = waits ? attemptsBefore : attemptsBefore + 1;
  const retryAt = waits ? now + LOOK_AGAIN_MS : retryTime(error, attempts, now);
  return { hashed: 0 as const, error: error.code, errorMessage: error.message, attempts, retryAt };
}

async function save({ db, ports }: Runtime, given: Result[]): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    const ids = among(given.map(({ asset }) => asset.id));
    const rows = await transaction
      .selectFrom("assets")
      .select(["id", "version"])
      .where("id", "in", ids)
      .execute();
    const versions = new Map(rows.map(({ id, version }) => [id, version]));
    // A scan may have seen a newer version, or none, while this one was read.
    const results = given.filter(({ asset }) => versions.get(asset.id) === asset.version);

    const read = results.flatMap((result) =>
      "reading" in result ? [{ id: result.asset.id, ...result.reading }] : [],
    );
    await forgetAssets(
      transaction,
      read.filter(({ parts }) => !parts).map(({ id }) => id),
    );
    const hashed = read.filter(({ parts }) => parts);
    await insertRows(
      transaction,
      "parts",
      hashed.flatMap(({ parts }) => parts ?? []),
    );
    const clean = { hashed: 1, hashStarts: 0, error: null, errorMessage: null, retryAt: null } as const;
    await updateRows(
      transaction,
      "assets",
      hashed.map(({ id, version }) => ({ id, version, ...clean })),
    );

    const failed = results
      .filter((result) => "error" in result)
      .filter(({ error }) => error.code !== "cancelled");
    const now = ports.clock.now();
    await updateRows(
      transaction,
      "assets",
      failed.map(({ asset, error }) => ({ id: asset.id, ...unreadable(error, asset.attempts, now) })),
    );
  });
}

export interface HashingHooks {
  signal: AbortSignal;
  allowCloud(): boolean;
  /** Enough is hashed and waiting to be sent. */
  isAhead(): boolean;
  began(): void;
  hashed(bytes: number): void;
  saved(): void;
}

/** Hashes the assets that have no hashes yet, newest first, until it is far enough ahead of the uploads. */
export async function hashAssets(runtime: Runtime, hooks: HashingHooks): Promise<void> {
  const { db, ports, options } = runtime;
  const shouldStop = () => hooks.signal.aborted || hooks.isAhead();

  async function produce(asset: Unhashed): Promise<Result> {
    if (asset.isVideo) {
      await db
        .updateTable("assets")
        .set({ hashStarts: sql`hashStarts + 1` })
        .where("id", "=", asset.id)
        .execute();
    }
    try {
      const { signal } = hooks;
      const reading = await readAsset(ports, asset.id, {
        allowCloud: hooks.allowCloud(),
        signal,
        keep: isChunked,
      });
      hooks.hashed(reading?.parts.reduce((sum, part) => sum + part.sizeBytes, 0) ?? 0);
      return { asset, reading };
    } catch (error) {
      return { asset, error: HomewardError.from(error, "source_unreadable") };
    }
  }

  while (!shouldStop()) {
    const page = await db
      .selectFrom("assets")
      .select(["id", "version", "isVideo", "attempts"])
      .where(indexed("unhashed"))
      .where((where) => where.or([where("error", "is", null), where("retryAt", "<=", ports.clock.now())]))
      .orderBy("hashStarts")
      .orderBy("createdAt", "desc")
      .limit(PAGE)
      .execute();
    if (page.length === 0) return;
    hooks.began();
    await produceAndSave(page, options.hashers ?? 1, {
      clock: ports.clock,
      produce,
      shouldStop,
      save: (results) => save(runtime, results).then(hooks.saved),
    });
  }
}
