import { getLocales } from "expo-localization";

const SUPPORTED_LANGUAGES = ["en", "ar"];
const DEFAULT_LANGUAGE = "en";

/** Returns the first supported language in the device's order of preference. */
export function getDeviceLanguage() {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find((code) => SUPPORTED_LANGUAGES.includes(code)) ?? DEFAULT_LANGUAGE;
}
