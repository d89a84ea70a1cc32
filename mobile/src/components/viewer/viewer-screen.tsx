import { StatusBar } from "expo-status-bar";
import type { VideoPlayer } from "expo-video";
import { useEffect, useState } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { goBack, ThemeScope } from "@/components/ui";
import { Stage } from "./stage";
import { ThumbnailStrip } from "./thumbnail-strip";
import { useViewerPosition } from "./use-viewer-position";
import { VideoControls } from "./video-controls";
import { ActionBar, TitleBar } from "./viewer-bars";
import type { Size } from "./zoom";

const BAR = { position: "absolute", left: 0, right: 0, backgroundColor: "rgba(0, 0, 0, 0.6)" } as const;

export function ViewerScreen({ startIndex }: { startIndex: number }) {
  const insets = useSafeAreaInsets();
  const position = useViewerPosition(startIndex);
  const { item, index, total, isEmpty } = position;
  const [size, setSize] = useState<Size>();
  const [barsShown, setBarsShown] = useState(true);
  const [player, setPlayer] = useState<VideoPlayer | null>(null);

  useEffect(() => {
    if (isEmpty) goBack();
  }, [isEmpty]);

  const fade = useAnimatedStyle(() => ({ opacity: withTiming(barsShown ? 1 : 0, { duration: 150 }) }));
  const bar = { "aria-hidden": !barsShown, pointerEvents: barsShown ? "auto" : "none" } as const;
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <ThemeScope
      testID="viewer"
      scheme="dark"
      className="flex-1 bg-black"
      onAccessibilityEscape={goBack}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      <StatusBar style="light" />
      {size && (
        <Stage
          size={size}
          position={position}
          onTap={() => setBarsShown((shown) => !shown)}
          onPlayer={setPlayer}
        />
      )}
      <Animated.View {...bar} style={[BAR, sides, { top: 0, paddingTop: insets.top }, fade]}>
        <TitleBar item={item} />
      </Animated.View>
      <Animated.View {...bar} style={[BAR, sides, { bottom: 0, paddingBottom: insets.bottom }, fade]}>
        {player && <VideoControls player={player} />}
        {size && total > 0 && (
          <ThumbnailStrip index={index} total={total} width={size.width} onChoose={position.jumpTo} />
        )}
        {item ? <ActionBar item={item} /> : <View className="h-14" />}
      </Animated.View>
    </ThemeScope>
  );
}
