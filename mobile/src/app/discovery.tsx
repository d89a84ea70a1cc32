import Radar from "lucide-react-native/icons/radar";
import SearchX from "lucide-react-native/icons/search-x";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeptFilesRow } from "@/components/settings/storage-group";
import { ServerList } from "@/components/setup/server-list";
import { Headline, StepDots } from "@/components/setup/setup-parts";
import { useDiscovery } from "@/components/setup/use-discovery";
import { useBackupAction } from "@/components/status/use-backup-summary";
import { Banner, EmptyState, Screen, SettingsGroup } from "@/components/ui";
import { useEngineQuery } from "@/hooks/use-engine-query";
import { codeText } from "@/i18n/errors";

export default function Discovery() {
  const { t } = useTranslation("setup");
  const { phase, servers, restart } = useDiscovery();
  const offer = useBackupAction();
  const { data: hasKept } = useEngineQuery(
    "files",
    ["has-kept"],
    async ({ downloads }) => (await downloads.kept()).length > 0,
  );

  return (
    <Screen testID="discovery" roomy className="pt-12 pb-3">
      <Headline title={t("discovery.title")} body={t("discovery.body")} className="mb-3" />
      {phase === "found" && <ServerList servers={servers} />}
      {phase === "scanning" && (
        <EmptyState
          testID="discovery-scanning"
          pulsing
          icon={Radar}
          title={t("discovery.scanning")}
          body={t("discovery.scanningBody")}
        />
      )}
      {phase === "empty" && (
        <EmptyState
          testID="discovery-empty"
          icon={SearchX}
          title={t("discovery.empty")}
          body={t("discovery.guestHint")}
          action={{ label: t("discovery.scanAgain"), variant: "secondary", onPress: restart }}
        />
      )}
      {phase === "no_wifi" && (
        <Banner
          testID="offline-banner"
          icon={WifiOff}
          title={t("discovery.noWifi")}
          body={t("discovery.noWifiBody")}
        />
      )}
      {phase === "denied" && (
        <EmptyState
          testID="discovery-denied"
          icon={WifiOff}
          tone="danger"
          title={t("discovery.denied")}
          body={codeText("local_network_denied")}
          action={offer("openSettings")}
        />
      )}
      <View className="grow" />
      {hasKept && (
        <SettingsGroup>
          <KeptFilesRow testID="discovery-kept" />
        </SettingsGroup>
      )}
      <StepDots at="computer" />
    </Screen>
  );
}
