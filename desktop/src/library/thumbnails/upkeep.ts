import { MAX_PAGE_ITEMS, shownPart } from "@homeward/protocol";
import type { Caller, Library } from "../types";
import { PictureStore } from "./store";

const NOBODY: Caller = { deviceId: "thumbnails", grants: [] };

/** Removes the pictures of content that the library no longer holds, for whatever no event told of. */
export async function prune(library: Library, signal: AbortSignal): Promise<void> {
  for (const shard of await new PictureStore(await library.thumbnailsFolder()).shards()) {
    const store = new PictureStore(await library.thumbnailsFolder());
    for (const sha256 of await store.tidy(shard)) {
      if (signal.aborted) return;
      if ((await library.device.headBlob(sha256)) !== "held") await store.remove(sha256);
    }
  }
}

/** The grid's tiles that have no thumbnail, as after a stop in the middle of making them. Latest change first. */
export async function findUnmade(library: Library, signal: AbortSignal): Promise<string[]> {
  const store = new PictureStore(await library.thumbnailsFolder());
  const unmade: string[] = [];
  for (let since = 0, more = true; more && !signal.aborted; ) {
    const page = await library.device.listMedia(NOBODY, { since, limit: MAX_PAGE_ITEMS }, "");
    for (const { parts } of page.items) {
      const sha256 = shownPart(parts)?.sha256;
      if (sha256 && !(await store.has(sha256, "thumbnail"))) unmade.push(sha256);
    }
    ({ cursor: since, more } = page);
  }
  return unmade.reverse();
}
