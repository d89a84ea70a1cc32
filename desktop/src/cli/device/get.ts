import { mkdir, utimes } from "node:fs/promises";
import { resolve } from "node:path";
import { HomewardError } from "@homeward/protocol";
import { writing } from "../../device/file-errors";
import { fail, showStatus } from "../output";
import { aboutFile, conclude } from "./conclude";
import { planDownload } from "./download-plan";
import { withJobs } from "./jobs";
import { libraryPath, shownPath } from "./remote";
import { claimDatabase } from "./session";

export function get(typed: string, dir: string): Promise<void> {
  const path = libraryPath(typed);
  if (dir === "") throw new HomewardError("bad_request", "A folder's path cannot be empty.");
  const target = resolve(dir);
  const sql = claimDatabase("get", [path, target], "The same download");

  return withJobs({ sql }, async (jobs, remote, engine) => {
    const entries = path === "" ? await remote.list("") : [await remote.entry(path)];
    await writing(target, () => mkdir(target, { recursive: true }));
    showStatus("Listing files…");
    const plan = await planDownload(remote, entries, target, {
      signal: jobs.signal,
      queue: (files) =>
        jobs.add(
          engine.transfers.download(files),
          files.reduce((sum, file) => sum + file.sizeBytes, 0),
        ),
    });
    await jobs.run(plan.stoppedBy === null);
    await Promise.allSettled(
      plan.madeFolders.map((folder) => utimes(folder.path, new Date(), folder.modifiedAt)),
    );

    for (const { message } of plan.failures) fail(message);
    for (const job of jobs.failures) fail(aboutFile(shownPath(job.sourcePath), job.errorMessage));
    const { moved, skipped, failed } = jobs.counts;
    conclude(engine, jobs.stoppedBy ?? plan.stoppedBy, {
      downloaded: moved,
      skipped,
      failed: failed + plan.failures.length,
    });
  });
}
