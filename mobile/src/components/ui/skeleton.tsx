import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { cn } from "@/lib/cn";

/** Fades in and out, unless the system asks for reduced motion. */
export function Pulse({ children }: { children: ReactNode }) {
  const still = useReducedMotion();
  const opacity = useSharedValue(1);
  useEffect(() => {
    if (!still) opacity.set(withRepeat(withTiming(0.45, { duration: 900 }), -1, true));
  }, [opacity, still]);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={fade}>{children}</Animated.View>;
}

function Skeleton({ className }: { className?: string }) {
  return <View className={cn("rounded-lg bg-quiet", className)} />;
}

export function SkeletonRows({ count = 4, className }: { count?: number; className?: string }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("loading")} testID="loading" className={className}>
      <Pulse>
        {[...Array(count).keys()].map((row) => (
          <View key={row} className="h-14 flex-row items-center gap-3">
            <Skeleton className="h-10 w-10" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3 w-3/5" />
              <Skeleton className="h-2.5 w-2/5" />
            </View>
          </View>
        ))}
      </Pulse>
    </View>
  );
}
