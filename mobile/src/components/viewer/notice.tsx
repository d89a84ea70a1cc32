import type { ReactNode } from "react";
import { View } from "react-native";
import { Card, Text } from "@/components/ui";

/** A card in the middle of a page. */
export function Notice({ message, children }: { message?: string; children?: ReactNode }) {
  return (
    <View pointerEvents="box-none" className="absolute inset-0 items-center justify-center px-8">
      <Card testID="viewer-notice" aria-live="polite" className="w-full max-w-xs gap-3">
        {message ? <Text className="text-center">{message}</Text> : null}
        {children}
      </Card>
    </View>
  );
}
