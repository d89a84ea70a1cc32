import { chunkCount, chunkRange, HomewardError, type Placement } from "@homeward/protocol";
import type { JobResult, ReadyJob } from "./jobs";
import { moveChunks, type Origin, range, sending, sourceChanged, type Task } from "./task";

const unreadable = (error: unknown) => Promise.reject(HomewardError.from(error, "source_unreadable"));

/** A file of more than one chunk. The computer says which chunks it still needs. */
export async function uploadLarge(task: Task, origin: Origin, job: ReadyJob): Promise<JobResult> {
  const { client, signal } = task;
  const { id, sha256, sizeBytes } = job;

  async function finish(placement: Placement, record: ReturnType<Origin["expectAnswers"]>) {
    const result = { job, outcome: placement.outcome, destPath: placement.path };
    await record([result]);
    return result;
  }

  await origin.assertUnchanged(job).catch(unreadable);
  const recordEarly = origin.expectAnswers();
  const upload = { direction: "up", sha256, sizeBytes, target: origin.target(job) } as const;
  const state = await client.call("openTransfer", upload, { ...task.asking, id, workBytes: sizeBytes });
  if (state.placement) return finish(state.placement, recordEarly);

  const confirmed = new Set(state.alsoConfirmed);
  const missing = range(state.lastConfirmedChunk + 1, chunkCount(sizeBytes)).filter(
    (index) => !confirmed.has(index),
  );
  let bytesDone = missing.reduce((done, index) => done - chunkRange(sizeBytes, index).length, sizeBytes);
  task.progress(job, bytesDone, 0);
  await origin.sending([job]);

  const reader = await origin
    .open(job)
    .then((uri) => task.ports.files.openRead(uri))
    .catch(unreadable);
  let lastRead: Promise<unknown> = Promise.resolve();
  try {
    await moveChunks(task, missing, async (index) => {
      const { offset, length } = chunkRange(sizeBytes, index);
      // One after another, so that chunks leave in order and the window does not wait on an early one.
      const reading = lastRead.then(() => reader.read(offset, length));
      lastRead = reading;
      const bytes = await reading.catch(unreadable);
      if (bytes.length !== length) throw sourceChanged(job);
      await client.putChunk(id, index, bytes, sending(task, [bytes]));
      bytesDone += length;
      task.progress(job, bytesDone, length);
    });
  } finally {
    await reader.close();
  }

  // A file that has only grown still begins with the bytes that were hashed, so the hash alone would pass it.
  await origin.assertUnchanged(job).catch(unreadable);
  const record = origin.expectAnswers();
  return finish(await client.call("completeTransfer", {}, { id, signal, workBytes: sizeBytes }), record);
}
