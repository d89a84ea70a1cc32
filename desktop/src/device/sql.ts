import type { Sql } from "@homeward/engine";
import Database, { type Statement } from "better-sqlite3";

const MOST_STATEMENTS = 256;

export interface NodeSql extends Sql {
  close(): void;
}

/**
 * Opens or makes a database, or `:memory:`, and holds it alone until `close` or the end of the process.
 * Throws `SQLITE_BUSY` while it is open elsewhere.
 */
export function openSql(path: string): NodeSql {
  const database = new Database(path, { timeout: 0 });
  try {
    database.pragma("locking_mode = EXCLUSIVE");
    database.pragma("journal_mode = WAL");
    database.pragma("synchronous = NORMAL");
    // A checkpoint waits for the disk twice, on the thread that also feeds the link.
    database.pragma("wal_autocheckpoint = 8000");
    database.exec("BEGIN EXCLUSIVE; COMMIT");
  } catch (error) {
    database.close();
    throw error;
  }

  const statements = new Map<string, Statement>();
  return {
    async execute(text, parameters) {
      let statement = statements.get(text);
      if (!statement) {
        if (statements.size >= MOST_STATEMENTS) statements.clear();
        statement = database.prepare(text);
        // A pragma acts when it is prepared.
        if (!/^\s*pragma/i.test(text)) statements.set(text, statement);
      }
      if (statement.reader) return statement.all(parameters);
      statement.run(parameters);
      return [];
    },
    close: () => void database.close(),
  };
}
