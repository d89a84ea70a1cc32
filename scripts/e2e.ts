// `npm run e2e`: Playwright with the given arguments, or one line where there is no Chromium.
import { spawnSync } from "node:child_process";
import { createRequire } from "node:module";
import { needs } from "@homeward/testkit/needs";
import { chromiumPath } from "../e2e/support/chromium";

if (chromiumPath || needs("the end-to-end tests", { programs: ["chromium"] })) {
  const playwright = createRequire(import.meta.url).resolve("@playwright/test/cli");
  const { status } = spawnSync(process.execPath, [playwright, "test", ...process.argv.slice(2)], {
    stdio: "inherit",
  });
  process.exit(status ?? 1);
}
