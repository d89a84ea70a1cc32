import { CHUNK_BYTES, HomewardError } from "@homeward/protocol";
import { expect, test } from "./support/fixtures";
import { visible } from "./support/steps";

/** The shade folds by itself a few seconds after a notice arrives. */
async function tapInShade(page, target) {
  await expect(async () => {
    if (!(await target.isVisible())) await page.getByText(/^\d+ notifications?$/).click();
    await target.click({ timeout: 3000 });
  }).toPass();
}

test("a failure is one notification, which opens Transfers, offers Retry and goes on recovery", async ({
  app,
  page,
  phone,
}) => {
  const breakUploads = () => {
    phone.beforeRequest = ({ path }) => {
      if (path === "/batches/up") throw new HomewardError("chunk_corrupt", "Damaged on the way.");
    };
  };
  await phone.camera.takePhotos(2);
  breakUploads();
  await app.openPaired();
  const notice = page.getByTestId("notification-failures");
  await expect(notice).toContainText("2 items");
  expect(phone.notifier.sounded()).toBe(1);

  phone.beforeRequest = () => {};
  await tapInShade(page, notice.getByRole("button", { name: "Retry", exact: true }));
  await expect(visible(page, "badge-both")).toHaveCount(2);
  await expect(notice).toHaveCount(0);

  breakUploads();
  await phone.camera.takePhoto();
  await expect(notice).toContainText("1 item");
  await tapInShade(page, notice.getByRole("button").first());
  await expect(page.getByTestId("job-failed")).toHaveCount(1);
});

test("a long backup shows quiet progress, whose Pause stops it", async ({ app, page, phone }) => {
  await phone.camera.recordNoise(2 * CHUNK_BYTES);
  phone.beforeRequest = ({ path }) => path.includes("/chunks/") && new Promise(() => {});
  await app.openPaired();

  const notice = page.getByTestId("notification-progress");
  await expect(notice).toContainText("Backing up");
  phone.beforeRequest = () => {};
  await tapInShade(page, notice.getByRole("button", { name: "Pause" }));
  await expect(visible(page, "status-pill")).toHaveText("Paused");
  await expect(notice).toHaveCount(0);
  expect(phone.notifier.sounded()).toBe(0);
});
