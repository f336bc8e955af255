import { isRightToLeftLanguage } from "../i18n/i18n";
import { applyLanguage } from "../stores/settingsStore";
import { showToast } from "../stores/toastStore";

const RESTART_TIMEOUT_MS = 3000;

export function isDirectionCorrect({ layoutDirection }, language) {
  return layoutDirection.isRightToLeft() === isRightToLeftLanguage(language);
}

/** A restart ends this JavaScript runtime, so the promise resolves only if the restart failed. */
async function attemptRestart({ restartApp }) {
  try {
    await restartApp();
    await new Promise((resolve) => setTimeout(resolve, RESTART_TIMEOUT_MS));
  } catch (error) {
    console.warn("restartApp rejected", error);
  }
}

/** Returns whether the write succeeded. It never rejects, so the app opens on a full disk. */
async function tryStoreRestartRoute({ settingsRepository }, pendingRestartRoute) {
  try {
    await settingsRepository.updateSettings({ pendingRestartRoute });
    return true;
  } catch (error) {
    console.warn("Storing pendingRestartRoute failed", error);
    return false;
  }
}

/** Stores `language` and, if the direction changes, restarts the app at `returnRoute`. */
export async function changeLanguage(services, language, returnRoute) {
  const isRestartNeeded = !isDirectionCorrect(services, language);
  const pendingRestartRoute = isRestartNeeded ? returnRoute : null;
  await services.settingsRepository.updateSettings({ language, pendingRestartRoute });
  services.layoutDirection.setRightToLeft(isRightToLeftLanguage(language));

  if (isRestartNeeded) {
    await attemptRestart(services);
    await tryStoreRestartRoute(services, null);
    showToast("language.restartFailed");
  }
  applyLanguage(language);
}

/** Applies the stored or device language at start-up, with at most one restart in a row. */
export async function restoreLanguage(services, settings) {
  const language = settings.language ?? services.getDeviceLanguage();
  applyLanguage(language);
  services.layoutDirection.setRightToLeft(isRightToLeftLanguage(language));

  const isAfterRestart = settings.pendingRestartRoute !== null;
  const isRestartNeeded = !isDirectionCorrect(services, language);
  // Without a stored route, a restart could repeat forever.
  if (isRestartNeeded && !isAfterRestart && (await tryStoreRestartRoute(services, "Home"))) {
    await attemptRestart(services);
  }
  if (isRestartNeeded || isAfterRestart) {
    await tryStoreRestartRoute(services, null);
  }
  if (isRestartNeeded) {
    showToast("language.restartFailed");
  }
}
