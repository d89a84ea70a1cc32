import { sql } from "kysely";
import type { Runtime } from "../base";
import { Alarm, coalesce } from "../lib/async";
import { throttle } from "../lib/throttle";
import type { Connection } from "../trust/connection";
import type { Runner } from "./runner";

/** Finished jobs that stay in the list. */
const HISTORY = 500;
const TIDY_GAP_MS = 1000;

/** The queue's chores: bringing jobs back when their time comes, freeing staging, and trimming the history. */
export function startUpkeep(runtime: Runtime, connection: Connection, runner: Runner) {
  const { db, ports, activity } = runtime;

  const requeueDue = coalesce(async () => {
    alarm.clear();
    if (!activity.state.getState().active) return;
    const now = ports.clock.now();
    // The longest wait is 30 minutes, so a later time means that the clock has been put back.
    const due = await db
      .updateTable("jobs")
      .set({ state: "queued", retryAt: null, settledAt: null })
      .where((where) => where.or([where("retryAt", "<=", now), where("retryAt", ">", now + 31 * 60_000)]))
      .returning("id")
      .execute();
    if (due.length > 0) resume();
    const { next } = await db
      .selectFrom("jobs")
      .select(sql<number | null>`min(retryAt)`.as("next"))
      .where("retryAt", "is not", null)
      .executeTakeFirstOrThrow();
    if (next !== null && activity.state.getState().active) alarm.set(next - now);
  });
  const alarm = new Alarm(ports.clock, () => activity.work(requeueDue()));

  function resume() {
    runtime.changed("transfers");
    runner.kickHashing();
    runner.kick(0);
  }

  async function admitWhatFits(freeBytes: number) {
    const fitting = await db
      .updateTable("jobs")
      .set({ retryAt: null })
      .where("retryAt", "is not", null)
      .where("error", "=", "disk_full")
      .where("sizeBytes", "<", freeBytes)
      .returning("id")
      .execute();
    if (fitting.length > 0) resume();
  }

  const freeStaging = coalesce(async () => {
    const client = connection.clientNow("bulk");
    if (!client) return;
    for (const { id } of await db.selectFrom("abandoned").select("id").execute()) {
      const revived = db
        .selectFrom("jobs")
        .select("id")
        .where("id", "=", id)
        .where("state", "in", ["queued", "paused"]);
      if (!(await revived.executeTakeFirst())) await client.call("closeTransfer", {}, { id });
      await db.deleteFrom("abandoned").where("id", "=", id).execute();
    }
  });

  const trimHistory = throttle(runtime, TIDY_GAP_MS, async () => {
    const old = db.selectFrom("jobs").select("id").where("state", "=", "done").orderBy("settledAt", "desc");
    await db.deleteFrom("jobs").where("id", "in", old.limit(-1).offset(HISTORY)).execute();
  });

  let lastFreeBytes = -1;
  connection.status.subscribe(({ current }) => {
    if (!current || !activity.state.getState().active) return;
    if (current.freeBytes > lastFreeBytes) activity.work(admitWhatFits(current.freeBytes));
    lastFreeBytes = current.freeBytes;
    // Timers stand still while a device sleeps, so the time is read again with each status.
    activity.work(requeueDue());
    activity.work(freeStaging());
  });
  activity.state.subscribe(() => {
    lastFreeBytes = -1;
    activity.work(requeueDue());
  });

  return {
    freeStaging,
    afterWork(allSucceeded: boolean) {
      if (!allSucceeded) activity.work(requeueDue());
      trimHistory.soon();
    },
  };
}
