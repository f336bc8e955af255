const path = require("node:path");
const {
  AndroidConfig,
  XML,
  withAndroidManifest,
  withDangerousMod,
} = require("expo/config-plugins");

const RESOURCE_NAME = "data_extraction_rules";

// expo-sqlite stores databases in the "file" domain. Excluding "root" does not cover the others.
const EXCLUSIONS = ["root", "file", "database", "sharedpref", "external"].map((domain) => ({
  $: { domain, path: "." },
}));

const DATA_EXTRACTION_RULES = {
  "data-extraction-rules": {
    "cloud-backup": { exclude: EXCLUSIONS },
    "device-transfer": { exclude: EXCLUSIONS },
  },
};

function withRulesResource(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, `app/src/main/res/xml/${RESOURCE_NAME}.xml`),
        xml: DATA_EXTRACTION_RULES,
      });
      return modConfig;
    },
  ]);
}

function withRulesAttribute(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
}

/** From Android 12, allowBackup="false" alone does not disable device-to-device transfer. */
function withAndroidBackupExclusion(config) {
  return withRulesAttribute(withRulesResource(config));
}

module.exports = withAndroidBackupExclusion;
