/** Each under its own name. A code is also the name of its folder in `locales`. */
export const LANGUAGES = [
  { code: "en", name: "English" },
  { code: "es", name: "Español" },
  { code: "fr", name: "Français" },
  { code: "de", name: "Deutsch" },
  { code: "it", name: "Italiano" },
  { code: "pt", name: "Português" },
  { code: "ru", name: "Русский" },
  { code: "tr", name: "Türkçe" },
  { code: "ja", name: "日本語" },
  { code: "ko", name: "한국어" },
  { code: "zh", name: "简体中文" },
] as const;
export type Language = (typeof LANGUAGES)[number];

/** The chosen language or, for "auto", the first of the device's that is offered, whatever its region or script. */
export function resolveLanguage(setting: string, deviceTags: string[]): Language {
  const offered = [setting, ...deviceTags].flatMap((tag) =>
    LANGUAGES.filter(({ code }) => code === tag.toLowerCase().split(/[-_]/)[0]),
  );
  return offered[0] ?? LANGUAGES[0];
}
