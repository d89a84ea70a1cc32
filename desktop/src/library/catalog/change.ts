import { baseName, HASH_PREFIX_LENGTH, type MediaFacts, nameKey, parentPath } from "@homeward/protocol";
import type { FolderNote } from "../folders/folder-note";
import type { FileStat } from "../ports";
import type { Catalog } from "./catalog";
import type { Group } from "./statements";
import { type Entry, type EntryValues, pathOf } from "./tables";
import { remoteMedia, stemKeyOf } from "./views";

export interface FileContent {
  stat: Pick<FileStat, "size" | "mtimeMs" | "inode">;
  sha256: string;
  /** `MediaFacts` as JSON, from `factsText`. */
  facts: string | null;
  intendedSha256?: string | null;
}

export interface ContentNews {
  mediaIndexed: string[];
  contentGone: string[];
}

export function factsText({ takenAt, width, height, durationSec }: MediaFacts): string {
  return JSON.stringify({ takenAt, width, height, durationSec });
}

function placeOf(path: string, isFile: boolean) {
  const name = baseName(path);
  return { folder: parentPath(path), name, nameKey: nameKey(name), stemKey: isFile ? stemKeyOf(name) : null };
}

/** The edits of one transaction. The media and content feeds are derived from them when it ends. */
export class Change {
  private cursor: number;
  private readonly groups = new Map<string, Group>();
  private readonly removedContent = new Set<string>();
  private readonly mediaIndexed: string[] = [];
  private locksMayDiffer = false;

  constructor(private readonly catalog: Catalog) {
    this.cursor = catalog.state().cursor + 1;
  }

  putFile(path: string, { stat, sha256, facts, intendedSha256 = null }: FileContent): void {
    const { size, mtimeMs, inode } = stat;
    const place = placeOf(path, true);
    const content = { sha256, intendedSha256, facts, color: null, lock: null };
    const old = this.put(path, { ...place, isFile: 1, size, mtimeMs, inode, ...content });
    if (old?.isFile) this.removedContent.add(old.sha256);
    if (place.stemKey !== null) this.mediaIndexed.push(sha256);
    this.regroupLater(place);
  }

  putFolder(path: string, { mtimeMs, inode }: Pick<FileStat, "mtimeMs" | "inode">, note: FolderNote): void {
    const lock = note.lock && JSON.stringify(note.lock);
    const content = { sha256: null, intendedSha256: null, facts: null, color: note.color, lock };
    this.put(path, { ...placeOf(path, false), isFile: 0, size: 0, mtimeMs, inode, ...content });
    if (lock || this.catalog.locks.has(path)) this.touchFolder(path);
  }

  /** A folder goes with all that it holds. */
  remove(entry: Entry): void {
    const { query } = this.catalog;
    if (entry.isFile) {
      this.removedContent.add(entry.sha256);
      this.regroupLater(entry);
    } else {
      const path = pathOf(entry);
      for (const { sha256 } of query.contentBelow.all({ path })) this.removedContent.add(sha256);
      this.touchFolder(path);
      query.removeBelow.run({ path });
    }
    query.remove.run(entry);
  }

  move(entry: Entry, to: string): void {
    const { query } = this.catalog;
    const place = placeOf(to, entry.isFile === 1);
    query.move.run({ id: entry.id, ...place });
    if (entry.isFile) {
      this.regroupLater(entry);
      this.regroupLater(place);
      if (entry.stemKey === null && place.stemKey !== null) this.mediaIndexed.push(entry.sha256);
    } else {
      const path = pathOf(entry);
      this.touchFolder(path);
      query.moveBelow.run({ path, to });
      this.touchFolder(to);
    }
  }

  /** Tells devices to ask about this content again. */
  announce(sha256: string): void {
    this.catalog.query.putBlobChange.run({ prefix: sha256.slice(0, HASH_PREFIX_LENGTH), seq: ++this.cursor });
  }

  finish(): ContentNews {
    if (this.locksMayDiffer) this.catalog.loadLocks();
    for (const group of this.groups.values()) this.regroup(group);
    const contentGone = [...this.removedContent].filter((sha256) => !this.catalog.holds(sha256));
    for (const sha256 of contentGone) this.announce(sha256);
    this.catalog.query.setCursor.run({ cursor: this.cursor });
    return { mediaIndexed: this.mediaIndexed, contentGone };
  }

  /** Gives the entry that was there. */
  private put(path: string, values: EntryValues): Entry | undefined {
    const old = this.catalog.at(path);
    if (old?.isFile === values.isFile) {
      this.catalog.query.update.run({ ...values, id: old.id });
    } else {
      if (old) this.remove(old);
      this.catalog.query.insert.run(values);
    }
    return old;
  }

  private touchFolder(path: string): void {
    this.locksMayDiffer = true;
    for (const group of this.catalog.query.groupsBelow.all({ path })) this.regroupLater(group);
  }

  private regroupLater({ folder, stemKey }: { folder: string; stemKey: string | null }): void {
    if (stemKey !== null) this.groups.set(`${folder}/${stemKey}`, { folder, stemKey });
  }

  private regroup(group: Group): void {
    const { query } = this.catalog;
    const before = new Map(query.mediaOf.all(group).map((row) => [row.id, row.item]));
    for (const media of this.catalog.isLocked(group.folder) ? [] : remoteMedia(query.group.all(group))) {
      const id = Number(media.id);
      const item = JSON.stringify(media);
      if (before.get(id) !== item) query.putMedia.run({ ...group, id, item, seq: ++this.cursor });
      before.delete(id);
    }
    for (const id of before.keys()) {
      query.putMedia.run({ id, folder: null, stemKey: null, item: null, seq: ++this.cursor });
    }
  }
}
