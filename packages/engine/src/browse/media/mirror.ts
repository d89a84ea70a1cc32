import {
  captureDay,
  captureInstant,
  type MediaPage,
  parentPath,
  type ServerStatus,
} from "@homeward/protocol";
import { sql } from "kysely";
import type { Core, Database } from "../../core";
import { among, insertRows } from "../../database/bulk";
import { coalesce } from "../../lib/async";
import { createErrand } from "../errand";
import type { Gates } from "../gates";
import { folderKeyOf, inFolder } from "../keys";
import type { Secrecy } from "../secrecy";
import type { RemoteMediaRow } from "../tables";
import { askAboutHeld, hideUnlisted, settleTiles } from "./tiles";

const POSITION = "media.position";
/** Small enough for a phone to parse between two frames, or nearly. */
const PAGE_ITEMS = 1000;

interface Position {
  epoch: string | null;
  cursor: number;
  /** `freshMedia` while a new epoch is being listed behind the grid of the last. */
  table: "remoteMedia" | "freshMedia";
}
const START: Position = { epoch: null, cursor: 0, table: "remoteMedia" };

/** This device's copy of the computer's media listing. */
export class Mirror {
  private position = START;
  /** The status that the copy is known to have caught up with. */
  private seen: string | null = null;

  constructor(
    private readonly core: Core,
    private readonly gates: Gates,
    private readonly secrecy: Secrecy,
  ) {}

  async open(): Promise<void> {
    this.position = (await this.core.facts.get<Position>(POSITION)) ?? START;
    const catchUpSoon = createErrand(this.core, () => this.catchUp().then(() => 0));
    this.core.link.status.subscribe(({ current }) => {
      if (!current || this.core.options.mirrorsMedia === false) return;
      if (stampOf(current) === this.seen) this.core.spawn(this.settle());
      else catchUpSoon();
    });
  }

  /** Brings this device's own tiles up to date, which may call for a listing. It does not wait for that. */
  async settle(): Promise<void> {
    const { db, link, spawn } = this.core;
    if ((await settleTiles(db)) && link.state.getState().status === "online") spawn(this.catchUp());
  }

  readonly catchUp = coalesce(async () => {
    const { db, link, options, closing, changed } = this.core;
    if (options.mirrorsMedia === false || closing.aborted) return;
    const client = await link.client();
    const status = link.status.getState().current;
    await askAboutHeld(db);
    let lostAny = false;
    for (let more = true; more; ) {
      const from = this.position;
      const page = await client.call(
        "listMedia",
        { since: from.cursor, limit: PAGE_ITEMS },
        { signal: closing },
      );
      if (this.namesLocked(page)) {
        // The page is from before a lock, or the status from before its end. The next status settles which.
        this.seen = null;
        return;
      }
      const outcome = await this.apply(from, page);
      lostAny ||= outcome === "lost";
      more = page.more || outcome === "void";
    }
    if (await hideUnlisted(db)) changed("media");
    if (lostAny) await this.secrecy.review();
    this.seen = status && stampOf(status);
  });

  /** The feed is read again from the status that told of the locks, in case one has ended since. */
  async dropLocked(folders: string[], status: ServerStatus): Promise<void> {
    const cursor = Math.min(this.position.cursor, status.cursor);
    await this.move({ ...this.position, cursor }, async (db) => {
      for (const folder of folders) {
        await db.deleteFrom("remoteMedia").where(inFolder(folder)).execute();
        await db.deleteFrom("freshMedia").where(inFolder(folder)).execute();
      }
    });
  }

  async forget(): Promise<void> {
    await this.move({ ...START }, async (db) => {
      await db.deleteFrom("remoteMedia").execute();
      await db.deleteFrom("freshMedia").execute();
      await db.deleteFrom("assetTiles").execute();
      await sql`REPLACE INTO staleTiles SELECT id FROM assets`.execute(db);
    });
  }

  private namesLocked({ items }: MediaPage): boolean {
    const gates = this.gates.locked.map(folderKeyOf);
    if (gates.length === 0) return false;
    const folders = [...new Set(items.map(({ path }) => parentPath(path)))].map(folderKeyOf);
    return folders.some((folder) => gates.some((gate) => folder.startsWith(gate)));
  }

  /** `void`: the page answers a position that no longer counts. `lost`: items have left the grid. */
  private async apply(from: Position, page: MediaPage): Promise<"void" | "lost" | "applied"> {
    if (from !== this.position) return "void";
    if (from.epoch !== null && from.epoch !== page.epoch) {
      await this.move({ epoch: page.epoch, cursor: 0, table: "freshMedia" }, (db) =>
        db.deleteFrom("freshMedia").execute(),
      );
      return "void";
    }
    const replaces = from.table === "freshMedia" && !page.more;
    const next: Position = {
      epoch: page.epoch,
      cursor: page.cursor,
      table: replaces ? "remoteMedia" : from.table,
    };
    const ids = [...page.removed, ...page.items.map(({ id }) => id)];
    if (ids.length === 0 && !replaces && from.epoch === page.epoch) {
      // Not worth a write: after a restart the same empty stretch is read again.
      this.position = next;
      return "applied";
    }
    await this.move(next, async (db) => {
      await db.deleteFrom(from.table).where("id", "in", among(ids)).execute();
      await insertRows(db, from.table, rowsOf(page));
      if (!replaces) return;
      await db.deleteFrom("remoteMedia").execute();
      await sql`INSERT INTO remoteMedia SELECT * FROM freshMedia`.execute(db);
      await db.deleteFrom("freshMedia").execute();
    });
    return replaces || page.removed.length > 0 ? "lost" : "applied";
  }

  /** The position changes at once, so that a page on its way is seen to be void. */
  private async move(next: Position, write: (db: Database) => Promise<unknown>): Promise<void> {
    const { db, facts, changed } = this.core;
    this.position = next;
    this.seen = null;
    try {
      await db.transaction().execute(async (transaction) => {
        await write(transaction);
        await facts.set(POSITION, next, transaction);
      });
    } catch (error) {
      this.position = (await facts.get<Position>(POSITION)) ?? START;
      throw error;
    }
    changed("media");
  }
}

export const stampOf = ({ epoch, cursor }: ServerStatus) => `${epoch}:${cursor}`;

function rowsOf({ items }: MediaPage): RemoteMediaRow[] {
  const keys = new Map<string, string>();
  return items.map((item) => {
    const folder = parentPath(item.path);
    const folderKey = keys.get(folder) ?? folderKeyOf(folder);
    keys.set(folder, folderKey);
    const { id, takenAt } = item;
    return {
      id,
      day: captureDay(takenAt),
      instant: captureInstant(takenAt),
      folderKey,
      item: JSON.stringify(item),
    };
  });
}
