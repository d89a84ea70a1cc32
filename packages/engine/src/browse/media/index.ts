import { hasCode, type RemoteMedia } from "@homeward/protocol";
import type { MediaApi } from "../../api";
import type { Core } from "../../core";
import { forEachLimited } from "../../lib/async";
import { describeTiles, findTiles, readRemote, tileId, uploadingAssets } from "./items";
import type { Mirror } from "./mirror";
import { readDays, readTiles } from "./tiles";

const CALLS_AT_ONCE = 4;

export function createMedia(
  core: Core,
  mirror: Mirror,
  exportItems: (items: RemoteMedia[]) => Promise<void>,
): MediaApi {
  const { db, link, queue, changed } = core;

  let uploading = "";
  queue.state.subscribe(() => {
    const now = uploadingAssets(core).join();
    if (now !== uploading) changed("media");
    uploading = now;
  });

  async function tilesOf(ids: string[]) {
    await mirror.settle();
    return findTiles(db, ids);
  }

  /** The status comes first, since it tells backup what has been deleted. */
  async function refresh() {
    await link.refresh();
    await mirror.catchUp();
  }

  /** The change has been made, whether or not the grid can follow now. */
  const afterChange = () => refresh().catch(() => {});

  return {
    refresh,
    async days() {
      await mirror.settle();
      return readDays(db);
    },
    async page(range) {
      await mirror.settle();
      const tiles = await readTiles(db, range);
      return describeTiles(
        core,
        tiles.map((tile) => ({ ...tile, id: tileId(tile) })),
      );
    },
    async ids(day) {
      await mirror.settle();
      return (await readTiles(db, { day })).map(tileId);
    },
    get: async (ids) => describeTiles(core, await tilesOf(ids)),

    async deleteFromServer(ids) {
      const client = await link.client();
      const items = [...(await readRemote(db, await tilesOf(ids))).values()];
      const trashIds: string[] = [];
      await forEachLimited(items, CALLS_AT_ONCE, async ({ path, parts }) => {
        try {
          trashIds.push((await client.call("deleteEntry", { path, sha256: parts[0]?.sha256 })).id);
        } catch (error) {
          if (!hasCode(error, "not_found")) throw error;
        }
      }).finally(afterChange);

      const unrestored = new Set(trashIds);
      async function undo() {
        const client = await link.client();
        await forEachLimited([...unrestored], CALLS_AT_ONCE, async (id) => {
          await client.call("restore", { id });
          unrestored.delete(id);
        }).finally(afterChange);
      }
      return { deleted: trashIds.length, undo };
    },

    async exportToGallery(ids) {
      const tiles = await tilesOf(ids);
      const items = await describeTiles(core, tiles);
      const away = new Set(items.filter(({ location }) => location === "server").map(({ id }) => id));
      const remote = await readRemote(
        db,
        tiles.filter(({ id }) => away.has(id)),
      );
      await exportItems([...remote.values()]);
      return { queued: remote.size };
    },
  };
}
