const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

// Documents/SQLite is expo-sqlite's defaultDatabaseDirectory.
const BACKUP_EXCLUSION_SWIFT = `    do {
      var databaseDirectory = FileManager.default
        .urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Could not set isExcludedFromBackup on Documents/SQLite: %@", error.localizedDescription)
    }`;

/** Excludes the database directory from iCloud and computer backups before React Native starts. */
function withIosBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    // mergeContents throws if the anchor is missing, so a changed template fails the prebuild.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: BACKUP_EXCLUSION_SWIFT,
      tag: "backup-exclusion",
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return modConfig;
  });
}

module.exports = withIosBackupExclusion;
