import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProgressBar, Text } from "@/components/ui";
import { formatBytes } from "@/i18n/format";

interface ByteProgressProps {
  label: string;
  bytesDone: number;
  /** 0 while it is not known. */
  sizeBytes: number;
}

export function ByteProgress({ label, bytesDone, sizeBytes }: ByteProgressProps) {
  const { t } = useTranslation("files");
  return (
    <View className="gap-2">
      <ProgressBar label={label} value={bytesDone / sizeBytes} />
      <View className="flex-row gap-3">
        <Text variant="meta" numberOfLines={1} className="flex-1">
          {label}
        </Text>
        {sizeBytes > 0 && (
          <Text variant="meta" tabular>
            {t("download.progress", { done: formatBytes(bytesDone), total: formatBytes(sizeBytes) })}
          </Text>
        )}
      </View>
    </View>
  );
}
