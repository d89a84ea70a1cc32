import { ACCENT_NAMES, ACCENTS } from "@homeward/theme";
import Check from "lucide-react-native/icons/check";
import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import SunMoon from "lucide-react-native/icons/sun-moon";
import { useTranslation } from "react-i18next";
import { Pressable, useWindowDimensions, View } from "react-native";
import { Icon, SettingsGroup, Text } from "@/components/ui";
import { useSettings, useUpdateSettings } from "@/hooks/use-engine";
import { useTheme } from "@/hooks/use-theme";
import { cn } from "@/lib/cn";
import { haptics } from "@/lib/haptics";

const THEMES = [
  { name: "light", icon: Sun },
  { name: "dark", icon: Moon },
  { name: "system", icon: SunMoon },
] as const;

/** From this window width, the eight swatches fit in one row. */
const ONE_ROW_WIDTH = 390;

export function AppearanceGroup() {
  const { t } = useTranslation("settings");
  const { theme } = useSettings();
  const { scheme, accent } = useTheme();
  const save = useUpdateSettings();
  const oneRow = useWindowDimensions().width >= ONE_ROW_WIDTH;
  const update: typeof save = (patch) => {
    haptics.select();
    return save(patch);
  };

  return (
    <SettingsGroup title={t("appearance.title")}>
      <View role="radiogroup" aria-label={t("appearance.theme")} className="flex-row gap-2 p-3.5">
        {THEMES.map(({ name, icon }) => (
          <Pressable
            key={name}
            role="radio"
            aria-checked={name === theme}
            testID={`theme-${name}`}
            onPress={() => update({ theme: name })}
            className={cn(
              "flex-1 items-center gap-1.5 rounded-lg border px-1 py-3 active:opacity-70",
              name === theme ? "border-accent bg-accent-tint" : "border-border bg-page",
            )}
          >
            <Icon as={icon} tone={name === theme ? "accent" : "muted"} />
            <Text
              tone={name === theme ? "accent" : "muted"}
              className={cn("text-center text-sm", name === theme ? "font-semibold" : "font-medium")}
            >
              {t(`appearance.themes.${name}`)}
            </Text>
          </Pressable>
        ))}
      </View>
      <View className="gap-1 pt-3 pb-2">
        <View className="flex-row items-center justify-between gap-3 px-3.5">
          <Text variant="label" className="shrink">
            {t("appearance.accent")}
          </Text>
          <Text variant="secondary">{t(`appearance.accents.${accent}`)}</Text>
        </View>
        <View
          role="radiogroup"
          aria-label={t("appearance.accent")}
          className={cn("flex-row", !oneRow && "flex-wrap")}
        >
          {ACCENT_NAMES.map((name) => (
            <Pressable
              key={name}
              role="radio"
              aria-checked={name === accent}
              aria-label={t(`appearance.accents.${name}`)}
              testID={`accent-${name}`}
              onPress={() => update({ accent: name })}
              className={cn(
                "h-11 items-center justify-center active:opacity-70",
                oneRow ? "flex-1" : "w-1/4",
              )}
            >
              <View
                className="h-7 w-7 items-center justify-center rounded-full"
                style={{ backgroundColor: ACCENTS[name][scheme].fill }}
              >
                {name === accent && <Icon as={Check} size={16} strokeWidth={3} tone="onAccent" />}
              </View>
            </Pressable>
          ))}
        </View>
      </View>
    </SettingsGroup>
  );
}
