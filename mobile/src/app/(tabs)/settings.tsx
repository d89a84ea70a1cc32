import Constants from "expo-constants";
import { useTranslation } from "react-i18next";
import { AppearanceGroup } from "@/components/settings/appearance-group";
import { CacheGroup } from "@/components/settings/cache-group";
import { GeneralGroup } from "@/components/settings/general-group";
import { ServerGroup } from "@/components/settings/server-group";
import { StorageGroup } from "@/components/settings/storage-group";
import { SyncGroup } from "@/components/settings/sync-group";
import { BackupStatusCard } from "@/components/status/backup-status-card";
import { Screen, TabHeader, Text } from "@/components/ui";

export default function SettingsTab() {
  const { t } = useTranslation(["settings", "common"]);
  return (
    <Screen inTabs testID="settings" header={<TabHeader title={t("common:tabs.settings")} />}>
      <BackupStatusCard />
      <ServerGroup />
      <SyncGroup />
      <StorageGroup />
      <AppearanceGroup />
      <GeneralGroup />
      <CacheGroup />
      <Text variant="meta" className="pt-2 text-center">
        {t("version", { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
