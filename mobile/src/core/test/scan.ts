import { photos } from "../photos";

export async function scan(albumId = "all") {
  const assets = [];
  await photos.listAssets(albumId, async (page) => void assets.push(...page));
  return assets;
}
