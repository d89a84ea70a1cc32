import type { MediaItem } from "@homeward/engine";
import { captureDay } from "@homeward/protocol";
import { router } from "expo-router";
import Play from "lucide-react-native/icons/play";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Icon, Text } from "@/components/ui";
import { formatClock, formatDay } from "@/i18n/format";
import { cn } from "@/lib/cn";
import { haptics } from "@/lib/haptics";
import { CheckMark } from "./check-mark";
import { setSelected, useSelection } from "./selection";
import { badgeOf, SyncBadge } from "./sync-badge";
import { Thumbnail } from "./thumbnail";
import { useTimelineItem } from "./use-timeline";

interface TileProps {
  index: number;
  dense: boolean;
}

export const Tile = memo(function Tile(props: TileProps) {
  const item = useTimelineItem(props.index);
  return item ? <LoadedTile item={item} {...props} /> : <View className="flex-1 bg-quiet" />;
});

function LoadedTile({ item, index, dense }: TileProps & { item: MediaItem }) {
  const { t } = useTranslation("photos");
  const selecting = useSelection((ids) => ids.size > 0);
  const selected = useSelection((ids) => ids.has(item.id));
  const toggle = () => {
    haptics.select();
    setSelected([item.id], !selected);
  };
  const facts = [
    item.filename,
    item.isVideo && t("video"),
    formatDay(captureDay(item.takenAt)),
    t(`state.${badgeOf(item)}`),
  ];

  return (
    <Pressable
      testID="tile"
      role={selecting ? "checkbox" : "button"}
      aria-checked={selecting ? selected : undefined}
      aria-label={facts.filter(Boolean).join(", ")}
      accessibilityActions={[{ name: "longpress", label: t("selection.select") }]}
      onAccessibilityAction={toggle}
      delayLongPress={350}
      onLongPress={toggle}
      onPress={selecting ? toggle : () => router.navigate({ pathname: "/viewer", params: { index } })}
      className={cn("flex-1 bg-accent-tint active:opacity-70", selected && (dense ? "p-1.5" : "p-2.5"))}
    >
      <View className={cn("flex-1 justify-end overflow-hidden", selected && "rounded-lg")}>
        <Thumbnail item={item} />
        <View className={cn("flex-row items-center justify-end", dense ? "p-0.5" : "p-1.5")}>
          {item.isVideo && <VideoLength seconds={item.durationSec} dense={dense} />}
          <SyncBadge item={item} small={dense} />
        </View>
      </View>
      {selecting && (
        <View className="absolute top-1 left-1">
          <CheckMark checked={selected} overPhoto />
        </View>
      )}
    </Pressable>
  );
}

function VideoLength({ seconds, dense }: { seconds: number | null; dense: boolean }) {
  return (
    <View
      className={cn(
        "mr-auto shrink flex-row items-center gap-1 rounded-full bg-black/55",
        dense ? "h-4 px-1" : "h-5 px-1.5",
      )}
    >
      {(!dense || seconds === null) && <Icon as={Play} size={9} strokeWidth={4} color="white" />}
      {seconds !== null && (
        <Text
          tabular
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          className="shrink font-medium text-2xs text-white"
        >
          {formatClock(seconds)}
        </Text>
      )}
    </View>
  );
}
