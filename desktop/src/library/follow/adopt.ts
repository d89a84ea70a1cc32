import { baseName, nameKey, parentPath } from "@homeward/protocol";
import pLimit from "p-limit";
import type { FileContent } from "../catalog/change";
import { type FileEntry, intendedAfter, looksSame } from "../catalog/tables";
import type { Core } from "../core";
import { driveMissing } from "../drive/failures";
import { isAbsence, systemCode } from "../lib/system-errors";
import type { FileStat } from "../ports";
import { isUntouched } from "./settling";

/** A file on disk that the index lacks, or has with another size or date. */
export interface Found {
  path: string;
  stat: FileStat;
}

/** The entry of this very file at the place that it was moved from. */
export function knownContent({ catalog }: Core, { path, stat }: Found): FileEntry | undefined {
  return catalog.query.sameFile.get({ ...stat, nameKey: nameKey(baseName(path)) });
}

function isIndexed({ catalog }: Core, { path, stat }: Found): boolean {
  const entry = catalog.at(path);
  return !!entry?.isFile && looksSame(entry, stat);
}

async function isStill({ volume, scanner }: Core, { path, stat }: Found): Promise<boolean> {
  const now = await volume.disk.stat(volume.absolute(path));
  if (now && !isUntouched(stat, now)) scanner.notice([path]);
  return isUntouched(stat, now);
}

async function read(core: Core, found: Found): Promise<FileContent | null> {
  const { volume, catalog, hashing } = core;
  const { stat } = found;
  const absolute = volume.absolute(found.path);
  if (volume.closed) throw driveMissing();
  if (isIndexed(core, found) || !(await isStill(core, found))) return null;
  const moved = knownContent(core, found);
  if (moved) return { stat, sha256: moved.sha256, facts: moved.facts, intendedSha256: moved.intendedSha256 };

  const sha256 = await hashing.ofFile(absolute);
  // Once indexed it counts as backed up, and whoever copied it in may not have flushed it.
  await volume.disk.flushFile(absolute).catch((error) => {
    if (!["EPERM", "EACCES", "EBUSY", "EROFS", "EINVAL"].includes(systemCode(error))) throw error;
  });
  const old = catalog.at(found.path);
  const before = old?.isFile && (old.mtimeMs === stat.mtimeMs || old.sha256 === sha256) ? old : undefined;

  const facts = before?.facts ?? (await core.readFacts(absolute));
  return { stat, sha256, facts, intendedSha256: before && intendedAfter(before, sha256) };
}

/** Hashes files of the owner's own making and indexes those that stayed as they were. */
export async function adoptFiles(core: Core, files: Found[]): Promise<void> {
  const { volume, catalog, deletions } = core;
  const results = await pLimit(4).map(files, async (found) => {
    const content = await read(core, found).catch((error) => {
      if (systemCode(error) === "" || systemCode(error).startsWith("SQLITE")) throw error;
      if (!isAbsence(error)) core.report(error);
      return null;
    });
    return content ? [{ ...found, content }] : [];
  });
  const hashed = results.flat();
  if (hashed.length === 0) return;

  await volume.inTurn(async () => {
    const still = await Promise.all(hashed.map((found) => isStill(core, found)));
    const fresh = hashed.filter(
      (found, index) => still[index] && catalog.hasFolder(parentPath(found.path)) && !isIndexed(core, found),
    );
    if (fresh.length === 0) return;
    for (const folder of new Set(fresh.map(({ path }) => parentPath(path)))) {
      await volume.disk.flushFolder(volume.absolute(folder));
    }
    catalog.change((change) => {
      for (const { path, content } of fresh) change.putFile(path, content);
    });
    await deletions.forgetHeld(fresh.map(({ content }) => content.sha256));
  });
}
