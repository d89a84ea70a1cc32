import type { PicturesApi } from "../../api";
import type { Core } from "../../core";
import { among } from "../../database/bulk";
import { inGroupsOf } from "../../lib/async";
import type { Cache } from "../cache/cache";
import type { PictureLoader } from "../cache/pictures";
import { describeTiles, tileId } from "./items";
import type { Mirror } from "./mirror";

/** About five times a thumbnail's size, so that the stock takes a fifth of the cache. */
const CACHE_BYTES_PER_THUMBNAIL = 200_000;
/** Few, so that tiles on screen never wait long behind them. */
const AT_ONCE = 24;

/** The grid draws this device's own copies, so it holds no thumbnail of an asset until that has left. */
export function thumbnailStocker(
  core: Core,
  { cache, mirror, loader }: { cache: Cache; mirror: Mirror; loader: PictureLoader },
): PicturesApi["stockThumbnails"] {
  async function fetchAll(hashes: string[]) {
    for (const group of inGroupsOf(AT_ONCE, hashes)) {
      const outcomes = await Promise.allSettled(
        group.map(async (sha256) => (await loader.load(sha256))?.release()),
      );
      if (outcomes.some(({ status }) => status === "rejected")) return;
    }
  }

  return async (assetIds) => {
    await mirror.settle();
    const tiles = await core.db
      .selectFrom("assetTiles")
      .select(["assetId", "mediaId"])
      .where("assetId", "in", among(assetIds))
      .where("standing", "!=", "hidden")
      .orderBy("instant", "desc")
      .limit(Math.floor(cache.limitBytes / CACHE_BYTES_PER_THUMBNAIL))
      .execute();
    const items = await describeTiles(
      core,
      tiles.map((tile) => ({ ...tile, id: tileId(tile) })),
    );
    core.spawn(fetchAll(items.flatMap(({ sha256 }) => sha256 ?? [])));
  };
}
