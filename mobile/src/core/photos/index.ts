import type { PhotoLibrary } from "@homeward/engine";
import { captureInstant, mediaTypeOf } from "@homeward/protocol";
import { locate } from "../files/locations";
import { fromNative, isIos } from "../native";
import { photoAccess, subscribeToLibrary } from "./access";
import { androidPhotos } from "./android-photos";
import { readFacts } from "./facts";
import { iosPhotos } from "./ios-photos";
import { listAlbums, PAGE_SIZE, readAlbum } from "./listing";
import { removeAssets } from "./removal";
import { originalIdOf } from "./system-photos";

const system = () => (isIos() ? iosPhotos : androidPhotos);

export const photos: PhotoLibrary = {
  access: photoAccess,
  albums: listAlbums,
  subscribe: subscribeToLibrary,

  async listAssets(albumId, onPage) {
    const assets = system().summarize(await readAlbum(albumId));
    for (let start = 0; start < assets.length; start += PAGE_SIZE) {
      await onPage(assets.slice(start, start + PAGE_SIZE));
    }
  },

  parts: (assetId) => system().parts(assetId),
  facts: (assetId) => readFacts(originalIdOf(assetId)),
  openPart: (assetId, key, allowCloud) => system().openPart(assetId, key, allowCloud),
  releasePart: (assetId, key) => system().releasePart(assetId, key),
  poster: (assetId) =>
    system()
      .poster(assetId)
      .catch(() => null),
  remove: (assetIds) => removeAssets(system(), assetIds),

  async save(parts, takenAt) {
    const files = parts.map(({ uri, name, role }) => ({
      uri: locate(uri),
      name,
      role,
      mime: mediaTypeOf(name)?.mime ?? "application/octet-stream",
    }));
    try {
      await system().save(files, captureInstant(takenAt));
    } catch (error) {
      throw fromNative(error, "target_unwritable");
    }
  },
};
