import type { Notice } from "@homeward/engine";
import type { i18n } from "@/i18n";

export type NoticeScreen = "transfers" | "photos";

export interface NoticeText {
  title: string;
  body: string;
  opens: NoticeScreen;
  action: { id: "retry" | "pause"; title: string } | null;
}

export function describeNotice(notice: Notice, t: typeof i18n.t): NoticeText {
  switch (notice.kind) {
    case "summary":
      return {
        title: t("notifications:summary.title", { count: notice.count }),
        body: t("notifications:summary.body"),
        opens: "photos",
        action: null,
      };
    case "failures":
      return {
        title: t("notifications:failures.title", { count: notice.count }),
        body: t(`errors:${notice.cause}`),
        opens: "transfers",
        action: { id: "retry", title: t("notifications:failures.retry") },
      };
    case "needsYou":
      return {
        title: t(`notifications:needsYou.${notice.cause}`),
        body: t(`errors:${notice.cause}`),
        opens: "photos",
        action: null,
      };
    case "reminder":
      return {
        title: t("notifications:reminder.title"),
        body: t("notifications:reminder.body"),
        opens: "photos",
        action: null,
      };
    case "progress":
      return {
        title: t("notifications:progress.title"),
        body: t("notifications:progress.body", { done: notice.done, total: notice.total }),
        opens: "transfers",
        action: { id: "pause", title: t("notifications:progress.pause") },
      };
  }
}
