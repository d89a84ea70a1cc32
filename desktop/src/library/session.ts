import { basename } from "node:path";
import { MediaFacts, mediaTypeOf } from "@homeward/protocol";
import type { Activity } from "./activity";
import { Catalog } from "./catalog/catalog";
import { type ContentNews, factsText } from "./catalog/change";
import { Deletions } from "./content/deletions";
import type { Core } from "./core";
import { isCorruptIndex } from "./drive/failures";
import { flushWhatIsOwed } from "./drive/owed-flushes";
import { Volume } from "./drive/volume";
import { Guard } from "./folders/guard";
import { Scanner } from "./follow/scanner";
import type { LibraryPorts } from "./ports";
import { Transfers } from "./transfers";
import { TrashStore } from "./trash/trash-store";
import type { LibraryOptions } from "./types";
import { Intake } from "./uploads/intake";
import { Placer } from "./uploads/placer";
import { Space } from "./uploads/space";
import { Staging } from "./uploads/staging";

/** Empties old trash and staging, and finds what no watcher reports, as on a network share. */
const HOUSEKEEPING_MS = 6 * 60 * 60_000;
const INDEX_FILE = "index.sqlite";

/** The library, from when its drive is found until it is lost or closed. */
export interface Session extends Core {
  staging: Staging;
  intake: Intake;
  transfers: Transfers;
  close(): Promise<void>;
}

export interface SessionOptions extends Pick<LibraryOptions, "root" | "readMediaFacts"> {
  id: string;
  ports: LibraryPorts;
  activity: Activity;
  /** The index has proved corrupt, so a new one is built. */
  discardIndex: boolean;
  onNews(news: ContentNews): void;
  onStored(deviceId: string): void;
  report(error: unknown, volume: Volume): void;
}

async function openCatalog(volume: Volume, options: SessionOptions, discard: boolean): Promise<Catalog> {
  const path = volume.hidden(INDEX_FILE);
  if (discard || !(await volume.disk.stat(path))) {
    for (const ending of ["-wal", "-shm", ""]) await volume.disk.remove(path + ending);
  }
  let database: ReturnType<LibraryPorts["openDatabase"]> | undefined;
  try {
    database = options.ports.openDatabase(path);
    const catalog = new Catalog(database, options.onNews);
    catalog.state();
    return catalog;
  } catch (error) {
    database?.close();
    if (discard || !isCorruptIndex(error)) throw error;
    return openCatalog(volume, options, true);
  }
}

function keepHouse(core: Core, staging: Staging): void {
  const { volume, trash, scanner, report } = core;
  const sweep = () => Promise.all([trash.empty("expired"), staging.sweep()]).catch(report);
  const again = () => {
    if (volume.closed) return;
    void sweep();
    scanner.scan().catch(report);
    volume.after(HOUSEKEEPING_MS, again);
  };
  void sweep();
  volume.after(HOUSEKEEPING_MS, again);
}

export async function openSession(options: SessionOptions): Promise<Session> {
  const { ports, activity } = options;
  const { disk, clock, hashing } = ports;
  const volume = new Volume(disk, clock, await disk.realPath(options.root), options.id);
  const report = (error: unknown) => options.report(error, volume);
  const undo: (() => unknown)[] = [ports.lockInstance(volume.hidden("instance.lock"))];
  async function close(): Promise<void> {
    await volume.close();
    for (const step of undo.splice(0).reverse()) await Promise.resolve().then(step).catch(report);
  }

  async function readFacts(path: string): Promise<string | null> {
    if (!mediaTypeOf(basename(path))) return null;
    const facts = MediaFacts.safeParse(await options.readMediaFacts(path).catch(() => null));
    return facts.success ? factsText(facts.data) : null;
  }

  try {
    await flushWhatIsOwed(volume);
    await volume.prepare();
    const catalog = await openCatalog(volume, options, options.discardIndex);
    undo.push(() => catalog.close());
    const scanner = new Scanner(() => core);
    const deletions = await Deletions.open(volume, catalog);
    const trash = await TrashStore.open(volume);
    const guard = new Guard(catalog, clock);
    const core: Core = { volume, catalog, deletions, guard, scanner, trash, hashing, readFacts, report };
    const staging = await Staging.open(core);
    undo.push(() => staging.close());

    const space = new Space(volume, () => staging.promised());
    const intake = new Intake(core, new Placer(core, options.onStored), space);
    const transfers = new Transfers(core, staging, intake, space, activity);

    const onChange = (paths: string[]) => scanner.notice(paths.map((path) => volume.relative(path)));
    const isKnownFile = (path: string) => volume.closed || catalog.at(volume.relative(path))?.isFile === 1;
    // Without a watcher the library still works, and follows the disk at each scan.
    await ports.watch(volume.root, onChange, isKnownFile).then((stop) => undo.push(stop), report);
    scanner.scanSoon();
    keepHouse(core, staging);
    return { ...core, staging, intake, transfers, close };
  } catch (error) {
    await close();
    throw error;
  }
}
