import * as crypto from "node:crypto";
import { nodeStyleCrypto, sha256Hex } from "@homeward/protocol";

export const testCrypto = nodeStyleCrypto(crypto);

/** Text stands for its UTF-8 bytes. */
export type Content = Uint8Array | string;

export const bytesOf = (content: Content): Uint8Array =>
  typeof content === "string" ? new TextEncoder().encode(content) : content;

export const hashOf = (content: Content): string => sha256Hex(testCrypto, bytesOf(content));

/** Bytes that look random, and are the same for the same seed. */
export function seededBytes(length: number, seed: number | string = 0): Uint8Array {
  const key = crypto.createHash("sha256").update(String(seed)).digest();
  return new Uint8Array(
    crypto.createCipheriv("aes-256-ctr", key, Buffer.alloc(16)).update(Buffer.alloc(length)),
  );
}
