import { AppState } from "react-native";
import notifee, { AndroidForegroundServiceType, type Notification } from "react-native-notify-kit";
import { device, report } from "../native";

/** With no service to take it down, a killed process would leave the notification for good. */
const ORPHAN_MS = 10 * 60 * 1000;
/** A service does not keep the processor from sleeping. Each update renews this, so a stuck backup lets go. */
const AWAKE_MS = 60 * 60 * 1000;

/** Android's progress notification, and the service that keeps a backup running behind it. */
export class ForegroundService {
  private shown: Notification | null = null;
  private running: { ended: Promise<void>; end(): void } | null = null;

  /** For notify-kit, which keeps JavaScript's timers going until this resolves. */
  readonly runner = (): Promise<void> => this.running?.ended ?? Promise.resolve();

  async show(notification: Notification): Promise<void> {
    this.shown = notification;
    // Android refuses a start from the background, where the background task keeps the process alive instead.
    const starts = !this.running && AppState.currentState === "active";
    if (starts) {
      let end = () => {};
      this.running = { ended: new Promise((resolve) => (end = resolve)), end };
    }
    const backing = this.running
      ? {
          asForegroundService: true,
          foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC],
        }
      : { timeoutAfter: ORPHAN_MS };
    try {
      await notifee.displayNotification({
        ...notification,
        android: { ...notification.android, ...backing },
      });
    } catch (error) {
      if (starts) this.ended();
      throw error;
    }
    if (this.running) await device.stayAwake(AWAKE_MS);
  }

  /** The app has come to the front: a backup that began behind it gets the service now. */
  async promote(): Promise<void> {
    if (this.shown && !this.running) await this.show(this.shown);
  }

  async dismiss(id: string): Promise<void> {
    if (this.shown?.id !== id) return;
    try {
      // Stopping a service that is not running starts it first, which from the background is a crash.
      if (this.running) await notifee.stopForegroundService();
    } finally {
      this.ended();
    }
  }

  /** Also for when the system has stopped the service. */
  ended(): void {
    if (this.running) device.stayAwake(0).catch(report);
    this.running?.end();
    this.running = null;
    this.shown = null;
  }
}
