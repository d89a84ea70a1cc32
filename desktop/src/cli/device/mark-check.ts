import { randomBytes } from "node:crypto";
import { rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import type { Engine } from "@homeward/engine";
import { HomewardError, markName, parentPath } from "@homeward/protocol";
import { writeError } from "../../device/file-errors";
import { fail } from "../output";

/**
 * Gives the assets that are proven to lie outside the library. No path shows that on a network share or a mount,
 * so each of their folders gets an empty file for a moment, and the computer must not find it in any of its own.
 */
export async function outsideLibrary(
  { freeUp }: Engine,
  root: string,
  assetIds: string[],
): Promise<string[]> {
  const mark = randomBytes(16).toString("hex");
  const markIn = (folder: string) => join(root, folder, markName(mark));
  const marked = new Set<string>();
  try {
    for (const folder of new Set(assetIds.map(parentPath))) {
      try {
        writeFileSync(markIn(folder), "", { flag: "wx" });
        marked.add(folder);
      } catch (error) {
        fail(writeError(error, join(root, folder)).message);
      }
    }
    if (await freeUp.findsMark(mark)) {
      throw new HomewardError(
        "invalid_path",
        `${root} leads into the library through a share or a mount, and a file is no backup of itself.`,
      );
    }
    return assetIds.filter((id) => marked.has(parentPath(id)));
  } finally {
    for (const folder of marked) rmSync(markIn(folder), { force: true });
  }
}
