import { type BatchResult, type FrameItem, HomewardError, roomNeeded, type Upload } from "@homeward/protocol";
import { forEachLimited } from "../lib/async";
import { BACKUP, type JobResult, type ReadyJob } from "./jobs";
import { type Origin, sending, sourceChanged, type Task } from "./task";

const READS_AT_ONCE = 8;

function resultOf(job: ReadyJob, answer: BatchResult | undefined): JobResult {
  if (!answer)
    return { job, error: new HomewardError("bad_reply", `The computer said nothing of ${job.name}.`) };
  if ("error" in answer) return { job, error: HomewardError.fromBody(answer.error) };
  return { job, outcome: answer.outcome, destPath: answer.path };
}

/** Files of one origin that fit one chunk together. Content that the computer has is not read or sent. */
export async function uploadBatch(task: Task, origin: Origin, jobs: ReadyJob[], freeBytes: number) {
  const { client, signal } = task;
  const record = origin.expectAnswers();
  const describe = (job: ReadyJob): Upload => ({
    sha256: job.sha256,
    sizeBytes: job.sizeBytes,
    target: origin.target(job),
  });
  const results: JobResult[] = [];
  const toCopy: ReadyJob[] = [];
  const toSend: ReadyJob[] = [];

  const needsAsking = jobs.filter((job) => !origin.wasJustAbsent(job)).length > 0;
  const hashes = jobs.map((job) => job.sha256);
  const states = needsAsking ? (await client.call("lookUp", { hashes }, task.asking)).states : [];
  jobs.forEach((job, index) => {
    const state = states[index] ?? "absent";
    if (job.purpose === BACKUP && state !== "absent") results.push({ job, outcome: state, destPath: null });
    else (state === "held" ? toCopy : toSend).push(job);
  });

  if (toCopy.length > 0) {
    await forEachLimited(toCopy.splice(0), READS_AT_ONCE, (job) =>
      origin.assertUnchanged(job).then(
        () => void toCopy.push(job),
        (error) => void results.push({ job, error: HomewardError.from(error, "source_unreadable") }),
      ),
    );
    const copies = await client.call("copyBatch", { files: toCopy.map(describe) }, { signal });
    toCopy.forEach((job, index) => {
      const result = resultOf(job, copies.results[index]);
      if ("error" in result && result.error.code === "not_found") toSend.push(job);
      else results.push(result);
    });
  }

  const loaded = new Map<ReadyJob, FrameItem<Upload>>();
  await forEachLimited(toSend, READS_AT_ONCE, async (job) => {
    try {
      if (roomNeeded(job.sizeBytes) > freeBytes)
        throw new HomewardError("disk_full", "The computer's disk is full.");
      const bytes = await task.ports.files.readStart(await origin.open(job), job.sizeBytes);
      await origin.assertUnchanged(job);
      if (bytes.length !== job.sizeBytes) throw sourceChanged(job);
      loaded.set(job, { meta: describe(job), bytes });
    } catch (error) {
      results.push({ job, error: HomewardError.from(error, "source_unreadable") });
    }
  });

  // In the order asked, so that of two files with one name the first keeps it.
  const sent = toSend.filter((job) => loaded.has(job));
  if (sent.length > 0) {
    await origin.sending(sent);
    const files = sent.flatMap((job) => loaded.get(job) ?? []);
    const contents = files.map(({ bytes }) => bytes);
    const answers = await client.uploadBatch(files, sending(task, contents));
    sent.forEach((job, index) => {
      task.progress(job, job.sizeBytes, job.sizeBytes);
      results.push(resultOf(job, answers[index]));
    });
  }
  task.slot.release();
  await record(results);
  return results;
}
