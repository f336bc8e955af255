import { DEVICES } from "../browser/devices";
import { test } from "../browser/previewTest";
import { SCREEN_FLOWS } from "../browser/screenFlows";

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
async function captureScreen({ page, waitUntilSettled }, path, { isFullHeight = true } = {}) {
  await waitUntilSettled();
  const { width, height } = page.viewportSize();
  const hiddenHeight = isFullHeight ? await page.evaluate(measureHiddenHeight) : 0;
  if (hiddenHeight > 0) {
    await page.setViewportSize({ width, height: height + hiddenHeight });
    await waitUntilSettled();
  }
  await page.screenshot({ path });
  await page.setViewportSize({ width, height });
}

for (const deviceName of Object.keys(DEVICES)) {
  for (const language of ["en", "ar"]) {
    test.describe(`${deviceName}-${language}`, () => {
      test.use({ deviceName, language });

      for (const [flowName, runFlow] of Object.entries(SCREEN_FLOWS)) {
        test(flowName, ({ driver }) =>
          runFlow(driver, (name, options) =>
            captureScreen(driver, `screenshots/${deviceName}-${language}/${name}.png`, options),
          ),
        );
      }
    });
  }
}
