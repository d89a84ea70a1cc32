import { randomBytes } from "node:crypto";
import type { Clock } from "@homeward/engine";
import {
  HomewardError,
  PIN_ATTEMPTS,
  PIN_LOCKOUT_MS,
  pathNames,
  type Sealer,
  UNLOCK_TTL_MS,
} from "@homeward/protocol";
import type { Entry, MemoryLibrary } from "./library";

/** The paired device behind a request. */
export interface Caller {
  deviceId: string;
  sealer: Sealer;
  grants: string[];
}

export class Locks {
  readonly #grants = new Map<string, { deviceId: string; lock: Entry["lock"]; usedAt: number }>();

  constructor(
    private readonly library: MemoryLibrary,
    private readonly clock: Clock,
  ) {}

  /** The locked folders that `path` is or lies in, outermost first. */
  over(path: string): Entry[] {
    const names = pathNames(path);
    return names.flatMap((_, index) => {
      const folder = this.library.find(names.slice(0, index + 1).join("/"));
      return folder?.lock ? [folder] : [];
    });
  }

  outermost(): string[] {
    const locked = this.library.entries.filter((entry) => entry.lock && this.over(entry.path).length === 1);
    return locked.map(({ path }) => path);
  }

  isOpen(caller: Caller, path: string): boolean {
    return this.over(path).every((folder) => this.#useGrant(caller, folder));
  }

  assertOpen(caller: Caller, path: string): void {
    const closed = this.over(path).find((folder) => !this.#useGrant(caller, folder));
    if (closed)
      throw new HomewardError("folder_locked", "That folder is locked.", { lockedPath: closed.path });
  }

  /** A copy of that content which the caller may see. */
  readable(caller: Caller, sha256: string): Entry | undefined {
    return this.library.copiesOf(sha256).find(({ path }) => this.isOpen(caller, path));
  }

  checkPin({ lock }: Entry, pin: string | undefined): void {
    if (!lock) return;
    const now = this.clock.now();
    if (lock.lockedUntil <= now) {
      lock.failures = pin === lock.pin ? 0 : lock.failures + 1;
      if (lock.failures === 0) return;
      const attemptsLeft = PIN_ATTEMPTS - lock.failures;
      if (attemptsLeft > 0) throw new HomewardError("wrong_pin", "That is not the PIN.", { attemptsLeft });
      Object.assign(lock, { failures: 0, lockedUntil: now + PIN_LOCKOUT_MS });
    }
    throw new HomewardError("too_many_pins", "Too many wrong PINs.", {
      lockedUntil: new Date(lock.lockedUntil).toISOString(),
      retryAfterMs: lock.lockedUntil - now,
    });
  }

  grant({ deviceId }: Caller, { lock }: Entry): string {
    const grant = randomBytes(16).toString("hex");
    this.#grants.set(grant, { deviceId, lock, usedAt: this.clock.now() });
    return grant;
  }

  end(grant: string): void {
    this.#grants.delete(grant);
  }

  #useGrant({ deviceId, grants }: Caller, { lock }: Entry): boolean {
    const now = this.clock.now();
    const held = grants
      .map((grant) => this.#grants.get(grant))
      .find(
        (grant) => grant?.deviceId === deviceId && grant.lock === lock && now - grant.usedAt < UNLOCK_TTL_MS,
      );
    if (held) held.usedAt = now;
    return held !== undefined;
  }
}
