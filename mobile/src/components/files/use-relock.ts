import { Image } from "expo-image";
import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import { useEngine } from "@/hooks/use-engine";
import { attempt } from "@/stores/toast";

interface RelockOptions {
  folder: string;
  /** Something is being moved, and needs the unlock of the folder that it comes from. */
  moving: boolean;
  /** The tab or the app was left. */
  onLeave(): void;
}

/** Ends unlocks on leaving their folder, the tab or the app. Returns a wrapper for work that may leave the app. */
export function useRelock({ folder, moving, onLeave }: RelockOptions) {
  const { locks } = useEngine();
  const focused = useIsFocused();
  const excused = useRef(false);

  const leave = useEffectEvent(() => {
    onLeave();
    void attempt(() => locks.relock());
  });
  // Also when the unlocks change, since a PIN may be accepted after its folder was left.
  const { unlocked } = useStore(locks.state);
  useEffect(() => {
    if (!focused || (AppState.currentState === "background" && !excused.current)) leave();
    else if (!moving && unlocked.length > 0) void attempt(() => locks.relock(folder));
  }, [locks, focused, moving, folder, unlocked]);

  useEffect(() => {
    const appState = AppState.addEventListener("change", (state) => {
      if (state === "background" && !excused.current) leave();
    });
    const unsubscribe = locks.state.subscribe((now, before) => {
      if (now.unlocked.length < before.unlocked.length) void Image.clearMemoryCache();
    });
    return () => {
      appState.remove();
      unsubscribe();
    };
  }, [locks]);

  /** Android's document picker is another app, yet choosing files for a folder is not leaving it. */
  return async function stayUnlocked<T>(work: () => Promise<T>): Promise<T> {
    excused.current = true;
    try {
      return await work();
    } finally {
      excused.current = false;
    }
  };
}
