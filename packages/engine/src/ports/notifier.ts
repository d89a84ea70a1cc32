import type { ErrorCode } from "@homeward/protocol";

export type NeedsYouCause = Extract<
  ErrorCode,
  "identity_changed" | "device_removed" | "disk_full" | "drive_missing" | "photo_access_denied"
>;

/** Counts and causes only, never a file's name. Each kind has a channel of its own. */
export type Notice =
  | { kind: "summary"; count: number }
  /** Opens Transfers and offers Retry. */
  | { kind: "failures"; count: number; cause: ErrorCode }
  | { kind: "needsYou"; cause: NeedsYouCause }
  | { kind: "reminder" }
  /** Quiet and ongoing, with Pause. On Android it holds the foreground service; iOS shows nothing. */
  | { kind: "progress"; done: number; total: number };

/** Shows what it is told. Without permission it shows nothing, and that is no error. */
export interface Notifier {
  /** An id that is showing is updated in place. */
  show(id: string, notice: Notice, options: { silent: boolean }): Promise<void>;
  /** Replaces what was scheduled under that id. The system fires it even if the app never wakes. */
  schedule(id: string, notice: Notice, at: number): Promise<void>;
  /** Takes it away, shown or scheduled. */
  dismiss(id: string): Promise<void>;
}
