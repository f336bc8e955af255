import { act } from "@testing-library/react-native";

import { createDraftRecord } from "../fakes/createRecord";
import {
  fillOverride,
  pressLevel,
  renderCaseDetail,
  renderPresetForm,
  renderPresetResult,
  renderTab,
  typeDeleteAllKeyword,
} from "../support/flows";
import {
  advanceTime,
  doubleTap,
  press,
  pressBack,
  pressButton,
  user,
  waitUntilIdle,
} from "../support/interactions";
import { renderRound } from "../support/practiceFlows";
import { getButton, getByRole, getScreenTitle, getText } from "../support/queries";
import { renderApp } from "../support/renderApp";

/** Delays `service[methodName]` until both taps have landed, and returns its call count. */
async function countCallsOfDoubleTap(service, methodName, element) {
  const method = service[methodName];
  let releaseCalls;
  const barrier = new Promise((resolve) => {
    releaseCalls = resolve;
  });
  service[methodName] = jest.fn((...args) => barrier.then(() => method(...args)));

  await doubleTap(element);
  await act(async () => releaseCalls());
  await waitUntilIdle();
  return service[methodName].mock.calls.length;
}

describe("a second tap during a slow action does not repeat", () => {
  it("Continue", async () => {
    const { services } = await renderApp({ isDisclaimerAccepted: false });
    await press(getByRole("checkbox", "I understand"));

    const button = getButton("Continue");
    expect(await countCallsOfDoubleTap(services.settingsRepository, "updateSettings", button)).toBe(
      1,
    );
  });

  it("Evaluate", async () => {
    const { services } = await renderPresetForm("minorWound");

    const button = getButton("Evaluate");
    expect(await countCallsOfDoubleTap(services.caseRepository, "saveDraft", button)).toBe(1);
  });

  it("Confirm", async () => {
    const { services } = await renderPresetResult("minorWound");

    const button = getButton("Confirm");
    expect(await countCallsOfDoubleTap(services.caseRepository, "saveDecision", button)).toBe(1);
  });

  it("Save", async () => {
    const { services } = await renderPresetResult("minorWound");
    await fillOverride(3, "Looks unwell on reassessment");

    const button = getButton("Save");
    expect(await countCallsOfDoubleTap(services.caseRepository, "saveDecision", button)).toBe(1);
  });

  it("Duplicate", async () => {
    const { services } = await renderCaseDetail(createDraftRecord());

    const button = getButton("Duplicate");
    expect(await countCallsOfDoubleTap(services.caseRepository, "saveDraft", button)).toBe(1);
  });

  it("Delete case", async () => {
    const { services } = await renderCaseDetail(createDraftRecord());
    await pressButton("Delete");

    const button = getButton("Delete case");
    expect(await countCallsOfDoubleTap(services.caseRepository, "deleteCase", button)).toBe(1);
  });

  it("Delete all", async () => {
    const { services } = await renderTab("Settings", { records: [createDraftRecord()] });
    await typeDeleteAllKeyword("DELETE");

    const button = getButton("Delete all");
    expect(await countCallsOfDoubleTap(services.caseRepository, "deleteAllCases", button)).toBe(1);
  });

  it("Export history", async () => {
    const { fileSharing } = await renderTab("Settings", { records: [createDraftRecord()] });

    const button = getButton("Export history");
    expect(await countCallsOfDoubleTap(fileSharing, "createExportFile", button)).toBe(1);
  });

  it("a language change", async () => {
    const app = await renderTab("Settings");
    app.restartApp.mockReturnValue(new Promise(() => {}));

    await doubleTap(getByRole("radio", "العربية"));

    expect(app.restartApp).toHaveBeenCalledTimes(1);
  });
});

describe("a second tap does not reach what the first tap revealed", () => {
  async function tapInSequence(firstName, secondName) {
    await user.press(getButton(firstName));
    await advanceTime(0);
    await user.press(getButton(secondName));
    await waitUntilIdle();
  }

  it("Confirm after Evaluate", async () => {
    const app = await renderPresetForm("minorWound");

    await tapInSequence("Evaluate", "Confirm");

    expect(await app.readRecords()).toMatchObject([{ decision: null }]);
  });

  it("Cancel after Override", async () => {
    await renderPresetResult("minorWound");

    await tapInSequence("Override", "Cancel");

    expect(getText("Override the level")).toBeOnTheScreen();
  });

  it("the form's Back after Result's Back", async () => {
    await renderPresetResult("minorWound");

    await tapInSequence("Back", "Back");

    expect(getScreenTitle()).toBe("New case");
  });

  it("an answer after Next case", async () => {
    await renderRound("4821");
    await pressLevel(3);

    await user.press(getButton("Next case"));
    await pressLevel(3);

    expect(getText("Case 2 of 10")).toBeOnTheScreen();
    expect(getButton("Next case")).toBeDisabled();
  });
});

it("opens one form for a double tap on a preset", async () => {
  await renderApp();

  await doubleTap(getButton("Minor wound"));
  await pressBack();

  expect(getScreenTitle()).toBe("Farz");
});

it("goes back one screen for a double tap on Back", async () => {
  await renderPresetResult("minorWound");

  await doubleTap(getButton("Back"));

  expect(getScreenTitle()).toBe("New case");
});
