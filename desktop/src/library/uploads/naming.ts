import {
  assetStem,
  editEnding,
  fitName,
  groupParts,
  mediaTypeOf,
  nameKey,
  numberedName,
  type PartRole,
  splitName,
} from "@homeward/protocol";
import type { Catalog } from "../catalog/catalog";
import type { FileEntry } from "../catalog/tables";

/** Left free in a backup's name, for the endings of parts that come later. */
const SPARE_BYTES = 32;

/** Says that a name is about to be taken, or is taken on disk, although the index does not have it. */
export type IsPromised = (name: string) => boolean;

const isVideo = (name: string) => mediaTypeOf(name)?.kind === "video";

function firstFree<T>(candidate: (copy: number) => T, isFree: (found: T) => boolean): T {
  for (let copy = 1; ; copy++) if (isFree(candidate(copy))) return candidate(copy);
}

function withStem(name: string, stem: string, copy: number, spareBytes: number): string {
  const ending = name.slice(assetStem(name).length);
  return fitName(stem, copy > 1 ? ` (${copy})${ending}` : ending, spareBytes);
}

function isUnused(catalog: Catalog, folder: string, name: string): boolean {
  return !catalog.child(folder, name) && catalog.stemmates(folder, name).length === 0;
}

/** A name for a new asset, on a stem that no other asset in the folder uses. */
export function nameForOriginal(
  catalog: Catalog,
  folder: string,
  name: string,
  isPromised: IsPromised,
): string {
  return firstFree(
    (copy) => withStem(name, assetStem(name), copy, SPARE_BYTES),
    (candidate) => !isPromised(candidate) && isUnused(catalog, folder, candidate),
  );
}

/** A name from which `groupParts` gives this part to its original, wherever such a name is free. */
export function nameForPart(
  catalog: Catalog,
  original: FileEntry,
  part: { name: string; role: PartRole },
  isPromised: IsPromised,
): string {
  const { folder } = original;
  const stem = assetStem(original.name);
  const { extension } = splitName(part.name);
  const mates = catalog.stemmates(folder, original.name).map((file) => file.name);
  const isFree = (name: string) => !isPromised(name) && !catalog.child(folder, name);

  if (part.role !== "edit") {
    const name = fitName(stem, extension);
    const keepsAssetWhole = groupParts([...mates, name]).length <= groupParts(mates).length + 1;
    const staysOriginal = groupParts([...mates, name]).some(([first]) => first?.name === original.name);
    if (isFree(name) && keepsAssetWhole && staysOriginal) return name;
    // A second video can stay with its photo as an edit. A second RAW would be shown in the photo's place.
    if (!isVideo(part.name) || isVideo(original.name))
      return nameForOriginal(catalog, folder, name, isPromised);
  }
  const editions = new Set(
    mates.filter((name) => isVideo(name) === isVideo(part.name)).map((name) => nameKey(splitName(name).stem)),
  );
  return firstFree(
    (edition) => fitName(stem, editEnding(extension, edition)),
    (name) => isFree(name) && !editions.has(nameKey(splitName(name).stem)),
  );
}

/** Names for a restored folder or file, or for the parts of an asset, which keep sharing a stem. */
export function freeNames(catalog: Catalog, folder: string, names: string[]): string[] {
  const alone = names.length === 1;
  const wouldSplitAnAsset = (name: string) => catalog.stemmates(folder, name).length > 1;
  return firstFree(
    (copy) =>
      names.map((name) =>
        alone || copy === 1 ? numberedName(name, copy) : withStem(name, assetStem(name), copy, 0),
      ),
    (candidates) =>
      candidates.every((name) =>
        alone ? !catalog.child(folder, name) && !wouldSplitAnAsset(name) : isUnused(catalog, folder, name),
      ),
  );
}
