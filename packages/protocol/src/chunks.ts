import { type Crypto, NONCE_BYTES, TAG_BYTES } from "./crypto";
import { HomewardError } from "./errors";
import { CHUNK_BYTES } from "./limits";

export const SEAL_OVERHEAD = NONCE_BYTES + TAG_BYTES;
export const MAX_SEALED_CHUNK_BYTES = CHUNK_BYTES + SEAL_OVERHEAD;

/** An empty file has no chunks. */
export function chunkCount(sizeBytes: number): number {
  return Math.ceil(sizeBytes / CHUNK_BYTES);
}

export function chunkRange(sizeBytes: number, index: number): { offset: number; length: number } {
  const count = chunkCount(sizeBytes);
  if (!Number.isInteger(index) || index < 0 || index >= count) {
    throw new HomewardError("chunk_out_of_range", `There is no chunk ${index}: the file has ${count}.`);
  }
  const offset = index * CHUNK_BYTES;
  return { offset, length: Math.min(CHUNK_BYTES, sizeBytes - offset) };
}

function additionalData(index: number): Uint8Array {
  const bytes = new Uint8Array(8);
  const view = new DataView(bytes.buffer);
  view.setUint32(0, Math.floor(index / 2 ** 32));
  view.setUint32(4, index % 2 ** 32);
  return bytes;
}

/** Seals and opens chunks under one device's session key. */
export interface Sealer {
  seal(index: number, ...pieces: Uint8Array[]): Promise<Uint8Array>;
  /** Rejects with `chunk_corrupt`. */
  open(index: number, sealed: Uint8Array): Promise<Uint8Array>;
}

export function createSealer(crypto: Crypto, sessionKey: Uint8Array): Sealer {
  return {
    seal: (index, ...pieces) =>
      crypto.encrypt(sessionKey, crypto.randomBytes(NONCE_BYTES), additionalData(index), pieces),
    async open(index, sealed) {
      const corrupt = () => new HomewardError("chunk_corrupt", `Chunk ${index} failed its integrity check.`);
      if (sealed.length < SEAL_OVERHEAD) throw corrupt();
      return crypto.decrypt(sessionKey, additionalData(index), sealed).catch(() => {
        throw corrupt();
      });
    },
  };
}
