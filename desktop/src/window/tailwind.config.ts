import { cssVariables, palette, tailwindColors } from "@homeward/theme";
import plugin from "tailwindcss/plugin";

export default {
  theme: { extend: { colors: tailwindColors() } },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ":root": cssVariables(palette("light")),
        "@media (prefers-color-scheme: dark)": { ":root": cssVariables(palette("dark")) },
      }),
    ),
  ],
};
