import { baseName, localCaptureTime, mediaTypeOf, type RemoteMedia, shownPart } from "@homeward/protocol";
import type { MediaItem } from "../../api";
import type { Core, Database } from "../../core";
import { among } from "../../database/bulk";
import type { TileRef } from "./tiles";

const ON_DEVICE = "device:";
const ON_SERVER = "server:";

/** A tile goes by its asset on this device, so that its id outlasts the upload. */
export function tileId({ mediaId, assetId }: TileRef): string {
  return assetId === null ? ON_SERVER + mediaId : ON_DEVICE + assetId;
}

/** The tiles that still exist, in the order asked, each with the id that it was asked by. */
export async function findTiles(db: Database, ids: string[]): Promise<(TileRef & { id: string })[]> {
  const assetIdOf = (id: string) => (id.startsWith(ON_DEVICE) ? id.slice(ON_DEVICE.length) : null);
  const tiles = await db
    .selectFrom("assetTiles")
    .select(["assetId", "mediaId"])
    .where("assetId", "in", among(ids.flatMap((id) => assetIdOf(id) ?? [])))
    .where("standing", "!=", "hidden")
    .execute();
  const byId = new Map<string, TileRef>(tiles.map((tile) => [tileId(tile), tile]));
  return ids.flatMap((id) => {
    const tile =
      assetIdOf(id) === null ? { mediaId: id.slice(ON_SERVER.length), assetId: null } : byId.get(id);
    return tile ? { ...tile, id } : [];
  });
}

export async function readRemote(db: Database, tiles: TileRef[]): Promise<Map<string, RemoteMedia>> {
  const ids = tiles.flatMap(({ mediaId }) => mediaId ?? []);
  const rows = await db
    .selectFrom("remoteMedia")
    .select(["id", "item"])
    .where("id", "in", among(ids))
    .execute();
  return new Map(rows.map(({ id, item }) => [id, JSON.parse(item)]));
}

/** By hash, an asset of this device whose original it is. */
async function readOwners(db: Database, items: RemoteMedia[]): Promise<Map<string, string>> {
  const hashes = items.flatMap(({ parts }) => parts.map(({ sha256 }) => sha256));
  const rows = await db
    .selectFrom("parts")
    .select(["sha256", "assetId"])
    .where("sha256", "in", among(hashes))
    .where("role", "=", "original")
    .execute();
  return new Map(rows.map(({ sha256, assetId }) => [sha256, assetId]));
}

async function readAssets(db: Database, ids: string[]) {
  const [assets, states, parts] = await Promise.all([
    db.selectFrom("assets").selectAll().where("id", "in", among(ids)).execute(),
    db.selectFrom("assetStates").select(["id", "state"]).where("id", "in", among(ids)).execute(),
    db.selectFrom("parts").selectAll().where("assetId", "in", among(ids)).execute(),
  ]);
  const stateOf = new Map(states.map(({ id, state }) => [id, state]));
  const byId = new Map(
    assets.map((asset) => [asset.id, { ...asset, state: stateOf.get(asset.id), parts: parts.slice(0, 0) }]),
  );
  for (const part of parts) byId.get(part.assetId)?.parts.push(part);
  return byId;
}
type Asset = NonNullable<ReturnType<Awaited<ReturnType<typeof readAssets>>["get"]>>;

export function uploadingAssets({ queue }: Core): string[] {
  return Object.values(queue.state.getState().running).flatMap(({ assetId }) => assetId ?? []);
}

export async function describeTiles(core: Core, tiles: (TileRef & { id: string })[]): Promise<MediaItem[]> {
  const remote = await readRemote(core.db, tiles);
  // The computer may hold an asset twice, and then its second tile is on this device too.
  const owners = await readOwners(core.db, [...remote.values()]);
  const found = tiles.map(({ id, mediaId, assetId }) => {
    const listed = remote.get(mediaId ?? "");
    return {
      id,
      listed,
      assetId: assetId ?? listed?.parts.flatMap(({ sha256 }) => owners.get(sha256) ?? [])[0],
    };
  });
  const assets = await readAssets(
    core.db,
    found.flatMap(({ assetId }) => assetId ?? []),
  );
  const uploading = new Set(uploadingAssets(core));

  return found.flatMap(({ id, listed, assetId }): MediaItem[] => {
    const asset = assets.get(assetId ?? "");
    if (!asset)
      return listed
        ? [{ id, ...asListed(listed), localAssetId: null, location: "server", syncState: "synced" }]
        : [];
    const syncState = syncStateOf(asset, uploading.has(asset.id));
    const location = listed || syncState === "synced" ? "both" : "device";
    return [
      { id, ...(listed ? asListed(listed) : asOnDevice(asset)), localAssetId: asset.id, location, syncState },
    ];
  });
}

function syncStateOf({ state }: Asset, running: boolean): MediaItem["syncState"] {
  if (state === "synced") return state;
  if (running) return "uploading";
  return state === "failed" ? state : "pending";
}

const sizeOf = (parts: { sizeBytes: number }[]) => parts.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);

function asListed({ path, mime, takenAt, width, height, durationSec, parts }: RemoteMedia) {
  const content = { sizeBytes: sizeOf(parts), sha256: shownPart(parts)?.sha256 ?? null, parts };
  const isVideo = mime.startsWith("video/");
  return {
    serverPath: path,
    filename: baseName(path),
    mime,
    isVideo,
    takenAt,
    width,
    height,
    durationSec,
    ...content,
  };
}

function asOnDevice({ filename, isVideo, createdAt, width, height, durationSec, parts }: Asset) {
  const content = { sizeBytes: sizeOf(parts), sha256: shownPart(parts)?.sha256 ?? null, parts: [] };
  const mime = mediaTypeOf(filename)?.mime ?? (isVideo ? "video/*" : "image/*");
  const takenAt = localCaptureTime(createdAt);
  return {
    serverPath: null,
    filename,
    mime,
    isVideo: isVideo === 1,
    takenAt,
    width,
    height,
    durationSec,
    ...content,
  };
}
