import { type FileInfo, type Files, type FolderEntry, hashByChunks } from "@homeward/engine";
import { HomewardError } from "@homeward/protocol";
import { Directory, File, type FileHandle, FileMode, Paths } from "expo-file-system";
import { crypto } from "../crypto";
import { device, fromNative } from "../native";
import { locate } from "./locations";

const ENTRIES_A_TURN = 200;
/** iOS words its errors in the user's language, so a full disk is told by what is left. */
const NEARLY_FULL_BYTES = 64 * 1024 * 1024;

const fileAt = (uri: string) => new File(locate(uri));
const folderAt = (uri: string) => new Directory(locate(uri));

function writeFailure(error: unknown): HomewardError {
  return fromNative(
    error,
    Paths.availableDiskSpace < NEARLY_FULL_BYTES ? "device_full" : "target_unwritable",
  );
}

/** Reads and writes hold the thread, so each waits for a turn of its own and the screen is drawn in between. */
async function inTurn<T>(work: () => T | Promise<T>, failure: (error: unknown) => Error): Promise<T> {
  await device.nextTurn();
  try {
    return await work();
  } catch (error) {
    throw failure(error);
  }
}

function reading<T>(file: File, work: () => T): Promise<T> {
  return inTurn(work, (error) => fromNative(error, file.exists ? "source_unreadable" : "source_missing"));
}

const writing = <T>(work: () => T | Promise<T>) => inTurn(work, writeFailure);

function using<T>(handle: FileHandle, work: (handle: FileHandle) => T): T {
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

function openToWrite(uri: string, mode: FileMode): FileHandle {
  const file = fileAt(uri);
  if (!file.exists) file.create();
  return file.open(mode);
}

function infoOf(sizeBytes: number, modifiedAt: number): FileInfo {
  return { sizeBytes, modifiedAt, version: `${sizeBytes}:${modifiedAt}` };
}

export const files: Files = {
  join: (folderUri, name) => `${folderUri}/${encodeURIComponent(name)}`,

  async stat(uri) {
    const file = fileAt(uri);
    if (file.exists) return infoOf(file.size, file.lastModified ?? 0);
    return folderAt(uri).exists ? infoOf(0, 0) : null;
  },

  async list(folderUri) {
    const folder = folderAt(folderUri);
    if (!folder.exists) return [];
    const entries: FolderEntry[] = [];
    for (const { uri, isDirectory } of folder.listAsRecords()) {
      if (entries.length % ENTRIES_A_TURN === 0) await device.nextTurn();
      const sizeBytes = isDirectory ? 0 : (new File(uri).size ?? 0);
      entries.push({ name: Paths.basename(uri), isFolder: isDirectory, sizeBytes });
    }
    return entries;
  },

  makeFolder: (uri) => writing(() => folderAt(uri).create({ intermediates: true, idempotent: true })),
  freeBytes: async () => Paths.availableDiskSpace,

  async openRead(uri) {
    const file = fileAt(uri);
    const handle = await reading(file, () => file.open(FileMode.ReadOnly));
    return {
      read: (offset, length) =>
        reading(file, () => {
          handle.offset = offset;
          return handle.readBytes(length);
        }),
      close: () => reading(file, () => handle.close()),
    };
  },

  readStart(uri, length) {
    const file = fileAt(uri);
    return reading(file, () => using(file.open(FileMode.ReadOnly), (handle) => handle.readBytes(length)));
  },

  hash: async (uri, signal) => hashByChunks(await files.openRead(uri), crypto, signal),

  async openWrite(uri) {
    const handle = await writing(() => openToWrite(uri, FileMode.ReadWrite));
    return {
      write: (offset, bytes) =>
        writing(() => {
          handle.offset = offset;
          handle.writeBytes(bytes);
        }),
      close: () => writing(() => handle.close()),
    };
  },

  write: (uri, bytes) =>
    writing(() => using(openToWrite(uri, FileMode.Truncate), (handle) => handle.writeBytes(bytes))),

  async copy(fromUri, toUri) {
    const source = fileAt(fromUri);
    if (!source.exists) throw new HomewardError("source_missing", "The file is no longer there.");
    await writing(() => source.copy(fileAt(toUri), { overwrite: true }));
  },

  place: (fromUri, toUri, modifiedAt) =>
    writing(() => device.placeFile(locate(fromUri), locate(toUri), modifiedAt ?? null)),

  async remove(uri) {
    const file = fileAt(uri);
    const entry = file.exists ? file : folderAt(uri);
    // Deleting a folder whole would hold the thread for all of its files.
    if (entry !== file)
      for (const { name } of await files.list(uri)) await files.remove(files.join(uri, name));
    await writing(() => {
      if (entry.exists) entry.delete();
    });
  },
};
