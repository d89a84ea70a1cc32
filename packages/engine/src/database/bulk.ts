// Many rows travel as one JSON parameter: one statement, one trip over a phone's bridge, no limit on variables.
import { type Insertable, sql, type Updateable } from "kysely";
import type { Database, Tables } from "../core";

/** The right side of an `in`. */
export const among = (values: string[]) =>
  sql<string>`(SELECT value FROM json_each(${JSON.stringify(values)}))`;

function selectRows(rows: object[], columns: string[]) {
  const json = JSON.stringify(rows.map((row) => columns.map((column) => Reflect.get(row, column))));
  const picks = columns.map((column, index) => `value ->> ${index} AS "${column}"`).join(", ");
  return sql`SELECT ${sql.raw(picks)} FROM json_each(${json})`;
}

/** Rows all have the first one's columns. @param onConflict what follows `ON CONFLICT`; by default rows replace. */
export async function insertRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: Insertable<Tables[Table]>[],
  onConflict?: string,
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const into = sql.raw(`${onConflict ? "INSERT" : "REPLACE"} INTO ${table} ("${columns.join('", "')}")`);
  const tail = sql.raw(onConflict ? `WHERE true ON CONFLICT ${onConflict}` : "");
  await sql`${into} ${selectRows(rows, columns)} ${tail}`.execute(db);
}

/** Sets the first row's columns on the rows with those ids. @param only a further condition on the table. */
export async function updateRows<Table extends "jobs" | "assets">(
  db: Database,
  table: Table,
  rows: (Updateable<Tables[Table]> & { id: string })[],
  only = "true",
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const sets = columns.filter((column) => column !== "id").map((column) => `"${column}" = given."${column}"`);
  const update = sql.raw(`UPDATE ${table} SET ${sets.join(", ")}`);
  const where = sql.raw(`WHERE ${table}.id = given.id AND ${only}`);
  await sql`${update} FROM (${selectRows(rows, columns)}) AS given ${where}`.execute(db);
}
