import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";

const ID_MARK = "homeward-id-";
const MAX_CERTIFICATE_BYTES = 16 * 1024;

/** The common name of a companion's certificate, by which a handshake alone tells which computer answers. */
export function certificateName(serverId: string): string {
  return ID_MARK + serverId;
}

export interface PresentedIdentity {
  fingerprint: string;
  /** Null for something that is no companion. Anyone can claim an id: only the fingerprint is trusted. */
  serverId: string | null;
}

export function readIdentity(der: Uint8Array): PresentedIdentity {
  const text = String.fromCharCode(...der.subarray(0, MAX_CERTIFICATE_BYTES));
  return {
    fingerprint: bytesToHex(sha256(der)),
    serverId: new RegExp(`${ID_MARK}([0-9a-f]{32})`).exec(text)?.[1] ?? null,
  };
}

/** A fingerprint as people compare it: groups of 4. */
export function fingerprintGroups(fingerprint: string): string[] {
  return fingerprint.toUpperCase().match(/.{1,4}/g) ?? [];
}
