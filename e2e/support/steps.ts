import { expect, type Page } from "@playwright/test";

/** From a fresh install to Discovery. */
export async function passOnboarding(page: Page): Promise<void> {
  await page.getByTestId("onboarding-start").click();
  await page.getByTestId("onboarding-continue").click();
  await expect(page.getByTestId("discovery")).toBeVisible();
}

export async function enterCode(page: Page, code: string): Promise<void> {
  await expect(page.getByTestId("pairing-code-0")).toHaveValue("");
  for (const [index, digit] of [...code].entries())
    await page.getByTestId(`pairing-code-${index}`).fill(digit);
}

/** From Discovery to Album Selection. */
export async function pairOnScreen(page: Page, code: string): Promise<void> {
  await page.getByTestId("server-row").click();
  await enterCode(page, code);
  await expect(page.getByTestId("album-selection")).toBeVisible();
}

/** Screens below the top one stay in the page, so only what can be seen counts. */
export const visible = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });
