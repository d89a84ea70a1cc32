import { dirname } from "node:path";
import Sqlite from "better-sqlite3";
import { systemCode } from "../lib/system-errors";

/** SQLite's file lock is the system's own on all three systems, so it ends with the process. */
export function lockInstance(path: string): () => void {
  const lock = new Sqlite(path, { timeout: 0 });
  try {
    lock.pragma("journal_mode = MEMORY");
    lock.exec("BEGIN EXCLUSIVE");
  } catch (error) {
    lock.close();
    if (systemCode(error) !== "SQLITE_BUSY") throw error;
    throw new Error(`Another Homeward is already using the library in ${dirname(dirname(path))}.`);
  }
  return () => lock.close();
}
