import type { Settings } from "@homeward/engine";
import type { Palette } from "@homeward/theme";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";

/** Themes what is drawn outside the app's root view: the window, the keyboard and the system's prompts. */
export function applySystemTheme(theme: Settings["theme"], colors: Palette): void {
  Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
  void setBackgroundColorAsync(colors.page);
}
