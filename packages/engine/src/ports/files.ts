export interface FileInfo {
  sizeBytes: number;
  modifiedAt: number;
  /** Differs whenever the bytes may: size, times and whatever else the system offers. */
  version: string;
}

export interface FolderEntry {
  name: string;
  isFolder: boolean;
  sizeBytes: number;
}

export interface FileReader {
  /** Shorter than `length` only at the end of the file. Reads may overlap in time. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  write(offset: number, bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

export interface Digest {
  sha256: string;
  sizeBytes: number;
}

/**
 * A `uri` is whatever the platform names files by: a path on Node, `file://` on a phone.
 * A missing source rejects with `source_missing` and a full disk with `device_full`.
 * No method blocks the thread for longer than one chunk takes.
 */
export interface Files {
  join(folderUri: string, name: string): string;
  /** Null when nothing is there. */
  stat(uri: string): Promise<FileInfo | null>;
  /** Empty for a folder that is not there. */
  list(folderUri: string): Promise<FolderEntry[]>;
  /** With its parents. One that exists is no error. */
  makeFolder(uri: string): Promise<void>;
  freeBytes(folderUri: string): Promise<number>;

  openRead(uri: string): Promise<FileReader>;
  /** The first `length` bytes, for a file of at most one chunk. */
  readStart(uri: string, length: number): Promise<Uint8Array>;
  /** Reads the whole file now, off the main thread where there is another. See `hashByChunks`. */
  hash(uri: string, signal?: AbortSignal): Promise<Digest>;

  /** Makes the file if need be, and keeps what it holds. Writes come in any order. */
  openWrite(uri: string): Promise<FileWriter>;
  /** Makes or replaces a file of at most one chunk. */
  write(uri: string, bytes: Uint8Array): Promise<void>;
  copy(fromUri: string, toUri: string): Promise<void>;
  /**
   * Flushes a finished file and gives it its final name and, where the platform can, its date.
   * False, with nothing changed, when `toUri` is taken.
   */
  place(fromUri: string, toUri: string, modifiedAt?: number): Promise<boolean>;
  /** A file or a whole folder. One that is not there is no error. */
  remove(uri: string): Promise<void>;
}
