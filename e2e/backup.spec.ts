import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { CHUNK_BYTES } from "@homeward/protocol";
import { hashOf } from "@homeward/testkit";
import { expect, test } from "./support/fixtures";
import { pairOnScreen, passOnboarding, visible } from "./support/steps";

const SENDS_CONTENT = /^(PUT \/transfers|POST \/batches\/(up|copy))/;
const chunkIndexes = (requests) =>
  requests.flatMap((line) => /^PUT .*\/chunks\/(\d+)$/.exec(line)?.[1] ?? []);

async function expectLibraryToHold({ app, companion }, shots) {
  const hashes = (paths) => Promise.all(paths.map(async (path) => hashOf(await readFile(path))));
  const stored = (await app.libraryFiles()).map((path) => join(companion.library, path));
  expect((await hashes(stored)).sort()).toEqual((await hashes(shots.map(({ path }) => path))).sort());
}

test("check 4: a new photo in Camera uploads, shows its badge and gives one summary", async ({
  app,
  page,
  phone,
  companion,
}) => {
  await phone.camera.takePhoto({ album: "Holiday" });
  await app.open();
  await passOnboarding(page);
  await pairOnScreen(page, await companion.code());
  await expect(page.getByTestId("albums-auto-sync")).toBeChecked();
  await expect(page.getByTestId("album-Camera")).toBeChecked();
  await expect(page.getByTestId("album-Holiday")).not.toBeChecked();
  await page.getByTestId("albums-save").click();
  await expect(page.getByTestId("photos-empty")).toBeVisible();

  const photo = await phone.camera.takePhoto();
  await expect(page.getByTestId("tile").getByTestId("badge-both")).toBeVisible();
  await expect(page.getByTestId("notification-summary")).toContainText("1 item backed up");
  expect(phone.notifier.sounded()).toBe(1);
  expect(phone.notifier.shown()).toEqual([{ kind: "summary", count: 1 }]);
  await expectLibraryToHold({ app, companion }, [photo]);
});

test("check 5: a rescan of a synced photo makes no upload job", async ({ app, page, phone, companion }) => {
  const photo = await phone.camera.takePhoto();
  await app.openPaired({ backedUp: true, prepare: (engine) => engine.transfers.clearFinished() });
  const answeredBefore = phone.requests.length;
  await expect(visible(page, "badge-both")).toHaveCount(1);

  await page.getByTestId("tab-settings").click();
  await page.getByTestId("back-up-now").click();
  await page.getByTestId("tab-photos").click();
  await visible(page, "status-pill").click();
  await expect(visible(page, "backup-status")).toContainText("All backed up");
  await expect(page.getByTestId("transfers-empty")).toBeVisible();
  expect(phone.requests.slice(answeredBefore).filter((line) => SENDS_CONTENT.test(line))).toEqual([]);
  await expectLibraryToHold({ app, companion }, [photo]);
});

test("a burst added to the roll uploads unprompted, as one run", async ({ app, page, phone, companion }) => {
  await app.openPaired();
  await expect(page.getByTestId("photos-empty")).toBeVisible();
  const photos = await phone.camera.takePhotos(5);

  await expect(visible(page, "badge-both")).toHaveCount(5);
  await expect(page.getByTestId("notification-summary")).toContainText("5 items backed up");
  expect(phone.notifier.sounded()).toBe(1);
  await expectLibraryToHold({ app, companion }, photos);
});

test("reloading in the middle of a video resumes it", async ({ app, page, phone, companion }) => {
  const video = await phone.camera.recordNoise(5 * CHUNK_BYTES + 1);
  phone.beforeRequest = ({ path }) => /\/chunks\/[3-9]$/.test(path) && new Promise(() => {});
  await app.openPaired();
  await expect.poll(() => chunkIndexes(phone.requests).sort()).toEqual(["0", "1", "2"]);
  await expect(visible(page, "badge-uploading")).toBeVisible();
  expect(await app.libraryFiles()).toEqual([]);

  await page.goto("about:blank");
  phone.beforeRequest = () => {};
  await app.open();
  await expect(visible(page, "badge-both")).toBeVisible();
  expect(chunkIndexes(phone.requests).sort()).toEqual(["0", "1", "2", "3", "4", "5"]);
  await expectLibraryToHold({ app, companion }, [video]);
});

test("stopping the companion shows the banner and keeps jobs queued", async ({
  app,
  page,
  phone,
  companion,
}) => {
  phone.beforeRequest = async ({ method, path }) =>
    SENDS_CONTENT.test(`${method} ${path}`) && companion.stop();
  const photo = await phone.camera.takePhoto();
  await app.openPaired();
  await expect(visible(page, "offline-banner")).toBeVisible();
  await visible(page, "status-pill").click();
  await expect(page.getByTestId("job-queued")).toContainText(photo.name);
  await expect(page.getByTestId("job-failed")).toHaveCount(0);
  expect(phone.notifier.sounded()).toBe(0);

  phone.beforeRequest = () => {};
  await companion.start();
  await expect(page.getByTestId("job-done")).toContainText(photo.name, { timeout: 60_000 });
  await expect(visible(page, "offline-banner")).toHaveCount(0);
  await expectLibraryToHold({ app, companion }, [photo]);
});

test("nothing is sent on cellular, and backup goes on when Wi-Fi is back", async ({
  app,
  page,
  phone,
  companion,
}) => {
  await app.pair();
  phone.network.setLocal(false);
  const photo = await phone.camera.takePhoto();
  const answeredBefore = phone.requests.length;
  await app.open();
  await expect(visible(page, "offline-banner")).toContainText("Wi-Fi");
  await expect(visible(page, "badge-pending")).toBeVisible();
  expect(phone.requests.slice(answeredBefore)).toEqual([]);

  phone.network.setLocal(true);
  await expect(visible(page, "badge-both")).toBeVisible();
  await expectLibraryToHold({ app, companion }, [photo]);
});
