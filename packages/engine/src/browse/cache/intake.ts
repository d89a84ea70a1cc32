import { forEachLimited } from "../../lib/async";
import type { CacheRow } from "../tables";
import { type CacheFolder, FILES_AT_ONCE, type Slot } from "./layout";
import type { Ledger } from "./ledger";

export interface Draft {
  uri: string;
  slot: Slot;
  sizeBytes: number;
  /** Asked at the last moment. */
  stays(): boolean;
}

/** Places finished drafts and records them in one write. Gives a look-up of each one's slot, which throws its failure. */
export async function takeIn(
  folder: CacheFolder,
  ledger: Ledger,
  drafts: Draft[],
): Promise<(draft: Draft) => Slot> {
  const byKey = new Map(drafts.map((draft) => [draft.slot.key, draft]));
  const before = await ledger.find([...byKey.keys()]);
  const placed = new Map<string, Omit<CacheRow, "lastUse">>();
  const failures = new Map<string, unknown>();

  async function place({ uri, slot, sizeBytes, stays }: Draft) {
    // One that is whole already may be in use, so it stays and the draft goes.
    const old = before.find(({ key }) => key === slot.key);
    const keepsOld = old !== undefined && (await folder.isWhole(old));
    if (!keepsOld) await folder.place(uri, slot);
    placed.set(slot.key, {
      ...slot,
      ...(keepsOld ? { name: old.name, sizeBytes: old.sizeBytes } : { sizeBytes }),
      leaving: stays() ? 0 : 1,
    });
  }
  await forEachLimited([...byKey.values()], FILES_AT_ONCE, (draft) =>
    place(draft).catch((error) => void failures.set(draft.slot.key, error)),
  );
  await ledger.add(
    [...placed.values()],
    before.filter(({ key }) => placed.has(key)),
  );

  return ({ slot: { key } }) => {
    const slot = placed.get(key);
    if (!slot) throw failures.get(key);
    return slot;
  };
}
