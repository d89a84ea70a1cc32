export * from "./api";
export type { CallOptions, ServerClient } from "./client/server-client";
export { createEngine } from "./engine";
export * from "./ports";
export { hashByChunks } from "./transfers/hash-by-chunks";
