import { View } from "react-native";
import { cn } from "@/lib/cn";
import { FILL_CLASS, type Tone } from "./tone";

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  tone?: Tone;
  className?: string;
}

export function ProgressBar({ value, label, tone = "accent", className }: ProgressBarProps) {
  const percent = Math.min(100, Math.max(0, value * 100 || 0));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      className={cn("h-1 overflow-hidden rounded-full bg-outline/25", className)}
    >
      <View className={cn("h-full rounded-full", FILL_CLASS[tone])} style={{ width: `${percent}%` }} />
    </View>
  );
}
