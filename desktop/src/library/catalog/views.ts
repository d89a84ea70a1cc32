import {
  assetStem,
  groupParts,
  joinPath,
  localCaptureTime,
  type MediaFacts,
  mediaTypeOf,
  nameKey,
  type RemoteEntry,
  type RemoteMedia,
} from "@homeward/protocol";
import { type Entry, type FileEntry, pathOf } from "./tables";

/** The years that ISO 8601 writes with four digits, in any zone. */
const EARLIEST_MS = Date.parse("0001-01-02T00:00:00Z");
const LATEST_MS = Date.parse("9999-12-30T00:00:00Z");
const writable = (epochMs: number) => Math.min(LATEST_MS, Math.max(EARLIEST_MS, Math.round(epochMs)));

export function stemKeyOf(name: string): string | null {
  return mediaTypeOf(name) ? nameKey(assetStem(name)) : null;
}

export function remoteEntry(entry: Entry): RemoteEntry {
  return {
    path: pathOf(entry),
    name: entry.name,
    isFolder: !entry.isFile,
    sizeBytes: entry.size,
    modifiedAt: new Date(writable(entry.mtimeMs)).toISOString(),
    color: entry.isFile ? null : entry.color,
    locked: !entry.isFile && entry.lock !== null,
    sha256: entry.isFile ? entry.sha256 : null,
  };
}

function factsOf({ facts, mtimeMs }: FileEntry): MediaFacts {
  if (facts) return JSON.parse(facts);
  return { takenAt: localCaptureTime(writable(mtimeMs)), width: 0, height: 0, durationSec: null };
}

/** The assets that the files of one folder and stem make up. */
export function remoteMedia(files: FileEntry[]): RemoteMedia[] {
  const byName = new Map(files.map((file) => [file.name, file]));
  return groupParts([...byName.keys()].sort()).flatMap((asset) => {
    const original = byName.get(asset[0]?.name ?? "");
    if (!original) return [];
    const parts = asset.flatMap(({ name, role }) => {
      const file = byName.get(name);
      return file ? [{ role, name, sha256: file.sha256, sizeBytes: file.size }] : [];
    });
    const path = joinPath(original.folder, original.name);
    return [
      {
        ...factsOf(original),
        id: String(original.id),
        path,
        mime: mediaTypeOf(original.name)?.mime ?? "",
        parts,
      },
    ];
  });
}
