import type { Core } from "../core";
import { onAbort } from "../lib/abort";
import { Alarm } from "../lib/async";

/** A failed request makes the link ask for a status, which asks for the errand again. */
const REST_AFTER_FAILURE_MS = 3000;

/**
 * Background work that asks the computer one question after another. It runs at once after a quiet spell, then
 * rests for as many milliseconds as `work` gives, so that a backup's stream of changes cannot keep it busy.
 * Returns the function that asks for a run.
 */
export function createErrand({ ports, spawn, closing }: Core, work: () => Promise<number>): () => void {
  let busy = false;
  let wanted = false;
  const alarm = new Alarm(ports.clock, wake);
  onAbort(closing, () => alarm.clear());

  function wake() {
    busy = false;
    if (wanted) ask();
  }

  async function run() {
    let restMs = REST_AFTER_FAILURE_MS;
    try {
      restMs = await work();
    } finally {
      if (restMs === 0) wake();
      else if (!closing.aborted) alarm.set(restMs);
    }
  }

  function ask() {
    wanted = busy;
    if (busy || closing.aborted) return;
    busy = true;
    spawn(run());
  }
  return ask;
}
