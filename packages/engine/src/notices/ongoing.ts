import type { Notifier } from "../ports";
import { reasonOf } from "../trust/reasons";
import type { Situation } from "./situation";

const ID = "progress";
/** A backup that is over sooner never shows it. */
export const SHOW_AFTER_MS = 2000;
/** Once the service has ended behind the screen nothing can start it again, so it outlasts a short silence. */
const SILENCE_MS = 60_000;

function computerIsSilent({ backup, connection }: Situation): boolean {
  const wanted = backup.phase === "working" || backup.phase === "waiting";
  // The backup's status follows the connection's a moment later.
  return wanted && (reasonOf(connection) ?? backup.reason) === "unreachable";
}

/** The quiet notification of a backup under way, which on Android keeps it running once the screen is off. */
export class Ongoing {
  /** Set when the system's time limit has ended the service, which only an open app may start again. */
  barred = false;
  private run: { since: number; leftBefore: number; done: number } | null = null;
  /** A killed process may have left one behind. */
  private mayBeShown = true;
  private shown: string | null = null;
  private silentSince: number | null = null;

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

  /** Gives true while time alone will change what is shown: a run is too young, or the computer is silent. */
  async follow(situation: Situation, active: boolean): Promise<boolean> {
    const { now, backup, connection } = situation;
    const allowed = active && !this.barred;
    this.silentSince = computerIsSilent(situation) ? (this.silentSince ?? now) : null;
    if (allowed && this.isShown && this.silentSince !== null && now - this.silentSince < SILENCE_MS)
      return true;

    const working = allowed && backup.phase === "working" && connection.status === "online";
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
