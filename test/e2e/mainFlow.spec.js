import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";

import { createPreviewDriver } from "../../dev/browser/createPreviewDriver";
import { test } from "../../dev/browser/previewTest";
import { BREATHLESS_ADULT } from "../../dev/browser/screenFlows";
import presets from "../../src/data/presets.json";

const OVERRIDE_REASON = "Readings were normal. أُعيد القياس 👍";

function getSuggestedLevel(driver, level) {
  const name = driver.t(`level.name.${level}`);
  return driver.getByRole("img", "level.suggestedNumberAndName", { level, name });
}

async function confirmPreset(driver, nameKey) {
  await driver.press(nameKey);
  await driver.evaluate();
  await driver.press("result.confirm");
  await driver.getByText("toast.confirmed").waitFor();
}

async function overrideBreathlessAdult(driver) {
  await driver.press("common.newCase");
  await driver.fillCase(BREATHLESS_ADULT);
  await driver.evaluate();
  await driver.press("result.override");
  await driver.chooseLevel("level.finalLevel", 4);
  await driver.getByRole("textbox", "override.reason").fill(OVERRIDE_REASON);
  await driver.press("common.save");
  await driver.getByText("caseDetail.overrideReason").waitFor();
}

async function downloadText({ page, press }, buttonKey) {
  const [download] = await Promise.all([page.waitForEvent("download"), press(buttonKey)]);
  return readFile(await download.path(), "utf8");
}

for (const language of ["en", "ar"]) {
  test.describe(`in ${language}`, () => {
    test.use({ language });

    test("acceptance 11: the full flow works offline", async ({ driver, context }) => {
      await driver.page.waitForLoadState("networkidle");
      await context.setOffline(true);

      await driver.acceptDisclaimer();
      await confirmPreset(driver, "preset.chestPain");
      await overrideBreathlessAdult(driver);
      await expect(driver.getByText("banner.lowerAcuityOverride.title")).toBeVisible();
      await driver.goBack();
      await driver.selectTab("tab.History");
      await expect(driver.getRows()).toHaveCount(2);
      await driver.selectTab("tab.Settings");

      const { cases } = JSON.parse(await downloadText(driver, "settings.export"));
      expect(cases.map(({ decision }) => decision.overrideReason)).toEqual([OVERRIDE_REASON, null]);
    });

    test("decided cases are still stored after a restart", async ({ driver, page }) => {
      await driver.acceptDisclaimer();
      await confirmPreset(driver, "preset.minorWound");
      await overrideBreathlessAdult(driver);

      await page.reload();
      await driver.selectTab("tab.History");

      await expect(driver.getRows()).toContainText([
        driver.t("caseState.overridden"),
        driver.t("caseState.confirmed"),
      ]);
    });

    test("a swipe towards the start deletes a case after a confirmation", async ({
      driver,
      page,
    }) => {
      await driver.acceptDisclaimer();
      await driver.insertSampleCases(3);
      await driver.selectTab("tab.History");

      await driver.dragRow(driver.getRows().first());
      await page.mouse.up();
      await driver.press("deleteCase.confirm");

      await expect(driver.getRows()).toHaveCount(2);
    });

    test("Home shows all five presets without scrolling", async ({ driver }) => {
      await driver.acceptDisclaimer();

      for (const { nameKey } of presets) {
        await expect(driver.getByRole("button", nameKey)).toBeInViewport({ ratio: 1 });
      }
    });

    test("Result shows the level below two banners and a prompt without scrolling", async ({
      driver,
    }) => {
      await driver.acceptDisclaimer();
      await driver.press("preset.lowSpo2");
      await driver.evaluate();

      await expect(getSuggestedLevel(driver, 2)).toBeInViewport({ ratio: 1 });
    });
  });
}

test("switching to Arabic restarts right-to-left in Settings", async ({ driver, page }) => {
  await driver.acceptDisclaimer();
  await driver.selectTab("tab.Settings");

  await driver.choose("language.title", "العربية");

  await expect(createPreviewDriver(page, "ar").getByRole("heading", "tab.Settings")).toBeVisible();
  await expect(page.locator("html")).toHaveAttribute("dir", "rtl");
});

test("the second tap of a double tap on Evaluate does not confirm", async ({ driver, page }) => {
  await driver.acceptDisclaimer();
  await driver.press("preset.chestPain");
  await driver.evaluate();
  const { x, y, width, height } = await driver.getByRole("button", "result.confirm").boundingBox();
  await driver.goBack();
  await driver.waitUntilSettled();

  // Tapping inside the page leaves no delay between the appearance of Result and the second tap.
  await page.evaluate(
    async (point) => {
      const tap = () => document.elementFromPoint(point.x, point.y).click();
      tap();
      while (!document.querySelector("[aria-label=Confirm]")) {
        await new Promise(requestAnimationFrame);
      }
      tap();
    },
    { x: x + width / 2, y: y + height / 2 },
  );
  await driver.waitUntilSettled();

  await expect(getSuggestedLevel(driver, 2)).toBeVisible();
});

test("the footer message scrolls to a missing choice", async ({ driver, page }) => {
  await driver.acceptDisclaimer();
  await driver.press("common.newCase");
  await driver.fillCase({ complaint: "fever", consciousness: "A" });
  await driver.fillCase({ ageYears: "30" });

  await page.getByRole("button", { name: "Still needed: resources" }).click();

  await expect(driver.getByText("inputError.required.resources")).toBeInViewport();
});

test("the CSV export starts with a byte order mark and has a row per case", async ({ driver }) => {
  await driver.acceptDisclaimer();
  await driver.insertSampleCases(12);
  await driver.selectTab("tab.History");
  await driver.press("review.title");

  const csv = await downloadText(driver, "review.exportCsv");

  expect(csv[0]).toBe("\ufeff");
  expect(csv.trim().split("\r\n")).toHaveLength(13);
});
