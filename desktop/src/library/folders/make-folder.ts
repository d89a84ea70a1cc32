import { HomewardError, joinPath, numberedName, pathNames, safeName } from "@homeward/protocol";
import type { Catalog } from "../catalog/catalog";
import { pathOf } from "../catalog/tables";
import type { Core } from "../core";
import { systemCode } from "../lib/system-errors";
import type { Caller } from "../types";
import { readNote } from "./folder-note";

/** The folder in `parent` that a name stands for: one that is there, or a safe name that no file has. */
function folderFor(catalog: Catalog, parent: string, name: string): { path: string; exists: boolean } {
  const asGiven = catalog.child(parent, name);
  if (asGiven?.isFile === 0) return { path: pathOf(asGiven), exists: true };
  for (let copy = 1; ; copy++) {
    const candidate = numberedName(safeName(name), copy);
    const entry = catalog.child(parent, candidate);
    if (!entry) return { path: joinPath(parent, candidate), exists: false };
    if (!entry.isFile) return { path: pathOf(entry), exists: true };
  }
}

/** Where `ensureFolders` would lead, without making anything. */
export function plannedFolder({ catalog, guard }: Core, caller: Caller, names: string[]): string {
  return names.reduce((parent, name) => {
    const { path } = folderFor(catalog, parent, name);
    guard.assertOpen(caller, path);
    return path;
  }, "");
}

/** Makes a folder durably, or takes in one that was just made by hand, lock included. In a turn. */
export async function makeFolder({ volume, catalog }: Core, parent: string, path: string): Promise<void> {
  const { disk } = volume;
  pathNames(path);
  await Promise.all([volume.assertPresent(), volume.assertReal(parent)]);
  await disk.makeFolder(volume.absolute(path)).catch((error) => {
    if (systemCode(error) !== "EEXIST") throw error;
  });
  const note = await readNote(volume, path);
  const stat = await disk.stat(volume.absolute(path));
  if (stat?.kind !== "folder") {
    throw new HomewardError("invalid_path", `On the computer, ${JSON.stringify(path)} is a link or a file.`);
  }
  await disk.flushFolder(volume.absolute(parent));

  catalog.change((change) => change.putFolder(path, stat, note));
}

/** Follows `names` from the root, making what is missing. Backup and the owner pass no caller. In a turn. */
export async function ensureFolders(core: Core, caller: Caller | null, names: string[]): Promise<string> {
  let parent = "";
  for (const name of names) {
    const { path, exists } = folderFor(core.catalog, parent, name);
    if (!exists) await makeFolder(core, parent, path);
    if (caller) core.guard.assertOpen(caller, path);
    parent = path;
  }
  return parent;
}
