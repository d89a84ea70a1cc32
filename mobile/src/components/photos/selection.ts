import type { MediaApi, MediaItem } from "@homeward/engine";
import { create } from "zustand";

const BATCH = 500;

/** The ids of the selected items. The grid is in selection mode while there are any. */
export const useSelection = create<ReadonlySet<string>>(() => new Set());

export function setSelected(ids: string[], selected: boolean): void {
  const next = new Set(useSelection.getState());
  for (const id of ids) {
    if (selected) next.add(id);
    else next.delete(id);
  }
  useSelection.setState(next, true);
}

export function clearSelection(): void {
  useSelection.setState(new Set(), true);
}

export interface SelectionFacts {
  /** Ids of the items that the computer holds. */
  onComputer: string[];
  /** How many of those are not on this phone. */
  lastCopies: number;
  /** Asset ids of the items on this phone. */
  onPhone: string[];
}

/** Reads a batch at a time, so that selecting a whole library never holds its items in memory. */
export async function describeSelection(
  media: Pick<MediaApi, "get">,
  ids: string[],
): Promise<SelectionFacts> {
  const facts: SelectionFacts = { onComputer: [], lastCopies: 0, onPhone: [] };
  const add = ({ id, serverPath, localAssetId }: MediaItem) => {
    if (serverPath !== null) facts.onComputer.push(id);
    if (localAssetId !== null) facts.onPhone.push(localAssetId);
    else facts.lastCopies++;
  };
  for (let start = 0; start < ids.length; start += BATCH) {
    (await media.get(ids.slice(start, start + BATCH))).forEach(add);
  }
  return facts;
}
