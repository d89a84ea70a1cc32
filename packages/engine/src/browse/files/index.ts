import {
  baseName,
  type EntryPage,
  HomewardError,
  hasCode,
  parentPath,
  type RemoteEntry,
} from "@homeward/protocol";
import type { FilesApi } from "../../api";
import type { Core } from "../../core";
import type { KeptFiles } from "../downloads/kept-files";
import { createErrand } from "../errand";
import type { Gates } from "../gates";
import { stampOf } from "../media/mirror";
import type { Secrecy } from "../secrecy";
import type { Listings } from "./listings";

const FIRST_PAGE_ENTRIES = 200;
const PAGE_ENTRIES = 1000;
const SEARCH_RESULTS = 200;
const REST_PER_PAGE_MS = 1000;
const LONGEST_REST_MS = 60_000;

function isAway(error: unknown): boolean {
  const { remedy, code } = HomewardError.from(error);
  return remedy === "distrust" || (remedy === "wait" && code !== "cancelled");
}

interface Parts {
  gates: Gates;
  listings: Listings;
  secrecy: Secrecy;
  kept: KeptFiles;
}

export function createFiles(core: Core, { gates, listings, secrecy, kept }: Parts): FilesApi {
  const { link, changed, spawn, closing } = core;
  let tenure = 0;
  link.onForget(() => {
    tenure++;
    return listings.clear();
  });

  async function fetchPage(path: string, after?: string): Promise<EntryPage> {
    const asked = { tenure, gate: gates.around(path) };
    const limit = after === undefined ? FIRST_PAGE_ENTRIES : PAGE_ENTRIES;
    const client = await link.client();
    const page = await client
      .call("listFiles", { path, after, limit }, { signal: closing })
      .catch(async (error) => {
        if (hasCode(error, "not_found", "folder_locked"))
          await listings.drop(error.details.lockedPath ?? path);
        throw error;
      });
    const mayStore = () => asked.tenure === tenure && asked.gate === null && gates.around(path) === null;
    // A full device can still browse.
    const lostAny = await listings.store(path, after ?? "", page, mayStore).catch(core.ports.report);
    if (lostAny) spawn(secrecy.review());
    spawn(kept.recognize(page.entries));
    return page;
  }

  // Another device may have moved something into a locked folder, and only its old folder's listing tells.
  const relist = createErrand(core, async () => {
    let pages = 1;
    for (const folder of await listings.folders()) {
      try {
        for (let after: string | null | undefined; after !== null; pages++) {
          const stored = await listings.read(folder, after);
          const { next } = await fetchPage(folder, after);
          after = stored?.next === next ? next : null;
        }
      } catch (error) {
        if (!hasCode(error, "not_found", "folder_locked")) throw error;
        await secrecy.review();
      }
    }
    return Math.min(pages * REST_PER_PAGE_MS, LONGEST_REST_MS);
  });

  link.status.subscribe(({ current }, before) => {
    if (!current || (before.current && stampOf(before.current) === stampOf(current))) return;
    changed("files");
    if (current.lockedPaths.length > 0 && core.options.mirrorsMedia !== false) relist();
  });

  function announce<T>(result: T): T {
    changed("files");
    if (core.options.mirrorsMedia !== false) spawn(link.refresh());
    return result;
  }

  async function moved(path: string, entry: RemoteEntry) {
    await listings.replaceEntry(path, entry);
    await kept.follow(path, entry.path);
    if (gates.around(entry.path) !== null) await secrecy.review();
  }

  return {
    async list(path, after) {
      try {
        return { ...(await fetchPage(path, after)), fromCache: false };
      } catch (error) {
        if (!isAway(error)) throw error;
        gates.assertVisible(path);
        const page = await listings.read(path, after);
        if (!page) throw error;
        return { ...page, fromCache: true };
      }
    },
    async entry(path) {
      try {
        return await (await link.client()).call("getEntry", { path });
      } catch (error) {
        if (hasCode(error, "not_found")) return null;
        const stored = isAway(error) && (await listings.find(path));
        if (!stored) throw error;
        return stored;
      }
    },
    async search(query) {
      const q = query.trim();
      if (q === "") return [];
      return (await (await link.client()).call("search", { q, limit: SEARCH_RESULTS })).entries;
    },
    async createFolder(parent, name, color) {
      return announce(await (await link.client()).call("createFolder", { parent, name, color }));
    },
    async ensureFolder(path) {
      const folder = { parent: parentPath(path), name: baseName(path), fromTree: true };
      return announce(await (await link.client()).call("createFolder", folder));
    },
    async change(path, change) {
      const entry = await (await link.client()).call("changeEntry", { path, ...change });
      await moved(path, entry);
      return announce(entry);
    },
    async remove(path) {
      const item = await (await link.client()).call("deleteEntry", { path });
      await listings.replaceEntry(path, null);
      return announce(item);
    },
    async restore(id) {
      return announce(await (await link.client()).call("restore", { id }));
    },
  };
}
