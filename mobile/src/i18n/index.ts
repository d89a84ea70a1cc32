import "./locale-data";
import type { Settings, Watchable } from "@homeward/engine";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { english } from "./english";
import { type Language, resolveLanguage } from "./languages";

/** Ready at import, with or without a screen. */
export const i18n = createInstance();
void i18n.use(initReactI18next).init({
  resources: { en: english },
  lng: "en",
  fallbackLng: "en",
  defaultNS: "common",
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Every `locales/CODE/NAMESPACE.json` is bundled, and read when its language is first used. */
function loadTranslations(code: string): void {
  const files = require.context("../locales", true, /\.json$/);
  for (const path of files.keys()) {
    const [, folder, namespace] = /([^/]+)\/([^/]+)\.json$/.exec(path) ?? [];
    if (folder === code && namespace) i18n.addResourceBundle(code, namespace, files(path));
  }
}

export function languageFor(setting: string): Language {
  return resolveLanguage(
    setting,
    getLocales().map((locale) => locale.languageTag),
  );
}

export function applyLanguage(setting: string): void {
  const { code } = languageFor(setting);
  if (code === i18n.language) return;
  if (!i18n.hasResourceBundle(code, "common")) loadTranslations(code);
  void i18n.changeLanguage(code);
}

/** Applies the language setting now and whenever it changes. */
export function followLanguage(settings: Watchable<Settings>): () => void {
  applyLanguage(settings.getState().language);
  return settings.subscribe(({ language }) => applyLanguage(language));
}
