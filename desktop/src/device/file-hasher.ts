import { readFileSync, statSync } from "node:fs";
import { availableParallelism } from "node:os";
import { cancelled, type Digest, onAbort, throwIfAborted } from "@homeward/engine";
import { HomewardError, sha256Hex } from "@homeward/protocol";
import pLimit from "p-limit";
import { workerHashing } from "../library/hashing/worker-hashing";
import { nodeCrypto } from "../node-crypto";

/** Up to this size, hashing a file takes less of the main thread than asking another thread to. */
const INLINE_BYTES = 16 * 1024;
/** From this size a file gets a thread of its own: it holds up no other file, and it can be stopped. */
const OWN_THREAD_BYTES = 64 * 1024 * 1024;

/** For each of the two sizes. More would only make a hard disk seek, and the first upload start later. */
const THREADS = Math.min(2, availableParallelism());

export function fileHasher() {
  const shared = workerHashing(THREADS);
  const largeInTurn = pLimit(THREADS);

  async function inThread(path: string, size: number, signal?: AbortSignal): Promise<string> {
    const own = size >= OWN_THREAD_BYTES ? workerHashing(1) : undefined;
    let stopListening = () => {};
    try {
      return await new Promise<string>((resolve, reject) => {
        stopListening = onAbort(signal, () => reject(cancelled()));
        const hashing = own
          ? largeInTurn(() => (signal?.aborted ? Promise.reject(cancelled()) : own.ofFile(path)))
          : shared.ofFile(path);
        hashing.then(resolve, reject);
      });
    } finally {
      stopListening();
      await own?.close();
    }
  }

  return {
    async hash(path: string, signal?: AbortSignal): Promise<Digest> {
      throwIfAborted(signal);
      const before = statSync(path);
      if (!before.isFile()) throw new Error("it is not an ordinary file");
      if (before.size <= INLINE_BYTES) {
        const bytes = readFileSync(path);
        return { sha256: sha256Hex(nodeCrypto, bytes), sizeBytes: bytes.length };
      }
      const sha256 = await inThread(path, before.size, signal);
      if (statSync(path).size === before.size) return { sha256, sizeBytes: before.size };
      throw new HomewardError("source_changed", `${path} changed while it was being read.`);
    },
    prepare: shared.prepare,
    close: shared.close,
  };
}
