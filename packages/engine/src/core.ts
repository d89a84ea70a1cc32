import type { ServerStatus } from "@homeward/protocol";
import type { Kysely } from "kysely";
import type {
  ConnectionState,
  EngineOptions,
  LocksApi,
  Revisions,
  SettingsApi,
  TransferJob,
  TransfersApi,
  Watchable,
} from "./api";
import type { BrowseTables } from "./browse/tables";
import type { ServerClient } from "./client/server-client";
import type { CoreTables } from "./database/tables";
import type { Ports } from "./ports";

export type Tables = CoreTables & BrowseTables;
export type Database = Kysely<Tables>;

/** Single stored facts, as JSON. Pass a transaction to write one together with other rows. */
export interface Facts {
  get<T>(key: string, db?: Database): Promise<T | null>;
  set(key: string, value: unknown, db?: Database): Promise<void>;
}

/** What every part of the engine is given. */
export interface Base {
  ports: Ports;
  options: EngineOptions;
  /** One connection: inside a transaction, use the transaction and nothing else. */
  db: Database;
  facts: Facts;
  settings: SettingsApi;
  /** Raises those revisions soon. */
  changed(...topics: (keyof Revisions)[]): void;
  /** Runs work that nobody awaits: `close` waits for it, and an error that is not a mere wait is reported. */
  spawn(work: Promise<unknown>): void;
  /** Aborted by `close`. */
  closing: AbortSignal;
}

/** The paired computer. */
export interface Link {
  state: Watchable<ConnectionState>;
  /** The last status heard, which is asked for every few seconds. Null before the first, and after Forget. */
  status: Watchable<{ current: ServerStatus | null }>;
  /** Waits out a first attempt to connect. Rejects with the connection's reason unless online. */
  client(): Promise<ServerClient>;
  /** Asks for the status now. */
  refresh(): Promise<void>;
  /** Awaited before each new status is published, in the order of registration. */
  onStatus(handler: (status: ServerStatus, client: ServerClient) => Promise<void>): void;
  /** Awaited on Forget, and before pairing with any computer: drop all that came from the last one. */
  onForget(handler: () => Promise<void>): void;
}

export interface Queue extends TransfersApi {
  /**
   * Takes each verified download of that purpose, also one resumed after a restart. The job is done when the
   * handler resolves, and fails if it rejects. After a crash it may run again for the same job.
   */
  onDownloaded(
    purpose: string,
    handler: (job: TransferJob & { sha256: string }, uri: string) => Promise<void>,
  ): void;
}

/** What browsing, the cache and kept files are built on. */
export interface Core extends Base {
  link: Link;
  queue: Queue;
  locks: LocksApi;
}
