import type { BackupStatus, ConnectionState } from "@homeward/engine";
import type { ErrorCode } from "@homeward/protocol";
import type { TFunction } from "i18next";
import type { Tone } from "@/components/ui/tone";
import { codeText } from "@/i18n/errors";

export type BackupAction =
  "backUpNow" | "resume" | "retry" | "chooseAlbums" | "reconnect" | "review" | "openSettings";

export interface BackupSummary {
  kind:
    | "stopped"
    | "paused"
    | "off"
    | "waiting"
    | "checking"
    | "working"
    | "failed"
    | "empty"
    | "partial"
    | "done";
  tone: Tone;
  /** For the pill. */
  word: string;
  title: string;
  /** The reason, and what to do. */
  detail?: string;
  action?: BackupAction;
}

/** These pass by themselves, and what is backed up stays so. Any other reason needs the owner. */
const PASSING = new Set<ErrorCode>(["no_wifi", "unreachable", "busy", "only_in_cloud"]);

const MENDED_BY: Partial<Record<ErrorCode, BackupAction>> = {
  unreachable: "reconnect",
  drive_missing: "reconnect",
  local_network_denied: "openSettings",
  photo_access_denied: "openSettings",
};

/** Answers "Am I backed up?". It says yes only when the computer holds every item of the chosen albums. */
export function describeBackup(
  status: BackupStatus,
  connection: ConnectionState,
  t: TFunction<"backup">,
): BackupSummary {
  const { phase, total, synced, left, failed, inCloud, deleted } = status;
  const complete = total > 0 && synced === total;
  const doneTitle = t(status.access === "limited" ? "title.doneLimited" : "title.done");
  const stopped = (cause: ErrorCode, action?: BackupAction): BackupSummary => ({
    kind: "stopped",
    tone: "danger",
    word: t("pill.attention"),
    title: t("title.stopped"),
    detail: codeText(cause),
    action,
  });

  if (connection.status === "untrusted") return stopped(connection.reason, "review");
  const offline = connection.status === "offline";
  const reason =
    offline && (!status.reason || PASSING.has(status.reason)) ? connection.reason : status.reason;
  if (status.access === "denied") return stopped("photo_access_denied", "openSettings");
  if (reason && !PASSING.has(reason)) return stopped(reason, MENDED_BY[reason]);

  if (phase === "paused") {
    return {
      kind: "paused",
      tone: "warning",
      word: t("pill.paused"),
      title: t("title.paused"),
      detail: t("detail.paused"),
      action: "resume",
    };
  }
  if (phase === "off") {
    const manual = total > 0;
    return {
      kind: "off",
      tone: "muted",
      word: t(offline ? "pill.offline" : "pill.off"),
      title: t("title.off"),
      detail: t(manual ? "detail.manual" : "detail.noAlbums"),
      action: manual ? "backUpNow" : "chooseAlbums",
    };
  }
  const checking = {
    kind: "checking",
    tone: "muted",
    word: t(offline ? "pill.offline" : "pill.checking"),
    title: t("title.checking"),
  } as const;
  if (phase === "scanning") return checking;
  if (reason && reason !== "only_in_cloud") {
    const title = complete
      ? doneTitle
      : total === 0
        ? t("title.empty")
        : t("title.waiting", { count: total - synced });
    return {
      kind: "waiting",
      tone: "warning",
      word: t(offline ? "pill.offline" : "pill.waiting"),
      title,
      detail: codeText(reason),
      action: MENDED_BY[reason],
    };
  }
  if (left > 0) {
    return {
      kind: "working",
      tone: "accent",
      word: t("pill.left", { count: left }),
      title: t("title.working", { count: left }),
    };
  }
  if (connection.status === "connecting") return checking;
  if (failed > 0) {
    return {
      kind: "failed",
      tone: "danger",
      word: t("pill.failed", { count: failed }),
      title: t("title.failed", { count: failed }),
      detail: codeText(status.failureCause ?? "internal"),
      action: "retry",
    };
  }
  if (inCloud > 0) {
    return {
      kind: "waiting",
      tone: "warning",
      word: t("pill.waiting"),
      title: t("title.waiting", { count: inCloud }),
      detail: codeText("only_in_cloud"),
    };
  }
  if (deleted > 0) {
    return {
      kind: "partial",
      tone: "muted",
      word: t("pill.skipped", { count: deleted }),
      title: t("title.restDone"),
    };
  }
  if (complete) return { kind: "done", tone: "success", word: t("pill.done"), title: doneTitle };
  return {
    kind: "empty",
    tone: "muted",
    word: t("pill.empty"),
    title: t("title.empty"),
    detail: t("detail.empty"),
  };
}
