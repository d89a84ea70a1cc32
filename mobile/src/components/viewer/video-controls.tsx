import { useEvent, useEventListener } from "expo";
import type { VideoPlayer } from "expo-video";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { IconButton, Text } from "@/components/ui";
import { formatClock } from "@/i18n/format";
import { clamp } from "./zoom";

const STEP_SECONDS = 5;

export function VideoControls({ player }: { player: VideoPlayer }) {
  const { t } = useTranslation("viewer");
  const { isPlaying } = useEvent(player, "playingChange", { isPlaying: player.playing });
  const [{ time, duration }, setClock] = useState({ time: 0, duration: 0 });
  const [width, setWidth] = useState(1);
  useEventListener(player, "timeUpdate", ({ currentTime }) =>
    setClock({ time: currentTime, duration: player.duration || 0 }),
  );
  useEventListener(player, "playToEnd", () => {
    player.pause();
    seek(0);
  });

  function seek(seconds: number) {
    const to = clamp(seconds, 0, duration);
    player.currentTime = to;
    setClock({ time: to, duration });
  }
  const scrub = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ x }) => seek((x / width) * duration))
    .onUpdate(({ x }) => seek((x / width) * duration));

  return (
    <View className="flex-row items-center gap-3 pr-5 pl-2">
      <IconButton
        variant="ghost"
        icon={isPlaying ? Pause : Play}
        label={t(isPlaying ? "video.pause" : "video.play")}
        onPress={() => (isPlaying ? player.pause() : player.play())}
      />
      <GestureDetector gesture={scrub}>
        <View
          accessible
          collapsable={false}
          role="slider"
          aria-label={t("video.position")}
          aria-valuemin={0}
          aria-valuemax={Math.ceil(duration)}
          aria-valuenow={Math.floor(time)}
          aria-valuetext={formatClock(time)}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={({ nativeEvent }) =>
            seek(time + (nativeEvent.actionName === "increment" ? STEP_SECONDS : -STEP_SECONDS))
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          className="h-11 flex-1 justify-center"
        >
          <View className="h-1 flex-row items-center rounded-full bg-white/30">
            <View
              className="h-1 rounded-full bg-white"
              style={{ width: duration > 0 ? (time / duration) * width : 0 }}
            />
            <View className="-ml-1.5 h-3 w-3 rounded-full bg-white" />
          </View>
        </View>
      </GestureDetector>
      <Text tabular className="text-xs">
        {formatClock(time)} / {formatClock(duration)}
      </Text>
    </View>
  );
}
