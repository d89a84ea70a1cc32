import { HomewardError, UNLOCK_TTL_MS, visiblePathNames } from "@homeward/protocol";
import type { Catalog } from "../catalog/catalog";
import { type Entry, type FolderEntry, pathOf } from "../catalog/tables";
import { notFound } from "../drive/failures";
import { Recent } from "../lib/recent";
import { randomToken } from "../lib/tokens";
import type { Clock } from "../ports";
import type { Caller } from "../types";
import type { Lock } from "./folder-note";

const MAX_GRANTS = 4096;

interface Grant {
  deviceId: string;
  /** Of the lock that it opens, so that a new PIN voids it. */
  salt: string;
  expiresAt: number;
}

/**
 * The one gate between a device and the library's paths. A path is followed name by name, and the first locked
 * folder without a grant ends the walk, so that the answer is the same whatever lies behind it.
 */
export class Guard {
  private readonly grants = new Recent<string, Grant>(MAX_GRANTS);

  constructor(
    private readonly catalog: Catalog,
    private readonly clock: Clock,
  ) {}

  /** The entry at a path as a device spelt it. A locked folder itself is found: its parent lists it. */
  look(caller: Caller, path: string): Entry | undefined {
    let entry: Entry | undefined;
    for (const name of visiblePathNames(path)) {
      if (entry?.isFile) return undefined;
      const folder = entry ? pathOf(entry) : "";
      this.assertOpen(caller, folder);
      entry = this.catalog.child(folder, name);
      if (!entry) return undefined;
    }
    return entry;
  }

  find(caller: Caller, path: string): Entry {
    if (path === "")
      throw new HomewardError("invalid_path", "This needs a file or folder inside the library.");
    const entry = this.look(caller, path);
    if (!entry) throw notFound();
    return entry;
  }

  findFolder(caller: Caller, path: string): FolderEntry {
    const entry = this.find(caller, path);
    if (entry.isFile) throw new HomewardError("invalid_path", "That is a file, not a folder.");
    return entry;
  }

  /** The spelling on disk of a folder whose contents the caller may see. */
  enter(caller: Caller, path: string): string {
    const folder = path === "" ? "" : pathOf(this.findFolder(caller, path));
    this.assertOpen(caller, folder);
    return folder;
  }

  /** `folder` is spelt as on disk, here and below. A null caller has no grants. */
  sees(caller: Caller | null, folder: string): boolean {
    return this.barrier(caller, folder) === undefined;
  }

  assertOpen(caller: Caller, folder: string): void {
    const lockedPath = this.barrier(caller, folder);
    if (lockedPath !== undefined)
      throw new HomewardError("folder_locked", "That folder is locked.", { lockedPath });
  }

  /** Moving or deleting a folder needs every lock inside it. */
  assertOpenThroughout(caller: Caller, entry: Entry): void {
    for (const path of this.catalog.lockedWithin(pathOf(entry))) this.assertOpen(caller, path);
  }

  grant({ deviceId }: Caller, { salt }: Lock): string {
    const token = randomToken();
    this.grants.set(token, { deviceId, salt, expiresAt: this.clock.now() + UNLOCK_TTL_MS });
    return token;
  }

  endGrant({ deviceId }: Caller, token: string): void {
    if (this.grants.get(token)?.deviceId === deviceId) this.grants.delete(token);
  }

  forgetDevice(deviceId: string): void {
    for (const [token, grant] of this.grants) if (grant.deviceId === deviceId) this.grants.delete(token);
  }

  private barrier(caller: Caller | null, folder: string): string | undefined {
    return this.catalog.locksOver(folder).find(({ lock }) => !caller || !this.useGrant(caller, lock))?.path;
  }

  private useGrant(caller: Caller, lock: Lock): boolean {
    const now = this.clock.now();
    const grant = caller.grants
      .map((token) => this.grants.get(token))
      .find((held) => held?.deviceId === caller.deviceId && held.salt === lock.salt && held.expiresAt > now);
    if (grant) grant.expiresAt = now + UNLOCK_TTL_MS;
    return grant !== undefined;
  }
}
