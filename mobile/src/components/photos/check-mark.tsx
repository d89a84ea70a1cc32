import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import { Icon } from "@/components/ui";
import { cn } from "@/lib/cn";

export function CheckMark({ checked, overPhoto }: { checked: boolean; overPhoto?: boolean }) {
  const empty = overPhoto ? "border-white bg-black/25" : "border-outline";
  return (
    <View
      className={cn(
        "h-[22px] w-[22px] items-center justify-center rounded-full border-2",
        checked ? "border-accent bg-accent" : empty,
      )}
    >
      {checked && <Icon as={Check} size={14} strokeWidth={3} tone="onAccent" />}
    </View>
  );
}
