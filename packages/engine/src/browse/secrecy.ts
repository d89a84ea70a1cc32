import { sql } from "kysely";
import type { Core } from "../core";
import type { Cache } from "./cache/cache";
import type { Gates } from "./gates";

/** Set while the cache may hold something of a locked folder, so that a crash cannot leave it there. */
const EXPOSED = "browse.exposed";

/** A picture is asked for by hash alone, so the rule is by what is known to be in the open, not to be locked. */
const NOT_IN_THE_OPEN = sql<boolean>`
  NOT EXISTS (SELECT 1 FROM remoteParts WHERE sha256 = content)
  AND content NOT IN (SELECT value FROM listings, json_each(listings.hashes))`;

/** Keeps what is locked out of the cache. */
export class Secrecy {
  constructor(
    private readonly core: Core,
    private readonly gates: Gates,
    private readonly cache: Cache,
  ) {}

  async open(): Promise<void> {
    const { facts, locks, spawn } = this.core;
    if (await facts.get(EXPOSED)) spawn(this.sweep());
    locks.state.subscribe(({ unlocked }, before) => {
      if (before.unlocked.some((path) => !unlocked.includes(path))) spawn(this.sweep());
      else if (unlocked.length > 0) spawn(this.noteExposure());
    });
  }

  noteExposure(): Promise<void> {
    return this.core.facts.set(EXPOSED, true);
  }

  /** For when files have left a listing: they may have gone into a locked folder. An unlock sweeps when it ends. */
  async review(): Promise<void> {
    if (this.gates.locked.length === 0 || this.gates.unlocked.length > 0) return;
    await this.noteExposure();
    await this.sweep();
  }

  async sweep(): Promise<void> {
    await this.cache.withdraw(NOT_IN_THE_OPEN);
    await this.core.facts.set(EXPOSED, this.gates.unlocked.length > 0);
  }
}
