import type { ErrorCode } from "@homeward/protocol";
import type { Backup } from "./backup/backup";
import type { Runtime } from "./base";
import { onAbort } from "./lib/abort";
import { Alarm } from "./lib/async";
import type { BackupQueue } from "./transfers/queue";
import type { Connection } from "./trust/connection";
import { reasonOf } from "./trust/reasons";

/** How long a run waits for a computer that does not answer. Noticing the silence takes up to 13 s more. */
const PATIENCE_MS = 10_000;

export interface RunParts {
  runtime: Runtime;
  connection: Connection;
  queue: BackupQueue;
  backup: Backup;
}

/** Resolves with the cause once the run cannot go on. */
function watchObstacles({ runtime, connection, queue }: RunParts, signal: AbortSignal | undefined) {
  const stops: (() => void)[] = [];
  const met = new Promise<ErrorCode>((resolve) => {
    const patience = new Alarm(runtime.ports.clock, () => resolve("unreachable"));
    const judge = () => {
      const reason = reasonOf(connection.state.getState());
      if (reason === "unreachable") return patience.ensure(PATIENCE_MS);
      patience.clear();
      const cause = reason ?? queue.stall.getState().cause;
      if (cause) resolve(cause);
    };
    let watching = true;
    stops.push(
      () => {
        watching = false;
        patience.clear();
      },
      connection.state.subscribe(judge),
      queue.stall.subscribe(judge),
      onAbort(signal, () => resolve("cancelled")),
      onAbort(runtime.closing, () => resolve("cancelled")),
    );
    // What was known before this run may be hours old, so it counts only after a fresh check.
    runtime.spawn(connection.check().then(() => watching && judge()));
  });
  return {
    met,
    stop() {
      for (const stop of stops) stop();
    },
  };
}

/** Works until nothing more can be done now. Gives why work is left, if it is. */
export async function workUntilIdle(
  parts: RunParts,
  signal: AbortSignal | undefined,
): Promise<ErrorCode | null> {
  const { runtime, connection, queue, backup } = parts;
  const obstacles = watchObstacles(parts, signal);
  const over = new AbortController();

  const whenOnline = () =>
    new Promise<void>((resolve) => {
      const unsubscribe = connection.state.subscribe(({ status }) => status === "online" && resolve());
      onAbort(over.signal, () => {
        unsubscribe();
        resolve();
      });
    });

  async function finish(): Promise<ErrorCode | null> {
    const [scan] = await Promise.allSettled([backup.scan(), connection.check()]);
    while (!over.signal.aborted) {
      if (connection.state.getState().status !== "online") await whenOnline();
      await runtime.activity.pending.idle();
      // The connection may have failed without having said so yet, and the library may have lost a file.
      if (!over.signal.aborted) await connection.check();
      await runtime.activity.pending.idle();
      if (connection.state.getState().status === "online") break;
    }
    if (over.signal.aborted) return null;
    if (scan.status === "rejected") throw scan.reason;
    await queue.publishNow();
    return queue.state.getState().waitingFor;
  }

  try {
    return await Promise.race([obstacles.met, finish()]);
  } finally {
    over.abort();
    obstacles.stop();
  }
}
