import type { MediaItem } from "@homeward/engine";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import Monitor from "lucide-react-native/icons/monitor";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";
import { Icon } from "@/components/ui";
import { cn } from "@/lib/cn";

const BADGES = {
  both: { icon: Check, ground: "bg-black/55" },
  server: { icon: Monitor, ground: "bg-black/55" },
  pending: { icon: Clock, ground: "bg-black/55" },
  uploading: { icon: ArrowUp, ground: "bg-accent" },
  failed: { icon: TriangleAlert, ground: "bg-danger" },
};

export function badgeOf({ location, syncState }: MediaItem): keyof typeof BADGES {
  if (location === "server") return "server";
  return syncState === "synced" ? "both" : syncState;
}

export function SyncBadge({ item, small }: { item: MediaItem; small?: boolean }) {
  const badge = badgeOf(item);
  const { icon, ground } = BADGES[badge];
  return (
    <View
      testID={`badge-${badge}`}
      className={cn("items-center justify-center rounded-full", small ? "h-4 w-4" : "h-5 w-5", ground)}
    >
      <Icon
        as={icon}
        size={small ? 10 : 12}
        strokeWidth={2.5}
        tone="onAccent"
        color={badge === "uploading" ? undefined : "white"}
      />
    </View>
  );
}
