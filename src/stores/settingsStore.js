import { create } from "zustand";

import { i18n } from "../i18n/i18n";

// The in-memory copy of the stored settings. Write to the repository first.
export const useSettingsStore = create(() => ({
  language: "en",
  disclaimerAcceptedAt: null,
}));

export function applyLanguage(language) {
  i18n.changeLanguage(language);
  useSettingsStore.setState({ language });
}
