import { cssVariables } from "@homeward/theme";
import type * as Phone from "./system-theme";

/** Dialogs are drawn outside the app's root view, so the document gets the colours too. */
export const applySystemTheme: typeof Phone.applySystemTheme = (theme, colors) => {
  const { style } = document.documentElement;
  for (const [name, value] of Object.entries(cssVariables(colors))) style.setProperty(name, value);
  style.colorScheme = theme === "system" ? "light dark" : theme;
  style.backgroundColor = colors.page;
};
