import type { MediaItem } from "@homeward/engine";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import Download from "lucide-react-native/icons/download";
import ExternalLink from "lucide-react-native/icons/external-link";
import Info from "lucide-react-native/icons/info";
import Share from "lucide-react-native/icons/share";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { HandoffProgress } from "@/components/files/handoff-progress";
import { mediaFile, remoteFileOfItem } from "@/components/files/outgoing-file";
import { useHandoff } from "@/components/files/use-handoff";
import { goBack, IconButton, Text } from "@/components/ui";
import { useIsOnline } from "@/hooks/use-engine";
import { formatDay, localDate } from "@/i18n/format";
import { clockTime } from "./clock-time";
import { InfoSheet } from "./info-sheet";

export function TitleBar({ item }: { item?: MediaItem }) {
  const { t } = useTranslation();
  return (
    <View className="min-h-14 flex-row items-center gap-1 pr-5 pl-2">
      <IconButton
        testID="viewer-close"
        variant="ghost"
        icon={ChevronLeft}
        label={t("back")}
        onPress={goBack}
      />
      {item && (
        <View className="flex-1">
          <Text role="heading" variant="rowTitle" numberOfLines={1}>
            {formatDay(clockTime(item.takenAt))}
          </Text>
          <Text testID="viewer-name" numberOfLines={1} className="text-white/80 text-xs">
            {localDate(clockTime(item.takenAt)).format("LT")} · {item.filename}
          </Text>
        </View>
      )}
    </View>
  );
}

export function ActionBar({ item }: { item: MediaItem }) {
  const { t } = useTranslation("viewer");
  const online = useIsOnline();
  const handoff = useHandoff();
  const [infoOpen, setInfoOpen] = useState(false);
  const remote = remoteFileOfItem(item);
  return (
    <View className="min-h-14 flex-row items-center justify-around px-2">
      <IconButton
        variant="ghost"
        icon={Share}
        label={t("actions.share")}
        onPress={() => handoff.share([mediaFile(item)])}
      />
      <IconButton
        variant="ghost"
        icon={ExternalLink}
        label={t("actions.open")}
        onPress={() => handoff.openInOtherApp(mediaFile(item))}
      />
      <IconButton
        variant="ghost"
        icon={Download}
        label={t("actions.download")}
        disabled={!remote || !online}
        onPress={() => remote && handoff.download(remote)}
      />
      <IconButton variant="ghost" icon={Info} label={t("actions.info")} onPress={() => setInfoOpen(true)} />
      <InfoSheet item={item} open={infoOpen} onClose={() => setInfoOpen(false)} />
      <HandoffProgress handoff={handoff} />
    </View>
  );
}
