import type { Lease } from "@homeward/engine";
import { useEffect, useEffectEvent, useState } from "react";
import { platform } from "@/core/platform";
import { useIsOnline } from "@/hooks/use-engine";

export type LeaseState =
  | { status: "loading" | "none"; source?: undefined }
  | { status: "ready"; source: string }
  | { status: "failed"; source?: undefined; error: unknown };

/**
 * Holds a file of the engine's for as long as `key` stays the same. Another key, or unmounting, aborts the request
 * and lets the file go. A failure is tried again when the computer comes back.
 */
export function useLease(
  key: string | null,
  acquire: (key: string, signal: AbortSignal) => Promise<Lease | null>,
) {
  const [held, setHeld] = useState<{ request: string; state: LeaseState } | null>(null);
  const [tries, setTries] = useState(0);
  const request = key === null ? null : `${tries}/${key}`;
  const start = useEffectEvent(acquire);

  useEffect(() => {
    if (key === null || request === null) return;
    const leaving = new AbortController();
    const settle = (state: LeaseState) => leaving.signal.aborted || setHeld({ request, state });
    const leased = start(key, leaving.signal).then(
      (lease) => {
        settle(lease ? { status: "ready", source: platform.fileSource(lease.uri) } : { status: "none" });
        return lease;
      },
      (error) => void settle({ status: "failed", error }),
    );
    return () => {
      leaving.abort();
      setHeld(null);
      void leased.then((lease) => lease?.release());
    };
  }, [key, request]);

  const state: LeaseState =
    held?.request === request ? held.state : { status: request === null ? "none" : "loading" };
  const retry = () => setTries((count) => count + 1);

  const online = useIsOnline();
  const retryIfFailed = useEffectEvent(() => state.status === "failed" && retry());
  useEffect(() => {
    if (online) retryIfFailed();
  }, [online]);

  return { ...state, retry };
}
