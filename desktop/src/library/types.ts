import type {
  BatchResult,
  BlobState,
  Download,
  DownloadMeta,
  FrameItem,
  JSON_ROUTES,
  MediaFacts,
  ParsedInput,
  RemoteEntry,
  RouteReply,
  ServerStatus,
  TrashItem,
  Upload,
} from "@homeward/protocol";
import type { LibraryPorts } from "./ports";

export interface LibraryOptions {
  /** An absolute path. Without `expectedId`, it is made and becomes a library if it is none yet. */
  root: string;
  /** The library that was here last time. While its marker is absent, the drive counts as missing. */
  expectedId?: string;
  readMediaFacts(absolutePath: string): Promise<MediaFacts>;
  /** Told of failures in background work, which no request would report. */
  onError?(error: unknown): void;
  ports?: Partial<LibraryPorts>;
}

/** A paired device, with the unlock grants that its request carried. */
export interface Caller {
  deviceId: string;
  grants: readonly string[];
}

export interface LibrarySummary {
  driveMissing: boolean;
  /** True while the folder is being read, at start-up or after the drive came back. */
  scanning: boolean;
  files: number;
  bytes: number;
  freeBytes: number;
}

export interface LiveTransfer {
  id: string;
  deviceId: string;
  direction: "up" | "down";
  name: string;
  sizeBytes: number;
  bytesDone: number;
}

export interface CheckProgress {
  checked: number;
  total: number;
}

export interface CheckResult {
  checked: number;
  damaged: string[];
}

export interface LibraryEvents {
  /** Photos or videos that have just entered the index. */
  mediaIndexed: [hashes: string[]];
  /** Content of which the library has no readable copy left. */
  contentGone: [hashes: string[]];
  /** A device's upload has been made durable. */
  stored: [deviceId: string];
}

export interface ReadableCopy {
  absolutePath: string;
  name: string;
  sizeBytes: number;
}

export type LibraryRouteName = Exclude<keyof typeof JSON_ROUTES, "status" | "unpair">;

/** `id` is the `:id` of the routes under `/transfers`. */
export type JsonHandlers = {
  [Name in LibraryRouteName]: (
    caller: Caller,
    input: ParsedInput<Name>,
    id: string,
  ) => Promise<RouteReply<Name>>;
};

/** What a paired device may do: one method a route. */
export type DeviceApi = JsonHandlers & {
  status(): Promise<Omit<ServerStatus, "name">>;
  headBlob(sha256: string): Promise<BlobState>;
  putChunk(caller: Caller, id: string, index: number, bytes: Uint8Array): Promise<void>;
  getChunk(caller: Caller, id: string, index: number): Promise<Uint8Array>;
  uploadBatch(caller: Caller, files: FrameItem<Upload>[]): Promise<BatchResult[]>;
  downloadBatch(caller: Caller, files: Download[]): Promise<FrameItem<DownloadMeta>[]>;
};

/** Whatever needs the disk rejects with `drive_missing` while the drive is away. */
export interface Library {
  readonly id: string;
  readonly root: string;
  readonly device: DeviceApi;
  /** Returns the function that stops listening. */
  on<Name extends keyof LibraryEvents>(
    name: Name,
    listener: (...args: LibraryEvents[Name]) => void,
  ): () => void;

  /** Never rejects: with the drive away, the numbers are 0. */
  summary(): Promise<LibrarySummary>;
  liveTransfers(): LiveTransfer[];
  /** The owner's view, with what came from locked folders. Latest first. */
  listTrash(): Promise<TrashItem[]>;
  restore(id: string): Promise<RemoteEntry>;
  emptyTrash(): Promise<void>;
  lockedFolders(): Promise<string[]>;
  resetPin(path: string): Promise<void>;
  /** Reads every file again. */
  check(onProgress?: (progress: CheckProgress) => void): Promise<CheckResult>;
  /** Drops the staging and unlock grants of a revoked device. */
  forgetDevice(deviceId: string): Promise<void>;

  /** A file with this content that `caller` may see. With a null caller, one outside every locked folder. */
  readableCopy(caller: Caller | null, sha256: string): Promise<ReadableCopy | null>;
  /** The folder for thumbnails, which exists once this resolves. Ask before each write. */
  thumbnailsFolder(): Promise<string>;
  /** True when an upload's bytes have arrived in the last two seconds. */
  uploadsActive(): boolean;

  /** Compares the whole folder with the index, and resolves when they agree. */
  rescan(): Promise<void>;
  close(): Promise<void>;
}

/** What a folder holds, read without opening it as a library. */
export interface FolderSurvey {
  /** Null when it is no library. */
  libraryId: string | null;
  files: number;
}
