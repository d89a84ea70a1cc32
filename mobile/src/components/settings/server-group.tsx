import { router } from "expo-router";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import Unlink from "lucide-react-native/icons/unlink";
import { useTranslation } from "react-i18next";
import { ComputerRow } from "@/components/setup/computer-row";
import { SettingsGroup, SettingsRow } from "@/components/ui";
import { useConnection, useEngine } from "@/hooks/use-engine";
import { useNow } from "@/hooks/use-now";
import { formatAgo } from "@/i18n/format";
import { confirm } from "@/stores/dialog";
import { attempt } from "@/stores/toast";

const TONES = { connecting: "muted", online: "success", offline: "warning", untrusted: "danger" } as const;

export function ServerGroup() {
  const { t } = useTranslation("settings");
  const { trust } = useEngine();
  const connection = useConnection();
  const now = useNow(30_000);
  if (connection.status === "unpaired") return null;
  const { status, server } = connection;

  async function forget() {
    const sure = await confirm({
      title: t("server.forgetTitle", { name: server.name }),
      message: t("server.forgetBody"),
      confirmLabel: t("server.forgetConfirm"),
      destructive: true,
    });
    if (sure) await attempt(() => trust.forget());
  }

  return (
    <SettingsGroup title={t("server.title")}>
      <ComputerRow
        computer={server}
        tone={TONES[status]}
        status={t(`server.${status}`, { when: formatAgo(server.lastSeenAt, now) })}
      />
      <SettingsRow
        testID="open-transfers"
        icon={ArrowUpDown}
        label={t("server.transfers")}
        onPress={() => router.navigate("/transfers")}
      />
      <SettingsRow
        testID="forget"
        icon={Unlink}
        label={t("server.forget")}
        destructive
        trailing={null}
        onPress={forget}
      />
    </SettingsGroup>
  );
}
