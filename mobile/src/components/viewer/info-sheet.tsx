import type { MediaItem } from "@homeward/engine";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { badgeOf } from "@/components/photos/sync-badge";
import { Sheet, Text } from "@/components/ui";
import { formatBytes, formatClock, formatDateTime } from "@/i18n/format";
import { clockTime } from "./clock-time";

interface InfoSheetProps {
  item: MediaItem;
  open: boolean;
  onClose(): void;
}

export function InfoSheet({ item, open, onClose }: InfoSheetProps) {
  const { t } = useTranslation(["viewer", "photos"]);
  const facts = [
    [t("info.status"), t(`photos:state.${badgeOf(item)}`)],
    [t("info.date"), formatDateTime(clockTime(item.takenAt))],
    [t("info.size"), item.sizeBytes > 0 && formatBytes(item.sizeBytes)],
    [t("info.dimensions"), item.width > 0 && `${item.width} × ${item.height}`],
    [t("info.duration"), item.isVideo && item.durationSec !== null && formatClock(item.durationSec)],
    [t("info.path"), item.serverPath],
    [t("info.parts"), item.parts.length > 1 && item.parts.map(({ name }) => name).join("\n")],
  ] as const;

  return (
    <Sheet testID="info" open={open} onClose={onClose} title={item.filename}>
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <View key={label} accessible className="gap-0.5 border-border border-t py-2.5">
            <Text variant="meta">{label}</Text>
            <Text selectable>{value}</Text>
          </View>
        ))}
    </Sheet>
  );
}
