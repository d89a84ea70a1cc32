// What the disk's thread does. Only the flushes wait side by side: calls that change one folder would fight for it.
import {
  closeSync,
  fstatSync,
  fsync,
  futimesSync,
  linkSync,
  openSync,
  type Stats,
  unlinkSync,
  writeFile,
  writeFileSync,
} from "node:fs";
import { promisify } from "node:util";
import type { FileStat, NewFile } from ".";

/** A longer write would hold up the steps behind it. */
const INLINE_BYTES = 256 * 1024;

const flush = promisify(fsync);
const writeInPool = promisify(writeFile);

export type DiskStep =
  | ({ kind: "create" } & NewFile)
  | { kind: "flush"; path: string; mtimeMs?: number }
  | { kind: "relink"; from: string; to: string };

export function describe(stats: Stats): FileStat {
  const { size, mtimeMs, ctimeMs, ino: inode, nlink: links } = stats;
  const kind = stats.isFile() ? "file" : stats.isDirectory() ? "folder" : "other";
  return { kind, size, mtimeMs, ctimeMs, inode, links };
}

async function settle(fd: number, { bytes, mtimeMs }: Partial<NewFile>): Promise<FileStat> {
  try {
    if (bytes && bytes.length > INLINE_BYTES) await writeInPool(fd, bytes);
    else if (bytes) writeFileSync(fd, bytes);
    // A Date, because Node reads a negative number as "now".
    if (mtimeMs !== undefined) futimesSync(fd, new Date(), new Date(mtimeMs));
    await flush(fd);
    return describe(fstatSync(fd));
  } finally {
    closeSync(fd);
  }
}

/** Moves a file by a link, which unlike a rename never replaces anything. False where no link can be made. */
function relink(from: string, to: string): boolean {
  try {
    linkSync(from, to);
  } catch {
    return false;
  }
  try {
    unlinkSync(from);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === "ENOENT") return true;
    unlinkSync(to);
    throw error;
  }
  return true;
}

export async function takeStep(step: DiskStep): Promise<FileStat | boolean> {
  if (step.kind === "relink") return relink(step.from, step.to);
  // Windows flushes only a file that is open for writing.
  const flags = step.kind === "create" ? "wx" : process.platform === "win32" ? "r+" : "r";
  return settle(openSync(step.path, flags), step);
}
