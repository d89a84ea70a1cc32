import { type Dirent, lstatSync } from "node:fs";
import { sep } from "node:path";
import { groupParts, type NamedPart } from "@homeward/protocol";
import { isMissing, readError } from "../file-errors";
import { fileVersion } from "../file-version";

/** What macOS writes beside a file on a foreign drive. It has the photo's extension and holds no photo. */
const isAppleDouble = (name: string) => name.startsWith("._");

/** The assets among a folder's entries, by the name of their original. Links and special files are none. */
export function assetsAmong(entries: Dirent[]): Map<string, NamedPart[]> {
  const names = entries
    .filter((entry) => entry.isFile() && !isAppleDouble(entry.name))
    .map(({ name }) => name);
  return new Map(groupParts(names).map((parts) => [parts[0]?.name ?? "", parts]));
}

export interface Asset {
  /** The absolute path of its folder. */
  folder: string;
  /** The original comes first. */
  parts: NamedPart[];
  version: string;
  sizeBytes: number;
  modifiedAt: number;
  /** When any part last changed in any way. */
  changedAt: number;
}

/** Opens no file. Null when a part is no longer an ordinary file. */
export function inspectAsset(folder: string, parts: NamedPart[]): Asset | null {
  const asset = { folder, parts, version: "", sizeBytes: 0, modifiedAt: 0, changedAt: 0 };
  for (const { name, role } of parts) {
    const path = folder + sep + name;
    try {
      const stats = lstatSync(path);
      if (!stats.isFile()) return null;
      if (role === "original") asset.modifiedAt = Math.round(stats.mtimeMs);
      asset.version += role === "original" ? fileVersion(stats) : `/${name}/${fileVersion(stats)}`;
      asset.sizeBytes += stats.size;
      asset.changedAt = Math.max(asset.changedAt, stats.ctimeMs);
    } catch (error) {
      if (isMissing(error)) return null;
      throw readError(error, path);
    }
  }
  return asset;
}
