import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, test } from "./support/fixtures";
import { watchForOffences } from "./support/guard";
import { DEMO, startProgram } from "./support/programs";
import { pairOnScreen, passOnboarding, visible } from "./support/steps";

test("the demo pairs with the code that it prints, backs up its roll and leaves nothing behind", async ({
  page,
  web,
}) => {
  test.slow();
  const scratch = await mkdtemp(join(tmpdir(), "homeward-e2e-"));
  const demo = startProgram(DEMO, { HOMEWARD_WEB: web, TMPDIR: scratch });
  try {
    await page.goto(await demo.printed(/Phone app: +(\S+)/));
    await passOnboarding(page);
    await pairOnScreen(page, await demo.printed(/Pairing code: (\d{6})/));
    await page.getByTestId("albums-save").click();
    await expect(visible(page, "status-pill")).toHaveText("Backed up", { timeout: 90_000 });

    demo.pressEnter();
    const name = await demo.printed(/(IMG_\d+\.jpg)/);
    await expect(page.getByLabel(name).getByTestId("badge-both")).toBeVisible();
    const library = await readdir(await demo.printed(/Library: +(.+)/), { recursive: true });
    expect(library.filter((path) => /^Photos.*\.jpg$/.test(path))).toHaveLength(49);

    expect(await demo.stop()).toBe(0);
    await expect(page.getByRole("dialog", { name: "The demo is not connected" })).toBeVisible();
    expect((await readdir(scratch)).filter((left) => left.startsWith("homeward"))).toEqual([]);
  } finally {
    await demo.stop();
    await rm(scratch, { recursive: true });
  }
});

test("the guard notices an uncaught error, and a request beyond loopback", async ({ browser }) => {
  const context = await browser.newContext();
  const offences = watchForOffences(context);
  await context.route("**", (route) => route.abort());
  const page = await context.newPage();
  await page.setContent('<img src="http://elsewhere.test/a.png"><script>throw new Error("Broken")</script>');
  await expect
    .poll(() => offences.toSorted())
    .toEqual(["Requested http://elsewhere.test/a.png", expect.stringContaining("Broken")]);
  await context.close();
});
