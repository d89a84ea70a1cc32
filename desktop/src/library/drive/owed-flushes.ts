import { encodeJson } from "@homeward/protocol";
import * as z from "zod";
import { readStored } from "../lib/stored-json";
import { unlessAbsent } from "../lib/system-errors";
import { isDiskFull } from "./failures";
import type { Volume } from "./volume";

/*
 * A run that is killed between a move and its flushes leaves names that the next run would take for durable.
 * So the folders of the latest move are noted, in order. The note needs no flush: after a power cut nothing is owed.
 */

const NOTE = "last-move.json";
const Folders = z.array(z.string());

export async function noteFlushesOwed(volume: Volume, folders: string[]): Promise<void> {
  const { disk } = volume;
  const path = volume.hidden(NOTE);
  try {
    await disk.remove(path);
    await disk.begin(path);
    await disk.write(path, encodeJson(folders.map((folder) => volume.relative(folder))), 0);
  } catch (error) {
    if (!isDiskFull(error)) throw error;
  }
}

/** At the start of a run, before anything else is written. */
export async function flushWhatIsOwed(volume: Volume): Promise<void> {
  const { disk } = volume;
  const note = await unlessAbsent(disk.read(volume.hidden(NOTE)));
  const noted = (note && readStored(Folders, note)) ?? [];
  for (const folder of [...noted.map((path) => volume.absolute(path)), volume.hidden(), volume.root]) {
    await unlessAbsent(disk.flushFolder(folder));
  }
}
