import { fingerprintGroups } from "@homeward/protocol";
import { expect, test } from "./support/fixtures";
import { enterCode, pairOnScreen, passOnboarding, visible } from "./support/steps";

test("check 2: five wrong codes save nothing, and block pairing until Discovery is reopened", async ({
  app,
  page,
  companion,
}) => {
  const wrongCode = (await companion.code()) === "000000" ? "111111" : "000000";
  await app.open();
  await passOnboarding(page);
  await page.getByTestId("server-row").click();
  const groups = fingerprintGroups(await companion.fingerprint());
  await expect(page.getByTestId("fingerprint")).toContainText(new RegExp(groups.join("\\s*")));

  for (const left of [4, 3, 2, 1]) {
    await enterCode(page, wrongCode);
    await expect(page.getByTestId("pairing-attempts")).toContainText(`${left} attempt`);
    await expect(page.getByTestId("pairing-error")).toBeVisible();
  }
  await enterCode(page, wrongCode);
  await expect(page.getByTestId("pairing-blocked")).toBeVisible();
  await expect(page.getByTestId("pairing-code-0")).toBeHidden();
  expect((await companion.admin("devices")).devices).toEqual([]);

  await page.getByTestId("back-to-discovery").click();
  await pairOnScreen(page, await companion.code());
  expect((await companion.admin("devices")).devices).toHaveLength(1);
});

test("check 3: a regenerated identity shows the warning, and no transfer starts", async ({
  app,
  page,
  phone,
  companion,
}) => {
  await app.pair();
  await companion.resetIdentity();
  await phone.camera.takePhoto();
  const answeredBefore = phone.requests.length;
  await app.open();

  const warning = page.getByTestId("untrusted-warning");
  await expect(warning.getByTestId("dialog-confirm")).toHaveText("Forget and re-pair");
  await warning.getByTestId("dialog-cancel").click();
  await expect(visible(page, "untrusted-banner")).toBeVisible();
  await expect(visible(page, "badge-pending")).toHaveCount(1);
  expect(phone.requests.slice(answeredBefore)).toEqual([]);
  expect(await app.libraryFiles()).toEqual([]);
});

test("an identity that changes while the app is open is mended by pairing again", async ({
  app,
  page,
  phone,
  companion,
}) => {
  await app.openPaired();
  await expect(visible(page, "status-pill")).toHaveText("Connected");
  await companion.resetIdentity();
  await phone.camera.takePhoto();

  await page.getByTestId("untrusted-warning").getByTestId("dialog-confirm").click();
  await expect(page.getByTestId("discovery")).toBeVisible();
  expect(await app.libraryFiles()).toEqual([]);

  await pairOnScreen(page, await companion.code());
  await page.getByTestId("albums-save").click();
  await expect(visible(page, "badge-both")).toHaveCount(1);
  expect(await app.libraryFiles()).toHaveLength(1);
});
