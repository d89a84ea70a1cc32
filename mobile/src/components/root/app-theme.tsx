import type { Settings } from "@homeward/engine";
import { accentNamed, palette } from "@homeward/theme";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { useColorScheme } from "react-native";
import { ThemeScope } from "@/components/ui";
import { applySystemTheme } from "@/lib/system-theme";

interface AppThemeProps extends Partial<Pick<Settings, "theme" | "accent">> {
  children: ReactNode;
}

export function AppTheme({ theme = "system", accent: accentName = "", children }: AppThemeProps) {
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = theme === "system" ? system : theme;
  const accent = accentNamed(accentName);
  useEffect(() => applySystemTheme(theme, palette(scheme, accent)), [theme, scheme, accent]);
  return (
    <ThemeScope scheme={scheme} accent={accent} className="flex-1">
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      {children}
    </ThemeScope>
  );
}
