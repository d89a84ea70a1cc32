import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { PortalHost } from "@rn-primitives/portal";
import { QueryClientProvider } from "@tanstack/react-query";
import { hideAsync } from "expo-splash-screen";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { useUntrustedWarning } from "@/components/status/untrusted-warning";
import { useEngineLifecycle, useKeepAwakeDuringBackup } from "@/hooks/use-app-lifecycle";
import { useSettings } from "@/hooks/use-engine";
import { queryClient } from "@/lib/query-client";
import { AppStack } from "./app-stack";
import { AppTheme } from "./app-theme";
import { DialogHost } from "./dialog-host";
import { ToastHost } from "./toast-host";

export function AppRoot() {
  const { theme, accent } = useSettings();
  useEngineLifecycle();
  useKeepAwakeDuringBackup();
  useUntrustedWarning();
  useEffect(() => void hideAsync(), []);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <AppTheme theme={theme} accent={accent}>
            <BottomSheetModalProvider>
              <AppStack />
            </BottomSheetModalProvider>
            <ToastHost />
            <DialogHost />
            <PortalHost />
          </AppTheme>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
