import { type FolderColor, joinPath } from "@homeward/protocol";
import type { Generated } from "kysely";

interface Placed {
  id: number;
  /** The parent's path, spelt as on disk. */
  folder: string;
  name: string;
  nameKey: string;
  size: number;
  mtimeMs: number;
  inode: number;
}

export interface FileEntry extends Placed {
  isFile: 1;
  /** Of what the file holds, even when it is damaged. */
  sha256: string;
  /** Set on a damaged file: what it held before. */
  intendedSha256: string | null;
  /** For a photo or video: the stem that it shares with the other parts of its asset. */
  stemKey: string | null;
  /** `MediaFacts`, as JSON. */
  facts: string | null;
}

export interface FolderEntry extends Placed {
  isFile: 0;
  color: FolderColor | null;
  /** A `Lock`, as JSON. */
  lock: string | null;
}

export type Entry = FileEntry | FolderEntry;

/** Either kind, as it is written. */
export type EntryValues = Omit<
  FileEntry & Pick<FolderEntry, "color" | "lock">,
  "id" | "isFile" | "sha256"
> & {
  isFile: number;
  sha256: string | null;
};

export interface MediaRow {
  /** The entry of its original. */
  id: number;
  seq: number;
  folder: string | null;
  stemKey: string | null;
  /** `RemoteMedia`, as JSON. Null once it is gone or locked. */
  item: string | null;
}

export interface State {
  epoch: string;
  cursor: number;
  files: number;
  bytes: number;
  /** 1 once a scan has seen the whole folder. */
  complete: number;
}

export interface Tables {
  entries: EntryValues & { id: Generated<number> };
  media: MediaRow;
  blobChanges: { prefix: string; seq: number };
  state: State;
}

export function pathOf(entry: { folder: string; name: string }): string {
  return joinPath(entry.folder, entry.name);
}

/** Whether a file on disk is still the one that was indexed, as far as can be told without reading it. */
export function looksSame(entry: FileEntry, stat: { size: number; mtimeMs: number }): boolean {
  return entry.size === stat.size && entry.mtimeMs === stat.mtimeMs;
}

/** The `intendedSha256` of a file that nobody edited, and that is now found to hold `sha256`. */
export function intendedAfter(entry: FileEntry, sha256: string): string | null {
  const intended = entry.intendedSha256 ?? entry.sha256;
  return intended === sha256 ? null : intended;
}
