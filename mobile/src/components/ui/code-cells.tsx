import { type Ref, useImperativeHandle, useRef, useState } from "react";
import type { TextStyle } from "react-native";
import OtpInput from "react-native-otp-textinput";
import { useTheme } from "@/hooks/use-theme";

export interface CodeCellsHandle {
  /** Empties the cells and focuses the first. */
  clear(): void;
}

interface CodeCellsProps {
  length: number;
  label: string;
  /** Cell N gets `TESTID-N`, from 0. */
  testID: string;
  onComplete(code: string): void;
  secret?: boolean;
  invalid?: boolean;
  disabled?: boolean;
  ref?: Ref<CodeCellsHandle>;
}

export function CodeCells({
  length,
  label,
  testID,
  onComplete,
  secret,
  invalid,
  disabled,
  ref,
}: CodeCellsProps) {
  const { colors } = useTheme();
  const input = useRef<OtpInput>(null);
  const [empty, setEmpty] = useState(true);
  useImperativeHandle(ref, () => ({ clear: () => input.current?.clear() }), []);

  const cell = {
    flex: 1,
    width: "auto",
    minWidth: 0,
    maxWidth: 56,
    height: 56,
    margin: 0,
    padding: 0,
    borderWidth: 1.5,
    borderBottomWidth: 1.5,
    borderRadius: 10,
    outlineWidth: 0,
    outlineStyle: "solid",
    backgroundColor: colors.card,
    color: colors.foreground,
    fontFamily: "JetBrainsMono_500Medium",
    fontWeight: "normal",
    fontSize: 24,
  } satisfies TextStyle;
  return (
    <OtpInput
      ref={input}
      autoFocus
      inputCount={length}
      maxLength={length}
      aria-label={label}
      testIDPrefix={`${testID}-`}
      keyboardType="number-pad"
      maxFontSizeMultiplier={1.4}
      secureTextEntry={secret}
      disabled={disabled}
      tintColor={colors.accent}
      offTintColor={invalid && empty ? colors.dangerText : colors.outline}
      containerStyle={{ justifyContent: "center", gap: 8, opacity: disabled ? 0.5 : 1 }}
      textInputStyle={cell}
      handleTextChange={(code) => {
        // A pasted code lands in one cell. Spreading it out reports the change again.
        if (input.current?.state.otpText.some((digits) => digits.length > 1))
          return input.current.setValue(code.slice(0, length));
        setEmpty(code === "");
        if (code.length === length) onComplete(code);
      }}
    />
  );
}
