import { nodeStyleCrypto } from "@homeward/protocol";
import { getRandomValues } from "expo-crypto";
import { createCipheriv, createDecipheriv, createHash } from "react-native-quick-crypto";

export const crypto = nodeStyleCrypto({
  // Not getRandomBytes, which falls back to Math.random under a debugger.
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),
  createHash,
  createCipheriv,
  createDecipheriv,
});
