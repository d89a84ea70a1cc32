import { createCipheriv, createDecipheriv, createHash, randomBytes } from "node:crypto";
import { nodeStyleCrypto } from "@homeward/protocol";

/** Every result has a buffer of its own, so it can be handed over to another thread. */
export const nodeCrypto = nodeStyleCrypto(
  { createCipheriv, createDecipheriv, createHash, randomBytes },
  (length) => Buffer.allocUnsafeSlow(length),
);
