import { createCaseRepository } from "./createCaseRepository";
import { createDatabase } from "./createDatabase";
import { createSettingsRepository } from "./createSettingsRepository";

/** `sqlite` is the expo-sqlite module. Call database.open() before using a repository. */
export function createStorage(sqlite) {
  const database = createDatabase(sqlite);
  return {
    database: { open: database.open, reset: database.reset },
    caseRepository: createCaseRepository(database),
    settingsRepository: createSettingsRepository(database),
  };
}
