import { utimes } from "node:fs/promises";
import { join } from "node:path";
import { entry, indexed } from "./support/browsing";
import { expect, test } from "./support/fixtures";
import { visible } from "./support/steps";

const MAY_17 = new Date(2024, 4, 17, 12);

const DEVICES = [
  { locale: "de-AT", gives: "German", tab: "Dateien", file: "2,5 MB · 17. Mai 2024" },
  { locale: "pt-BR", gives: "Portuguese", tab: "Arquivos", file: "2,5 MB · 17 de mai de 2024" },
  { locale: "ru-RU", gives: "Russian", tab: "Файлы", file: "2,5 МБ · 17 мая 2024 г." },
  { locale: "ja-JP", gives: "Japanese", tab: "ファイル", file: "2.5 MB · 2024年5月17日" },
  { locale: "sv-SE", gives: "English", tab: "Files", file: "2.5 MB · May 17, 2024" },
];

for (const { locale, gives, tab, file } of DEVICES) {
  test.describe(`on a device set to ${locale}`, () => {
    test.use({ locale });

    test(`check 12: Auto gives ${gives}, in dates and sizes too`, async ({ app, page, companion }) => {
      await app.putInLibrary("report.pdf", new Uint8Array(2_500_000));
      await utimes(join(companion.library, "report.pdf"), MAY_17, MAY_17);
      await app.openPaired({ screen: "/files", prepare: indexed("report.pdf") });

      await expect(page.getByTestId("tab-files")).toHaveText(tab);
      await expect(entry(page, "report.pdf")).toContainText(file);
    });
  });
}

test.describe("on a French device", () => {
  test.use({ locale: "fr-FR" });

  test("check 12: a fresh install starts in the device's language", async ({ app, page }) => {
    await app.open();
    await expect(page.getByTestId("onboarding-start")).toHaveText("Commencer");
  });

  test("a chosen language applies at once, with its plurals, until Auto is chosen again", async ({
    app,
    page,
    phone,
  }) => {
    await phone.camera.takePhotos(2);
    await app.openPaired({ screen: "/settings" });
    async function choose(language) {
      await page.getByTestId("open-language").click();
      await page.getByTestId(`language-${language}`).click();
      await visible(page, "back").click();
    }

    await choose("ru");
    await expect(page.getByTestId("open-albums")).toContainText("2 объекта");
    await choose("auto");
    await expect(page.getByTestId("open-albums")).toContainText("2 éléments");
  });
});
