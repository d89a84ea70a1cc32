import { readdir, realpath, stat } from "node:fs/promises";
import { homedir } from "node:os";
import { basename, dirname, isAbsolute, join, relative, resolve, sep } from "node:path";
import { HomewardError, isInternalName } from "@homeward/protocol";
import type { FolderListing, Place } from "../admin/api";

const MAX_LISTED_FOLDERS = 1000;

function isFolder(path: string): Promise<boolean> {
  return stat(path).then(
    (found) => found.isDirectory(),
    () => false,
  );
}

/** A folder as the owner typed it into the page, where nothing says what it could be relative to. */
export function typedFolder(typed: string): string {
  const path = typed.replace(/^~(?=$|[/\\])/, () => homedir());
  if (isAbsolute(path) && !path.includes("\0")) return resolve(path);
  throw new HomewardError(
    "invalid_path",
    `Give the folder's whole path, such as ${join(homedir(), "Homeward")}.`,
  );
}

/** Follows links as far as the path exists. */
async function realFolder(path: string): Promise<string> {
  const parent = dirname(path);
  return realpath(path).catch(async () =>
    parent === path ? path : join(await realFolder(parent), basename(path)),
  );
}

export async function isInside(path: string, folder: string): Promise<boolean> {
  const way = relative(await realFolder(folder), await realFolder(path));
  return way.split(sep)[0] !== ".." && !isAbsolute(way);
}

async function subfolders(path: string): Promise<Place[]> {
  const entries = await readdir(path, { withFileTypes: true }).catch(() => []);
  return entries
    .filter((entry) => entry.isDirectory() && !entry.name.startsWith("."))
    .map(({ name }) => ({ name, path: join(path, name) }))
    .sort((a, b) => a.name.localeCompare(b.name))
    .slice(0, MAX_LISTED_FOLDERS);
}

async function drives(): Promise<Place[]> {
  if (process.platform === "win32") {
    const letters = [..."CDEFGHIJKLMNOPQRSTUVWXYZ"].map((letter) => ({
      name: `${letter}:`,
      path: `${letter}:\\`,
    }));
    const present = await Promise.all(letters.map(({ path }) => isFolder(path)));
    return letters.filter((_, index) => present[index]);
  }
  const username = basename(homedir());
  const mounts = ["/Volumes", `/media/${username}`, `/run/media/${username}`, "/mnt"];
  return (await Promise.all(mounts.map(subfolders))).flat();
}

export async function listFolders(path: string): Promise<FolderListing> {
  return {
    path,
    exists: await isFolder(path),
    parent: dirname(path) === path ? null : dirname(path),
    folders: await subfolders(path),
    home: homedir(),
    drives: await drives(),
  };
}

async function countMissing(from: string, to: string): Promise<number> {
  const entries = (await readdir(from, { withFileTypes: true }).catch(() => [])).filter(
    ({ name }) => !isInternalName(name),
  );
  const sizeOf = (path: string) =>
    stat(path).then(
      ({ size }) => size,
      () => null,
    );
  let missing = 0;
  for (const entry of entries) {
    const [here, there] = [join(from, entry.name), join(to, entry.name)];
    if (entry.isDirectory()) missing += await countMissing(here, there);
    else if (entry.isFile() && (await sizeOf(here)) !== (await sizeOf(there))) missing += 1;
  }
  return missing;
}

/** How many files of `from` do not stand at the same place, with the same size, in `to`. */
export async function countLeftBehind(from: string, to: string): Promise<number> {
  return (await isInside(from, to)) ? 0 : countMissing(from, to);
}
