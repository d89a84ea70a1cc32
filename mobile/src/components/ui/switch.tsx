import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { cn } from "@/lib/cn";

/** The drawing alone. The whole row is the control: see `SwitchRow`. */
export function Switch({ on }: { on: boolean }) {
  const slide = useAnimatedStyle(
    () => ({ transform: [{ translateX: withTiming(on ? 18 : 0, { duration: 140 }) }] }),
    [on],
  );
  return (
    <View className={cn("h-[26px] w-11 rounded-full p-[3px]", on ? "bg-accent" : "bg-outline")}>
      <Animated.View style={[{ width: 20 }, slide]}>
        <View className="h-5 w-5 rounded-full bg-white" />
      </Animated.View>
    </View>
  );
}
