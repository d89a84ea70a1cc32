import { mkdir, mkdtemp, readdir, rm, writeFile } from "node:fs/promises";
import { hostname, tmpdir } from "node:os";
import { join } from "node:path";
import { builtPath } from "@homeward/desktop/built";
import { serviceOf } from "@homeward/testkit/demo/announce";
import { drawPhoto } from "@homeward/testkit/demo/camera";
import { needsLan, startLan } from "@homeward/testkit/lan";
import { chromium } from "@playwright/test";
import { chromiumPath, PHONE_SCREEN, QUIET_FLAGS } from "./support/chromium";
import { expect, test } from "./support/fixtures";
import { watchForOffences } from "./support/guard";
import { DEMO, startProgram } from "./support/programs";
import { pairOnScreen, passOnboarding, visible } from "./support/steps";

test.describe("between two network namespaces", () => {
  const closers = [];
  test.afterEach(async () => {
    for (const close of closers.splice(0).reverse()) await close();
  });

  function startOn(host, command, env) {
    const program = startProgram([...host.prefix, ...command], env);
    closers.push(program.stop);
    return program;
  }

  test("check 1: a fresh install finds the companion by mDNS within 15 s", async ({ web }) => {
    test.skip(!needsLan("check 1"));
    test.slow();
    const folder = await mkdtemp(join(tmpdir(), "homeward-lan-"));
    closers.push(() => rm(folder, { recursive: true, force: true }));
    const lan = await startLan();
    closers.push(lan.close);

    const [home, library, roll, launcher] = ["home", "library", "roll", "chromium"].map((name) =>
      join(folder, name),
    );
    const homeward = builtPath("homeward.cjs");
    const serve = [process.execPath, homeward, "serve", "--library", library, "--no-open", "--json"];
    const code = await startOn(lan.home, serve, { HOMEWARD_HOME: home }).printed(/"code":"(\d{6})"/);
    await mkdir(roll);
    await writeFile(join(roll, "IMG_0001.jpg"), await drawPhoto(1));
    const demo = startOn(lan.phone, [...DEMO, "--discover", "--roll", roll], { HOMEWARD_WEB: web });

    await writeFile(launcher, `#!/bin/sh\nexec ${lan.phone.prefix.join(" ")} "${chromiumPath}" "$@"\n`, {
      mode: 0o755,
    });
    const browser = await chromium.launch({ executablePath: launcher, args: QUIET_FLAGS });
    closers.push(() => browser.close());
    const context = await browser.newContext(PHONE_SCREEN);
    const offences = watchForOffences(context);
    const page = await context.newPage();
    await page.goto(await demo.printed(/Phone app: +(\S+)/));
    await passOnboarding(page);

    const row = page.getByTestId("server-row");
    await expect(row).toHaveCount(1, { timeout: 15_000 });
    await expect(row).toContainText(hostname().split(".")[0]);
    await expect(row).toContainText("Linux");
    await expect(row).toContainText(/10\.213\.[01]\.2/);

    await pairOnScreen(page, code);
    await page.getByTestId("albums-save").click();
    await expect(visible(page, "badge-both")).toHaveCount(1);
    expect((await readdir(library, { recursive: true })).join("\n")).toMatch(/^Photos\/.*IMG_0001\.jpg$/m);
    expect(offences).toEqual([]);
  });
});

test("Discovery says when no computer is found, and lists one that appears later", async ({
  app,
  page,
  adverts,
  companion,
  phone,
}) => {
  const service = await serviceOf(companion, phone);
  adverts.withdraw(service.instance);
  await page.clock.install();
  await app.open();
  await passOnboarding(page);
  await expect.poll(() => adverts.browsing).toBe(true);
  await page.clock.fastForward(15_000);
  await expect(page.getByTestId("discovery-empty")).toContainText("No computer found");

  adverts.announce(service);
  await expect(page.getByTestId("server-row")).toBeVisible();
});

test("Discovery stops scanning without Wi-Fi, and goes on when it is back", async ({
  app,
  page,
  adverts,
  phone,
}) => {
  await app.open();
  await passOnboarding(page);
  await expect(page.getByTestId("server-row")).toBeVisible();

  phone.network.setLocal(false);
  await expect(page.getByTestId("server-row")).toBeHidden();
  await expect(page.getByTestId("discovery")).toContainText("Wi-Fi");
  await expect.poll(() => adverts.browsing).toBe(false);

  phone.network.setLocal(true);
  await expect(page.getByTestId("server-row")).toBeVisible();
});
