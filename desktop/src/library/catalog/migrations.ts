import type { Database } from "better-sqlite3";
import { type Compilable, sql } from "kysely";
import { randomToken } from "../lib/tokens";
import { builder } from "./builder";

const { schema } = builder;

const index = (name: string, table: string, ...columns: string[]) =>
  schema.createIndex(name).on(table).columns(columns);
const whereSet = (name: string, table: string, columns: string[], column: string) =>
  index(name, table, ...columns).where(sql.ref(column), "is not", null);
const tally = (event: string, when: string, change: string): Compilable => ({
  compile: () =>
    sql
      .raw(
        `create trigger tally_${event} after ${event} on entries when ${when} begin update state set ${change}; end`,
      )
      .compile(builder),
});

/** Append only. The index's version is the number of these that it has had. */
const MIGRATIONS: (() => Compilable[])[] = [
  () => [
    schema
      .createTable("entries")
      .addColumn("id", "integer", (column) => column.primaryKey().autoIncrement())
      .addColumn("folder", "text", (column) => column.notNull())
      .addColumn("name", "text", (column) => column.notNull())
      .addColumn("nameKey", "text", (column) => column.notNull())
      .addColumn("isFile", "integer", (column) => column.notNull())
      .addColumn("size", "integer", (column) => column.notNull())
      .addColumn("mtimeMs", "real", (column) => column.notNull())
      .addColumn("inode", "real", (column) => column.notNull())
      .addColumn("sha256", "text")
      .addColumn("intendedSha256", "text")
      .addColumn("stemKey", "text")
      .addColumn("facts", "text")
      .addColumn("color", "text")
      .addColumn("lock", "text"),
    index("entries_by_name", "entries", "folder", "isFile", "nameKey", "name").unique(),
    index("entries_by_inode", "entries", "inode", "size"),
    whereSet("entries_by_content", "entries", ["sha256"], "sha256"),
    whereSet("entries_by_stem", "entries", ["folder", "stemKey"], "stemKey"),
    whereSet("entries_damaged", "entries", ["intendedSha256"], "intendedSha256"),
    whereSet("entries_locked", "entries", ["lock"], "lock"),
    schema
      .createTable("media")
      .addColumn("id", "integer", (column) => column.primaryKey())
      .addColumn("seq", "integer", (column) => column.notNull().unique())
      .addColumn("folder", "text")
      .addColumn("stemKey", "text")
      .addColumn("item", "text"),
    whereSet("media_by_stem", "media", ["folder", "stemKey"], "stemKey"),
    schema
      .createTable("blobChanges")
      .addColumn("prefix", "text", (column) => column.primaryKey())
      .addColumn("seq", "integer", (column) => column.notNull().unique()),
    schema
      .createTable("state")
      .addColumn("epoch", "text", (column) => column.notNull())
      .addColumn("cursor", "integer", (column) => column.notNull())
      .addColumn("files", "integer", (column) => column.notNull())
      .addColumn("bytes", "integer", (column) => column.notNull())
      .addColumn("complete", "integer", (column) => column.notNull()),
    builder.insertInto("state").values({ epoch: randomToken(), cursor: 0, files: 0, bytes: 0, complete: 0 }),
    tally("insert", "new.isFile", "files = files + 1, bytes = bytes + new.size"),
    tally("delete", "old.isFile", "files = files - 1, bytes = bytes - old.size"),
    tally("update", "new.size <> old.size", "bytes = bytes + new.size - old.size"),
  ],
];

export function migrate(database: Database): void {
  const version = Number(database.pragma("user_version", { simple: true }));
  if (version > MIGRATIONS.length) {
    throw new RangeError("The library's index was made by a newer Homeward. Update this one.");
  }
  if (version === MIGRATIONS.length) return;
  database.transaction(() => {
    for (const step of MIGRATIONS.slice(version).flatMap((migration) => migration())) {
      const query = step.compile();
      database.prepare(query.sql).run(query.parameters);
    }
    database.pragma(`user_version = ${MIGRATIONS.length}`);
  })();
}
