const path = require("node:path");
const { AndroidConfig, withDangerousMod } = require("expo/config-plugins");

const { readAndroidManifestAsync, writeAndroidManifestAsync } = AndroidConfig.Manifest;

const INTERNET = "android.permission.INTERNET";
const DEBUG_BUILD_TYPES = ["debug", "debugOptimized"];

async function addInternetPermission(manifestPath) {
  const { manifest } = await readAndroidManifestAsync(manifestPath);
  manifest["uses-permission"] = [
    ...manifest["uses-permission"].filter(({ $ }) => $["android:name"] !== INTERNET),
    // "replace" overrides the main manifest's tools:node="remove".
    { $: { "android:name": INTERNET, "tools:node": "replace" } },
  ];
  await writeAndroidManifestAsync(manifestPath, { manifest });
}

/** app.json blocks INTERNET, which debug builds need to load the bundle from Metro. */
function withDebugInternetPermission(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, "app/src");
      for (const buildType of DEBUG_BUILD_TYPES) {
        await addInternetPermission(path.join(sourceDirectory, buildType, "AndroidManifest.xml"));
      }
      return modConfig;
    },
  ]);
}

module.exports = withDebugInternetPermission;
