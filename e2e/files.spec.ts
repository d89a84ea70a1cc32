import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { button, centreOf, enterPin, entry, indexed, openMenu, pickFiles } from "./support/browsing";
import { expect, test } from "./support/fixtures";
import { visible } from "./support/steps";

async function openFiles(app, files, options = {}) {
  for (const [path, text] of Object.entries(files)) await app.putInLibrary(path, text);
  async function prepare(engine) {
    for (const path of Object.keys(files)) await indexed(path)(engine);
  }
  await app.openPaired({ screen: "/files", prepare, ...options });
}

async function lift(page, name) {
  await entry(page, name).hover();
  await page.mouse.down();
  await expect(page.getByTestId("drag-ghost")).toBeVisible();
}

async function dropOn(page, { x, y }) {
  await page.mouse.move(x, y, { steps: 4 });
  await page.mouse.up();
}

const crumb = (page, name) => button(page.getByTestId("breadcrumb"), name);

test("check 8: a folder cannot be dragged into its own subfolder, and a file can into another", async ({
  page,
  app,
}) => {
  await openFiles(app, { "A/Sub/deep.txt": "deep", "B/b.txt": "b", "X.txt": "x" });

  // Hovering over a folder opens it, which brings its subfolder within reach.
  const a = await centreOf(entry(page, "A"));
  await lift(page, "A");
  await page.mouse.move(a.x + 40, a.y, { steps: 4 });
  await expect(entry(page, "Sub")).toBeVisible();
  await dropOn(page, a);
  await expect(page.getByTestId("toast")).toContainText("can’t be moved into itself");
  expect(await app.libraryFiles()).toEqual(["A/Sub/deep.txt", "B/b.txt", "X.txt"]);

  await crumb(page, "Library").click();
  const b = await centreOf(entry(page, "B"));
  await lift(page, "X.txt");
  await dropOn(page, b);
  await expect(page.getByTestId("toast")).toHaveText("Moved to B");
  await crumb(page, "Library").click();
  await expect(entry(page, "X.txt")).toBeHidden();
  await entry(page, "B").click();
  await expect(entry(page, "X.txt")).toBeVisible();
  expect(await app.libraryFiles()).toEqual(["A/Sub/deep.txt", "B/X.txt", "B/b.txt"]);
});

test("a drop on the breadcrumb moves up, and Move to… needs no drag", async ({ page, app }) => {
  await openFiles(app, { "A/x.txt": "x", "B/b.txt": "b" });
  await entry(page, "A").click();
  const root = await centreOf(crumb(page, "Library"));
  await lift(page, "x.txt");
  await dropOn(page, root);
  await expect(page.getByText("This folder is empty")).toBeVisible();

  await crumb(page, "Library").click();
  await openMenu(page, "x.txt", "Move to…");
  await expect(button(page, "Move here")).toBeDisabled();
  await entry(page, "B").click();
  await button(page, "Move here").click();
  await expect(entry(page, "x.txt")).toBeEnabled();
  expect(await app.libraryFiles()).toEqual(["B/b.txt", "B/x.txt"]);
});

test("a new folder's name is checked, and it can be recoloured, renamed, deleted and brought back", async ({
  page,
  app,
}) => {
  await openFiles(app, { "Taxes/2025.txt": "paid" });
  await button(page, "New folder").click();
  const name = page.getByRole("textbox", { name: "Name" });
  for (const [typed, problem] of [
    ["", "Enter a name"],
    ["a:b", "can’t contain"],
    ["taxes", "already used"],
  ]) {
    await name.fill(typed);
    await button(page, "Create folder").click();
    await expect(page.getByRole("alert")).toContainText(problem);
  }
  await name.fill("Reçus 2026 ");
  await page.getByRole("radio", { name: "Blue" }).click();
  await button(page, "Create folder").click();
  await expect(entry(page, "Reçus 2026").getByTestId("color-#3B82F6")).toBeVisible();

  await button(page, "Actions for Taxes").click();
  await page.getByRole("radio", { name: "Red" }).click();
  await expect(entry(page, "Taxes").getByTestId("color-#EF4444")).toBeVisible();
  await expect(page.getByTestId("entry-menu")).toBeHidden();

  await openMenu(page, "Taxes", "Rename");
  await name.fill("Returns");
  await name.press("Enter");
  await expect(entry(page, "Returns")).toBeVisible();

  await openMenu(page, "Returns", "Delete");
  await page.getByTestId("dialog-confirm").click();
  await expect(entry(page, "Returns")).toBeHidden();
  await button(page, "Undo").click();
  await expect(entry(page, "Returns")).toBeVisible();
  expect(await app.libraryFiles()).toEqual(["Returns/2025.txt"]);
});

test("an upload whose name is taken asks: keep both, or replace", async ({ page, app, companion }) => {
  await openFiles(app, { "notes.txt": "first" });
  const read = (name) => readFile(join(companion.library, name), "utf8").catch(() => null);
  await expect(entry(page, "notes.txt")).toBeVisible();

  await pickFiles(page, { "notes.txt": "second", "other.txt": "other" });
  await button(page, "Keep both").click();
  await expect(entry(page, "notes (2).txt")).toBeVisible();
  await expect(entry(page, "other.txt")).toBeVisible();
  expect([await read("notes.txt"), await read("notes (2).txt")]).toEqual(["first", "second"]);

  await pickFiles(page, { "notes.txt": "third" });
  await button(page, "Replace").click();
  await expect.poll(() => read("notes.txt")).toBe("third");
  expect(await app.libraryFiles()).toEqual(["notes (2).txt", "notes.txt", "other.txt"]);
});

test("search finds names anywhere, and says where they are", async ({ page, app }) => {
  await openFiles(app, { "House/Papers/Lease.pdf": "lease", "list.txt": "list" });
  await button(page, "Search by name").click();
  const box = page.getByRole("textbox", { name: "Search by name" });
  await box.fill("lea");
  await expect(entry(page, "Lease.pdf")).toContainText("House/Papers");
  await box.fill("100%");
  await expect(page.getByText("No matches")).toBeVisible();
  await box.fill("PAPERS");
  await entry(page, "Papers").click();
  await expect(crumb(page, "House")).toBeVisible();
  await expect(entry(page, "Lease.pdf")).toBeVisible();
});

test("a long folder loads further pages as it is scrolled", async ({ page, app }) => {
  const names = Array.from({ length: 260 }, (_, index) => `file-${1000 + index}.txt`);
  await openFiles(app, Object.fromEntries(names.map((name) => [name, name])));
  await entry(page, names[0]).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(entry(page, names.at(-1))).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test("check 10: in server only mode, clearing the cache takes an opened file off the phone", async ({
  page,
  app,
  phone,
}) => {
  await openFiles(app, { "Report.pdf": "report ".repeat(100_000) }, { settings: { storageMode: "both" } });
  const copies = async () => {
    const paths = await Promise.all(
      Object.values(phone.ports.folders).map((folder) => readdir(folder, { recursive: true })),
    );
    return paths.flat().filter((path) => path.endsWith(".pdf"));
  };
  await page.getByTestId("tab-settings").click();
  await page.getByTestId("storage-mode").click();
  await page.getByTestId("storage-mode-serverOnly").click();
  await page.getByTestId("tab-files").click();

  await entry(page, "Report.pdf").click();
  await expect
    .poll(() => phone.handedOver)
    .toMatchObject([{ to: "otherApp", files: [{ name: "Report.pdf", mime: "application/pdf" }] }]);
  expect(await copies()).not.toEqual([]);

  await page.getByTestId("tab-settings").click();
  await expect(page.getByTestId("cache-size")).toContainText(/[1-9] MB/);
  await page.getByTestId("cache-clear").click();
  await expect(page.getByTestId("cache-size")).toContainText(/(?<![\d.])0 MB/);
  await expect.poll(copies).toEqual([]);
});

test("a kept download opens offline, and is removed only when asked", async ({
  page,
  app,
  phone,
  companion,
}) => {
  await openFiles(app, { "Ticket.pdf": "ticket" }, { settings: { storageMode: "both" } });
  await openMenu(page, "Ticket.pdf", "Download");
  await page.getByTestId("tab-settings").click();
  await page.getByTestId("open-kept").click();
  const kept = page.getByTestId("kept").getByTestId("entry-Ticket.pdf");
  await expect(kept).toBeVisible();

  await companion.stop();
  await kept.click();
  await expect.poll(() => phone.handedOver).toMatchObject([{ files: [{ name: "Ticket.pdf" }] }]);
  await button(page, "Remove Ticket.pdf from this phone").click();
  await page.getByTestId("dialog-confirm").click();
  await expect(page.getByText("No kept files")).toBeVisible();
  expect(await app.libraryFiles()).toEqual(["Ticket.pdf"]);
});

test("check 11: offline, the banner shows over the cached listing, and uploads stay queued", async ({
  page,
  app,
  companion,
}) => {
  await openFiles(app, { "plan.txt": "plan" });
  await expect(entry(page, "plan.txt")).toBeVisible();

  await companion.stop();
  await expect(visible(page, "offline-banner")).toBeVisible();
  await page.reload();
  await expect(visible(page, "offline-banner")).toBeVisible();
  await expect(entry(page, "plan.txt")).toBeVisible();
  await expect(button(page, "New folder")).toBeDisabled();

  await pickFiles(page, { "later.txt": "later" });
  await expect(page.getByTestId("toast")).toContainText("when your computer is back");
  await visible(page, "status-pill").click();
  await expect(page.getByTestId("job-queued")).toContainText("later.txt");

  await companion.start();
  await expect(page.getByTestId("job-done")).toContainText("later.txt", { timeout: 60_000 });
  expect(await app.libraryFiles()).toEqual(["later.txt", "plan.txt"]);
});

test("a drag scrolls the list at its edge, and a drop on a locked folder asks for its PIN", async ({
  page,
  app,
}) => {
  const names = Array.from({ length: 24 }, (_, index) => `file-${10 + index}.txt`);
  await app.putInLibrary("Private/will.txt", "will");
  for (const name of names) await app.putInLibrary(name, name);
  await app.openPaired({
    screen: "/files",
    async prepare(engine) {
      for (const path of ["Private/will.txt", ...names]) await indexed(path)(engine);
      await engine.locks.setPin("Private", "1234");
    },
  });
  const folder = await centreOf(entry(page, "Private"));
  await page.mouse.move(folder.x, 400);
  await page.mouse.wheel(0, 3000);

  await lift(page, "file-33.txt");
  await page.mouse.move(folder.x, folder.y - 24, { steps: 4 });
  await expect.poll(() => page.getByTestId("entry-list").evaluate((list) => list.scrollTop)).toBe(0);
  await dropOn(page, folder);
  await enterPin(page, "1234");
  await button(page, "Move here").click();
  await expect.poll(() => app.libraryFiles()).toContain("Private/file-33.txt");
});
