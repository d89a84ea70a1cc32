import { joinPath, markName } from "@homeward/protocol";
import pLimit from "p-limit";
import type { Core } from "../core";
import { unlessUnreadable } from "../lib/system-errors";

const STATS_AT_ONCE = 32;

/** Whether a folder with files in the index has a device's mark, so that the device sees that very folder. */
export async function findMark({ catalog, volume }: Core, mark: string): Promise<{ found: boolean }> {
  const stats = await pLimit(STATS_AT_ONCE).map(catalog.query.usedFolders.all({}), ({ folder }) =>
    unlessUnreadable(volume.disk.stat(volume.absolute(joinPath(folder, markName(mark))))),
  );
  await volume.assertPresent();
  return { found: stats.some(Boolean) };
}
