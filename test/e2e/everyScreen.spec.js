import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

import { test } from "../../dev/browser/previewTest";
import { SCREEN_FLOWS } from "../../dev/browser/screenFlows";
import { findLayoutProblems } from "./findLayoutProblems";

async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

const CHECKS = [
  { title: "axe", deviceName: "phone", language: "en", findProblems: findAxeViolations },
  { title: "axe", deviceName: "tablet-portrait", language: "ar", findProblems: findAxeViolations },
  ...["en", "ar"].map((language) => ({
    title: "the layout check",
    deviceName: "phone-large-text",
    language,
    findProblems: (page) => page.evaluate(findLayoutProblems),
  })),
];

for (const { title, deviceName, language, findProblems } of CHECKS) {
  test.describe(`${deviceName} in ${language}`, () => {
    test.use({ deviceName, language });

    for (const [flowName, runFlow] of Object.entries(SCREEN_FLOWS)) {
      test(`${title} finds no problem on the ${flowName} screens`, async ({ driver }) => {
        const problems = [];
        await runFlow(driver, async (screenName, { isMidGesture } = {}) => {
          await driver.waitUntilSettled();
          const screenProblems = isMidGesture ? [] : await findProblems(driver.page);
          problems.push(...screenProblems.map((problem) => `${screenName}: ${problem}`));
        });

        expect(problems).toEqual([]);
      });
    }
  });
}
