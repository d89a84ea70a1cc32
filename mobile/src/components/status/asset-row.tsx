import type { AssetRef } from "@homeward/engine";
import { Image } from "expo-image";
import ImageIcon from "lucide-react-native/icons/image";
import Video from "lucide-react-native/icons/video";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card, IconTile, Text } from "@/components/ui";
import { platform } from "@/core/platform";
import { formatDateTime } from "@/i18n/format";

interface AssetRowProps {
  asset: AssetRef;
  problem?: string;
  /** What trails the row. */
  children?: ReactNode;
}

export function AssetRow({ asset, problem, children }: AssetRowProps) {
  return (
    <Card testID="asset-row" className="mb-2 flex-row items-center gap-3 p-2.5">
      <View className="overflow-hidden rounded-lg">
        <IconTile icon={asset.isVideo ? Video : ImageIcon} size={52} tone="muted" />
        <Image
          source={platform.assetSource(asset.assetId)}
          recyclingKey={asset.assetId}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View className="flex-1 gap-0.5">
        <Text numberOfLines={1} ellipsizeMode="middle" className="font-semibold">
          {asset.filename}
        </Text>
        <Text variant="meta" tone={problem ? "danger" : "muted"}>
          {problem ?? formatDateTime(asset.createdAt)}
        </Text>
      </View>
      {children}
    </Card>
  );
}
