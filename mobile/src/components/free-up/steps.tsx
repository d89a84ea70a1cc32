import type { Proof } from "@homeward/engine";
import Cloud from "lucide-react-native/icons/cloud";
import HardDrive from "lucide-react-native/icons/hard-drive";
import Monitor from "lucide-react-native/icons/monitor";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Smartphone from "lucide-react-native/icons/smartphone";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import {
  Banner,
  EmptyState,
  IconTile,
  ProgressBar,
  Pulse,
  SettingsGroup,
  SettingsRow,
  Text,
} from "@/components/ui";
import { Figure, HeldBack } from "./parts";

export function Estimate({ count, bytes }: { count: number; bytes: number }) {
  const { t } = useTranslation("free-up");
  if (count === 0)
    return <EmptyState icon={Smartphone} title={t("estimate.emptyTitle")} body={t("estimate.emptyBody")} />;
  return (
    <>
      <Figure icon={Smartphone} bytes={bytes} caption={t("estimate.caption", { count })} />
      <SettingsGroup>
        <SettingsRow icon={ShieldCheck} label={t("estimate.checkTitle")} hint={t("estimate.checkBody")} />
        <SettingsRow icon={Monitor} label={t("estimate.stayTitle")} hint={t("estimate.stayBody")} />
      </SettingsGroup>
    </>
  );
}

export function Checking({
  step,
  done,
  total,
}: {
  step: "checking" | "removing";
  done: number;
  total: number;
}) {
  const { t } = useTranslation("free-up");
  const title = t(`progress.${step}`);
  return (
    <View className="items-center gap-3 px-4 pt-4">
      <Pulse>
        <IconTile icon={ShieldCheck} size={64} round />
      </Pulse>
      <Text aria-live="polite" variant="heading" className="mt-1 text-center">
        {title}
      </Text>
      <ProgressBar label={title} value={done / total} className="self-stretch" />
      <Text variant="meta" tabular className="min-h-4">
        {total > 0 ? t("progress.count", { done, total }) : ""}
      </Text>
      <Text variant="secondary" className="text-center">
        {t("progress.hint")}
      </Text>
    </View>
  );
}

export function Confirmation({ proof: { proven, bytes, heldBack } }: { proof: Proof }) {
  const { t } = useTranslation("free-up");
  if (proven.length === 0) {
    return (
      <>
        <EmptyState icon={ShieldCheck} title={t("confirm.noneTitle")} body={t("confirm.noneBody")} />
        <HeldBack items={heldBack} />
      </>
    );
  }
  return (
    <>
      <Figure
        icon={ShieldCheck}
        tone="success"
        bytes={bytes}
        caption={t("confirm.caption", { count: proven.length })}
      />
      <Banner icon={HardDrive} title={t("confirm.onlyCopyTitle")} body={t("confirm.onlyCopyBody")} />
      {Platform.OS === "ios" && (
        <SettingsGroup>
          <SettingsRow icon={Cloud} label={t("confirm.iCloudTitle")} hint={t("confirm.iCloudBody")} />
          <SettingsRow
            icon={Trash}
            label={t("confirm.recentlyDeletedTitle")}
            hint={t("confirm.recentlyDeletedBody")}
          />
        </SettingsGroup>
      )}
      <HeldBack items={heldBack} />
    </>
  );
}
