import type { Clock } from "../library/ports";

const MAX_KEYS = 1024;

/** A token bucket for each key. The function that it returns takes a token, or says that there is none. */
export function rateLimit(
  clock: Pick<Clock, "now">,
  { burst, perSecond }: { burst: number; perSecond: number },
) {
  const buckets = new Map<string, { tokens: number; at: number }>();
  return (key = ""): boolean => {
    const now = clock.now();
    const { tokens, at } = buckets.get(key) ?? { tokens: burst, at: now };
    const available = Math.min(burst, tokens + (Math.max(0, now - at) * perSecond) / 1000);
    buckets.delete(key);
    const [stalest] = buckets.keys();
    if (stalest !== undefined && buckets.size >= MAX_KEYS) buckets.delete(stalest);
    buckets.set(key, { tokens: available >= 1 ? available - 1 : available, at: now });
    return available >= 1;
  };
}
