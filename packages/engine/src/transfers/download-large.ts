import { CHUNK_BYTES, chunkCount, chunkRange, HomewardError } from "@homeward/protocol";
import { DownloadTarget, type Room, unwritable, wrongContent } from "./download-target";
import type { JobResult, ReadyJob } from "./jobs";
import { moveChunks, range, type Task, withChunkRetries } from "./task";

/** A file of more than one chunk. Chunks are written in order, so the partial file's size says where to resume. */
export async function downloadLarge(task: Task, room: Room, job: ReadyJob): Promise<JobResult> {
  const { client, signal } = task;
  const { files, crypto } = task.ports;
  const { id, sha256, sizeBytes } = job;
  const target = new DownloadTarget(files, job);
  const existing = await target.findExisting(job, signal).catch(unwritable);
  if (existing) return existing;

  const written = Math.min(
    sizeBytes,
    (await files.stat(target.partialUri).catch(unwritable))?.sizeBytes ?? 0,
  );
  const first = Math.floor(written / CHUNK_BYTES);
  const hasher = first === 0 ? crypto.sha256() : null;
  task.progress(job, first * CHUNK_BYTES, 0);

  await room.within(target.folderUri, sizeBytes - written, async (claim) => {
    await client.call(
      "openTransfer",
      { direction: "down", path: job.sourcePath, sha256 },
      { ...task.asking, id },
    );
    const writer = await files.openWrite(target.partialUri).catch(unwritable);
    let previous = Promise.resolve();
    try {
      await moveChunks(task, range(first, chunkCount(sizeBytes)), (index) => {
        const { offset, length } = chunkRange(sizeBytes, index);
        const arriving = withChunkRetries(() => client.getChunk(id, index, task.carrying(length)));
        const before = previous;
        previous = Promise.allSettled([arriving, before]).then(async () => {
          await before;
          const bytes = await arriving;
          if (bytes.length !== length)
            throw new HomewardError("bad_reply", `Chunk ${index} has the wrong length.`);
          const writing = writer.write(offset, bytes).catch(unwritable);
          hasher?.update(bytes);
          await writing;
          task.ports.discard?.(bytes);
          claim.bytes = sizeBytes - offset - length;
          task.progress(job, offset + length, length);
        });
        return previous;
      });
    } finally {
      await writer.close().catch(unwritable);
    }
  });

  // What an earlier run wrote was never flushed, so a resumed file is read again.
  if (!hasher) task.hashing(job);
  const actual = hasher?.digest() ?? (await files.hash(target.partialUri, signal).catch(unwritable)).sha256;
  if (actual !== sha256 || (await files.stat(target.partialUri))?.sizeBytes !== sizeBytes) {
    await files.remove(target.partialUri);
    throw await wrongContent(task, job);
  }
  // Closing only frees the computer's handle, which it also does by itself.
  const closing = client.call("closeTransfer", {}, { ...task.asking, id }).catch(() => {});
  return target
    .place(job)
    .catch(unwritable)
    .finally(() => closing);
}
