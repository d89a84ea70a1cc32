import * as crypto from "node:crypto";
import { type Crypto, nodeStyleCrypto, SEAL_OVERHEAD, totalLength } from "@homeward/protocol";
import { allocate, isShared } from "./buffers";
import { type CipherRequest, runCipher } from "./cipher";
import { Thread } from "./thread";

/** The thread takes as long to start as a few chunks to seal, so the first ones do not wait for it. */
const INLINE_CHUNKS = 4;

const thread = new Thread<CipherRequest, void>("cipher.js");
let chunks = 0;

async function run(input: Uint8Array[], request: CipherRequest): Promise<Uint8Array> {
  const { output } = request;
  // What is not in shared memory would have to be copied to the thread, which costs what it saves.
  const needsNoCopy = isShared(output) && totalLength(input.filter(isShared)) > output.length / 2;
  await (needsNoCopy && ++chunks > INLINE_CHUNKS ? thread.ask(request) : runCipher(request));
  return output;
}

export const nodeCrypto: Crypto = {
  ...nodeStyleCrypto(crypto),
  encrypt: (...encrypt) =>
    run(encrypt[3], { encrypt, output: allocate(totalLength(encrypt[3]) + SEAL_OVERHEAD) }),
  decrypt: (...decrypt) =>
    run([decrypt[2]], { decrypt, output: allocate(decrypt[2].length - SEAL_OVERHEAD) }),
};
