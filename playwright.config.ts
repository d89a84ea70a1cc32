import { defineConfig } from "@playwright/test";
import { chromiumPath, PHONE_SCREEN, QUIET_FLAGS } from "./e2e/support/chromium";

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE_SCREEN,
    locale: "en-US",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: chromiumPath, args: QUIET_FLAGS },
  },
});
