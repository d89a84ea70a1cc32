import { createCipheriv, createDecipheriv, createHash, randomBytes } from "node:crypto";
import { nodeStyleCrypto } from "@homeward/protocol";
import { allocate, discard } from "./buffers";

export const nodeCrypto = nodeStyleCrypto(
  { createCipheriv, createDecipheriv, createHash, randomBytes },
  { allocate, discard },
);
