import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { DeviceEventEmitter, Platform } from "react-native";
import { EventType } from "react-native-notify-kit";
import "./background";
import { getEngine } from "./engine";
import { onNotificationOpened } from "./notifications/events";
import { notifier } from "./notifications/notifier";
import { deviceEvents } from "./test/fake-device";
import { notifeeNative as native } from "./test/fake-notifee";
import { setAppState, settle } from "./test/setup";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  ...jest.requireActual("../../node_modules/expo-background-task/src/BackgroundTask.types"),
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock("./engine", () => ({ getEngine: jest.fn() }));

const [[name, task]] = defineTask.mock.calls;
const [registration] = registerTaskAsync.mock.calls;
const engine = { runOnce: jest.fn(), notices: { act: jest.fn() } };
getEngine.mockResolvedValue(engine);

function emit(type, detail = {}) {
  DeviceEventEmitter.emit("app.notifee.notification-event", { type, detail });
  return settle();
}

test("the task is defined at load, for every 15 minutes", () => {
  expect(registration).toEqual([name, { minimumInterval: 15 }]);
});

test("a run is aborted when the system wants its time back", async () => {
  jest.useFakeTimers();
  engine.runOnce.mockImplementationOnce(
    (signal) => new Promise((resolve) => signal.addEventListener("abort", resolve)),
  );
  const run = task();
  await jest.advanceTimersByTimeAsync(8 * 60_000);
  expect(engine.runOnce.mock.lastCall[0].aborted).toBe(false);
  if (Platform.OS === "ios") deviceEvents.emit("onTaskExpired");
  else jest.advanceTimersByTime(60_000);
  expect(await run).toBe(BackgroundTaskResult.Success);
  jest.useRealTimers();
});

test("an engine that cannot start fails this run only", async () => {
  const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
  getEngine.mockRejectedValueOnce(new Error("The keychain is locked."));
  expect(await task()).toBe(BackgroundTaskResult.Failed);
  expect(await task()).toBe(BackgroundTaskResult.Success);
  warn.mockRestore();
});

test("a tap that started the app reaches the first screen, once", async () => {
  const notification = { data: { opens: "transfers" } };
  await emit(EventType.PRESS, { notification });
  native.getInitialNotification.mockResolvedValueOnce({ notification });
  const opened = jest.fn();
  onNotificationOpened(opened)();
  const stop = onNotificationOpened(opened);
  await settle();
  stop();
  expect(opened.mock.calls).toEqual([["transfers"]]);
});

test("buttons reach the engine, and Retry works the queue with the app closed", async () => {
  setAppState("background");
  await emit(EventType.ACTION_PRESS, { pressAction: { id: "pause" } });
  expect(engine.runOnce).not.toHaveBeenCalled();
  await emit(EventType.ACTION_PRESS, { pressAction: { id: "retry" } });
  expect(engine.notices.act.mock.calls).toEqual([["pause"], ["retry"]]);
  expect(engine.runOnce).toHaveBeenCalledTimes(1);
});

if (Platform.OS === "android") {
  test("a backup gets the service when the app opens, and loses it at the time limit", async () => {
    setAppState("background");
    await notifier.show("progress", { kind: "progress", done: 1, total: 2 }, { silent: true });
    setAppState("active");
    await settle();
    expect(native.displayNotification.mock.lastCall[0].android.asForegroundService).toBe(true);

    await emit(9);
    expect(engine.notices.act).toHaveBeenCalledWith("timeLimit");
    await notifier.dismiss("progress");
    expect(native.stopForegroundService).not.toHaveBeenCalled();
  });
}
