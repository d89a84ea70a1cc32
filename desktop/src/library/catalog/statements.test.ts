import Sqlite from "better-sqlite3";
import { expect, it } from "vitest";
import { Catalog } from "./catalog";

/** `state` has one row, and a search for part of a name has to read them all. */
const MAY_SCAN = ["state", "setCursor", "setComplete", "search"];

it("answers every query from an index, so that its cost does not grow with the library", () => {
  const database = new Sqlite(":memory:");
  const { query } = new Catalog(database, () => {});
  const scans = Object.entries(query).flatMap(([name, { source }]) => {
    const values = Object.fromEntries([...source.matchAll(/@(\w+)/g)].map(([, parameter]) => [parameter, 1]));
    const plan = database
      .prepare(`explain query plan ${source}`)
      .all(values)
      .map(({ detail }) => detail);
    const slow = plan.filter((step) => /^SCAN|FOR ORDER BY/.test(step));
    return MAY_SCAN.includes(name) ? [] : slow.map((step) => `${name}: ${step}`);
  });
  expect(scans).toEqual([]);
});
