import { useEffect, useState } from "react";

const relative = new Intl.RelativeTimeFormat("en", { numeric: "auto" });
const MINUTES_IN = { day: 24 * 60, hour: 60, minute: 1 } as const;

/** Null within the last minute. */
export function timeAgo(instant: string, now: number): string | null {
  const minutes = (now - Date.parse(instant)) / 60_000;
  const unit = (["day", "hour", "minute"] as const).find((name) => minutes >= MINUTES_IN[name]);
  return unit ? relative.format(-Math.floor(minutes / MINUTES_IN[unit]), unit) : null;
}

export function countdown(until: string, now: number): string {
  const seconds = Math.max(0, Math.floor((Date.parse(until) - now) / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

/** The time, renewed each second. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return now;
}
