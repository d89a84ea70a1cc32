import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";

export function useKeepAwakeWhile(active: boolean, tag: string): void {
  useEffect(() => {
    if (!active) return;
    // The system may refuse, as in a low-power mode; the work goes on without it.
    const held = activateKeepAwakeAsync(tag);
    held.catch(() => {});
    return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => {});
  }, [active, tag]);
}
