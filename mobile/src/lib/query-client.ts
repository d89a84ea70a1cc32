import { focusManager, QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";

/** The engine answers offline and retries by itself. Nothing outlives its screen, so neither does a locked listing. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", retry: false, gcTime: 0 },
    mutations: { networkMode: "always" },
  },
});

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener("change", (state) => setFocused(state === "active"));
  return () => subscription.remove();
});
