import type { DiscoveryScan, DiscoveryState } from "@homeward/engine";
import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { AppState } from "react-native";
import { useEngine } from "@/hooks/use-engine";

/** Scans while the screen is in view, and afresh on coming back from the system's settings. */
export function useDiscovery(): DiscoveryState & { restart(): void } {
  const { trust } = useEngine();
  const [state, setState] = useState<DiscoveryState>({ phase: "scanning", servers: [] });
  const scan = useRef<DiscoveryScan>(null);

  const restart = useCallback(() => {
    scan.current?.stop();
    const next = trust.discover();
    scan.current = next;
    setState(next.state.getState());
    next.state.subscribe((latest) => scan.current === next && setState(latest));
  }, [trust]);

  useFocusEffect(
    useCallback(() => {
      restart();
      const subscription = AppState.addEventListener("change", (status) => status === "active" && restart());
      return () => {
        subscription.remove();
        scan.current?.stop();
      };
    }, [restart]),
  );
  return { ...state, restart };
}
