import { Platform } from "react-native";
import { AlarmType } from "react-native-notify-kit";
import { device } from "../test/fake-device";
import { notifeeNative as native } from "../test/fake-notifee";
import { setAppState, settle } from "../test/setup";
import { notifier, service } from "./notifier";
import { notificationPermission } from "./permission";

const ios = Platform.OS === "ios";
const loud = { silent: false };
const last = () => native.displayNotification.mock.lastCall[0];
const progress = (done) => notifier.show("progress", { kind: "progress", done, total: 9 }, { silent: true });
const denyOnce = () => native.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus: 0 });

afterEach(() => notifier.dismiss("progress"));

test.each([
  [{ kind: "summary", count: 1 }, "1 item backed up"],
  [{ kind: "summary", count: 24 }, "24 items backed up"],
  [{ kind: "failures", count: 2, cause: "source_unreadable" }, "2 items couldn’t be transferred"],
  [{ kind: "needsYou", cause: "disk_full" }, "Your computer’s disk is full"],
])("%j shows, on a channel of its own and with the app open", async (notice, title) => {
  await notifier.show("id", notice, loud);
  expect(last()).toMatchObject({ id: "id", title, body: expect.stringContaining(" ") });
  if (ios) {
    expect(last().ios).toMatchObject({ sound: "default", foregroundPresentationOptions: { banner: true } });
  } else {
    expect(last().android).toMatchObject({
      channelId: notice.kind,
      pressAction: { launchActivity: "default" },
    });
    expect(native.createChannel).toHaveBeenCalledWith(expect.objectContaining({ id: notice.kind }));
  }
});

test("failures offer Retry, and an update makes no sound", async () => {
  await notifier.show("failures", { kind: "failures", count: 3, cause: "internal" }, { silent: true });
  if (ios) {
    expect(native.setNotificationCategories.mock.lastCall[0]).toMatchObject([
      { id: last().ios.categoryId, actions: [{ id: "retry" }] },
    ]);
    expect(last().ios.sound).toBeUndefined();
  } else {
    expect(last().android).toMatchObject({
      onlyAlertOnce: true,
      actions: [{ pressAction: { id: "retry" } }],
    });
  }
});

test("without permission nothing shows, and that is no error", async () => {
  denyOnce();
  await notifier.show("summary", { kind: "summary", count: 1 }, loud);
  expect(native.displayNotification).not.toHaveBeenCalled();
});

test("the reminder is scheduled with no exact alarm, also for a time that has passed", async () => {
  const at = Date.now() + 3 * 86_400_000;
  await notifier.schedule("reminder", { kind: "reminder" }, at);
  await notifier.schedule("reminder", { kind: "reminder" }, 0);
  expect(native.createTriggerNotification).toHaveBeenCalledTimes(2);
  expect(native.createTriggerNotification.mock.calls[0]).toMatchObject([
    { id: "reminder" },
    { timestamp: at, alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } },
  ]);
});

if (ios) {
  test("shows no progress", async () => {
    await progress(1);
    expect(native.displayNotification).not.toHaveBeenCalled();
  });
} else {
  test("progress holds the service, also once the app has gone behind, until it is dismissed", async () => {
    await progress(1);
    const ended = jest.fn();
    void service.runner().then(ended);
    setAppState("background");
    await progress(2);
    expect(last()).toMatchObject({
      body: "2 of 9",
      android: { asForegroundService: true, progress: { current: 2, max: 9 }, actions: [{ title: "Pause" }] },
    });
    await notifier.dismiss("summary");
    expect(ended).not.toHaveBeenCalled();

    await notifier.dismiss("progress");
    await settle();
    expect(native.stopForegroundService).toHaveBeenCalledTimes(1);
    expect(ended).toHaveBeenCalled();
  });

  test("the processor stays awake for as long as the service runs", async () => {
    await progress(1);
    expect(device.stayAwake.mock.lastCall[0]).toBeGreaterThan(0);
    await notifier.dismiss("progress");
    expect(device.stayAwake).toHaveBeenLastCalledWith(0);
  });

  test("the service is neither started nor stopped from the background", async () => {
    setAppState("background");
    await progress(1);
    expect(last().android).toMatchObject({ asForegroundService: false, timeoutAfter: expect.any(Number) });
    await notifier.dismiss("progress");
    expect(native.stopForegroundService).not.toHaveBeenCalled();
  });

  test("a dismissal waits for the update before it", async () => {
    await Promise.all([progress(1), notifier.dismiss("progress")]);
    expect(native.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  test("denied is undetermined until we have asked", async () => {
    const version = jest.spyOn(Platform, "Version", "get").mockReturnValue(34);
    denyOnce();
    expect(await notificationPermission.read()).toEqual({ status: "undetermined", canAsk: true });
    denyOnce();
    expect(await notificationPermission.request()).toEqual({ status: "denied", canAsk: false });
    version.mockRestore();
  });
}
