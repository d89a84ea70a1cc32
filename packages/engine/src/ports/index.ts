import type { Crypto } from "@homeward/protocol";
import type { Files } from "./files";
import type { Network, ServiceBrowser, Transport } from "./network";
import type { Notifier } from "./notifier";
import type { PhotoLibrary } from "./photos";
import type { Clock, KeyValue, Sql } from "./system";

export * from "./files";
export * from "./network";
export * from "./notifier";
export * from "./photos";
export * from "./system";

/** All that the engine knows of its platform. One engine at a time may use a `sql` database. */
export interface Ports {
  deviceName: string;
  clock: Clock;
  crypto: Crypto;
  sql: Sql;
  /** Settings and the paired computer's record. */
  preferences: KeyValue;
  /** The session key and token. Keys hold only letters, digits and dots. */
  secrets: KeyValue;
  files: Files;
  folders: {
    /** The engine's own, never purged by the system: kept files, partial downloads, picked documents. */
    data: string;
    /** The cache's own, which the system may empty at any time. */
    cache: string;
  };
  transport: Transport;
  network: Network;
  browser: ServiceBrowser;
  photos: PhotoLibrary;
  notifier: Notifier;
  /** Frees the buffer of a chunk that a port gave and nobody needs any more, where that beats the collector. */
  discard?(bytes: Uint8Array): void;
  /** An error that no caller is waiting for. */
  report(error: unknown): void;
}
