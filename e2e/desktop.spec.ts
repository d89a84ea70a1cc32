import { existsSync } from "node:fs";
import { rename } from "node:fs/promises";
import { dirname, join } from "node:path";
import { fingerprintGroups } from "@homeward/protocol";
import type { Page } from "@playwright/test";
import { button, entry, indexed, putPhotos, tile } from "./support/browsing";
import { test as base, expect } from "./support/fixtures";
import { pairOnScreen, passOnboarding } from "./support/steps";

/** The companion's page shares the phone's context, which fails a test for any request beyond loopback. */
const test = base.extend<{ desk: Page }>({
  async desk({ context, companion }, use) {
    const desk = await context.newPage();
    const offences = [];
    desk.on("dialog", (dialog) => offences.push(`A script opened ${dialog.type()}`) && dialog.dismiss());
    desk.on(
      "console",
      (message) => /Content Security Policy/.test(message.text()) && offences.push(message.text()),
    );
    await desk.setViewportSize({ width: 960, height: 720 });
    await desk.goto(companion.pageUrl());
    await use(desk);
    expect(offences).toEqual([]);
  },
});

const goTo = (desk, name) => desk.getByRole("tab", { name }).click();
const confirm = (desk, name) => button(desk.getByRole("alertdialog"), name).click();

const inTrash =
  (...paths) =>
  async (engine) => {
    for (const path of paths) {
      await indexed(path)(engine);
      await engine.files.remove(path);
    }
  };

test("a phone pairs with the code on the page, and can be removed there", async ({
  desk,
  page,
  app,
  companion,
}) => {
  const code = desk.getByTestId("pairing-code");
  const first = await code.textContent();
  await button(desk, "New code").click();
  await expect(code).not.toHaveText(first);
  await expect(desk.getByTestId("fingerprint")).toHaveText(
    fingerprintGroups(await companion.fingerprint()).join(" "),
  );

  await app.open();
  await passOnboarding(page);
  await pairOnScreen(page, await code.textContent());
  await expect(desk.getByRole("region", { name: "Devices" })).toContainText("No backup yet");
  await expect(code).toBeHidden();

  await desk.getByRole("button", { name: /^Remove / }).click();
  await confirm(desk, "Remove");
  await expect(desk.getByText("No device is paired yet")).toBeVisible();
  expect((await companion.admin("devices")).devices).toEqual([]);
});

test("a file is restored from the trash, and the rest is emptied", async ({ desk, page, app }) => {
  for (const name of ["lease.txt", "draft.txt"]) await app.putInLibrary(name, name);
  await app.openPaired({ screen: "/files", prepare: inTrash("lease.txt", "draft.txt") });
  await expect(page.getByText("This folder is empty")).toBeVisible();

  await goTo(desk, "Trash");
  await button(desk, "Restore lease.txt").click();
  await expect(entry(page, "lease.txt")).toBeVisible();

  await button(desk, "Empty trash").click();
  await confirm(desk, "Empty trash");
  await expect(desk.getByText("The trash is empty")).toBeVisible();
  expect(await app.libraryFiles()).toEqual(["lease.txt"]);
});

test("a forgotten PIN is reset on the computer", async ({ desk, page, app }) => {
  await app.putInLibrary("Private/diary.txt", "dear diary");
  await app.openPaired({
    screen: "/files",
    async prepare(engine) {
      await indexed("Private/diary.txt")(engine);
      await engine.locks.setPin("Private", "1234");
    },
  });
  await expect(entry(page, "Private")).toContainText("Locked folder");

  await goTo(desk, "Library");
  await button(desk, "Reset PIN of Private").click();
  await confirm(desk, "Reset PIN");
  await expect(desk.getByText("No folder has a PIN.")).toBeVisible();
  await expect(entry(page, "Private")).not.toContainText("Locked folder");
  await entry(page, "Private").click();
  await expect(entry(page, "diary.txt")).toBeVisible();
});

test("a photo dropped into the library appears on the phone, and Check library reads it", async ({
  desk,
  page,
  app,
}) => {
  await app.openPaired();
  await expect(page.getByTestId("status-pill").first()).toHaveText("Connected");
  await putPhotos(app, 1, "Scans");
  await expect(tile(page, "PC_1.jpg")).toBeVisible();

  await goTo(desk, "Library");
  await button(desk, "Check now").click();
  await expect(desk.getByText("1 file checked, none damaged.")).toBeVisible();
});

test("a name that looks like markup shows as text", async ({ desk, page, app }) => {
  const name = "<img src=x onerror=alert(1)>.jpg";
  await app.putInLibrary(name, "not a picture");
  await app.openPaired({ screen: "/files", prepare: inTrash(name) });

  await goTo(desk, "Trash");
  await expect(desk.getByText(name, { exact: true })).toBeVisible();
  await button(desk, `Restore ${name}`).click();
  await expect(desk.getByText(`Restored to ${name}`)).toBeVisible();
  await expect(entry(page, name)).toContainText(name);
  for (const screen of [desk, page]) await expect(screen.locator("img[src=x]")).toHaveCount(0);
});

test("the first run chooses the library and starts at login, and later follows a move", async ({
  desk,
  companion,
}) => {
  const [chosen, moved] = ["Pictures", "Moved"].map((name) => join(dirname(companion.library), name));
  async function choose(folder, warning) {
    await button(desk, "Change…").click();
    await desk.getByLabel("Folder", { exact: true }).fill(folder);
    await button(desk, "Continue").click();
    await expect(desk.getByRole("dialog")).toContainText(warning);
    await button(desk, "Use this folder").click();
    await expect(desk.getByRole("dialog")).toBeHidden();
    await expect(desk.getByText(folder, { exact: true })).toBeVisible();
  }

  await choose(chosen, "No files are left behind.");
  await desk.getByRole("switch", { name: "Start at login" }).click();
  await expect.poll(async () => (await companion.admin("overview")).autostart).toBe(true);
  await button(desk, "Done").click();
  await desk.reload();
  await expect(desk.getByText("Stored")).toBeVisible();

  await rename(chosen, moved);
  await expect(desk.getByRole("heading", { name: "The library’s drive is missing" })).toBeVisible();
  await goTo(desk, "Library");
  await choose(moved, "Your library is in this folder");
  await expect(desk.getByText("Drive missing")).toBeHidden();
  expect(existsSync(chosen)).toBe(false);
});

test("the identity is regenerated only after a confirmation", async ({ desk, companion }) => {
  const before = await companion.fingerprint();
  await goTo(desk, "Settings");
  await button(desk, "Regenerate identity").click();
  await confirm(desk, "Cancel");
  expect(await companion.fingerprint()).toBe(before);

  await button(desk, "Regenerate identity").click();
  await confirm(desk, "Regenerate identity");
  await expect(desk.getByTestId("fingerprint")).not.toHaveText(fingerprintGroups(before).join(" "));
});

test("the page shows nothing without its token, or once the companion has stopped", async ({
  desk,
  page,
  companion,
}) => {
  await expect(desk.getByTestId("pairing-code")).toBeVisible();
  expect(desk.url()).not.toContain("token");
  const response = await page.goto(desk.url());
  expect(response.headers()["content-security-policy"]).toContain("default-src 'none'");
  await expect(page.getByText("Open this page from Homeward")).toBeVisible();

  await companion.stop();
  await expect(desk.getByText("Homeward is not running")).toBeVisible();
  await expect(desk.getByTestId("pairing-code")).toBeHidden();
});
