import { createStore } from "zustand/vanilla";
import { Settings, type SettingsApi } from "./api";
import { coalesce } from "./lib/async";
import type { KeyValue } from "./ports";

const KEY = "settings.v1";

export async function loadSettings(preferences: KeyValue): Promise<SettingsApi> {
  let saved = Settings.parse(JSON.parse((await preferences.get(KEY)) ?? "{}"));
  const state = createStore(() => saved);
  const save = coalesce(async () => {
    const wanted = state.getState();
    try {
      await preferences.set(KEY, JSON.stringify(wanted));
      saved = wanted;
    } catch (error) {
      state.setState(saved);
      throw error;
    }
  });
  return {
    state,
    update(patch) {
      state.setState(Settings.parse({ ...state.getState(), ...patch }));
      return save();
    },
  };
}
