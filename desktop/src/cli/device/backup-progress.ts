import type { Engine } from "@homeward/engine";
import type { FolderRoll } from "../../device/roll";
import { countOf } from "../format";
import { showProgress } from "../progress";

/** Draws the bar for what this run has to send, until the returned function is called. */
export function followProgress({ backup, transfers }: Engine, roll: FolderRoll): () => void {
  if (!process.stderr.isTTY) return () => {};
  let sentBytes = 0;

  function draw(): void {
    const { phase, total, left, secondsLeft } = backup.state.getState();
    const { running, unfinished, bytesLeft, bytesPerSecond } = transfers.state.getState();
    if (phase === "waiting" || left === 0) {
      if (left === 0) sentBytes = 0;
      showProgress({ label: phase === "waiting" ? "Waiting…" : "", done: 0, total: 0 });
      return;
    }
    const done = Object.values(running).reduce((sum, job) => sum + job.bytesDone, sentBytes);
    // Only the next few photos are queued, so the rest are taken to be of average size.
    const toGo = bytesLeft + (Math.max(0, left - unfinished) * roll.census().bytes) / total;
    showProgress({
      label: `${countOf(left, "item")} to go`,
      done,
      total: done + toGo,
      bytesPerSecond,
      secondsLeft,
    });
  }

  const stops = [
    backup.state.subscribe(draw),
    transfers.state.subscribe(draw),
    transfers.onSettled(({ bytesDone }) => {
      sentBytes += bytesDone;
    }),
  ];
  return () => {
    for (const stop of stops) stop();
    showProgress(null);
  };
}
