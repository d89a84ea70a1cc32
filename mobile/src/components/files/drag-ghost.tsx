import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { Text } from "@/components/ui";
import { FileIcon } from "./file-icon";
import type { EntryDrag } from "./use-entry-drag";

const WIDTH = 200;
/** Above the finger, so that neither hides the folder under it. */
const RAISE = 76;

export function DragGhost({ drag: { dragged, finger } }: { drag: EntryDrag }) {
  const follow = useAnimatedStyle(() => ({
    transform: [
      { translateX: Math.max(8, finger.value.x - WIDTH / 2) },
      { translateY: finger.value.y - RAISE },
    ],
  }));
  if (!dragged) return null;
  return (
    <Animated.View
      pointerEvents="none"
      style={[{ position: "absolute", top: 0, left: 0, width: WIDTH }, follow]}
    >
      <View
        testID="drag-ghost"
        className="flex-row items-center gap-2.5 rounded-xl border border-outline/40 bg-card p-1.5 pr-3 shadow-black/20 shadow-lg"
      >
        <FileIcon name={dragged.name} isFolder={dragged.isFolder} color={dragged.color} />
        <Text variant="label" numberOfLines={1} className="flex-1">
          {dragged.name}
        </Text>
      </View>
    </Animated.View>
  );
}
