import { type Dirent, readdirSync } from "node:fs";
import { join } from "node:path";
import { type HomewardError, joinPath } from "@homeward/protocol";
import { isMissing, readError } from "./file-errors";

export interface WalkedFolder {
  /** Relative to the root, joined by "/". */
  folder: string;
  entries: Dirent[];
}

/** Node cannot open a file whose name is not UTF-8, and lists it with this mark. */
export const hasUnreadableName = (path: string) => path.includes("\ufffd");

export function unreadableName(path: string): HomewardError {
  return readError(new Error("its name is not valid UTF-8, so rename it"), path);
}

/**
 * Every folder from `start` down, parents first, following no link. Throws if `start` cannot be read.
 * A folder below it that cannot be read goes to `onUnreadable`.
 */
export function* walkFolders(
  root: string,
  start: string,
  onUnreadable: (error: HomewardError) => void,
): Generator<WalkedFolder> {
  const waiting = [start];
  for (const folder of waiting) {
    const path = join(root, folder);
    let entries: Dirent[];
    try {
      entries = readdirSync(path, { withFileTypes: true });
    } catch (error) {
      if (folder === start) throw readError(error, path);
      if (!isMissing(error)) onUnreadable(readError(error, path));
      else if (hasUnreadableName(folder)) onUnreadable(unreadableName(path));
      continue;
    }
    for (const entry of entries) if (entry.isDirectory()) waiting.push(joinPath(folder, entry.name));
    yield { folder, entries };
  }
}
