import { createHash, type Hash } from "node:crypto";
import { closeSync, openSync, readSync } from "node:fs";
import { answerRequests } from "../../thread";
import type { ByteRange } from "../ports";
import type { HashRequest } from "./messages";

const running = new Map<number, Hash>();
const block = Buffer.allocUnsafeSlow(256 * 1024);

function feed(hash: Hash, path: string, { offset, length }: ByteRange): Hash {
  const file = openSync(path, "r");
  try {
    for (let done = 0; done < length; ) {
      const read = readSync(file, block, 0, Math.min(block.length, length - done), offset + done);
      if (read === 0) break;
      hash.update(block.subarray(0, read));
      done += read;
    }
    return hash;
  } finally {
    closeSync(file);
  }
}

function answer(request: HashRequest): string {
  if (request.kind === "bytes") return createHash("sha256").update(request.bytes).digest("hex");
  if (request.kind === "file") {
    return feed(createHash("sha256"), request.path, { offset: 0, length: Infinity }).digest("hex");
  }
  const hash = running.get(request.stream) ?? createHash("sha256");
  if (request.kind === "digest") {
    running.delete(request.stream);
    return hash.digest("hex");
  }
  running.set(request.stream, feed(hash, request.path, request.range));
  return "";
}

answerRequests(answer);
