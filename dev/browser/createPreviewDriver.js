import { createInstance } from "i18next";

import ar from "../../src/i18n/ar.json";
import en from "../../src/i18n/en.json";

const BIDI_CONTROLS = "[\\u200f\\u2066-\\u2069]*";
// Longer than every transition and the tap guard.
const SETTLE_MS = 600;

function createTranslator(language) {
  const instance = createInstance();
  instance.init({
    resources: { en: { translation: en }, ar: { translation: ar } },
    lng: language,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance.t;
}

/** Matches text that starts with `text`, ignoring the bidirectional controls added at render. */
function createTextPattern(text, { isExact = false } = {}) {
  const characters = [...text].map((character) => character.replace(/[.*+?^${}()|[\]\\/]/, "\\$&"));
  return new RegExp(`^${["", ...characters, ""].join(BIDI_CONTROLS)}${isExact ? "$" : ""}`);
}

/** Operates the browser preview in `page` through translation keys of `language`. */
export function createPreviewDriver(page, language) {
  const t = createTranslator(language);

  const driver = {
    page,
    language,
    t,

    getByRole: (role, key, values) =>
      page.getByRole(role, { name: createTextPattern(t(key, values)) }).last(),

    getByText: (key, values) =>
      page
        .getByText(createTextPattern(t(key, values), { isExact: true }))
        .filter({ visible: true })
        .last(),

    press: (key, values) => driver.getByRole("button", key, values).click(),

    goBack: () =>
      page
        .getByRole("button", { name: t("common.back"), exact: true })
        .last()
        .click(),

    selectTab: (key, values) => driver.getByRole("tab", key, values).click(),

    getRows: () => page.getByTestId("case-row").filter({ visible: true }),

    getInput: (fieldName) => driver.getByRole("textbox", `field.${fieldName}.label`),

    choose: (groupKey, optionName) =>
      driver
        .getByRole("radiogroup", groupKey)
        .getByRole("radio", { name: createTextPattern(optionName) })
        .click(),

    chooseLevel: (groupKey, level) =>
      driver.choose(groupKey, t("level.numberAndName", { level, name: t(`level.name.${level}`) })),

    /** Opens the preview at the disclaimer. The page's locale must match `language`. */
    async open({ fontScale = 1 } = {}) {
      await page.goto(`/preview.html?production&fontScale=${fontScale}`);
      await driver.getByRole("checkbox", "disclaimer.understand").waitFor({ timeout: 40_000 });
    },

    waitUntilSettled: () => page.waitForTimeout(SETTLE_MS),

    async acceptDisclaimer() {
      await driver.getByRole("checkbox", "disclaimer.understand").click();
      await driver.press("disclaimer.continue");
      await driver.getByRole("heading", "home.heroTitle").waitFor();
    },

    /** Fills Case entry. `values` has text for the inputs and stored values for the choices. */
    async fillCase({ complaint, consciousness, resources, ...inputs }) {
      if (complaint) {
        await driver.press(`complaint.${complaint}`);
      }
      for (const [fieldName, text] of Object.entries(inputs)) {
        await driver.getInput(fieldName).fill(text);
      }
      for (const [fieldName, value] of Object.entries({ consciousness, resources })) {
        if (value) {
          await driver.choose(`field.${fieldName}.label`, t(`field.${fieldName}.choice.${value}`));
        }
      }
    },

    async evaluate() {
      await driver.press("caseEntry.evaluate");
      await driver.getByRole("heading", "rulePath.title").waitFor();
    },

    insertSampleCases: (caseCount) =>
      page.evaluate((count) => window.farz.insertSampleCases(count), caseCount),

    /** Drags a History row towards the start of the line, and leaves the mouse button down. */
    async dragRow(row) {
      await row.hover();
      const { x, y, width, height } = await row.boundingBox();
      const centerX = x + width / 2;
      const centerY = y + height / 2;
      await page.mouse.move(centerX, centerY);
      await page.mouse.down();
      await page.mouse.move(centerX + (language === "ar" ? 120 : -120), centerY, { steps: 12 });
    },
  };
  return driver;
}
