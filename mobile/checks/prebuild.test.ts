import {
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  symlinkSync,
  writeFileSync,
} from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";
import { beforeAll, describe, expect, test } from "vitest";
import { autolinking, expo, MOBILE, requireInApp, scratchFolder } from "./tools";

const { AndroidConfig } = requireInApp("expo/config-plugins");
const plist = createRequire(requireInApp.resolve("expo/package.json"))("@expo/plist").default;

const app = scratchFolder();
const read = (path) => readFileSync(join(app, path), "utf8");
const readManifest = async (path) => (await AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest;
const { prompts } = JSON.parse(readFileSync(join(MOBILE, "src/locales/en/system.json"), "utf8"));

beforeAll(async () => {
  for (const path of ["app.config.ts", "package.json", "assets", "plugins", "src/locales"]) {
    cpSync(join(MOBILE, path), join(app, path), { recursive: true });
  }
  symlinkSync(join(MOBILE, "node_modules"), join(app, "node_modules"));
  mkdirSync(join(app, "src/locales/zh"), { recursive: true });
  writeFileSync(
    join(app, "src/locales/zh/system.json"),
    JSON.stringify({ prompts: { NSLocalNetworkUsageDescription: "本地网络" } }),
  );
  await expo(["prebuild", "--no-install"], app);
});

describe("Android", () => {
  const manifest = () => readManifest(join(app, "android/app/src/main/AndroidManifest.xml"));

  test("with every library's manifest merged in, asks for just the permissions that the manual explains", async () => {
    const { modules } = await autolinking("resolve", "-p", "android");
    const { dependencies } = await autolinking("react-native-config", "-p", "android");
    const folders = [
      ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
      ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android?.sourceDir ?? []),
    ];
    const paths = folders.map((folder) => join(folder, "src/main/AndroidManifest.xml")).filter(existsSync);
    const declared = (await Promise.all([manifest(), ...paths.map(readManifest)])).flatMap(
      (each) => each["uses-permission"] ?? [],
    );
    const names = (list) =>
      new Set(list.map(({ $ }) => $["android:name"].replace("android.permission.", "")));
    const removed = names(declared.filter(({ $ }) => $["tools:node"] === "remove"));
    const asked = [...names(declared)].filter((name) => !removed.has(name)).sort();

    const manual = readFileSync(join(MOBILE, "../docs/phone.md"), "utf8");
    const table = manual.slice(manual.indexOf("| Android permission")).split("\n\n")[0];
    expect(asked).toEqual(table.match(/(?<=`)[A-Z_]+(?=`)/g).sort());
    expect(asked).not.toContain("SCHEDULE_EXACT_ALARM");
    expect(asked).toContain("WRITE_EXTERNAL_STORAGE");
  });

  test("keeps app data out of cloud backup, and allows no clear text", async () => {
    const [{ $ }] = (await manifest()).application;
    expect($).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": expect.any(String),
    });
    expect($["android:usesCleartextTraffic"]).not.toBe("true");
  });

  test("declares the dataSync service and its icon", async () => {
    const [{ service }] = (await manifest()).application;
    expect(service).toMatchObject([
      {
        $: {
          "android:name": "app.notifee.core.ForegroundService",
          "android:foregroundServiceType": "dataSync",
        },
      },
    ]);
    expect(readdirSync(join(app, "android/app/src/main/res/drawable-xxhdpi"))).toContain(
      "ic_notification.png",
    );
  });

  test("starts at Android 11, and takes its release key from the environment", () => {
    expect(read("android/gradle.properties")).toContain("android.minSdkVersion=30");
    expect(read("android/app/build.gradle")).toMatch(
      /applicationId 'app\.homeward\.mobile'[\s\S]*getenv\('HOMEWARD_KEYSTORE'\)/,
    );
  });
});

describe("iOS", () => {
  const info = () => plist.parse(read("ios/Homeward/Info.plist"));

  test("has our three prompts and no other", () => {
    const described = Object.entries(info()).filter(([key]) => key.endsWith("UsageDescription"));
    expect(Object.fromEntries(described)).toEqual(prompts);
  });

  test("takes each language's prompts from its folder", () => {
    expect(read("ios/Homeward/Supporting/zh-Hans.lproj/InfoPlist.strings")).toContain("本地网络");
    expect(info().CFBundleLocalizations).toEqual(expect.arrayContaining(["en", "zh-Hans"]));
  });

  test("may find the companion, and reach private addresses only", () => {
    const { NSBonjourServices, NSAppTransportSecurity: security } = info();
    expect(NSBonjourServices).toContain("_homeward._tcp");
    expect(security).toMatchObject({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true });
    expect(Object.keys(security.NSExceptionDomains)).toEqual([
      "10.0.0.0/8",
      "172.16.0.0/12",
      "192.168.0.0/16",
    ]);
  });

  test("may run the background task, and has no push, iCloud or updates", () => {
    expect(info().UIBackgroundModes).toContain("processing");
    expect(info().UIBackgroundModes).not.toContain("audio");
    expect(info().BGTaskSchedulerPermittedIdentifiers).toEqual([
      "com.expo.modules.backgroundtask.processing",
    ]);
    expect(plist.parse(read("ios/Homeward/Homeward.entitlements"))).toEqual({});
    expect(plist.parse(read("ios/Homeward/Supporting/Expo.plist")).EXUpdatesEnabled).toBe(false);
  });
});

test.each([
  ["android", "app.homeward.device.HomewardDeviceModule"],
  ["apple", "HomewardDeviceModule"],
])("our module is autolinked for %s", async (platform, name) => {
  const { modules } = await autolinking("resolve", "-p", platform);
  expect(JSON.stringify(modules.find(({ packageName }) => packageName === "homeward-device"))).toContain(
    `"${name}"`,
  );
});
