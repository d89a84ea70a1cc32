import type { Base } from "../core";
import { onAbort } from "./abort";
import { Alarm, coalesce } from "./async";

/** However slow a refresh is, refreshing takes no more than about this share of the time. */
const DUTY = 0.05;
const LONGEST_GAP_MS = 2000;

export interface Refresher {
  /** At once after a quiet spell, otherwise at the end of the gap. */
  soon(): void;
  now(): Promise<void>;
}

export function throttle(
  { ports: { clock }, spawn, closing }: Pick<Base, "ports" | "spawn" | "closing">,
  gapMs: number,
  refresh: () => Promise<void>,
): Refresher {
  let allowedAt = 0;
  const now = coalesce(async () => {
    const began = clock.now();
    allowedAt = began + gapMs;
    await refresh();
    allowedAt = began + Math.max(gapMs, Math.min(LONGEST_GAP_MS, (clock.now() - began) / DUTY));
  });
  const alarm = new Alarm(clock, () => spawn(now()));
  onAbort(closing, () => alarm.clear());
  return {
    now,
    soon() {
      if (closing.aborted) return;
      const wait = allowedAt - clock.now();
      if (wait > 0) alarm.ensure(Math.min(wait, LONGEST_GAP_MS));
      else spawn(now());
    },
  };
}
