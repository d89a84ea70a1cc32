import Sqlite from "better-sqlite3";
import { workerHashing } from "../hashing/worker-hashing";
import type { LibraryPorts } from ".";
import { systemClock } from "./clock";
import { lockInstance } from "./lock";
import { nodeDisk } from "./node-disk";
import { nodeWatch } from "./node-watch";

function openDatabase(path: string): Sqlite.Database {
  const database = new Sqlite(path);
  try {
    // Exclusive locking spares the log its shared memory, which network shares lack.
    database.pragma("locking_mode = EXCLUSIVE");
    database.pragma("journal_mode = WAL");
    database.pragma("synchronous = FULL");
    database.pragma("fullfsync = ON");
    database.pragma("wal_autocheckpoint = 4000");
    database.pragma("temp_store = MEMORY");
    database.pragma("cache_size = -8000");
    return database;
  } catch (error) {
    database.close();
    throw error;
  }
}

export function nodePorts(): LibraryPorts {
  return {
    disk: nodeDisk,
    clock: systemClock,
    hashing: workerHashing(),
    openDatabase,
    lockInstance,
    watch: nodeWatch,
  };
}
