import { HomewardError, isWithin, nameKey } from "@homeward/protocol";
import type { Core } from "../core";

const LOCKED = "browse.lockedPaths";

/** Which folders are locked, as last heard, so that the answer holds offline and after a restart. */
export class Gates {
  locked: string[] = [];

  constructor(private readonly core: Core) {}

  async load(): Promise<void> {
    this.locked = (await this.core.facts.get<string[]>(LOCKED)) ?? [];
  }

  save(): Promise<void> {
    return this.core.facts.set(LOCKED, this.locked);
  }

  get unlocked(): string[] {
    return this.core.locks.state.getState().unlocked;
  }

  isOpen(folder: string): boolean {
    return this.unlocked.some((path) => nameKey(path) === nameKey(folder));
  }

  /** The innermost locked folder known to hold `path`, unlocked now or not. */
  around(path: string): string | null {
    const gates = [...this.locked, ...this.unlocked].filter((folder) => isWithin(path, folder));
    return gates.sort((a, b) => b.length - a.length)[0] ?? null;
  }

  /** The locked folder that hides `path` now. */
  hiding(path: string): string | null {
    return this.locked.find((folder) => isWithin(path, folder) && !this.isOpen(folder)) ?? null;
  }

  assertVisible(path: string): void {
    const lockedPath = this.hiding(path);
    if (lockedPath !== null)
      throw new HomewardError("folder_locked", "That folder is locked.", { lockedPath });
  }
}
