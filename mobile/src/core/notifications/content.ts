import type { Notice } from "@homeward/engine";
import notifee, {
  AndroidGroupAlertBehavior,
  AndroidImportance,
  AndroidStyle,
  type Notification,
} from "react-native-notify-kit";
import { i18n } from "@/i18n";
import { isIos } from "../native";
import { describeNotice } from "../notice-text";

const IMPORTANCE: Record<Notice["kind"], AndroidImportance> = {
  summary: AndroidImportance.DEFAULT,
  failures: AndroidImportance.DEFAULT,
  needsYou: AndroidImportance.HIGH,
  reminder: AndroidImportance.DEFAULT,
  progress: AndroidImportance.LOW,
};

/** Declares the kind's channel or buttons first, every time, so that they follow the language. */
export async function prepare(id: string, notice: Notice, silent: boolean): Promise<Notification> {
  const { kind } = notice;
  const { title, body, opens, action } = describeNotice(notice, i18n.t);
  const content = { id, title, body, data: { opens } };

  if (isIos()) {
    // A button that leaves the app closed would get a few seconds to do its work.
    if (action)
      await notifee.setNotificationCategories([{ id: kind, actions: [{ ...action, foreground: true }] }]);
    return {
      ...content,
      ios: {
        threadId: kind,
        ...(action && { categoryId: kind }),
        ...(silent ? { interruptionLevel: "passive" } : { sound: "default" }),
        foregroundPresentationOptions: { banner: !silent, sound: !silent, list: true, badge: false },
      },
    };
  }

  await notifee.createChannel({
    id: kind,
    name: i18n.t(`notifications:${kind}.channel`),
    importance: IMPORTANCE[kind],
    ...(kind !== "progress" && { sound: "default" }),
  });
  return {
    ...content,
    android: {
      channelId: kind,
      smallIcon: "ic_notification",
      pressAction: { id: "default" },
      ...(action && { actions: [{ title: action.title, pressAction: { id: action.id } }] }),
      ...(notice.kind === "progress"
        ? {
            ongoing: true,
            autoCancel: false,
            progress: { max: Math.max(notice.total, 1), current: notice.done },
          }
        : { style: { type: AndroidStyle.BIGTEXT, text: body }, showTimestamp: true }),
      // onlyAlertOnce alone would sound again after a swipe. A group that alerts only for its summary never does.
      ...(silent && {
        onlyAlertOnce: true,
        groupId: id,
        groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
      }),
    },
  };
}
