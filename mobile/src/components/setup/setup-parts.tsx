import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui";
import { cn } from "@/lib/cn";

const STEPS = ["welcome", "permissions", "computer", "albums"] as const;

export function StepDots({ at }: { at: (typeof STEPS)[number] }) {
  const { t } = useTranslation("setup");
  return (
    <View
      accessible
      role="img"
      aria-label={t("step", { step: STEPS.indexOf(at) + 1, steps: STEPS.length })}
      className="flex-row justify-center gap-1.5 py-2"
    >
      {STEPS.map((step) => (
        <View
          key={step}
          className={cn("h-1.5 rounded-full", step === at ? "w-5 bg-accent" : "w-1.5 bg-outline/40")}
        />
      ))}
    </View>
  );
}

export function Headline({ title, body, className }: { title: string; body: string; className?: string }) {
  return (
    <View className={cn("gap-2", className)}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text tone="muted" className="text-md leading-[22px]">
        {body}
      </Text>
    </View>
  );
}
