import * as crypto from "node:crypto";
import { type Crypto, nodeStyleCrypto } from "@homeward/protocol/crypto";
import { drain } from "./buffers";

export type CipherRequest = { output: Uint8Array } & (
  | { encrypt: Parameters<Crypto["encrypt"]> }
  | { decrypt: Parameters<Crypto["decrypt"]> }
);

/** Seals or opens into the request's `output`, on whichever thread calls it. */
export async function runCipher(request: CipherRequest): Promise<void> {
  const { encrypt, decrypt } = nodeStyleCrypto(crypto, { allocate: () => request.output, drain });
  await ("encrypt" in request ? encrypt(...request.encrypt) : decrypt(...request.decrypt));
}
