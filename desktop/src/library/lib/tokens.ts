import { createHash, randomBytes } from "node:crypto";

/** 16 random bytes, as hex. */
export function randomToken(): string {
  return randomBytes(16).toString("hex");
}

export function hashOfText(text: string): string {
  return createHash("sha256").update(text).digest("hex");
}
