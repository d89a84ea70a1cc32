import ShieldAlert from "lucide-react-native/icons/shield-alert";
import Unplug from "lucide-react-native/icons/unplug";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui";
import { useConnection } from "@/hooks/use-engine";
import { codeText } from "@/i18n/errors";
import { useBackupAction } from "./use-backup-summary";

/** Nothing while the computer is there. */
export function OfflineBanner({ className }: { className?: string }) {
  const { t } = useTranslation("backup");
  const connection = useConnection();
  const offer = useBackupAction();

  if (connection.status === "untrusted") {
    return (
      <Banner
        testID="untrusted-banner"
        className={className}
        tone="danger"
        icon={ShieldAlert}
        title={
          connection.reason === "device_removed"
            ? t("offline.removed")
            : t("offline.untrusted", { name: connection.server.name })
        }
        body={t("offline.stopped")}
        actions={[offer("review")]}
      />
    );
  }
  if (connection.status !== "offline") return null;

  const { reason, server } = connection;
  const noWifi = reason === "no_wifi";
  return (
    <Banner
      testID="offline-banner"
      className={className}
      icon={noWifi ? WifiOff : Unplug}
      title={noWifi ? t("offline.noWifi") : t("offline.unreachable", { name: server.name })}
      body={noWifi || reason === "unreachable" ? t("offline.body") : codeText(reason)}
      actions={reason === "local_network_denied" ? [offer("openSettings")] : []}
    />
  );
}
