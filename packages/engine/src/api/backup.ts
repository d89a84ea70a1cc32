import type { ErrorCode } from "@homeward/protocol";
import type { DeviceAlbum, PhotoAccess } from "../ports";
import type { Watchable } from "./store";

export interface SyncAlbum extends DeviceAlbum {
  enabled: boolean;
  lastScanAt: number | null;
}

/** Counts are assets of the enabled albums: `total = synced + left + failed + inCloud + deleted`. */
export interface BackupStatus {
  /**
   * `off`: no album is enabled, or auto-sync is off and items are left. `waiting`: see `reason`.
   * `done`: nothing more can be done now, which is "all backed up" only when `synced === total`.
   */
  phase: "off" | "scanning" | "working" | "paused" | "waiting" | "done";
  /** A connection's reason, `not_paired`, `disk_full`, `photo_access_denied` or `only_in_cloud`. */
  reason: ErrorCode | null;
  access: PhotoAccess;
  total: number;
  synced: number;
  left: number;
  /** Failed, or cancelled by the user. */
  failed: number;
  /** The commonest cause among them. */
  failureCause: ErrorCode | null;
  inCloud: number;
  /** Skipped because they were deleted from the computer. */
  deleted: number;
  secondsLeft: number | null;
  /** When the computer last confirmed that nothing was left or failed. */
  lastFinishedAt: number | null;
  /** False until albums have been chosen once. */
  configured: boolean;
}

export interface AssetRef {
  assetId: string;
  filename: string;
  isVideo: boolean;
  createdAt: number;
}

export interface BackupProblem extends AssetRef {
  error: ErrorCode;
  errorMessage: string;
}

export interface BackupApi {
  state: Watchable<BackupStatus>;
  /** The device's albums now. Until albums have been chosen, the camera album is given as enabled. */
  albums(): Promise<SyncAlbum[]>;
  setAlbums(enabledIds: string[]): Promise<void>;
  /** Lists the enabled albums again. It reads no file and sends nothing. */
  scan(): Promise<void>;
  /** Scans, then backs up what is left, even with auto-sync off. Resolves once the scan has. */
  backUpNow(): Promise<void>;
  /** Files, where `state` counts assets: how many the computer holds, and how many were deleted there. */
  countParts(): Promise<{ held: number; deleted: number }>;
  /** Assets that could not be read or sent. */
  problems(page: { offset: number; limit: number }): Promise<BackupProblem[]>;
  /** Assets skipped because they were deleted from the computer. */
  skipped(page: { offset: number; limit: number }): Promise<AssetRef[]>;
  /** "Back up again", for these or for all that are skipped. */
  backUpAgain(assetIds?: string[]): Promise<void>;
}

export type HoldBackReason =
  /** The computer has no copy outside its trash. */
  | "not_backed_up"
  /** Its copy failed the re-read. It will be sent again. */
  | "damaged"
  /** It has changed on this device since it was backed up. */
  | "changed"
  /** The system hands over only altered bytes. */
  | "not_original"
  | "only_in_cloud"
  | "unreadable";

export interface Proof {
  proven: (AssetRef & { sizeBytes: number })[];
  bytes: number;
  heldBack: (AssetRef & { reason: HoldBackReason })[];
}

export interface ProofOptions {
  /** Each of these is put to the proof. By default the synced assets are, and the rest are held back. */
  assetIds?: string[];
  onProgress?(done: number, total: number): void;
  signal?: AbortSignal;
}

/** `check` and `remove` reject with the connection's reason when the computer cannot answer. */
export interface FreeUpApi {
  /** What is synced, by the records alone: for a label, never for a decision. */
  estimate(): Promise<{ count: number; bytes: number }>;
  /** Whether the library has the file `markName(mark)`, for a roll that could be a view of the library itself. */
  findsMark(mark: string): Promise<boolean>;
  /** Runs the proof and removes nothing: for the confirm step. */
  check(options?: ProofOptions): Promise<Proof>;
  /** Runs the proof afresh, then shows the system's prompt. `removed` is what the system confirmed. */
  remove(options?: ProofOptions): Promise<Proof & { removed: string[]; removedBytes: number }>;
}
