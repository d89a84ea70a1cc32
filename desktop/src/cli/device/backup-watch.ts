import { join } from "node:path";
import { type Engine, onAbort } from "@homeward/engine";
import type { ErrorCode } from "@homeward/protocol";
import { countOf, formatTime } from "../format";
import { say, warn } from "../output";
import { aboutFile } from "./conclude";
import { allPages } from "./jobs";
import { obstacle } from "./session";

/** Backs up what appears, and says when that stops and why, until interrupted or removed by the computer. */
export function keepWatch(engine: Engine, root: string, signal: AbortSignal): Promise<ErrorCode | null> {
  const { backup, transfers, trust } = engine;
  const stamped = (text: string) => `${formatTime(Date.now())}  ${text}`;
  let stored = 0;
  let named = new Set<string>();

  async function nameNewProblems(): Promise<void> {
    const problems = await allPages(backup.problems);
    const lines = problems.map(({ assetId, errorMessage }) => aboutFile(join(root, assetId), errorMessage));
    warn(...lines.filter((line) => !named.has(line)).map(stamped));
    named = new Set(lines);
  }

  return new Promise((resolve, reject) => {
    transfers.onSettled(({ outcome }) => {
      if (outcome === "stored") stored++;
    });
    backup.state.subscribe(({ phase, reason, failed }, before) => {
      if (reason === "device_removed") return resolve(reason);
      if (reason && reason !== before.reason) {
        const isAboutRoll = reason === "source_missing" || reason === "source_unreadable";
        warn(
          stamped(
            `Waiting. ${isAboutRoll ? `Cannot read ${root}.` : obstacle(reason, trust.state.getState()).message}`,
          ),
        );
      }
      if (failed !== before.failed) nameNewProblems().catch(reject);
      if (phase !== "done" || stored === 0) return;
      say(stamped(`${countOf(stored, "file")} backed up.`));
      stored = 0;
    });
    onAbort(signal, () => resolve(null));
    say(`Watching ${root}. Ctrl+C stops.`);
    engine.start();
  });
}
