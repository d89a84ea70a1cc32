import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { platform } from "@/core/platform";
import { useBackupStatus, useConnection, useEngine, useSettings } from "@/hooks/use-engine";
import { codeText } from "@/i18n/errors";
import { attempt, toast } from "@/stores/toast";
import { type BackupAction, describeBackup } from "./describe-backup";
import { warnUntrusted } from "./untrusted-warning";

export function useBackupSummary() {
  const { t } = useTranslation("backup");
  const { paused } = useSettings();
  const summary = describeBackup(useBackupStatus(), useConnection(), t);
  // Jobs that were paused one by one are resumed on their own rows.
  return summary.action === "resume" && !paused ? { ...summary, action: undefined } : summary;
}

/** The label and the work of each thing that a status can offer. */
export function useBackupAction(): (action: BackupAction) => { label: string; onPress(): void } {
  const { t } = useTranslation(["backup", "common"]);
  const engine = useEngine();
  const work: Record<BackupAction, () => unknown> = {
    backUpNow: () => engine.backup.backUpNow(),
    resume: () => engine.transfers.resumeAll(),
    retry: () => engine.transfers.retryFailed(),
    chooseAlbums: () => router.push("/albums"),
    review: () => warnUntrusted(engine),
    openSettings: () => platform.openSystemSettings(),
    async reconnect() {
      const connection = await engine.trust.check();
      if (connection.status === "offline") toast.error(codeText(connection.reason));
    },
  };
  return (action) => ({
    label: action === "openSettings" ? t("common:openSettings") : t(`actions.${action}`),
    onPress: () => void attempt(work[action]),
  });
}
