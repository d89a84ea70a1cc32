import {
  closeSync,
  constants,
  mkdirSync,
  openSync,
  readSync,
  type Stats,
  statSync,
  writeFileSync,
} from "node:fs";
import { copyFile, open, readdir, rm, statfs, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import type { FileReader, Files, FileWriter } from "@homeward/engine";
import { allocate } from "../buffers";
import { isMissing, readError, reading, writeError, writing } from "./file-errors";
import { fileHasher } from "./file-hasher";
import { fileVersion } from "./file-version";
import { placeFile } from "./place-file";

/** Up to this size, three trips to the thread pool cost more than the read or write itself. */
const INLINE_BYTES = 256 * 1024;
const FLUSH_EVERY_BYTES = 16 * 1024 * 1024;

function statOrNull(path: string): Stats | null {
  try {
    return statSync(path, { throwIfNoEntry: false }) ?? null;
  } catch (error) {
    if (isMissing(error)) return null;
    throw error;
  }
}

async function openRead(path: string): Promise<FileReader> {
  const file = await reading(path, () => open(path, "r"));
  return {
    read: (offset, length) =>
      reading(path, async () => {
        const bytes = allocate(length);
        let filled = 0;
        while (filled < length) {
          const { bytesRead } = await file.read(bytes, filled, length - filled, offset + filled);
          if (bytesRead === 0) break;
          filled += bytesRead;
        }
        return bytes.subarray(0, filled);
      }),
    close: () => file.close(),
  };
}

function readInline(path: string, length: number): Uint8Array {
  const file = openSync(path, "r");
  try {
    const bytes = allocate(length);
    let filled = 0;
    for (let count = 1; count > 0 && filled < length; filled += count) {
      count = readSync(file, bytes, filled, length - filled, filled);
    }
    return bytes.subarray(0, filled);
  } finally {
    closeSync(file);
  }
}

async function openWrite(path: string): Promise<FileWriter> {
  const file = await writing(path, () => open(path, constants.O_WRONLY | constants.O_CREAT));
  let unflushed = 0;
  let flushing = Promise.resolve();
  return {
    write: (offset, bytes) =>
      writing(path, async () => {
        // The disk works while the rest arrives, so that the flush at the end has little left to do.
        unflushed += bytes.length;
        if (unflushed > FLUSH_EVERY_BYTES) {
          unflushed = 0;
          flushing = flushing.then(() => file.datasync());
          flushing.catch(() => {});
        }
        for (let written = 0; written < bytes.length; ) {
          written += (await file.write(bytes, written, bytes.length - written, offset + written))
            .bytesWritten;
        }
      }),
    close: () => writing(path, () => flushing.finally(() => file.close())),
  };
}

async function freeBytes(folder: string): Promise<number> {
  if (!statOrNull(folder) && dirname(folder) !== folder) return freeBytes(dirname(folder));
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize;
}

/** For a copy or a move, which either end can fail. */
async function moving<T>(from: string, to: string, work: Promise<T>): Promise<T> {
  try {
    return await work;
  } catch (error) {
    throw isMissing(error) && !statOrNull(from) ? readError(error, from) : writeError(error, to);
  }
}

export interface NodeFiles extends Files {
  /** Starts the hashing threads ahead of their first file. */
  prepareHashing(): void;
  /** Ends the hashing threads. */
  close(): Promise<void>;
}

/** A `uri` is an absolute path. */
export function nodeFiles(): NodeFiles {
  const hasher = fileHasher();
  return {
    join,
    stat: (path) =>
      reading(path, () => {
        const stats = statOrNull(path);
        return (
          stats && {
            sizeBytes: stats.size,
            modifiedAt: Math.round(stats.mtimeMs),
            version: fileVersion(stats),
          }
        );
      }),
    list: (folder) =>
      reading(folder, async () => {
        const names = statOrNull(folder) ? await readdir(folder) : [];
        return names.flatMap((name) => {
          const stats = statOrNull(join(folder, name));
          return stats
            ? { name, isFolder: stats.isDirectory(), sizeBytes: stats.isFile() ? stats.size : 0 }
            : [];
        });
      }),
    makeFolder: (path) => writing(path, () => void mkdirSync(path, { recursive: true })),
    freeBytes: (folder) => writing(folder, () => freeBytes(folder)),

    openRead,
    async readStart(path, length) {
      if (length <= INLINE_BYTES) return reading(path, () => readInline(path, length));
      const reader = await openRead(path);
      return reader.read(0, length).finally(reader.close);
    },
    hash: (path, signal) => reading(path, () => hasher.hash(path, signal)),

    openWrite,
    write: (path, bytes) =>
      writing(path, () => (bytes.length <= INLINE_BYTES ? writeFileSync : writeFile)(path, bytes)),
    copy: (from, to) => moving(from, to, copyFile(from, to, constants.COPYFILE_FICLONE)),
    place: (from, to, modifiedAt) => moving(from, to, placeFile(from, to, modifiedAt)),
    remove: (path) => writing(path, () => rm(path, { recursive: true, force: true })),
    prepareHashing: hasher.prepare,
    close: hasher.close,
  };
}
