import { encodeJson, FolderColor, INTERNAL_PREFIX, joinPath } from "@homeward/protocol";
import * as z from "zod";
import { type FolderEntry, pathOf } from "../catalog/tables";
import type { Core } from "../core";
import { rewriteOwnFile } from "../drive/place";
import type { Volume } from "../drive/volume";
import { readStored } from "../lib/stored-json";
import { isAbsence } from "../lib/system-errors";

/** Lies inside the folder that it describes, so that it goes wherever the folder is moved. */
export const NOTE_NAME = `${INTERNAL_PREFIX}-folder.json`;
const MAX_NOTE_BYTES = 4096;

/** `id` stays for as long as the folder has a PIN. `salt` is new with each PIN. */
export const Lock = z.object({ id: z.string(), salt: z.string(), pinHash: z.string() });
export type Lock = z.infer<typeof Lock>;

const FolderNote = z.object({
  color: FolderColor.nullable(),
  lock: Lock.nullable(),
  failedAttempts: z.int().min(0),
  lockedUntil: z.number().nullable(),
});
export type FolderNote = z.infer<typeof FolderNote>;
const StoredNote = FolderNote.extend({ version: z.literal(1) });

export const NO_ATTEMPTS = { failedAttempts: 0, lockedUntil: null };
const BLANK_NOTE: FolderNote = { color: null, lock: null, ...NO_ATTEMPTS };
/** Stands for a note that cannot be read, which may hold a lock. No PIN opens it. */
export const UNREADABLE_LOCK: Lock = { id: "unreadable", salt: "", pinHash: "" };

const notePath = (volume: Volume, folder: string) => volume.absolute(joinPath(folder, NOTE_NAME));

export async function readNote(volume: Volume, folder: string): Promise<FolderNote> {
  const unreadable = { ...BLANK_NOTE, lock: UNREADABLE_LOCK };
  try {
    const bytes = await volume.disk.read(notePath(volume, folder), { offset: 0, length: MAX_NOTE_BYTES });
    return readStored(StoredNote, bytes) ?? unreadable;
  } catch (error) {
    return isAbsence(error) ? BLANK_NOTE : unreadable;
  }
}

export function matchesNote(folder: FolderEntry, note: FolderNote): boolean {
  return folder.color === note.color && folder.lock === (note.lock && JSON.stringify(note.lock));
}

/** The note as it is on disk now, which the index is made to follow. In a turn. */
export async function refreshNote({ volume, catalog }: Core, folder: FolderEntry): Promise<FolderNote> {
  const path = pathOf(folder);
  const note = await readNote(volume, path);
  // A note that seems absent because its folder or drive is gone must not lift the lock.
  await volume.assertReal(path);
  if (!matchesNote(folder, note)) {
    // A killed run may have left it unflushed.
    await volume.disk.flushFolder(volume.absolute(path));
    await volume.assertPresent();
    catalog.change((change) => change.putFolder(path, folder, note));
  }
  return note;
}

/** In a turn, after `refreshNote`. */
export async function writeNote({ volume, catalog }: Core, path: string, note: FolderNote): Promise<void> {
  if (note.color || note.lock) {
    await rewriteOwnFile(volume, notePath(volume, path), encodeJson({ ...note, version: 1 }));
  } else {
    await volume.disk.remove(notePath(volume, path));
    await volume.disk.flushFolder(volume.absolute(path));
  }
  const folder = catalog.at(path);
  if (folder?.isFile === 0 && !matchesNote(folder, note)) {
    catalog.change((change) => change.putFolder(path, folder, note));
  }
}
