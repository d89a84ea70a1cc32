import { randomUUID } from "node:crypto";
import { mkdir, readdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { KeyValue } from "@homeward/engine";
import pLimit from "p-limit";
import { systemCode } from "./file-errors";

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return systemCode(error) !== "ESRCH";
  }
}

/** A command that is killed in a write leaves its draft, which may hold a key. */
async function removeAbandonedDrafts(folder: string): Promise<void> {
  for (const name of await readdir(folder)) {
    if (name.endsWith(".draft") && !isRunning(Number.parseInt(name, 10)))
      await rm(join(folder, name), { force: true });
  }
}

/** One owner-only file a key, replaced in one step, so that commands running at once lose none of each other's. */
export function folderKeyValue(folder: string): KeyValue {
  const inOrder = pLimit(1);
  // A folder that is absent or unreadable is reported by the first call that needs it.
  inOrder(removeAbandonedDrafts, folder).catch(() => {});
  const pathOf = (key: string) => join(folder, `${encodeURIComponent(key)}.value`);

  async function set(key: string, value: string): Promise<void> {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    const draft = join(folder, `${process.pid}-${randomUUID()}.draft`);
    try {
      await writeFile(draft, value, { mode: 0o600, flush: true });
      await rename(draft, pathOf(key));
    } finally {
      await rm(draft, { force: true });
    }
  }

  return {
    get: (key) =>
      inOrder(() => readFile(pathOf(key), "utf8")).catch((error) => {
        if (systemCode(error) === "ENOENT") return null;
        throw error;
      }),
    set: (key, value) => inOrder(set, key, value),
    remove: (key) => inOrder(() => rm(pathOf(key), { force: true })),
  };
}
