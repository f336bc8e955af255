import { render, screen } from "@testing-library/react-native";
import { View } from "react-native";

import App from "../../App";
import { createStorage } from "../../src/services/storage/createStorage";
import { applyLanguage, useSettingsStore } from "../../src/stores/settingsStore";
import { hideToast } from "../../src/stores/toastStore";
import { createFakeFileSharing } from "../fakes/createFakeFileSharing";
import { createFakeLayoutDirection } from "../fakes/createFakeLayoutDirection";
import { createTestStorage } from "../services/storage/storageTestUtils";
import { PHONE, setWindowSize } from "./environment";
import { waitUntilIdle } from "./interactions";

export const START_TIME = "2026-03-10T12:00:00.000Z";

// A new JavaScript runtime would create these module singletons again.
function resetSingletons() {
  applyLanguage("en");
  useSettingsStore.setState(useSettingsStore.getInitialState());
  hideToast();
}

/**
 * Returns a device on which the app is installed but not running. `language` is the stored
 * language, or null on a first launch. With `isDirectionLocked`, no restart changes the direction.
 */
export async function installApp({
  records = [],
  language = "en",
  deviceLanguage = "en",
  isDisclaimerAccepted = true,
  isRightToLeft = (language ?? deviceLanguage) === "ar",
  isDirectionLocked = false,
  windowSize = PHONE,
} = {}) {
  const { sqlite, settingsRepository } = await createTestStorage(records);
  await settingsRepository.updateSettings({
    language,
    disclaimerAcceptedAt: isDisclaimerAccepted ? START_TIME : null,
  });
  setWindowSize(windowSize);
  jest.setSystemTime(new Date(START_TIME));

  const layoutDirection = createFakeLayoutDirection({
    isInitiallyRightToLeft: isRightToLeft,
    isLocked: isDirectionLocked,
  });
  let idCount = 0;
  let runtimeCount = 0;

  const app = {
    sqlite,
    fileSharing: createFakeFileSharing(),
    // A successful restart ends the runtime that called it, so the promise never settles.
    restartApp: jest.fn(() => {
      setTimeout(() => screen.rerender(createRuntime()));
      return new Promise(() => {});
    }),

    async launch() {
      // The wrapper is the root of the queries, which must outlive a restart.
      render(createRuntime(), { wrapper: View });
      await waitUntilIdle();
    },

    /** Closes the app and opens it again on the same database file. */
    async relaunch() {
      screen.unmount();
      await app.launch();
    },

    /** Returns the stored { triageCase, evaluation, decision } records, newest first. */
    async readRecords() {
      const page = await app.services.caseRepository.listRecords({ cursor: null, limit: 100 });
      return page.items;
    },
  };

  // The new key unmounts the previous runtime's tree.
  function createRuntime() {
    resetSingletons();
    layoutDirection.applyStoredDirection();
    app.services = {
      ...createStorage(sqlite),
      fileSharing: app.fileSharing,
      layoutDirection,
      restartApp: app.restartApp,
      getDeviceLanguage: () => deviceLanguage,
      getCurrentTime: () => new Date(),
      generateId: () => `generated-${++idCount}`,
      appVersion: "1.2.3",
    };
    return <App key={++runtimeCount} services={app.services} />;
  }

  return app;
}

/** Installs and launches the app. By default it opens at Home, in English, on a phone. */
export async function renderApp(options) {
  const app = await installApp(options);
  await app.launch();
  return app;
}
