import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { AppState } from "react-native";
import { getEngine } from "./engine";
import { device, isIos, report } from "./native";
import { handleNotificationEvents } from "./notifications/events";

const TASK = "backup";
const INTERVAL_MINUTES = 15;
/** Android gives no warning. It allows a task ten minutes, and a notification's button one. */
const ANDROID_TASK_MS = 9 * 60 * 1000;
const ANDROID_BUTTON_MS = 50 * 1000;

/** Works the queue until it is empty or the system wants its time back. */
async function runInBackground(androidLimitMs: number): Promise<void> {
  const run = new AbortController();
  const expiry = device.addListener("onTaskExpired", () => run.abort());
  const limit = isIos() ? undefined : setTimeout(() => run.abort(), androidLimitMs);
  try {
    await (await getEngine()).runOnce(run.signal);
  } finally {
    expiry.remove();
    clearTimeout(limit);
  }
}

defineTask(TASK, async () => {
  try {
    await runInBackground(ANDROID_TASK_MS);
    return BackgroundTaskResult.Success;
  } catch (error) {
    report(error);
    return BackgroundTaskResult.Failed;
  }
});
registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }).catch(report);

handleNotificationEvents(async (action) => {
  await (await getEngine()).notices.act(action);
  if (action === "retry" && AppState.currentState !== "active") await runInBackground(ANDROID_BUTTON_MS);
});
