import { screen, within } from "@testing-library/react-native";

import { formatLevel } from "../../src/i18n/caseText";
import { createDraftRecord } from "../fakes/createRecord";
import { press, pressButton, pressRadio, pressTab, replaceText } from "./interactions";
import { getByRole, queryCaseRows, translate } from "./queries";
import { renderApp } from "./renderApp";

// The vital signs of acceptance check 2: NEWS2 12, which raises one resource to level 2.
export const HIGH_NEWS2_VALUES = {
  ageYears: 45,
  respRate: 26,
  spo2: 90,
  systolicBp: 88,
  heartRate: 125,
  tempC: 38.5,
  resources: "1",
};

export const NORMAL_VALUES = {
  ageYears: 45,
  respRate: 16,
  spo2: 98,
  systolicBp: 120,
  heartRate: 72,
  tempC: 36.8,
  resources: "0",
};

export async function renderBlankForm(appOptions) {
  const app = await renderApp(appOptions);
  await pressButton(translate("common.newCase"));
  return app;
}

/** `presetName` is a key under `preset` in the translations. */
export async function renderPresetForm(presetName, appOptions) {
  const app = await renderApp(appOptions);
  await pressButton(translate(`preset.${presetName}`));
  return app;
}

export async function renderPresetResult(presetName, appOptions) {
  const app = await renderPresetForm(presetName, appOptions);
  await pressButton(translate("caseEntry.evaluate"));
  return app;
}

export async function renderTab(tabName, appOptions) {
  const app = await renderApp(appOptions);
  await pressTab(translate(`tab.${tabName}`));
  return app;
}

export function openFirstCase() {
  return press(queryCaseRows()[0]);
}

export async function renderCaseDetail(record, appOptions) {
  const app = await renderTab("History", { records: [record], ...appOptions });
  await openFirstCase();
  return app;
}

/** Opens Result for a stored draft. `caseValues` are passed to createCase. */
export async function renderResult(caseValues, appOptions) {
  const app = await renderCaseDetail(createDraftRecord(caseValues), appOptions);
  await pressButton(translate("caseDetail.decide"));
  return app;
}

/** Fills a blank form for an alert patient with a fever. A null number stays blank. */
export async function fillForm({ resources, ...numbers }) {
  await pressButton(translate("complaint.fever"));
  for (const [fieldName, value] of Object.entries(numbers)) {
    await replaceText(translate(`field.${fieldName}.label`), String(value ?? ""));
  }
  await pressRadio(translate("field.consciousness.choice.A"));
  await pressRadio(translate(`field.resources.choice.${resources}`));
}

export function pressLevel(level) {
  return pressRadio(formatLevel(translate, level));
}

/** Opens the Override sheet on Result and fills it without saving. */
export async function fillOverride(finalLevel, reason) {
  await pressButton(translate("result.override"));
  await pressLevel(finalLevel);
  await replaceText(translate("override.reason"), reason);
}

export async function saveOverride(finalLevel, reason) {
  await fillOverride(finalLevel, reason);
  await pressButton(translate("common.save"));
}

/** Opens the dialog on Settings and types `keyword` without confirming. */
export async function typeDeleteAllKeyword(keyword) {
  await pressButton(translate("settings.deleteAll"));
  await replaceText(translate("typedConfirm.label"), keyword);
}

export async function acceptDisclaimer() {
  await press(getByRole("checkbox", translate("disclaimer.understand")));
  await pressButton(translate("disclaimer.continue"));
}

/** Returns the label of a parameter's points in the NEWS2 card, such as "3 points". */
export function getParameterPoints(fieldName) {
  return within(screen.getByTestId(`news2-${fieldName}`)).getByRole("img").props["aria-label"];
}
