import { Stack } from "expo-router";
import { useStore } from "zustand";
import { useEngine } from "@/hooks/use-engine";
import { useTheme } from "@/hooks/use-theme";
import { useSetup } from "@/stores/setup";

/** Where the user is in setup follows from the engine's state. The first screen that is allowed is shown. */
export function AppStack() {
  const { trust, backup } = useEngine();
  const { colors } = useTheme();
  const paired = useStore(trust.state, ({ status }) => status !== "unpaired");
  const configured = useStore(backup.state, (status) => status.configured);
  const { albumsDue } = useSetup();
  const ready = paired && configured && !albumsDue;

  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}>
      <Stack.Protected guard={ready}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="viewer" options={{ animation: "fade", gestureEnabled: false }} />
        <Stack.Screen name="free-up" />
        <Stack.Screen name="transfers" />
        <Stack.Screen name="skipped" />
        <Stack.Screen name="problems" />
        <Stack.Screen name="albums" />
        <Stack.Screen name="language" />
      </Stack.Protected>
      <Stack.Protected guard={paired && !ready}>
        <Stack.Screen name="album-selection" />
      </Stack.Protected>
      <Stack.Protected guard={!paired}>
        <Stack.Screen name="onboarding" />
        <Stack.Screen name="discovery" />
        <Stack.Screen name="pairing" />
      </Stack.Protected>
    </Stack>
  );
}
