import { bytesToHex, type Crypto, NONCE_BYTES } from "@homeward/protocol";
import { sha256 } from "@noble/hashes/sha2.js";
import { concatBytes } from "@noble/hashes/utils.js";

const own = (bytes: Uint8Array) => new Uint8Array(bytes);

async function aesGcm(
  use: "encrypt" | "decrypt",
  key: Uint8Array,
  iv: Uint8Array,
  aad: Uint8Array,
  data: Uint8Array,
) {
  const imported = await crypto.subtle.importKey("raw", own(key), "AES-GCM", false, [use]);
  const algorithm = { name: "AES-GCM", iv: own(iv), additionalData: own(aad) };
  return new Uint8Array(await crypto.subtle[use](algorithm, imported, own(data)));
}

export const webCrypto: Crypto = {
  randomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
  // WebCrypto cannot hash piece by piece.
  sha256() {
    const hash = sha256.create();
    return { update: (bytes) => void hash.update(bytes), digest: () => bytesToHex(hash.digest()) };
  },
  encrypt: async (key, nonce, aad, pieces) =>
    concatBytes(nonce, await aesGcm("encrypt", key, nonce, aad, concatBytes(...pieces))),
  decrypt: (key, aad, sealed) =>
    aesGcm("decrypt", key, sealed.subarray(0, NONCE_BYTES), aad, sealed.subarray(NONCE_BYTES)),
};
