import type { Notifier } from "@homeward/engine";
import notifee, { AlarmType, TriggerType } from "react-native-notify-kit";
import { isIos } from "../native";
import { prepare } from "./content";
import { ForegroundService } from "./foreground-service";
import { notificationPermission } from "./permission";

/** notify-kit refuses a time that has passed. */
const SOONEST_MS = 5000;

export const service = new ForegroundService();

let lastTurn: Promise<void> = Promise.resolve();

/** An update that overtook a dismissal would bring the notification back. */
export function inOrder(work: () => Promise<void>): Promise<void> {
  lastTurn = lastTurn.then(work, work);
  return lastTurn;
}

const allowed = async () => (await notificationPermission.read()).status === "granted";

export const notifier: Notifier = {
  show: (id, notice, { silent }) =>
    inOrder(async () => {
      if (notice.kind === "progress") {
        // The service needs no permission: Android then hides its notification.
        if (!isIos()) await service.show(await prepare(id, notice, silent));
      } else if (await allowed()) {
        await notifee.displayNotification(await prepare(id, notice, silent));
      }
    }),

  schedule: (id, notice, at) =>
    inOrder(async () => {
      if (!(await allowed())) return;
      await notifee.createTriggerNotification(await prepare(id, notice, false), {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(at, Date.now() + SOONEST_MS),
        // Inexact, so it needs no permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    }),

  dismiss: (id) =>
    inOrder(async () => {
      await service.dismiss(id);
      await notifee.cancelNotification(id);
    }),
};
