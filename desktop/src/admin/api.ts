// What the owner can do, from the page or the command. Types only, so that the page can import it.
import type { Os, TrashItem } from "@homeward/protocol";
import type { CheckProgress, CheckResult, LibrarySummary, LiveTransfer } from "../library/types";

export interface PairedDevice {
  id: string;
  name: string;
  pairedAt: string;
  lastSeenAt: string;
  lastBackupAt: string | null;
}

export interface ShownCode {
  code: string;
  expiresAt: string;
}

export type PairingState = ({ kind: "open" } & ShownCode) | { kind: "idle" } | { kind: "lockedOut" };

export type CheckState =
  | { kind: "idle" }
  | ({ kind: "running" } & CheckProgress)
  | ({ kind: "done" } & CheckResult)
  | { kind: "failed"; message: string };

export interface Overview {
  name: string;
  os: Os;
  fingerprint: string;
  port: number;
  /** Where a phone can reach the companion. */
  addresses: string[];
  /** True until the owner has confirmed the library's folder. */
  firstRun: boolean;
  autostart: boolean;
  library: LibrarySummary & { root: string };
  pairing: PairingState;
  devices: PairedDevice[];
  transfers: LiveTransfer[];
  check: CheckState;
}

export interface Place {
  name: string;
  path: string;
}

export interface FolderListing {
  path: string;
  exists: boolean;
  parent: string | null;
  folders: Place[];
  home: string;
  drives: Place[];
}

/** What choosing a folder as the library would do. */
export interface LibraryChoice {
  path: string;
  /** `current`: it is in use now. `moved`: it holds this very library. `other`: another one. `new`: none. */
  kind: "current" | "moved" | "other" | "new";
  files: number;
  /** Files of the present library that the folder lacks. Null while its drive is missing. */
  leftBehind: number | null;
}

export interface AdminApi {
  overview(): Promise<Overview>;
  newCode(): Promise<{ code: string; fingerprint: string; port: number }>;
  devices(): Promise<{ devices: PairedDevice[] }>;
  revoke(input: { id: string }): Promise<void>;
  resetIdentity(): Promise<{ fingerprint: string }>;

  /** Latest first. `total` and `bytes` count the whole trash. */
  trash(input: { limit: number }): Promise<{ items: TrashItem[]; total: number; bytes: number }>;
  restore(input: { id: string }): Promise<{ path: string }>;
  emptyTrash(): Promise<void>;
  lockedFolders(): Promise<{ paths: string[] }>;
  resetPin(input: { path: string }): Promise<void>;
  /** Starts a check unless one is running. `overview` tells how it goes. */
  startCheck(): Promise<void>;

  listFolders(input: { path: string }): Promise<FolderListing>;
  weighLibrary(input: { path: string }): Promise<LibraryChoice>;
  /** Uses the library in that folder, or starts one there. No file is moved. */
  chooseLibrary(input: { path: string }): Promise<void>;
  /** Opens the library in the system's file manager. */
  showLibrary(): Promise<void>;
  setAutostart(input: { on: boolean }): Promise<void>;
  finishFirstRun(): Promise<void>;
}

export type AdminName = keyof AdminApi;
export type AdminInput<Name extends AdminName> = Parameters<AdminApi[Name]>;
export type AdminReply<Name extends AdminName> = Awaited<ReturnType<AdminApi[Name]>>;
export type AdminCall = <Name extends AdminName>(
  name: Name,
  ...input: AdminInput<Name>
) => Promise<AdminReply<Name>>;
