import type { SyncAlbum } from "../api";
import type { Runtime } from "../base";
import type { Database } from "../core";
import { among, insertRows } from "../database/bulk";
import { throwIfAborted } from "../lib/abort";
import { inGroupsOf } from "../lib/async";
import type { AssetSummary, DeviceAlbum, PhotoAccess } from "../ports";

export const CONFIGURED = "backup.configured";
const WRITE_ROWS = 1000;

const NEW_VERSION = `(id) DO UPDATE SET version = excluded.version, filename = excluded.filename,
  isVideo = excluded.isVideo, createdAt = excluded.createdAt, width = excluded.width, height = excluded.height,
  durationSec = excluded.durationSec, hashed = 0, hashStarts = 0, error = NULL, errorMessage = NULL, attempts = 0,
  retryAt = NULL`;

/** The device's albums, each with whether it is backed up. */
export async function listAlbums({ db, facts, ports }: Runtime, access: PhotoAccess): Promise<SyncAlbum[]> {
  if (access === "denied") return [];
  const [albums, chosen, configured] = await Promise.all([
    ports.photos.albums(),
    db.selectFrom("albums").selectAll().execute(),
    facts.get<boolean>(CONFIGURED),
  ]);
  // The camera album has another id under limited access, so it is known by its role.
  const choiceFor = (album: DeviceAlbum) =>
    chosen.find((choice) => choice.id === album.id || (choice.isCamera && album.isCamera));
  return albums.map((album) => {
    const choice = choiceFor(album) ?? (access === "limited" && album.isCamera ? chosen[0] : undefined);
    return {
      ...album,
      enabled: configured ? Boolean(choice) : album.isCamera,
      lastScanAt: choice?.lastScanAt ?? null,
    };
  });
}

export async function saveAlbums({ db, facts, ports }: Runtime, enabledIds: string[]): Promise<void> {
  const cameras = (await ports.photos.albums()).filter((album) => album.isCamera).map((album) => album.id);
  await db.transaction().execute(async (transaction) => {
    await transaction.deleteFrom("albums").where("id", "not in", among(enabledIds)).execute();
    const rows = enabledIds.map((id) => ({
      id,
      isCamera: cameras.includes(id) ? (1 as const) : (0 as const),
    }));
    await insertRows(transaction, "albums", rows, "DO NOTHING");
    await facts.set(CONFIGURED, true, transaction);
  });
}

async function saveVersions(db: Database, assets: AssetSummary[]): Promise<void> {
  const rows = assets.map(({ id, version, filename, isVideo, createdAt, width, height, durationSec }) => {
    const facts = {
      createdAt: Math.round(createdAt) || 0,
      width: width || 0,
      height: height || 0,
      durationSec,
    };
    return { id, version, filename, isVideo: isVideo ? (1 as const) : (0 as const), ...facts };
  });
  await db.transaction().execute(async (transaction) => {
    await transaction
      .deleteFrom("parts")
      .where("assetId", "in", among(assets.map(({ id }) => id)))
      .execute();
    await insertRows(transaction, "assets", rows, NEW_VERSION);
  });
}

export async function forgetAssets(db: Database, ids: string[]): Promise<void> {
  for (const group of inGroupsOf(WRITE_ROWS, ids))
    await db.deleteFrom("assets").where("id", "in", among(group)).execute();
}

/**
 * Compares ids and versions with the last scan's, as no system gives a date of adding. It opens no file.
 * @param onChange is called after each write, so that backup begins before the scan ends.
 */
export async function scanAlbums(runtime: Runtime, albums: SyncAlbum[], onChange: () => void): Promise<void> {
  const { db, ports, closing } = runtime;
  const stored = await db.selectFrom("assets").select(["id", "version"]).execute();
  const unseen = new Map(stored.map(({ id, version }) => [id, version]));
  const seen = new Set<string>();

  for (const album of albums) {
    await ports.photos.listAssets(album.id, async (page) => {
      throwIfAborted(closing);
      const changed = page.filter(({ id, version }) => {
        if (seen.has(id)) return false;
        seen.add(id);
        const before = unseen.get(id);
        unseen.delete(id);
        return before !== version;
      });
      for (const group of inGroupsOf(WRITE_ROWS, changed)) await saveVersions(db, group);
      if (changed.length > 0) onChange();
    });
  }

  await forgetAssets(db, [...unseen.keys()]);
  await db.updateTable("albums").set({ lastScanAt: ports.clock.now() }).execute();
  if (unseen.size > 0) onChange();
}
