import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { errorText } from "@/i18n/errors";
import { cn } from "@/lib/cn";
import { Button } from "./button";
import { IconTile } from "./icon";
import { Pulse } from "./skeleton";
import { Text } from "./text";
import type { Tone } from "./tone";

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  body?: string;
  tone?: Tone;
  pulsing?: boolean;
  action?: ComponentProps<typeof Button>;
  className?: string;
  testID?: string;
}

export function EmptyState({ icon, title, body, tone, pulsing, action, className, testID }: EmptyStateProps) {
  const tile = <IconTile icon={icon} size={56} tone={tone} round />;
  return (
    <View
      testID={testID}
      className={cn(
        "items-center gap-4 rounded-card border border-outline/40 border-dashed px-6 py-8",
        className,
      )}
    >
      {pulsing ? <Pulse>{tile}</Pulse> : tile}
      <View className="gap-1.5 self-stretch">
        <Text variant="rowTitle" className="text-center">
          {title}
        </Text>
        {body ? (
          <Text variant="secondary" className="text-center">
            {body}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

export function ErrorState({
  error,
  onRetry,
  className,
}: {
  error: unknown;
  onRetry(): void;
  className?: string;
}) {
  const { t } = useTranslation();
  return (
    <EmptyState
      testID="error-state"
      icon={CircleAlert}
      tone="danger"
      title={t("loadFailed")}
      body={errorText(error)}
      action={{ label: t("tryAgain"), variant: "secondary", onPress: () => onRetry() }}
      className={className}
    />
  );
}
