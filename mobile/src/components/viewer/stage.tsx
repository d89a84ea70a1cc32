import type { VideoPlayer } from "expo-video";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useTimelineItem } from "@/components/photos/use-timeline";
import { goBack } from "@/components/ui";
import { Still } from "./still";
import { PAGE_GAP, type StageZoom, useStageGestures } from "./use-stage-gestures";
import type { ViewerPosition } from "./use-viewer-position";
import { Video } from "./video";
import { fitted, type Size } from "./zoom";

interface StageProps {
  size: Size;
  position: ViewerPosition;
  onTap(): void;
  onPlayer(player: VideoPlayer | null): void;
}

/** The current item and its two neighbours, on a track that follows the finger. */
export function Stage({ size, position, onTap, onPlayer }: StageProps) {
  const { t } = useTranslation("viewer");
  const { item, index, slot, total } = position;
  const [zoomed, setZoomed] = useState(false);
  const [shape, setShape] = useState<Size>();
  const { gesture, trackStyle, zoom } = useStageGestures({
    stage: size,
    picture: item && !item.isVideo ? fitted(shape ?? item, size) : null,
    itemId: item?.id,
    slot,
    hasPrevious: index > 0,
    hasNext: index < total - 1,
    onStep: position.swipe,
    onTap,
    onZoomed: setZoomed,
    onDismiss: goBack,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="viewer-stage"
        collapsable={false}
        accessible
        role="slider"
        aria-label={item?.filename}
        aria-valuetext={t("position", { position: index + 1, total })}
        accessibilityActions={[
          { name: "increment", label: t("next") },
          { name: "decrement", label: t("previous") },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          position.jumpTo(index + (nativeEvent.actionName === "increment" ? 1 : -1))
        }
        className="absolute inset-0 overflow-hidden"
      >
        <Animated.View style={[StyleSheet.absoluteFill, trackStyle]}>
          {[-1, 0, 1]
            .filter((step) => index + step >= 0 && index + step < total)
            .map((step) => (
              <View
                key={slot + step}
                className="absolute top-0 overflow-hidden"
                style={{ ...size, left: (slot + step) * (size.width + PAGE_GAP) }}
              >
                <Page
                  index={index + step}
                  current={step === 0}
                  zoom={zoom}
                  zoomed={zoomed}
                  onShape={setShape}
                  onPlayer={onPlayer}
                />
              </View>
            ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

interface PageProps extends Pick<StageProps, "onPlayer"> {
  index: number;
  current: boolean;
  zoom: StageZoom;
  zoomed: boolean;
  onShape(size: Size): void;
}

function Page({ index, current, zoom: { scale, x, y }, zoomed, onShape, onPlayer }: PageProps) {
  const item = useTimelineItem(index);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: current ? x.value : 0 },
      { translateY: current ? y.value : 0 },
      { scale: current ? scale.value : 1 },
    ],
  }));
  if (!item) return null;
  return (
    <Animated.View
      key={item.id}
      testID={current ? "viewer-page" : undefined}
      style={[StyleSheet.absoluteFill, zoomStyle]}
    >
      <Still item={item} zoomed={current && zoomed} onShape={current ? onShape : undefined} />
      {current && item.isVideo && <Video item={item} onPlayer={onPlayer} />}
    </Animated.View>
  );
}
