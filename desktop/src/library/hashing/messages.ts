import type { ByteRange } from "../ports";

export type HashRequest =
  | { kind: "file"; path: string }
  | { kind: "add"; stream: number; path: string; range: ByteRange }
  | { kind: "digest"; stream: number };

/** A worker answers in the order asked. */
export type HashReply = { value: string } | { failure: { message: string; code?: string } };
