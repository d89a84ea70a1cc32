import type { Settings } from "@homeward/engine";
import HardDrive from "lucide-react-native/icons/hard-drive";
import { useTranslation } from "react-i18next";
import { useEngine, useSettings } from "@/hooks/use-engine";
import { formatBytes } from "@/i18n/format";
import { choose } from "@/stores/dialog";
import { attempt } from "@/stores/toast";
import { PickerRow } from "./picker-row";

const MODES: Settings["storageMode"][] = ["serverOnly", "both"];

export function StorageModeRow() {
  const { t } = useTranslation("settings");
  const { downloads } = useEngine();
  const { storageMode } = useSettings();

  async function change(mode: Settings["storageMode"]) {
    const kept = mode === "serverOnly" ? await downloads.kept() : [];
    if (kept.length === 0) return downloads.setStorageMode(mode);
    const answer = await choose({
      title: t("storage.dropTitle", { count: kept.length }),
      message: t("storage.dropBody", {
        size: formatBytes(kept.reduce((sum, file) => sum + file.sizeBytes, 0)),
      }),
      choices: [
        { value: "leave", label: t("storage.leave") },
        { value: "drop", label: t("storage.drop"), destructive: true },
      ],
    });
    if (answer === null) return;
    await downloads.setStorageMode(mode);
    if (answer === "drop") await downloads.removeKept(kept.map(({ path }) => path));
  }

  return (
    <PickerRow
      testID="storage-mode"
      icon={HardDrive}
      label={t("storage.mode")}
      explanation={t("storage.modeHint")}
      options={MODES.map((value) => ({
        value,
        label: t(`storage.${value}`),
        hint: t(`storage.${value}Hint`),
      }))}
      value={storageMode}
      shown={t(`storage.${storageMode}`)}
      onChange={(mode) => attempt(() => change(mode))}
    />
  );
}
