import { HomewardError } from "@homeward/protocol";
import { expect, test } from "./support/fixtures";
import { visible } from "./support/steps";

const THREE_CHUNKS = 9_000_000;

/** Runs `effect` before each chunk after the first, until the returned function is called. */
function atLaterChunks(phone, effect) {
  phone.beforeRequest = (request) => (/\/chunks\/[1-9]/.test(request.path) ? effect(request) : undefined);
  return () => {
    phone.beforeRequest = () => {};
  };
}
const stall = ({ signal }) => new Promise((resolve) => signal.addEventListener("abort", resolve));

test("a transfer is paused, resumed, cancelled and retried", async ({ app, page, phone }) => {
  const { name } = await phone.camera.recordNoise(THREE_CHUNKS);
  const letThrough = atLaterChunks(phone, stall);
  const press = (action) => page.getByRole("button", { name: `${action} ${name}` }).click();
  await app.openPaired();
  await visible(page, "status-pill").click();
  await expect(page.getByTestId("job-running")).toContainText("4.2 MB of 9 MB");

  await press("Pause");
  await expect(page.getByTestId("job-paused")).toContainText("4.2 MB of 9 MB");
  await press("Resume");
  await expect(page.getByTestId("job-running")).toBeVisible();
  await press("Cancel");
  await expect(page.getByTestId("job-cancelled")).toBeVisible();
  await expect(visible(page, "backup-status")).toContainText("1 item isn’t backed up");
  expect(await app.libraryFiles()).toEqual([]);

  letThrough();
  await press("Retry");
  await expect(visible(page, "backup-status")).toContainText("All backed up");
  expect(await app.libraryFiles()).toHaveLength(1);
  await page.getByTestId("filter-done").click();
  await page.getByTestId("clear-finished").click();
  await expect(page.getByTestId("transfers-empty")).toBeVisible();
});

test("a failure is explained, filtered and retried", async ({ app, page, phone }) => {
  await phone.camera.takePhoto();
  await phone.camera.recordNoise(THREE_CHUNKS);
  const mend = atLaterChunks(phone, () =>
    Promise.reject(new HomewardError("chunk_corrupt", "The tag is wrong.")),
  );
  await app.openPaired({ screen: "/transfers" });
  await expect(page.getByTestId("job-failed")).toContainText("Data was damaged on the way");
  await expect(visible(page, "job-done")).toHaveCount(1);
  await page.getByTestId("filter-failed").click();
  await expect(visible(page, "job-done")).toHaveCount(0);

  mend();
  await page.getByRole("button", { name: "Retry all" }).click();
  await expect(visible(page, "backup-status")).toContainText("All backed up");
  await expect(page.getByTestId("transfers-empty")).toBeVisible();
});

test("a photo that cannot be read has no transfer, and is explained all the same", async ({
  app,
  page,
  phone,
}) => {
  const { name } = await phone.camera.takePhoto();
  phone.ports.photos.openPart = () => Promise.reject(new HomewardError("source_unreadable", "No access."));
  await app.openPaired({ screen: "/transfers" });
  await expect(visible(page, "backup-status")).toContainText("The file couldn’t be read");
  await page.getByTestId("filter-failed").click();
  await expect(page.getByTestId("transfers-empty")).toBeHidden();
  await page.getByTestId("open-problems").click();
  await expect(page.getByTestId("asset-row")).toContainText(name);
});

test("Pause all holds new photos, across a restart, until Resume", async ({ app, page, phone }) => {
  await app.openPaired({ screen: "/transfers" });
  await page.getByTestId("pause-all").click();
  await expect(page.getByTestId("resume-all")).toBeVisible();
  await phone.camera.takePhoto();
  await page.reload();
  await expect(visible(page, "backup-status")).toContainText("Backup is paused");
  expect(await app.libraryFiles()).toEqual([]);

  await page.getByTestId("resume-all").click();
  await expect(visible(page, "backup-status")).toContainText("All backed up");
});

test("a photo deleted from the computer is listed as skipped until Back up again", async ({
  app,
  page,
  phone,
}) => {
  const { name } = await phone.camera.takePhoto();
  await app.openPaired({
    screen: "/transfers",
    backedUp: true,
    prepare: async (engine) => engine.files.remove((await app.libraryFiles())[0]),
  });
  await page.getByTestId("open-skipped").click();
  await expect(page.getByTestId("asset-row")).toContainText(name);
  await page.getByTestId("back-up-again").click();
  await expect(page.getByTestId("skipped")).toContainText("Nothing is skipped");
  await expect.poll(() => app.libraryFiles()).toHaveLength(1);
});
