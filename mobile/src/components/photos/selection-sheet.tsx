import BottomSheet, { BottomSheetView } from "@gorhom/bottom-sheet";
import ImageDown from "lucide-react-native/icons/image-down";
import Share from "lucide-react-native/icons/share";
import Smartphone from "lucide-react-native/icons/smartphone";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Pressable, View } from "react-native";
import type { Handoff } from "@/components/files/use-handoff";
import { Icon, Text } from "@/components/ui";
import { useIsOnline } from "@/hooks/use-engine";
import { useTheme } from "@/hooks/use-theme";
import { cn } from "@/lib/cn";
import { clearSelection } from "./selection";
import { useSelectionActions } from "./use-selection-actions";

const ACTIONS = [
  { action: "share", icon: Share, tone: "default" },
  { action: "export", icon: ImageDown, tone: "default" },
  { action: "remove", icon: Smartphone, tone: "default" },
  { action: "delete", icon: Trash, tone: "danger" },
] as const;

interface SelectionSheetProps {
  handoff: Handoff;
  onHeight(height: number): void;
}

/** Has no scrim, so that the grid behind it can still be scrolled and tapped. */
export function SelectionSheet({ handoff, onHeight }: SelectionSheetProps) {
  const { t } = useTranslation("photos");
  const { colors } = useTheme();
  const online = useIsOnline();
  const { running, run } = useSelectionActions(handoff);

  return (
    <BottomSheet
      accessible={false}
      enablePanDownToClose
      enableContentPanningGesture={false}
      onClose={clearSelection}
      backgroundStyle={{
        backgroundColor: colors.card,
        borderColor: colors.border,
        borderWidth: 1,
        borderRadius: 20,
      }}
      handleIndicatorStyle={{ backgroundColor: colors.outline, width: 36 }}
    >
      <BottomSheetView>
        <View
          testID="selection-sheet"
          className="gap-2 px-2 pb-3"
          onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
        >
          <View className="flex-row">
            {ACTIONS.map(({ action, icon, tone }) => {
              const unavailable = !online && action !== "share";
              return (
                <Pressable
                  key={action}
                  role="button"
                  testID={`selection-${action}`}
                  disabled={unavailable || running !== null}
                  onPress={() => run(action)}
                  className={cn(
                    "flex-1 items-center gap-1.5 px-0.5 active:opacity-70",
                    unavailable && "opacity-50",
                  )}
                >
                  <View
                    className={cn(
                      "h-11 w-11 items-center justify-center rounded-full",
                      tone === "danger" ? "bg-danger-tint" : "bg-quiet",
                    )}
                  >
                    {running === action ? (
                      <ActivityIndicator color={colors.muted} />
                    ) : (
                      <Icon as={icon} tone={tone} />
                    )}
                  </View>
                  <Text tone={tone} maxFontSizeMultiplier={1.3} className="text-center font-medium text-2xs">
                    {t(`${action}.action`)}
                  </Text>
                </Pressable>
              );
            })}
          </View>
          {!online && (
            <Text variant="meta" className="text-center">
              {t("selection.offline")}
            </Text>
          )}
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
}
