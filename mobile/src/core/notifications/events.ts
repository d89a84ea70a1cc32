import type { Engine } from "@homeward/engine";
import { AppState } from "react-native";
import notifee, { type Event, EventType, type Notification } from "react-native-notify-kit";
import { isIos, report } from "../native";
import type { NoticeScreen } from "../notice-text";
import { inOrder, service } from "./notifier";

/** Android has ended the foreground service. notify-kit sends it, but has no name for it. */
const SERVICE_TIMED_OUT: number = 9;

export type NoticeAction = Parameters<Engine["notices"]["act"]>[0];

const listeners = new Set<(screen: NoticeScreen) => void>();
/** A tap that came before any screen was there to hear it. */
let unheard: NoticeScreen | null = null;
let anyTap = false;

function opened(notification: Notification | undefined): void {
  const screen = notification?.data?.opens === "transfers" ? "transfers" : "photos";
  anyTap = true;
  if (listeners.size === 0) unheard = screen;
  for (const listener of listeners) listener(screen);
}

export function onNotificationOpened(listener: (screen: NoticeScreen) => void): () => void {
  listeners.add(listener);
  if (unheard) listener(unheard);
  unheard = null;
  // iOS sends the tap that started the app as an event. Android may not.
  if (!isIos()) {
    notifee.getInitialNotification().then((initial) => {
      if (initial && !anyTap) opened(initial.notification);
    }, report);
  }
  return () => listeners.delete(listener);
}

/** Once, as the bundle loads: a button or a tap can start the app with no screen. */
export function handleNotificationEvents(act: (action: NoticeAction) => Promise<void>): void {
  async function handle({ type, detail }: Event): Promise<void> {
    const button = detail.pressAction?.id;
    if (type === EventType.PRESS) {
      opened(detail.notification);
    } else if (type === EventType.ACTION_PRESS && (button === "retry" || button === "pause")) {
      if (isIos()) opened(detail.notification);
      await act(button);
    } else if (type === SERVICE_TIMED_OUT) {
      service.ended();
      await act("timeLimit");
    }
  }
  const handleOrReport = (event: Event) => handle(event).catch(report);

  notifee.onBackgroundEvent(handleOrReport);
  notifee.onForegroundEvent(handleOrReport);
  if (isIos()) return;
  notifee.registerForegroundService(service.runner);
  AppState.addEventListener("change", (state) => {
    if (state === "active") inOrder(() => service.promote()).catch(report);
  });
}
