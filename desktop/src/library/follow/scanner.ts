import { baseName, HomewardError, isInternalName, parentPath } from "@homeward/protocol";
import pLimit from "p-limit";
import { looksSame } from "../catalog/tables";
import type { Core } from "../core";
import { isStale, stillReading } from "../drive/failures";
import { NOTE_NAME } from "../folders/folder-note";
import { Pass } from "./pass";

/** How long requests wait for a scan before they are told to come back. */
const PATIENCE_MS = 8000;
const GATHER_MS = 300;

/** Keeps the index following the disk: whole scans, and passes over what the watcher reports. */
export class Scanner {
  private readonly passes = pLimit(1);
  private queuedScan: Promise<void> | undefined;
  /** A scan without which the index may lack content that the disk has. */
  private owed: { scan: Promise<void>; inTime: Promise<boolean>; failed: boolean } | undefined;
  private noticed = new Set<string>();
  private gathering = false;

  constructor(private readonly core: () => Core) {}

  get isBehind(): boolean {
    return this.owed !== undefined;
  }

  /** A whole scan that begins after now. */
  scan(): Promise<void> {
    this.queuedScan ??= this.passes(async () => {
      this.queuedScan = undefined;
      const { catalog, deletions, volume } = this.core();
      const pass = new Pass(this.core());
      await pass.visit("");
      await pass.finish();
      await volume.inTurn(() => deletions.forgetWhatIsHeld());
      if (!catalog.state().complete) catalog.query.setComplete.run({});
    });
    return this.queuedScan;
  }

  /** Starts a scan, and has whatever could make a duplicate wait for it. */
  scanSoon(): void {
    const { volume, report } = this.core();
    const scan = this.scan();
    if (this.owed?.scan === scan) return;
    const owed = { scan, inTime: volume.waitFor(scan, PATIENCE_MS), failed: false };
    this.owed = owed;
    owed.inTime.catch(() => {});
    scan.then(
      () => {
        if (this.owed === owed) this.owed = undefined;
      },
      (error) => {
        owed.failed = true;
        report(error);
      },
    );
  }

  /** A change that failed on the disk may be half done, and a retry must find what it left. */
  scanAfter(failure: unknown): void {
    if (!(failure instanceof HomewardError) && !isStale(failure)) this.scanSoon();
  }

  /** False when the scan that is owed takes long. */
  async catchUp(patienceMs = PATIENCE_MS): Promise<boolean> {
    if (this.owed?.failed) this.scanSoon();
    if (!this.owed) return true;
    const { scan, inTime } = this.owed;
    return patienceMs === Infinity ? scan.then(() => true) : inTime;
  }

  /** Runs `work` again after a scan, if it finds that the disk was changed by hand. */
  async retryIfStale<T>(work: () => Promise<T>, patienceMs = PATIENCE_MS): Promise<T> {
    try {
      return await work();
    } catch (error) {
      if (!isStale(error)) throw error;
      await this.core().volume.assertPresent();
      this.scanSoon();
      if (!(await this.catchUp(patienceMs))) throw stillReading();
      return work();
    }
  }

  /** Indexes files and folders that Homeward itself has just moved into `folder`. */
  async takeIn(folder: string, names: string[]): Promise<void> {
    const pass = new Pass(this.core(), true);
    await pass.visit(folder, new Set(names));
  }

  /** Library paths that may have changed. */
  notice(paths: string[]): void {
    const { volume, report } = this.core();
    for (const path of paths) this.noticed.add(path);
    if (this.gathering || volume.closed) return;
    this.gathering = true;
    volume.after(GATHER_MS, () => this.passes(() => this.followNoticed()).catch(report));
  }

  private async followNoticed(): Promise<void> {
    const core = this.core();
    const paths = this.noticed;
    this.noticed = new Set();
    this.gathering = false;
    if (core.volume.closed) return;
    if (paths.has("")) return void this.scan().catch(core.report);

    const suspects = new Map<string, Set<string>>();
    await pLimit(16).map(paths, async (noticed) => {
      if (await this.isAsIndexed(noticed)) return;
      let path = noticed;
      while (!core.catalog.hasFolder(parentPath(path))) path = parentPath(path);
      suspects.set(
        parentPath(path),
        (suspects.get(parentPath(path)) ?? new Set<string>()).add(baseName(path)),
      );
    });
    const pass = new Pass(core);
    for (const [folder, names] of suspects) await pass.visit(folder, names);
    await pass.finish();
  }

  /** True for Homeward's own writes, which the watcher reports like any other. */
  private async isAsIndexed(path: string): Promise<boolean> {
    const { volume, catalog } = this.core();
    if (baseName(path) === NOTE_NAME) return false;
    if (path.startsWith("../") || path.split("/").some(isInternalName)) return true;
    const stat = await volume.disk.stat(volume.absolute(path)).catch(() => null);
    const entry = catalog.at(path);
    if (!stat || !entry) return !stat && !entry;
    return entry.isFile ? stat.kind === "file" && looksSame(entry, stat) : stat.inode === entry.inode;
  }
}
