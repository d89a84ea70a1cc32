import {
  baseName,
  HomewardError,
  joinPath,
  type ParsedInput,
  parentPath,
  pathNames,
  type RemoteEntry,
  type TrashItem,
} from "@homeward/protocol";
import type { FolderLock } from "../catalog/catalog";
import { type Entry, pathOf } from "../catalog/tables";
import { examine } from "../content/copies";
import type { Core } from "../core";
import { placeTogether } from "../drive/place";
import { refreshNote, writeNote } from "../folders/folder-note";
import { ensureFolders, makeFolder } from "../folders/make-folder";
import { entryAt } from "../folders/organize";
import type { Caller } from "../types";
import { freeNames } from "../uploads/naming";
import type { TrashRecord } from "./trash-store";

/** How long the answer waits for a restored folder's contents to be indexed. */
const RESTORE_PATIENCE_MS = 8000;

function describe({ id, path, isFolder, sizeBytes, deletedAt }: TrashRecord): TrashItem {
  return { id, path, isFolder, sizeBytes, deletedAt };
}

/** Moves one folder, or files of one folder, to the trash as one item. In a turn. */
export async function moveToTrash(core: Core, entries: [Entry, ...Entry[]]): Promise<TrashItem> {
  const { volume, catalog, deletions, trash } = core;
  const [first] = entries;
  const path = pathOf(first);
  const contents = entries.flatMap((entry) =>
    entry.isFile ? [{ ...entry, copies: 1 }] : catalog.query.contentBelow.all({ path: pathOf(entry) }),
  );
  const leaving = new Map<string, number>();
  for (const { sha256, copies } of contents) leaving.set(sha256, copies + (leaving.get(sha256) ?? 0));
  const lastCopies = [...leaving.keys()].filter(
    (sha256) => catalog.query.copyCount.get({ sha256 })?.copies === leaving.get(sha256),
  );
  const item = {
    path,
    isFolder: !first.isFile,
    sizeBytes: contents.reduce((sum, { size, copies }) => sum + size * copies, 0),
    locks: catalog.locksOver(first.folder),
    holdsLocks: catalog.lockedWithin(path).length > 0,
  };

  await volume.assertReal(first.folder);
  const record = await trash.add(item, async (id) => {
    // Remembered first: if the move then fails, the next scan forgets the deletion of what is still held.
    await deletions.remember(lastCopies);
    const moves = entries.map((entry) => ({
      from: volume.absolute(pathOf(entry)),
      to: trash.pathIn(id, entry.name),
    }));
    await placeTogether(volume, moves);
  });
  catalog.change((change) => entries.forEach(change.remove, change));
  return describe(record);
}

export async function deleteEntry(
  core: Core,
  caller: Caller,
  input: ParsedInput<"deleteEntry">,
): Promise<TrashItem> {
  const { guard, catalog, volume } = core;
  const changed = () => new HomewardError("content_changed", "The file has changed on the computer.");
  const seen = guard.find(caller, input.path);
  if (input.sha256 && seen.isFile && (await examine(core, seen, "glance")) === "spoilt") throw changed();
  return volume.inTurn(() => {
    const entry = guard.find(caller, input.path);
    guard.assertOpenThroughout(caller, entry);
    if (input.sha256 && !(entry.isFile && entry.sha256 === input.sha256)) throw changed();
    return moveToTrash(core, catalog.withParts(entry));
  });
}

/** Where the folder that had this lock is now, wherever it was moved. */
function pathOfLock({ catalog }: Core, { path, lock }: FolderLock): string | undefined {
  if (catalog.locks.get(path)?.id === lock.id) return path;
  return [...catalog.locks].find(([, live]) => live.id === lock.id)?.[0];
}

/** The folder that an item goes back to: where it was, following a locked parent that has moved. */
function homeOf(core: Core, record: TrashRecord, path = parentPath(record.path)): string {
  for (const held of record.locks.toReversed()) {
    const now = path.length >= held.path.length ? pathOfLock(core, held) : undefined;
    if (now !== undefined) return now + path.slice(held.path.length);
  }
  return path;
}

/** An item from a locked folder that is itself gone has no PIN to ask for, so only the owner sees it. */
function isVisible(core: Core, caller: Caller, record: TrashRecord): boolean {
  const locksOpen = record.locks.every((held) => {
    const path = pathOfLock(core, held);
    return path !== undefined && core.guard.sees(caller, path);
  });
  return locksOpen && core.guard.sees(caller, homeOf(core, record));
}

/** A null caller is the owner at the computer, here and in `restore`. */
export function listTrash(core: Core, caller: Caller | null): TrashItem[] {
  if (!caller) return core.trash.list().map(describe);
  return core.trash
    .list()
    .filter((record) => isVisible(core, caller, record))
    .map((record) => describe(record.holdsLocks ? { ...record, sizeBytes: 0 } : record));
}

/** What came from a locked folder goes back behind its PIN, even when that folder has to be made again. */
async function reviveLocks(core: Core, record: TrashRecord): Promise<void> {
  for (const held of record.locks) {
    if (pathOfLock(core, held) !== undefined) continue;
    const path = await ensureFolders(core, null, pathNames(homeOf(core, record, held.path)));
    const folder = core.catalog.at(path);
    const note = folder?.isFile === 0 && (await refreshNote(core, folder));
    if (note && !note.lock) await writeNote(core, path, { ...note, lock: held.lock });
  }
}

export async function restore(core: Core, caller: Caller | null, id: string): Promise<RemoteEntry> {
  const { volume, trash, scanner } = core;
  const { folder, names, isFolder } = await volume.inTurn(async () => {
    const record = trash.get(id);
    const kept = record && (!caller || isVisible(core, caller, record)) ? await trash.namesIn(id) : [];
    if (!record || kept.length === 0)
      throw new HomewardError("not_found", "That item is no longer in the trash.");
    kept.sort((a, b) => Number(b === baseName(record.path)) - Number(a === baseName(record.path)));

    await reviveLocks(core, record);
    const folder = await ensureFolders(core, caller, pathNames(homeOf(core, record)));
    await volume.assertReal(folder);
    const names = freeNames(core.catalog, folder, kept);
    const paths = names.map((name) => joinPath(folder, name));
    const moves = paths.map((path, index) => ({
      from: trash.pathIn(id, kept[index]),
      to: volume.absolute(path),
    }));
    await placeTogether(volume, moves).finally(() => trash.load(id));
    if (record.isFolder) for (const path of paths) await makeFolder(core, folder, path);
    return { folder, names, isFolder: record.isFolder };
  });
  // Hashed afresh, so that what rotted in the trash does not come back under its old hash.
  const indexed = scanner.takeIn(folder, names);
  await (isFolder ? volume.waitFor(indexed, RESTORE_PATIENCE_MS) : indexed);
  return entryAt(core, joinPath(folder, names[0] ?? ""));
}
