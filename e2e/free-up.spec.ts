import { existsSync } from "node:fs";
import { readFile, stat, utimes, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { button, expectDrawn, tile } from "./support/browsing";
import { expect, test } from "./support/fixtures";

/** Ten synced photos and one pending, on the first step of Free up space. */
async function start({ page, app, phone }) {
  const synced = await phone.camera.takePhotos(10);
  await app.pair({ backedUp: true, settings: { autoSync: false } });
  const pending = await phone.camera.takePhoto();
  await app.open();
  await expect(tile(page, pending.name)).toBeVisible();
  await page.getByTestId("tab-settings").click();
  await page.getByTestId("open-free-up").click();
  await expect(page.getByText("removing 10 backed-up items")).toBeVisible();
  const onPhone = () => [...synced, pending].filter(({ path }) => existsSync(path)).map(({ name }) => name);
  return { synced, pending, onPhone };
}

test("check 9: only the 10 synced photos are removed, and they stay viewable", async ({
  page,
  app,
  phone,
}) => {
  const { synced, pending, onPhone } = await start({ page, app, phone });

  await button(page, "Check and continue").click();
  await expect(page.getByText("Your computer will hold the only copy")).toBeVisible();
  await expect(page.getByTestId("held-back-not_backed_up")).toContainText(pending.name);
  await button(page, "Remove 10 items").click();
  await button(page, "Delete").click();
  await expect(page.getByText("10 items removed from this phone")).toBeVisible();
  expect(onPhone()).toEqual([pending.name]);

  await button(page, "Done").click();
  await page.getByTestId("tab-photos").click();
  await expect(page.getByTestId("badge-server")).toHaveCount(10);
  await tile(page, synced[0].name).click();
  await expectDrawn(page.getByTestId("viewer-page").getByTestId("viewer-picture"));
});

test("check 9: a photo whose copy on the computer is damaged stays on the phone", async ({
  page,
  app,
  phone,
  companion,
}) => {
  const { synced, pending, onPhone } = await start({ page, app, phone });
  const damaged = synced[3];
  const copy = join(
    companion.library,
    (await app.libraryFiles()).find((path) => path.endsWith(damaged.name)),
  );

  // At the last moment, so that only the proof itself can notice.
  phone.beforeRequest = async ({ path }) => {
    if (!path.includes("verify")) return;
    phone.beforeRequest = () => {};
    const [bytes, { atime, mtime }] = await Promise.all([readFile(copy), stat(copy)]);
    bytes[bytes.length >> 1] ^= 0xff;
    await writeFile(copy, bytes);
    await utimes(copy, atime, mtime);
  };
  await button(page, "Check and continue").click();
  await expect(page.getByTestId("held-back-damaged")).toContainText(damaged.name);
  await button(page, "Remove 9 items").click();
  await button(page, "Delete").click();
  await expect(page.getByText("9 items removed from this phone")).toBeVisible();
  expect(onPhone()).toEqual([damaged.name, pending.name]);
});

test("declining the system's prompt removes nothing", async ({ page, app, phone }) => {
  const { onPhone } = await start({ page, app, phone });
  await button(page, "Check and continue").click();
  await button(page, "Remove 10 items").click();
  await button(page, "Don't Allow").click();
  await expect(page.getByTestId("toast")).toHaveText("Nothing was removed.");
  await expect(button(page, "Remove 10 items")).toBeEnabled();
  expect(onPhone()).toHaveLength(11);

  // The grid still draws the phone's own copies, so these were fetched ahead of the removal.
  await button(page, "Back").click();
  await expect(page.getByTestId("cache-kind-thumbnail")).toBeVisible();
});
