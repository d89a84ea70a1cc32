import { spawnSync } from "node:child_process";
import { mkdirSync, readdirSync, statSync, utimesSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, it } from "vitest";
import { scratchFolder } from "../../test/scratch";
import { Databases } from "./databases";
import { folderKeyValue } from "./key-value";
import { openSql } from "./sql";

describe("Sql", () => {
  it("gives rows only where there are some, and keeps what was committed", async () => {
    const path = join(scratchFolder(), "a.sqlite");
    const sql = openSql(path);
    expect(await sql.execute("CREATE TABLE t (name TEXT, size INTEGER)", [])).toEqual([]);
    for (const end of ["COMMIT", "ROLLBACK"]) {
      await sql.execute("BEGIN", []);
      expect(await sql.execute("INSERT INTO t VALUES (?, ?) RETURNING name", [end, 2 ** 52])).toEqual([
        { name: end },
      ]);
      await sql.execute(end, []);
    }
    await expect(sql.execute("SELECT nothing", [])).rejects.toThrow();
    sql.close();
    const again = openSql(path);
    expect(await again.execute("SELECT * FROM t", [])).toEqual([{ name: "COMMIT", size: 2 ** 52 }]);
    expect(await again.execute("PRAGMA journal_mode", [])).toEqual([{ journal_mode: "wal" }]);
    again.close();
  });
});

describe("the commands' databases", () => {
  it("gives each to one user at a time, and clears only those that are not in use", () => {
    const folder = scratchFolder();
    const databases = new Databases(folder);
    const first = databases.open("roll", ["a"]);
    expect(databases.open("roll", ["a"])).toBeNull();
    databases.open("roll", ["b"]).close();
    databases.clear();
    first.close();
    expect(readdirSync(folder)).toHaveLength(1);
    databases.clear();
    expect(readdirSync(folder)).toEqual([]);
  });

  it("keeps a bounded number, drops old ones, and never a roll's for the sake of uploads", () => {
    const folder = scratchFolder();
    const databases = new Databases(folder);
    databases.open("put", ["old"]).close();
    const [old] = readdirSync(folder);
    utimesSync(join(folder, old), 1000, 1000);
    databases.open("put", ["new"]).close();
    expect(readdirSync(folder)).not.toContain(old);
    databases.open("roll", ["a"]).close();
    for (let count = 0; count < 40; count++) databases.open("put", [String(count)]).close();
    expect(readdirSync(folder).filter((name) => name.startsWith("put"))).toHaveLength(32);
    expect(readdirSync(folder)).toHaveLength(33);
  });

  it("starts afresh over a damaged one", async () => {
    const folder = scratchFolder();
    const databases = new Databases(folder);
    databases.open("roll", ["a"]).close();
    writeFileSync(join(folder, readdirSync(folder)[0]), "not a database ".repeat(100));
    const sql = databases.open("roll", ["a"]);
    expect(await sql.execute("SELECT 1 AS one", [])).toEqual([{ one: 1 }]);
    sql.close();
  });
});

describe("KeyValue", () => {
  it("keeps values in order, for the owner alone", async () => {
    const folder = join(scratchFolder(), "secrets");
    const store = folderKeyValue(folder);
    expect(await store.get("a")).toBeNull();
    await Promise.all([
      store.set("a", "1"),
      store.set("a", ""),
      store.set("../b", "2"),
      store.remove("../b"),
    ]);
    expect([await folderKeyValue(folder).get("a"), await store.get("../b")]).toEqual(["", null]);
    const modes = [".", ...readdirSync(folder)].map((name) => statSync(join(folder, name)).mode & 0o777);
    expect(modes).toEqual([0o700, 0o600]);
  });

  it("shows whole values only, and loses no key, with writers side by side", async () => {
    const folder = scratchFolder();
    const values = ["a", "b", "c", "d"].map((letter) => letter.repeat(200_000));
    await Promise.all(
      values.map(async (value) => {
        const store = folderKeyValue(folder);
        await store.set("shared", value);
        await store.set(value[0], "own");
        expect(values.includes(await store.get("shared"))).toBe(true);
      }),
    );
    expect(readdirSync(folder)).toHaveLength(5);
  });

  it("clears the draft of a command that was killed, and not of one that runs", async () => {
    const [ended, running] = [spawnSync(process.execPath, ["--version"]), process].map(
      ({ pid }) => `${pid}-a.draft`,
    );
    const folder = scratchFolder({ [ended]: "", [running]: "" });
    await folderKeyValue(folder).get("a");
    expect(readdirSync(folder)).toEqual([running]);
  });

  it("rejects when it cannot be read, rather than say that nothing is there", async () => {
    const folder = scratchFolder();
    mkdirSync(join(folder, "a.value"));
    await expect(folderKeyValue(folder).get("a")).rejects.toThrow();
  });
});
