import type { Engine, EngineOptions } from "./api";
import { createBackup } from "./backup/backup";
import { createFreeUp } from "./backup/free-up";
import { Holdings } from "./backup/holdings";
import { openRuntime } from "./base";
import { createBrowse } from "./browse";
import { startNotices } from "./notices/notices";
import type { Ports } from "./ports";
import { workUntilIdle } from "./run-once";
import { createQueue } from "./transfers/queue";
import { Connection } from "./trust/connection";
import { startDiscovery } from "./trust/discovery";
import { Finder } from "./trust/finder";
import { createLocks } from "./trust/locks";
import { beginPairing } from "./trust/pairing";

export async function createEngine(ports: Ports, options: EngineOptions = {}): Promise<Engine> {
  const runtime = await openRuntime(ports, options);
  const { activity, spawn } = runtime;
  const finder = new Finder(ports);
  const connection = new Connection(runtime, finder);
  await connection.load();

  const locks = await createLocks(runtime, connection);
  const queue = await createQueue(runtime, connection, locks);
  const holdings = new Holdings(runtime, connection);
  const backup = await createBackup(runtime, connection, holdings, queue);
  const browse = await createBrowse({ ...runtime, link: connection, queue, locks });
  const notices = startNotices(runtime, connection, backup, queue);

  async function retryFailed() {
    await queue.retryFailed();
    await backup.retryUnreadable();
  }

  async function runOnce(signal?: AbortSignal, adding?: Promise<void>) {
    if (adding) void activity.pending.track(adding);
    const letGo = activity.hold();
    let stoppedBy: Awaited<ReturnType<typeof workUntilIdle>> = "cancelled";
    try {
      stoppedBy = await workUntilIdle({ runtime, connection, queue, backup }, signal);
      return { stoppedBy };
    } finally {
      letGo();
      if (!runtime.closing.aborted) {
        await queue.publishNow();
        await backup.publishNow();
        await notices.flush(stoppedBy !== "cancelled");
      }
    }
  }

  let started = false;
  return {
    ...browse,
    settings: runtime.settings,
    revisions: runtime.revisions,
    trust: {
      state: connection.state,
      discover: () => startDiscovery(runtime, finder),
      beginPairing: (endpoint) => beginPairing(runtime, finder, connection, endpoint),
      check: connection.check,
      forget: () => connection.forget(),
    },
    transfers: { ...queue, retryFailed },
    backup,
    freeUp: createFreeUp(runtime, connection, holdings),
    locks,
    notices: {
      async act(action) {
        if (action === "timeLimit") return notices.timeLimitReached();
        await (action === "pause" ? queue.pauseAll() : retryFailed());
        // The button may have woken an app that is doing nothing else.
        if (action === "retry" && !started) await runOnce();
        await backup.publishNow();
        await notices.flush(false);
      },
    },
    start() {
      if (started) return;
      started = true;
      activity.hold();
      spawn(backup.scan());
    },
    wake() {
      notices.appOpened();
      spawn(connection.check());
      spawn(backup.scan());
    },
    runOnce,
    close: runtime.close,
  };
}
