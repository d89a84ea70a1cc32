import { createHash } from "node:crypto";
import {
  createReadStream,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  realpathSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { basename, dirname, join, relative } from "node:path";
import { onTestFinished } from "vitest";
import { NOTE_NAME } from "../src/library/folders/folder-note";

export function writeTree(root, files) {
  for (const [path, content] of Object.entries(files)) {
    mkdirSync(dirname(join(root, path)), { recursive: true });
    writeFileSync(join(root, path), content);
  }
  return root;
}

/** A folder with those files, removed when the test ends. */
export function scratchFolder(files = {}) {
  const root = realpathSync(mkdtempSync(join(tmpdir(), "homeward-test-")));
  onTestFinished(() => rmSync(root, { recursive: true, force: true }));
  return writeTree(root, files);
}

/** The relative paths of all files below `root`, but for a library's own. */
export function filesIn(root) {
  return readdirSync(root, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(root, join(entry.parentPath, entry.name)))
    .filter((path) => !path.startsWith(".homeward/") && basename(path) !== NOTE_NAME)
    .sort();
}

export const readTree = (root) =>
  Object.fromEntries(filesIn(root).map((path) => [path, readFileSync(join(root, path), "utf8")]));

export const contentsOf = (root) => Object.values(readTree(root)).sort();

export async function hashFile(path) {
  const hash = createHash("sha256");
  for await (const piece of createReadStream(path, { highWaterMark: 1024 * 1024 })) hash.update(piece);
  return hash.digest("hex");
}
