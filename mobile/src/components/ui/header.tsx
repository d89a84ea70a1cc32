import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "./button";
import { Text } from "./text";

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** What trails the title: a pill or buttons. */
  children?: ReactNode;
}

export function TabHeader({ title, subtitle, children }: HeaderProps) {
  return (
    <View className="min-h-14 flex-row items-center gap-2 px-5 py-1">
      <Titles variant="title" title={title} subtitle={subtitle} />
      {children}
    </View>
  );
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function PageHeader({
  title,
  subtitle,
  children,
  onBack = goBack,
}: HeaderProps & { onBack?(): void }) {
  const { t } = useTranslation();
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-5 py-1">
      <IconButton icon={ChevronLeft} label={t("back")} testID="back" onPress={() => onBack()} />
      <Titles variant="heading" title={title} subtitle={subtitle} />
      {children}
    </View>
  );
}

function Titles({ variant, title, subtitle }: HeaderProps & { variant: "title" | "heading" }) {
  return (
    <View className="flex-1">
      <Text role="heading" variant={variant} numberOfLines={2}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="secondary" numberOfLines={1}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}
