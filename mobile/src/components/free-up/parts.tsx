import type { HoldBackReason, Proof } from "@homeward/engine";
import type { LucideIcon } from "lucide-react-native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconTile, SettingsGroup, SettingsRow, Text, type Tone } from "@/components/ui";
import { formatBytes, formatNumber } from "@/i18n/format";

const NAMES_SHOWN = 3;

interface FigureProps {
  icon: LucideIcon;
  tone?: Tone;
  bytes: number;
  caption: string;
}

export function Figure({ icon, tone, bytes, caption }: FigureProps) {
  return (
    <View accessible aria-live="polite" className="items-center gap-1 px-4 pt-4 pb-2">
      <IconTile icon={icon} tone={tone} size={64} round />
      <Text testID="free-up-bytes" variant="display" tabular className="mt-3">
        {formatBytes(bytes)}
      </Text>
      <Text tone="muted" className="text-center">
        {caption}
      </Text>
    </View>
  );
}

/** How many items were left out, and why. */
export function HeldBack({ items }: { items: Proof["heldBack"] }) {
  const { t } = useTranslation("free-up");
  if (items.length === 0) return null;

  const byReason = new Map<HoldBackReason, string[]>();
  for (const { reason, filename } of items) {
    const names = byReason.get(reason) ?? [];
    names.push(filename);
    byReason.set(reason, names);
  }
  return (
    <SettingsGroup title={t("heldBack.title", { count: items.length })}>
      {[...byReason].map(([reason, names]) => (
        <SettingsRow
          key={reason}
          testID={`held-back-${reason}`}
          label={t(`heldBack.${reason}`)}
          hint={names.slice(0, NAMES_SHOWN).join(", ") + (names.length > NAMES_SHOWN ? ", …" : "")}
          value={formatNumber(names.length)}
        />
      ))}
    </SettingsGroup>
  );
}
