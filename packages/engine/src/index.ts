export * from "./api";
export type { CallOptions, ServerClient } from "./client/server-client";
export { createEngine } from "./engine";
export { cancelled, onAbort, throwIfAborted } from "./lib/abort";
export * from "./ports";
export { hashByChunks } from "./transfers/hash-by-chunks";
