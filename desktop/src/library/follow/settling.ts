import type { FileStat } from "../ports";

/** A file that has changed more recently than this may still be being copied in. */
export const SETTLE_MS = 2000;

export function isUnchanged(before: FileStat, after: FileStat | null): boolean {
  return after?.kind === before.kind && after.size === before.size && after.mtimeMs === before.mtimeMs;
}

/** Stricter than `isUnchanged`: a copier may set the size and the date first, and fill the file afterwards. */
export function isUntouched(before: FileStat, after: FileStat | null): boolean {
  return isUnchanged(before, after) && after?.ctimeMs === before.ctimeMs;
}
