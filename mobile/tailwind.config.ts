import { tailwindColors } from "@homeward/theme";
import type { Config } from "tailwindcss";

const SYSTEM = ["system-ui", "sans-serif"];

export default {
  content: ["./src/{app,components}/**/*.{ts,tsx}"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  // Each weight is a font file of its own, so `font-semibold` names a family.
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      colors: tailwindColors(),
      borderRadius: { card: "10px" },
      fontFamily: {
        normal: ["Inter_400Regular", ...SYSTEM],
        medium: ["Inter_500Medium", ...SYSTEM],
        semibold: ["Inter_600SemiBold", ...SYSTEM],
        bold: ["Inter_700Bold", ...SYSTEM],
        mono: ["JetBrainsMono_500Medium", "monospace"],
      },
      fontSize: {
        "2xs": ["11px", "14px"],
        xs: ["12px", "16px"],
        sm: ["13px", "18px"],
        base: ["14px", "20px"],
        md: ["15px", "20px"],
        lg: ["16px", "22px"],
        xl: ["18px", "24px"],
        "2xl": ["26px", "32px"],
      },
    },
  },
} satisfies Config;
