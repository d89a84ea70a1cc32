import { realpathSync, unlinkSync } from "node:fs";
import { join } from "node:path";
import { setImmediate } from "node:timers/promises";
import type { AssetSummary, PhotoLibrary } from "@homeward/engine";
import {
  baseName,
  HomewardError,
  joinPath,
  mediaTypeOf,
  type NamedPart,
  parentPath,
} from "@homeward/protocol";
import pLimit from "p-limit";
import { readError, reading, writing } from "../file-errors";
import { hasUnreadableName, unreadableName, walkFolders } from "../walk";
import { listAlbums, WHOLE_ROLL } from "./albums";
import { type Asset, assetsAmong, inspectAsset } from "./asset";
import { Changes } from "./changes";
import { factsReader } from "./facts";
import { Listings, listAfresh } from "./listings";
import { saveAsset } from "./save";
import { findWriters, type HasWriter } from "./writers";

export { WHOLE_ROLL };

const PAGE_ASSETS = 2000;
const SAVED_ALBUM = "Homeward";
export const SETTLE_MS = 2000;

export interface RollOptions {
  /** How long a file must have stood still to be offered. That holds while anyone is subscribed. */
  settleMs?: number;
  /** With this, it also holds for every file that changes after that time, and for a video just written. */
  startedAt?: number;
  /** With this, what cannot be read below an album is counted in the census and does not fail the scan. */
  skipsUnreadable?: boolean;
  /** A watch that could not be set up, or a file that could not be removed. */
  onError?(error: unknown): void;
}

/** What the last scan met. */
export interface Census {
  /** The parts of each listed asset, by its id. */
  assets: Map<string, NamedPart[]>;
  bytes: number;
  /** Other kinds of file, links and special files. */
  ignored: number;
  /** The assets that are still being written, whether the scan or a later look found that. */
  unsettled: Map<string, NamedPart[]>;
  unreadable: HomewardError[];
}

export interface FolderRoll extends PhotoLibrary {
  census(): Census;
  /** The assets that `remove` has held back because a program had a part open for writing. */
  heldOpen: ReadonlySet<string>;
}

const emptyCensus = (): Census => ({
  assets: new Map(),
  bytes: 0,
  ignored: 0,
  unsettled: new Map(),
  unreadable: [],
});

function summaryOf(id: string, { version, modifiedAt }: Asset): AssetSummary {
  const filename = baseName(id);
  const isVideo = mediaTypeOf(filename)?.kind === "video";
  return { id, version, filename, isVideo, createdAt: modifiedAt, width: 0, height: 0, durationSec: null };
}

/** A folder as a camera roll. An asset's id is the path of its original, relative to the folder. */
export function folderRoll(path: string, options: RollOptions = {}): FolderRoll {
  const { settleMs = SETTLE_MS, startedAt = Number.POSITIVE_INFINITY, onError = () => {} } = options;
  const changes = new Changes(path, { settleMs, startedAt, onError });
  const listings = new Listings();
  const facts = factsReader();
  const savingInTurn = pLimit(1);
  /** The version that `parts` last gave, which is the one that a proof is about. */
  const lastAsked = new Map<string, string>();
  const heldOpen = new Set<string>();
  let census = emptyCensus();

  function absolute(relative: string): string {
    if (relative.split("/").includes(".."))
      throw new HomewardError("source_missing", `${relative} is not in ${path}.`);
    return join(path, relative);
  }

  function find(id: string, list: (folder: string) => Map<string, NamedPart[]>): Asset | null {
    const folder = absolute(parentPath(id));
    const parts = list(folder).get(baseName(id));
    return parts ? inspectAsset(folder, parts) : null;
  }

  function* scan(albumId: string, tally: Census): Generator<AssetSummary> {
    const unreadable = (error: HomewardError) => {
      if (!options.skipsUnreadable) throw error;
      tally.unreadable.push(error);
    };
    const start = albumId === WHOLE_ROLL ? "" : albumId;
    absolute(start);
    for (const { folder, entries } of walkFolders(path, start, unreadable)) {
      const folderPath = join(path, folder);
      tally.ignored += entries.filter((entry) => !entry.isDirectory()).length;
      for (const [name, parts] of assetsAmong(entries)) {
        const id = joinPath(folder, name);
        tally.ignored -= parts.length;
        try {
          const asset = inspectAsset(folderPath, parts);
          if (!asset) {
            if (hasUnreadableName(name)) throw unreadableName(join(folderPath, name));
          } else if (changes.isUnsettled(asset)) {
            tally.unsettled.set(id, parts);
          } else {
            tally.assets.set(id, parts);
            tally.bytes += asset.sizeBytes;
            yield summaryOf(id, asset);
          }
        } catch (error) {
          unreadable(readError(error, folderPath));
        }
      }
    }
  }

  function removeIfUnchanged(
    id: string,
    list: (folder: string) => Map<string, NamedPart[]>,
    hasWriter: HasWriter,
  ): boolean {
    heldOpen.delete(id);
    try {
      const asset = find(id, list);
      if (!asset || asset.version !== lastAsked.get(id)) return false;
      // A folder that has been swapped for a link leads to files that are not the roll's.
      if (realpathSync.native(asset.folder) !== join(realpathSync.native(path), parentPath(id))) return false;
      if (asset.parts.some(({ name }) => hasWriter(join(asset.folder, name)))) {
        heldOpen.add(id);
        return false;
      }
      // The original goes last, so that what a failure leaves is still this asset.
      for (const { name } of asset.parts.toReversed()) unlinkSync(join(asset.folder, name));
      lastAsked.delete(id);
      return true;
    } catch (error) {
      onError(error);
      return false;
    }
  }

  return {
    census: () => census,
    heldOpen,
    access: async () => "full",
    albums: async () => listAlbums(path),
    async listAssets(albumId, onPage) {
      listings.clear();
      census.unsettled.clear();
      const tally = { ...emptyCensus(), unsettled: census.unsettled };
      let page: AssetSummary[] = [];
      for (const summary of scan(albumId, tally)) {
        if (page.push(summary) < PAGE_ASSETS) continue;
        await onPage(page);
        await setImmediate();
        page = [];
      }
      if (page.length > 0) await onPage(page);
      census = tally;
    },
    subscribe: (listener) => changes.subscribe(listener),

    async parts(id) {
      const asset = await reading(id, () => find(id, (folder) => listings.of(folder)));
      lastAsked.delete(id);
      if (!asset) return null;
      if (changes.isUnsettled(asset)) {
        census.unsettled.set(id, asset.parts);
        return null;
      }
      lastAsked.set(id, asset.version);
      return { version: asset.version, parts: asset.parts.map((part) => ({ key: part.name, ...part })) };
    },
    async facts(id) {
      const file = absolute(id);
      return reading(file, () => facts.read(file));
    },
    async openPart(id, key) {
      facts.expect(absolute(id));
      return { uri: absolute(joinPath(parentPath(id), key)), exact: true };
    },
    releasePart: async () => {},

    poster: async () => null,
    async remove(ids) {
      const fresh = new Map<string, Map<string, NamedPart[]>>();
      const listOnce = (folder: string) => {
        const assets = fresh.get(folder) ?? listAfresh(folder);
        fresh.set(folder, assets);
        return assets;
      };
      // This comes before the versions are read, which then show a writer that has finished in between.
      const hasWriter = await reading("the list of open files", findWriters);
      return ids.filter((id) => removeIfUnchanged(id, listOnce, hasWriter));
    },
    save(parts, takenAt) {
      const folder = join(path, SAVED_ALBUM);
      return savingInTurn(() => writing(folder, () => saveAsset(folder, parts, takenAt)));
    },
  };
}
