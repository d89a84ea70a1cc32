import type { StoreApi } from "zustand/vanilla";

/** A value to read and watch. A screen passes it to zustand's `useStore`. */
export type Watchable<T> = Pick<StoreApi<T>, "getState" | "getInitialState" | "subscribe">;

/** Counters that rise when a query's answer may have changed, at most five times a second. */
export interface Revisions {
  /** Albums, skipped photos and backup problems. */
  backup: number;
  transfers: number;
  media: number;
  files: number;
}
