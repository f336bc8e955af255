import { I18nManager } from "react-native";

import { createConfirmedRecord, createDraftRecord } from "../fakes/createRecord";
import {
  acceptDisclaimer,
  fillForm,
  getParameterPoints,
  HIGH_NEWS2_VALUES,
  NORMAL_VALUES,
  openFirstCase,
  renderBlankForm,
  renderCaseDetail,
  renderPresetForm,
  renderPresetResult,
  renderResult,
  renderTab,
  saveOverride,
  typeDeleteAllKeyword,
} from "../support/flows";
import { pressBack, pressButton, pressRadio, pressTab, replaceText } from "../support/interactions";
import {
  getButton,
  getByRole,
  getField,
  getScreenTitle,
  getTab,
  getText,
  listCaseRows,
  listTexts,
  queryByRole,
  queryTab,
  translate,
} from "../support/queries";
import { renderApp } from "../support/renderApp";

const FIRST_LAUNCH = { language: null, isDisclaimerAccepted: false };
const ANY_BANNER = /NEWS2 (≥7|trigger|not validated)|critically low|Hypotension|Incomplete vitals/;

test("check 1, fresh install: Home is unreachable until the box is ticked", async () => {
  await renderApp(FIRST_LAUNCH);

  await pressButton("Continue");
  expect(getText("Not a medical device")).toBeOnTheScreen();
  expect(queryTab("Home")).toBeNull();

  await acceptDisclaimer();
  expect(getTab("Home")).toBeSelected();
});

test("check 2, adult vitals: NEWS2 12, high band, level 2 and two banners", async () => {
  await renderBlankForm();

  await fillForm(HIGH_NEWS2_VALUES);
  await pressButton("Evaluate");

  const parameters = "respRate spo2 onOxygen systolicBp heartRate tempC consciousness".split(" ");
  expect(parameters.map((name) => parseInt(getParameterPoints(name)))).toEqual([
    3, 3, 0, 3, 2, 1, 0,
  ]);
  expect(getByRole("img", "NEWS2 is 12")).toBeOnTheScreen();
  expect(getText("High risk")).toBeOnTheScreen();
  expect(getByRole("img", "Suggested level 2, Emergent")).toBeOnTheScreen();
  expect(listTexts(ANY_BANNER)).toEqual(["NEWS2 ≥7", "Hypotension"]);
});

test("check 3, low-acuity case: level 5 and no banner", async () => {
  await renderBlankForm();

  await fillForm(NORMAL_VALUES);
  await pressButton("Evaluate");

  expect(getByRole("img", "Suggested level 5, Non-urgent")).toBeOnTheScreen();
  expect(listTexts(ANY_BANNER)).toEqual([]);
});

test("check 4, paediatric fever: the caveat shows and the band is not applicable", async () => {
  await renderPresetResult("pedsFever");

  expect(getText("NEWS2 not validated for children")).toBeOnTheScreen();
  expect(getText("Not applicable")).toBeOnTheScreen();
});

test("check 5, override without reason: Save is blocked with an error", async () => {
  const app = await renderResult(HIGH_NEWS2_VALUES);

  await saveOverride(4, "short");

  expect(getText("Write at least 10 characters")).toBeOnTheScreen();
  expect(await app.readRecords()).toMatchObject([{ decision: null }]);
});

test("check 6, valid override: History and Case detail show it", async () => {
  await renderResult(HIGH_NEWS2_VALUES);
  await saveOverride(4, "short");

  await replaceText("Reason", "Settled after a rest");
  await pressButton("Save");
  expect(getScreenTitle()).toBe("Case detail");
  expect(getText("Override to lower acuity")).toBeOnTheScreen();

  await pressBack();
  expect(listCaseRows()).toEqual([expect.stringContaining("Overridden, Suggested 2, final 4")]);
});

test("check 7, confirmed case: no Edit, and Duplicate creates an equal draft", async () => {
  const record = createConfirmedRecord(HIGH_NEWS2_VALUES);
  const { id, state, createdAt, updatedAt, ...values } = record.triageCase;
  const app = await renderCaseDetail(record);
  expect(queryByRole("button", "Edit")).toBeNull();

  await pressButton("Duplicate");

  expect(await app.readRecords()).toMatchObject([
    { triageCase: { ...values, state: "draft" }, decision: null },
    record,
  ]);
});

test("check 8, language switch: right-to-left, with every Result label in Arabic", async () => {
  await renderTab("Settings");

  await pressRadio("العربية");
  await pressTab(translate("tab.Home"));
  await pressButton(translate("preset.lowSpo2"));
  await pressButton(translate("caseEntry.evaluate"));

  expect(I18nManager.isRTL).toBe(true);
  expect(getScreenTitle()).toBe("النتيجة");
  // Acronyms and units stay in Latin letters.
  const englishWords = listTexts()
    .join(" ")
    .replaceAll("mmHg", "")
    .match(/[a-z]{2,}/g);
  expect(englishWords).toBeNull();
});

test("check 9, validation: SpO₂ 130 disables Evaluate and shows the range", async () => {
  await renderPresetForm("minorWound");
  expect(getButton("Evaluate")).toBeEnabled();

  await replaceText("SpO₂", "130");

  expect(getButton("Evaluate")).toBeDisabled();
  expect(getText("Enter 50 to 100")).toBeOnTheScreen();
  expect(getField("SpO₂")).toHaveProp("accessibilityHint", "Enter 50 to 100");
});

test("check 10, delete all: History shows its empty state", async () => {
  const records = [createDraftRecord({ id: "first" }), createConfirmedRecord({ id: "second" })];
  await renderTab("Settings", { records });

  await typeDeleteAllKeyword("DELETE");
  await pressButton("Delete all");
  await pressTab("History");

  expect(getText("No cases yet")).toBeOnTheScreen();
  expect(getButton("New case")).toBeOnTheScreen();
});

test("check 11, airplane mode: the full flow uses no network API", async () => {
  const useNetwork = jest.fn(() => {
    throw new Error("The network is unavailable.");
  });
  Object.assign(globalThis, {
    fetch: useNetwork,
    XMLHttpRequest: useNetwork,
    WebSocket: useNetwork,
  });
  const app = await renderApp(FIRST_LAUNCH);

  await acceptDisclaimer();
  await pressButton("Chest pain");
  await pressButton("Evaluate");
  await pressButton("Confirm");
  await pressTab("History");
  await openFirstCase();
  await pressButton("Duplicate");
  await pressButton("Evaluate");
  await saveOverride(1, "Collapsed in the waiting room");
  await pressBack();
  await pressTab("Rules");
  await pressTab("Settings");
  await pressButton("Export history");

  expect(JSON.parse(app.fileSharing.sharedFiles[0].text).cases).toHaveLength(2);
  expect(useNetwork).not.toHaveBeenCalled();
});
