import { dirname } from "node:path";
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
  await Promise.all(
    moves.map((move) => disk.move(move.from, move.to).catch((error) => failures.set(move, error))),
  );

  const moved = moves.filter((move) => !failures.has(move));
  const targets = new Set(moved.map(({ to }) => dirname(to)));
  const needNoFlush = [volume.hidden("drafts"), volume.hidden("staging")];
  const sources = [...new Set(moved.map(({ from }) => dirname(from)))].filter(
    (folder) => !targets.has(folder) && !needNoFlush.includes(folder),
  );
  // The new name first: a power cut between the two then leaves both names rather than neither.
  await Promise.all([...targets].map((folder) => disk.flushFolder(folder)));
  await Promise.all(sources.map((folder) => disk.flushFolder(folder)));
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
