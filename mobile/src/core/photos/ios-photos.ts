import type { AssetPart } from "@homeward/engine";
import {
  editEnding,
  HomewardError,
  hasCode,
  mediaTypeOf,
  type PartRole,
  splitName,
} from "@homeward/protocol";
import { Asset } from "expo-media-library";
import { locate } from "../files/locations";
import { device, fromNative, type GalleryFile } from "../native";
import { unlessGone } from "./access";
import { summaryOf } from "./listing";
import { copyOfPart, removeCopyOfPart } from "./part-copies";
import type { SystemPhotos } from "./system-photos";

const POSTER_SIDE = 1280;

/** By `PHAssetResourceType`. */
const ROLES: Record<number, PartRole> = {
  1: "original", // photo
  2: "original", // video
  4: "raw", // alternatePhoto
  5: "edit", // fullSizePhoto
  6: "edit", // fullSizeVideo
  9: "motion", // pairedVideo
  10: "edit", // fullSizePairedVideo
};

const AUDIO = 3;
/** What an edit was made from, on the way from the original to the result. */
const EDIT_BASES = [8, 11, 12];

interface Resource {
  type: number;
  name: string;
}

const keyOf = ({ type, name }: Resource) => `${type}:${name}`;
const isRaw = ({ name }: { name: string }) => mediaTypeOf(name)?.kind === "raw";

/** A picture or a sound that has no role here, and would go with the asset although it was never sent. */
function isLeftOut({ type, name }: Resource): boolean {
  return !ROLES[type] && !EDIT_BASES.includes(type) && (type === AUDIO || Boolean(mediaTypeOf(name)));
}

function partsOf(resources: Resource[]): AssetPart[] {
  const parts = resources.flatMap((resource) => {
    const role = ROLES[resource.type];
    return role ? [{ key: keyOf(resource), role, name: resource.name }] : [];
  });
  const originals = parts.filter(({ role }) => role === "original");
  const twin = parts.find(({ role }) => role === "raw");
  // Either file of a RAW and JPEG pair can be the first. In the library the RAW is always the twin.
  const original = twin && !isRaw(twin) && originals.some(isRaw) ? twin : originals[0];
  if (!original) throw new HomewardError("source_unreadable", "The camera has not finished this photo yet.");

  const { stem } = splitName(original.name);
  const others = parts
    .filter((part) => part !== original)
    .map((part): AssetPart => {
      if (part.role === "motion") return part;
      if (part.role !== "edit" && isRaw(part)) return { ...part, role: "raw" };
      return { ...part, role: "edit", name: stem + editEnding(splitName(part.name).extension, 1) };
    });
  return [{ ...original, role: "original" }, ...others];
}

/** The version first: an edit in between then shows as a change later, and never passes for the old version. */
function inspect(assetId: string) {
  return unlessGone(async () => {
    const version = String(await new Asset(assetId).getModificationTime());
    const listed = await device.assetResources(assetId);
    return listed && { version, ...listed };
  });
}

async function saveAsset(files: GalleryFile[], takenAt: number): Promise<void> {
  try {
    await device.saveToGallery(files, takenAt);
  } catch (error) {
    // Photos refuses files that it does not take for one shot, such as a Live Photo from another make of phone.
    if (files.length === 1 || !hasCode(fromNative(error, "internal"), "target_unwritable")) throw error;
    for (const file of files) await device.saveToGallery([{ ...file, role: "original" }], takenAt);
  }
}

export const iosPhotos: SystemPhotos = {
  summarize: (album) => album.map((asset) => summaryOf(asset, asset.id, String(asset.modificationTime))),

  async parts(assetId) {
    const asset = await inspect(assetId);
    return asset && { version: asset.version, parts: partsOf(asset.resources) };
  },

  async openPart(assetId, key, allowCloud) {
    const asset = await inspect(assetId);
    const resource = asset?.resources.find((candidate) => keyOf(candidate) === key);
    if (!asset || !resource) throw new HomewardError("source_missing", "The item is no longer in Photos.");
    const uri = await copyOfPart({ assetId, key, version: asset.version, name: resource.name }, (target) =>
      device
        .exportResource(assetId, resource.type, resource.name, locate(target), allowCloud)
        .catch((error) => {
          throw fromNative(error, "source_unreadable");
        }),
    );
    return { uri, exact: asset.removable && !asset.resources.some(isLeftOut) };
  },

  releasePart: removeCopyOfPart,

  // expo-video-thumbnails needs a file, which here would take a copy of the whole video.
  poster: (assetId) => device.assetPoster(assetId, POSTER_SIDE),

  async save(files, takenAt) {
    await saveAsset(
      files.filter(({ role }) => role !== "edit"),
      takenAt,
    );
    // Photos takes no edit without the recipe that made it, so each stands beside its original.
    for (const edit of files.filter(({ role }) => role === "edit")) await saveAsset([edit], takenAt);
  },
};
