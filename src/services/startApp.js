import { applyLanguage, useSettingsStore } from "../stores/settingsStore";
import { restoreLanguage } from "./languageService";

/** Opens the database and applies the stored settings. Returns the name of the first tab. */
export async function startApp(services) {
  // If the database does not open, the layout direction is the only record of the language.
  applyLanguage(services.layoutDirection.isRightToLeft() ? "ar" : "en");

  await services.database.open();
  const settings = await services.settingsRepository.getSettings();
  await restoreLanguage(services, settings);
  useSettingsStore.setState({ disclaimerAcceptedAt: settings.disclaimerAcceptedAt });
  return settings.pendingRestartRoute ?? "Home";
}
