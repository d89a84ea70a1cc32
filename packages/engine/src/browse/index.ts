import type { BrowseApi } from "../api";
import type { Core } from "../core";
import { Cache } from "./cache/cache";
import { PictureLoader } from "./cache/pictures";
import { localPosters, sendPosters } from "./cache/posters";
import { createDownloads } from "./downloads";
import { createExporter } from "./downloads/exports";
import { incomingRoot } from "./downloads/incoming";
import { KeptFiles } from "./downloads/kept-files";
import { createFiles } from "./files";
import { Listings } from "./files/listings";
import { Gates } from "./gates";
import { createMedia } from "./media";
import { Mirror, stampOf } from "./media/mirror";
import { thumbnailStocker } from "./media/stock-thumbnails";
import { Secrecy } from "./secrecy";

export async function createBrowse(core: Core): Promise<BrowseApi> {
  const { db, ports, link, locks, changed, spawn } = core;
  const gates = new Gates(core);
  const cache = new Cache(core);
  const secrecy = new Secrecy(core, gates, cache);
  const mirror = new Mirror(core, gates, secrecy);
  const listings = new Listings(db);
  const kept = new KeptFiles(core, gates);
  await Promise.all([gates.load(), cache.open(), mirror.open()]);
  await secrecy.open();

  const loaders = {
    thumbnail: new PictureLoader(core, cache, "thumbnail"),
    preview: new PictureLoader(core, cache, "preview"),
  };
  function askAgainForPictures() {
    loaders.thumbnail.askAgain();
    loaders.preview.askAgain();
  }
  sendPosters(core, askAgainForPictures);
  link.status.subscribe(({ current }, before) => {
    if (!current || !before.current || stampOf(current) !== stampOf(before.current)) askAgainForPictures();
  });
  locks.state.subscribe(() => {
    askAgainForPictures();
    changed("files");
  });

  // The locks are saved last, so that a crash on the way repeats all of this.
  let saved = gates.locked;
  link.onStatus(async (status) => {
    gates.locked = status.lockedPaths;
    if (JSON.stringify(saved) === JSON.stringify(gates.locked)) return;
    const gained = gates.locked.filter((folder) => !saved.includes(folder));
    if (gained.length > 0) {
      await secrecy.noteExposure();
      await mirror.dropLocked(gained, status);
      for (const folder of gained) await listings.drop(folder);
      await kept.lockIn(gained);
      spawn(secrecy.sweep());
    }
    await gates.save();
    saved = status.lockedPaths;
    changed("files");
  });

  link.onForget(async () => {
    await mirror.forget();
    await db.deleteFrom("wantedFiles").execute();
    await db.deleteFrom("galleryExports").execute();
    await ports.files.remove(incomingRoot(ports));
    await cache.clear();
    await kept.forget();
    gates.locked = saved = [];
    await gates.save();
    changed("files");
  });

  return {
    media: createMedia(core, mirror, createExporter(core)),
    files: createFiles(core, { gates, listings, secrecy, kept }),
    downloads: createDownloads(core, { cache, kept, gates, mirror }),
    cache: { state: cache.state, reconcile: cache.reconcile, clear: () => cache.clear() },
    pictures: {
      load: (sha256, size, signal) => loaders[size].load(sha256, signal),
      stockThumbnails: thumbnailStocker(core, { cache, mirror, loader: loaders.thumbnail }),
      localPoster: localPosters(core, cache),
    },
  };
}
