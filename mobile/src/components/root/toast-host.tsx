import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button, Icon, Text, ThemeScope } from "@/components/ui";
import { useTheme } from "@/hooks/use-theme";
import { attempt, toast, useToast } from "@/stores/toast";

/** Clears the tab bar and a screen's bottom bar. */
const LIFT = 88;

export function ToastHost() {
  const { current } = useToast();
  const insets = useSafeAreaInsets();
  const inverse = useTheme().scheme === "dark" ? "light" : "dark";

  useEffect(() => {
    if (!current) return;
    AccessibilityInfo.announceForAccessibility(current.message);
    const timer = setTimeout(toast.dismiss, current.action || current.isError ? 8000 : 4000);
    return () => clearTimeout(timer);
  }, [current]);

  if (!current) return null;
  const { message, isError, action } = current;
  return (
    <View
      pointerEvents={action ? "box-none" : "none"}
      className="absolute inset-x-0 items-center px-5"
      style={{ bottom: insets.bottom + LIFT }}
    >
      <ThemeScope scheme={inverse} className="w-full max-w-md">
        <View
          role="alert"
          testID="toast"
          className="min-h-12 flex-row items-center gap-2.5 rounded-xl border border-outline/40 bg-quiet pl-3.5"
        >
          <Icon as={isError ? CircleAlert : CircleCheck} size={18} tone={isError ? "danger" : "success"} />
          <Text className="flex-1 py-3 pr-3.5">{message}</Text>
          {action && (
            <Button
              testID="toast-action"
              variant="ghost"
              label={action.label}
              onPress={() => {
                toast.dismiss();
                void attempt(action.run);
              }}
            />
          )}
        </View>
      </ThemeScope>
    </View>
  );
}
