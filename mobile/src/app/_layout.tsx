import "@/global.css";
import type { Engine } from "@homeward/engine";
import { HomewardError } from "@homeward/protocol";
import { useFonts } from "expo-font";
import { preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { AppRoot } from "@/components/root/app-root";
import { CrashScreen } from "@/components/root/crash-screen";
import { getEngine } from "@/core/engine";
import { EngineContext } from "@/hooks/use-engine";
import { FONTS } from "@/lib/fonts";

void preventAutoHideAsync();

export const ErrorBoundary = CrashScreen;

export default function RootLayout() {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const [engine, setEngine] = useState<Engine | null>(null);
  const [failure, setFailure] = useState<Error | null>(null);
  useEffect(() => {
    getEngine().then(setEngine, (error) => setFailure(HomewardError.from(error)));
  }, []);

  if (failure) throw failure;
  if (!engine || !(fontsLoaded || fontError)) return null;
  return (
    <EngineContext value={engine}>
      <AppRoot />
    </EngineContext>
  );
}
