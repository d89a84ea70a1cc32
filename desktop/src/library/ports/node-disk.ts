import fs, { constants } from "node:fs";
import { basename, dirname } from "node:path";
import { promisify } from "node:util";
import { nameKey } from "@homeward/protocol";
import { allocate, forThread } from "../../buffers";
import { Thread } from "../../thread";
import { systemCode, unlessAbsent } from "../lib/system-errors";
import type { Disk, FileStat } from ".";
import { type DiskStep, describe } from "./disk-steps";

// Plain descriptors cost the main thread far less than FileHandle, which counts over thousands of small files.
const open = promisify(fs.open);
const close = promisify(fs.close);
const read = promisify(fs.read);
const write = promisify(fs.write);
const fstat = promisify(fs.fstat);
const lstat = promisify(fs.lstat);
const { copyFile, mkdir, readdir, realpath, rename, rm, statfs } = fs.promises;

const ON_WINDOWS = process.platform === "win32";
const NO_FOLLOW = ON_WINDOWS ? 0 : constants.O_NOFOLLOW;
/** How a network share or FUSE drive says that its folders need no flush. */
const NO_FOLDER_FLUSH = ["EINVAL", "ENOTSUP", "ENOSYS", "EBADF"];

const thread = new Thread<DiskStep, FileStat | boolean>("disk-worker.js");
const flushed = (step: Exclude<DiskStep, { kind: "relink" }>) => thread.ask(step) as Promise<FileStat>;

async function withFile<T>(
  path: string,
  flags: string | number,
  work: (fd: number) => Promise<T>,
): Promise<T> {
  const fd = await open(path, flags);
  try {
    return await work(fd);
  } finally {
    await close(fd);
  }
}

async function writeAll(fd: number, bytes: Uint8Array, offset: number): Promise<void> {
  for (let done = 0; done < bytes.length; ) {
    done += (await write(fd, bytes, done, bytes.length - done, offset + done)).bytesWritten;
  }
}

async function stat(path: string): Promise<FileStat | null> {
  const stats = await unlessAbsent(lstat(path));
  return stats && describe(stats);
}

/** Where case is ignored, the new spelling of a name seems taken by the old one. */
async function isRespelling(from: string, to: string): Promise<boolean> {
  const alike = dirname(from) === dirname(to) && nameKey(from) === nameKey(to);
  return alike && !(await readdir(dirname(to))).includes(basename(to));
}

/** For what cannot be linked: folders, and any file on exFAT or SMB. */
export async function renameIfFree(from: string, to: string): Promise<void> {
  if ((await stat(to)) && !(await isRespelling(from, to))) {
    throw Object.assign(new Error(`EEXIST: ${to} already exists`), { code: "EEXIST" });
  }
  await rename(from, to);
}

export const nodeDisk: Disk = {
  stat,
  realPath: (path) => realpath(path),
  list: (folder) => readdir(folder),
  read: (path, range) =>
    withFile(path, constants.O_RDONLY | NO_FOLLOW, async (fd) => {
      const { offset, length } = range ?? { offset: 0, length: (await fstat(fd)).size };
      const bytes = allocate(length);
      let done = 0;
      while (done < length) {
        const { bytesRead } = await read(fd, bytes, done, length - done, offset + done);
        if (bytesRead === 0) break;
        done += bytesRead;
      }
      return bytes.subarray(0, done);
    }),
  create: (file) => flushed({ kind: "create", ...file, bytes: forThread(file.bytes) }),
  begin: (path) => withFile(path, "wx", async () => {}),
  write: (path, bytes, offset) =>
    withFile(path, constants.O_WRONLY | NO_FOLLOW, (fd) => writeAll(fd, bytes, offset)),
  flushFile: (path, mtimeMs) => flushed({ kind: "flush", path, mtimeMs }),
  async copy(from, to) {
    await copyFile(from, to, constants.COPYFILE_EXCL | constants.COPYFILE_FICLONE);
    if (ON_WINDOWS) await fs.promises.chmod(to, 0o666);
  },
  makeFolder: (path) => mkdir(path),
  async move(from, to) {
    // HFS+ would link a folder too.
    if (process.platform === "darwin" && (await stat(from))?.kind !== "file") return renameIfFree(from, to);
    if (!(await thread.ask({ kind: "relink", from, to }))) await renameIfFree(from, to);
  },
  replace: (from, to) => rename(from, to),
  remove: (path) => rm(path, { recursive: true, force: true }),
  async flushFolder(path) {
    // Windows cannot flush a folder. NTFS journals names in order, so the index's flush that follows covers them.
    if (ON_WINDOWS) return;
    await flushed({ kind: "flush", path }).catch((error) => {
      if (!NO_FOLDER_FLUSH.includes(systemCode(error))) throw error;
    });
  },
  async freeBytes(path) {
    const { bavail, bsize } = await statfs(path);
    return bavail * bsize;
  },
};
