import type { AssetSummary, DeviceAlbum } from "@homeward/engine";
import { HomewardError } from "@homeward/protocol";
import { Album, AssetField, type AssetMetadata, MediaType, Query } from "expo-media-library";
import { getAlbumsAsync, getAssetsAsync } from "expo-media-library/legacy";
import { i18n } from "@/i18n";
import { isIos } from "../native";
import { assertAccess, photoAccess } from "./access";

const WHOLE_LIBRARY = "all";
export const PAGE_SIZE = 2000;
const TRIES = 3;
/** DCIM/Camera, or a camera's numbered folder such as 100ANDRO. */
const CAMERA_FOLDER = /^(Camera|\d{3}[A-Z_]{5})$/;
/** Android lists no empty folder, yet the choice to back up the camera must outlast its last photo. */
const EMPTY_CAMERA: DeviceAlbum = { id: "empty-camera", title: "Camera", itemCount: 0, isCamera: true };

function mediaIn(albumId: string): Query {
  const query = new Query().within(AssetField.MEDIA_TYPE, [MediaType.IMAGE, MediaType.VIDEO]);
  return albumId === WHOLE_LIBRARY ? query : query.album(new Album(albumId));
}

async function wholeLibrary(title: string): Promise<DeviceAlbum> {
  const { totalCount } = await getAssetsAsync({ first: 1, mediaType: ["photo", "video"] });
  return { id: WHOLE_LIBRARY, title, itemCount: totalCount, isCamera: true };
}

export async function listAlbums(): Promise<DeviceAlbum[]> {
  const access = await photoAccess();
  if (access === "denied") return [];
  if (access === "limited") return [await wholeLibrary(i18n.t("system:selectedPhotos"))];

  const albums = isIos() ? [await wholeLibrary(i18n.t("system:wholeLibrary"))] : [];
  // Only the older API counts an album without listing it.
  for (const { id, title, assetCount } of await getAlbumsAsync()) {
    // Before Android 13 the list also holds folders of music.
    if (!isIos() && (await mediaIn(id).limit(1).exeForMetadata()).length === 0) continue;
    albums.push({ id, title, itemCount: assetCount, isCamera: !isIos() && CAMERA_FOLDER.test(title) });
  }
  return albums.some(({ isCamera }) => isCamera) ? albums : [EMPTY_CAMERA, ...albums];
}

/** Each page starts with the last asset of the one before. Null when it does not, as the album then changed. */
async function readPages(albumId: string): Promise<AssetMetadata[] | null> {
  const assets: AssetMetadata[] = [];
  for (;;) {
    const last = assets.pop();
    const page = await mediaIn(albumId)
      .orderBy(AssetField.CREATION_TIME)
      .offset(assets.length)
      .limit(PAGE_SIZE)
      .exeForMetadata();
    if (last && page[0]?.id !== last.id) return null;
    assets.push(...page);
    if (page.length < PAGE_SIZE)
      return new Set(assets.map(({ id }) => id)).size === assets.length ? assets : null;
  }
}

/** The whole album as it was at one moment. */
export async function readAlbum(albumId: string): Promise<AssetMetadata[]> {
  await assertAccess();
  try {
    let assets: AssetMetadata[] | null = null;
    for (let tries = 0; !assets && tries < TRIES; tries++) assets = await readPages(albumId);
    // One query cannot shift under us, but it holds the thread for long.
    return assets ?? (await mediaIn(albumId).exeForMetadata());
  } catch (error) {
    throw HomewardError.from(error, "source_unreadable");
  } finally {
    await assertAccess();
  }
}

export function summaryOf(asset: AssetMetadata, id: string, version: string): AssetSummary {
  return {
    id,
    version,
    filename: asset.filename ?? "",
    isVideo: asset.mediaType === MediaType.VIDEO,
    createdAt: asset.creationTime ?? asset.modificationTime ?? 0,
    width: asset.width ?? 0,
    height: asset.height ?? 0,
    durationSec: asset.duration ? asset.duration / 1000 : null,
  };
}
