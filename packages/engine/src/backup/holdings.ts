import { type BlobState, MAX_LOOKUP_HASHES, type ServerStatus } from "@homeward/protocol";
import { sql } from "kysely";
import type { Runtime } from "../base";
import type { ServerClient } from "../client/server-client";
import type { Link } from "../core";
import { among } from "../database/bulk";
import { indexed } from "../database/core-schema";
import { isChunked } from "../transfers/jobs";

const POSITION = "holdings.position";
/** How long "absent" is believed without asking again. Another phone may send the same photo meanwhile. */
const FRESH_MS = 10_000;

/** How far into the computer's record of changes this device has read. */
interface Position {
  epoch: string;
  cursor: number;
}

export type Answer = [sha256: string, state: BlobState | null];

/** What the computer last said of each part's content, kept true as the library changes. */
export class Holdings {
  /** Called when something may need sending, or no longer does. */
  onChange = () => {};
  /** Rises whenever knowledge is voided. An answer that was asked for before then may be stale. */
  private voidings = 0;
  /** When each was found absent, oldest first. */
  private readonly justAbsent = new Map<string, number>();

  constructor(
    private readonly runtime: Runtime,
    link: Link,
  ) {
    link.onStatus((status, client) => this.follow(status, client));
    link.onForget(() => this.voidAll(null));
  }

  /** Call before asking the computer, and give the answers to the function that it returns. */
  expectAnswers(): (answers: Answer[]) => Promise<void> {
    const { voidings } = this;
    return async (answers) => {
      for (const state of new Set(answers.map(([, state]) => state))) {
        const hashes = answers.filter((answer) => answer[1] === state).map(([sha256]) => sha256);
        await this.runtime.db
          .updateTable("parts")
          .set({ holding: voidings === this.voidings ? state : null })
          .where("sha256", "in", among(hashes))
          .execute();
      }
      if (answers.length > 0) this.changed();
    };
  }

  async askAboutUnknown(client: ServerClient, signal: AbortSignal): Promise<void> {
    for (;;) {
      const unknown = await this.runtime.db
        .selectFrom("parts")
        .select(["assetId", "key", "sha256", "sizeBytes"])
        .where(indexed("notHeld"))
        .where("holding", "is", null)
        .limit(MAX_LOOKUP_HASHES)
        .execute();
      if (unknown.length === 0) return;
      const hashes = unknown.map((part) => part.sha256);
      const record = this.expectAnswers();
      const { states } = await client.call("lookUp", { hashes }, { signal });
      await record(hashes.map((sha256, index) => [sha256, states[index] ?? "absent"]));
      this.noteAbsent(hashes.filter((_, index) => states[index] === "absent"));
      // Hashing left the system's copy of a large part in place for an upload, which is not needed after all.
      const unneeded = unknown.filter((part, index) => isChunked(part) && states[index] !== "absent");
      for (const { assetId, key } of unneeded) await this.runtime.ports.photos.releasePart(assetId, key);
      // What was hashed meanwhile has its own turn, so that these are queued now.
      if (unknown.length < MAX_LOOKUP_HASHES) return;
    }
  }

  wasJustAbsent(sha256: string): boolean {
    const age = this.runtime.ports.clock.now() - (this.justAbsent.get(sha256) ?? -Infinity);
    return this.justAbsent.delete(sha256) && Math.abs(age) < FRESH_MS;
  }

  private noteAbsent(hashes: string[]): void {
    const now = this.runtime.ports.clock.now();
    for (const [sha256, at] of this.justAbsent) {
      if (now - at < FRESH_MS) break;
      this.justAbsent.delete(sha256);
    }
    for (const sha256 of hashes) this.justAbsent.set(sha256, now);
  }

  private changed(): void {
    this.runtime.changed("media", "backup");
    this.onChange();
  }

  private async voidAll(position: Position | null): Promise<void> {
    this.voidings++;
    await this.runtime.db
      .updateTable("parts")
      .set({ holding: null })
      .where("holding", "is not", null)
      .execute();
    await this.runtime.facts.set(POSITION, position);
    this.changed();
  }

  private async follow({ epoch, cursor, blobCursor }: ServerStatus, client: ServerClient): Promise<void> {
    const { db, facts } = this.runtime;
    const known = await facts.get<Position>(POSITION);
    // A counter that has gone back is a library restored from an older copy.
    if (known?.epoch !== epoch || known.cursor > cursor) return this.voidAll({ epoch, cursor });
    if (blobCursor <= known.cursor && known.cursor < cursor) return facts.set(POSITION, { epoch, cursor });

    for (let since = known.cursor, more = since < cursor; more; ) {
      const page = await client.call("blobChanges", { since });
      if (page.epoch !== epoch) return this.voidAll(null);
      if (page.prefixes.length > 0) {
        this.voidings++;
        const doubted = sql<string>`(SELECT sha256 FROM json_each(${JSON.stringify(page.prefixes)})
          JOIN parts ON sha256 >= value AND sha256 < value || 'g')`;
        await db.updateTable("parts").set({ holding: null }).where("sha256", "in", doubted).execute();
        this.changed();
      }
      ({ cursor: since, more } = page);
      // With no more changes to tell, the record has been read at least as far as the status said.
      await facts.set(POSITION, { epoch, cursor: more ? since : Math.max(since, cursor) });
    }
  }
}
