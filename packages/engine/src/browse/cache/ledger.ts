import { type Expression, type SqlBool, sql } from "kysely";
import { createStore } from "zustand/vanilla";
import type { CacheUsage } from "../../api";
import type { Database } from "../../core";
import { among, insertRows } from "../../database/bulk";
import type { CacheRow } from "../tables";

type Sized = Pick<CacheRow, "kind" | "sizeBytes">;

/** The record of what the cache holds, in what order, and its running total. */
export class Ledger {
  readonly usage = createStore<CacheUsage>(() => ({
    bytes: 0,
    byKind: { thumbnail: 0, preview: 0, poster: 0, file: 0, share: 0 },
  }));
  /** False only when none is, which spares a release the query. */
  anyLeaving = true;
  private lastUse = 0;

  constructor(private readonly db: Database) {}

  async load(): Promise<void> {
    const kinds = await this.db
      .selectFrom("cacheEntries")
      .select(({ fn }) => [
        "kind",
        fn.sum<number>("sizeBytes").as("sizeBytes"),
        fn.max("lastUse").as("lastUse"),
      ])
      .groupBy("kind")
      .execute();
    this.lastUse = Math.max(0, ...kinds.map(({ lastUse }) => lastUse));
    this.count(kinds, 1);
  }

  find(keys: string[]): Promise<CacheRow[]> {
    return this.rows().where("key", "in", among(keys)).execute();
  }

  inShard(shard: string): Promise<CacheRow[]> {
    return this.rows().where("key", ">=", shard).where("key", "<", `${shard}~`).execute();
  }

  /** The least recently used of those that are leaving, or of the others. */
  oldest(leaving: 0 | 1, except: string[], limit: number): Promise<CacheRow[]> {
    const rows = this.rows().where("leaving", "=", leaving).where("key", "not in", among(except));
    return rows.orderBy("lastUse").limit(limit).execute();
  }

  async leavingBytes(): Promise<number> {
    const { bytes } = await this.db
      .selectFrom("cacheEntries")
      .select(sql<number>`total(sizeBytes)`.as("bytes"))
      .where("leaving", "=", 1)
      .executeTakeFirstOrThrow();
    return bytes;
  }

  async touch(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.db
      .updateTable("cacheEntries")
      .set({ lastUse: ++this.lastUse })
      .where("key", "in", among(keys))
      .execute();
  }

  /** @param replaced the rows that now stand under those keys. */
  async add(rows: Omit<CacheRow, "lastUse">[], replaced: CacheRow[]): Promise<void> {
    const lastUse = ++this.lastUse;
    await insertRows(
      this.db,
      "cacheEntries",
      rows.map((row) => ({ ...row, lastUse })),
    );
    this.anyLeaving ||= rows.some(({ leaving }) => leaving);
    this.count(replaced, -1);
    this.count(rows, 1);
  }

  async markLeaving(which: Expression<SqlBool>): Promise<void> {
    await this.db.updateTable("cacheEntries").set({ leaving: 1 }).where(which).execute();
    this.anyLeaving = true;
  }

  async recheckLeaving(): Promise<void> {
    this.anyLeaving = (await this.oldest(1, [], 1)).length > 0;
  }

  async remove(rows: CacheRow[]): Promise<void> {
    if (rows.length === 0) return;
    await this.db
      .deleteFrom("cacheEntries")
      .where("key", "in", among(rows.map(({ key }) => key)))
      .execute();
    this.count(rows, -1);
  }

  private rows() {
    return this.db.selectFrom("cacheEntries").selectAll();
  }

  private count(rows: Sized[], sign: 1 | -1): void {
    if (rows.length === 0) return;
    const byKind = { ...this.usage.getState().byKind };
    for (const { kind, sizeBytes } of rows) byKind[kind] += sign * sizeBytes;
    this.usage.setState({ byKind, bytes: Object.values(byKind).reduce((sum, bytes) => sum + bytes) });
  }
}
