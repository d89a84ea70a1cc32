import type { ErrorCode } from "@homeward/protocol";
import type { BackupApi, FreeUpApi } from "./backup";
import type { BrowseApi, LocksApi } from "./browse";
import type { SettingsApi } from "./settings";
import type { Revisions, Watchable } from "./store";
import type { TransfersApi } from "./transfers";
import type { TrustApi } from "./trust";

export * from "./backup";
export * from "./browse";
export * from "./settings";
export * from "./store";
export * from "./transfers";
export * from "./trust";

export interface EngineOptions {
  /** False for a command that shows no grid: the computer's media listing is then not copied. True by default. */
  mirrorsMedia?: boolean;
  /** How many files are hashed at once. One by default, which suits a phone. */
  hashers?: number;
  /** Chunks and batches held in memory at once. Eight by default; more are read and sealed ahead of their turn. */
  slots?: number;
}

export interface RunResult {
  /** Why the run ended with work left: a connection's reason, `not_paired`, `disk_full` or `cancelled`. */
  stoppedBy: ErrorCode | null;
}

/** Made by `createEngine(ports, options)`. Until `start` or `runOnce` it sends only what a call asks for. */
export interface Engine extends BrowseApi {
  settings: SettingsApi;
  revisions: Watchable<Revisions>;
  trust: TrustApi;
  transfers: TransfersApi;
  backup: BackupApi;
  freeUp: FreeUpApi;
  locks: LocksApi;
  notices: {
    /** A notification's button, or the system ending the foreground service. */
    act(action: "retry" | "pause" | "timeLimit"): Promise<void>;
  };

  /** Keeps working: stays connected, follows the photo library and the network, and runs the queue. */
  start(): void;
  /** The app has come to the front: scans, and looks for the computer now. */
  wake(): void;
  /**
   * Scans and works until nothing more can be done now, for a background task or a command. It gives up on an
   * unreachable computer within 30 s. With `start`, or another run, it shares the one queue.
   * @param adding keeps the run going while the caller is still adding jobs.
   */
  runOnce(signal?: AbortSignal, adding?: Promise<void>): Promise<RunResult>;
  /** Stops all work and waits for it to end. The ports may be closed afterwards. */
  close(): Promise<void>;
}
