import { hasCode, mediaTypeOf } from "@homeward/protocol";
import type { Library } from "../types";
import { Backlog, type Order } from "./backlog";
import type { Renderer } from "./renderer";
import { PictureStore } from "./store";

/** How long uploads must have been still before pictures that nobody has asked for are made. */
const QUIET_MS = 3000;
const MAX_FAILURES = 3;
/** After which a missing ffmpeg may have been installed, or a full disk cleared. */
const FAILURES_LAST_MS = 3_600_000;

/** Works through the backlog, one picture at a time. */
export class Maker {
  readonly backlog = new Backlog();
  private readonly failures = new Map<string, { count: number; at: number }>();
  private running: Promise<void> | null = null;
  private making: string | null = null;
  private quietTimer: NodeJS.Timeout | undefined;
  private quiet = false;
  private closed = false;

  constructor(
    private readonly library: Library,
    private readonly renderer: Renderer,
    private readonly onError: (error: unknown) => void,
  ) {}

  hasGivenUp(sha256: string): boolean {
    const failed = this.failures.get(sha256);
    return failed !== undefined && failed.count >= MAX_FAILURES && Date.now() - failed.at < FAILURES_LAST_MS;
  }

  /** What is being made of that content now is out of date, and what has failed may work. */
  startOver(sha256: string): void {
    this.failures.delete(sha256);
    if (this.making === sha256) this.making = null;
  }

  addUnasked(hashes: string[]): void {
    this.backlog.addUnasked(hashes);
    this.quiet = false;
    this.awaitQuiet();
  }

  wake(): void {
    this.running ??= this.work();
  }

  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.quietTimer);
    this.renderer.stop();
    await this.running;
  }

  private awaitQuiet(): void {
    clearTimeout(this.quietTimer);
    if (this.closed || !this.backlog.hasUnasked) return;
    this.quietTimer = setTimeout(() => {
      this.quiet = true;
      this.wake();
    }, QUIET_MS).unref();
  }

  private next(): Order | undefined {
    if (this.closed) return undefined;
    if (this.library.uploadsActive()) this.quiet = false;
    return this.backlog.takeRequested() ?? (this.quiet ? this.backlog.takeUnasked() : undefined);
  }

  private async work(): Promise<void> {
    await Promise.resolve();
    for (let order = this.next(); order; order = this.next()) {
      const { sha256 } = order;
      await this.make(order).catch((error) => {
        if (!hasCode(error, "drive_missing")) return this.noteFailure(sha256, error);
        this.backlog.addUnasked([sha256]);
        this.quiet = false;
      });
    }
    this.running = null;
    this.awaitQuiet();
  }

  private async make({ sha256, size, caller }: Order): Promise<void> {
    const copy = await this.library.readableCopy(caller, sha256);
    const type = copy && mediaTypeOf(copy.name);
    if (!copy || !type || this.hasGivenUp(sha256)) return;
    const store = await this.store();
    if ((await store.read(sha256, size)) || (await store.has(sha256, "undecodable")) || this.closed) return;

    this.making = sha256;
    const posterPath = type.kind === "video" ? store.pathOf(sha256, "poster") : null;
    const result = await this.renderer.render({ path: copy.absolutePath, sha256, size, posterPath });
    if (this.closed) return;
    const target = await this.store();
    if (result.outcome === "made") await target.write(sha256, size, result.jpeg);
    else if (result.outcome === "undecodable") await target.write(sha256, "undecodable", new Uint8Array());
    else if (this.making === sha256) this.noteFailure(sha256);
    if (this.making !== sha256) await target.remove(sha256, [size, "undecodable"]);
  }

  private noteFailure(sha256: string, error?: unknown): void {
    const count = (this.failures.get(sha256)?.count ?? 0) + 1;
    this.failures.set(sha256, { count, at: Date.now() });
    if (error !== undefined && !this.closed) this.onError(error);
  }

  private async store(): Promise<PictureStore> {
    return new PictureStore(await this.library.thumbnailsFolder());
  }
}
