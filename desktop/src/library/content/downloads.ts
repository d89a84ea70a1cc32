import {
  CHUNK_BYTES,
  chunkRange,
  type Download,
  type DownloadMeta,
  type FrameItem,
  HomewardError,
} from "@homeward/protocol";
import pLimit from "p-limit";
import { type FileEntry, pathOf } from "../catalog/tables";
import type { Core } from "../core";
import { StaleIndex } from "../drive/failures";
import { refusalOfOne } from "../drive/refusal-of-one";
import type { ByteRange } from "../ports";
import type { Caller, ReadableCopy } from "../types";
import { firstIntact } from "./copies";

function contentChanged(): HomewardError {
  return new HomewardError("content_changed", "The file has changed on the computer.");
}

/** Passes the guard each time, so that a new lock also stops a download that has begun. */
export async function findDownload(
  core: Core,
  caller: Caller,
  { path, sha256 }: Download,
): Promise<FileEntry> {
  let asked = false;
  const file = await firstIntact(core, "glance", () => {
    const entry = asked ? core.guard.look(caller, path) : core.guard.find(caller, path);
    asked = true;
    return entry?.isFile && entry.sha256 === sha256 ? entry : undefined;
  });
  if (!file) throw contentChanged();
  return file;
}

async function readRange({ volume }: Core, file: FileEntry, range: ByteRange): Promise<Uint8Array> {
  const bytes = await volume.disk.read(volume.absolute(pathOf(file)), range);
  if (bytes.length !== range.length) throw contentChanged();
  return bytes;
}

export function readChunk(core: Core, caller: Caller, download: Download, index: number) {
  return core.scanner.retryIfStale(async () => {
    const file = await findDownload(core, caller, download);
    await core.volume.assertReal(file.folder);
    return { size: file.size, bytes: await readRange(core, file, chunkRange(file.size, index)) };
  });
}

/** A file for which the frame has no room left is `too_large`. */
export function readBatch(core: Core, caller: Caller, files: Download[]): Promise<FrameItem<DownloadMeta>[]> {
  const realFolders = new Map<string, Promise<boolean>>();
  let room = CHUNK_BYTES;

  function takeRoom({ path, sha256 }: Download): void {
    const entry = core.guard.look(caller, path);
    const size = entry?.isFile && entry.sha256 === sha256 ? entry.size : 0;
    if (size > room) throw new HomewardError("too_large", "The batch has no room left for this file.");
    room -= size;
  }

  async function read(download: Download): Promise<Uint8Array> {
    const file = await findDownload(core, caller, download);
    const real = realFolders.get(file.folder) ?? core.volume.isReal(file.folder);
    realFolders.set(file.folder, real);
    if (!(await real)) throw new StaleIndex();
    return readRange(core, file, { offset: 0, length: file.size });
  }

  return pLimit(16).map(files, async (download) => {
    try {
      takeRoom(download);
      return { meta: {}, bytes: await core.scanner.retryIfStale(() => read(download)) };
    } catch (error) {
      return { meta: await refusalOfOne(core, error), bytes: new Uint8Array() };
    }
  });
}

/** An intact file with this content that `caller` may see. */
export function visibleCopy(
  core: Core,
  caller: Caller | null,
  sha256: string,
): Promise<FileEntry | undefined> {
  return core.scanner.retryIfStale(async () => {
    const choose = () => core.catalog.bestCopyOf(sha256, ({ folder }) => core.guard.sees(caller, folder));
    const file = await firstIntact(core, "glance", choose);
    if (file) await core.volume.assertReal(file.folder);
    return file;
  });
}

export async function readableCopy(
  core: Core,
  caller: Caller | null,
  sha256: string,
): Promise<ReadableCopy | null> {
  const file = await visibleCopy(core, caller, sha256);
  return file
    ? { absolutePath: core.volume.absolute(pathOf(file)), name: file.name, sizeBytes: file.size }
    : null;
}
