import { createTestStorage, openStorage } from "./storageTestUtils";

const ACCEPTED_AT = "2026-03-10T08:00:00.000Z";

test("every setting is null on the first run", async () => {
  const { settingsRepository } = await createTestStorage();

  expect(await settingsRepository.getSettings()).toEqual({
    language: null,
    disclaimerAcceptedAt: null,
    pendingRestartRoute: null,
  });
});

test("settings persist across a restart", async () => {
  const { sqlite, settingsRepository } = await createTestStorage();
  const settings = {
    language: "ar",
    disclaimerAcceptedAt: ACCEPTED_AT,
    pendingRestartRoute: "Settings",
  };

  await settingsRepository.updateSettings(settings);

  const restartedStorage = await openStorage(sqlite);
  expect(await restartedStorage.settingsRepository.getSettings()).toEqual(settings);
});

test("null clears one setting and keeps the others", async () => {
  const { settingsRepository } = await createTestStorage();
  await settingsRepository.updateSettings({ language: "ar", pendingRestartRoute: "Settings" });

  await settingsRepository.updateSettings({ pendingRestartRoute: null });

  expect(await settingsRepository.getSettings()).toMatchObject({
    language: "ar",
    pendingRestartRoute: null,
  });
});

test("overlapping updates of different settings both apply", async () => {
  const { settingsRepository } = await createTestStorage();

  await Promise.all([
    settingsRepository.updateSettings({ language: "en" }),
    settingsRepository.updateSettings({ disclaimerAcceptedAt: ACCEPTED_AT }),
  ]);

  expect(await settingsRepository.getSettings()).toMatchObject({
    language: "en",
    disclaimerAcceptedAt: ACCEPTED_AT,
  });
});

test("an unsupported language is rejected", async () => {
  const { settingsRepository } = await createTestStorage();

  await expect(settingsRepository.updateSettings({ language: "fr" })).rejects.toThrow("CHECK");
});
