import { useMutation } from "@tanstack/react-query";
import Images from "lucide-react-native/icons/images";
import Wifi from "lucide-react-native/icons/wifi";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useBackupAction } from "@/components/status/use-backup-summary";
import { Button, Card, IconTile, Pill, Screen, Text } from "@/components/ui";
import { usePermission } from "@/hooks/use-permission";
import { toast } from "@/stores/toast";
import { Headline, StepDots } from "./setup-parts";

const ICONS = { localNetwork: Wifi, photos: Images };
const BADGES = {
  granted: { word: "allowed", tone: "success" },
  full: { word: "allowed", tone: "success" },
  limited: { word: "limited", tone: "warning" },
  denied: { word: "denied", tone: "danger" },
} as const;

/** Asks for both in turn. It stays only to show a refusal, with the way to undo it. */
export function Permissions({ onContinue }: { onContinue(): void }) {
  const { t } = useTranslation(["setup", "common"]);
  const both = [usePermission("localNetwork"), usePermission("photos")];
  const refused = both.some(({ state }) => state?.status === "denied");

  const ask = useMutation({
    async mutationFn() {
      let newlyRefused = false;
      for (const { state, request } of both) {
        if (state && state.status !== "undetermined") continue;
        if ((await request()).status === "denied") newlyRefused = true;
      }
      if (!newlyRefused) onContinue();
    },
    onError: toast.error,
  });

  return (
    <Screen
      testID="permissions"
      roomy
      className="pt-12"
      footer={
        <>
          <Button
            testID="onboarding-continue"
            size="large"
            variant={refused ? "secondary" : "primary"}
            label={refused ? t("permissions.continueAnyway") : t("common:continue")}
            busy={ask.isPending}
            onPress={() => ask.mutate()}
          />
          <StepDots at="permissions" />
        </>
      }
    >
      <Headline title={t("permissions.title")} body={t("permissions.body")} className="mb-3" />
      <PermissionCard name="localNetwork" />
      <PermissionCard name="photos" />
    </Screen>
  );
}

function PermissionCard({ name }: { name: keyof typeof ICONS }) {
  const { t } = useTranslation("setup");
  const offer = useBackupAction();
  const status = usePermission(name).state?.status ?? "undetermined";
  const badge = status === "undetermined" ? null : BADGES[status];
  const denied = status === "denied";
  return (
    <Card testID={`permission-${name}`} className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={ICONS[name]} size={44} tone={denied ? "danger" : "accent"} round />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Text variant="rowTitle">{t(`permissions.${name}.title`)}</Text>
            {badge && <Pill small tone={badge.tone} label={t(`permissions.${badge.word}`)} />}
          </View>
          <Text variant="secondary">{t(`permissions.${name}.${denied ? "denied" : "body"}`)}</Text>
        </View>
      </View>
      {denied && <Button {...offer("openSettings")} />}
    </Card>
  );
}
