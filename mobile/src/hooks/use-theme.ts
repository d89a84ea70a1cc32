import { type AccentName, type Palette, palette, type Scheme } from "@homeward/theme";
import { createContext, use } from "react";

interface Theme {
  scheme: Scheme;
  accent: AccentName;
  colors: Palette;
}

export const ThemeContext = createContext<Theme>({
  scheme: "light",
  accent: "teal",
  colors: palette("light"),
});

/** For what takes a colour as a prop. Views and text use class names. */
export function useTheme(): Theme {
  return use(ThemeContext);
}
