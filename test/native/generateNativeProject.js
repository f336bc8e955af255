import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

const PROJECT_ROOT = path.join(__dirname, "../..");
const PREBUILD_INPUTS = ["app.json", "package.json", "plugins", "src/assets"];

/** Runs `expo prebuild` for `platform` in a temporary copy of the project. */
export function generateNativeProject(platform) {
  const temporaryRoot = fs.mkdtempSync(path.join(os.tmpdir(), "farz-prebuild-"));
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, input), path.join(temporaryRoot, input), { recursive: true });
  }
  fs.symlinkSync(
    path.join(PROJECT_ROOT, "node_modules"),
    path.join(temporaryRoot, "node_modules"),
    "junction",
  );
  execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "prebuild", "--no-install", "--platform", platform],
    { cwd: temporaryRoot, env: { ...process.env, CI: "1", EXPO_OFFLINE: "1" }, stdio: "pipe" },
  );
  return {
    readFile: (filePath) => fs.readFileSync(path.join(temporaryRoot, platform, filePath), "utf8"),
    remove: () => fs.rmSync(temporaryRoot, { recursive: true }),
  };
}
