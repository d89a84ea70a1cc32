import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { useStore } from "zustand";
import { Pill } from "@/components/ui";
import { useEngine, useSettings } from "@/hooks/use-engine";
import type { BackupSummary } from "./describe-backup";
import { useBackupSummary } from "./use-backup-summary";

const AT_REST = new Set<BackupSummary["kind"]>(["done", "partial", "empty"]);

/** The backup's state in a word or, while that is at rest, the other transfers'. Opens Transfers. */
export function StatusPill() {
  const { t } = useTranslation("backup");
  const { transfers } = useEngine();
  const unfinished = useStore(transfers.state, (state) => state.unfinished);
  const failed = useStore(transfers.state, (state) => state.failed);
  const { paused } = useSettings();
  const backup = useBackupSummary();

  function reading(): Pick<BackupSummary, "word" | "tone"> {
    if (!AT_REST.has(backup.kind)) return backup;
    if (paused) return { word: t("pill.paused"), tone: "warning" };
    if (unfinished > 0) return { word: t("pill.left", { count: unfinished }), tone: "accent" };
    return failed > 0 ? { word: t("pill.failed", { count: failed }), tone: "danger" } : backup;
  }
  const { word, tone } = reading();

  return (
    <Pressable
      role="button"
      testID="status-pill"
      aria-label={t("pill.label", { status: word })}
      onPress={() => router.navigate("/transfers")}
      className="min-h-11 max-w-[50%] justify-center active:opacity-70"
    >
      <Pill label={word} tone={tone} />
    </Pressable>
  );
}
