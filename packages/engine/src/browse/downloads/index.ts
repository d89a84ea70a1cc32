import { baseName, HomewardError, safeName, splitName } from "@homeward/protocol";
import type { DownloadsApi, Lease, RemoteFile } from "../../api";
import type { Core } from "../../core";
import { throwIfAborted } from "../../lib/abort";
import type { Cache, Held } from "../cache/cache";
import { fileSlot, shareSlot } from "../cache/layout";
import type { Gates } from "../gates";
import type { Mirror } from "../media/mirror";
import { takeTurns } from "../turns";
import { Fetcher, steady } from "./fetcher";
import { incomingFolder } from "./incoming";
import type { KeptFiles } from "./kept-files";
import { localOpener } from "./open-local";
import { refreshKept } from "./refresh-kept";

const nameOf = ({ path }: RemoteFile) => safeName(baseName(path));
const extensionOf = (name: string) => splitName(name).extension.toLowerCase();

export function createDownloads(
  core: Core,
  parts: { cache: Cache; kept: KeptFiles; gates: Gates; mirror: Mirror },
): DownloadsApi {
  const { ports, settings } = core;
  const { cache, kept, gates } = parts;
  const fetcher = new Fetcher(core, parts);
  const inTurn = takeTurns();
  const keepsDownloads = () => settings.state.getState().storageMode === "both";
  refreshKept(core, parts, async (files) => void (await fetcher.enqueue(files, true)));

  async function findKept({ path, sha256 }: RemoteFile) {
    const rows = await kept.withContent(sha256);
    const own = rows.find((row) => row.path === path);
    const row = own ?? rows[0];
    return { held: row && steady(kept.uriOf(row), row.fileName), isOwn: own !== undefined };
  }

  /** Content that is on the device already is not fetched again, but it is kept if downloads are. */
  async function findHere(file: RemoteFile, keep: boolean): Promise<Held | undefined> {
    const found = await findKept(file);
    if (found.isOwn || (found.held && !keep)) return found.held;
    const source = found.held ?? (await cache.findOne(fileSlot(file.sha256, nameOf(file))));
    if (!source || !keepsDownloads()) return source;
    return inTurn(() => keepCopy(file, source.uri)).finally(source.release);
  }

  async function keepCopy(file: RemoteFile, sourceUri: string): Promise<Held> {
    const found = await findKept(file);
    if (found.held && found.isOwn) return found.held;
    const folder = incomingFolder(ports, "copying");
    const copy = ports.files.join(folder, "file");
    try {
      await ports.files.remove(folder);
      await ports.files.makeFolder(folder);
      await ports.files.copy(sourceUri, copy);
      const row = await kept.keep(fetcher.rowOf(file), copy);
      return steady(kept.uriOf(row), row.fileName);
    } finally {
      await ports.files.remove(folder);
    }
  }

  async function underName(file: RemoteFile, source: Held, generation: number): Promise<Lease> {
    const slot = shareSlot(ports, file.sha256, nameOf(file));
    const write = (draft: string) => ports.files.copy(source.uri, draft);
    return (await cache.findOne(slot)) ?? cache.add({ slot, sizeBytes: file.sizeBytes, write }, generation);
  }

  return {
    async open(file, options = {}) {
      const { generation } = cache;
      throwIfAborted(options.signal);
      gates.assertVisible(file.path);
      const source = (await findHere(file, false)) ?? (await fetcher.download(file, options));
      try {
        gates.assertVisible(file.path);
        const has = source.name ?? "";
        const fits = options.named ? has === nameOf(file) : extensionOf(has) === extensionOf(nameOf(file));
        return fits ? source.again() : await underName(file, source, generation);
      } finally {
        source.release();
      }
    },
    openLocal: localOpener(core, cache),

    async fetch(files) {
      for (const { path } of files) gates.assertVisible(path);
      const missing: RemoteFile[] = [];
      for (const file of files) {
        const here = await findHere(file, true);
        if (here) here.release();
        else missing.push(file);
      }
      const fitting = missing.filter(({ sizeBytes }) => keepsDownloads() || sizeBytes <= cache.limitBytes);
      await fetcher.enqueue(fitting, true);
      if (fitting.length < missing.length) {
        throw new HomewardError(
          "too_large",
          "A file larger than the cache can be opened or kept, but not cached.",
        );
      }
    },
    kept: () => kept.list(),
    removeKept: (paths) => kept.remove(paths),
    setStorageMode: (storageMode) => settings.update({ storageMode }),
  };
}
