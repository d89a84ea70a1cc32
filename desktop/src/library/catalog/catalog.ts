import { baseName, groupParts, nameKey, parentPath } from "@homeward/protocol";
import type { Database } from "better-sqlite3";
import type { Lock } from "../folders/folder-note";
import { Change, type ContentNews } from "./change";
import { migrate } from "./migrations";
import { prepareStatements, type Statements } from "./statements";
import { type Entry, type FileEntry, pathOf, type State } from "./tables";
import { stemKeyOf } from "./views";

export interface FolderLock {
  path: string;
  lock: Lock;
}

/** The index: what the library's folder holds. All of it can be rebuilt from the files. */
export class Catalog {
  readonly query: Statements;
  /** By the folder's path. */
  locks = new Map<string, Lock>();

  constructor(
    private readonly database: Database,
    private readonly onNews: (news: ContentNews) => void,
  ) {
    migrate(database);
    this.query = prepareStatements(database);
    this.loadLocks();
  }

  state(): State {
    const state = this.query.state.get({});
    if (!state) throw Object.assign(new Error("The index has lost its state."), { code: "SQLITE_CORRUPT" });
    return state;
  }

  /** Everything in `folder` whose name differs from `name` at most in case and Unicode form. */
  namesakes(folder: string, name: string): Entry[] {
    return this.query.named.all({ folder, nameKey: nameKey(name) });
  }

  /** The closest spelling wins, so that hand-made `a.txt` and `A.txt` can both be reached. */
  child(folder: string, name: string): Entry | undefined {
    const entries = this.namesakes(folder, name);
    return (
      entries.find((entry) => entry.name === name) ??
      entries.find((entry) => entry.name.normalize() === name.normalize()) ??
      entries[0]
    );
  }

  /** By its spelling on disk. */
  at(path: string): Entry | undefined {
    const name = baseName(path);
    return this.namesakes(parentPath(path), name).find((entry) => entry.name === name);
  }

  hasFolder(path: string): boolean {
    return path === "" || this.at(path)?.isFile === 0;
  }

  /** False once the file has been moved, removed or indexed with other content. */
  isCurrent(file: FileEntry): boolean {
    const now = this.query.byId.get(file);
    return !!now?.isFile && now.sha256 === file.sha256 && pathOf(now) === pathOf(file);
  }

  /** The first file with this content that `accept` takes. `accept` must not ask for copies itself. */
  copyOf(sha256: string, accept: (file: FileEntry) => boolean = () => true): FileEntry | undefined {
    for (const file of this.query.copies.iterate({ sha256 })) if (accept(file)) return file;
    return undefined;
  }

  /** As `copyOf`, preferring a copy that is named as a photo or video. */
  bestCopyOf(sha256: string, accept: (file: FileEntry) => boolean = () => true): FileEntry | undefined {
    return (
      this.copyOf(sha256, (file) => file.stemKey !== null && accept(file)) ?? this.copyOf(sha256, accept)
    );
  }

  holds(sha256: string): boolean {
    return this.query.copies.get({ sha256 }) !== undefined;
  }

  /** The photos and videos in `folder` that share the stem of `name`. */
  stemmates(folder: string, name: string): FileEntry[] {
    const stemKey = stemKeyOf(name);
    return stemKey === null ? [] : this.query.group.all({ folder, stemKey });
  }

  /** The entry, then the other parts of its asset. */
  withParts(entry: Entry): [Entry, ...Entry[]] {
    const mates = entry.isFile ? this.stemmates(entry.folder, entry.name) : [];
    const asset = groupParts(mates.map((file) => file.name)).find((parts) =>
      parts.some((part) => part.name === entry.name),
    );
    return [
      entry,
      ...mates.filter((file) => file.id !== entry.id && asset?.some((part) => part.name === file.name)),
    ];
  }

  /** The locks of `folder` and of the folders above it, outermost first. */
  locksOver(folder: string): FolderLock[] {
    const found: FolderLock[] = [];
    for (let path = folder; path !== "" && this.locks.size > 0; path = parentPath(path)) {
      const lock = this.locks.get(path);
      if (lock) found.unshift({ path, lock });
    }
    return found;
  }

  isLocked(folder: string): boolean {
    return this.locksOver(folder).length > 0;
  }

  /** The locked folders at or below `folder`, each after those that hold it. */
  lockedWithin(folder: string): string[] {
    return [...this.locks.keys()].filter((path) => `${path}/`.startsWith(`${folder}/`)).sort();
  }

  /** One transaction, durable when this returns. */
  change(edit: (change: Change) => void): void {
    let news: ContentNews;
    try {
      news = this.database.transaction(() => {
        const change = new Change(this);
        edit(change);
        return change.finish();
      })();
    } catch (error) {
      this.loadLocks();
      throw error;
    }
    this.onNews(news);
  }

  loadLocks(): void {
    this.locks = new Map(
      this.query.lockedFolders.all({}).map((folder) => [pathOf(folder), JSON.parse(folder.lock)]),
    );
  }

  close(): void {
    this.database.close();
  }
}
