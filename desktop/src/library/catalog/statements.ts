import type { Database } from "better-sqlite3";
import { type Compilable, type RawBuilder, sql } from "kysely";
import { builder } from "./builder";
import type { Entry, EntryValues, FileEntry, FolderEntry, MediaRow, State, Tables } from "./tables";

export interface Group {
  folder: string;
  stemKey: string;
}
export type PageStart = Pick<EntryValues, "isFile" | "nameKey" | "name">;
type Feed = { since: number; limit: number };

/** A named parameter, bound when the statement runs. */
const arg = <T = string>(name: string) => sql.raw<T>(`@${name}`);
const argsFor = <Name extends string>(...names: Name[]) =>
  Object.fromEntries(names.map((name) => [name, arg(name)])) as Record<Name, RawBuilder<never>>;

const entries = builder.selectFrom("entries");
const rows = entries.selectAll();
const inFolder = rows.where("folder", "=", arg("folder"));
const named = (isFile: 0 | 1) =>
  inFolder.where("isFile", "=", sql.lit(isFile)).where("nameKey", "=", arg("nameKey"));
// "0" is the character after "/", so this is a range of the index.
const below = sql<boolean>`(folder = @path or (folder >= @path || '/' and folder < @path || '0'))`;
const byId = sql<boolean>`id = @id`;
const limit = arg<number>("limit");
const CONTENT = ["size", "mtimeMs", "inode", "sha256", "intendedSha256", "facts", "color", "lock"] as const;
const PLACE = ["folder", "name", "nameKey", "stemKey"] as const;

/** Every query of the index, compiled once. */
export function prepareStatements(database: Database) {
  const prepare = <Args extends object, Row = unknown>(query: Compilable) =>
    database.prepare<[Args], Row>(query.compile().sql);
  type None = Record<string, never>;

  return {
    state: prepare<None, State>(builder.selectFrom("state").selectAll()),
    setCursor: prepare<{ cursor: number }>(builder.updateTable("state").set(argsFor("cursor"))),
    setComplete: prepare<None>(builder.updateTable("state").set({ complete: sql.lit(1) })),

    byId: prepare<{ id: number }, Entry>(rows.where(byId)),
    named: prepare<{ folder: string; nameKey: string }, Entry>(named(0).unionAll(named(1))),
    children: prepare<{ folder: string }, Entry>(inFolder),
    page: prepare<PageStart & { folder: string; limit: number }, Entry>(
      inFolder
        .where(sql<boolean>`(isFile, nameKey, name) > (@isFile, @nameKey, @name)`)
        .orderBy("isFile")
        .orderBy("nameKey")
        .orderBy("name")
        .limit(limit),
    ),
    search: prepare<{ text: string }, Entry>(rows.where(sql<boolean>`instr(nameKey, @text) > 0`)),
    group: prepare<Group, FileEntry>(inFolder.where("stemKey", "=", arg("stemKey"))),
    copies: prepare<{ sha256: string }, FileEntry>(rows.where("sha256", "=", arg("sha256"))),
    damaged: prepare<{ sha256: string }, FileEntry>(rows.where("intendedSha256", "=", arg("sha256"))),
    sameFile: prepare<Pick<FileEntry, "inode" | "size" | "mtimeMs" | "nameKey">, FileEntry>(
      rows.where(
        sql<boolean>`inode = @inode and size = @size and mtimeMs = @mtimeMs and nameKey = @nameKey and isFile`,
      ),
    ),
    filesAfter: prepare<{ id: number; limit: number }, FileEntry>(
      rows.where(sql<boolean>`id > @id and isFile`).orderBy("id").limit(limit),
    ),
    folderAfter: prepare<{ folder: string }, { folder: string }>(
      entries.select("folder").where(sql<boolean>`folder > @folder`).orderBy("folder").limit(sql.lit(1)),
    ),
    lockedFolders: prepare<None, FolderEntry & { lock: string }>(rows.where(sql<boolean>`lock is not null`)),

    contentBelow: prepare<{ path: string }, { sha256: string; copies: number; size: number }>(
      entries
        .select(["sha256", "size", sql<number>`count(*)`.as("copies")])
        .where(below)
        .where(sql<boolean>`isFile`)
        .groupBy(sql`+sha256`),
    ),
    copyCount: prepare<{ sha256: string }, { copies: number }>(
      entries.select(sql<number>`count(*)`.as("copies")).where("sha256", "=", arg("sha256")),
    ),
    groupsBelow: prepare<{ path: string }, Group>(
      entries.select(["folder", "stemKey"]).where(below).where(sql<boolean>`stemKey is not null`),
    ),
    deepestBelow: prepare<{ path: string }, { length: number | null; slashes: number | null }>(
      entries
        .select([
          sql<number>`max(length(folder) + 1 + length(name))`.as("length"),
          sql<number>`max(length(folder) - length(replace(folder, '/', ''))) + 1`.as("slashes"),
        ])
        .where(below),
    ),

    // Any failure undoes the whole transaction, so `or fail` spares SQLite a journal for each row.
    insert: prepare<EntryValues>(
      builder
        .insertInto("entries")
        .orFail()
        .values(argsFor("isFile", ...PLACE, ...CONTENT)),
    ),
    update: prepare<EntryValues & { id: number }>(
      builder
        .updateTable("entries")
        .set(argsFor(...CONTENT))
        .where(byId),
    ),
    move: prepare<Pick<EntryValues, (typeof PLACE)[number]> & { id: number }>(
      builder
        .updateTable("entries")
        .set(argsFor(...PLACE))
        .where(byId),
    ),
    moveBelow: prepare<{ path: string; to: string }>(
      builder
        .updateTable("entries")
        .set({ folder: sql`@to || substr(folder, length(@path) + 1)` })
        .where(below),
    ),
    remove: prepare<{ id: number }>(builder.deleteFrom("entries").where(byId)),
    removeBelow: prepare<{ path: string }>(builder.deleteFrom("entries").where(below)),

    mediaOf: prepare<Group, MediaRow>(
      builder
        .selectFrom("media")
        .selectAll()
        .where("folder", "=", arg("folder"))
        .where("stemKey", "=", arg("stemKey")),
    ),
    putMedia: prepare<MediaRow>(
      builder.replaceInto("media").values(argsFor("id", "seq", "folder", "stemKey", "item")),
    ),
    mediaSince: prepare<Feed, MediaRow>(
      builder
        .selectFrom("media")
        .selectAll()
        .where("seq", ">", arg<number>("since"))
        .orderBy("seq")
        .limit(limit),
    ),
    putBlobChange: prepare<Tables["blobChanges"]>(
      builder.replaceInto("blobChanges").values(argsFor("prefix", "seq")),
    ),
    lastBlobChange: prepare<None, { seq: number | null }>(
      builder.selectFrom("blobChanges").select(sql<number>`max(seq)`.as("seq")),
    ),
    blobChangesSince: prepare<Feed, Tables["blobChanges"]>(
      builder
        .selectFrom("blobChanges")
        .selectAll()
        .where("seq", ">", arg<number>("since"))
        .orderBy("seq")
        .limit(limit),
    ),
  };
}

export type Statements = ReturnType<typeof prepareStatements>;
