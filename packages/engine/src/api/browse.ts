import type { FolderColor, PictureSize, RemoteEntry, RemotePart, TrashItem } from "@homeward/protocol";
import type { Settings } from "./settings";
import type { Watchable } from "./store";

/** One tile: an asset on the computer, on this device, or on both. */
export interface MediaItem {
  id: string;
  localAssetId: string | null;
  serverPath: string | null;
  filename: string;
  mime: string;
  isVideo: boolean;
  /** Of all parts; 0 for an asset of this device that has not been read yet. */
  sizeBytes: number;
  takenAt: string;
  width: number;
  height: number;
  durationSec: number | null;
  /** Of the part that is shown. */
  sha256: string | null;
  /** The computer's parts. */
  parts: RemotePart[];
  location: "device" | "server" | "both";
  syncState: "pending" | "uploading" | "synced" | "failed";
}

export interface MediaDay {
  /** As `2026-12-30`. */
  day: string;
  count: number;
}

/** Reads come from the local database, so they work offline. Watch `revisions.media`. */
export interface MediaApi {
  /** Newest first, in the order of `page`. */
  days(): Promise<MediaDay[]>;
  page(range: { offset: number; limit: number }): Promise<MediaItem[]>;
  /** Of one day or of everything, in order. */
  ids(day?: string): Promise<string[]>;
  get(ids: string[]): Promise<MediaItem[]>;
  /** Catches up with the computer now. It also does so by itself. */
  refresh(): Promise<void>;
  /** Moves them to the computer's trash. `undo` restores them. */
  deleteFromServer(ids: string[]): Promise<{ deleted: number; undo(): Promise<void> }>;
  /** Queues every part, to be saved to the gallery with its date. Those on this device are left out. */
  exportToGallery(ids: string[]): Promise<{ queued: number }>;
}

export interface Listing {
  entries: RemoteEntry[];
  next: string | null;
  /** True when the computer could not be asked, and this is the last listing seen. */
  fromCache: boolean;
}

/** Changes need the computer, and reject with the connection's reason without it. Watch `revisions.files`. */
export interface FilesApi {
  /** Rejects with `folder_locked` and its `lockedPath`, or with the connection's reason if nothing is cached. */
  list(path: string, after?: string): Promise<Listing>;
  /** Null when nothing has that path. */
  entry(path: string): Promise<RemoteEntry | null>;
  search(query: string): Promise<RemoteEntry[]>;
  createFolder(parent: string, name: string, color: FolderColor | null): Promise<RemoteEntry>;
  /** For an uploaded tree's empty folders: any name is made safe, and one that exists is no error. */
  ensureFolder(path: string): Promise<RemoteEntry>;
  change(
    path: string,
    change: { name?: string; folder?: string; color?: FolderColor | null },
  ): Promise<RemoteEntry>;
  remove(path: string): Promise<TrashItem>;
  restore(trashId: string): Promise<RemoteEntry>;
}

/** A wrong PIN rejects with `wrong_pin` and `attemptsLeft`, or `too_many_pins` and `retryAfterMs`. */
export interface LocksApi {
  state: Watchable<{ unlocked: string[] }>;
  unlock(path: string, pin: string): Promise<void>;
  /** Ends every unlock but those of the folders that hold `keepPath`. Call it on leaving a folder or the app. */
  relock(keepPath?: string): Promise<void>;
  /** `pin: null` clears it. Changing or clearing needs `currentPin`. */
  setPin(path: string, pin: string | null, currentPin?: string): Promise<void>;
}

/** The unit of `cacheLimitMB`, as phones show sizes. */
export const BYTES_PER_MB = 1_000_000;

export type CacheKind = "thumbnail" | "preview" | "poster" | "file" | "share";

export interface CacheUsage {
  bytes: number;
  byKind: Record<CacheKind, number>;
}

/** A file that is not evicted until it is released. */
export interface Lease {
  uri: string;
  release(): void;
}

export interface CacheApi {
  state: Watchable<CacheUsage>;
  /** Measures the folder again, for after the system may have purged it. */
  reconcile(): Promise<void>;
  /** A file in use goes when it is released. */
  clear(): Promise<void>;
}

export interface PicturesApi {
  /**
   * Null where the computer has no picture of it: show a placeholder. Requests made together go as one batch,
   * latest first; abort for a tile that has scrolled away. Offline, a miss rejects with the connection's reason.
   */
  load(sha256: string, size: PictureSize, signal?: AbortSignal): Promise<Lease | null>;
  /**
   * For assets about to leave this device, so that their tiles still show offline: the newest, as far as the
   * cache has room. It resolves once it knows which, and fetches them in the background.
   */
  stockThumbnails(assetIds: string[]): Promise<void>;
  /** The poster of a video on this device. */
  localPoster(assetId: string, signal?: AbortSignal): Promise<Lease | null>;
}

export interface RemoteFile {
  path: string;
  sha256: string;
  sizeBytes: number;
  modifiedAt: number;
}

export interface OpenOptions {
  /** The file gets its own name, for sharing and for other apps. */
  named?: boolean;
  onProgress?(bytesDone: number, sizeBytes: number): void;
  signal?: AbortSignal;
}

export interface KeptFile extends RemoteFile {
  name: string;
  uri: string;
}

export interface DownloadsApi {
  /** From the kept files, the cache or the computer, stored as the storage mode says. It has its extension. */
  open(file: RemoteFile, options?: OpenOptions): Promise<Lease>;
  /** The shown part of an asset on this device, as a file for playing or sharing. */
  openLocal(assetId: string, options?: OpenOptions): Promise<Lease>;
  /**
   * "Download": queues them, to be stored as the storage mode says, across restarts. In `serverOnly` mode it
   * rejects with `too_large`, after queueing the rest, if one is larger than the cache.
   */
  fetch(files: RemoteFile[]): Promise<void>;
  /** They open offline, and after Forget. */
  kept(): Promise<KeptFile[]>;
  removeKept(paths: string[]): Promise<void>;
  /** Never drops a kept file: ask the user, then call `removeKept`. */
  setStorageMode(mode: Settings["storageMode"]): Promise<void>;
}

export interface BrowseApi {
  media: MediaApi;
  files: FilesApi;
  cache: CacheApi;
  pictures: PicturesApi;
  downloads: DownloadsApi;
}
