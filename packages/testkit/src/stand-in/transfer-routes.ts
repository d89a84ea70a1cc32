import {
  chunkCount,
  chunkRange,
  type Download,
  DownloadBatch,
  type DownloadMeta,
  type ErrorBody,
  HomewardError,
  type OpenTransfer,
  openFrame,
  type Placement,
  parseJson,
  sealFrame,
  type TransferState,
  Upload,
} from "@homeward/protocol";
import type { Call, Handlers } from "./handlers";
import type { MemoryLibrary } from "./library";
import type { Locks } from "./locks";
import { Placer } from "./placement";

export interface StagedTransfer {
  description: OpenTransfer;
  sizeBytes: number;
  chunks: Map<number, Uint8Array>;
  placement: Placement | null;
}

function stateOf({ sizeBytes, chunks, placement }: StagedTransfer): TransferState {
  let next = 0;
  while (chunks.has(next)) next++;
  const alsoConfirmed = [...chunks.keys()].filter((index) => index > next).sort((a, b) => a - b);
  return { sizeBytes, lastConfirmedChunk: next - 1, alsoConfirmed, placement };
}

function orError<T>(work: () => T): T | { error: ErrorBody } {
  try {
    return work();
  } catch (error) {
    return { error: HomewardError.from(error).toBody() };
  }
}

export function transferRoutes(
  library: MemoryLibrary,
  locks: Locks,
  transfers: Map<string, StagedTransfer>,
): Handlers {
  const placer = new Placer(library, locks);
  const keyOf = ({ deviceId, params }: Call) => `${deviceId}/${params.id}`;

  function staged(call: Call): StagedTransfer {
    const transfer = transfers.get(keyOf(call));
    if (!transfer) throw new HomewardError("unknown_transfer", "No such transfer is open.");
    return transfer;
  }

  function contentOf(call: Call, { path, sha256 }: Download): Uint8Array {
    locks.assertOpen(call, path);
    const { file } = library.get(path);
    if (file?.sha256 !== sha256) throw new HomewardError("content_changed", `${path} has changed.`);
    return file.bytes;
  }

  return {
    openTransfer(description, call) {
      const up = description.direction === "up";
      const sizeBytes = up ? description.sizeBytes : contentOf(call, description).length;
      const placement = up ? placer.withoutBytes(call, description) : null;
      if (up && !placement) placer.assertRoom(sizeBytes);
      const earlier = transfers.get(keyOf(call));
      const resumes = earlier && JSON.stringify(earlier.description) === JSON.stringify(description);
      transfers.set(keyOf(call), {
        description,
        sizeBytes,
        placement,
        chunks: resumes ? earlier.chunks : new Map(),
      });
      return stateOf(staged(call));
    },
    getTransfer: (_, call) => stateOf(staged(call)),
    async putChunk(call) {
      const { sizeBytes, chunks } = staged(call);
      const index = Number(call.params.index);
      const { length } = chunkRange(sizeBytes, index);
      const bytes = await call.sealer.open(index, call.body);
      if (bytes.length !== length)
        throw new HomewardError("chunk_corrupt", `Chunk ${index} has the wrong length.`);
      placer.assertRoom(length);
      chunks.set(index, bytes);
      return {};
    },
    async getChunk(call) {
      const { description, sizeBytes } = staged(call);
      if (description.direction !== "down") throw new HomewardError("unknown_transfer", "That is an upload.");
      const index = Number(call.params.index);
      const { offset, length } = chunkRange(sizeBytes, index);
      return call.sealer.seal(index, contentOf(call, description).subarray(offset, offset + length));
    },
    completeTransfer(_, call) {
      const transfer = staged(call);
      const { description, sizeBytes, chunks } = transfer;
      if (description.direction !== "up") throw new HomewardError("unknown_transfer", "That is a download.");
      if (transfer.placement) return transfer.placement;
      if (chunks.size < chunkCount(sizeBytes))
        throw new HomewardError("transfer_incomplete", "Chunks are missing.");
      const pieces = [...chunks].sort(([a], [b]) => a - b).map(([, bytes]) => bytes);
      chunks.clear();
      transfer.placement = placer.store(call, description, new Uint8Array(Buffer.concat(pieces)));
      return transfer.placement;
    },
    closeTransfer(_, call) {
      transfers.delete(keyOf(call));
      return {};
    },
    copyBatch: ({ files }, call) => ({
      results: files.map((upload) =>
        orError(() => {
          const placement = placer.withoutBytes(call, upload);
          if (!placement) throw new HomewardError("not_found", "The library does not hold that content.");
          return placement;
        }),
      ),
    }),
    async uploadBatch(call) {
      const files = await openFrame(call.sealer, Upload, call.body);
      return {
        results: files.map(({ meta, bytes }) =>
          orError(() => placer.store(call, meta, new Uint8Array(bytes))),
        ),
      };
    },
    async downloadBatch(call) {
      const items = parseJson(DownloadBatch, call.body).files.map((file) => {
        const found = orError(() => contentOf(call, file));
        return "error" in found ? { meta: found, bytes: new Uint8Array() } : { meta: {}, bytes: found };
      });
      return sealFrame<DownloadMeta>(call.sealer, items);
    },
  };
}
