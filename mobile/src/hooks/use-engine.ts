import type { BackupStatus, ConnectionState, Engine, Settings } from "@homeward/engine";
import { createContext, use } from "react";
import { useStore } from "zustand";
import { attempt } from "@/stores/toast";

export const EngineContext = createContext<Engine | null>(null);

export function useEngine(): Engine {
  const engine = use(EngineContext);
  if (!engine) throw new Error("useEngine needs the root layout above it.");
  return engine;
}

export function useSettings(): Settings {
  return useStore(useEngine().settings.state);
}

/** A change that cannot be saved is undone, and the user is told. */
export function useUpdateSettings(): (patch: Partial<Settings>) => Promise<boolean> {
  const { settings } = useEngine();
  return (patch) => attempt(() => settings.update(patch));
}

export function useConnection(): ConnectionState {
  return useStore(useEngine().trust.state);
}

export function useIsOnline(): boolean {
  return useStore(useEngine().trust.state, ({ status }) => status === "online");
}

export function useBackupStatus(): BackupStatus {
  return useStore(useEngine().backup.state);
}
