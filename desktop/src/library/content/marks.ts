import { joinPath, markName } from "@homeward/protocol";
import pLimit from "p-limit";
import type { Core } from "../core";
import { unlessUnreadable } from "../lib/system-errors";

const STATS_AT_ONCE = 32;

/** Whether a folder with files in the index has a device's mark, so that the device sees that very folder. */
export async function findMark({ catalog, volume }: Core, mark: string): Promise<{ found: boolean }> {
  // One step of the index a folder, however many files each holds.
  const folders: string[] = [];
  for (
    let row: { folder: string } | undefined = { folder: "" };
    row;
    row = catalog.query.folderAfter.get(row)
  ) {
    folders.push(row.folder);
  }
  const stats = await pLimit(STATS_AT_ONCE).map(folders, (folder) =>
    unlessUnreadable(volume.disk.stat(volume.absolute(joinPath(folder, markName(mark))))),
  );
  await volume.assertPresent();
  return { found: stats.some(Boolean) };
}
