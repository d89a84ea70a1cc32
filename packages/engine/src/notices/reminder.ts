import type { Base } from "../core";
import { backupIsOn, type Situation } from "./situation";

const ID = "reminder";
const DUE_AT = "notices.reminderAt";
const REMIND_AFTER_MS = 3 * 24 * 60 * 60_000;
/** While backup can run, the reminder is pushed back no more often than this. */
const PUSH_BACK_MS = 10 * 60_000;

/** Always scheduled in advance, for three days after backup last could run, so it needs no waking of the app. */
export async function followReminder({ facts, ports }: Base, situation: Situation): Promise<void> {
  const { now, settings, connection, backup } = situation;
  const dueAt = await facts.get<number>(DUE_AT);
  if (!settings.notifications || !backupIsOn(situation)) {
    if (dueAt === null) return;
    await ports.notifier.dismiss(ID);
    return facts.set(DUE_AT, null);
  }

  const blocked =
    backup.phase === "paused" || (backup.phase === "waiting" && backup.reason !== "only_in_cloud");
  const canRun = connection.status === "online" && backup.phase !== "scanning" && !blocked;
  const wanted = now + REMIND_AFTER_MS;
  if (dueAt !== null && !(canRun && Math.abs(wanted - dueAt) >= PUSH_BACK_MS)) return;
  if (dueAt !== null && dueAt <= now) await ports.notifier.dismiss(ID);
  await ports.notifier.schedule(ID, { kind: "reminder" }, wanted);
  await facts.set(DUE_AT, wanted);
}
