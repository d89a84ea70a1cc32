import type { Stats } from "node:fs";

/** A program can put back a file's size and date, but not the time of its last change. */
export function fileVersion({ size, mtimeMs, ctimeMs, ino }: Stats): string {
  return `${size}:${mtimeMs}:${ctimeMs}:${ino}`;
}
