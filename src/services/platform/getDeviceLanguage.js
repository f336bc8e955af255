import { getLocales } from "expo-localization";

import { LANGUAGES } from "../../i18n/i18n";

const DEFAULT_LANGUAGE = "en";

/** Returns the first supported language in the device's order of preference. */
export function getDeviceLanguage() {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find((code) => LANGUAGES.includes(code)) ?? DEFAULT_LANGUAGE;
}
