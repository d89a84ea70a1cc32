import {
  CompiledQuery,
  type DatabaseConnection,
  type Driver,
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  sql,
} from "kysely";
import { BROWSE_SCHEMA } from "../browse/tables";
import type { Database, Facts } from "../core";
import type { Sql, SqlValue } from "../ports";
import { CORE_SCHEMA } from "./core-schema";

/** One entry a format version. A released entry never changes. */
const MIGRATIONS = [[...CORE_SCHEMA, ...BROWSE_SCHEMA]];

/** Lends the one connection to one query or transaction at a time. */
function driverOver(port: Sql): Driver {
  const connection: DatabaseConnection = {
    executeQuery: async <Row>(query: CompiledQuery) => ({
      rows: (await port.execute(query.sql, query.parameters as SqlValue[])) as Row[],
    }),
    streamQuery() {
      throw new Error("Queries are not streamed.");
    },
  };
  const run = (statement: string) => async () =>
    void (await connection.executeQuery(CompiledQuery.raw(statement)));
  let free = Promise.resolve();
  let release = () => {};
  return {
    init: async () => {},
    destroy: async () => {},
    acquireConnection: () =>
      new Promise((lend) => {
        free = free.then(
          () =>
            new Promise((released) => {
              release = released;
              lend(connection);
            }),
        );
      }),
    releaseConnection: async () => release(),
    beginTransaction: run("BEGIN IMMEDIATE"),
    commitTransaction: run("COMMIT"),
    // On a full disk SQLite has rolled back already, and the error worth keeping is the first one.
    rollbackTransaction: () => run("ROLLBACK")().catch(() => {}),
  };
}

export async function openDatabase(port: Sql): Promise<Database> {
  const db: Database = new Kysely({
    dialect: {
      createDriver: () => driverOver(port),
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (kysely) => new SqliteIntrospector(kysely),
    },
  });
  await sql`PRAGMA foreign_keys = ON`.execute(db);
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(db);
  const version = rows[0]?.user_version ?? 0;
  if (version > MIGRATIONS.length)
    throw new Error("This data was written by a newer Homeward. Update the app.");
  if (version < MIGRATIONS.length) {
    await db.transaction().execute(async (transaction) => {
      for (const statement of MIGRATIONS.slice(version).flat()) await sql.raw(statement).execute(transaction);
      await sql.raw(`PRAGMA user_version = ${MIGRATIONS.length}`).execute(transaction);
    });
  }
  return db;
}

export function createFacts(database: Database): Facts {
  return {
    async get(key, db = database) {
      const row = await db.selectFrom("facts").select("value").where("key", "=", key).executeTakeFirst();
      return row ? JSON.parse(row.value) : null;
    },
    async set(key, value, db = database) {
      await db
        .replaceInto("facts")
        .values({ key, value: JSON.stringify(value) })
        .execute();
    },
  };
}
