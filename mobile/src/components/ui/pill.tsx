import { View, type ViewProps } from "react-native";
import { cn } from "@/lib/cn";
import { Text } from "./text";
import { FILL_CLASS, TINT_CLASS, type Tone } from "./tone";

export function Dot({ tone }: { tone: Tone }) {
  return <View className={cn("h-2 w-2 rounded-full", FILL_CLASS[tone])} />;
}

interface PillProps extends ViewProps {
  label: string;
  tone: Tone;
  /** A badge inside a row: smaller, with no dot. */
  small?: boolean;
}

export function Pill({ label, tone, small, className, ...props }: PillProps) {
  return (
    <View
      className={cn(
        "flex-row items-center gap-1.5 rounded-full",
        small ? "px-2 py-0.5" : "px-2.5 py-1",
        TINT_CLASS[tone],
        className,
      )}
      {...props}
    >
      {!small && <Dot tone={tone} />}
      <Text
        tone={tone}
        tabular
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        className={cn("shrink font-medium", small ? "text-xs" : "text-sm")}
      >
        {label}
      </Text>
    </View>
  );
}
