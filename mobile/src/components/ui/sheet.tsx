import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import type { LucideIcon } from "lucide-react-native";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBackHandler } from "@/hooks/use-back-handler";
import { useTheme } from "@/hooks/use-theme";
import { cn } from "@/lib/cn";
import { toast } from "@/stores/toast";
import { Icon } from "./icon";
import { Text } from "./text";
import { ThemeScope } from "./theme-scope";

function Scrim(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.4}
      accessibilityLabel={t("close")}
      accessibilityHint=""
    />
  );
}

interface SheetProps {
  open: boolean;
  /** The user has closed it: by a swipe, the scrim or Back. */
  onClose(): void;
  title?: string;
  subtitle?: string;
  testID?: string;
  children: ReactNode;
}

/** As high as its content. That is drawn at the root, so it sees the root's contexts and not the screen's. */
export function Sheet({ open, onClose, title, subtitle, testID, children }: SheetProps) {
  const { colors, scheme, accent } = useTheme();
  const insets = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);
  // Dismissing a sheet that is not showing would keep it from ever showing again.
  const showing = useRef(false);

  useEffect(() => {
    if (open === showing.current) return;
    showing.current = open;
    if (!open) return modal.current?.dismiss();
    // It would lie over the sheet's rows, and take their taps.
    toast.dismiss();
    modal.current?.present();
  }, [open]);
  useBackHandler(open, onClose);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + 24}
      backdropComponent={Scrim}
      backgroundStyle={{ backgroundColor: colors.card, borderRadius: 20 }}
      handleIndicatorStyle={{ backgroundColor: colors.outline, width: 36 }}
      onDismiss={() => {
        if (!showing.current) return;
        showing.current = false;
        onClose();
      }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <ThemeScope
          scheme={scheme}
          accent={accent}
          testID={testID}
          aria-modal
          onAccessibilityEscape={onClose}
          className="px-5"
        >
          {title ? (
            <View className="gap-0.5 pt-1 pb-3">
              <Text role="heading" variant="heading" numberOfLines={2}>
                {title}
              </Text>
              {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
            </View>
          ) : null}
          {children}
          <View style={{ height: insets.bottom + 16 }} />
        </ThemeScope>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

interface SheetActionProps {
  icon: LucideIcon;
  label: string;
  hint?: string;
  destructive?: boolean;
  disabled?: boolean;
  onPress(): void;
  testID?: string;
}

export function SheetAction({ icon, label, hint, destructive, disabled, onPress, testID }: SheetActionProps) {
  const tone = destructive ? "danger" : "default";
  return (
    <Pressable
      role="button"
      testID={testID}
      disabled={disabled}
      onPress={() => onPress()}
      className={cn(
        "min-h-[52px] flex-row items-center gap-3.5 py-2 active:opacity-70",
        disabled && "opacity-50",
      )}
    >
      <Icon as={icon} tone={tone} />
      <View className="flex-1">
        <Text tone={tone} className="font-medium text-md">
          {label}
        </Text>
        {hint ? <Text variant="meta">{hint}</Text> : null}
      </View>
    </Pressable>
  );
}
