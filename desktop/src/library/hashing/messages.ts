import type { ByteRange } from "../ports";

export type HashRequest =
  | { kind: "file"; path: string }
  | { kind: "bytes"; bytes: Uint8Array }
  | { kind: "add"; stream: number; path: string; range: ByteRange }
  | { kind: "digest"; stream: number };
