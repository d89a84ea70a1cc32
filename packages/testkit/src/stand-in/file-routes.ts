import {
  assertMovable,
  assertTypedName,
  assetStem,
  baseName,
  groupParts,
  HomewardError,
  joinPath,
  nameKey,
  parentPath,
  pathNames,
  type RemoteEntry,
  safeName,
  type TrashItem,
} from "@homeward/protocol";
import type { Handlers } from "./handlers";
import type { Entry, MemoryLibrary } from "./library";
import type { Caller, Locks } from "./locks";

export const safePath = (path: string) => pathNames(path).map(safeName).join("/");

const describe = ({ path, file, modifiedAt, color, lock }: Entry): RemoteEntry => ({
  path,
  name: baseName(path),
  isFolder: !file,
  sizeBytes: file?.bytes.length ?? 0,
  modifiedAt,
  color,
  locked: lock !== null,
  sha256: file?.sha256 ?? null,
});

const sortKey = ({ file, path }: Entry) => `${file ? 1 : 0}${nameKey(baseName(path))}`;

export function fileRoutes(library: MemoryLibrary, locks: Locks): Handlers {
  function visible(caller: Caller, path: string): Entry {
    locks.assertOpen(caller, parentPath(path));
    return library.get(path);
  }

  function openFolder(caller: Caller, path: string): string {
    locks.assertOpen(caller, path);
    if (path === "") return "";
    if (library.get(path).file) throw new HomewardError("not_found", `${path} is not a folder.`);
    return library.get(path).path;
  }

  /** What moves or goes to the trash with `entry`, itself first. All that lies below must be unlocked. */
  function withParts(caller: Caller, entry: Entry): Entry[] {
    for (const { path } of library.tree(entry.path)) locks.assertOpen(caller, path);
    const folder = parentPath(entry.path);
    const names = library.children(folder).flatMap(({ path, file }) => (file ? [baseName(path)] : []));
    const parts =
      groupParts(names).find((asset) => asset.some(({ name }) => name === baseName(entry.path))) ?? [];
    return [...new Set([entry, ...parts.map(({ name }) => library.get(joinPath(folder, name)))])];
  }

  function assertFree(path: string, mover?: Entry): void {
    const holder = library.find(path);
    if (holder && holder !== mover)
      throw new HomewardError("name_taken", `${baseName(path)} is already there.`);
  }

  function trashed(id: string): { item: TrashItem; first: Entry; entries: Entry[] } {
    const held = library.trash.get(id);
    const [first] = held?.entries ?? [];
    if (!held || !first) throw new HomewardError("not_found", "That is not in the trash.");
    const sizeBytes = held.entries.reduce((sum, { file }) => sum + (file?.bytes.length ?? 0), 0);
    const item = { id, path: first.path, isFolder: !first.file, sizeBytes, deletedAt: held.deletedAt };
    return { item, first, entries: held.entries };
  }

  return {
    listFiles({ path, after = "", limit }, call) {
      const later = library.children(openFolder(call, path)).filter((entry) => sortKey(entry) > after);
      const entries = later.sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1)).slice(0, limit);
      const last = entries.at(-1);
      return { entries: entries.map(describe), next: last && later.length > limit ? sortKey(last) : null };
    },
    getEntry: ({ path }, call) => describe(visible(call, path)),
    search({ q, limit }) {
      const found = library.entries.filter(
        ({ path }) =>
          nameKey(baseName(path)).includes(nameKey(q)) && locks.over(parentPath(path)).length === 0,
      );
      return { entries: found.slice(0, limit).map(describe), next: null };
    },
    createFolder({ parent, name, color, fromTree }, call) {
      if (fromTree) {
        locks.assertOpen(call, safePath(parent));
        return describe(library.get(library.makeFolder(joinPath(safePath(parent), safeName(name)))));
      }
      assertTypedName(name);
      const path = joinPath(openFolder(call, parent), name);
      assertFree(path);
      return describe(Object.assign(library.get(library.makeFolder(path)), { color }));
    },
    changeEntry({ path, name, folder, color }, call) {
      const entry = visible(call, path);
      if (name !== undefined || folder !== undefined) {
        if (name !== undefined) assertTypedName(name);
        if (folder !== undefined) assertMovable(path, folder);
        const into = openFolder(call, folder ?? parentPath(entry.path));
        const newName = name ?? baseName(entry.path);
        const moves = withParts(call, entry).map((part) => {
          const ending = baseName(part.path).slice(assetStem(baseName(part.path)).length);
          return { part, to: joinPath(into, part === entry ? newName : assetStem(newName) + ending) };
        });
        for (const { part, to } of moves) assertFree(to, part);
        for (const { part, to } of moves) library.move(part.path, to);
      }
      if (color !== undefined) entry.color = color;
      library.cursor++;
      return describe(entry);
    },
    deleteEntry({ path, sha256 }, call) {
      const entry = visible(call, path);
      if (sha256 && entry.file?.sha256 !== sha256)
        throw new HomewardError("content_changed", `${path} has changed.`);
      return trashed(library.delete(...withParts(call, entry).map((part) => part.path))).item;
    },
    listTrash(_, call) {
      const items = [...library.trash.keys()].reverse().map((id) => trashed(id).item);
      return { items: items.filter(({ path }) => locks.isOpen(call, path)) };
    },
    restore({ id }, call) {
      const { first, entries } = trashed(id);
      locks.assertOpen(call, first.path);
      for (const entry of entries) {
        const merges = !entry.file && library.find(entry.path);
        if (!merges) library.insert(entry, library.freePath(parentPath(entry.path), baseName(entry.path)));
      }
      library.trash.delete(id);
      return describe(first);
    },
    setPin({ path, pin, currentPin }, call) {
      locks.checkPin(visible(call, path), currentPin);
      library.setPin(path, pin);
      return {};
    },
    unlock({ path, pin }, call) {
      const folder = visible(call, path);
      locks.checkPin(folder, pin);
      return { grant: locks.grant(call, folder) };
    },
    endUnlock({ grant }) {
      locks.end(grant);
      return {};
    },
  };
}
