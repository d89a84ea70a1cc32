import { readdirSync, statSync } from "node:fs";
import type { NamedPart } from "@homeward/protocol";
import { isMissing, readError } from "../file-errors";
import { fileVersion } from "../file-version";
import { assetsAmong } from "./asset";

type Assets = Map<string, NamedPart[]>;

/** Two changes this close can leave a folder the same time stamp. FAT counts in steps of two seconds. */
const tickMs = (stampMs: number) => (stampMs % 10 === 0 ? 2000 : 20);
/** A large folder that keeps changing is listed again only this often, or its backup would take n² steps. */
const graceMs = ({ size }: Assets) => (size < 500 ? 0 : size / 25);

export function listAfresh(folder: string): Assets {
  try {
    return assetsAmong(readdirSync(folder, { withFileTypes: true }));
  } catch (error) {
    if (isMissing(error)) return new Map();
    throw readError(error, folder);
  }
}

/** Which parts an asset has depends on its whole folder, so a listing is kept for as long as its folder stands. */
export class Listings {
  private readonly known = new Map<string, { assets: Assets; version: string | null; listedAt: number }>();

  of(folder: string): Assets {
    const now = Date.now();
    const known = this.known.get(folder);
    if (known && now >= known.listedAt && now < known.listedAt + graceMs(known.assets)) return known.assets;
    const stats = statSync(folder, { throwIfNoEntry: false });
    if (!stats) return new Map();
    if (known?.version === fileVersion(stats)) return known.assets;
    const assets = listAfresh(folder);
    const isQuiet = Math.abs(now - stats.ctimeMs) > tickMs(stats.ctimeMs);
    this.known.set(folder, { assets, version: isQuiet ? fileVersion(stats) : null, listedAt: Date.now() });
    return assets;
  }

  clear(): void {
    this.known.clear();
  }
}
