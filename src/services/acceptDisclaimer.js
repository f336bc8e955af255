import { useSettingsStore } from "../stores/settingsStore";

export async function acceptDisclaimer({ settingsRepository, getCurrentTime }) {
  const disclaimerAcceptedAt = getCurrentTime().toISOString();
  await settingsRepository.updateSettings({ disclaimerAcceptedAt });
  useSettingsStore.setState({ disclaimerAcceptedAt });
}
