import { encodeJson, INTERNAL_PREFIX, isWithin, parentPath, TrashItem } from "@homeward/protocol";
import pLimit from "p-limit";
import * as z from "zod";
import type { FolderLock } from "../catalog/catalog";
import { rewriteOwnFile } from "../drive/place";
import type { Volume } from "../drive/volume";
import { Lock, UNREADABLE_LOCK } from "../folders/folder-note";
import { readStored } from "../lib/stored-json";
import { unlessAbsent } from "../lib/system-errors";
import { randomToken } from "../lib/tokens";

const KEEP_MS = 30 * 24 * 60 * 60_000;
const RECORD_NAME = `${INTERNAL_PREFIX}-item.json`;

const TrashRecord = TrashItem.extend({
  version: z.literal(1),
  /** The locks that the item lay behind, outermost first. */
  locks: z.array(z.object({ path: z.string(), lock: Lock })),
  /** A folder that is locked or holds a locked one. */
  holdsLocks: z.boolean(),
});
export type TrashRecord = z.infer<typeof TrashRecord>;
export type NewTrashRecord = Omit<TrashRecord, "id" | "version" | "deletedAt">;

/** Each deletion is a folder of the trash, named by its time, with the files and a record. Changed only in a turn. */
export class TrashStore {
  private readonly records = new Map<string, TrashRecord>();
  private lastTime = 0;

  private constructor(private readonly volume: Volume) {}

  static async open(volume: Volume): Promise<TrashStore> {
    const store = new TrashStore(volume);
    await pLimit(16).map(await volume.disk.list(volume.hidden("trash")), (id) => store.load(id));
    return store;
  }

  /** Latest first. */
  list(): TrashRecord[] {
    return [...this.records.values()]
      .filter(({ id }) => !this.isExpired(id))
      .sort((a, b) => (a.id < b.id ? 1 : -1));
  }

  get(id: string): TrashRecord | undefined {
    return this.isExpired(id) ? undefined : this.records.get(id);
  }

  pathIn(id: string, name = ""): string {
    return this.volume.hidden("trash", id, name);
  }

  async namesIn(id: string): Promise<string[]> {
    const names = (await unlessAbsent(this.volume.disk.list(this.pathIn(id)))) ?? [];
    return names.filter((name) => name !== RECORD_NAME);
  }

  /** The record is durable before `fill` moves anything in, so that nothing lies in the trash unexplained. */
  async add(item: NewTrashRecord, fill: (id: string) => Promise<void>): Promise<TrashRecord> {
    const { disk, clock } = this.volume;
    this.lastTime = Math.max(this.lastTime + 1, Math.floor(clock.now()));
    const id = `${String(this.lastTime).padStart(14, "0")}-${randomToken().slice(0, 8)}`;
    const record: TrashRecord = { ...item, version: 1, id, deletedAt: new Date(clock.now()).toISOString() };
    try {
      await disk.makeFolder(this.pathIn(id));
      await this.save(record);
      await disk.flushFolder(this.volume.hidden("trash"));
      await fill(id);
    } catch (error) {
      await this.load(id).catch(() => {});
      throw error;
    }
    this.records.set(id, record);
    return record;
  }

  /** Follows the setting, changing or clearing of the PIN of the folder at `path`. */
  async relock(path: string, before: Lock | null, after: Lock | null): Promise<void> {
    for (const record of this.records.values()) {
      const old = record.locks.find((held) =>
        before?.id === UNREADABLE_LOCK.id ? held.path === path : held.lock.id === before?.id,
      );
      if (!old && !(after && isWithin(parentPath(record.path), path))) continue;
      const locks: FolderLock[] = record.locks.filter((held) => held !== old);
      if (after) locks.push({ path: old?.path ?? path, lock: after });
      record.locks = locks.sort((a, b) => a.path.length - b.path.length);
      await this.save(record);
    }
  }

  /** Drops an item whose files have left. One whose record cannot be read is kept, unlisted, until it expires. */
  async load(id: string): Promise<void> {
    const { disk } = this.volume;
    if ((await this.namesIn(id)).length === 0) {
      await this.volume.assertPresent();
      this.records.delete(id);
      return disk.remove(this.pathIn(id));
    }
    const bytes = await unlessAbsent(disk.read(this.pathIn(id, RECORD_NAME)));
    const record = bytes && readStored(TrashRecord, bytes);
    if (record) this.records.set(id, { ...record, id });
  }

  /** Destroys everything, or only what has been kept for 30 days. Takes its own turns. */
  async empty(which: "all" | "expired"): Promise<void> {
    const { disk } = this.volume;
    const doomed = await this.volume.inTurn(async () => {
      const ids = (await disk.list(this.volume.hidden("trash"))).filter(
        (id) => which === "all" || this.isExpired(id),
      );
      const drafts = [];
      for (const id of ids) {
        const draft = this.volume.draft();
        await disk.move(this.pathIn(id), draft);
        this.records.delete(id);
        drafts.push(draft);
      }
      if (ids.length > 0) await disk.flushFolder(this.volume.hidden("trash"));
      return drafts;
    });
    for (const draft of doomed) await disk.remove(draft);
  }

  private isExpired(id: string): boolean {
    return Number.parseInt(id, 10) + KEEP_MS <= this.volume.clock.now();
  }

  private save(record: TrashRecord): Promise<void> {
    return rewriteOwnFile(this.volume, this.pathIn(record.id, RECORD_NAME), encodeJson(record));
  }
}
