import { screen } from "@testing-library/react-native";

import {
  createConfirmedRecord,
  createDraftRecord,
  createOverriddenRecord,
  OVERRIDE_REASON,
} from "../fakes/createRecord";
import { SPECIAL_TEXTS } from "../services/storage/storageTestUtils";
import {
  HIGH_NEWS2_VALUES,
  renderCaseDetail,
  renderPresetForm,
  renderTab,
  saveOverride,
} from "../support/flows";
import { press, pressBack, pressButton, pressTab, replaceText } from "../support/interactions";
import {
  getByRole,
  getField,
  getScreenTitle,
  getText,
  listLabels,
  listTexts,
  queryByRole,
  queryText,
  translate,
} from "../support/queries";

/** Returns the text that follows the last occurrence of `label`. */
function getValueAfter(label) {
  const texts = listTexts();
  return texts[texts.lastIndexOf(label) + 1];
}

describe("the content", () => {
  it("lists the entered values, with Not recorded for a blank", async () => {
    await renderCaseDetail(createConfirmedRecord({ tempC: null }));

    const labels = ["Chief complaint", "Age", "SpO₂", "Temperature", "Pain score"];
    expect(labels.map(getValueAfter)).toEqual([
      "Sore throat",
      "45 years",
      "98%",
      "Not recorded",
      "0 of 10",
    ]);
  });

  it("shows both levels, the reason and the time of an override", async () => {
    const record = createOverriddenRecord();
    record.decision.decidedAt = new Date(2026, 2, 10, 9, 5).toISOString();

    await renderCaseDetail(record);

    expect(listLabels("img", /^Level/).slice(0, 2)).toEqual([
      "Level 5, Non-urgent",
      "Level 3, Urgent",
    ]);
    expect(getText(OVERRIDE_REASON)).toBeOnTheScreen();
    expect(getText("Decided 10 Mar 2026, 09:05")).toBeOnTheScreen();
    expect(queryText("Override to lower acuity")).toBeNull();
  });

  it("shows the stored evaluation and its version without evaluating again", async () => {
    const record = createConfirmedRecord(HIGH_NEWS2_VALUES);
    record.evaluation.engineVersion = "0.9.0";
    record.evaluation.banners = ["hypotension"];

    await renderCaseDetail(record);

    expect(getValueAfter("Rules version")).toBe("0.9.0");
    expect(listTexts(/^(Hypotension|NEWS2 ≥7)$/)).toEqual(["Hypotension"]);
  });

  it("shows the prompts of a decided case without a way to edit it", async () => {
    await renderCaseDetail(createConfirmedRecord({ spo2: 85 }));

    expect(getText(/SpO₂ 85% is below 90%.*lifesaving/)).toBeOnTheScreen();
    expect(queryByRole("button", /Edit|Review my assessment|Confirm or override/)).toBeNull();
  });

  it("shows What would change it for a draft", async () => {
    await renderCaseDetail(createDraftRecord());

    expect(getByRole("heading", "What would change it")).toBeOnTheScreen();
  });
});

describe("the actions", () => {
  it("let a draft be decided unchanged", async () => {
    const record = createDraftRecord();
    const app = await renderCaseDetail(record);

    await pressButton("Confirm or override");
    await pressButton("Confirm");

    expect(await app.readRecords()).toMatchObject([
      { triageCase: { state: "confirmed" }, evaluation: record.evaluation },
    ]);
  });

  it("open a duplicate in Case entry, and edits change only the copy", async () => {
    const record = createOverriddenRecord({ label: "Bed 4" });
    const app = await renderCaseDetail(record);

    await pressButton("Duplicate");
    expect(getField("Label")).toHaveDisplayValue("Bed 4");

    await replaceText("Pain score", "8");
    await pressButton("Evaluate");
    expect(await app.readRecords()).toMatchObject([{ triageCase: { pain: 8 } }, record]);
  });

  it("evaluate a duplicate with the current rules", async () => {
    const record = createConfirmedRecord();
    const { engineVersion } = record.evaluation;
    record.evaluation.engineVersion = "0.9.0";
    const app = await renderCaseDetail(record);

    await pressButton("Duplicate");

    expect(await app.readRecords()).toMatchObject([{ evaluation: { engineVersion } }, record]);
  });

  it("delete the case and return to History", async () => {
    await renderCaseDetail(createConfirmedRecord());

    await pressButton("Delete");
    await pressButton("Delete case");

    expect(getScreenTitle()).toBe("History");
    expect(getText("No cases yet")).toBeOnTheScreen();
  });
});

describe("users' text", () => {
  // Without a normalizer, an added control character or a changed space fails the query.
  const EXACT = { normalizer: (text) => text };

  it.each(["en", "ar"])("displays unchanged in History and Case detail in %s", async (language) => {
    const records = SPECIAL_TEXTS.map((text, index) =>
      createOverriddenRecord(
        { id: `case-${9 - index}`, label: text, complaint: text },
        { overrideReason: text },
      ),
    );
    await renderTab("History", { records, language });

    for (const text of SPECIAL_TEXTS) {
      await press(screen.getByText(text, EXACT));
      // The label, the override reason and the complaint.
      expect(screen.getAllByText(text, EXACT)).toHaveLength(3);
      await pressBack();
    }
  });

  it("is stored and exported as typed in a right-to-left layout", async () => {
    const text = "ألم 92% {{name}} $t(key) 🩺";
    const app = await renderPresetForm("minorWound", { language: "ar" });
    await replaceText(translate("field.label.label"), text);
    await pressButton(translate("caseEntry.evaluate"));
    await saveOverride(3, text);
    await pressBack();

    await pressTab(translate("tab.Settings"));
    await pressButton(translate("settings.export"));

    expect(JSON.parse(app.fileSharing.sharedFiles[0].text).cases).toMatchObject([
      { label: text, decision: { overrideReason: text } },
    ]);
  });
});
