import type { ErrorBoundaryProps } from "expo-router";
import { hideAsync } from "expo-splash-screen";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState, Text } from "@/components/ui";
import { AppTheme } from "./app-theme";

/** For an engine that cannot start, or a screen that throws. It needs no provider above it. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  useEffect(() => void hideAsync(), []);
  return (
    <AppTheme>
      <View testID="crash-screen" className="flex-1 justify-center gap-4 bg-page px-5">
        <EmptyState
          icon={CircleAlert}
          tone="danger"
          title={t("crash.title")}
          body={t("crash.body")}
          action={{ label: t("tryAgain"), onPress: retry }}
        />
        <Text selectable variant="mono" tone="muted" numberOfLines={6} className="text-center text-xs">
          {error.message}
        </Text>
      </View>
    </AppTheme>
  );
}
