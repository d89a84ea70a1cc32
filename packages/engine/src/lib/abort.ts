import { HomewardError } from "@homeward/protocol";

// React Native's AbortSignal has no `reason`, `throwIfAborted` or `any`.

export const cancelled = () => new HomewardError("cancelled", "Stopped.");

export function throwIfAborted(signal?: AbortSignal): void {
  if (signal?.aborted) throw cancelled();
}

/** Calls `listener` once `signal` is aborted, at once if it already is. Returns the function that stops listening. */
export function onAbort(signal: AbortSignal | undefined, listener: () => void): () => void {
  if (signal?.aborted) listener();
  else signal?.addEventListener("abort", listener);
  return () => signal?.removeEventListener("abort", listener);
}
