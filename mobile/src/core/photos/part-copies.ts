import { sha256Hex, splitName } from "@homeward/protocol";
import { crypto } from "../crypto";
import { files } from "../files";
import { PART_COPIES_FOLDER } from "../files/locations";

const KEPT_FOR_MS = 7 * 24 * 60 * 60 * 1000;
/** Beside the largest copy, which is kept whatever its size: it may take many short runs to send. */
const KEPT_BYTES = 2 * 1024 ** 3;
const UNFINISHED = "unfinished";

const hashed = (text: string) => sha256Hex(crypto, new TextEncoder().encode(text)).slice(0, 32);
const folderOf = (assetId: string, key: string) =>
  files.join(PART_COPIES_FOLDER, hashed(`${assetId}\n${key}`));

const lastTurns = new Map<string, Promise<unknown>>();

/** Backup and Free up space can want the same part at once. */
function oneAtATime<T>(folder: string, work: () => Promise<T>): Promise<T> {
  const turn = (lastTurns.get(folder) ?? Promise.resolve()).then(work, work);
  lastTurns.set(folder, turn);
  return turn.finally(() => {
    if (lastTurns.get(folder) === turn) lastTurns.delete(folder);
  });
}

/** The copy of this version of a part. `write` makes it unless an earlier run has. */
export function copyOfPart(
  { assetId, key, version, name }: Record<"assetId" | "key" | "version" | "name", string>,
  write: (uri: string) => Promise<void>,
): Promise<string> {
  const folder = folderOf(assetId, key);
  // The video player tells a format by its extension.
  const copy = files.join(folder, hashed(version) + splitName(name).extension);
  return oneAtATime(folder, async () => {
    if (await files.stat(copy)) return copy;
    await files.remove(folder);
    await files.makeFolder(folder);
    const unfinished = files.join(folder, UNFINISHED);
    try {
      await write(unfinished);
      await files.place(unfinished, copy, Date.now());
    } catch (error) {
      await files.remove(folder);
      throw error;
    }
    return copy;
  });
}

export function removeCopyOfPart(assetId: string, key: string): Promise<void> {
  const folder = folderOf(assetId, key);
  return oneAtATime(folder, () => files.remove(folder));
}

/** For start-up. A copy that is still wanted is made again. */
export async function sweepPartCopies(): Promise<void> {
  const copies: { folder: string; sizeBytes: number }[] = [];
  for (const { name } of await files.list(PART_COPIES_FOLDER)) {
    const folder = files.join(PART_COPIES_FOLDER, name);
    const copy = (await files.list(folder)).find((entry) => entry.name !== UNFINISHED);
    const info = copy && (await files.stat(files.join(folder, copy.name)));
    if (info && Date.now() - info.modifiedAt < KEPT_FOR_MS)
      copies.push({ folder, sizeBytes: info.sizeBytes });
    else await files.remove(folder);
  }
  let room = KEPT_BYTES;
  for (const { folder, sizeBytes } of copies.sort((a, b) => b.sizeBytes - a.sizeBytes).slice(1)) {
    if (sizeBytes <= room) room -= sizeBytes;
    else await files.remove(folder);
  }
}
