import {
  HomewardError,
  joinPath,
  numberedName,
  type Placement,
  pathNames,
  safeName,
  type Upload,
  type UploadTarget,
} from "@homeward/protocol";
import type { Catalog } from "../catalog/catalog";
import { type FileEntry, pathOf } from "../catalog/tables";
import { firstIntact } from "../content/copies";
import type { Core } from "../core";
import { plannedFolder } from "../folders/make-folder";
import type { Caller } from "../types";

export type BackupTarget = Extract<UploadTarget, { kind: "backup" }>;
export type FileTarget = Extract<UploadTarget, { kind: "file" }>;

export const DELETED: Placement = { outcome: "deleted", path: null };

export function originalMissing(): HomewardError {
  return new HomewardError(
    "original_missing",
    "The photo that this part belongs to has not been backed up yet.",
  );
}

export function placementAt(
  { guard }: Core,
  caller: Caller,
  outcome: Placement["outcome"],
  file: { folder: string; name: string },
): Placement {
  return { outcome, path: guard.sees(caller, file.folder) ? pathOf(file) : null };
}

/** The content that a later part of an asset goes beside. */
export function originalOf({ target }: Upload): string | undefined {
  if (target.kind !== "backup" || target.role === "original") return undefined;
  if (!target.original) throw new HomewardError("bad_request", "target.original: needed for this role.");
  return target.original;
}

/** The file in `folder` that already is this upload: under its name or, to keep both, a numbered copy of it. */
export function sameFileIn(catalog: Catalog, folder: string, sha256: string, target: FileTarget) {
  const name = safeName(target.name);
  for (let copy = 1; ; copy++) {
    const namesakes = catalog.namesakes(folder, numberedName(name, copy));
    const same = namesakes.find((entry): entry is FileEntry => entry.isFile === 1 && entry.sha256 === sha256);
    const replaces = target.onClash === "replace" && namesakes.some((entry) => entry.isFile);
    if (same || replaces || namesakes.length === 0) return same;
  }
}

/** The file that makes this upload needless, by the index alone. */
export function heldAs(core: Core, caller: Caller, { sha256, target }: Upload): FileEntry | undefined {
  const { catalog, guard } = core;
  if (target.kind === "backup") {
    const any = catalog.query.copies.get({ sha256 });
    return any && (catalog.copyOf(sha256, ({ folder }) => guard.sees(caller, folder)) ?? any);
  }
  const folder = plannedFolder(core, caller, pathNames(target.folder));
  pathNames(joinPath(folder, safeName(target.name)));
  return sameFileIn(catalog, folder, sha256, target);
}

/** Whether backup leaves this out: it was deleted, or the original that it belongs to. */
export function wasDeleted({ catalog, deletions }: Core, upload: Upload): boolean {
  if (upload.target.kind !== "backup") return false;
  const original = originalOf(upload);
  return deletions.has(upload.sha256) || (!!original && deletions.has(original) && !catalog.holds(original));
}

/** The answer to an upload that needs no bytes, or null. Looks at the disk before it says `held`. */
export function standingOf(core: Core, caller: Caller, upload: Upload): Promise<Placement | null> {
  return core.scanner.retryIfStale(async () => {
    const file = await firstIntact(core, "glance", () => heldAs(core, caller, upload));
    if (file) return placementAt(core, caller, "held", file);
    return wasDeleted(core, upload) ? DELETED : null;
  });
}
