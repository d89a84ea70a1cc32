import { existsSync } from "node:fs";
import { mkdir, readdir, stat } from "node:fs/promises";
import { basename, join } from "node:path";
import { drawPhoto } from "@homeward/testkit/demo/camera";
import { button, expectDrawn, hashOfFile, putPhotos, select, tile } from "./support/browsing";
import { expect, test } from "./support/fixtures";

test("check 6: the density button gives 5, 2 and 3 columns, and the choice survives a restart", async ({
  page,
  app,
  phone,
}) => {
  await phone.camera.takePhotos(14);
  await app.openPaired({ backedUp: true });
  const expectColumns = (columns) =>
    expect
      .poll(async () =>
        Math.round(390 / ((await page.getByTestId("tile").first().boundingBox())?.width ?? 1)),
      )
      .toBe(columns);

  await expectColumns(3);
  for (const columns of [5, 2, 3, 5]) {
    await page.getByTestId("density").click();
    await expectColumns(columns);
  }
  await page.reload();
  await expectColumns(5);
});

test("an empty library says what to do next", async ({ page, app }) => {
  await app.openPaired();
  await button(page.getByTestId("photos-empty"), "Choose albums").click();
  await expect(page).toHaveURL(/albums/);
});

test("tiles are grouped by day, and say where each item is", async ({ page, app, phone }) => {
  const both = await phone.camera.takePhoto();
  await putPhotos(app, 1);
  await app.pair({ backedUp: true, settings: { autoSync: false } });
  const pending = await phone.camera.takePhoto();
  await app.open();

  await expect(page.getByRole("heading", { name: "Today" })).toBeVisible();
  await expect(page.getByRole("heading", { name: "May 17, 2024" })).toBeVisible();
  for (const [name, badge] of [
    [both.name, "both"],
    [pending.name, "pending"],
    ["PC_1.jpg", "server"],
  ]) {
    await expect(tile(page, name).getByTestId(`badge-${badge}`)).toBeVisible();
    await expectDrawn(tile(page, name));
  }
});

test("a day, or everything, is selected with one tap", async ({ page, app, phone }) => {
  const [today] = await phone.camera.takePhotos(2);
  await putPhotos(app, 3);
  await app.openPaired({ backedUp: true });
  await expect(page.getByTestId("tile")).toHaveCount(5);

  await select(page, today.name);
  const day = page.getByRole("checkbox", { name: "Select everything from May 17, 2024" });
  await day.click();
  await expect(page.getByText("4 selected")).toBeVisible();
  await button(page, "Select all").click();
  await expect(page.getByText("5 selected")).toBeVisible();
  await expect(day).toBeChecked();
  await day.click();
  await expect(page.getByText("2 selected")).toBeVisible();
  await button(page, "End selection").click();
  await expect(page.getByTestId("selection-sheet")).toBeHidden();
});

test("share hands over the originals, from the phone and from the computer", async ({
  page,
  app,
  phone,
  companion,
}) => {
  const shot = await phone.camera.takePhoto();
  await putPhotos(app, 1);
  await app.openPaired({ backedUp: true });

  await select(page, shot.name, "PC_1.jpg");
  await button(page, "Share").click();
  const files = [shot.path, join(companion.library, "Photos/PC_1.jpg")].map(async (path) => ({
    name: basename(path),
    mime: "image/jpeg",
    sha256: await hashOfFile(path),
  }));
  await expect.poll(() => phone.handedOver).toEqual([{ to: "share", files: await Promise.all(files) }]);
});

test("save to gallery restores a photo with its date, and it is not backed up again", async ({
  page,
  app,
  phone,
  companion,
}) => {
  await putPhotos(app, 1);
  await mkdir(join(phone.camera.roll, "Homeward"));
  await app.openPaired({ albums: ["Camera", "Homeward"] });

  await select(page, "PC_1.jpg");
  await button(page, "Save to gallery").click();
  const saved = async () =>
    (await readdir(phone.camera.roll, { recursive: true })).find((path) => path.endsWith("PC_1.jpg"));
  await expect.poll(saved).toBeDefined();
  const path = join(phone.camera.roll, await saved());
  expect(await hashOfFile(path)).toBe(await hashOfFile(join(companion.library, "Photos/PC_1.jpg")));
  expect((await stat(path)).mtime).toEqual(new Date(2024, 4, 17, 12, 59));
  await expect(tile(page, "PC_1.jpg").getByTestId("badge-both")).toBeVisible();
  expect(await app.libraryFiles()).toEqual(["Photos/PC_1.jpg"]);
});

test("delete warns of the last copy, and can be undone", async ({ page, app }) => {
  await putPhotos(app, 2);
  await app.openPaired();

  await select(page, "PC_1.jpg");
  await button(page, "Delete from computer").click();
  await expect(page.getByTestId("dialog")).toContainText("this is its last copy");
  await page.getByTestId("dialog-confirm").click();
  await expect(tile(page, "PC_1.jpg")).toBeHidden();
  expect(await app.libraryFiles()).toEqual(["Photos/PC_2.jpg"]);

  await button(page, "Undo").click();
  await expect(tile(page, "PC_1.jpg")).toBeVisible();
  expect(await app.libraryFiles()).toEqual(["Photos/PC_1.jpg", "Photos/PC_2.jpg"]);
});

test("remove from phone takes only the chosen items that are proven", async ({ page, app, phone }) => {
  const [chosen, other] = await phone.camera.takePhotos(2);
  await app.pair({ backedUp: true, settings: { autoSync: false } });
  const pending = await phone.camera.takePhoto();
  await app.open();
  await expect(page.getByTestId("tile")).toHaveCount(3);

  await select(page, chosen.name, pending.name);
  await button(page, "Remove from phone").click();
  await expect(page.getByTestId("held-back-not_backed_up")).toContainText(pending.name);
  await button(page, "Remove 1 item").click();
  await button(page, "Delete").click();
  await button(page, "Done").click();

  await expect(tile(page, chosen.name).getByTestId("badge-server")).toBeVisible();
  expect([chosen, other, pending].map(({ path }) => existsSync(path))).toEqual([false, true, true]);
});

test("offline, the cached grid shows under the banner and is read-only", async ({ page, app, companion }) => {
  await putPhotos(app, 2);
  await app.openPaired();
  await expectDrawn(tile(page, "PC_2.jpg"));

  await companion.stop();
  await page.reload();
  await expect(page.getByTestId("offline-banner")).toBeVisible();
  await expectDrawn(tile(page, "PC_2.jpg"));
  await select(page, "PC_1.jpg");
  for (const action of ["Delete from computer", "Remove from phone", "Save to gallery"]) {
    await expect(button(page, action)).toBeDisabled();
  }
});

test("far down a long library, the place survives a new photo, another density and the viewer", async ({
  page,
  app,
  phone,
}) => {
  const jpeg = await drawPhoto(1, new Date(2024, 4, 17), 64);
  for (let number = 1000; number < 1400; number++) {
    await app.putInLibrary(`Photos/OLD_${number}.jpg`, Buffer.concat([jpeg, Buffer.from(String(number))]));
  }
  await app.openPaired();
  await expect(page.getByText("400 items")).toBeVisible();
  // Two points, since one may fall between rows.
  const topName = () =>
    page.evaluate(() =>
      [70, 80]
        .map((y) => document.elementFromPoint(20, y)?.closest("[data-testid=tile]")?.ariaLabel.split(",")[0])
        .find(Boolean),
    );

  await page.getByTestId("photo-grid").evaluate((grid) => grid.scrollTo({ y: 12_000, animated: false }));
  await expect.poll(topName).toMatch(/^OLD_/);
  const name = await topName();
  expect(await page.getByTestId("tile").count()).toBeLessThan(80);

  const shot = await phone.camera.takePhoto();
  await expect(page.getByText("401 items")).toBeVisible();
  await expect.poll(topName).toBe(name);

  await page.getByTestId("density").click();
  await expect(page.getByTestId("density")).toHaveAccessibleName("Grid size: dense");
  await expect(tile(page, name)).toBeInViewport();
  await tile(page, name).click();
  await expect(button(page.getByTestId("thumbnail-strip"), name)).toBeInViewport();
  expect(await page.getByTestId("tile").count()).toBeLessThan(200);

  // The grid comes back to where the viewer was left.
  const strip = page.getByTestId("thumbnail-strip");
  await strip.evaluate((list) => list.scrollTo({ x: 4, animated: false }));
  await button(strip, shot.name).click();
  await page.getByTestId("viewer-close").click();
  await expect(tile(page, shot.name)).toBeInViewport();
});
