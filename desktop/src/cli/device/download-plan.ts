import { lstatSync, mkdirSync } from "node:fs";
import { join } from "node:path";
import { cancelled, type DownloadRequest } from "@homeward/engine";
import {
  type ErrorCode,
  HomewardError,
  MAX_PATH_DEPTH,
  type RemoteEntry,
  safeName,
} from "@homeward/protocol";
import pLimit from "p-limit";
import { writeError } from "../../device/file-errors";
import type { Remote } from "./remote";

const LISTINGS_AT_ONCE = 8;

export interface DownloadPlan {
  /** The folders that were made for it, which get their dates once they are filled. */
  madeFolders: { path: string; modifiedAt: Date }[];
  /** Folders that could not be listed or made. */
  failures: HomewardError[];
  /** Why the listing ended early. */
  stoppedBy: ErrorCode | null;
}

interface Receiver {
  queue(files: DownloadRequest[]): Promise<void>;
  signal: AbortSignal;
}

/** Gives whether it was made now. A link is refused, since it could lead out of the target. */
function makeRealFolder(path: string): boolean {
  try {
    const stats = lstatSync(path, { throwIfNoEntry: false });
    if (!stats) mkdirSync(path, { recursive: true });
    else if (!stats.isDirectory()) throw new Error("a file or a link has that name");
    return !stats;
  } catch (error) {
    throw writeError(error, path);
  }
}

/**
 * Lists the entries' trees, makes their folders in `target`, and hands their files to `queue` page by page.
 * Every name is made safe, whatever the computer says.
 */
export async function planDownload(
  remote: Pick<Remote, "pages">,
  entries: RemoteEntry[],
  target: string,
  { queue, signal }: Receiver,
): Promise<DownloadPlan> {
  const plan: DownloadPlan = { madeFolders: [], failures: [], stoppedBy: null };
  const limit = pLimit(LISTINGS_AT_ONCE);

  async function addFolder(
    { path, name, modifiedAt }: RemoteEntry,
    parent: string,
    depth: number,
  ): Promise<void> {
    try {
      if (depth > MAX_PATH_DEPTH) throw new HomewardError("invalid_path", `${path} is nested too deep.`);
      const pages = remote.pages(path);
      const nextPage = () =>
        limit(() => (plan.stoppedBy || signal.aborted ? Promise.reject(cancelled()) : pages.next()));
      let page = await nextPage();
      const folder = join(parent, safeName(name));
      if (makeRealFolder(folder)) plan.madeFolders.push({ path: folder, modifiedAt: new Date(modifiedAt) });
      for (; !page.done; page = await nextPage()) await addAll(page.value, folder, depth + 1);
    } catch (thrown) {
      const error = HomewardError.from(thrown);
      if (error.remedy === "wait" || error.remedy === "distrust") plan.stoppedBy ??= error.code;
      else plan.failures.push(error);
    }
  }

  /** Folders come first, here as in a listing, so that no file takes the name of one. */
  async function addAll(children: RemoteEntry[], folderUri: string, depth: number): Promise<void> {
    await Promise.all(
      children.filter((child) => child.isFolder).map((child) => addFolder(child, folderUri, depth)),
    );
    const files: DownloadRequest[] = [];
    for (const { path, name, sha256, sizeBytes, ...child } of children.filter(({ isFolder }) => !isFolder)) {
      const modifiedAt = Date.parse(child.modifiedAt);
      if (sha256) files.push({ path, name, sha256, sizeBytes, modifiedAt, folderUri, purpose: "get" });
      else plan.failures.push(new HomewardError("bad_reply", `The computer has not read ${path} yet.`));
    }
    await queue(files);
  }

  await addAll(entries, target, 1);
  return plan;
}
