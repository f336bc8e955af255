import { test } from "@playwright/test";

import { createPreviewDriver, getLocale } from "../browser/createPreviewDriver";
import { TOURS } from "../browser/tours";

const PHONE_INSETS = { top: 47, bottom: 34 };
const TABLET_INSETS = { top: 24, bottom: 20 };

const DEVICES = {
  phone: { width: 390, height: 844, insets: PHONE_INSETS },
  "phone-dark": { width: 390, height: 844, insets: PHONE_INSETS, colorScheme: "dark" },
  "phone-small": { width: 320, height: 568, insets: { top: 20 } },
  "phone-large-text": { width: 320, height: 568, insets: { top: 20 }, fontScale: 2 },
  "tablet-portrait": { width: 820, height: 1180, insets: TABLET_INSETS, colorScheme: "dark" },
  "tablet-landscape": { width: 1180, height: 820, insets: TABLET_INSETS },
};

// Longer than every transition and the tap guard.
const SETTLE_MS = 600;

function measureHiddenHeight() {
  if (document.querySelector('[role="dialog"]')) {
    return 0;
  }
  const hiddenHeights = [...document.querySelectorAll("div")]
    .filter((element) => getComputedStyle(element).overflowY === "auto")
    .filter((element) => !element.closest('[aria-hidden="true"]'))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...hiddenHeights);
}

/** With `isFullHeight`, the window grows until the screen's whole content is visible. */
async function captureScreen(page, path, { isFullHeight = true } = {}) {
  await page.waitForTimeout(SETTLE_MS);
  const { width, height } = page.viewportSize();
  const hiddenHeight = isFullHeight ? await page.evaluate(measureHiddenHeight) : 0;
  await page.setViewportSize({ width, height: height + hiddenHeight });
  await page.waitForTimeout(hiddenHeight > 0 ? SETTLE_MS : 0);
  await page.screenshot({ path });
  await page.setViewportSize({ width, height });
}

for (const [deviceName, device] of Object.entries(DEVICES)) {
  for (const language of ["en", "ar"]) {
    test.describe(`${deviceName}-${language}`, () => {
      const { width, height, insets, colorScheme = "light", fontScale } = device;
      test.use({ viewport: { width, height }, locale: getLocale(language), colorScheme });

      for (const [tourName, runTour] of Object.entries(TOURS)) {
        test(tourName, async ({ page, context }) => {
          const session = await context.newCDPSession(page);
          await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
          const driver = createPreviewDriver(page, language);
          await driver.open({ fontScale });
          await runTour(driver, (name, options) =>
            captureScreen(page, `screenshots/${deviceName}-${language}/${name}.png`, options),
          );
        });
      }
    });
  }
}
