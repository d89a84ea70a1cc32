import { expect, test } from "./support/fixtures";
import { pairOnScreen, passOnboarding, visible } from "./support/steps";

const handedTo = (phone) => phone.handedOver.map(({ to }) => to);

test("a refused permission gets a card that opens the system's settings", async ({
  app,
  page,
  phone,
  companion,
}) => {
  phone.answers.photos = "denied";
  await app.open();
  await page.getByTestId("onboarding-start").click();
  await page.getByTestId("onboarding-continue").click();
  await page.getByTestId("permission-photos").getByRole("button", { name: "Open system settings" }).click();
  await expect.poll(() => handedTo(phone)).toEqual(["settings"]);

  await page.getByRole("button", { name: "Continue anyway" }).click();
  await pairOnScreen(page, await companion.code());
  await expect(page.getByTestId("photos-denied")).toBeVisible();
  await page.getByTestId("albums-save").click();
  await expect(visible(page, "status-pill")).toHaveText("Needs you");
});

test("setup goes on where it was left, and asks for notifications last", async ({
  app,
  page,
  phone,
  companion,
}) => {
  phone.answers.photos = "limited";
  await phone.camera.takePhoto();
  await app.open();
  await passOnboarding(page);
  await app.open();
  await pairOnScreen(page, await companion.code());
  await app.open();

  await page.getByTestId("limited-access").getByRole("button", { name: "Select more photos" }).click();
  await expect.poll(() => handedTo(phone)).toEqual(["photoPicker"]);
  expect(phone.permissions.notifications).toBe("undetermined");
  expect(await app.libraryFiles()).toEqual([]);

  await page.getByTestId("albums-save").click();
  await expect.poll(() => phone.permissions.notifications).toBe("granted");
  await visible(page, "status-pill").click();
  await expect(page.getByTestId("transfers")).toContainText("Selected photos backed up");
});

test("the pairing code can be pasted", async ({ app, page, companion }) => {
  await app.open();
  await passOnboarding(page);
  await page.getByTestId("server-row").click();
  await page.getByTestId("pairing-code-0").focus();
  await page.keyboard.insertText(await companion.code());
  await expect(page.getByTestId("album-selection")).toBeVisible();
});

test("a computer that is announced but does not answer gets the firewall hint", async ({
  app,
  page,
  companion,
}) => {
  await companion.stop();
  await app.open();
  await passOnboarding(page);
  await expect(page.getByTestId("firewall-hint")).toContainText(`port ${companion.port}`);
  await page.getByTestId("server-row").click();
  await expect(page.getByTestId("error-state")).toContainText("isn’t answering");

  await companion.start();
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(page.getByTestId("fingerprint")).toBeVisible();
});

test("a phone that was removed on the computer is told so", async ({ app, page, companion }) => {
  await app.pair();
  await companion.revoke();
  await app.open();
  await expect(page.getByTestId("untrusted-warning")).toContainText("This phone was removed");
  await page.getByTestId("dialog-cancel").click();
  await visible(page, "untrusted-banner").getByRole("button", { name: "Review" }).click();
  await page.getByTestId("dialog-confirm").click();
  await expect(page.getByTestId("discovery")).toBeVisible();
});
