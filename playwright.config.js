const { execSync } = require("node:child_process");
const { defineConfig } = require("@playwright/test");

const PREVIEW_ORIGIN = "http://localhost:8081";

function findChromium() {
  return process.env.CHROMIUM_PATH ?? execSync("command -v chromium", { encoding: "utf8" }).trim();
}

module.exports = defineConfig({
  timeout: 180_000,
  expect: { timeout: 10_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    baseURL: PREVIEW_ORIGIN,
    actionTimeout: 20_000,

    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "e2e", testDir: "test/e2e" },
    { name: "screenshots", testDir: "dev/screenshots" },
    { name: "bench", testDir: "dev/bench", timeout: 1_800_000, workers: 1 },
  ],
  webServer: {
    command: "npm run dev",
    // The server is ready once it has built the production bundle.
    url: `${PREVIEW_ORIGIN}/dev/index.bundle?platform=web&lazy=true&dev=false&minify=true`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
