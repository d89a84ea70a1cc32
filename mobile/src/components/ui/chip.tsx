import { Pressable, View } from "react-native";
import { cn } from "@/lib/cn";
import { haptics } from "@/lib/haptics";
import { Text } from "./text";

interface ChipProps {
  label: string;
  selected: boolean;
  onPress(): void;
  testID?: string;
}

/** One of a set, of which one is chosen. */
export function Chip({ label, selected, onPress, testID }: ChipProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      testID={testID}
      className="min-h-11 justify-center active:opacity-70"
      onPress={() => {
        haptics.select();
        onPress();
      }}
    >
      <View
        className={cn(
          "min-w-11 items-center rounded-full border px-3 py-1.5",
          selected ? "border-accent bg-accent-tint" : "border-border bg-card",
        )}
      >
        <Text
          tone={selected ? "accent" : "muted"}
          tabular
          className={cn("text-sm", selected ? "font-semibold" : "font-medium")}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
