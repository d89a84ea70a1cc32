import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import ExternalLink from "lucide-react-native/icons/external-link";
import Languages from "lucide-react-native/icons/languages";
import { useTranslation } from "react-i18next";
import { useBackupAction } from "@/components/status/use-backup-summary";
import { SettingsGroup, SettingsRow, SwitchRow } from "@/components/ui";
import { useSettings, useUpdateSettings } from "@/hooks/use-engine";
import { usePermission } from "@/hooks/use-permission";
import { languageFor } from "@/i18n";
import { attempt } from "@/stores/toast";

export function GeneralGroup() {
  const { t } = useTranslation("settings");
  const { language, notifications } = useSettings();
  const update = useUpdateSettings();
  const offer = useBackupAction();
  const permission = usePermission("notifications");
  const granted = permission.state?.status === "granted";
  const denied = permission.state?.status === "denied";

  async function setNotifications(on: boolean) {
    if (on && !granted) await permission.request();
    await update({ notifications: on });
  }

  return (
    <SettingsGroup title={t("general")}>
      <SettingsRow
        testID="open-language"
        icon={Languages}
        label={t("language.title")}
        value={language === "auto" ? t("language.auto") : languageFor(language).name}
        onPress={() => router.navigate("/language")}
      />
      <SwitchRow
        testID="notifications"
        icon={denied ? BellOff : Bell}
        label={t("notifications.title")}
        hint={denied ? undefined : t("notifications.hint")}
        on={notifications && granted}
        disabled={denied}
        onChange={(on) => attempt(() => setNotifications(on))}
      />
      {denied && (
        <SettingsRow
          testID="notifications-denied"
          icon={ExternalLink}
          hint={t("notifications.denied")}
          {...offer("openSettings")}
        />
      )}
    </SettingsGroup>
  );
}
