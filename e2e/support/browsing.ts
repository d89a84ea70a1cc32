import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import type { Engine } from "@homeward/engine";
import { drawPhoto } from "@homeward/testkit/demo/camera";
import { expect, type Locator, type Page } from "@playwright/test";
import type { App } from "./app";

export const button = (within: Page | Locator, name: string) =>
  within.getByRole("button", { name, exact: true });

export const tile = (page: Page, name: string) => page.locator(`[data-testid=tile][aria-label^="${name}"]`);

export const entry = (page: Page, name: string) =>
  page.getByTestId(`entry-${name}`).filter({ visible: true });

export const hashOfFile = async (path: string) =>
  createHash("sha256")
    .update(await readFile(path))
    .digest("hex");

export async function centreOf(locator: Locator) {
  await locator.hover({ trial: true });
  const box = await locator.boundingBox();
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** The width of the image inside, once it has been decoded. */
export const drawnWidth = (locator: Locator) =>
  locator.evaluate((element) =>
    Math.max(0, ...[...element.querySelectorAll("img")].map((image) => image.naturalWidth)),
  );

export async function expectDrawn(locator: Locator) {
  await expect.poll(() => drawnWidth(locator)).toBeGreaterThan(0);
}

/** Holds the first tile until selection begins, then taps the rest. */
export async function select(page: Page, first: string, ...others: string[]) {
  await tile(page, first).hover();
  await page.mouse.down();
  await expect(page.getByTestId("selection-sheet")).toBeVisible();
  await page.mouse.up();
  for (const name of others) await tile(page, name).click();
  await expect(page.getByText(`${others.length + 1} selected`)).toBeVisible();
}

/** Photos that only the computer has, named `PC_1.jpg` and on, newest first. */
export async function putPhotos(app: App, count: number, folder = "Photos") {
  for (let number = 1; number <= count; number++) {
    await app.putInLibrary(
      `${folder}/PC_${number}.jpg`,
      await drawPhoto(100 + number, new Date(2024, 4, 17, 12, 60 - number)),
    );
  }
}

/** For `prepare`: the companion indexes what is put on its disk a moment later. */
export const indexed = (path: string) => (engine: Engine) =>
  expect.poll(() => engine.files.entry(path)).not.toBeNull();

export async function openMenu(page: Page, name: string, action: string) {
  await button(page, `Actions for ${name}`).click();
  await button(page.getByTestId("entry-menu"), action).click();
  await expect(page.getByTestId("entry-menu")).toBeHidden();
}

export async function enterPin(page: Page, pin: string) {
  await expect(page.getByTestId("pin-0")).toHaveValue("");
  for (const [index, digit] of [...pin].entries()) await page.getByTestId(`pin-${index}`).fill(digit);
}

export async function pickFiles(page: Page, files: Record<string, string>) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByTestId("upload").click();
  await (await chooser).setFiles(
    Object.entries(files).map(([name, text]) => ({
      name,
      mimeType: "text/plain",
      buffer: Buffer.from(text),
    })),
  );
}
