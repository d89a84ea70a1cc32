import * as AlertDialog from "@rn-primitives/alert-dialog";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Button, IconTile, Text } from "@/components/ui";
import { cn } from "@/lib/cn";
import { useDialogs } from "@/stores/dialog";

/** Labels up to this long fit side by side on the narrowest phone. */
const SHORT_LABEL = 10;

export function DialogHost() {
  const { t } = useTranslation();
  const dialog = useDialogs(({ queue }) => queue[0]);
  if (!dialog) return null;

  const { title, message, icon, choices, answer, cancelLabel = t("cancel"), testID = "dialog" } = dialog;
  const sideBySide =
    choices.length === 1 &&
    [cancelLabel, ...choices.map(({ label }) => label)].every((label) => label.length <= SHORT_LABEL);
  const width = sideBySide ? "flex-1" : undefined;
  return (
    <AlertDialog.Root open onOpenChange={(open) => open || answer(null)}>
      <AlertDialog.Portal>
        <AlertDialog.Overlay className="absolute inset-0 z-50 items-center justify-center bg-black/40 px-5 py-14 web:fixed">
          <AlertDialog.Content
            testID={testID}
            className="max-h-full w-full max-w-sm gap-5 rounded-2xl border border-border bg-card p-6"
          >
            <ScrollView className="grow-0" contentContainerClassName="gap-2">
              {icon && (
                <View className="mb-2">
                  <IconTile
                    icon={icon}
                    size={48}
                    round
                    tone={choices.some(({ destructive }) => destructive) ? "danger" : "accent"}
                  />
                </View>
              )}
              <AlertDialog.Title asChild>
                <Text variant="title">{title}</Text>
              </AlertDialog.Title>
              <AlertDialog.Description asChild>
                <Text tone="muted">{message}</Text>
              </AlertDialog.Description>
            </ScrollView>
            <View className={cn("gap-2", sideBySide && "flex-row-reverse")}>
              {choices.map(({ value, label, destructive }) => (
                <Button
                  key={value}
                  testID={`dialog-${value}`}
                  label={label}
                  variant={destructive ? "danger" : "primary"}
                  className={width}
                  onPress={() => answer(value)}
                />
              ))}
              <AlertDialog.Cancel asChild>
                <Button testID="dialog-cancel" label={cancelLabel} variant="secondary" className={width} />
              </AlertDialog.Cancel>
            </View>
          </AlertDialog.Content>
        </AlertDialog.Overlay>
      </AlertDialog.Portal>
    </AlertDialog.Root>
  );
}
