import { NewerDatabaseError } from "./errors";

/** Applies the pending `migrations` and the new schema version in one transaction. */
export async function migrateDatabase(connection, migrations) {
  const { user_version: storedVersion } = await connection.getFirstAsync("PRAGMA user_version");
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(storedVersion, migrations.length);
  }
  if (storedVersion === migrations.length) {
    return;
  }
  await connection.withTransactionAsync(async () => {
    for (const migration of migrations.slice(storedVersion)) {
      await connection.execAsync(migration);
    }
    await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}
