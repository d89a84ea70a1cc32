import { bytesToHex } from "@homeward/protocol";
import type { CacheKind } from "../../api";
import type { Files, FolderEntry, Ports } from "../../ports";
import { idOf } from "../keys";
import type { CacheRow } from "../tables";

/*
 * An entry lies in the shard that its content's first two digits name:
 *   3f/3f…-thumbnail.jpg    3f/3f…-file/report.pdf    3f/3f…-share-9c…/renamed.pdf
 * A file is written under drafts/ and then renamed, so an entry is never partial.
 */

const DRAFTS = "drafts";
export const FILES_AT_ONCE = 16;

export type Slot = Pick<CacheRow, "key" | "kind" | "content" | "name">;

const shardOf = (key: string) => key.slice(0, 2);

export function pictureSlot(kind: Exclude<CacheKind, "file" | "share">, content: string): Slot {
  return { key: `${content}-${kind}.jpg`, kind, content, name: null };
}

/** One for each content, under the name that it first came with. */
export function fileSlot(content: string, name: string): Slot {
  return { key: `${content}-file`, kind: "file", content, name };
}

export function shareSlot({ crypto }: Ports, content: string, name: string): Slot {
  return { key: `${content}-share-${idOf(crypto, name)}`, kind: "share", content, name };
}

/** The cache's files, with no knowledge of their order or use. */
export class CacheFolder {
  private readonly files: Files;
  private readonly drafts = new Set<string>();
  private readonly placed = new Set<string>();

  constructor(private readonly ports: Ports) {
    this.files = ports.files;
  }

  uriOf(slot: Slot): string {
    const entry = this.entry(slot.key);
    return slot.name === null ? entry : this.files.join(entry, slot.name);
  }

  async isWhole(row: CacheRow): Promise<boolean> {
    return (await this.files.stat(this.uriOf(row)))?.sizeBytes === row.sizeBytes;
  }

  /** Lends `use` a place for a new file, and removes whatever it leaves there. */
  async withDraft<T>(use: (uri: string) => Promise<T>): Promise<T> {
    const name = bytesToHex(this.ports.crypto.randomBytes(12));
    const uri = this.files.join(this.inRoot(DRAFTS), name);
    this.drafts.add(name);
    try {
      await this.files.makeFolder(this.inRoot(DRAFTS));
      return await use(uri);
    } finally {
      this.drafts.delete(name);
      if (!this.placed.delete(uri)) await this.files.remove(uri);
    }
  }

  /** Takes the place of whatever is there. */
  async place(draftUri: string, slot: Slot): Promise<void> {
    if (slot.name !== null) await this.remove(slot.key);
    await this.files.makeFolder(slot.name === null ? this.inRoot(shardOf(slot.key)) : this.entry(slot.key));
    if (!(await this.files.place(draftUri, this.uriOf(slot)))) {
      await this.remove(slot.key);
      await this.files.place(draftUri, this.uriOf(slot));
    }
    this.placed.add(draftUri);
  }

  remove(key: string): Promise<void> {
    return this.files.remove(this.entry(key));
  }

  /** Removes all that is no shard or live draft, and gives the shards. */
  async tidy(): Promise<string[]> {
    const shards: string[] = [];
    for (const { name, isFolder } of await this.files.list(this.ports.folders.cache)) {
      if (isFolder && /^[0-9a-f]{2}$/.test(name)) shards.push(name);
      else if (isFolder && name === DRAFTS) await this.removeFrom(this.inRoot(DRAFTS), this.drafts);
      else await this.files.remove(this.inRoot(name));
    }
    return shards;
  }

  /** Removes from a shard all but the whole files of `rows`, and gives the rows that have none. */
  async compare(shard: string, rows: CacheRow[]): Promise<CacheRow[]> {
    const found = await this.removeFrom(this.inRoot(shard), new Set(rows.map(({ key }) => key)));
    const broken: CacheRow[] = [];
    for (const row of rows) {
      const whole =
        row.name === null ? found.get(row.key)?.sizeBytes === row.sizeBytes : await this.isWhole(row);
      if (!whole) broken.push(row);
    }
    return broken;
  }

  private async removeFrom(folder: string, spared: Set<string>): Promise<Map<string, FolderEntry>> {
    const left = new Map<string, FolderEntry>();
    for (const entry of await this.files.list(folder)) {
      if (spared.has(entry.name)) left.set(entry.name, entry);
      else await this.files.remove(this.files.join(folder, entry.name));
    }
    return left;
  }

  private inRoot(name: string): string {
    return this.files.join(this.ports.folders.cache, name);
  }

  private entry(key: string): string {
    return this.files.join(this.inRoot(shardOf(key)), key);
  }
}
