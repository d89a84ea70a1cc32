import {
  CHUNK_BYTES,
  type FrameItem,
  HomewardError,
  hasCode,
  mediaTypeOf,
  type PictureSize,
  type ThumbnailMeta,
} from "@homeward/protocol";
import type { Caller, Library } from "../types";
import { Maker } from "./maker";
import { Renderer } from "./renderer";
import { beginsAsJpeg, PictureStore } from "./store";
import { findUnmade, prune } from "./upkeep";

const UPKEEP_DELAY_MS = 60_000;
const NOTHING = new Uint8Array();

export interface Thumbnails {
  /** In order, and within one frame. It never waits for a picture to be made. */
  get(caller: Caller, hashes: string[], size: PictureSize): Promise<FrameItem<ThumbnailMeta>[]>;
  /** A poster for anything but a video that the caller may see is dropped without a word. */
  putPoster(caller: Caller, sha256: string, jpeg: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

export interface ThumbnailsOptions {
  library: Library;
  onError?(error: unknown): void;
  renderer?: Renderer;
  upkeepDelayMs?: number;
}

export function openThumbnails(options: ThumbnailsOptions): Thumbnails {
  const { library, onError = () => {}, renderer = new Renderer(), upkeepDelayMs = UPKEEP_DELAY_MS } = options;
  const maker = new Maker(library, renderer, onError);
  const closer = new AbortController();
  const openStore = async () => new PictureStore(await library.thumbnailsFolder());

  // Changes to the store take turns, so that tidying never meets a poster's draft.
  let chores: Promise<unknown> = Promise.resolve();
  function inTurn(chore: () => Promise<void>): Promise<void> {
    const done = chores.then(chore);
    chores = done.catch(() => {});
    return done;
  }
  function inBackground(chore: () => Promise<void>) {
    inTurn(chore).catch((error) => hasCode(error, "drive_missing") || onError(error));
  }

  async function removeAll(hashes: string[]) {
    const store = await openStore();
    for (const sha256 of hashes) {
      if (closer.signal.aborted) return;
      maker.startOver(sha256);
      await store.remove(sha256);
    }
  }

  async function upkeep() {
    const { driveMissing, scanning } = await library.summary();
    if (driveMissing || scanning || library.uploadsActive()) return void upkeepTimer.refresh();
    await prune(library, closer.signal);
    maker.addUnasked(await findUnmade(library, closer.signal));
  }
  const upkeepTimer = setTimeout(() => inBackground(upkeep), upkeepDelayMs).unref();

  const stops = [
    library.on("mediaIndexed", (hashes) => maker.addUnasked(hashes)),
    library.on("contentGone", (hashes) => inBackground(() => removeAll(hashes))),
  ];

  async function kindOf(caller: Caller, sha256: string) {
    const copy = await library.readableCopy(caller, sha256);
    return copy && mediaTypeOf(copy.name)?.kind;
  }

  async function look(
    store: PictureStore,
    caller: Caller,
    sha256: string,
    size: PictureSize,
  ): Promise<Uint8Array | "none" | "pending"> {
    if (!(await kindOf(caller, sha256))) return "none";
    const jpeg = await store.read(sha256, size);
    if (jpeg) return jpeg;
    return maker.hasGivenUp(sha256) || (await store.has(sha256, "undecodable")) ? "none" : "pending";
  }

  return {
    async get(caller, hashes, size) {
      const store = await openStore();
      const answers = await Promise.all(
        hashes.map(async (sha256) => ({ sha256, found: await look(store, caller, sha256, size) })),
      );
      const unmade = answers.filter(({ found }) => found === "pending");
      maker.backlog.request(unmade.map(({ sha256 }) => ({ sha256, size, caller })));
      if (unmade.length > 0) maker.wake();

      let room = CHUNK_BYTES;
      return answers.map(({ sha256, found }): FrameItem<ThumbnailMeta> => {
        if (typeof found === "string") return { meta: { sha256, state: found }, bytes: NOTHING };
        if (found.length > room) return { meta: { sha256, state: "pending" }, bytes: NOTHING };
        room -= found.length;
        return { meta: { sha256, state: "ready" }, bytes: found };
      });
    },

    async putPoster(caller, sha256, jpeg) {
      if (!beginsAsJpeg(jpeg)) throw new HomewardError("bad_request", "A poster must be a JPEG.");
      if ((await kindOf(caller, sha256)) !== "video") return;
      await inTurn(async () => {
        const store = await openStore();
        await store.write(sha256, "poster", jpeg);
        maker.startOver(sha256);
        await store.remove(sha256, ["thumbnail", "preview", "undecodable"]);
      });
      maker.addUnasked([sha256]);
    },

    async close() {
      closer.abort();
      for (const stop of stops) stop();
      await maker.close();
      await chores;
      clearTimeout(upkeepTimer);
    },
  };
}
