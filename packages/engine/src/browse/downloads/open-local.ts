import { HomewardError, safeName, shownPart } from "@homeward/protocol";
import type { DownloadsApi, Lease } from "../../api";
import type { Core } from "../../core";
import { throwIfAborted } from "../../lib/abort";
import type { Cache } from "../cache/cache";
import { shareSlot } from "../cache/layout";
import { Holders } from "../holders";
import { idOf } from "../keys";

export function localOpener({ db, ports, settings, spawn }: Core, cache: Cache): DownloadsApi["openLocal"] {
  const { photos, files } = ports;
  const users = new Holders();

  /** Backup reads the same copy, and lets go of it itself. */
  async function releaseUnlessNeeded(assetId: string, key: string, part: string) {
    const job = await db
      .selectFrom("jobs")
      .select("id")
      .where("state", "=", "queued")
      .where("assetId", "=", assetId)
      .executeTakeFirst();
    if (!job && !users.has(part)) await photos.releasePart(assetId, key);
  }

  async function borrow(assetId: string, key: string): Promise<Lease> {
    const part = JSON.stringify([assetId, key]);
    const release = users.hold(part, () => spawn(releaseUnlessNeeded(assetId, key, part)));
    try {
      const { uri } = await photos.openPart(assetId, key, settings.state.getState().fetchCloudOriginals);
      return { uri, release };
    } catch (error) {
      release();
      throw error;
    }
  }

  return async (assetId, { named, signal } = {}) => {
    const { generation } = cache;
    const asset = await photos.parts(assetId);
    const part = asset && shownPart(asset.parts);
    if (!asset || !part) throw new HomewardError("source_missing", "It is no longer on this device.");
    throwIfAborted(signal);
    if (!named) return borrow(assetId, part.key);

    const slot = shareSlot(ports, idOf(ports.crypto, assetId, asset.version, part.key), safeName(part.name));
    const made = await cache.findOne(slot);
    if (made) return made;
    const source = await borrow(assetId, part.key);
    try {
      const sizeBytes = (await files.stat(source.uri))?.sizeBytes ?? 0;
      return await cache.add(
        { slot, sizeBytes, write: (draft) => files.copy(source.uri, draft) },
        generation,
      );
    } finally {
      source.release();
    }
  };
}
