import "./text-codecs";
import { answerPairing, createSealer, NONCE_BYTES } from "@homeward/protocol";
import { gcm } from "@noble/ciphers/aes.js";
import { bytesToHex, concatBytes, hexToBytes } from "@noble/ciphers/utils.js";

// The phone's side of pairing and sealing. Its AES is native on a phone, and plain JavaScript here.
let drawn = 0;
const crypto = {
  randomBytes: (length) => new Uint8Array(length).map(() => ++drawn * 37),
  encrypt: async (key, nonce, aad, pieces) =>
    concatBytes(nonce, gcm(key, nonce, aad).encrypt(concatBytes(...pieces))),
  decrypt: async (key, aad, sealed) =>
    gcm(key, sealed.subarray(0, NONCE_BYTES), aad).decrypt(sealed.subarray(NONCE_BYTES)),
};

/** The same input gives the same request, so a second run can go on where the first stopped. */
async function play({ code, channel, offer, reply, chunk }) {
  const { request, confirm } = answerPairing(crypto, code, channel, offer, "Téléphone 📱");
  if (!reply) return { request };
  const credentials = confirm(reply);
  const sealer = createSealer(crypto, hexToBytes(credentials.sessionKey));
  const plain = await sealer.open(chunk.index, hexToBytes(chunk.sealed));
  return {
    credentials,
    resealed: bytesToHex(await sealer.seal(chunk.index + 1, plain)),
    misplaced: await sealer.open(0, hexToBytes(chunk.sealed)).catch((error) => error.code),
  };
}

play(globalThis.input).then(
  (output) => print(JSON.stringify(output)),
  (error) => print(JSON.stringify({ error: error.code ?? error.stack })),
);
