import type { AssetSummary, PhotoLibrary } from "@homeward/engine";
import type { AssetMetadata } from "expo-media-library";
import type { GalleryFile } from "../native";

/** The part of a photo library that differs between iOS and Android. */
export interface SystemPhotos extends Pick<PhotoLibrary, "parts" | "openPart" | "releasePart"> {
  summarize(album: AssetMetadata[]): AssetSummary[];
  poster(assetId: string): Promise<Uint8Array>;
  save(files: GalleryFile[], takenAt: number): Promise<void>;
}

/**
 * Android lists a RAW twin as an item of its own, so an asset's id is the ids of all its items, the original's
 * first. A removal then takes just the files that were proven, and never a twin that came later.
 */
export const assetIdOf = (systemIds: string[]) => systemIds.join(" ");
export const systemIdsOf = (assetId: string) => assetId.split(" ");
export const originalIdOf = (assetId: string) => assetId.replace(/ .*/, "");
