import * as crypto from "node:crypto";
import { type Crypto, NONCE_BYTES, nodeStyleCrypto, SEAL_OVERHEAD, totalLength } from "@homeward/protocol";
import { allocate, copyInto, isShared } from "./buffers";
import { type CipherRequest, runCipher } from "./cipher";
import { Thread } from "./thread";

/** The thread takes as long to start as a few chunks to seal, so the first ones do not wait for it. */
const INLINE_CHUNKS = 4;

const thread = new Thread<CipherRequest, void>("cipher.js");
let chunks = 0;

const suitsThread = (output: Uint8Array) => isShared(output) && ++chunks > INLINE_CHUNKS;

/** Puts the pieces that the thread cannot see where their ciphertext will go, to be sealed in place. */
function share(pieces: Uint8Array[], output: Uint8Array): Uint8Array[] {
  let end = NONCE_BYTES;
  return pieces.map((piece) => {
    const start = end;
    end += piece.length;
    if (isShared(piece)) return piece;
    copyInto(output, start, piece);
    return output.subarray(start, end);
  });
}

export const nodeCrypto: Crypto = {
  ...nodeStyleCrypto(crypto),
  async encrypt(key, nonce, aad, pieces) {
    const output = allocate(totalLength(pieces) + SEAL_OVERHEAD);
    if (suitsThread(output)) await thread.ask({ encrypt: [key, nonce, aad, share(pieces, output)], output });
    else await runCipher({ encrypt: [key, nonce, aad, pieces], output });
    return output;
  },
  async decrypt(key, aad, sealed) {
    const output = allocate(sealed.length - SEAL_OVERHEAD);
    const request: CipherRequest = { decrypt: [key, aad, sealed], output };
    await (isShared(sealed) && suitsThread(output) ? thread.ask(request) : runCipher(request));
    return output;
  },
};
