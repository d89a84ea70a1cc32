import Images from "lucide-react-native/icons/images";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui";
import { platform } from "@/core/platform";
import { useEngine } from "@/hooks/use-engine";
import { attempt } from "@/stores/toast";
import { useBackupAction } from "./use-backup-summary";

export function LimitedAccessBanner({ className }: { className?: string }) {
  const { t } = useTranslation("backup");
  const engine = useEngine();
  const offer = useBackupAction();
  const widen = () =>
    attempt(async () => {
      await platform.widenPhotoAccess();
      await engine.backup.scan();
    });
  return (
    <Banner
      testID="limited-access"
      className={className}
      icon={Images}
      title={t("limited.title")}
      body={t("limited.body")}
      actions={[{ label: t("limited.more"), onPress: widen }, offer("openSettings")]}
    />
  );
}
