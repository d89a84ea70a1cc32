import { rename } from "node:fs/promises";
import { join } from "node:path";
import { needs } from "@homeward/testkit/needs";
import { button, drawnWidth, putPhotos, tile } from "./support/browsing";
import { expect, test } from "./support/fixtures";

const transform = (page) =>
  page.getByTestId("viewer-page").evaluate((element) => {
    const { a, e } = new DOMMatrix(getComputedStyle(element).transform);
    return { scale: a, x: e };
  });
const expectScale = (page, scale) =>
  expect.poll(async () => (await transform(page)).scale).toBeCloseTo(scale);

async function expectShowing(page, name) {
  await expect(page.getByTestId("viewer-name")).toContainText(name);
  await expect
    .poll(async () => Math.abs((await page.getByTestId("viewer-page").boundingBox())?.x))
    .toBeLessThan(1);
}

async function drag(page, [x, y], [toX, toY]) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(toX, toY, { steps: 12 });
  await page.mouse.up();
}

async function openViewer({ page, app }, name) {
  await putPhotos(app, 3);
  await app.openPaired();
  await expect(page.getByTestId("tile")).toHaveCount(3);
  await tile(page, name).click();
  await expectShowing(page, name);
}

test("double taps zoom to 2x and 4x, and a drag then pans in place of swiping", async ({ page, app }) => {
  await openViewer({ page, app }, "PC_1.jpg");
  await expect.poll(() => drawnWidth(page.getByTestId("viewer-page"))).toBe(960);

  for (const scale of [2, 4]) {
    await page.mouse.dblclick(195, 420);
    await expectScale(page, scale);
  }
  await drag(page, [340, 420], [40, 420]);
  await expect.poll(async () => (await transform(page)).x).toBeLessThan(-200);
  await expect(page.getByTestId("viewer-name")).toContainText("PC_1.jpg");
  await page.mouse.dblclick(195, 420);
  await expectScale(page, 1);
});

test("a pinch zooms no further than 4x", async ({ page, app, context }) => {
  await openViewer({ page, app }, "PC_1.jpg");
  const screen = await context.newCDPSession(page);
  const touch = (type, spread) =>
    screen.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: spread ? [-1, 1].map((side) => ({ x: 195, y: 420 + side * spread })) : [],
    });

  await touch("touchStart", 20);
  for (let spread = 30; spread <= 260; spread += 10) await touch("touchMove", spread);
  await touch("touchEnd", 0);
  await expectScale(page, 4);
});

test("swipes and the strip move between items, and a pull closes", async ({ page, app }) => {
  await openViewer({ page, app }, "PC_2.jpg");
  await drag(page, [340, 420], [40, 420]);
  await expectShowing(page, "PC_3.jpg");
  await drag(page, [340, 420], [40, 420]);
  await expectShowing(page, "PC_3.jpg");
  await drag(page, [40, 420], [340, 420]);
  await expectShowing(page, "PC_2.jpg");
  await button(page.getByTestId("thumbnail-strip"), "PC_1.jpg").click();
  await expectShowing(page, "PC_1.jpg");
  await drag(page, [195, 300], [195, 600]);
  await expect(page.getByTestId("viewer")).toBeHidden();
});

test("the viewer stays on its photo when a newer one arrives", async ({ page, app, phone }) => {
  await openViewer({ page, app }, "PC_2.jpg");
  const shot = await phone.camera.takePhoto();
  await expect(button(page.getByTestId("thumbnail-strip"), shot.name)).toBeVisible();
  await expectShowing(page, "PC_2.jpg");
});

test("share, open in another app, download and info", async ({ page, app, phone }) => {
  await openViewer({ page, app }, "PC_2.jpg");
  const handed = () => phone.handedOver.map(({ to, files }) => `${to} ${files[0].name}`);

  await button(page, "Download").click();
  await expect(page.getByTestId("toast")).toHaveText("Downloading to the cache");
  await button(page, "Share").click();
  await expect.poll(handed).toEqual(["share PC_2.jpg"]);
  await button(page, "Open in another app").click();
  await expect.poll(handed).toEqual(["share PC_2.jpg", "otherApp PC_2.jpg"]);
  await button(page, "Info").click();
  await expect(page.getByTestId("info")).toContainText(/May 17, 2024 12:58 PM.*\d+ KB.*Photos\/PC_2\.jpg/);
});

test("a video that cannot be played says what to do", async ({ page, app, phone }) => {
  const video = await phone.camera.recordNoise(2000);
  await app.openPaired();
  await tile(page, video.name).click();
  await expect(page.getByTestId("viewer-notice")).toContainText("Open it in another app");
});

if (needs("video playback", { programs: ["ffmpeg"] })) {
  test("a video on the computer shows its download, then plays inline", async ({
    page,
    app,
    phone,
    companion,
  }) => {
    const video = await phone.camera.recordVideo();
    await rename(video.path, join(companion.library, video.name));
    await app.openPaired();
    await expect(tile(page, video.name)).toContainText("0:03");

    const held = new Promise((resolve) =>
      page.getByRole("progressbar", { name: "Loading video" }).waitFor().then(resolve),
    );
    phone.beforeRequest = () => held;
    await tile(page, video.name).click();
    await held;

    const player = page.locator("video");
    await expect.poll(() => player.evaluate((element) => element.currentTime)).toBeGreaterThan(0);
    await expect(button(page, "Play")).toBeVisible();
    await page.getByRole("slider", { name: "Playback position" }).click();
    await expect.poll(() => player.evaluate((element) => element.currentTime)).toBeCloseTo(1.5, 0);
  });
}
