import { createHash, type Hash } from "node:crypto";
import { closeSync, openSync, readSync } from "node:fs";
import { parentPort } from "node:worker_threads";
import type { HashReply, HashRequest } from "./messages";

const running = new Map<number, Hash>();
const block = Buffer.allocUnsafeSlow(512 * 1024);

function hashFile(path: string): string {
  const hash = createHash("sha256");
  const file = openSync(path, "r");
  try {
    for (let length = readSync(file, block); length > 0; length = readSync(file, block)) {
      hash.update(block.subarray(0, length));
    }
  } finally {
    closeSync(file);
  }
  return hash.digest("hex");
}

function answer(request: HashRequest): string {
  if (request.kind === "file") return hashFile(request.path);
  const hash = running.get(request.stream) ?? createHash("sha256");
  if (request.kind === "digest") {
    running.delete(request.stream);
    return hash.digest("hex");
  }
  running.set(request.stream, hash.update(request.bytes));
  return "";
}

parentPort?.on("message", (request: HashRequest) => {
  let reply: HashReply;
  try {
    reply = { value: answer(request) };
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    reply = { failure: { message, code } };
  }
  // Handing the bytes back lets the busier heap free them; this one would seldom collect.
  const spent = request.kind === "update" ? [request.bytes.buffer] : [];
  parentPort?.postMessage({ ...reply, spent }, spent);
});
