import { basename, dirname } from "node:path";

export function diskError(code: string, path: string): Error {
  return Object.assign(new Error(`${code}: ${path}`), { code });
}

let lastInode = 0;

export class MemoryFile {
  readonly inode = ++lastInode;
  /** Replaced on every write and never changed in place, so that `flushed` can share it. */
  bytes: Uint8Array = new Uint8Array();
  mtimeMs = 0;
  ctimeMs = 0;
  links = 1;
  flushed = { bytes: this.bytes, mtimeMs: 0 };

  flush(): void {
    this.flushed = { bytes: this.bytes, mtimeMs: this.mtimeMs };
  }
}

export class MemoryFolder {
  names = new Map<string, MemoryNode>();
  flushed = new Map<string, MemoryNode>();

  constructor(readonly inode = ++lastInode) {}

  flush(): void {
    this.flushed = new Map(this.names);
  }
}

export type MemoryNode = MemoryFile | MemoryFolder;

/** What a power cut spares besides what was flushed: nothing, or every name but no unflushed content. */
export type Spared = "nothing" | "names";

export function nodeAt(top: MemoryFolder, path: string): MemoryNode | undefined {
  let node: MemoryNode | undefined = top;
  for (const name of path.split("/").filter(Boolean)) {
    node = node instanceof MemoryFolder ? node.names.get(name) : undefined;
  }
  return node;
}

export function folderAt(top: MemoryFolder, path: string): MemoryFolder {
  const node = nodeAt(top, path);
  if (node instanceof MemoryFolder) return node;
  throw diskError(node ? "ENOTDIR" : "ENOENT", path);
}

export function fileAt(top: MemoryFolder, path: string): MemoryFile {
  const node = nodeAt(top, path);
  if (node instanceof MemoryFile) return node;
  throw diskError(node ? "EISDIR" : "ENOENT", path);
}

export function attach<Node extends MemoryNode>(top: MemoryFolder, path: string, node: Node): Node {
  const { names } = folderAt(top, dirname(path));
  if (names.has(basename(path))) throw diskError("EEXIST", path);
  names.set(basename(path), node);
  return node;
}

export function detach(top: MemoryFolder, path: string): void {
  const parent = nodeAt(top, dirname(path));
  if (parent instanceof MemoryFolder) parent.names.delete(basename(path));
}

export function* filesIn(folder: MemoryFolder, prefix = ""): Generator<[string, MemoryFile]> {
  for (const [name, node] of folder.names) {
    if (node instanceof MemoryFile) yield [prefix + name, node];
    else yield* filesIn(node, `${prefix}${name}/`);
  }
}

/** The tree as it is found after a power cut. A file that was half moved has both of its names. */
export function afterPowerCut(
  folder: MemoryFolder,
  spared: Spared,
  seen = new Set<MemoryFile>(),
): MemoryFolder {
  const found = new MemoryFolder(folder.inode);
  for (const [name, node] of spared === "names" ? folder.names : folder.flushed) {
    if (node instanceof MemoryFile) {
      Object.assign(node, node.flushed, { links: seen.has(node) ? node.links + 1 : 1 });
      seen.add(node);
    }
    found.names.set(name, node instanceof MemoryFile ? node : afterPowerCut(node, spared, seen));
  }
  found.flush();
  return found;
}
