import { button, enterPin, entry, indexed, openMenu, pickFiles, putPhotos, tile } from "./support/browsing";
import { expect, test } from "./support/fixtures";

async function setPin(page, folder, pin) {
  await openMenu(page, folder, "Set PIN");
  await enterPin(page, pin);
  await expect(page.getByText("Enter the PIN again")).toBeVisible();
  await enterPin(page, pin);
  await expect(entry(page, folder)).toContainText("Locked folder");
}

async function openLocked(app) {
  await app.putInLibrary("Private/diary.txt", "dear diary");
  await app.putInLibrary("note.txt", "note");
  await app.openPaired({
    screen: "/files",
    async prepare(engine) {
      await indexed("Private/diary.txt")(engine);
      await engine.locks.setPin("Private", "1234");
    },
  });
}

const toRoot = (page) => button(page.getByTestId("breadcrumb"), "Library").click();

test("check 7: five wrong PINs lock a folder for 5 minutes", async ({ page, app }) => {
  await app.openPaired({ screen: "/files" });
  await button(page, "New folder").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Private");
  await button(page, "Create folder").click();
  await setPin(page, "Private", "1234");

  await entry(page, "Private").click();
  for (const left of ["4 attempts", "3 attempts", "2 attempts", "1 attempt"]) {
    await enterPin(page, "0000");
    await expect(page.getByText(`Wrong PIN. ${left} left.`)).toBeVisible();
  }
  await enterPin(page, "0000");
  await expect(page.getByText(/Try again in (5:00|4:\d\d)/)).toBeVisible();

  // The computer holds the count, so a restart and the right PIN do not get in.
  await page.reload();
  await entry(page, "Private").click();
  await enterPin(page, "1234");
  await expect(page.getByText("Too many wrong PINs")).toBeVisible();
});

test("an unlock ends on leaving the folder, the tab or the app", async ({ page, app }) => {
  await openLocked(app);
  const setVisibility = (state) =>
    page.evaluate((value) => {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }, state);
  const ways = [
    [() => toRoot(page), () => entry(page, "Private").click()],
    [() => page.getByTestId("tab-photos").click(), () => page.getByTestId("tab-files").click()],
    [() => setVisibility("hidden"), () => setVisibility("visible")],
  ];

  await entry(page, "Private").click();
  for (const [leave, comeBack] of ways) {
    await enterPin(page, "1234");
    await expect(entry(page, "diary.txt")).toBeVisible();
    await leave();
    await expect(page.getByText("diary.txt")).toHaveCount(0);
    await comeBack();
    await expect(page.getByTestId("pin-pad")).toBeVisible();
  }
});

test("files are uploaded to a locked folder, and moved into and out of it, with its PIN", async ({
  page,
  app,
}) => {
  await openLocked(app);
  await openMenu(page, "note.txt", "Move to…");
  await entry(page, "Private").click();
  await enterPin(page, "1234");
  await button(page, "Move here").click();
  await expect(entry(page, "note.txt")).toBeEnabled();
  await pickFiles(page, { "will.txt": "will" });
  await expect(entry(page, "will.txt")).toBeVisible();

  await openMenu(page, "diary.txt", "Move to…");
  await toRoot(page);
  await button(page, "Move here").click();
  await expect(entry(page, "diary.txt")).toBeEnabled();
  expect(await app.libraryFiles()).toEqual(["Private/note.txt", "Private/will.txt", "diary.txt"]);
  await entry(page, "Private").click();
  await expect(page.getByTestId("pin-pad")).toBeVisible();
});

test("a PIN hides a folder's photos from the grid and search until it is removed", async ({ page, app }) => {
  await putPhotos(app, 1, "Private");
  await app.openPaired();
  await expect(tile(page, "PC_1.jpg")).toBeVisible();
  await page.getByTestId("tab-files").click();

  await openMenu(page, "Private", "Set PIN");
  await enterPin(page, "1234");
  await expect(page.getByText("Enter the PIN again")).toBeVisible();
  await enterPin(page, "4321");
  await expect(page.getByText("The PINs didn’t match")).toBeVisible();
  await button(page, "Back").click();
  await setPin(page, "Private", "1234");

  await expect(tile(page, "PC_1.jpg")).toHaveCount(0);
  await button(page, "Search by name").click();
  await page.getByRole("textbox", { name: "Search by name" }).fill("PC_");
  await expect(page.getByText("No matches")).toBeVisible();
  await button(page, "Close search").click();

  await openMenu(page, "Private", "Remove PIN");
  await enterPin(page, "9999");
  await expect(page.getByText("Wrong PIN. 4 attempts left.")).toBeVisible();
  await enterPin(page, "1234");
  await expect(page.getByTestId("toast")).toHaveText("PIN removed");
  await page.getByTestId("tab-photos").click();
  await expect(tile(page, "PC_1.jpg")).toBeVisible();
});
