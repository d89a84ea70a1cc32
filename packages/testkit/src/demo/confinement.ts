import { existsSync, realpathSync } from "node:fs";
import { join, resolve, sep } from "node:path";
import type { Files, PhotoLibrary } from "@homeward/engine";
import { HomewardError } from "@homeward/protocol";

const isIn = (folder: string, path: string) => join(path, sep).startsWith(join(folder, sep));

function inside(folders: string[], path: string): string {
  if (folders.some((folder) => isIn(folder, path))) return path;
  throw new HomewardError("invalid_path", `${path} is outside the demo's folders.`);
}

/** What the page may touch: its own folders, and the roll for reading only. */
export class Confinement {
  constructor(
    private readonly ownFolders: string[],
    private readonly roll: string,
  ) {}

  writable(uri: string): string {
    return inside(this.ownFolders, resolve(uri));
  }

  readable(uri: string): string {
    // The user's roll may hold links that lead anywhere.
    if (isIn(this.roll, resolve(uri)) && existsSync(uri))
      return inside([realpathSync(this.roll)], realpathSync(uri));
    return inside([...this.ownFolders, this.roll], resolve(uri));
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
      save: async (parts, takenAt) =>
        photos.save(
          parts.map((part) => ({ ...part, uri: this.readable(part.uri) })),
          takenAt,
        ),
    };
  }
}
