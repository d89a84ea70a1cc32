import { assetStem, groupParts, HomewardError, nameKey } from "@homeward/protocol";
import { File } from "expo-file-system";
import { Asset, type AssetMetadata } from "expo-media-library";
import { getThumbnailAsync } from "expo-video-thumbnails";
import { PermissionsAndroid } from "react-native";
import { device } from "../native";
import { unlessGone } from "./access";
import { summaryOf } from "./listing";
import { assetIdOf, type SystemPhotos, systemIdsOf } from "./system-photos";

/** A camera writes both files of one shot within this. Namesakes from different days stay apart. */
const TWINS_APART_MS = 60_000;

type Item = Pick<AssetMetadata, "id" | "filename" | "modificationTime">;

/** With the name, as a phone restored from another can give an old id to a new file. */
const versionOf = (items: Item[]) =>
  items.map((item) => `${item.modificationTime}:${item.filename}`).join("/");

function asTwins(namesakes: AssetMetadata[]): AssetMetadata[] | null {
  if (namesakes.length !== 2) return null;
  const [[original, twin] = []] = groupParts(namesakes.map(({ filename }) => filename ?? ""));
  const [photo, raw] = [original, twin].map((part) =>
    namesakes.find(({ filename }) => filename === part?.name),
  );
  if (!photo || !raw || twin?.role !== "raw") return null;
  return Math.abs((photo.modificationTime ?? 0) - (raw.modificationTime ?? 0)) <= TWINS_APART_MS
    ? [photo, raw]
    : null;
}

async function readItem(id: string): Promise<Item> {
  const asset = new Asset(id);
  return { id, modificationTime: await asset.getModificationTime(), filename: await asset.getFilename() };
}

export const androidPhotos: SystemPhotos = {
  summarize(album) {
    const byStem = new Map<string, AssetMetadata[]>();
    for (const item of album) {
      const stem = nameKey(assetStem(item.filename ?? item.id));
      const namesakes = byStem.get(stem);
      if (namesakes) namesakes.push(item);
      else byStem.set(stem, [item]);
    }
    return [...byStem.values()].flatMap((namesakes) => {
      const twins = asTwins(namesakes);
      return (twins?.slice(0, 1) ?? namesakes).map((original) => {
        const items = twins ?? [original];
        return summaryOf(original, assetIdOf(items.map(({ id }) => id)), versionOf(items));
      });
    });
  },

  parts: (assetId) =>
    unlessGone(async () => {
      const items = await Promise.all(systemIdsOf(assetId).map(readItem));
      return {
        version: versionOf(items),
        parts: items.map(({ id, filename }, index) => ({
          key: id,
          role: index === 0 ? "original" : "raw",
          name: filename ?? "",
        })),
      };
    }),

  // By its path: a handle on a content uri is closed by garbage collection in the middle of a transfer.
  async openPart(_assetId, key) {
    const uri = await unlessGone(() => new Asset(key).getUri());
    if (!uri) throw new HomewardError("source_missing", "The item is no longer in the gallery.");
    return { uri, exact: await PermissionsAndroid.check("android.permission.ACCESS_MEDIA_LOCATION") };
  },

  async releasePart() {},

  async poster(assetId) {
    const frame = new File((await getThumbnailAsync(assetId, { quality: 0.6 })).uri);
    try {
      return await frame.bytes();
    } finally {
      frame.delete();
    }
  },

  save: (files, takenAt) => device.saveToGallery(files, takenAt),
};
