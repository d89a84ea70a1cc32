import { HomewardError } from "@homeward/protocol";

// React Native's AbortSignal has no `reason`, `throwIfAborted` or `any`.

export const cancelled = () => new HomewardError("cancelled", "Stopped.");

export function throwIfAborted(signal?: AbortSignal): void {
  if (signal?.aborted) throw cancelled();
}

/** One event listener a signal, however many wait on it: Node takes more than ten for a leak. */
const waiting = new WeakMap<AbortSignal, Set<{ listener(): void }>>();

function waitersOf(signal: AbortSignal) {
  const known = waiting.get(signal);
  if (known) return known;
  const waiters = new Set<{ listener(): void }>();
  waiting.set(signal, waiters);
  signal.addEventListener("abort", () => {
    for (const { listener } of waiters) listener();
    waiters.clear();
  });
  return waiters;
}

/** Calls `listener` once `signal` is aborted, at once if it already is. Returns the function that stops listening. */
export function onAbort(signal: AbortSignal | undefined, listener: () => void): () => void {
  if (signal?.aborted) listener();
  if (!signal || signal.aborted) return () => {};
  const waiter = { listener };
  const waiters = waitersOf(signal).add(waiter);
  return () => void waiters.delete(waiter);
}
