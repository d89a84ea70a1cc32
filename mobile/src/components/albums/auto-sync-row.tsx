import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";
import { SwitchRow } from "@/components/ui";

export function AutoSyncRow(props: { on: boolean; onChange(on: boolean): void; testID: string }) {
  const { t } = useTranslation("setup");
  return (
    <SwitchRow icon={RefreshCw} label={t("albums.autoSync")} hint={t("albums.autoSyncHint")} {...props} />
  );
}
