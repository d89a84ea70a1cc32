import type { Database } from "better-sqlite3";

export interface FileStat {
  /** Symbolic links, devices and the like are `other`. */
  kind: "file" | "folder" | "other";
  size: number;
  mtimeMs: number;
  /** When the file last changed in any way. No program can set it. */
  ctimeMs: number;
  inode: number;
  /** How many names the file has. */
  links: number;
}

export interface ByteRange {
  offset: number;
  length: number;
}

export interface NewFile {
  path: string;
  bytes: Uint8Array;
  mtimeMs?: number;
}

/** Paths are absolute. Failures are Node's, with their `code`. Nothing is durable until it is flushed. */
export interface Disk {
  /** Null when nothing is there. Does not follow a link at the last name. */
  stat(path: string): Promise<FileStat | null>;
  realPath(path: string): Promise<string>;
  list(folder: string): Promise<string[]>;
  /** As much of the range as exists, or the whole file. */
  read(path: string, range?: ByteRange): Promise<Uint8Array>;
  /** Writes and flushes a file that does not exist yet. */
  create(file: NewFile): Promise<FileStat>;
  /** Makes an empty file that does not exist yet. */
  begin(path: string): Promise<void>;
  /** Into a file that exists. */
  write(path: string, bytes: Uint8Array, offset: number): Promise<void>;
  /** Flushes a file, after setting its date if one is given. */
  flushFile(path: string, mtimeMs?: number): Promise<FileStat>;
  /** A clone where the file system has them, and never a hard link. */
  copy(from: string, to: string): Promise<void>;
  /** Its parent must exist. */
  makeFolder(path: string): Promise<void>;
  /** Moves a file or folder, and fails with EEXIST rather than replace anything. */
  move(from: string, to: string): Promise<void>;
  /** Moves a file over another in one step. For Homeward's own files only. */
  replace(from: string, to: string): Promise<void>;
  /** With all that it holds. A missing path is no error. */
  remove(path: string): Promise<void>;
  /** Makes the folder's list of names durable. */
  flushFolder(path: string): Promise<void>;
  freeBytes(path: string): Promise<number>;
}

export interface Clock {
  now(): number;
  /** Returns the function that cancels it. */
  after(delayMs: number, run: () => void): () => void;
}

export interface RunningHash {
  /** Hashes the file's next range. */
  add(range: ByteRange): Promise<void>;
  /** Lower-case hex. Ends the hash, so call it also to abandon one. */
  digest(): Promise<string>;
}

/** SHA-256, off the main thread where there are others. */
export interface Hashing {
  /** For a file that is still being written. */
  start(path: string): RunningHash;
  ofFile(path: string): Promise<string>;
  ofBytes(bytes: Uint8Array): Promise<string>;
  close(): Promise<void>;
}

export interface LibraryPorts {
  disk: Disk;
  clock: Clock;
  hashing: Hashing;
  openDatabase(path: string): Database;
  /** Throws while another process holds the lock. Returns the function that lets go of it. */
  lockInstance(path: string): () => void;
  /** Reports absolute paths that may have changed, or `root` when changes were missed. Resolves to its stop. */
  watch(
    root: string,
    onChange: (paths: string[]) => void,
    isKnownFile: (path: string) => boolean,
  ): Promise<() => Promise<void>>;
}
