import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { cn } from "@/lib/cn";

interface ScreenProps {
  header?: ReactNode;
  /** A bar under the body, which stays above the keyboard. */
  footer?: ReactNode;
  /** False for a body that is a list of its own: it then has no gutters. */
  scroll?: boolean;
  /** The tab bar already keeps clear of the home bar. */
  inTabs?: boolean;
  /** The wider gutters of the setup screens. */
  roomy?: boolean;
  /** For the body. */
  className?: string;
  testID?: string;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  scroll = true,
  inTabs,
  roomy,
  className,
  testID,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const bottom = inTabs ? 0 : insets.bottom;
  const gutters = roomy ? "px-7" : "px-5";
  return (
    <View
      testID={testID}
      className="flex-1 bg-page"
      style={{
        paddingTop: insets.top,
        paddingBottom: bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {header}
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={footer ? 120 : 64}
          keyboardShouldPersistTaps="handled"
          style={{ flex: 1 }}
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <View className={cn("w-full max-w-2xl grow gap-4 self-center pt-2 pb-6", gutters, className)}>
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View className={cn("flex-1", className)}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View className={cn("gap-2 border-border border-t bg-page py-3", gutters)}>{footer}</View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
