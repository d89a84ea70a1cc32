import { isWithin, nameKey } from "@homeward/protocol";
import { createStore } from "zustand/vanilla";
import type { LocksApi } from "../api";
import type { Base } from "../core";
import type { Connection } from "./connection";

const LOCKED_PATHS = "locks.lockedPaths";

export interface Locks extends LocksApi {
  /** Whether that path lies in a locked folder that is not unlocked now. */
  hides(path: string): boolean;
  /** Gives back the grants that were kept for transfers which have ended since. */
  releaseUnneeded(): Promise<void>;
}

/** Grants live in memory alone, so an unlock dies with the app. */
export async function createLocks({ db, facts, changed }: Base, connection: Connection): Promise<Locks> {
  const open = new Map<string, { path: string; grant: string }>();
  /** Of folders that the user has left while transfers in them go on. Only transfers send these. */
  let lingering: { path: string; grant: string }[] = [];
  let lockedPaths = (await facts.get<string[]>(LOCKED_PATHS)) ?? [];
  const state = createStore(() => ({ unlocked: [] as string[] }));

  function publish() {
    state.setState({ unlocked: [...open.values()].map(({ path }) => path) });
    changed("transfers");
  }

  async function rememberLocked(paths: string[]) {
    if (paths.join("\0") === lockedPaths.join("\0")) return;
    lockedPaths = paths;
    changed("transfers");
    await facts.set(LOCKED_PATHS, paths);
  }

  async function releaseUnneeded() {
    if (lingering.length === 0) return;
    const jobs = await db
      .selectFrom("jobs")
      .select(["direction", "sourcePath", "destPath"])
      .where("state", "=", "queued")
      .where("purpose", "!=", "backup")
      .execute();
    const paths = jobs.map((job) => (job.direction === "up" ? job.destPath : job.sourcePath));
    const unneeded = lingering.filter((unlock) => !paths.some((path) => isWithin(path, unlock.path)));
    lingering = lingering.filter((unlock) => !unneeded.includes(unlock));
    // A grant that cannot be given back now runs out on the computer.
    await Promise.allSettled(
      unneeded.map(({ grant }) => connection.clientNow("browse")?.call("endUnlock", { grant })),
    );
  }

  connection.unlocks = {
    grants: (lane) => [...open.values(), ...(lane === "bulk" ? lingering : [])].map(({ grant }) => grant),
    refused(lockedPath, grantsSent) {
      // A request that set out before the unlock says nothing of it.
      const unlock = open.get(nameKey(lockedPath));
      if (!unlock || !grantsSent.includes(unlock.grant)) return;
      open.delete(nameKey(lockedPath));
      publish();
    },
  };
  connection.onStatus((status) => rememberLocked(status.lockedPaths));
  connection.onForget(async () => {
    open.clear();
    lingering = [];
    publish();
    await rememberLocked([]);
  });

  return {
    state,
    releaseUnneeded,
    hides: (path) => lockedPaths.some((locked) => isWithin(path, locked) && !open.has(nameKey(locked))),
    async unlock(path, pin) {
      const { grant } = await (await connection.client()).call("unlock", { path, pin });
      open.set(nameKey(path), { path, grant });
      publish();
    },
    async relock(keepPath) {
      const left = [...open].filter(([, { path }]) => keepPath === undefined || !isWithin(keepPath, path));
      if (left.length === 0) return;
      for (const [key, unlock] of left) {
        open.delete(key);
        lingering.push(unlock);
      }
      publish();
      await releaseUnneeded();
    },
    async setPin(path, pin, currentPin) {
      await (await connection.client()).call("setPin", { path, pin, currentPin });
      open.delete(nameKey(path));
      await connection.refresh();
      publish();
      changed("files");
    },
  };
}
