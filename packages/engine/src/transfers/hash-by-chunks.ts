import { CHUNK_BYTES, type Crypto } from "@homeward/protocol";
import { throwIfAborted } from "../lib/abort";
import type { Digest, FileReader } from "../ports";

/** `Files.hash` for a platform with one thread. It closes the reader. */
export async function hashByChunks(
  reader: FileReader,
  crypto: Crypto,
  signal?: AbortSignal,
): Promise<Digest> {
  const hasher = crypto.sha256();
  try {
    for (let sizeBytes = 0; ; ) {
      throwIfAborted(signal);
      const bytes = await reader.read(sizeBytes, CHUNK_BYTES);
      hasher.update(bytes);
      sizeBytes += bytes.length;
      if (bytes.length < CHUNK_BYTES) return { sha256: hasher.digest(), sizeBytes };
    }
  } finally {
    await reader.close();
  }
}
