import { realpathSync, statSync } from "node:fs";
import { basename, dirname, join } from "node:path";
import { HomewardError, INTERNAL_PREFIX, type NamedPart, parentPath } from "@homeward/protocol";
import { readError } from "../../device/file-errors";
import { type FolderRoll, folderRoll, WHOLE_ROLL } from "../../device/roll";
import { walkFolders } from "../../device/walk";
import { isLibraryRoot } from "../../library/marker";
import { describeError, fail } from "../output";

function libraryAround(folder: string): string | undefined {
  if (isLibraryRoot(folder)) return folder;
  return dirname(folder) === folder ? undefined : libraryAround(dirname(folder));
}

function libraryInside(root: string): string | undefined {
  for (const { folder, entries } of walkFolders(root, "", () => {})) {
    const path = join(root, folder);
    if (entries.some(({ name }) => name === INTERNAL_PREFIX) && isLibraryRoot(path)) return path;
  }
}

function realFolder(typed: string): string {
  try {
    if (!statSync(typed).isDirectory()) throw new Error("it is not a folder");
    return realpathSync.native(typed);
  } catch (error) {
    throw readError(error, typed);
  }
}

/** The whole of a folder, with all its subfolders, as the one album to back up. */
export function openRoll(typed: string): { root: string; roll: FolderRoll } {
  const root = realFolder(typed);
  const around = libraryAround(root);
  const library = around ?? libraryInside(root);
  if (library) {
    const relation = library === root ? "is" : around ? "lies inside" : "holds";
    throw new HomewardError(
      "invalid_path",
      `${typed} ${relation} the library ${library}, and a file is no backup of itself.`,
    );
  }
  const roll = folderRoll(root, {
    startedAt: performance.timeOrigin,
    skipsUnreadable: true,
    onError: (error) => fail(describeError(error).message),
  });
  const albums = async () => [
    { id: WHOLE_ROLL, title: basename(root), itemCount: roll.census().assets.size, isCamera: true },
  ];
  return { root, roll: { ...roll, albums } };
}

function partsOf(roll: FolderRoll, assetId: string): NamedPart[] {
  const { assets, unsettled } = roll.census();
  return unsettled.get(assetId) ?? assets.get(assetId) ?? [];
}

/** An asset may be several files, and the command counts files. */
export function countFiles(roll: FolderRoll, assetIds: Iterable<string>): number {
  return [...assetIds].reduce((sum, id) => sum + partsOf(roll, id).length, 0);
}

export function pathsOf(root: string, roll: FolderRoll, assetId: string): string[] {
  return partsOf(roll, assetId).map(({ name }) => join(root, parentPath(assetId), name));
}
