import { createHash } from "node:crypto";
import { dirname, join } from "node:path";
import type { ByteRange, Disk, FileStat, Hashing, LibraryPorts } from "@homeward/desktop/library/ports/index";
import Sqlite from "better-sqlite3";
import {
  afterPowerCut,
  attach,
  detach,
  diskError,
  fileAt,
  filesIn,
  folderAt,
  MemoryFile,
  MemoryFolder,
  type MemoryNode,
  nodeAt,
  type Spared,
} from "./memory-disk-tree";

export type { Spared };

const MOUNT = "/drive";
const sha256 = (bytes: Uint8Array) => createHash("sha256").update(bytes).digest("hex");
const slice = (bytes: Uint8Array, range?: ByteRange) =>
  range ? bytes.subarray(range.offset, range.offset + range.length) : bytes;

function describe(node: MemoryNode): FileStat {
  const { inode } = node;
  if (node instanceof MemoryFolder)
    return { kind: "folder", size: 0, mtimeMs: 0, ctimeMs: 0, inode, links: 1 };
  const { bytes, mtimeMs, ctimeMs, links } = node;
  return { kind: "file", size: bytes.length, mtimeMs, ctimeMs, inode, links };
}

/** One run of the companion. Once it has ended, nothing that it does reaches the disk. */
interface Process {
  alive: boolean;
  closers: Set<() => void>;
}

/**
 * A drive in memory for the companion's library, which can fill up, be unplugged and lose power.
 * `openLibrary({ root: disk.root, ports: { ...disk.ports(), clock } })`, with new ports after each crash.
 * Paths in the owner's actions (`put`, `erase` and so on) are library paths.
 */
export class MemoryDisk {
  readonly root = `${MOUNT}/Homeward`;
  capacity = 2 ** 40;
  /** How many writes, moves and flushes the companion has made. */
  steps = 0;
  /** The files that were hashed whole, in order. */
  readonly hashed: string[] = [];
  /** Runs before each step, with its name. It may crash or unplug the disk, or throw. */
  beforeStep: ((step: keyof Disk, path: string) => void) | undefined;

  private drive = new MemoryFolder();
  private mountPoint: MemoryFolder | undefined;
  private process: Process = { alive: false, closers: new Set() };
  private readonly locks = new Set<string>();
  private readonly watchers = new Set<(paths: string[]) => void>();

  constructor() {
    attach(this.drive, MOUNT, new MemoryFolder());
    this.drive.flush();
  }

  /** Ends the companion's process. What it wrote stays, flushed or not. */
  kill(): void {
    this.process.alive = false;
    for (const close of [...this.process.closers]) close();
  }

  losePower(spared: Spared = "nothing"): void {
    this.kill();
    this.drive = afterPowerCut(this.drive, spared);
  }

  /** Leaves the library's folder empty, as an unmounted drive does. */
  unplug(): void {
    this.mountPoint = new MemoryFolder();
    for (const path of [MOUNT, this.root]) attach(this.mountPoint, path, new MemoryFolder());
  }

  /** Gives the names that were written into the empty folder meanwhile, which should be none. */
  plugIn(): string[] {
    const written = [...folderAt(this.top, this.root).names.keys()];
    const wasAway = this.mountPoint !== undefined;
    this.mountPoint = undefined;
    return wasAway ? written : [];
  }

  get usedBytes(): number {
    return [...filesIn(this.drive)].reduce((sum, [, file]) => sum + file.bytes.length, 0);
  }

  /** The files below a library path. Those of the hidden folder are left out unless it is asked for. */
  files(under = ""): Map<string, Uint8Array> {
    const folder = nodeAt(this.drive, join(this.root, under));
    const found = folder instanceof MemoryFolder ? [...filesIn(folder, under && `${under}/`)] : [];
    const shown = found.filter(([path]) => under.startsWith(".homeward") || !/(^|\/)\.homeward/.test(path));
    return new Map(shown.map(([path, file]) => [path, file.bytes]));
  }

  /** Writes a file as the owner would. With a recent `ctimeMs` it counts as still being copied in. */
  put(path: string, bytes: Uint8Array, { mtimeMs = ++this.steps, ctimeMs = 0 } = {}): void {
    const absolute = this.prepare(path);
    const file = nodeAt(this.drive, absolute) ? fileAt(this.drive, absolute) : new MemoryFile();
    Object.assign(file, { bytes, mtimeMs, ctimeMs }).flush();
    this.rebind(absolute, file);
  }

  erase(path: string): void {
    this.rebind(join(this.root, path), undefined);
  }

  rename(from: string, to: string): void {
    this.rebind(this.prepare(to), nodeAt(this.drive, join(this.root, from)));
    this.erase(from);
  }

  /** Flips a bit and keeps the size and date. No watcher hears of it. */
  rot(path: string): void {
    const file = fileAt(this.drive, join(this.root, path));
    file.bytes = new Uint8Array(file.bytes).fill((file.bytes[0] ?? 0) ^ 1, 0, 1);
    file.flush();
  }

  /** With `watch: false` nothing reports the owner's changes, as on a network share. */
  ports({ watch = true } = {}): Omit<LibraryPorts, "clock"> {
    if (!this.process.alive) this.process = { alive: true, closers: new Set() };
    const { process } = this;
    const untilEnd = (release: () => void) => {
      const close = () => void (process.closers.delete(close) && release());
      process.closers.add(close);
      return close;
    };
    const top = () => {
      if (!process.alive) throw diskError("EIO", "the process has ended");
      return this.top;
    };
    return {
      disk: this.disk(top),
      hashing: this.hashing(top),
      // A commit is durable, and none can be cut short here, so saving the whole at the end comes to the same.
      openDatabase: (path) => {
        const file = nodeAt(top(), path) ? fileAt(top(), path) : attach(top(), path, new MemoryFile());
        folderAt(top(), dirname(path)).flush();
        const database = new Sqlite(file.bytes.length > 0 ? Buffer.from(file.bytes) : ":memory:");
        const reallyClose = database.close.bind(database);
        const close = untilEnd(() => {
          try {
            Object.assign(file, { bytes: database.serialize() }).flush();
          } catch {
            // A corrupt index stays as it is.
          }
          reallyClose();
        });
        return Object.assign(database, { close });
      },
      lockInstance: (path) => {
        top();
        if (this.locks.has(path)) throw new Error("Another Homeward is already using the library.");
        this.locks.add(path);
        return untilEnd(() => this.locks.delete(path));
      },
      watch: async (_, onChange) => {
        if (watch) this.watchers.add(onChange);
        const stop = untilEnd(() => this.watchers.delete(onChange));
        return async () => stop();
      },
    };
  }

  private get top(): MemoryFolder {
    return this.mountPoint ?? this.drive;
  }

  private prepare(path: string): string {
    const absolute = join(this.root, path);
    const make = (folder: string) => {
      if (nodeAt(this.drive, folder)) return;
      make(dirname(folder));
      this.rebind(folder, new MemoryFolder());
    };
    make(dirname(absolute));
    return absolute;
  }

  private rebind(path: string, node: MemoryNode | undefined): void {
    detach(this.drive, path);
    if (node) attach(this.drive, path, node);
    folderAt(this.drive, dirname(path)).flush();
    for (const watcher of this.watchers) watcher([path]);
  }

  private hashing(top: () => MemoryFolder): Hashing {
    return {
      start(path) {
        const hash = createHash("sha256");
        return {
          add: async (range) => void hash.update(slice(fileAt(top(), path).bytes, range)),
          digest: async () => hash.digest("hex"),
        };
      },
      ofFile: async (path) => {
        this.hashed.push(path);
        return sha256(fileAt(top(), path).bytes);
      },
      ofBytes: async (bytes) => sha256(bytes),
      close: async () => {},
    };
  }

  private disk(top: () => MemoryFolder): Disk {
    const step = (name: keyof Disk, path: string) => {
      top();
      this.steps++;
      this.beforeStep?.(name, path);
      return top();
    };
    const write = (file: MemoryFile, bytes: Uint8Array, offset: number) => {
      const grown = new Uint8Array(Math.max(file.bytes.length, offset + bytes.length));
      if (grown.length - file.bytes.length > Math.max(0, this.capacity - this.usedBytes))
        throw diskError("ENOSPC", "");
      grown.set(file.bytes);
      grown.set(bytes, offset);
      file.bytes = grown;
    };
    const move = (name: "move" | "replace", from: string, to: string) => {
      const tree = step(name, to);
      const node = nodeAt(tree, from);
      if (!node) throw diskError("ENOENT", from);
      if (name === "replace") detach(tree, to);
      attach(tree, to, node);
      detach(tree, from);
      for (const watcher of this.watchers) watcher([from, to]);
    };
    const disk: Disk = {
      stat: async (path) => {
        const node = nodeAt(top(), path);
        return node ? describe(node) : null;
      },
      realPath: async (path) => (nodeAt(top(), path) ? path : Promise.reject(diskError("ENOENT", path))),
      list: async (path) => [...folderAt(top(), path).names.keys()],
      read: async (path, range) => Uint8Array.prototype.slice.call(slice(fileAt(top(), path).bytes, range)),
      async create({ path, bytes, mtimeMs }) {
        await disk.begin(path);
        await disk.write(path, bytes, 0);
        return disk.flushFile(path, mtimeMs);
      },
      begin: async (path) => void attach(step("begin", path), path, new MemoryFile()),
      write: async (path, bytes, offset) => write(fileAt(step("write", path), path), bytes, offset),
      async flushFile(path, mtimeMs) {
        const file = fileAt(step("flushFile", path), path);
        file.mtimeMs = mtimeMs ?? file.mtimeMs;
        file.flush();
        return describe(file);
      },
      async copy(from, to) {
        const { bytes } = fileAt(top(), from);
        await disk.begin(to);
        await disk.write(to, bytes, 0);
      },
      makeFolder: async (path) => void attach(step("makeFolder", path), path, new MemoryFolder()),
      move: async (from, to) => move("move", from, to),
      replace: async (from, to) => move("replace", from, to),
      remove: async (path) => detach(step("remove", path), path),
      flushFolder: async (path) => folderAt(step("flushFolder", path), path).flush(),
      freeBytes: async () => {
        top();
        return Math.max(0, this.capacity - this.usedBytes);
      },
    };
    return disk;
  }
}
