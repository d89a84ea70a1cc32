import { router } from "expo-router";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import { platform } from "@/core/platform";
import { applyLanguage } from "@/i18n";
import { useEngine, useSettings } from "./use-engine";
import { useKeepAwakeWhile } from "./use-keep-awake-while";

/** Runs the engine while the app is open, and wakes it on each return to the front. */
export function useEngineLifecycle(): void {
  const engine = useEngine();
  useEffect(() => {
    engine.start();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      // Android changes the device's language without restarting the app.
      applyLanguage(engine.settings.state.getState().language);
      engine.wake();
    });
    return () => subscription.remove();
  }, [engine]);
}

export function useKeepAwakeDuringBackup(): void {
  const working = useStore(useEngine().backup.state, ({ phase }) => phase === "working");
  useKeepAwakeWhile(useSettings().keepScreenAwake && working, "backup");
}

export function useNotificationTaps(): void {
  useEffect(
    () =>
      platform.onNotificationOpened((screen) => {
        if (screen === "transfers") return router.navigate("/transfers");
        if (router.canDismiss()) router.dismissAll();
        router.navigate("/");
      }),
    [],
  );
}
