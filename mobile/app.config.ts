import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import type { ExpoConfig } from "expo/config";

/** Apple gives an id to one team only, so whoever signs the app can set their own. */
const APP_ID = process.env.HOMEWARD_APP_ID || "app.homeward.mobile";
const LOCALES = join(__dirname, "src/locales");
const PRIVATE_RANGES = ["10.0.0.0/8", "172.16.0.0/12", "192.168.0.0/16"];

/** The texts of iOS's permission prompts, for each language that has them. */
const prompts: Record<string, Record<string, string>> = Object.fromEntries(
  readdirSync(LOCALES)
    .map((language) => ({ language, file: join(LOCALES, language, "system.json") }))
    .filter(({ file }) => existsSync(file))
    .map(({ language, file }) => [
      language === "zh" ? "zh-Hans" : language,
      JSON.parse(readFileSync(file, "utf8")).prompts,
    ]),
);

const android = (...names: string[]) => names.map((name) => `android.permission.${name}`);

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
    appleTeamId: process.env.HOMEWARD_APPLE_TEAM_ID,
    infoPlist: {
      ...prompts.en,
      CFBundleLocalizations: Object.keys(prompts),
      NSBonjourServices: ["_homeward._tcp"],
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
        // Despite its name, this is also what lets an app trust a self-signed certificate, here by its pin.
        NSExceptionDomains: Object.fromEntries(
          PRIVATE_RANGES.map((range) => [range, { NSExceptionAllowsInsecureHTTPLoads: true }]),
        ),
      },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: "#108F7A" },
    permissions: android(
      "ACCESS_NETWORK_STATE",
      "ACCESS_LOCAL_NETWORK",
      "CHANGE_WIFI_MULTICAST_STATE",
      "WAKE_LOCK",
    ),
    // Declared by the template or a library, and not used. WRITE_EXTERNAL_STORAGE is not among them:
    // up to Android 12, expo-media-library lists no album without it.
    blockedPermissions: android(
      "ACCESS_NOTIFICATION_POLICY",
      "SCHEDULE_EXACT_ALARM",
      "SYSTEM_ALERT_WINDOW",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
    ),
  },
  web: { output: "single", favicon: "./assets/icon.png" },
  plugins: [
    "expo-router",
    "expo-background-task",
    "expo-localization",
    "react-native-quick-crypto",
    // From Android 11 the system itself confirms a deletion, and files can be read by their path.
    ["expo-build-properties", { android: { minSdkVersion: 30 } }],
    [
      "expo-media-library",
      {
        granularPermissions: ["photo", "video"],
        isAccessMediaLocationEnabled: true,
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
    // Its backup rules also keep our files and database out of a transfer to a new phone.
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 160,
        backgroundColor: "#FFFFFF",
        dark: { backgroundColor: "#121E20" },
      },
    ],
    [
      "react-native-notify-kit",
      {
        android: {
          foregroundService: { types: ["dataSync"] },
          icons: [{ name: "ic_notification", path: "./assets/notification-icon.png", type: "small" }],
        },
      },
    ],
    "./plugins/with-release-signing",
  ],
};

export default config;
