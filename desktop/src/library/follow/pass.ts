import {
  baseName,
  isInternalName,
  joinPath,
  MAX_PATH_DEPTH,
  MAX_PATH_LENGTH,
  parentPath,
} from "@homeward/protocol";
import { type Entry, looksSame, pathOf } from "../catalog/tables";
import type { Core } from "../core";
import { driveMissing, isStale } from "../drive/failures";
import { matchesNote, NOTE_NAME, readNote, refreshNote } from "../folders/folder-note";
import { unlessUnreadable } from "../lib/system-errors";
import type { FileStat } from "../ports";
import { adoptFiles, type Found, knownContent } from "./adopt";
import { SETTLE_MS } from "./settling";

/** Where the systems keep deleted files and their own records, on a drive that is a library as a whole. */
const SYSTEM_FOLDERS =
  /^(\$RECYCLE\.BIN|System Volume Information|lost\+found|#recycle|@eaDir|\.(Trash(es|-\d+)?|Spotlight-V100|fseventsd|TemporaryItems))$/i;
const STATS_AT_ONCE = 256;

export function isSystemFolder(name: string): boolean {
  return SYSTEM_FOLDERS.test(name);
}

/**
 * One comparison of the disk with the index. It adds first and removes last, so that content which was moved by
 * hand is never absent in between. It looks outside any turn, and looks again inside one before it changes anything.
 */
export class Pass {
  private readonly unsettled: Found[] = [];
  private readonly foldersWithLosses = new Set<string>();
  /** Paths whose name is still there, but no longer as what the index has. */
  private readonly doubted = new Set<string>();

  /** @param trusting takes files in at once, however fresh: they are known to be whole. */
  constructor(
    private readonly core: Core,
    private readonly trusting = false,
  ) {}

  /** With `suspects`, it looks only at those names and at names that came or went. */
  async visit(folder: string, suspects?: Set<string>): Promise<void> {
    const { volume, catalog } = this.core;
    if (volume.closed) throw driveMissing();
    const listed = catalog.hasFolder(folder) ? await this.list(folder) : null;
    if (!listed) return;
    await this.followNote(folder, listed.has(NOTE_NAME));

    const known = new Map(catalog.query.children.all({ folder }).map((entry) => [entry.name, entry]));
    if ([...known.keys()].some((name) => !listed.has(name))) this.foldersWithLosses.add(folder);
    const names = [...listed].filter(
      (name) =>
        !isInternalName(name) && (!suspects || suspects.has(name) || (!this.trusting && !known.has(name))),
    );
    const subfolders: string[] = [];
    for (let start = 0; start < names.length; start += STATS_AT_ONCE) {
      const ready: Found[] = [];
      await Promise.all(
        names.slice(start, start + STATS_AT_ONCE).map(async (name) => {
          const path = joinPath(folder, name);
          const stat = await this.stat(path);
          const entry = known.get(name);
          if (entry && stat?.kind !== (entry.isFile ? "file" : "folder")) this.doubt(path);
          if (stat?.kind === "folder" && (await this.takeFolder(path, stat, entry))) subfolders.push(path);
          if (stat?.kind !== "file" || (entry?.isFile && looksSame(entry, stat))) return;
          (this.isSettled({ path, stat }) ? ready : this.unsettled).push({ path, stat });
        }),
      );
      await adoptFiles(this.core, ready);
    }
    known.clear();
    for (const subfolder of subfolders.sort()) await this.visit(subfolder);
  }

  async finish(): Promise<void> {
    const { volume } = this.core;
    if (this.unsettled.length > 0) await new Promise<void>((resolve) => volume.after(SETTLE_MS, resolve));
    while (this.unsettled.length > 0) await adoptFiles(this.core, this.unsettled.splice(-STATS_AT_ONCE));
    for (const folder of this.foldersWithLosses) await volume.inTurn(() => this.removeLosses(folder));
    await volume.assertPresent();
  }

  private doubt(path: string): void {
    this.doubted.add(path);
    this.foldersWithLosses.add(parentPath(path));
  }

  private isSettled(found: Found): boolean {
    const quietMs = this.core.volume.clock.now() - found.stat.ctimeMs;
    return this.trusting || quietMs >= SETTLE_MS || knownContent(this.core, found) !== undefined;
  }

  /** Null for a folder that is gone, or that the system does not let Homeward read. */
  private async list(folder: string): Promise<Set<string> | null> {
    const { volume } = this.core;
    const list = () => volume.disk.list(volume.absolute(folder));
    if (folder === "") return new Set(await list());
    const names = await unlessUnreadable(volume.isReal(folder).then((isReal) => (isReal ? list() : null)));
    if (!names) this.doubt(folder);
    return names && new Set(names);
  }

  private async stat(path: string): Promise<FileStat | null> {
    const { volume } = this.core;
    if (path.length > MAX_PATH_LENGTH || path.split("/").length > MAX_PATH_DEPTH) return null;
    return unlessUnreadable(volume.disk.stat(volume.absolute(path)));
  }

  /** A folder enters the index with its lock, before anything that it holds. */
  private async takeFolder(path: string, stat: FileStat, entry: Entry | undefined): Promise<boolean> {
    const { volume, catalog } = this.core;
    if (entry?.isFile === 0) return true;
    if (isSystemFolder(baseName(path))) return false;
    return volume.inTurn(async () => {
      if (catalog.hasFolder(path)) return true;
      const note = await readNote(volume, path);
      if (!catalog.hasFolder(parentPath(path)) || !(await volume.isReal(path))) return false;
      await volume.disk.flushFolder(volume.absolute(parentPath(path)));
      catalog.change((change) => change.putFolder(path, stat, note));
      return true;
    });
  }

  private async followNote(path: string, isListed: boolean): Promise<void> {
    const { volume, catalog } = this.core;
    const seen = catalog.at(path);
    if (seen?.isFile !== 0 || (!isListed && !seen.color && !seen.lock)) return;
    if (matchesNote(seen, await readNote(volume, path))) return;
    await volume.inTurn(async () => {
      const folder = catalog.at(path);
      if (folder?.isFile !== 0) return;
      await refreshNote(this.core, folder).catch((error) => {
        if (!isStale(error)) throw error;
      });
    });
  }

  /** By the folder's own list of names: where case is ignored, a file still answers to its old spelling. */
  private async removeLosses(folder: string): Promise<void> {
    const { volume, catalog } = this.core;
    const listed = catalog.hasFolder(folder) ? await this.list(folder) : null;
    if (!listed) return;
    const lost: Entry[] = [];
    for (const entry of catalog.query.children.all({ folder })) {
      const doubted = listed.has(entry.name) && this.doubted.has(pathOf(entry));
      const kind = doubted ? (await this.stat(pathOf(entry)))?.kind : undefined;
      if (!listed.has(entry.name) || (doubted && kind !== (entry.isFile ? "file" : "folder")))
        lost.push(entry);
    }
    if (lost.length === 0) return;
    await volume.assertPresent();
    catalog.change((change) => lost.forEach(change.remove, change));
  }
}
