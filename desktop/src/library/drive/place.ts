import { dirname } from "node:path";
import { noteFlushesOwed } from "./owed-flushes";
import type { Volume } from "./volume";

/** Absolute paths. The content of `from` is already flushed. */
export interface Move {
  from: string;
  to: string;
}

/**
 * The one way in which a file or folder gets a name in the library or its trash: never over another, and
 * durably. Gives the error of each move that failed. The caller holds the turn, and commits the index after.
 */
export async function placeDurably<M extends Move>(volume: Volume, moves: M[]): Promise<Map<M, unknown>> {
  const { disk } = volume;
  const failures = new Map<M, unknown>();
  const waitingRooms = [volume.hidden("drafts"), volume.hidden("staging")];
  const targets = [...new Set(moves.map(({ to }) => dirname(to)))];
  const left = [...new Set(moves.map(({ from }) => dirname(from)))].filter(
    (folder) => !waitingRooms.includes(folder),
  );
  const sources = left.filter((folder) => !targets.includes(folder));
  // A new file that a killed run leaves unflushed is flushed by the scan that finds it. A move needs its order kept.
  if (left.length > 0) await noteFlushesOwed(volume, [...targets, ...sources]);
  await Promise.all(
    moves.map((move) => disk.move(move.from, move.to).catch((error) => failures.set(move, error))),
  );

  const moved = moves.filter((move) => !failures.has(move));
  const flush = (folders: string[], end: keyof Move) =>
    Promise.all(
      folders
        .filter((folder) => moved.some((move) => dirname(move[end]) === folder))
        .map((folder) => disk.flushFolder(folder)),
    );
  // The new name first: a power cut between the two then leaves both names rather than neither.
  await flush(targets, "to");
  await flush(sources, "from");
  return failures;
}

/** All of the moves or, as far as the disk allows, none. */
export async function placeTogether(volume: Volume, moves: Move[]): Promise<void> {
  const failures = await placeDurably(volume, moves);
  if (failures.size === 0) return;
  const back = moves.filter((move) => !failures.has(move)).map(({ from, to }) => ({ from: to, to: from }));
  await placeDurably(volume, back);
  throw [...failures.values()][0];
}

/** Replaces one of Homeward's own small files, so that a crash leaves the old one or the new. */
export async function rewriteOwnFile(volume: Volume, path: string, bytes: Uint8Array): Promise<void> {
  const draft = volume.draft();
  try {
    await volume.disk.create({ path: draft, bytes });
    await volume.disk.replace(draft, path);
  } catch (error) {
    await volume.disk.remove(draft);
    throw error;
  }
  await volume.disk.flushFolder(dirname(path));
}
