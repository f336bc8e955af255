import { fireEvent, screen, within } from "@testing-library/react-native";

import { getAnnouncements } from "../support/environment";
import {
  fillForm,
  HIGH_NEWS2_VALUES,
  NORMAL_VALUES,
  renderBlankForm,
  renderPresetForm,
} from "../support/flows";
import { press, pressButton, replaceText, typeText, user } from "../support/interactions";
import { getFocusedFieldLabel } from "../support/nativeCalls";
import {
  getButton,
  getByRole,
  getField,
  getText,
  listLabels,
  listTexts,
  normalizeText,
  queryText,
  translate,
} from "../support/queries";

function getFieldMessage(label) {
  return normalizeText(getField(label).props.accessibilityHint);
}

function listRunningTotal() {
  return listTexts(/./, within(screen.getByTestId("running-total")));
}

describe("a blank form", () => {
  it("preselects only No for oxygen and both flags", async () => {
    await renderBlankForm();

    expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName("No");
    expect(screen.getAllByRole("switch", { checked: false })).toHaveLength(2);
  });

  it("disables Evaluate and names the required fields", async () => {
    await renderBlankForm();

    expect(getButton("Evaluate")).toBeDisabled();
    expect(getText(/^Still needed/)).toHaveTextContent(
      "Still needed: complaint, label, age, consciousness, resources",
    );
  });

  it("can be evaluated with only the required fields, and stores blanks as null", async () => {
    const app = await renderBlankForm();

    await fillForm({ ageYears: 45, resources: "0" });
    await pressButton("Evaluate");

    expect(await app.readRecords()).toMatchObject([
      { triageCase: { respRate: null, spo2: null, tempC: null, pain: null } },
    ]);
  });
});

describe("the footer", () => {
  it("names a wrong field and focuses it when tapped", async () => {
    await renderPresetForm("minorWound");
    await replaceText("Heart rate", "300");

    await pressButton("Check heart rate");

    expect(getFocusedFieldLabel()).toBe("Heart rate");
  });

  it("shows the message of a missing choice when tapped", async () => {
    await renderBlankForm();
    await pressButton("Fever");
    await replaceText("Age", "45");

    await pressButton("Still needed: consciousness, resources");

    expect(getText("Choose the level of consciousness")).toBeOnTheScreen();
  });
});

describe("message timing", () => {
  it("shows and announces a value above the maximum at once", async () => {
    await renderBlankForm();

    await typeText("SpO₂", "130");

    expect(getText("Enter 50 to 100")).toBeOnTheScreen();
    expect(getAnnouncements()).toEqual(["Enter 50 to 100"]);
  });

  it("shows an invalid character at once", async () => {
    await renderBlankForm();

    await typeText("SpO₂", "9x");

    expect(getText("Use digits only, with no letters or symbols")).toBeOnTheScreen();
  });

  it("shows a value below the minimum only on blur", async () => {
    await renderBlankForm();

    await typeText("SpO₂", "9");
    expect(queryText("Enter 50 to 100")).toBeNull();

    await user.type(getField("SpO₂"), "");
    expect(getText("Enter 50 to 100")).toBeOnTheScreen();
  });
});

describe("numbers", () => {
  it("displays other digits and separators in Western form", async () => {
    await renderBlankForm();

    for (const text of ["38,5", "٣٨٫٥", "۳۸٫۵"]) {
      await replaceText("Temperature", text);
      expect(getField("Temperature")).toHaveDisplayValue("38.5");
    }
  });

  it("stores a value typed in Arabic digits with surrounding spaces", async () => {
    const app = await renderPresetForm("minorWound", { language: "ar" });

    await replaceText(translate("field.tempC.label"), " ٣٨٫٥ ");
    await pressButton(translate("caseEntry.evaluate"));

    expect(await app.readRecords()).toMatchObject([{ triageCase: { tempC: 38.5 } }]);
  });

  it("names the cause of each invalid number", async () => {
    const invalidInputs = [
      ["Heart rate", "1e2", "Use digits only, with no letters or symbols"],
      ["Heart rate", "0x20", "Use digits only, with no letters or symbols"],
      ["Heart rate", "12abc", "Use digits only, with no letters or symbols"],
      ["Heart rate", "-5", "Cannot be negative. Enter 20 to 250"],
      ["Heart rate", "72.5", "Enter a whole number"],
      ["Systolic BP", "120/80", "Enter only the number before the slash"],
      ["Temperature", "38.55", "Use only one decimal place"],
      ["Temperature", "101.3", "Is this Fahrenheit? That is 38.5 °C"],
    ];
    await renderBlankForm();

    for (const [label, text, expectedMessage] of invalidInputs) {
      await replaceText(label, text);
      expect([text, getFieldMessage(label)]).toEqual([text, expectedMessage]);
    }
  });

  it("neither truncates a long value nor advances the focus", async () => {
    await renderBlankForm();

    await typeText("Respiratory rate", "300");

    expect(getField("Respiratory rate")).toHaveDisplayValue("300");
    expect(getFocusedFieldLabel()).toBeUndefined();
  });

  it("offers a decimal keypad only for the temperature", async () => {
    await renderBlankForm();

    expect(getField("Temperature")).toHaveProp("inputMode", "decimal");
    expect(getField("Heart rate")).toHaveProp("inputMode", "numeric");
  });
});

describe("lengths", () => {
  it("counts the label in code points after trimming", async () => {
    await renderPresetForm("minorWound");

    await replaceText("Label", ` ${"🩺".repeat(40)} `);
    expect(getButton("Evaluate")).toBeEnabled();

    await replaceText("Label", "🩺".repeat(41));
    expect(getFieldMessage("Label")).toBe("Use at most 40 characters");
  });

  it("shows the length message for a huge paste before blur", async () => {
    await renderBlankForm();

    fireEvent.changeText(getField("Chief complaint"), "x".repeat(200000));

    expect(getFieldMessage("Chief complaint")).toBe("Use at most 120 characters");
  });
});

describe("live points", () => {
  it("appear only once the age is valid and 16 or over", async () => {
    await renderBlankForm();
    await replaceText("Respiratory rate", "26");

    for (const age of ["", "15", "121"]) {
      await replaceText("Age", age);
      expect(listLabels("img", /point/)).toEqual([]);
      expect(queryText(/NEWS2/)).toBeNull();
    }

    await replaceText("Age", "16");
    expect(listLabels("img", /point/)).toEqual(["3 points"]);
  });

  it("add up to a minimum until every vital sign is recorded", async () => {
    await renderBlankForm();

    await fillForm({ ...HIGH_NEWS2_VALUES, tempC: null });
    expect(listRunningTotal()).toEqual(["NEWS2, at least", "11", "High risk"]);

    await replaceText("Temperature", "38.5");
    expect(listRunningTotal()).toEqual(["NEWS2", "12", "High risk"]);
  });
});

describe("the assessment", () => {
  it("prompts once the form is valid, until the flag is set", async () => {
    await renderBlankForm();
    await replaceText("Age", "45");
    await replaceText("Heart rate", "105");
    expect(queryText("Reassess before you evaluate")).toBeNull();

    await fillForm({ ...NORMAL_VALUES, heartRate: 105 });
    expect(getText(/Heart rate 105 is above 100.*high-risk situation\?/)).toBeOnTheScreen();

    await press(getByRole("switch", "High-risk situation"));
    expect(queryText("Reassess before you evaluate")).toBeNull();
  });

  it("explains what counts as a resource", async () => {
    await renderBlankForm();

    await press(screen.getByHintText("Counting resources"));

    expect(getText("CT, MRI or ultrasound")).toBeOnTheScreen();
  });
});
