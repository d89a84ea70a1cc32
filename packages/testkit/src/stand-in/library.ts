import type { Clock } from "@homeward/engine";
import {
  type BlobState,
  baseName,
  type FolderColor,
  HASH_PREFIX_LENGTH,
  HomewardError,
  isWithin,
  joinPath,
  type MediaFacts,
  nameKey,
  numberedName,
  parentPath,
  visiblePathNames,
} from "@homeward/protocol";
import { bytesOf, type Content, hashOf } from "../bytes";

export interface StoredFile {
  bytes: Uint8Array;
  /** As indexed. It stays when the bytes rot. */
  sha256: string;
  facts?: MediaFacts;
}

export interface Entry {
  id: string;
  path: string;
  modifiedAt: string;
  /** Null for a folder. */
  file: StoredFile | null;
  color: FolderColor | null;
  lock: { pin: string; failures: number; lockedUntil: number } | null;
}

/** The stand-in's disk and index. A test changes it directly, as the owner does on the computer. */
export class MemoryLibrary {
  epoch = "epoch-1";
  cursor = 0;
  freeBytes = 2 ** 40;
  readonly trash = new Map<string, { entries: Entry[]; deletedAt: string }>();
  readonly blobChanges: { cursor: number; prefix: string }[] = [];

  readonly #entries = new Map<string, Entry>();
  readonly #copies = new Map<string, Set<Entry>>();
  readonly #deleted = new Set<string>();
  readonly #clock: Clock;
  #serial = 0;

  constructor(clock: Clock) {
    this.#clock = clock;
  }

  get entries(): Entry[] {
    return [...this.#entries.values()];
  }

  /** The path of every file, sorted. */
  get paths(): string[] {
    return this.entries.flatMap(({ path, file }) => (file ? [path] : [])).sort();
  }

  now(): string {
    return new Date(this.#clock.now()).toISOString();
  }

  find(path: string): Entry | undefined {
    visiblePathNames(path);
    return this.#entries.get(nameKey(path));
  }

  get(path: string): Entry {
    const entry = this.find(path);
    if (!entry) throw new HomewardError("not_found", `${path} is not in the library.`);
    return entry;
  }

  read(path: string): Uint8Array | null {
    return this.find(path)?.file?.bytes ?? null;
  }

  children(folder: string): Entry[] {
    return this.entries.filter(({ path }) => nameKey(parentPath(path)) === nameKey(folder));
  }

  /** An entry and all that lies below it. */
  tree(path: string): Entry[] {
    return this.entries.filter((entry) => isWithin(entry.path, path));
  }

  copiesOf(sha256: string): Entry[] {
    return [...(this.#copies.get(sha256) ?? [])];
  }

  stateOf(sha256: string): BlobState {
    if (this.copiesOf(sha256).length > 0) return "held";
    return this.#deleted.has(sha256) ? "deleted" : "absent";
  }

  freePath(folder: string, name: string): string {
    for (let copy = 1; ; copy++) {
      const path = joinPath(folder, numberedName(name, copy));
      if (!this.find(path)) return path;
    }
  }

  /** Makes a folder and its parents, and gives its path as the library spells it. */
  makeFolder(path: string): string {
    if (path === "") return "";
    return (this.find(path) ?? this.#create(path, null, this.now())).path;
  }

  /** Makes or replaces a file, and gives its hash. */
  put(path: string, content: Content, options: { modifiedAt?: string; facts?: MediaFacts } = {}): string {
    const file = { bytes: bytesOf(content), sha256: hashOf(content), facts: options.facts };
    if (this.find(path)) this.vanish(path);
    this.#create(path, file, options.modifiedAt ?? this.now());
    return file.sha256;
  }

  /** `null` clears it. */
  setPin(folder: string, pin: string | null): void {
    this.get(this.makeFolder(folder)).lock = pin === null ? null : { pin, failures: 0, lockedUntil: 0 };
    this.cursor++;
  }

  /** Alters a file behind the index's back: only `verify` finds out. */
  rot(path: string): void {
    const { file } = this.get(path);
    if (file) file.bytes = file.bytes.map((byte) => byte ^ 1);
  }

  /** Removes it by other means than Homeward, so its content becomes absent. */
  vanish(path: string): Entry[] {
    const entries = this.tree(this.get(path).path);
    for (const entry of entries) {
      this.#entries.delete(nameKey(entry.path));
      if (!entry.file) continue;
      this.#copies.get(entry.file.sha256)?.delete(entry);
      if (this.stateOf(entry.file.sha256) !== "held") this.#noteChange(entry.file.sha256);
    }
    this.cursor++;
    return entries;
  }

  /** Deletes through Homeward, so the content stays deleted. Gives the trash item's id. */
  delete(...paths: string[]): string {
    const entries = paths.flatMap((path) => this.vanish(path));
    for (const { file } of entries)
      if (file && this.stateOf(file.sha256) !== "held") this.#deleted.add(file.sha256);
    const id = `trash-${++this.#serial}`;
    this.trash.set(id, { entries, deletedAt: this.now() });
    return id;
  }

  revive(sha256: string): void {
    if (this.#deleted.delete(sha256)) this.#noteChange(sha256);
  }

  /** Reads its copies again, and drops those that have rotted. */
  verify(sha256: string): BlobState {
    for (const { path, file } of this.copiesOf(sha256))
      if (file && hashOf(file.bytes) !== sha256) this.vanish(path);
    return this.stateOf(sha256);
  }

  move(from: string, to: string): void {
    const source = this.get(from).path;
    const entries = this.tree(source);
    for (const entry of entries) this.#entries.delete(nameKey(entry.path));
    for (const entry of entries) this.insert(entry, to + entry.path.slice(source.length));
  }

  insert(entry: Entry, path: string): Entry {
    entry.path = joinPath(this.makeFolder(parentPath(path)), baseName(path));
    this.#entries.set(nameKey(path), entry);
    if (entry.file) {
      this.revive(entry.file.sha256);
      this.#copies.set(entry.file.sha256, new Set([...this.copiesOf(entry.file.sha256), entry]));
    }
    this.cursor++;
    return entry;
  }

  /** As after a lost index. With `empty`, another library altogether. */
  rebuild({ empty = false } = {}): void {
    this.epoch = `epoch-${++this.#serial + 1}`;
    if (empty) for (const store of [this.#entries, this.#copies, this.#deleted, this.trash]) store.clear();
  }

  #create(path: string, file: StoredFile | null, modifiedAt: string): Entry {
    return this.insert({ id: String(++this.#serial), path, modifiedAt, file, color: null, lock: null }, path);
  }

  #noteChange(sha256: string): void {
    this.blobChanges.push({ cursor: ++this.cursor, prefix: sha256.slice(0, HASH_PREFIX_LENGTH) });
  }
}
