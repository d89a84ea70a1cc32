import { MAX_REMOVALS } from "@homeward/engine";
import { Asset } from "expo-media-library";
import { nativeCode } from "../native";
import { type SystemPhotos, systemIdsOf } from "./system-photos";

/** Android's "no", and iOS's PHPhotosError.userCancelled. */
const wasDeclined = (error: unknown) =>
  nativeCode(error) === "ERR_PERMISSIONS" || /\b3072\b/.test(String(error));

/** As many whole assets to a prompt as Android allows, counting RAW twins. */
function prompts(assetIds: string[]): string[][] {
  const lots: string[][] = [];
  let room = 0;
  for (const assetId of assetIds) {
    const items = systemIdsOf(assetId).length;
    if (items > room) {
      lots.push([]);
      room = MAX_REMOVALS;
    }
    lots[lots.length - 1]?.push(assetId);
    room -= items;
  }
  return lots;
}

export async function removeAssets(system: SystemPhotos, assetIds: string[]): Promise<string[]> {
  // One stale id fails a whole prompt on Android, and iOS would pass over it in silence.
  const present: string[] = [];
  for (const assetId of assetIds) if (await system.parts(assetId)) present.push(assetId);

  const removed: string[] = [];
  for (const lot of prompts(present)) {
    try {
      await Asset.delete(lot.flatMap(systemIdsOf).map((id) => new Asset(id)));
    } catch (error) {
      if (removed.length > 0 || wasDeclined(error)) break;
      throw error;
    }
    removed.push(...lot);
  }
  return removed;
}
