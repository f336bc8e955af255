function selectSettings(connection) {
  return connection.getFirstAsync(
    "SELECT language, disclaimerAcceptedAt, pendingRestartRoute FROM settings",
  );
}

async function mergeSettings(connection, partialSettings) {
  const settings = { ...(await selectSettings(connection)), ...partialSettings };
  await connection.runAsync(
    "UPDATE settings SET language = ?, disclaimerAcceptedAt = ?, pendingRestartRoute = ?",
    [settings.language, settings.disclaimerAcceptedAt, settings.pendingRestartRoute],
  );
}

export function createSettingsRepository({ withConnection }) {
  return {
    getSettings: () => withConnection(selectSettings),
    updateSettings: (partialSettings) =>
      withConnection((connection) => mergeSettings(connection, partialSettings)),
  };
}
