import { readdir } from "node:fs/promises";
import { expect, test } from "./support/fixtures";
import { visible } from "./support/steps";

test("theme and accent apply at once and are remembered", async ({ app, page }) => {
  await app.openPaired({ screen: "/settings" });
  const screen = page.getByTestId("settings");
  await expect(screen).toHaveCSS("background-color", "rgb(255, 255, 255)");
  await page.emulateMedia({ colorScheme: "dark" });
  await expect(screen).toHaveCSS("background-color", "rgb(18, 30, 32)");

  await page.getByTestId("theme-light").click();
  await page.getByTestId("accent-pink").click();
  for (const _ of ["at once", "after a restart"]) {
    await expect(screen).toHaveCSS("background-color", "rgb(255, 255, 255)");
    await expect(page.getByTestId("theme-light")).toHaveCSS("border-color", "rgb(232, 82, 154)");
    await expect(page.getByTestId("accent-pink")).toBeChecked();
    await page.reload();
  }
});

test("the picker offers Auto and 11 languages, and remembers the choice", async ({ app, page }) => {
  await app.openPaired({ screen: "/settings" });
  await page.getByTestId("open-language").click();
  await expect(page.getByTestId("language").getByRole("radio")).toHaveCount(12);
  await expect(page.getByTestId("language-auto")).toBeChecked();

  await page.getByTestId("language-de").click();
  await visible(page, "back").click();
  await expect(page.getByTestId("open-language")).toContainText("Deutsch");
  await page.reload();
  await expect(page.getByTestId("open-language")).toContainText("Deutsch");
});

test("denied notifications disable the toggle until they are allowed in the system", async ({
  app,
  page,
  phone,
}) => {
  phone.answers.notifications = "denied";
  await app.openPaired({ screen: "/settings" });
  const toggle = page.getByTestId("notifications");
  await expect(toggle).toBeDisabled();
  await expect(toggle).not.toBeChecked();
  await page.getByTestId("notifications-denied").click();
  await expect.poll(() => phone.handedOver.map(({ to }) => to)).toEqual(["settings"]);

  phone.permissions.notifications = "granted";
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await expect(toggle).toBeChecked();
  await expect(page.getByTestId("notifications-denied")).toBeHidden();
  await toggle.click();
  await expect(toggle).not.toBeChecked();
});

test("the cache shows its size by kind, takes a limit and clears to 0 MB", async ({ app, page, phone }) => {
  await app.putInLibrary("report.pdf", new Uint8Array(2_500_000).fill(1));
  await app.openPaired({ screen: "/settings", prepare: openReport });
  const cachedFiles = async () =>
    (await readdir(phone.ports.folders.cache, { recursive: true, withFileTypes: true })).filter((entry) =>
      entry.isFile(),
    );
  await expect(page.getByTestId("cache-size")).toHaveText("2.5 MB");
  await expect(page.getByTestId("cache-kind-file")).toContainText("2.5 MB");
  expect(await cachedFiles()).toHaveLength(1);

  await page.getByTestId("cache-limit").click();
  await page.getByTestId("cache-limit-2000").click();
  await expect(page.getByTestId("cache-limit")).toContainText("2 GB");

  await page.getByTestId("cache-clear").click();
  await expect(page.getByTestId("cache-size")).toHaveText("0 MB");
  await expect.poll(cachedFiles).toEqual([]);
});

test("leaving Server and device asks before it drops a kept file", async ({ app, page }) => {
  await app.putInLibrary("report.pdf", "figures");
  await app.openPaired({ screen: "/settings", settings: { storageMode: "both" }, prepare: openReport });
  const row = page.getByTestId("storage-mode");
  async function switchTo(mode, answer?) {
    await row.click();
    await page.getByTestId(`storage-mode-${mode}`).click();
    if (answer) await page.getByTestId(`dialog-${answer}`).click();
    await expect(page.getByTestId(`storage-mode-${mode}`)).toBeHidden();
  }

  await switchTo("serverOnly", "cancel");
  await expect(row).toContainText("Server and device");
  await switchTo("serverOnly", "leave");
  await expect(row).toContainText("Server only");
  await switchTo("both");
  await switchTo("serverOnly", "drop");
  await switchTo("both");
  await switchTo("serverOnly");
  await expect(row).toContainText("Server only");
  expect(await app.libraryFiles()).toEqual(["report.pdf"]);
});

test("Forget asks first, leads to Discovery and leaves the library alone", async ({ app, page, phone }) => {
  await phone.camera.takePhoto();
  await app.openPaired({ screen: "/settings", backedUp: true });
  await page.getByTestId("forget").click();
  await page.getByTestId("dialog-cancel").click();
  await expect(page.getByTestId("settings")).toContainText("Connected");

  await page.getByTestId("forget").click();
  await page.getByTestId("dialog-confirm").click();
  await expect(page.getByTestId("server-row")).toBeVisible();
  await page.reload();
  await expect(page.getByTestId("server-row")).toBeVisible();
  expect(await app.libraryFiles()).toHaveLength(1);
});

test("a change of albums is saved, or discarded after a question", async ({ app, page, phone }) => {
  await phone.camera.takePhoto();
  await phone.camera.takePhoto({ album: "Trips" });
  await app.openPaired({ screen: "/settings", backedUp: true });
  await page.getByTestId("open-albums").click();
  await page.getByTestId("album-Trips").click();
  await visible(page, "back").click();
  await page.getByTestId("dialog-confirm").click();

  await page.getByTestId("open-albums").click();
  await expect(page.getByTestId("album-Trips")).not.toBeChecked();
  await page.getByTestId("album-Trips").click();
  await page.getByTestId("albums-save").click();
  await expect(visible(page, "backup-status")).toContainText("2 of 2 backed up");
  expect(await app.libraryFiles()).toHaveLength(2);
});

async function openReport(engine) {
  engine.start();
  await expect.poll(async () => (await engine.files.entry("report.pdf"))?.sha256).toBeTruthy();
  const entry = await engine.files.entry("report.pdf");
  (await engine.downloads.open({ ...entry, modifiedAt: Date.parse(entry.modifiedAt) })).release();
}
