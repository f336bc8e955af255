import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";

const PROJECT_ROOT = path.join(__dirname, "../..");

function runAutolinking(command) {
  const output = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/autolinking"), command, "--platform", "android", "--json"],
    { cwd: PROJECT_ROOT, encoding: "utf8" },
  );
  return JSON.parse(output);
}

/** Returns the main AndroidManifest.xml of React Native and of each autolinked library. */
export function readLibraryManifests() {
  const { modules } = runAutolinking("resolve");
  const { dependencies, reactNativePath } = runAutolinking("react-native-config");
  const sourceDirectories = [
    path.join(reactNativePath, "ReactAndroid"),
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ];
  return sourceDirectories
    .map((sourceDirectory) => path.join(sourceDirectory, "src/main/AndroidManifest.xml"))
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .map((manifestPath) => fs.readFileSync(manifestPath, "utf8"));
}
