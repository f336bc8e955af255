// Renders the PNG files in src/assets from mark.svg. Run: node dev/generateIcons.js
const { readFileSync } = require("node:fs");
const path = require("node:path");
const { chromium } = require("@playwright/test");

const ASSETS_DIRECTORY = path.join(__dirname, "../src/assets");

const ICONS = [
  { fileName: "icon.png", size: 1024, css: "" },
  { fileName: "mark.png", size: 240, css: "" },
  { fileName: "splash-icon.png", size: 512, css: "svg { border-radius: 24% }" },
  // Android shows the central 72 of 108 dp. The monochrome layer uses this file's alpha channel.
  {
    fileName: "adaptive-icon.png",
    size: 1024,
    css: "svg { scale: calc(72 / 108) } #background { display: none }",
  },
];

async function generateIcons() {
  const markSvg = readFileSync(path.join(ASSETS_DIRECTORY, "mark.svg"), "utf8");
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  const page = await browser.newPage();
  for (const { fileName, size, css } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<style>body { margin: 0 } ${css}</style>${markSvg}`);
    await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

generateIcons();
