import type { DownloadsApi, Lease, MediaItem, OpenOptions, RemoteFile } from "@homeward/engine";
import {
  captureInstant,
  HomewardError,
  joinPath,
  mediaTypeOf,
  parentPath,
  type RemoteEntry,
  shownPart,
} from "@homeward/protocol";
import mime from "mime";

/** A file to play or to hand to another app, wherever it is now. */
export interface OutgoingFile {
  name: string;
  open(downloads: DownloadsApi, options: OpenOptions): Promise<Lease>;
}

export function mimeOf(name: string): string {
  return mediaTypeOf(name)?.mime ?? mime.getType(name) ?? "application/octet-stream";
}

/** Null for a folder. */
export function remoteFileOfEntry({ path, sha256, sizeBytes, modifiedAt }: RemoteEntry): RemoteFile | null {
  return sha256 === null ? null : { path, sha256, sizeBytes, modifiedAt: Date.parse(modifiedAt) };
}

/** The computer's copy of the part that is shown, if it has one. */
export function remoteFileOfItem({ serverPath, parts, takenAt }: MediaItem): RemoteFile | null {
  const part = shownPart(parts);
  if (!part || serverPath === null) return null;
  const path = joinPath(parentPath(serverPath), part.name);
  return { path, sha256: part.sha256, sizeBytes: part.sizeBytes, modifiedAt: captureInstant(takenAt) };
}

export function libraryFile(name: string, file: RemoteFile): OutgoingFile {
  return { name, open: (downloads, options) => downloads.open(file, options) };
}

/** The phone's own copy where there is one. */
export function mediaFile(item: MediaItem): OutgoingFile {
  const remote = remoteFileOfItem(item);
  return {
    name: item.filename,
    async open(downloads, options) {
      if (item.localAssetId !== null) {
        try {
          return await downloads.openLocal(item.localAssetId, options);
        } catch (error) {
          if (!remote || options.signal?.aborted) throw error;
        }
      }
      if (!remote) throw new HomewardError("not_found", `${item.filename} is on neither device.`);
      return downloads.open(remote, options);
    },
  };
}
