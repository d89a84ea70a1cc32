import { type Clock, type FileReader, type Files, hashByChunks } from "@homeward/engine";
import { baseName, HomewardError, parentPath } from "@homeward/protocol";
import { bytesOf, type Content, testCrypto } from "../bytes";

interface StoredFile {
  bytes: Uint8Array;
  modifiedAt: number;
  version: number;
}

/** A disk in memory, whose uris are paths such as `/data/a.txt`. Like a real one, it needs a file's folder to exist. */
export class MemoryFiles implements Files {
  /** How often each file was opened for reading, hashed or copied. */
  readonly reads = new Map<string, number>();
  /** Files that exist and fail to open. */
  readonly unreadable = new Set<string>();
  bytesRead = 0;
  openHandles = 0;
  /** Writing uses it up and removing gives it back. */
  free = 2 ** 40;

  readonly #clock: Clock;
  readonly #files = new Map<string, StoredFile>();
  readonly #folders = new Map<string, Set<string>>([["", new Set()]]);
  #versions = 0;

  constructor(clock: Clock) {
    this.#clock = clock;
  }

  get readCount(): number {
    return [...this.reads.values()].reduce((sum, count) => sum + count, 0);
  }

  /** Makes or replaces a file and its folders, taking no free space. Gives the uri. */
  put(uri: string, content: Content, modifiedAt?: number): string {
    const free = this.free;
    this.free = Number.POSITIVE_INFINITY;
    this.#makeFolder(parentPath(uri));
    this.#store(uri, bytesOf(content), modifiedAt);
    this.free = free;
    return uri;
  }

  get(uri: string): Uint8Array | null {
    return this.#files.get(uri)?.bytes ?? null;
  }

  /** Every file below a folder. */
  under(folderUri: string): string[] {
    return [...this.#files.keys()].filter((uri) => uri.startsWith(`${folderUri}/`)).sort();
  }

  sizeOf(folderUri: string): number {
    return this.under(folderUri).reduce((sum, uri) => sum + this.#find(uri).bytes.length, 0);
  }

  join = (folderUri: string, name: string) => `${folderUri}/${name}`;

  stat: Files["stat"] = async (uri) => {
    const file = this.#files.get(uri);
    if (file)
      return { sizeBytes: file.bytes.length, modifiedAt: file.modifiedAt, version: `v${file.version}` };
    return this.#folders.has(uri) ? { sizeBytes: 0, modifiedAt: 0, version: "folder" } : null;
  };

  list: Files["list"] = async (folderUri) =>
    [...(this.#folders.get(folderUri) ?? [])].map((uri) => ({
      name: baseName(uri),
      isFolder: this.#folders.has(uri),
      sizeBytes: this.get(uri)?.length ?? 0,
    }));

  makeFolder: Files["makeFolder"] = async (uri) => this.#makeFolder(uri);
  freeBytes: Files["freeBytes"] = async () => this.free;

  openRead: Files["openRead"] = async (uri) => {
    const file = this.#open(uri);
    const read: FileReader["read"] = async (offset, length) => {
      const bytes = new Uint8Array(file.bytes.subarray(offset, offset + length));
      this.bytesRead += bytes.length;
      return bytes;
    };
    return { read, close: this.#handle() };
  };

  readStart: Files["readStart"] = async (uri, length) => {
    const reader = await this.openRead(uri);
    return reader.read(0, length).finally(reader.close);
  };

  hash: Files["hash"] = async (uri, signal) => hashByChunks(await this.openRead(uri), testCrypto, signal);

  openWrite: Files["openWrite"] = async (uri) => {
    if (!this.#files.has(uri)) this.#store(uri, new Uint8Array());
    return {
      write: async (offset, bytes) => {
        const held = this.#find(uri).bytes;
        const merged = new Uint8Array(Math.max(held.length, offset + bytes.length));
        merged.set(held);
        merged.set(bytes, offset);
        this.#store(uri, merged);
      },
      close: this.#handle(),
    };
  };

  write: Files["write"] = async (uri, bytes) => this.#store(uri, new Uint8Array(bytes));
  copy: Files["copy"] = async (fromUri, toUri) => this.#store(toUri, this.#open(fromUri).bytes);

  place: Files["place"] = async (fromUri, toUri, modifiedAt) => {
    const file = this.#find(fromUri);
    if (this.#files.has(toUri) || this.#folders.has(toUri)) return false;
    this.#folderOf(toUri).add(toUri);
    this.#folderOf(fromUri).delete(fromUri);
    this.#files.delete(fromUri);
    this.#files.set(toUri, Object.assign(file, { modifiedAt: modifiedAt ?? file.modifiedAt }));
    return true;
  };

  remove: Files["remove"] = async (uri) => this.erase(uri);

  /** `remove`, at once. */
  erase(uri: string): void {
    for (const child of this.#folders.get(uri) ?? []) this.erase(child);
    this.free += this.get(uri)?.length ?? 0;
    this.#files.delete(uri);
    this.#folders.delete(uri);
    this.#folders.get(parentPath(uri))?.delete(uri);
  }

  #makeFolder(uri: string): void {
    if (this.#folders.has(uri)) return;
    this.#makeFolder(parentPath(uri));
    this.#folderOf(uri).add(uri);
    this.#folders.set(uri, new Set());
  }

  #folderOf(uri: string): Set<string> {
    const folder = this.#folders.get(parentPath(uri));
    if (!folder) throw new HomewardError("target_unwritable", `The folder of ${uri} is not there.`);
    return folder;
  }

  #store(uri: string, bytes: Uint8Array, modifiedAt = this.#clock.now()): void {
    const existing = this.#files.get(uri);
    const growth = bytes.length - (existing?.bytes.length ?? 0);
    if (growth > 0 && growth > this.free) throw new HomewardError("device_full", "The disk is full.");
    this.#folderOf(uri).add(uri);
    this.free -= growth;
    // The same object, so that an open reader sees a file change under it.
    this.#files.set(uri, Object.assign(existing ?? {}, { bytes, modifiedAt, version: ++this.#versions }));
  }

  #find(uri: string): StoredFile {
    const file = this.#files.get(uri);
    if (!file) throw new HomewardError("source_missing", `${uri} is not there.`);
    return file;
  }

  #open(uri: string): StoredFile {
    const file = this.#find(uri);
    if (this.unreadable.has(uri)) throw new HomewardError("source_unreadable", `${uri} cannot be read.`);
    this.reads.set(uri, (this.reads.get(uri) ?? 0) + 1);
    return file;
  }

  #handle(): () => Promise<void> {
    this.openHandles++;
    return async () => void this.openHandles--;
  }
}
