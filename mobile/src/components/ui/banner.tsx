import type { LucideIcon } from "lucide-react-native";
import { Pressable, View } from "react-native";
import { cn } from "@/lib/cn";
import { Icon } from "./icon";
import { Text } from "./text";
import { TINT_CLASS, type Tone } from "./tone";

interface BannerProps {
  icon: LucideIcon;
  title: string;
  body?: string;
  tone?: Tone;
  actions?: { label: string; onPress(): void; testID?: string }[];
  className?: string;
  testID?: string;
}

export function Banner({
  icon,
  title,
  body,
  tone = "warning",
  actions = [],
  className,
  testID,
}: BannerProps) {
  return (
    <View
      testID={testID}
      aria-live="polite"
      className={cn(
        "flex-row gap-2.5 rounded-card p-3",
        actions.length > 0 && "pb-0",
        TINT_CLASS[tone],
        className,
      )}
    >
      <Icon as={icon} size={18} tone={tone} />
      <View className="flex-1">
        <Text tone={tone === "muted" ? "default" : tone} className="font-semibold text-sm">
          {title}
        </Text>
        {body ? (
          <Text variant="secondary" className="mt-0.5">
            {body}
          </Text>
        ) : null}
        <View className="flex-row flex-wrap gap-x-5">
          {actions.map(({ label, onPress, testID: id }) => (
            <Pressable
              key={label}
              role="button"
              testID={id}
              onPress={() => onPress()}
              className="min-h-11 min-w-11 shrink justify-center active:opacity-70"
            >
              <Text className="font-semibold text-sm underline">{label}</Text>
            </Pressable>
          ))}
        </View>
      </View>
    </View>
  );
}
