import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import type { ExpoConfig } from "expo/config";

const APP_ID = "app.homeward.mobile";
const LOCALES = join(__dirname, "src/locales");

/** The texts of iOS's permission prompts, for each language that has them. */
const prompts: Record<string, Record<string, string>> = Object.fromEntries(
  readdirSync(LOCALES)
    .map((language) => ({ language, file: join(LOCALES, language, "system.json") }))
    .filter(({ file }) => existsSync(file))
    .map(({ language, file }) => [
      language === "zh" ? "zh-Hans" : language,
      JSON.parse(readFileSync(file, "utf8")),
    ]),
);

const config: ExpoConfig = {
  name: "Homeward",
  slug: "homeward",
  version: "0.1.0",
  scheme: "homeward",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  updates: { enabled: false },
  locales: Object.fromEntries(Object.entries(prompts).map(([language, ios]) => [language, { ios }])),
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: { ...prompts.en, NSBonjourServices: ["_homeward._tcp"] },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: "#108F7A" },
  },
  web: { output: "single" },
  plugins: [["expo-router", { root: "./src/app" }]],
};

export default config;
