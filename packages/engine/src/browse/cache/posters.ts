import { CHUNK_BYTES, HomewardError, mediaTypeOf, shownPart } from "@homeward/protocol";
import { sql } from "kysely";
import type { PicturesApi, TransferJob } from "../../api";
import type { Core } from "../../core";
import { throwIfAborted } from "../../lib/abort";
import { createErrand } from "../errand";
import { idOf } from "../keys";
import { takeTurns } from "../turns";
import type { Cache } from "./cache";
import { pictureSlot } from "./layout";

export function localPosters({ db, ports }: Core, cache: Cache): PicturesApi["localPoster"] {
  // A phone has few video decoders.
  const inTurn = takeTurns();
  return async (assetId, signal) => {
    const asset = await db
      .selectFrom("assets")
      .select("version")
      .where("id", "=", assetId)
      .executeTakeFirst();
    if (!asset) return null;
    const slot = pictureSlot("poster", idOf(ports.crypto, assetId, asset.version));
    const make = async () => {
      throwIfAborted(signal);
      const { generation } = cache;
      const made = await cache.findOne(slot);
      if (made) return made;
      const jpeg = await ports.photos.poster(assetId);
      return jpeg && cache.addBytes(slot, jpeg, generation);
    };
    return (await cache.findOne(slot)) ?? inTurn(make);
  };
}

/** Gives the computer a poster for each video that this device backs up, whenever no transfer is running. */
export function sendPosters(core: Core, onSent: () => void): void {
  const { db, ports, link, queue, spawn, closing } = core;
  let owed = true;
  const isQuiet = () =>
    Object.keys(queue.state.getState().running).length === 0 &&
    link.state.getState().status === "online" &&
    !closing.aborted;

  async function send(assetId: string) {
    const part = shownPart(await db.selectFrom("parts").selectAll().where("assetId", "=", assetId).execute());
    const jpeg = part && (await ports.photos.poster(assetId).catch(() => null));
    if (!part || !jpeg || jpeg.length > CHUNK_BYTES) return;
    try {
      await (await link.client()).putPoster(part.sha256, jpeg, { signal: closing });
      onSent();
    } catch (error) {
      // A poster that is refused is not worth another try.
      const { remedy } = HomewardError.from(error);
      if (remedy === "wait" || remedy === "distrust") throw error;
    }
  }

  const sendAll = createErrand(core, async () => {
    while (isQuiet()) {
      const next = await db.selectFrom("owedPosters").select("assetId").executeTakeFirst();
      owed = next !== undefined;
      if (!next) break;
      await send(next.assetId);
      await db.deleteFrom("owedPosters").where("assetId", "=", next.assetId).execute();
    }
    return 0;
  });
  const resume = () => {
    if (owed && isQuiet()) sendAll();
  };

  async function owe(assetId: string) {
    await sql`REPLACE INTO owedPosters SELECT id FROM assets WHERE id = ${assetId} AND isVideo`.execute(db);
    owed = true;
    resume();
  }

  // The name of a file in a locked folder is empty.
  const mayBeVideo = ({ name }: TransferJob) => name === "" || mediaTypeOf(name)?.kind === "video";
  queue.onSettled((job) => {
    if (job.assetId && job.outcome === "stored" && mayBeVideo(job)) spawn(owe(job.assetId));
  });
  queue.state.subscribe(resume);
  link.status.subscribe(resume);
  link.onForget(async () => void (await db.deleteFrom("owedPosters").execute()));
}
