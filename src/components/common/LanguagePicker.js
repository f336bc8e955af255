import { useTranslation } from "react-i18next";

import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useServices } from "../../hooks/useServices";
import { LANGUAGES } from "../../i18n/i18n";
import { changeLanguage } from "../../services/languageService";
import { useSettingsStore } from "../../stores/settingsStore";
import { SegmentedControl } from "./SegmentedControl";

/** `returnRoute` is the tab that opens after the restart. */
export function LanguagePicker({ returnRoute, style }) {
  const { t } = useTranslation();
  const services = useServices();
  const language = useSettingsStore((state) => state.language);
  const [selectLanguage] = useAsyncAction((selectedLanguage) =>
    changeLanguage(services, selectedLanguage, returnRoute),
  );

  return (
    <SegmentedControl
      label={t("language.title")}
      options={LANGUAGES.map((value) => ({ value, label: t(`language.name.${value}`) }))}
      value={language}
      onChange={selectLanguage}
      style={style}
    />
  );
}
