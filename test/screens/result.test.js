import { screen } from "@testing-library/react-native";

import { getAnnouncements } from "../support/environment";
import {
  getParameterPoints,
  HIGH_NEWS2_VALUES,
  openFirstCase,
  renderPresetResult,
  renderResult,
  saveOverride,
} from "../support/flows";
import { pressBack, pressButton, pressTab } from "../support/interactions";
import { getScrollTargetLabel } from "../support/nativeCalls";
import {
  getByRole,
  getField,
  getScreenTitle,
  getTab,
  getText,
  listLabels,
  listTexts,
  queryByRole,
  queryText,
  translate,
} from "../support/queries";

const LIFESAVING_LABEL = "Needs immediate lifesaving intervention";

describe("the evaluation", () => {
  it("announces the suggested level once", async () => {
    await renderPresetResult("minorWound");

    expect(getAnnouncements()).toEqual(["Suggested level 4, Less urgent"]);
  });

  it("shows banners and prompts above the level", async () => {
    await renderPresetResult("lowSpo2");

    expect(listTexts(/^(NEWS2 ≥7|Oxygen saturation crit|Reassess before|Suggested level)/)).toEqual(
      [
        "NEWS2 ≥7",
        "Oxygen saturation critically low",
        "Reassess before you confirm",
        "Suggested level",
      ],
    );
  });

  it("states the rule path in order, from what was entered", async () => {
    const expectedSentences = [
      "Lifesaving intervention not marked",
      "High risk not marked. Alert, pain not recorded.",
      "Two or more resources expected",
      "Heart rate 108 is above 100",
      "The danger zone raises it to level 2",
    ];

    await renderResult({ resources: "2plus", heartRate: 108, pain: null });

    expect(listTexts().filter((text) => expectedSentences.includes(text))).toEqual(
      expectedSentences,
    );
  });

  it("shows the NEWS2 total as a minimum when a vital sign is blank", async () => {
    await renderResult({ ...HIGH_NEWS2_VALUES, tempC: null });

    expect(getByRole("img", "NEWS2 is at least 11")).toHaveTextContent("at least11");
    expect(getParameterPoints("tempC")).toBe("Not scored");
    expect(getText("Not recorded: Temperature.")).toBeOnTheScreen();
  });

  it("never shows a low band when a vital sign is blank", async () => {
    await renderResult({ spo2: null });

    expect(getText("Cannot be determined")).toBeOnTheScreen();
    expect(queryText("Low risk")).toBeNull();
  });

  it("shows a child no points and Not applicable, even with a blank vital sign", async () => {
    await renderResult({ ageYears: 15, respRate: 26, spo2: null });

    expect(getText("Not applicable")).toBeOnTheScreen();
    expect(getText("A child’s vital signs do not change the level.")).toBeOnTheScreen();
    expect(listLabels("img", /point|NEWS2/)).toEqual([]);
  });

  it.each([
    [4, "Systolic BP is 85. 90 is an adult limit; a young child’s is lower."],
    [5, "Systolic BP is 85, below 90."],
  ])("words the hypotension banner for age %i", async (ageYears, expectedMessage) => {
    await renderResult({ ageYears, systolicBp: 85 });

    expect(getText(expectedMessage)).toBeOnTheScreen();
  });
});

describe("reassessment prompts", () => {
  it("share one card, name the values and leave the level unchanged", async () => {
    await renderResult({ ageYears: 4, heartRate: 200 });

    expect(listTexts(/^Reassess|\?$/)).toEqual([
      "Reassess before you confirm",
      "Heart rate is 200, at or above 200. Is a lifesaving intervention needed?",
      "Heart rate 200 is above 120, the limit at this age. Is this a high-risk situation?",
    ]);
    expect(getByRole("img", "Suggested level 5, Non-urgent")).toBeOnTheScreen();
  });

  it("return to the flags of the open form through Review my assessment", async () => {
    await renderPresetResult("lowSpo2");

    await pressButton("Review my assessment");

    expect(getScreenTitle()).toBe("New case");
    expect(getScrollTargetLabel()).toBe(LIFESAVING_LABEL);
  });

  it("open the same draft for editing when Result came from Case detail", async () => {
    const app = await renderResult({ spo2: 85 });

    await pressButton("Review my assessment");
    expect(getField("SpO₂")).toHaveDisplayValue("85");

    await pressButton("Evaluate");
    expect(await app.readRecords()).toHaveLength(1);
  });
});

describe("RuleDetail", () => {
  it.each([
    ["banner", "NEWS2 ≥7", "NEWS2 floor"],
    ["reason", "Two or more resources expected", "Resource count"],
  ])("opens from a %s, and Back returns to Result", async (source, buttonName, ruleTitle) => {
    await renderPresetResult("lowSpo2");

    await pressButton(buttonName);
    expect(getScreenTitle()).toBe("Rule");
    expect(getByRole("heading", ruleTitle)).toBeOnTheScreen();

    await pressBack();
    expect(getScreenTitle()).toBe("Result");
  });
});

describe("Confirm", () => {
  async function openCopyFromHistory() {
    await pressTab("History");
    await openFirstCase();
    await pressButton("Duplicate");
    await pressButton("Evaluate");
  }

  it("returns to Home each time, even when the draft was opened from History", async () => {
    await renderResult();
    await pressButton("Confirm");
    expect(getTab("Home")).toBeSelected();

    await openCopyFromHistory();
    await pressButton("Confirm");

    expect(getTab("Home")).toBeSelected();
  });

  it("does not make a later override from History return to Home", async () => {
    await renderResult();
    await pressButton("Confirm");

    await openCopyFromHistory();
    await saveOverride(3, "Looks unwell on reassessment");
    await pressBack();

    expect(getTab("History")).toBeSelected();
  });

  it("removes the form and Result from the stack", async () => {
    await renderPresetResult("minorWound");

    await pressButton("Confirm");

    expect(screen.queryAllByText(/^(Evaluate|Override)$/, { hidden: true })).toEqual([]);
  });
});

describe("What would change it", () => {
  const CHANGE_PATTERN = /^(At |With |Responding|If |Needing|Marked as high|On supp)/;

  it("shows the first three changes in form order, with exact values", async () => {
    await renderResult({ resources: "2plus" });

    expect(listTexts(CHANGE_PATTERN)).toEqual([
      "At respiratory rate 21",
      "At SpO₂ 91%",
      "At heart rate 101",
    ]);
  });

  it("shows the rest on request", async () => {
    await renderResult({ resources: "2plus" });
    expect(queryText("With one resource")).toBeNull();

    await pressButton(/^Show all \d+$/);

    expect(getText("With one resource")).toBeOnTheScreen();
    expect(queryText("No single change makes this case less urgent.")).toBeNull();
  });

  it("says so when no single change makes the case less urgent", async () => {
    await renderPresetResult("chestPain");

    expect(getText("No single change makes this case less urgent.")).toBeOnTheScreen();
    expect(queryByRole("button", /^Show all/)).toBeNull();
  });

  it("shows Western digits in Arabic", async () => {
    await renderResult({ resources: "2plus" }, { language: "ar" });

    const field = translate("field.heartRate.inline");
    expect(getText(translate("levelChanges.number", { field, value: "101" }))).toBeOnTheScreen();
  });
});
