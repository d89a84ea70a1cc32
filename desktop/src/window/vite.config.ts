import tailwindcss from "@tailwindcss/vite";
import react from "@vitejs/plugin-react";
import { defineConfig, type Plugin } from "vite";

/** sonner writes a style element, which the page's policy forbids. index.css imports the same rules. */
const sonnerWithoutInlineStyle: Plugin = {
  name: "sonner-without-inline-style",
  transform: (code, id) => (id.includes("/sonner/") ? code.replace(/^__insertCSS\(.*$/m, "") : null),
};

export default defineConfig({
  plugins: [react(), tailwindcss(), sonnerWithoutInlineStyle],
  logLevel: "warn",
  build: {
    outDir: "../../dist/window",
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 1000,
    license: { fileName: "LICENSES.md" },
  },
});
