import { hasCode } from "@homeward/protocol";
import { type Expression, type SqlBool, sql } from "kysely";
import { BYTES_PER_MB, type CacheApi, type Lease } from "../../api";
import type { Base } from "../../core";
import { onAbort } from "../../lib/abort";
import { coalesce, forEachLimited } from "../../lib/async";
import { Holders } from "../holders";
import type { CacheRow } from "../tables";
import { takeTurns } from "../turns";
import { type Draft, takeIn } from "./intake";
import { CacheFolder, FILES_AT_ONCE, type Slot } from "./layout";
import { Ledger } from "./ledger";

const EVICTED_AT_ONCE = 64;
/** Leaves the first screen to itself. */
const FIRST_CHECK_MS = 5000;
/** What a full device is given back beyond the file that did not fit. */
const SPARE_BYTES = 20 * BYTES_PER_MB;
const SHARDS = Array.from({ length: 256 }, (_, index) => index.toString(16).padStart(2, "0"));

export interface Held extends Lease {
  name: string | null;
  /** One more lease of the same file. */
  again(): Held;
}

export interface Arrival {
  slot: Slot;
  sizeBytes: number;
  /** Makes the file at that place. */
  write(uri: string): Promise<unknown>;
}

/** The one owner of every cached byte. Changes take turns; a hit waits for none of them but a withdrawal. */
export class Cache implements CacheApi {
  readonly state;
  /** Rises with each withdrawal. What was asked for before one, and arrives after it, does not stay. */
  generation = 0;

  private readonly ledger;
  private readonly folder;
  private readonly inTurn = takeTurns();
  private readonly holders = new Holders();
  private readonly drafts: Draft[] = [];
  private readonly evicting = new Set<string>();
  private withdrawal: Promise<unknown> = Promise.resolve();

  constructor(private readonly base: Base) {
    this.ledger = new Ledger(base.db);
    this.folder = new CacheFolder(base.ports);
    this.state = this.ledger.usage;
  }

  get limitBytes(): number {
    return this.base.settings.state.getState().cacheLimitMB * BYTES_PER_MB;
  }

  async open(): Promise<void> {
    const { ports, settings, spawn, closing } = this.base;
    await this.ledger.load();
    spawn(this.trim());
    onAbort(
      closing,
      ports.clock.after(FIRST_CHECK_MS, () => spawn(this.reconcile())),
    );
    settings.state.subscribe(({ cacheLimitMB }, before) => {
      if (cacheLimitMB < before.cacheLimitMB) spawn(this.withdraw(sql`sizeBytes > ${this.limitBytes}`));
    });
  }

  /** Leases of those that are here, by key. */
  async find(slots: Slot[]): Promise<Map<string, Held>> {
    const keys = slots.map(({ key }) => key).filter((key) => !this.evicting.has(key));
    const found = new Map<string, Held>();
    await this.holding(keys, async () => {
      await this.withdrawal;
      const rows = await this.ledger.find(keys);
      const usable = rows.filter((row) => !row.leaving || row.sizeBytes > this.limitBytes);
      const whole = await Promise.all(usable.map((row) => this.folder.isWhole(row)));
      for (const row of usable.filter((_, index) => whole[index])) found.set(row.key, this.lease(row));
      if (whole.includes(false)) this.base.spawn(this.reconcile());
      this.base.spawn(this.ledger.touch([...found.keys()]));
    });
    return found;
  }

  async findOne(slot: Slot): Promise<Held | undefined> {
    return (await this.find([slot])).get(slot.key);
  }

  /** @param generation as it was when the file was asked for; null for one that must not outlast its lease. */
  async add(arrival: Arrival, generation: number | null): Promise<Held> {
    try {
      return await this.admit(arrival, generation);
    } catch (error) {
      if (!hasCode(error, "device_full") || !(await this.makeRoom(arrival.sizeBytes))) throw error;
      return this.admit(arrival, generation);
    }
  }

  addBytes(slot: Slot, bytes: Uint8Array, generation: number): Promise<Held> {
    const write = (uri: string) => this.base.ports.files.write(uri, bytes);
    return this.add({ slot, sizeBytes: bytes.length, write }, generation);
  }

  /** Those entries can no longer be found, and go as soon as nobody holds them. */
  async withdraw(which: Expression<SqlBool>): Promise<void> {
    this.generation++;
    const marked = this.inTurn(() => this.ledger.markLeaving(which));
    this.withdrawal = marked.catch(() => {});
    await marked;
    await this.trim();
  }

  async clear(): Promise<void> {
    await this.withdraw(sql`true`);
    await this.reconcile();
  }

  readonly reconcile = coalesce(async () => {
    const onDisk = await this.folder.tidy();
    for (const shard of this.state.getState().bytes > 0 ? SHARDS : onDisk) {
      if (this.base.closing.aborted) return;
      await this.inTurn(async () =>
        this.evict(await this.folder.compare(shard, await this.ledger.inShard(shard))),
      );
    }
    await this.trim();
  });

  private admit({ slot, sizeBytes, write }: Arrival, generation: number | null): Promise<Held> {
    return this.folder.withDraft(async (uri) => {
      await write(uri);
      return this.holding([slot.key], async () => {
        const stays = () => generation === this.generation && sizeBytes <= this.limitBytes;
        const draft = { uri, slot, sizeBytes, stays };
        this.drafts.push(draft);
        const held = this.lease((await this.takeInDrafts())(draft));
        await this.trim().catch(this.base.ports.report);
        return held;
      });
    });
  }

  private readonly takeInDrafts = coalesce(() => {
    const drafts = this.drafts.splice(0);
    return this.inTurn(() => takeIn(this.folder, this.ledger, drafts)).catch((error) => {
      // Files may have been placed that could not be recorded.
      this.base.spawn(this.reconcile());
      throw error;
    });
  });

  private readonly trim = coalesce(async () => {
    while (this.ledger.anyLeaving && (await this.inTurn(() => this.evictLeaving())));
    await this.shrinkTo(this.limitBytes);
  });

  private async makeRoom(sizeBytes: number): Promise<boolean> {
    const { bytes } = this.state.getState();
    if (sizeBytes > Math.min(bytes, this.limitBytes)) return false;
    await this.shrinkTo(Math.max(0, bytes - sizeBytes - SPARE_BYTES));
    return true;
  }

  private async shrinkTo(bytes: number): Promise<void> {
    while (this.state.getState().bytes > bytes && (await this.inTurn(() => this.evictOldest(bytes))));
  }

  /** Gives false when there is nothing more to be done. */
  private async evictLeaving(): Promise<boolean> {
    const rows = await this.ledger.oldest(1, this.holders.keys, EVICTED_AT_ONCE);
    await this.evict(rows.filter(({ key }) => !this.holders.has(key)));
    if (rows.length === 0) await this.ledger.recheckLeaving();
    return rows.length > 0;
  }

  /** Gives false when there is nothing more to be done. What is leaving pushes nothing out. */
  private async evictOldest(limitBytes: number): Promise<boolean> {
    let excess = this.state.getState().bytes - (await this.ledger.leavingBytes()) - limitBytes;
    if (excess <= 0) return false;
    const rows = await this.ledger.oldest(0, this.holders.keys, EVICTED_AT_ONCE);
    const evicted: CacheRow[] = [];
    for (const row of rows) {
      if (excess <= 0 || this.holders.has(row.key)) continue;
      evicted.push(row);
      excess -= row.sizeBytes;
    }
    await this.evict(evicted);
    return rows.length > 0;
  }

  /** Files go before their rows, so that a full device has room to record it. */
  private async evict(rows: CacheRow[]): Promise<void> {
    for (const { key } of rows) this.evicting.add(key);
    try {
      await forEachLimited(rows, FILES_AT_ONCE, ({ key }) => this.folder.remove(key));
      await this.ledger.remove(rows);
    } finally {
      this.evicting.clear();
    }
  }

  private async holding<T>(keys: string[], work: () => Promise<T>): Promise<T> {
    const releases = keys.map((key) => this.hold(key));
    try {
      return await work();
    } finally {
      for (const release of releases) release();
    }
  }

  private hold(key: string): () => void {
    return this.holders.hold(key, () => {
      const untidy = this.ledger.anyLeaving || this.state.getState().bytes > this.limitBytes;
      if (untidy && !this.base.closing.aborted) this.base.spawn(this.trim());
    });
  }

  private lease(slot: Slot): Held {
    return {
      uri: this.folder.uriOf(slot),
      name: slot.name,
      release: this.hold(slot.key),
      again: () => this.lease(slot),
    };
  }
}
