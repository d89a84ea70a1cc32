import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { router } from "expo-router";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import { platform } from "@/core/platform";
import { applyLanguage } from "@/i18n";
import { useEngine, useSettings } from "./use-engine";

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
  const awake = useSettings().keepScreenAwake && working;
  useEffect(() => {
    if (!awake) return;
    // The system may refuse, as in a low-power mode; backup goes on without it.
    const held = activateKeepAwakeAsync("backup");
    held.catch(() => {});
    return () => void held.then(() => deactivateKeepAwake("backup")).catch(() => {});
  }, [awake]);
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
