import type { LucideIcon } from "lucide-react-native";
import { useState } from "react";
import { ChoiceRow, SettingsGroup, SettingsRow, Sheet } from "@/components/ui";

interface PickerRowProps<Value> {
  icon: LucideIcon;
  label: string;
  /** Under the sheet's title. */
  explanation: string;
  options: { value: Value; label: string; hint?: string }[];
  value: Value;
  /** How the value reads in the row. */
  shown: string;
  onChange(value: Value): void;
  /** An option gets `TESTID-VALUE`. */
  testID: string;
}

/** A row that opens a sheet of options. */
export function PickerRow<Value extends string | number>({
  icon,
  label,
  explanation,
  options,
  value,
  shown,
  onChange,
  testID,
}: PickerRowProps<Value>) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <SettingsRow testID={testID} icon={icon} label={label} value={shown} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title={label} subtitle={explanation}>
        <SettingsGroup>
          {options.map((option) => (
            <ChoiceRow
              key={option.value}
              testID={`${testID}-${option.value}`}
              label={option.label}
              hint={option.hint}
              selected={option.value === value}
              onPress={() => {
                setOpen(false);
                if (option.value !== value) onChange(option.value);
              }}
            />
          ))}
        </SettingsGroup>
      </Sheet>
    </>
  );
}
