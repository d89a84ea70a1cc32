import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import ArrowUpFromLine from "lucide-react-native/icons/arrow-up-from-line";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import Images from "lucide-react-native/icons/images";
import SunMedium from "lucide-react-native/icons/sun-medium";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useStore } from "zustand";
import { AutoSyncRow } from "@/components/albums/auto-sync-row";
import { SettingsGroup, SettingsRow, SwitchRow } from "@/components/ui";
import { useEngine, useSettings, useUpdateSettings } from "@/hooks/use-engine";
import { toast } from "@/stores/toast";
import { StorageModeRow } from "./storage-mode-row";

export function SyncGroup() {
  const { t } = useTranslation(["settings", "backup", "common"]);
  const { backup } = useEngine();
  const total = useStore(backup.state, (status) => status.total);
  const { autoSync, fetchCloudOriginals, keepScreenAwake } = useSettings();
  const update = useUpdateSettings();
  const backUpNow = useMutation({
    mutationFn: () => backup.backUpNow(),
    onSuccess: () => toast.show(t("sync.checked")),
    onError: toast.error,
  });

  return (
    <SettingsGroup title={t("sync.title")} note={t("sync.wifiOnly")}>
      <AutoSyncRow testID="auto-sync" on={autoSync} onChange={(on) => update({ autoSync: on })} />
      <SettingsRow
        testID="open-albums"
        icon={Images}
        label={t("sync.albums")}
        value={t("common:items", { count: total })}
        onPress={() => router.navigate("/albums")}
      />
      <StorageModeRow />
      {Platform.OS === "ios" && (
        <SwitchRow
          testID="cloud-originals"
          icon={CloudDownload}
          label={t("sync.cloud")}
          hint={t("sync.cloudHint")}
          on={fetchCloudOriginals}
          onChange={(on) => update({ fetchCloudOriginals: on })}
        />
      )}
      <SwitchRow
        testID="keep-awake"
        icon={SunMedium}
        label={t("sync.keepAwake")}
        hint={t("sync.keepAwakeHint")}
        on={keepScreenAwake}
        onChange={(on) => update({ keepScreenAwake: on })}
      />
      <SettingsRow
        testID="back-up-now"
        icon={ArrowUpFromLine}
        label={t("backup:actions.backUpNow")}
        hint={t("sync.backUpNowHint")}
        trailing={null}
        disabled={backUpNow.isPending}
        onPress={backUpNow.mutate}
      />
    </SettingsGroup>
  );
}
