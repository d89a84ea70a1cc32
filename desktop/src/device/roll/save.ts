import { constants } from "node:fs";
import { copyFile, mkdir, readdir, utimes } from "node:fs/promises";
import { join } from "node:path";
import { assetStem, captureInstant, fitName, nameKey, safeName } from "@homeward/protocol";

/** Copies an asset's parts into `folder` under a stem that nothing there has, so that they stay one asset. */
export async function saveAsset(
  folder: string,
  parts: { uri: string; name: string }[],
  takenAt: string,
): Promise<void> {
  await mkdir(folder, { recursive: true });
  const stemKey = (name: string) => nameKey(assetStem(name));
  const taken = new Set((await readdir(folder)).map(stemKey));
  const nameOf = (original: string, copy: number) => {
    const name = safeName(original);
    const stem = assetStem(name);
    return copy === 1 ? name : fitName(stem, ` (${copy})${name.slice(stem.length)}`);
  };
  let copy = 1;
  while (parts.some(({ name }) => taken.has(stemKey(nameOf(name, copy))))) copy++;

  for (const { uri, name } of parts) {
    const path = join(folder, nameOf(name, copy));
    await copyFile(uri, path, constants.COPYFILE_EXCL);
    await utimes(path, new Date(), new Date(captureInstant(takenAt)));
  }
}
