import { resolve } from "node:path";
import type { Engine } from "@homeward/engine";
import { HomewardError, parentPath } from "@homeward/protocol";
import { describeError, fail, showStatus, warn } from "../output";
import { aboutFile, conclude } from "./conclude";
import { type Jobs, withJobs } from "./jobs";
import { libraryPath, type Remote, shownPath } from "./remote";
import { claimDatabase } from "./session";
import { planUpload } from "./upload-plan";

/** A tree can reach into a locked folder below its target. Gives whether anything is worth another run. */
async function retryLocked(jobs: Jobs, remote: Remote, { files, transfers }: Engine) {
  const opened = new Map<string, boolean>();
  for (const { id, destPath } of jobs.failures.filter((job) => job.error === "folder_locked")) {
    const folder = parentPath(destPath);
    if (!opened.has(folder)) {
      opened.set(folder, await remote.unlocking(() => files.ensureFolder(folder)).then(Boolean, () => false));
    }
    if (opened.get(folder)) await transfers.retry(id);
  }
  return [...opened.values()].includes(true);
}

export function put(paths: string[], options: { to?: string; replace?: boolean }): Promise<void> {
  const into = libraryPath(options.to ?? "");
  const onClash = options.replace ? "replace" : "keepBoth";
  if (paths.includes("")) throw new HomewardError("bad_request", "A path cannot be empty.");
  const sources = [...new Set(paths.map((path) => resolve(path)))].sort();
  const sql = claimDatabase("put", [into, onClash, ...sources], "The same upload");

  return withJobs({ sql, willHash: true }, async (jobs, remote, engine) => {
    const target = into === "" ? null : await remote.find(into);
    if (target && !target.isFolder)
      throw new HomewardError("name_taken", `${shownPath(into)} is a file, not a folder.`);
    if (target?.locked) await remote.unlocking(() => engine.files.list(target.path));

    showStatus("Listing files…");
    const plan = planUpload(sources, into);
    for (const path of plan.ignored) warn(`Left out ${path}: it is a link or a special file.`);
    const failures = plan.failures.map(({ message }) => message);

    await jobs.add(engine.transfers.upload(plan.files.map((file) => ({ ...file, onClash }))), plan.bytes);
    await jobs.run();
    if (!jobs.stoppedBy && (await retryLocked(jobs, remote, engine))) await jobs.run();

    for (const folder of jobs.stoppedBy ? [] : plan.emptyFolders) {
      // Each further try would wait for the computer again.
      if (engine.trust.state.getState().status !== "online") {
        failures.push(`${shownPath(folder)} was not made, as the computer is out of reach.`);
        continue;
      }
      await remote
        .unlocking(() => engine.files.ensureFolder(folder))
        .catch((error) => failures.push(aboutFile(shownPath(folder), describeError(error).message)));
    }

    failures.forEach(fail);
    for (const job of jobs.failures) fail(aboutFile(job.sourcePath, job.errorMessage));
    const { moved, skipped, failed } = jobs.counts;
    conclude(engine, jobs.stoppedBy, { uploaded: moved, skipped, failed: failed + failures.length });
  });
}
