import { resolve, sep } from "node:path";
import type { Files, PhotoLibrary } from "@homeward/engine";
import { HomewardError } from "@homeward/protocol";

/** What the page may touch: its own folders, and, for reading only, the files that the roll has handed it. */
export class Confinement {
  readonly #handedOut = new Set<string>();

  constructor(private readonly ownFolders: string[]) {}

  writable(uri: string): string {
    const path = resolve(uri);
    if (this.ownFolders.some((folder) => (path + sep).startsWith(folder + sep))) return path;
    throw new HomewardError("invalid_path", `${uri} is outside the demo's folders.`);
  }

  readable(uri: string): string {
    return this.#handedOut.has(uri) ? uri : this.writable(uri);
  }

  files(files: Files): Files {
    return {
      join: files.join,
      stat: async (uri) => files.stat(this.readable(uri)),
      list: async (uri) => files.list(this.writable(uri)),
      makeFolder: async (uri) => files.makeFolder(this.writable(uri)),
      freeBytes: async (uri) => files.freeBytes(this.writable(uri)),
      openRead: async (uri) => files.openRead(this.readable(uri)),
      readStart: async (uri, length) => files.readStart(this.readable(uri), length),
      hash: async (uri, signal) => files.hash(this.readable(uri), signal),
      openWrite: async (uri) => files.openWrite(this.writable(uri)),
      write: async (uri, bytes) => files.write(this.writable(uri), bytes),
      copy: async (from, to) => files.copy(this.readable(from), this.writable(to)),
      place: async (from, to, modifiedAt) => files.place(this.writable(from), this.writable(to), modifiedAt),
      remove: async (uri) => files.remove(this.writable(uri)),
    };
  }

  photos(photos: PhotoLibrary): PhotoLibrary {
    return {
      ...photos,
      openPart: async (assetId, key, allowCloud) => {
        if (!(await photos.parts(assetId))?.parts.some((part) => part.key === key)) {
          throw new HomewardError("source_missing", `${assetId} has no part ${key}.`);
        }
        const file = await photos.openPart(assetId, key, allowCloud);
        this.#handedOut.add(file.uri);
        return file;
      },
      save: async (parts, takenAt) =>
        photos.save(
          parts.map((part) => ({ ...part, uri: this.readable(part.uri) })),
          takenAt,
        ),
    };
  }
}
