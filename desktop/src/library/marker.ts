import { existsSync } from "node:fs";
import { dirname, join } from "node:path";
import { encodeJson, INTERNAL_PREFIX } from "@homeward/protocol";
import * as z from "zod";
import { readStored } from "./lib/stored-json";
import { unlessAbsent } from "./lib/system-errors";
import { randomToken } from "./lib/tokens";
import type { Disk } from "./ports";

export const HIDDEN_FOLDER = INTERNAL_PREFIX;
/** Of everything in the hidden folder. A library of an older version is upgraded in `claimFolder`. */
const LIBRARY_VERSION = 1;
const Marker = z.object({ version: z.int(), id: z.string() });

const markerPath = (root: string) => join(root, HIDDEN_FOLDER, "library.json");

/** The id of the library in `root`, or null where there is none. */
export async function readMarker(disk: Disk, root: string): Promise<string | null> {
  const bytes = await unlessAbsent(disk.read(markerPath(root)));
  const marker = bytes && readStored(Marker, bytes);
  if (marker && marker.version > LIBRARY_VERSION) {
    throw new RangeError(`The library in ${root} was made by a newer Homeward. Update this one.`);
  }
  return marker?.id ?? null;
}

/** Makes the folder and any missing parents, durably. */
export async function makeFolders(disk: Disk, path: string): Promise<void> {
  if (await disk.stat(path)) return;
  if (dirname(path) !== path) await makeFolders(disk, dirname(path));
  await disk.makeFolder(path);
  await disk.flushFolder(dirname(path));
}

/** Makes `root` a library unless it is one, and gives its id. */
export async function claimFolder(disk: Disk, root: string): Promise<string> {
  const known = await readMarker(disk, root);
  if (known) return known;
  const id = randomToken();
  const hidden = join(root, HIDDEN_FOLDER);
  const draft = `${markerPath(root)}.new`;
  await makeFolders(disk, hidden);
  await disk.remove(draft);
  await disk.create({ path: draft, bytes: encodeJson({ version: LIBRARY_VERSION, id }) });
  await disk.replace(draft, markerPath(root));
  await disk.flushFolder(hidden);
  return id;
}

export function isLibraryRoot(folder: string): boolean {
  return existsSync(markerPath(folder));
}
