import {
  assertMovable,
  assertTypedName,
  assetStem,
  type FolderColor,
  groupParts,
  HomewardError,
  joinPath,
  MAX_PATH_DEPTH,
  MAX_PATH_LENGTH,
  type ParsedInput,
  pathNames,
  type RemoteEntry,
  safeName,
} from "@homeward/protocol";
import { type Entry, pathOf } from "../catalog/tables";
import { remoteEntry } from "../catalog/views";
import type { Core } from "../core";
import { notFound } from "../drive/failures";
import { placeTogether } from "../drive/place";
import type { Caller } from "../types";
import { refreshNote, UNREADABLE_LOCK, writeNote } from "./folder-note";
import { ensureFolders, makeFolder } from "./make-folder";

function nameTaken(name: string): HomewardError {
  return new HomewardError("name_taken", `There is already something named ${JSON.stringify(name)} there.`);
}

/** A name of 255 characters may still have more bytes than a disk takes, and is then cut. */
function typedName(name: string): string {
  assertTypedName(name);
  return safeName(name);
}

export function entryAt({ catalog }: Core, path: string): RemoteEntry {
  const entry = catalog.at(path);
  if (!entry) throw notFound();
  return remoteEntry(entry);
}

async function recolor(core: Core, path: string, color: FolderColor | null): Promise<void> {
  const folder = core.catalog.at(path);
  if (folder?.isFile !== 0) throw notFound();
  const note = await refreshNote(core, folder);
  if (note.lock?.id === UNREADABLE_LOCK.id) {
    throw new HomewardError("folder_locked", "Reset this folder's PIN on the computer first.", {
      lockedPath: path,
    });
  }
  if (note.color !== color) await writeNote(core, path, { ...note, color });
}

export function createFolder(
  core: Core,
  caller: Caller,
  input: ParsedInput<"createFolder">,
): Promise<RemoteEntry> {
  return core.volume.inTurn(async () => {
    let path: string;
    if (input.fromTree) {
      path = await ensureFolders(core, caller, [...pathNames(input.parent), input.name]);
    } else {
      const parent = core.guard.enter(caller, input.parent);
      const name = typedName(input.name);
      if (core.catalog.child(parent, name)) throw nameTaken(name);
      path = joinPath(parent, name);
      await makeFolder(core, parent, path);
    }
    if (input.color) await recolor(core, path, input.color);
    return entryAt(core, path);
  });
}

/** Files that share a stem are read as one asset, so a newcomer with that stem can break one apart. */
function breaksAnAsset(there: string[], arriving: string[]): boolean {
  const together = groupParts([...there, ...arriving]);
  return [...groupParts(there), ...groupParts(arriving)].some(
    (parts) =>
      parts.length > 1 &&
      !together.some((after) => after[0]?.name === parts[0]?.name && after.length === parts.length),
  );
}

function assertFitsBelow({ catalog }: Core, from: string, to: string): void {
  const deepest = catalog.query.deepestBelow.get({ path: from });
  const length = (deepest?.length ?? 0) + to.length - from.length;
  const depth = (deepest?.slashes ?? 0) + 1 + pathNames(to).length - pathNames(from).length;
  if (length > MAX_PATH_LENGTH || depth > MAX_PATH_DEPTH) {
    throw new HomewardError("invalid_path", "What this folder holds would lie too deep there.");
  }
}

async function relocate(core: Core, entry: Entry, folder: string, name: string): Promise<void> {
  const { volume, catalog } = core;
  const oldStem = assetStem(entry.name);
  const moves = catalog.withParts(entry).map((part) => {
    const ending = part.name.slice(assetStem(part.name).length);
    const follows = assetStem(name) === oldStem ? part.name : typedName(assetStem(name) + ending);
    const newName = part === entry ? name : follows;
    if (part !== entry && !newName.endsWith(ending))
      throw new HomewardError("invalid_name", "That name is too long.");
    return { part, name: newName, path: joinPath(folder, newName) };
  });
  const stays = (other: Entry) => moves.every(({ part }) => part.id !== other.id);
  for (const move of moves) {
    pathNames(move.path);
    if (catalog.namesakes(folder, move.name).some(stays)) throw nameTaken(move.name);
  }
  if (entry.isFile) {
    const there = catalog.stemmates(folder, name).filter(stays);
    const names = (files: { name: string }[]) => files.map((file) => file.name);
    if (there[0] && breaksAnAsset(names(there), names(moves))) throw nameTaken(there[0].name);
  } else {
    assertFitsBelow(core, pathOf(entry), joinPath(folder, name));
  }

  const needed = moves.filter(({ part, path }) => pathOf(part) !== path);
  await Promise.all([volume.assertReal(entry.folder), volume.assertReal(folder)]);
  await placeTogether(
    volume,
    needed.map(({ part, path }) => ({ from: volume.absolute(pathOf(part)), to: volume.absolute(path) })),
  );
  catalog.change((change) => {
    for (const { part, path } of needed) change.move(part, path);
  });
}

export function changeEntry(
  core: Core,
  caller: Caller,
  input: ParsedInput<"changeEntry">,
): Promise<RemoteEntry> {
  const { guard, volume } = core;
  return volume.inTurn(async () => {
    const entry = guard.find(caller, input.path);
    if (entry.isFile && input.color) throw new HomewardError("bad_request", "Only a folder has a colour.");
    if (input.folder !== undefined && !entry.isFile) assertMovable(pathOf(entry), input.folder);
    const folder = input.folder === undefined ? entry.folder : guard.enter(caller, input.folder);
    const name = input.name === undefined || input.name === entry.name ? entry.name : typedName(input.name);
    const path = joinPath(folder, name);
    if (path !== pathOf(entry)) {
      guard.assertOpenThroughout(caller, entry);
      await relocate(core, entry, folder, name);
    }
    if (input.color !== undefined && !entry.isFile) await recolor(core, path, input.color);
    return entryAt(core, path);
  });
}
