import { useTranslation } from "react-i18next";

import { useServices } from "../../hooks/useServices";
import { isDirectionCorrect } from "../../services/languageService";
import { useSettingsStore } from "../../stores/settingsStore";
import { Banner } from "./Banner";

/** Stays visible for as long as the layout direction disagrees with the language. */
export function DirectionWarning() {
  const { t } = useTranslation();
  const services = useServices();
  const language = useSettingsStore((state) => state.language);

  if (isDirectionCorrect(services, language)) {
    return null;
  }
  return (
    <Banner
      toneName="warning"
      icon="refresh-circle"
      title={t("language.directionTitle")}
      message={t("language.directionMessage")}
    />
  );
}
