import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { isInternalName } from "@homeward/protocol";
import { isSystemFolder } from "./follow/pass";
import { readMarker } from "./marker";
import { nodeDisk } from "./ports/node-disk";
import type { FolderSurvey } from "./types";

async function countFiles(folder: string): Promise<number> {
  let files = 0;
  for (const entry of await readdir(folder, { withFileTypes: true }).catch(() => [])) {
    if (isInternalName(entry.name)) continue;
    if (entry.isFile()) files++;
    else if (entry.isDirectory() && !isSystemFolder(entry.name))
      files += await countFiles(join(folder, entry.name));
  }
  return files;
}

/** A folder that does not exist is no library and holds nothing. */
export async function surveyFolder(folder: string): Promise<FolderSurvey> {
  return { libraryId: await readMarker(nodeDisk, folder), files: await countFiles(folder) };
}
