import { router, useIsFocused } from "expo-router";
import BrushCleaning from "lucide-react-native/icons/brush-cleaning";
import FolderDown from "lucide-react-native/icons/folder-down";
import { useTranslation } from "react-i18next";
import { SettingsGroup, SettingsRow } from "@/components/ui";
import { useEngineQuery } from "@/hooks/use-engine-query";
import { formatBytes } from "@/i18n/format";

export function StorageGroup() {
  const { t } = useTranslation("settings");
  const { data: estimate } = useEngineQuery(
    "media",
    ["free-up-estimate"],
    ({ freeUp }) => freeUp.estimate(),
    { enabled: useIsFocused() },
  );
  return (
    <SettingsGroup title={t("storage.title")}>
      <SettingsRow
        testID="open-free-up"
        icon={BrushCleaning}
        label={t("storage.freeUp")}
        hint={t("storage.freeUpHint")}
        value={estimate?.bytes ? formatBytes(estimate.bytes) : undefined}
        onPress={() => router.navigate("/free-up")}
      />
      <KeptFilesRow testID="open-kept" />
    </SettingsGroup>
  );
}

export function KeptFilesRow({ testID }: { testID: string }) {
  const { t } = useTranslation("settings");
  return (
    <SettingsRow
      testID={testID}
      icon={FolderDown}
      label={t("storage.kept")}
      hint={t("storage.keptHint")}
      onPress={() => router.navigate("/kept")}
    />
  );
}
