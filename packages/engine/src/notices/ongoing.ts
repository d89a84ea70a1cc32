import type { Notifier } from "../ports";
import type { Situation } from "./situation";

const ID = "progress";
/** A backup that is over sooner never shows it. */
export const SHOW_AFTER_MS = 2000;

/** The quiet notification of a backup under way, which on Android keeps it running once the screen is off. */
export class Ongoing {
  /** Set when the system's time limit has ended the service, which only an open app may start again. */
  barred = false;
  private run: { since: number; leftBefore: number; done: number } | null = null;
  /** A killed process may have left one behind. */
  private mayBeShown = true;
  private shown: string | null = null;

  constructor(private readonly notifier: Notifier) {}

  get isShown(): boolean {
    return this.shown !== null;
  }

  async end(): Promise<void> {
    const mustDismiss = this.mayBeShown || this.isShown;
    this.run = null;
    this.shown = null;
    this.mayBeShown = false;
    if (mustDismiss) await this.notifier.dismiss(ID);
  }

  /** Gives true while a run is too young to be shown. */
  async follow({ now, backup, connection }: Situation, active: boolean): Promise<boolean> {
    const working = active && !this.barred && backup.phase === "working" && connection.status === "online";
    if (!working) {
      await this.end();
      return false;
    }

    this.run ??= { since: now, leftBefore: backup.left, done: 0 };
    this.run.done += Math.max(0, this.run.leftBefore - backup.left);
    this.run.leftBefore = backup.left;
    if (now - this.run.since < SHOW_AFTER_MS) return true;

    const { done } = this.run;
    const total = done + backup.left;
    if (this.shown !== `${done}/${total}`)
      await this.notifier.show(ID, { kind: "progress", done, total }, { silent: true });
    this.shown = `${done}/${total}`;
    return false;
  }
}
