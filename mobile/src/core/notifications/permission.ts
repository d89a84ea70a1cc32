import { Platform } from "react-native";
import notifee, { AuthorizationStatus } from "react-native-notify-kit";
import { preferences } from "../storage";
import type { Grant, Permission } from "../types";

const ASKED = "permissions.notifications.asked";
const ANDROID_13 = 33;

/** Android reports "denied" before it has ever asked. */
async function androidMayAsk(): Promise<boolean> {
  return Platform.OS === "android" && Platform.Version >= ANDROID_13 && !(await preferences.get(ASKED));
}

export const notificationPermission: Permission<Grant> = {
  async read() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) return { status: "granted", canAsk: false };
    const canAsk = authorizationStatus === AuthorizationStatus.NOT_DETERMINED || (await androidMayAsk());
    return { status: canAsk ? "undetermined" : "denied", canAsk };
  },

  async request() {
    await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
    await preferences.set(ASKED, "yes");
    return notificationPermission.read();
  },
};
