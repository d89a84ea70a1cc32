import { useEffect } from "react";
import { Gesture } from "react-native-gesture-handler";
import {
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { clamp, nextZoomStop, reach, type Size, swipeStep, UNZOOMED, type Zoom, zoomAbout } from "./zoom";

export const PAGE_GAP = 16;
const DISMISS_TRAVEL = 140;
const EDGE_RESISTANCE = 0.3;
const SETTLE = { duration: 220, easing: Easing.out(Easing.cubic) };

interface StageOptions {
  stage: Size;
  /** The current item as fitted to the stage, or null if it cannot be zoomed. */
  picture: Size | null;
  itemId: string | undefined;
  /** The current page's place on the track. */
  slot: number;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep(step: -1 | 1): void;
  onTap(): void;
  onZoomed(zoomed: boolean): void;
  onDismiss(): void;
}

/** Pinch and double tap zoom. One finger pans a zoomed picture; otherwise it turns the page, or pulls down to close. */
export function useStageGestures(options: StageOptions) {
  const { stage, picture, itemId, slot, hasPrevious, hasNext, onStep, onTap, onZoomed, onDismiss } = options;
  const stride = stage.width + PAGE_GAP;
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  /** In pages, so that it outlasts a change of the stage's width. */
  const position = useSharedValue(slot);
  const landing = useSharedValue(slot);
  const pull = useSharedValue(0);
  const drag = useSharedValue<"picture" | "page" | "dismiss">("page");

  // Another item, or a turned phone, starts unzoomed.
  useEffect(() => {
    scale.value = UNZOOMED.scale;
    x.value = UNZOOMED.x;
    y.value = UNZOOMED.y;
  }, [itemId, stage.width]);

  useAnimatedReaction(
    () => scale.value > 1,
    (zoomed, was) => {
      if (was !== null && zoomed !== was) scheduleOnRN(onZoomed, zoomed);
    },
  );

  const current = (): Zoom => {
    "worklet";
    return { scale: scale.value, x: x.value, y: y.value };
  };

  const pinch = Gesture.Pinch()
    .enabled(picture !== null)
    .onChange((event) => {
      if (!picture || event.numberOfPointers < 2) return;
      const focus = { x: event.focalX, y: event.focalY };
      const next = zoomAbout(current(), scale.value * event.scaleChange, focus, picture, stage);
      scale.value = next.scale;
      x.value = next.x;
      y.value = next.y;
    });

  const doubleTap = Gesture.Tap()
    .enabled(picture !== null)
    .numberOfTaps(2)
    .maxDelay(250)
    .maxDistance(24)
    .onEnd((event, recognised) => {
      if (!picture || !recognised) return;
      const next = zoomAbout(current(), nextZoomStop(scale.value), event, picture, stage);
      scale.value = withTiming(next.scale, SETTLE);
      x.value = withTiming(next.x, SETTLE);
      y.value = withTiming(next.y, SETTLE);
    });

  const tap = Gesture.Tap()
    .maxDistance(10)
    .onEnd((_event, recognised) => {
      if (recognised) scheduleOnRN(onTap);
    });

  const origin = useSharedValue({ x: 0, y: 0 });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onBegin((event) => {
      origin.value = { x: event.x, y: event.y };
    })
    .onStart((event) => {
      // Android restarts the translation from zero here, so the direction is taken from where the finger landed.
      const sideways = Math.abs(event.x - origin.value.x) >= Math.abs(event.y - origin.value.y);
      if (scale.value > 1 || event.numberOfPointers > 1) drag.value = "picture";
      else drag.value = sideways ? "page" : "dismiss";
    })
    .onChange((event) => {
      if (event.numberOfPointers > 1 && drag.value !== "picture") {
        drag.value = "picture";
        position.value = withTiming(landing.value, SETTLE);
        pull.value = withTiming(0, SETTLE);
      }
      if (drag.value === "page") {
        const open = event.translationX < 0 ? hasNext : hasPrevious;
        position.value -= (event.changeX * (open ? 1 : EDGE_RESISTANCE)) / stride;
      } else if (drag.value === "dismiss") {
        pull.value = Math.max(0, event.translationY);
      } else if (picture) {
        const limit = reach(scale.value, picture, stage);
        x.value = clamp(x.value + event.changeX, -limit.x, limit.x);
        y.value = clamp(y.value + event.changeY, -limit.y, limit.y);
      }
    })
    .onEnd((event, finished) => {
      if (drag.value === "page") {
        const step = finished ? swipeStep(event.translationX, event.velocityX, stage.width) : 0;
        if (step !== 0 && (step > 0 ? hasNext : hasPrevious)) {
          landing.value += step;
          scheduleOnRN(onStep, step);
        }
        position.value = withTiming(landing.value, SETTLE);
      } else if (drag.value === "dismiss") {
        if (finished && pull.value + event.velocityY * 0.1 > DISMISS_TRAVEL) scheduleOnRN(onDismiss);
        else pull.value = withTiming(0, SETTLE);
      } else if (picture) {
        const limit = reach(scale.value, picture, stage);
        if (limit.x > 0) x.value = withDecay({ velocity: event.velocityX, clamp: [-limit.x, limit.x] });
        if (limit.y > 0) y.value = withDecay({ velocity: event.velocityY, clamp: [-limit.y, limit.y] });
      }
    });

  const trackStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.min(0.6, pull.value / stage.height),
    transform: [{ translateX: -position.value * stride }, { translateY: pull.value }],
  }));

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pinch, pan), Gesture.Exclusive(doubleTap, tap)),
    trackStyle,
    zoom: { scale, x, y },
  };
}

export type StageZoom = ReturnType<typeof useStageGestures>["zoom"];
