import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Children, isValidElement, type ReactNode } from "react";
import { Pressable, type PressableProps, View } from "react-native";
import { cn } from "@/lib/cn";
import { haptics } from "@/lib/haptics";
import { Card } from "./card";
import { Icon, IconTile } from "./icon";
import { Switch } from "./switch";
import { Text } from "./text";

interface SettingsGroupProps {
  title?: string;
  /** Under the group. */
  note?: string;
  children: ReactNode;
}

export function SettingsGroup({ title, note, children }: SettingsGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-2">
      {title ? (
        <Text role="heading" variant="caption" className="mt-1 px-1">
          {title}
        </Text>
      ) : null}
      <Card className="overflow-hidden p-0">
        {rows.map((row, index) => (
          <View key={row.key} className={cn(index > 0 && "border-border border-t")}>
            {row}
          </View>
        ))}
      </Card>
      {note ? (
        <Text variant="meta" className="px-1">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

interface RowProps {
  icon?: LucideIcon;
  label: string;
  hint?: string;
  disabled?: boolean;
  testID?: string;
}

interface SettingsRowProps extends RowProps, Pick<PressableProps, "role" | "aria-checked"> {
  value?: string;
  destructive?: boolean;
  /** A row that can be pressed ends in a chevron, unless this is given. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function SettingsRow({
  icon,
  label,
  hint,
  value,
  destructive,
  trailing,
  onPress,
  disabled,
  testID,
  ...access
}: SettingsRowProps) {
  const layout = "min-h-14 flex-row items-center gap-3 px-3.5 py-2.5";
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={destructive ? "danger" : "accent"} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="label" className="shrink" tone={destructive ? "danger" : "default"}>
            {label}
          </Text>
          {value ? (
            <Text variant="secondary" tabular className="shrink">
              {value}
            </Text>
          ) : null}
        </View>
        {hint ? <Text variant="meta">{hint}</Text> : null}
      </View>
      {trailing === undefined ? onPress && <Icon as={ChevronRight} size={16} tone="muted" /> : trailing}
    </>
  );
  if (!onPress) {
    return (
      <View testID={testID} className={layout}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      testID={testID}
      disabled={disabled}
      onPress={() => onPress()}
      className={cn(layout, "active:opacity-70", disabled && "opacity-50")}
      {...access}
    >
      {content}
    </Pressable>
  );
}

export function SwitchRow({ on, onChange, ...row }: RowProps & { on: boolean; onChange(on: boolean): void }) {
  const toggle = () => {
    haptics.select();
    onChange(!on);
  };
  return (
    <SettingsRow role="switch" aria-checked={on} trailing={<Switch on={on} />} onPress={toggle} {...row} />
  );
}

export function ChoiceRow({ selected, onPress, ...row }: RowProps & { selected: boolean; onPress(): void }) {
  const mark = <View className="w-5">{selected && <Icon as={Check} tone="accent" />}</View>;
  const select = () => {
    haptics.select();
    onPress();
  };
  return <SettingsRow role="radio" aria-checked={selected} trailing={mark} onPress={select} {...row} />;
}
