import { MAX_LOOKUP_HASHES } from "@homeward/protocol";
import { createStore } from "zustand/vanilla";
import type { AssetRef, BackupApi, BackupStatus } from "../api";
import type { Runtime } from "../base";
import { among } from "../database/bulk";
import { indexed } from "../database/core-schema";
import { inGroupsOf } from "../lib/async";
import { throttle } from "../lib/throttle";
import { BACKUP } from "../transfers/jobs";
import type { BackupQueue } from "../transfers/queue";
import type { Connection } from "../trust/connection";
import { reasonOf } from "../trust/reasons";
import type { Holdings } from "./holdings";
import { photoOrigin } from "./photo-origin";
import { measureBacklog } from "./planner";
import { listAlbums, saveAlbums } from "./scanner";
import { countAssets, countParts, estimateSeconds, phaseOf } from "./status";
import { BackupWorker } from "./worker";

const LAST_FINISHED = "backup.lastFinishedAt";
const STATUS_GAP_MS = 250;

export interface Backup extends BackupApi {
  retryUnreadable(): Promise<void>;
  publishNow(): Promise<void>;
}

export const toAssetRef = (row: {
  id: string;
  filename: string;
  isVideo: number;
  createdAt: number;
}): AssetRef => ({
  assetId: row.id,
  filename: row.filename,
  isVideo: row.isVideo === 1,
  createdAt: row.createdAt,
});

export async function createBackup(
  runtime: Runtime,
  connection: Connection,
  holdings: Holdings,
  queue: BackupQueue,
): Promise<Backup> {
  const { db, facts, ports, settings } = runtime;
  const worker = new BackupWorker(runtime, connection, holdings, queue);
  queue.setBackupOrigin(photoOrigin(runtime, holdings, queue));
  await worker.load();
  let lastFinishedAt = await facts.get<number>(LAST_FINISHED);
  /** Whether `lastFinishedAt` speaks of the latest scan and of all that was sent since. */
  let finishNoted = false;

  async function describe(): Promise<BackupStatus> {
    const { scanning, scanError } = worker;
    const [counts, backlog] = [await countAssets(db), await measureBacklog(runtime)];
    const transfers = queue.state.getState();
    const link = connection.state.getState();
    const paused = db
      .selectFrom("jobs")
      .select("id")
      .where("state", "=", "paused")
      .where("purpose", "=", BACKUP);
    const phase = phaseOf(counts, {
      access: worker.access,
      hasAlbums: worker.hasAlbums,
      wanted: worker.wanted,
      paused: settings.state.getState().paused,
      scanning,
      scanError,
      connectionProblem: reasonOf(link),
      queueProblem: queue.stall.getState().cause ?? (backlog.jobs > 0 ? transfers.waitingFor : null),
      busy: worker.isHashing || (backlog.ready > 0 && !queue.stall.getState().cause),
      onlyPausedJobs: backlog.jobs === 0 && Boolean(await paused.limit(1).executeTakeFirst()),
    });

    const finished =
      worker.hasAlbums && worker.access !== "denied" && !scanning && !scanError && counts.left === 0;
    if (finished && worker.requested) {
      worker.requested = false;
      worker.reconsider();
    }
    if (!finished || counts.failed > 0) finishNoted = false;
    else if (!finishNoted && link.status === "online") {
      finishNoted = true;
      lastFinishedAt = ports.clock.now();
      await facts.set(LAST_FINISHED, lastFinishedAt);
    }

    const { assets, bytes } = worker.hashedSoFar;
    const secondsLeft = estimateSeconds(
      counts.left,
      backlog,
      assets && bytes / assets,
      transfers.bytesPerSecond,
    );
    return {
      ...counts,
      ...phase,
      access: worker.access,
      configured: worker.configured,
      secondsLeft,
      lastFinishedAt,
    };
  }

  const initial = await describe();
  const state = createStore(() => initial);
  const refresh = throttle(runtime, STATUS_GAP_MS, async () => {
    const next = await describe();
    if (JSON.stringify(next) !== JSON.stringify(state.getState())) state.setState(next);
  });
  worker.onChange = refresh.soon;
  worker.onScanned = () => {
    finishNoted = false;
  };
  queue.state.subscribe(refresh.soon);
  queue.stall.subscribe(refresh.soon);
  connection.onForget(async () => {
    lastFinishedAt = null;
    await facts.set(LAST_FINISHED, null);
    await db.updateTable("assets").set({ unannounced: 0 }).where(indexed("unannounced")).execute();
    await refresh.now();
  });

  const assetsThatAre = (state: "failed" | "deleted", { offset, limit }: { offset: number; limit: number }) =>
    db
      .selectFrom("unsynced")
      .innerJoin("assets", "assets.id", "unsynced.id")
      .select(["assets.id", "filename", "isVideo", "createdAt", "unsynced.error", "unsynced.errorMessage"])
      .where("state", "=", state)
      .orderBy("createdAt", "desc")
      .limit(limit)
      .offset(offset)
      .execute();

  function request() {
    worker.requested = true;
    worker.reconsider();
  }

  return {
    state,
    publishNow: refresh.now,
    scan: () => runtime.activity.pending.track(worker.scan()).finally(refresh.now),
    albums: async () => listAlbums(runtime, await ports.photos.access()),
    async setAlbums(enabledIds) {
      await saveAlbums(runtime, enabledIds);
      await worker.load();
      worker.scanning = true;
      if (runtime.activity.state.getState().active) runtime.activity.work(worker.scan());
      await refresh.now();
    },
    async backUpNow() {
      runtime.spawn(connection.check());
      await runtime.activity.pending.track(worker.scan());
      request();
    },
    countParts: () => countParts(db),
    problems: async (page) =>
      (await assetsThatAre("failed", page)).map((row) => ({
        ...toAssetRef(row),
        error: row.error ?? "cancelled",
        errorMessage: row.errorMessage ?? "Cancelled.",
      })),
    skipped: async (page) => (await assetsThatAre("deleted", page)).map(toAssetRef),
    async backUpAgain(assetIds) {
      const client = await connection.client();
      const skipped = db.selectFrom("unsynced").select("id").where("state", "=", "deleted");
      const parts = await db
        .selectFrom("parts")
        .select("sha256")
        .where("assetId", "in", assetIds ? among(assetIds) : skipped)
        .execute();
      for (const hashes of inGroupsOf(
        MAX_LOOKUP_HASHES,
        parts.map((part) => part.sha256),
      )) {
        await client.call("revive", { hashes });
        await holdings.expectAnswers()(hashes.map((sha256) => [sha256, null]));
      }
      request();
    },
    async retryUnreadable() {
      const unreadable = db.updateTable("assets").where(indexed("unhashed")).where("error", "is not", null);
      await unreadable.set({ retryAt: 0, attempts: 0 }).execute();
      worker.kick();
    },
  };
}
