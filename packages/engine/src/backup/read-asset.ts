import { HomewardError } from "@homeward/protocol";
import type { PartRow } from "../database/tables";
import { throwIfAborted } from "../lib/abort";
import type { Ports } from "../ports";

export interface Reading {
  version: string;
  parts: PartRow[];
}

interface ReadOptions {
  allowCloud: boolean;
  signal?: AbortSignal;
  /** Whether to leave the system's copy of that part in place for an upload that will follow. */
  keep?(part: PartRow): boolean;
}

/** Lists and hashes an asset's parts now. Null when the asset is gone. */
export async function readAsset(
  { photos, files }: Ports,
  assetId: string,
  options: ReadOptions,
): Promise<Reading | null> {
  const listed = await photos.parts(assetId);
  if (!listed) return null;
  if (!listed.parts.some((part) => part.role === "original")) {
    throw new HomewardError("source_unreadable", "The system lists no original for this item.");
  }
  const parts: PartRow[] = [];
  for (const { key, role, name } of listed.parts) {
    throwIfAborted(options.signal);
    let kept = false;
    try {
      const { uri, exact } = await photos.openPart(assetId, key, options.allowCloud);
      const { sha256, sizeBytes } = await files.hash(uri, options.signal);
      const part: PartRow = {
        assetId,
        key,
        role,
        name,
        sha256,
        sizeBytes,
        exact: exact ? 1 : 0,
        holding: null,
      };
      parts.push(part);
      kept = options.keep?.(part) ?? false;
    } finally {
      if (!kept) await photos.releasePart(assetId, key);
    }
  }
  return { version: listed.version, parts };
}
