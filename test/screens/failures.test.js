import { act } from "@testing-library/react-native";

import { createDraftRecord } from "../fakes/createRecord";
import { allowWarning } from "../support/environment";
import {
  acceptDisclaimer,
  renderCaseDetail,
  renderPresetForm,
  renderPresetResult,
  renderTab,
  saveOverride,
  typeDeleteAllKeyword,
} from "../support/flows";
import { pressBack, pressButton, replaceText, waitUntilIdle } from "../support/interactions";
import {
  getButton,
  getByRole,
  getField,
  getScreenTitle,
  getTab,
  getText,
  queryByRole,
} from "../support/queries";
import { installApp, renderApp } from "../support/renderApp";

const ANY_WRITE = /^\s*(INSERT|UPDATE|DELETE)/;
const SAVE_FAILED = "Could not save – try again";
const DELETE_FAILED = "Could not delete – try again";
const REASON = "Looks unwell on reassessment";

describe("a failed write shows a toast, keeps the input, and succeeds on retry", () => {
  beforeEach(() => allowWarning("Action failed"));

  async function retry(app, buttonName) {
    app.sqlite.clearFailures();
    await pressButton(buttonName);
  }

  it("on the disclaimer", async () => {
    const app = await renderApp({ isDisclaimerAccepted: false });
    app.sqlite.failStatementsMatching(ANY_WRITE);

    await acceptDisclaimer();
    expect(getText(SAVE_FAILED)).toBeOnTheScreen();

    await retry(app, "Continue");
    expect(getTab("Home")).toBeSelected();
  });

  it("in the form", async () => {
    const app = await renderPresetForm("minorWound");
    await replaceText("Heart rate", "88");
    app.sqlite.failStatementsMatching(ANY_WRITE);

    await pressButton("Evaluate");
    expect(getText(SAVE_FAILED)).toBeOnTheScreen();
    expect(getField("Heart rate")).toHaveDisplayValue("88");

    await retry(app, "Evaluate");
    expect(await app.readRecords()).toMatchObject([{ triageCase: { heartRate: 88 } }]);
  });

  it("on Confirm", async () => {
    const app = await renderPresetResult("minorWound");
    app.sqlite.failStatementsMatching(ANY_WRITE);

    await pressButton("Confirm");
    expect(getText(SAVE_FAILED)).toBeOnTheScreen();

    await retry(app, "Confirm");
    expect(await app.readRecords()).toMatchObject([{ decision: { finalLevel: 4 } }]);
  });

  it("in the Override sheet", async () => {
    const app = await renderPresetResult("minorWound");
    app.sqlite.failStatementsMatching(ANY_WRITE);

    await saveOverride(3, REASON);
    expect(getText(SAVE_FAILED)).toBeOnTheScreen();

    await retry(app, "Save");
    expect(await app.readRecords()).toMatchObject([
      { decision: { finalLevel: 3, overrideReason: REASON } },
    ]);
  });

  it("on Duplicate", async () => {
    const app = await renderCaseDetail(createDraftRecord());
    app.sqlite.failStatementsMatching(ANY_WRITE);

    await pressButton("Duplicate");
    expect(getText(SAVE_FAILED)).toBeOnTheScreen();

    await retry(app, "Duplicate");
    expect(await app.readRecords()).toHaveLength(2);
  });

  it("on Delete", async () => {
    const app = await renderCaseDetail(createDraftRecord());
    app.sqlite.failStatementsMatching(ANY_WRITE);

    await pressButton("Delete");
    await pressButton("Delete case");
    expect(getText(DELETE_FAILED)).toBeOnTheScreen();

    await retry(app, "Delete case");
    expect(await app.readRecords()).toEqual([]);
  });

  it("on Delete all", async () => {
    const app = await renderTab("Settings", { records: [createDraftRecord()] });
    await typeDeleteAllKeyword("DELETE");
    app.sqlite.failStatementsMatching(ANY_WRITE);

    await pressButton("Delete all");
    expect(getText(DELETE_FAILED)).toBeOnTheScreen();

    await retry(app, "Delete all");
    expect(await app.readRecords()).toEqual([]);
  });
});

it("reports a deletion whose VACUUM fails as done, with a warning", async () => {
  const app = await renderCaseDetail(createDraftRecord());
  app.sqlite.failStatementsMatching(/^VACUUM/);

  await pressButton("Delete");
  await pressButton("Delete case");

  expect(getText(/^Deleted, but traces may remain/)).toBeOnTheScreen();
  expect(getScreenTitle()).toBe("History");
});

describe("a database that cannot be opened", () => {
  beforeEach(() => allowWarning("Start-up failed"));

  async function launchWithFault(injectFault, appOptions) {
    const app = await installApp({ records: [createDraftRecord()], ...appOptions });
    injectFault(app.sqlite);
    await app.launch();
    return app;
  }

  it("opens with its cases after Retry once the fault has ended", async () => {
    const app = await launchWithFault((sqlite) => sqlite.failStatementsMatching(/PRAGMA/));
    expect(getScreenTitle()).toBe("Could not open your cases");

    app.sqlite.clearFailures();
    await pressButton("Retry");

    expect(getText("1 case")).toBeOnTheScreen();
  });

  it("is not erased when it is from a newer version and Retry fails", async () => {
    const app = await launchWithFault((sqlite) => sqlite.setUserVersion(99));

    await pressButton("Retry");

    expect(getScreenTitle()).toBe("Update Farz to open your cases");
    expect(getText("Your cases still cannot be opened")).toBeOnTheScreen();
    expect(app.sqlite.selectRows("SELECT id FROM cases")).toHaveLength(1);
  });

  it("is reset only after DELETE has been typed", async () => {
    await launchWithFault((sqlite) => sqlite.corruptFile());
    await pressButton("Reset the app");
    expect(getButton("Reset")).toBeDisabled();

    await replaceText("Type DELETE to confirm", "DELETE");
    await pressButton("Reset");

    expect(getByRole("checkbox", "I understand")).not.toBeChecked();
  });

  it("is explained in Arabic in a right-to-left layout", async () => {
    await launchWithFault((sqlite) => sqlite.corruptFile(), { language: "ar" });

    expect(getScreenTitle()).toMatch(/^[\u0600-\u06ff ]+$/);
  });
});

it("recovers from a render error at Home", async () => {
  const app = await renderApp();
  jest.spyOn(app.services, "generateId").mockImplementation(() => {
    throw new Error("Injected render error");
  });
  // React logs the error that the boundary catches.
  console.error.mockImplementationOnce(() => {});

  await pressButton("New case");
  expect(getScreenTitle()).toBe("Something went wrong");

  await pressButton("Back to Home");
  expect(getTab("Home")).toBeSelected();
});

describe("a case deleted while it is open", () => {
  async function deleteStoredCases(app) {
    await act(() => app.services.caseRepository.deleteAllCases());
    await waitUntilIdle();
  }

  it("replaces Case detail with a message", async () => {
    const app = await renderCaseDetail(createDraftRecord());

    await deleteStoredCases(app);
    expect(getText("This case was deleted")).toBeOnTheScreen();

    await pressButton("Close");
    expect(getScreenTitle()).toBe("History");
  });

  it("closes the Override sheet and removes Confirm", async () => {
    const app = await renderPresetResult("minorWound");
    await pressButton("Override");

    await deleteStoredCases(app);

    expect(getText("This case was deleted")).toBeOnTheScreen();
    expect(queryByRole("button", /^(Save|Confirm)$/)).toBeNull();
  });
});

it("edits and confirms a draft after the clock has moved backwards", async () => {
  const app = await renderPresetResult("minorWound");
  jest.setSystemTime(new Date("2025-01-01T00:00:00.000Z"));

  await pressBack();
  await replaceText("Pain score", "8");
  await pressButton("Evaluate");
  await pressButton("Confirm");

  expect(await app.readRecords()).toMatchObject([{ decision: { finalLevel: 2 } }]);
});
