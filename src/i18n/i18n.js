import "intl-pluralrules";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import ar from "./ar.json";
import en from "./en.json";

export const LANGUAGES = ["en", "ar"];

export const i18n = createInstance();

// Never pass users' text to t(): i18next would interpret {{name}} and $t(key) in it.
i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ar: { translation: ar } },
  lng: "en",
  fallbackLng: false,
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function isRightToLeftLanguage(language) {
  return language === "ar";
}
