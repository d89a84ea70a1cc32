import { createHash } from "node:crypto";
import { mkdirSync, readdirSync, rmSync, statSync, utimesSync } from "node:fs";
import { join } from "node:path";
import { systemCode } from "./file-errors";
import { type NodeSql, openSql } from "./sql";

const EXTENSION = ".sqlite";
const KEPT_OF_A_KIND = 32;
const KEPT_FOR_MS = 180 * 24 * 60 * 60_000;

export type WorkKind = "roll" | "put" | "get";

function erase(path: string): void {
  for (const ending of ["-wal", "-journal", ""]) rmSync(path + ending, { force: true });
}

/** Null while another command has it. */
function claim(path: string): NodeSql | null {
  try {
    return openSql(path);
  } catch (error) {
    const code = systemCode(error);
    if (code.startsWith("SQLITE_BUSY")) return null;
    if (code !== "SQLITE_NOTADB" && !code.startsWith("SQLITE_CORRUPT")) throw error;
    erase(path);
    return openSql(path);
  }
}

function eraseUnlessBusy(path: string): void {
  const sql = claim(path);
  sql?.close();
  if (sql) erase(path);
}

/**
 * One database for each piece of work, so that commands can run side by side and none meets another's jobs.
 * They hold only what can be worked out again: hashes, the queue, and what the computer last said.
 */
export class Databases {
  constructor(private readonly folder: string) {
    mkdirSync(folder, { recursive: true });
  }

  /** The same `identity` gives the same database. Null while another command has it. */
  open(kind: WorkKind, identity: string[]): NodeSql | null {
    const hash = createHash("sha256").update(JSON.stringify(identity)).digest("hex").slice(0, 24);
    const path = join(this.folder, `${kind}-${hash}${EXTENSION}`);
    const sql = claim(path);
    if (!sql) return null;
    utimesSync(path, new Date(), new Date());
    this.list(kind)
      .filter(({ usedAt }, rank) => rank >= KEPT_OF_A_KIND || Date.now() - usedAt > KEPT_FOR_MS)
      .forEach(({ path: old }) => void eraseUnlessBusy(old));
    return sql;
  }

  /** For when another computer is paired, or none. */
  clear(): void {
    for (const { path } of this.list("")) eraseUnlessBusy(path);
  }

  /** Last used first. */
  private list(prefix: string): { path: string; usedAt: number }[] {
    return readdirSync(this.folder)
      .filter((name) => name.startsWith(prefix) && name.endsWith(EXTENSION))
      .map((name) => join(this.folder, name))
      .map((path) => ({ path, usedAt: statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0 }))
      .sort((a, b) => b.usedAt - a.usedAt);
  }
}
