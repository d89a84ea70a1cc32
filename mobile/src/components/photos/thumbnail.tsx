import type { MediaItem } from "@homeward/engine";
import { Image } from "expo-image";
import Film from "lucide-react-native/icons/film";
import ImageIcon from "lucide-react-native/icons/image";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui";
import { usePicture } from "./use-picture";

/** Fills its parent. */
export function Thumbnail({ item }: { item: MediaItem }) {
  const { status, source, onError } = usePicture(item, "thumbnail");
  return (
    <View pointerEvents="none" className="absolute inset-0 items-center justify-center bg-quiet">
      {(status === "none" || status === "failed") && (
        <Icon as={item.isVideo ? Film : ImageIcon} tone="muted" />
      )}
      <Image
        source={source}
        recyclingKey={item.id}
        cachePolicy="memory"
        autoplay={false}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
