import { useTranslation } from "react-i18next";
import { ChoiceRow, PageHeader, Screen, SettingsGroup } from "@/components/ui";
import { useSettings, useUpdateSettings } from "@/hooks/use-engine";
import { languageFor } from "@/i18n";
import { LANGUAGES } from "@/i18n/languages";

export default function LanguagePicker() {
  const { t } = useTranslation("settings");
  const { language } = useSettings();
  const update = useUpdateSettings();
  const option = (code: string) => ({
    testID: `language-${code}`,
    selected: code === language,
    onPress: () => update({ language: code }),
  });
  return (
    <Screen testID="language" header={<PageHeader title={t("language.title")} />}>
      <SettingsGroup>
        <ChoiceRow
          label={t("language.auto")}
          hint={t("language.autoHint", { language: languageFor("auto").name })}
          {...option("auto")}
        />
      </SettingsGroup>
      <SettingsGroup note={t("language.note")}>
        {LANGUAGES.map(({ code, name }) => (
          <ChoiceRow key={code} label={name} {...option(code)} />
        ))}
      </SettingsGroup>
    </Screen>
  );
}
