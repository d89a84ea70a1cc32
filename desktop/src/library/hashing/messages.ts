export type HashRequest =
  | { kind: "file"; path: string }
  | { kind: "update"; stream: number; bytes: Uint8Array<ArrayBuffer> }
  | { kind: "digest"; stream: number };

/** A worker answers in the order asked. */
export type HashReply = { value: string } | { failure: { message: string; code?: string } };
