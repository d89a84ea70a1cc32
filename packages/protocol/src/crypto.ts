export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;

export interface Sha256Hasher {
  update(bytes: Uint8Array): void;
  /** Lower-case hex. */
  digest(): string;
}

/** Bulk cryptography, which must be native on every platform. */
export interface Crypto {
  randomBytes(length: number): Uint8Array;
  sha256(): Sha256Hasher;
  /** AES-256-GCM over the pieces in turn. Gives nonce, ciphertext and tag in one array. */
  encrypt(key: Uint8Array, nonce: Uint8Array, aad: Uint8Array, pieces: Uint8Array[]): Promise<Uint8Array>;
  /** Takes what `encrypt` gives. Rejects when the tag is wrong. */
  decrypt(key: Uint8Array, aad: Uint8Array, sealed: Uint8Array): Promise<Uint8Array>;
}

export function sha256Hex(crypto: Crypto, bytes: Uint8Array): string {
  const hasher = crypto.sha256();
  hasher.update(bytes);
  return hasher.digest();
}

export function totalLength(pieces: Uint8Array[]): number {
  return pieces.reduce((sum, piece) => sum + piece.length, 0);
}

interface Cipher {
  setAAD(aad: Uint8Array): unknown;
  update(bytes: Uint8Array): Uint8Array;
  final(): unknown;
}

/** The part of Node's `crypto` that react-native-quick-crypto also has. */
export interface NodeStyleCrypto {
  randomBytes(length: number): Uint8Array;
  createHash(algorithm: "sha256"): { update(bytes: Uint8Array): unknown; digest(encoding: "hex"): string };
  createCipheriv(
    algorithm: "aes-256-gcm",
    key: Uint8Array,
    nonce: Uint8Array,
  ): Cipher & { getAuthTag(): Uint8Array };
  createDecipheriv(
    algorithm: "aes-256-gcm",
    key: Uint8Array,
    nonce: Uint8Array,
  ): Cipher & { setAuthTag(tag: Uint8Array): unknown };
}

/**
 * Slices that stay in the processor's cache run twice as fast as one call over a whole chunk. Buffers that lie
 * a whole number of pages apart are slow to copy on AMD processors, so the size is no multiple of 4 KiB.
 */
const SLICE_BYTES = 62 * 1024;

/** For a platform that manages large buffers better than its collector does. */
export interface Memory {
  /** It need not be zeroed, since every byte is overwritten. */
  allocate(length: number): Uint8Array;
  /** Copies a piece that is not needed afterwards, and gives its length. */
  drain(piece: Uint8Array, target: Uint8Array, offset: number): number;
}

function runCipher(cipher: Cipher, pieces: Uint8Array[], output: Uint8Array, memory: Memory): void {
  let written = 0;
  for (const piece of pieces) {
    for (let start = 0; start < piece.length; start += SLICE_BYTES) {
      const slice = cipher.update(piece.subarray(start, start + SLICE_BYTES));
      written += memory.drain(slice, output, written);
    }
  }
  cipher.final();
}

export function nodeStyleCrypto(
  api: NodeStyleCrypto,
  memory: Memory = {
    allocate: (length) => new Uint8Array(length),
    drain(piece, target, offset) {
      target.set(piece, offset);
      return piece.length;
    },
  },
): Crypto {
  return {
    randomBytes: (length) => api.randomBytes(length),
    sha256() {
      const hash = api.createHash("sha256");
      return { update: (bytes) => void hash.update(bytes), digest: () => hash.digest("hex") };
    },
    async encrypt(key, nonce, aad, pieces) {
      const sealed = memory.allocate(NONCE_BYTES + totalLength(pieces) + TAG_BYTES);
      const cipher = api.createCipheriv("aes-256-gcm", key, nonce);
      cipher.setAAD(aad);
      sealed.set(nonce);
      runCipher(cipher, pieces, sealed.subarray(NONCE_BYTES), memory);
      sealed.set(cipher.getAuthTag(), sealed.length - TAG_BYTES);
      return sealed;
    },
    async decrypt(key, aad, sealed) {
      const plain = memory.allocate(sealed.length - NONCE_BYTES - TAG_BYTES);
      const decipher = api.createDecipheriv("aes-256-gcm", key, sealed.subarray(0, NONCE_BYTES));
      decipher.setAAD(aad);
      decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
      runCipher(decipher, [sealed.subarray(NONCE_BYTES, -TAG_BYTES)], plain, memory);
      return plain;
    },
  };
}
