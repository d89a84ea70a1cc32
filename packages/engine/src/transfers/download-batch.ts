import { HomewardError, sha256Hex } from "@homeward/protocol";
import { forEachLimited } from "../lib/async";
import { DownloadTarget, type Room, wrongContent } from "./download-target";
import type { JobResult, ReadyJob } from "./jobs";
import { type Task, withChunkRetries } from "./task";

/** Flushes made side by side cost little more than one. */
const FILES_AT_ONCE = 16;

/** Files that fit one chunk together. */
export async function downloadBatch(task: Task, room: Room, jobs: ReadyJob[]): Promise<JobResult[]> {
  const { client, signal } = task;
  const { files, crypto } = task.ports;
  const results: JobResult[] = [];

  /** Gives the items that `step` neither settled nor failed on. */
  async function forEachFile<Item extends { job: ReadyJob }>(
    items: Item[],
    step: (item: Item) => Promise<JobResult | null>,
  ) {
    const remaining: Item[] = [];
    await forEachLimited(items, FILES_AT_ONCE, async (item) => {
      const result = await step(item).catch((error) => ({
        job: item.job,
        error: HomewardError.from(error, "target_unwritable"),
      }));
      if (result) results.push(result);
      else remaining.push(item);
    });
    return remaining;
  }

  const folders = new Map<string, Promise<void>>();
  const wanted = await forEachFile(
    jobs.map((job) => ({ job, target: new DownloadTarget(files, job) })),
    async ({ job, target }) => {
      if (!folders.has(target.folderUri)) folders.set(target.folderUri, files.makeFolder(target.folderUri));
      await folders.get(target.folderUri);
      return target.findExisting(job, signal);
    },
  );
  if (!wanted[0]) return results;

  const bytesWanted = wanted.reduce((sum, { job }) => sum + job.sizeBytes, 0);
  await room.within(wanted[0].target.folderUri, bytesWanted, async () => {
    const asked = wanted.map(({ job }) => ({ path: job.sourcePath, sha256: job.sha256 }));
    const answers = await withChunkRetries(() => client.downloadBatch(asked, task.carrying(bytesWanted)));
    const arrived = wanted.map((item, index) => ({ ...item, ...answers[index] }));
    await forEachFile(arrived, async ({ job, target, meta, bytes }) => {
      if (meta?.error) throw HomewardError.fromBody(meta.error);
      if (!bytes || sha256Hex(crypto, bytes) !== job.sha256) throw await wrongContent(task, job);
      task.progress(job, job.sizeBytes, job.sizeBytes);
      try {
        await files.write(target.partialUri, bytes);
        return await target.place(job);
      } catch (error) {
        await files.remove(target.partialUri);
        throw error;
      }
    });
    // The files are views into one frame.
    if (answers[0]) task.ports.discard?.(answers[0].bytes);
  });
  task.slot.release();
  return results;
}
