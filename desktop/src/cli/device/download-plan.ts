import { lstatSync, mkdirSync } from "node:fs";
import { join } from "node:path";
import type { DownloadRequest } from "@homeward/engine";
import { HomewardError, MAX_PATH_DEPTH, type RemoteEntry, safeName } from "@homeward/protocol";
import pLimit from "p-limit";
import { writeError } from "../../device/file-errors";
import type { Remote } from "./remote";

const LISTINGS_AT_ONCE = 8;

export interface DownloadPlan {
  files: DownloadRequest[];
  /** The folders that were made for it, which get their dates once they are filled. */
  madeFolders: { path: string; modifiedAt: Date }[];
  /** Folders that could not be listed or made. */
  failures: HomewardError[];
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

/** Lists the entries' trees and makes their folders in `target`. Every name is made safe, whatever the computer says. */
export async function planDownload(
  remote: Pick<Remote, "list">,
  entries: RemoteEntry[],
  target: string,
): Promise<DownloadPlan> {
  const plan: DownloadPlan = { files: [], madeFolders: [], failures: [] };
  const limit = pLimit(LISTINGS_AT_ONCE);

  async function addFolder(
    { path, name, modifiedAt }: RemoteEntry,
    parent: string,
    depth: number,
  ): Promise<void> {
    try {
      if (depth > MAX_PATH_DEPTH) throw new HomewardError("invalid_path", `${path} is nested too deep.`);
      const children = await limit(() => remote.list(path));
      const folder = join(parent, safeName(name));
      if (makeRealFolder(folder)) plan.madeFolders.push({ path: folder, modifiedAt: new Date(modifiedAt) });
      await addAll(children, folder, depth + 1);
    } catch (thrown) {
      const error = HomewardError.from(thrown);
      if (error.remedy === "wait" || error.remedy === "distrust") throw error;
      plan.failures.push(error);
    }
  }

  async function addAll(children: RemoteEntry[], folderUri: string, depth: number): Promise<void> {
    for (const { path, name, sha256, sizeBytes, modifiedAt } of children.filter((child) => !child.isFolder)) {
      if (!sha256)
        plan.failures.push(new HomewardError("bad_reply", `The computer has not read ${path} yet.`));
      else
        plan.files.push({
          path,
          name,
          sha256,
          sizeBytes,
          modifiedAt: Date.parse(modifiedAt),
          folderUri,
          purpose: "get",
        });
    }
    await Promise.all(
      children.filter((child) => child.isFolder).map((child) => addFolder(child, folderUri, depth)),
    );
  }

  await addAll(entries, target, 1);
  return plan;
}
