import { setImmediate } from "node:timers/promises";

const TURN_MS = 2;

let turn: { beganAt: number; ended: Promise<void> } | undefined;

/**
 * Small files and the database are read on the main thread, and a chain of such promises never reaches the event loop.
 * Awaiting this between them lets the sockets be served every few milliseconds.
 */
export function giveWay(): Promise<void> | undefined {
  turn ??= {
    beganAt: performance.now(),
    ended: setImmediate().then(() => {
      turn = undefined;
    }),
  };
  return performance.now() - turn.beganAt > TURN_MS ? turn.ended.then(giveWay) : undefined;
}
