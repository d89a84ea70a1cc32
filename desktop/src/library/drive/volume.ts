import { join, relative, sep } from "node:path";
import { nameKey } from "@homeward/protocol";
import pLimit from "p-limit";
import { unlessAbsent } from "../lib/system-errors";
import { randomToken } from "../lib/tokens";
import { HIDDEN_FOLDER, makeFolders, readMarker } from "../marker";
import type { Clock, Disk } from "../ports";
import { driveMissing, StaleIndex } from "./failures";

/** The library's folder, from when its drive is found until it is lost or closed. */
export class Volume {
  closed = false;
  private readonly stay = randomToken();
  private drafts = 0;
  private readonly turns = pLimit(1);
  private readonly timers = new Set<() => void>();

  /** @param root has no link in it. */
  constructor(
    readonly disk: Disk,
    readonly clock: Clock,
    readonly root: string,
    private readonly id: string,
  ) {}

  absolute(path: string): string {
    return join(this.root, path);
  }

  relative(absolutePath: string): string {
    return relative(this.root, absolutePath).split(sep).join("/");
  }

  hidden(...names: string[]): string {
    return join(this.root, HIDDEN_FOLDER, ...names);
  }

  /** A fresh name among the drafts, which are thrown away at every start. */
  draft(extension = ""): string {
    return this.hidden("drafts", `${this.stay}-${++this.drafts}${extension}`);
  }

  async prepare(): Promise<void> {
    await this.disk.remove(this.hidden("drafts"));
    for (const name of ["drafts", "staging", "trash"]) await makeFolders(this.disk, this.hidden(name));
  }

  async isPresent(): Promise<boolean> {
    return (await readMarker(this.disk, this.root).catch(() => null)) === this.id && !this.closed;
  }

  /** Called before a write, and between seeing that something is absent and believing it. */
  async assertPresent(): Promise<void> {
    if (!(await this.isPresent())) throw driveMissing();
  }

  /** False when the folder is gone, or a link has taken its place or a parent's. */
  async isReal(folder: string): Promise<boolean> {
    const path = this.absolute(folder);
    const real = await unlessAbsent(this.disk.realPath(path));
    return real !== null && nameKey(real) === nameKey(path);
  }

  async assertReal(folder: string): Promise<void> {
    if (!(await this.isReal(folder))) throw new StaleIndex();
  }

  /**
   * Every change of names, on disk and in the index, takes a turn here, so the two agree between turns.
   * Content is written, flushed and hashed outside.
   */
  inTurn<T>(work: () => Promise<T>): Promise<T> {
    return this.turns(async () => {
      await this.assertPresent();
      return work();
    });
  }

  /** Runs after the delay, or at once when the volume closes. Returns the function that cancels it. */
  after(delayMs: number, run: () => void): () => void {
    const cancel = () => {
      this.timers.delete(fire);
      cancelTimer();
    };
    const fire = () => {
      cancel();
      run();
    };
    const cancelTimer = this.clock.after(this.closed ? 0 : delayMs, fire);
    this.timers.add(fire);
    return cancel;
  }

  /** Waits for `work` at most that long, and says whether it ended. */
  waitFor(work: Promise<unknown>, patienceMs: number): Promise<boolean> {
    return new Promise((resolve, reject) => {
      const cancel = this.after(patienceMs, () => resolve(false));
      work.then(() => resolve(true), reject).finally(cancel);
    });
  }

  async close(): Promise<void> {
    this.closed = true;
    for (const fire of [...this.timers]) fire();
    await this.turns(() => {});
  }
}
