import type { ErrorCode, Os } from "@homeward/protocol";
import type { Endpoint } from "../ports";
import type { Watchable } from "./store";

export interface DiscoveredServer extends Endpoint {
  id: string;
  name: string;
  os: Os;
  /** False when mDNS finds it and none of its addresses answers: a firewall is the likely cause. */
  reachable: boolean;
}

export interface DiscoveryState {
  /** `empty`: nothing after 15 s, and still looking. */
  phase: "scanning" | "found" | "empty" | "no_wifi" | "denied";
  /** One entry a computer, at an address that answers. */
  servers: DiscoveredServer[];
}

export interface DiscoveryScan {
  state: Watchable<DiscoveryState>;
  stop(): void;
}

export interface TrustedServer extends Endpoint {
  id: string;
  name: string;
  os: Os;
  fingerprint: string;
  pairedAt: number;
  lastSeenAt: number;
}

export type ConnectionState =
  | { status: "unpaired" }
  /** Only until the first attempt after a start has ended. */
  | { status: "connecting"; server: TrustedServer }
  | { status: "online"; server: TrustedServer }
  /** `reason` is `no_wifi`, `unreachable`, `local_network_denied`, `busy`, `drive_missing` or `unsupported_protocol`. */
  | { status: "offline"; server: TrustedServer; reason: ErrorCode }
  | { status: "untrusted"; server: TrustedServer; reason: "identity_changed" | "device_removed" };

export type PairingState =
  /** `error` is why the last code did not pair: `wrong_code`, `code_expired`, `unreachable` and so on. */
  | { step: "awaiting_code"; attemptsLeft: number; error: ErrorCode | null }
  | { step: "checking" }
  /** `wrong_code` after five; `pairing_closed`; `impostor`; `identity_changed`. Only a new `begin` goes on. */
  | { step: "blocked"; error: ErrorCode }
  | { step: "paired"; server: TrustedServer };

export interface Pairing {
  server: Omit<TrustedServer, "pairedAt" | "lastSeenAt">;
  state: Watchable<PairingState>;
  /** Never rejects: it gives the new state. */
  submit(code: string): Promise<PairingState>;
}

export interface TrustApi {
  state: Watchable<ConnectionState>;
  /** Scans until stopped, pausing while there is no Wi-Fi. */
  discover(): DiscoveryScan;
  /**
   * Reads the computer's identity. Rejects with `forbidden_address`, `unreachable`, `unsupported_protocol`,
   * or `identity_changed` for the paired computer under another fingerprint, which needs `forget` first.
   */
  beginPairing(endpoint: Endpoint): Promise<Pairing>;
  /** Tries the paired computer now, where it was and by mDNS. Never rejects. */
  check(): Promise<ConnectionState>;
  /** Drops the keys, the queue, the cache and the listings. Kept files stay. */
  forget(): Promise<void>;
}
