import { useTranslation } from "react-i18next";
import { OfflineBanner } from "@/components/status/offline-banner";
import { Screen, TabHeader } from "@/components/ui";

export default function FilesTab() {
  const { t } = useTranslation();
  return (
    <Screen inTabs header={<TabHeader title={t("tabs.files")} />}>
      <OfflineBanner />
    </Screen>
  );
}
