// `npm run e2e`: Playwright with the given arguments, or one line where there is no Chromium.
import { spawnSync } from "node:child_process";
import { createRequire } from "node:module";
import { webBuild } from "@homeward/testkit/demo/web-build";
import { needs } from "@homeward/testkit/needs";
import { chromiumPath } from "../e2e/support/chromium";

if (chromiumPath || needs("the end-to-end tests", { programs: ["chromium"] })) {
  // Once, so that every worker tests the same build.
  process.env.HOMEWARD_WEB = await webBuild();
  const playwright = createRequire(import.meta.url).resolve("@playwright/test/cli");
  const { status } = spawnSync(process.execPath, [playwright, "test", ...process.argv.slice(2)], {
    stdio: "inherit",
  });
  process.exit(status ?? 1);
}
