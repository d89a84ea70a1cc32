import type { Engine } from "@homeward/engine";
import { HomewardError, hasCode, Pin, type RemoteEntry, visiblePathNames } from "@homeward/protocol";
import pLimit from "p-limit";
import { countOf } from "../format";
import { warn } from "../output";
import { ask } from "../prompts";
import { connect, obstacle, withEngine } from "./session";

/** A library path as people type it: `/Photos/`, `./Photos` and `Photos` are the same, and `.` or `/` is the root. */
export function libraryPath(typed: string): string {
  const names = typed
    .split(process.platform === "win32" ? /[/\\]/ : "/")
    .filter((name) => name !== "" && name !== ".");
  return visiblePathNames(names.join("/")).join("/");
}

export const shownPath = (path: string) => `/${path}`;

/** The computer's files, asking for the PIN of a locked folder when one is met. */
export class Remote {
  private readonly oneAtATime = pLimit(1);
  /** By locked folder, so that each PIN is asked for once. */
  private readonly unlocks = new Map<string, Promise<void>>();

  /** @param signal ends a question that is waiting for its answer. */
  constructor(
    private readonly engine: Engine,
    private readonly signal?: AbortSignal,
  ) {}

  async unlocking<T>(call: () => Promise<T>): Promise<T> {
    const tried = new Set<string>();
    for (;;) {
      try {
        return await call();
      } catch (error) {
        const path = hasCode(error, "folder_locked") ? error.details.lockedPath : undefined;
        if (path === undefined || tried.has(path)) throw error;
        tried.add(path);
        if (!this.unlocks.has(path))
          this.unlocks.set(
            path,
            this.oneAtATime(() => this.unlock(path)),
          );
        await this.unlocks.get(path);
      }
    }
  }

  find(path: string): Promise<RemoteEntry | null> {
    return this.unlocking(() => this.engine.files.entry(path));
  }

  async entry(path: string): Promise<RemoteEntry> {
    const entry = await this.find(path);
    if (!entry) throw new HomewardError("not_found", `There is no ${shownPath(path)} in the library.`);
    return entry;
  }

  async *pages(folder: string): AsyncGenerator<RemoteEntry[]> {
    let after: string | undefined;
    do {
      const page = await this.unlocking(() => this.engine.files.list(folder, after));
      if (page.fromCache) throw obstacle("unreachable", this.engine.trust.state.getState());
      yield page.entries;
      after = page.next ?? undefined;
    } while (after);
  }

  async list(folder: string): Promise<RemoteEntry[]> {
    const entries: RemoteEntry[] = [];
    for await (const page of this.pages(folder)) entries.push(...page);
    return entries;
  }

  private async unlock(path: string): Promise<void> {
    const folder = shownPath(path);
    let refusal = new HomewardError("folder_locked", `${folder} is locked, and no PIN was given.`);
    for (;;) {
      const pin = await ask(`PIN for ${folder}:`, { secret: true, signal: this.signal });
      if (!pin) throw refusal;
      if (!Pin.safeParse(pin).success) {
        warn("A PIN is exactly 4 digits.");
        continue;
      }
      try {
        return await this.engine.locks.unlock(path, pin);
      } catch (error) {
        if (hasCode(error, "too_many_pins")) {
          const minutes = countOf(Math.ceil((error.details.retryAfterMs ?? 0) / 60_000), "minute");
          throw new HomewardError(error.code, `Too many wrong PINs for ${folder}. Try again in ${minutes}.`);
        }
        if (!hasCode(error, "wrong_pin")) throw error;
        warn(`Wrong PIN. ${countOf(error.details.attemptsLeft ?? 0, "attempt")} left.`);
        refusal = new HomewardError("wrong_pin", `${folder} stays locked: the PIN was wrong.`);
      }
    }
  }
}

/** Runs `work` once the computer has answered. */
export function withRemote(work: (remote: Remote, engine: Engine) => Promise<void>): Promise<void> {
  return withEngine(async (engine) => {
    await connect(engine);
    await work(new Remote(engine), engine);
  });
}
