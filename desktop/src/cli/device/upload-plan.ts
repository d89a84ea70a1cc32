import { statSync } from "node:fs";
import { basename, join } from "node:path";
import { HomewardError, joinPath, nameKey, numberedName, pathNames, safeName } from "@homeward/protocol";
import { readError } from "../../device/file-errors";
import { hasUnreadableName, unreadableName, walkFolders } from "../../device/walk";

export interface UploadPlan {
  files: { uri: string; name: string; folder: string }[];
  bytes: number;
  /** Library paths. */
  emptyFolders: string[];
  /** Links and special files inside a tree. */
  ignored: string[];
  failures: HomewardError[];
}

/**
 * A library name for each of a folder's names, in order. The library takes `a.txt` and `A.txt` for one name,
 * so the later gets a number, the same on every run.
 */
function distinctNames(names: string[]): string[] {
  const safe = names.map(safeName);
  const taken = new Set(safe.map(nameKey));
  const copies = new Map<string, number>();
  return safe.map((name) => {
    const key = nameKey(name);
    let copy = (copies.get(key) ?? 0) + 1;
    while (copy > 1 && taken.has(nameKey(numberedName(name, copy)))) copy++;
    copies.set(key, copy);
    taken.add(nameKey(numberedName(name, copy)));
    return numberedName(name, copy);
  });
}

/** @param sources absolute paths. A link among them is followed, and one inside a tree is not. */
export function planUpload(sources: string[], into: string): UploadPlan {
  const plan: UploadPlan = { files: [], bytes: 0, emptyFolders: [], ignored: [], failures: [] };

  function attempt(path: string, add: () => void): void {
    try {
      add();
    } catch (error) {
      if (error instanceof HomewardError && error.code === "invalid_path") {
        plan.failures.push(new HomewardError(error.code, `${path}: ${error.message}`));
      } else plan.failures.push(hasUnreadableName(path) ? unreadableName(path) : readError(error, path));
    }
  }

  function addFile(uri: string, folder: string, name: string): void {
    const { size } = statSync(uri);
    pathNames(joinPath(folder, name));
    plan.files.push({ uri, name, folder });
    plan.bytes += size;
  }

  function addTree(root: string, target: string): void {
    const targets = new Map([["", target]]);
    for (const { folder, entries } of walkFolders(root, "", (error) => plan.failures.push(error))) {
      const here = targets.get(folder) ?? target;
      const kept = entries.filter((entry) => {
        if (entry.isFile() || entry.isDirectory()) return true;
        plan.ignored.push(join(root, folder, entry.name));
        return false;
      });
      if (kept.length === 0) plan.emptyFolders.push(here);
      kept.sort((a, b) => (a.name < b.name ? -1 : 1));
      const names = distinctNames(kept.map(({ name }) => name));
      for (const [index, entry] of kept.entries()) {
        const path = join(root, folder, entry.name);
        const name = names[index] ?? entry.name;
        if (entry.isDirectory()) targets.set(joinPath(folder, entry.name), joinPath(here, name));
        else attempt(path, () => addFile(path, here, name));
      }
    }
  }

  const names = distinctNames(sources.map((source) => basename(source)));
  for (const [index, source] of sources.entries()) {
    const name = names[index] ?? basename(source);
    attempt(source, () => {
      const stats = statSync(source);
      if (stats.isDirectory()) addTree(source, joinPath(into, name));
      else if (stats.isFile()) addFile(source, into, name);
      else throw new Error("it is not an ordinary file");
    });
  }
  return plan;
}
