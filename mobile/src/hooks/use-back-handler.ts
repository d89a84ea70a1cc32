import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While `active`, Android's Back calls `onBack` and does nothing else. */
export function useBackHandler(active: boolean, onBack: () => void): void {
  const handle = useEffectEvent(onBack);
  useEffect(() => {
    if (!active || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handle();
      return true;
    });
    return () => subscription.remove();
  }, [active]);
}
