import { type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { useTheme } from "@/hooks/use-theme";
import { cn } from "@/lib/cn";
import { Text } from "./text";

interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a search box: only a screen reader gets the label. */
  hideLabel?: boolean;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hideLabel, error, className, onFocus, onBlur, ...props }: TextFieldProps) {
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View className={cn("gap-1.5", className)}>
      {!hideLabel && <Text className="font-medium text-sm">{label}</Text>}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        className={cn(
          "min-h-11 rounded-lg border border-outline bg-page px-3 py-2 font-normal text-[16px] text-foreground web:outline-none",
          focused && "border-accent",
          error && "border-danger-text",
        )}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {error ? (
        <Text role="alert" variant="secondary" tone="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
