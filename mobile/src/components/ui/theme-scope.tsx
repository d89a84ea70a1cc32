import { type AccentName, cssVariables, palette, type Scheme } from "@homeward/theme";
import { vars } from "nativewind";
import { useMemo } from "react";
import { View, type ViewProps } from "react-native";
import { ThemeContext, useTheme } from "@/hooks/use-theme";

interface ThemeScopeProps extends Omit<ViewProps, "style"> {
  scheme: Scheme;
  /** The surrounding one by default. */
  accent?: AccentName;
}

/** A view whose contents take these colours. */
export function ThemeScope({ scheme, accent: chosen, ...props }: ThemeScopeProps) {
  const around = useTheme();
  const accent = chosen ?? around.accent;
  const theme = useMemo(() => ({ scheme, accent, colors: palette(scheme, accent) }), [scheme, accent]);
  const variables = useMemo(() => vars(cssVariables(theme.colors)), [theme]);
  return (
    <ThemeContext value={theme}>
      <View style={variables} {...props} />
    </ThemeContext>
  );
}
