import {
  type EntryPage,
  HomewardError,
  nameKey,
  type ParsedInput,
  type RemoteEntry,
} from "@homeward/protocol";
import type { PageStart } from "../catalog/statements";
import type { Entry } from "../catalog/tables";
import { remoteEntry } from "../catalog/views";
import type { Core } from "../core";
import type { Caller } from "../types";

const ROOT: RemoteEntry = {
  path: "",
  name: "",
  isFolder: true,
  sizeBytes: 0,
  modifiedAt: new Date(0).toISOString(),
  color: null,
  locked: false,
  sha256: null,
};

/** `after` is the last entry's kind (0 a folder, 1 a file), a slash, and its name. */
function pageStart(after = "0/"): PageStart {
  if (!/^[01]\//.test(after)) throw new HomewardError("bad_request", "after: not the `next` of a page.");
  const name = after.slice(2);
  return { isFile: Number(after[0]), nameKey: nameKey(name), name };
}

export function listFiles(
  core: Core,
  caller: Caller,
  { path, after, limit }: ParsedInput<"listFiles">,
): EntryPage {
  const folder = core.guard.enter(caller, path);
  const entries = core.catalog.query.page.all({ ...pageStart(after), folder, limit: limit + 1 });
  const last = entries.length > limit ? entries[limit - 1] : undefined;
  return {
    entries: entries.slice(0, limit).map(remoteEntry),
    next: last ? `${last.isFile}/${last.name}` : null,
  };
}

export function getEntry(core: Core, caller: Caller, path: string): RemoteEntry {
  return path === "" ? ROOT : remoteEntry(core.guard.find(caller, path));
}

export function search({ catalog, guard }: Core, { q, limit }: ParsedInput<"search">): EntryPage {
  const found: Entry[] = [];
  for (const entry of catalog.query.search.iterate({ text: nameKey(q) })) {
    if (guard.sees(null, entry.folder) && found.push(entry) === limit) break;
  }
  found.sort((a, b) => a.isFile - b.isFile || Number(a.nameKey > b.nameKey) - Number(a.nameKey < b.nameKey));
  return { entries: found.map(remoteEntry), next: null };
}
