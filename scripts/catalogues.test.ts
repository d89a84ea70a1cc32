import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { describe, expect, test } from "vitest";
import { LANGUAGES } from "../mobile/src/i18n/languages";

const LOCALES = fileURLToPath(new URL("../mobile/src/locales", import.meta.url));
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const codes = LANGUAGES.map(({ code }) => code);

const flatten = (key, value) =>
  typeof value === "string"
    ? [[key, value]]
    : Object.entries(value).flatMap(([name, child]) => flatten(`${key}/${name}`, child));

/** Every text of a language, by `file/group/key`. */
const catalogue = (code) =>
  new Map(
    readdirSync(join(LOCALES, code)).flatMap((file) =>
      flatten(file, JSON.parse(readFileSync(join(LOCALES, code, file), "utf8"))),
    ),
  );

const placeholders = (text = "") => [...new Set(text.match(/{{.*?}}/g))].sort().join(" ");

const english = catalogue("en");

test("there is one folder for each language that is offered", () => {
  const folders = readdirSync(LOCALES, { withFileTypes: true }).filter((entry) => entry.isDirectory());
  expect(folders.map(({ name }) => name).sort()).toEqual(codes.toSorted());
});

describe.each(codes)("%s", (code) => {
  const texts = catalogue(code);
  const keysWhere = (isWrong) => [...texts].filter(([key, text]) => isWrong(text, key)).map(([key]) => key);

  test("has English's keys and no others, in each of its own plural forms", () => {
    const forms = new Intl.PluralRules(code).resolvedOptions().pluralCategories;
    const wanted = new Set(
      [...english.keys()].flatMap((key) =>
        PLURAL_SUFFIX.test(key) ? forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)) : key,
      ),
    );
    expect({
      missing: [...wanted].filter((key) => !texts.get(key)?.trim()),
      extra: keysWhere((_, key) => !wanted.has(key)),
    }).toEqual({ missing: [], extra: [] });
  });

  test("has English's placeholders and no others", () => {
    const source = (key) => english.get(key.replace(PLURAL_SUFFIX, "_other"));
    expect(keysWhere((text, key) => placeholders(text) !== placeholders(source(key)))).toEqual([]);
  });

  test("names the iCloud setting as Settings does", () => {
    expect(texts.get("errors.json/only_in_cloud")).toContain(texts.get("settings.json/sync/cloud"));
  });
});
