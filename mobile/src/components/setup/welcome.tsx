import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Wifi from "lucide-react-native/icons/wifi";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, IconTile, Screen, Text } from "@/components/ui";
import { Logo } from "./logo";
import { Headline, StepDots } from "./setup-parts";

const BENEFITS = [
  { name: "local", icon: Wifi },
  { name: "private", icon: LockKeyhole },
  { name: "automatic", icon: RefreshCw },
] as const;

export function Welcome({ onContinue }: { onContinue(): void }) {
  const { t } = useTranslation("setup");
  return (
    <Screen
      testID="onboarding"
      roomy
      className="justify-center gap-7 pt-6"
      footer={
        <>
          <Button testID="onboarding-start" size="large" label={t("welcome.start")} onPress={onContinue} />
          <StepDots at="welcome" />
        </>
      }
    >
      <Logo size={84} />
      <Headline title={t("welcome.title")} body={t("welcome.body")} />
      <View className="gap-5">
        {BENEFITS.map(({ name, icon }) => (
          <View key={name} className="flex-row items-center gap-3.5">
            <IconTile icon={icon} size={36} round />
            <View className="flex-1">
              <Text variant="rowTitle">{t(`welcome.${name}.title`)}</Text>
              <Text variant="secondary">{t(`welcome.${name}.body`)}</Text>
            </View>
          </View>
        ))}
      </View>
    </Screen>
  );
}
