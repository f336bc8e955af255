import { createDraftRecord } from "../fakes/createRecord";
import {
  renderBlankForm,
  renderCaseDetail,
  renderPresetForm,
  renderPresetResult,
} from "../support/flows";
import { pressBack, pressButton, pressRadio, replaceText } from "../support/interactions";
import { getField, getScreenTitle, getText, translate } from "../support/queries";

describe("the complaint and the label", () => {
  it("stores a listed complaint as its code and displays it in the current language", async () => {
    const app = await renderPresetForm("minorWound", { language: "ar" });

    await pressButton("حمّى");
    expect(getField("الشكوى الرئيسية")).toHaveDisplayValue("حمّى");

    await pressButton(translate("caseEntry.evaluate"));
    expect(await app.readRecords()).toMatchObject([{ triageCase: { complaint: "fever" } }]);
  });

  it("stores a typed complaint as typed, after trimming", async () => {
    const app = await renderPresetForm("minorWound");

    await replaceText("Chief complaint", "  Bee sting ");
    await pressButton("Evaluate");

    expect(await app.readRecords()).toMatchObject([{ triageCase: { complaint: "Bee sting" } }]);
  });

  it("makes the label follow the listed complaint", async () => {
    await renderBlankForm();

    await pressButton("Fever");
    await pressButton("Headache");

    expect(getField("Label")).toHaveDisplayValue("Headache");
  });

  it("keeps a label that the user has edited", async () => {
    await renderBlankForm();
    await replaceText("Label", "Bed 4");

    await pressButton("Headache");

    expect(getField("Label")).toHaveDisplayValue("Bed 4");
  });

  it("fills the label with the preset's translated name", async () => {
    await renderPresetForm("pedsFever", { language: "ar" });

    expect(getField(translate("field.label.label"))).toHaveDisplayValue(
      translate("preset.pedsFever"),
    );
  });
});

describe("one draft", () => {
  it("is updated by Evaluate, Back, a change and Evaluate", async () => {
    const app = await renderPresetResult("minorWound");

    await pressBack();
    await pressRadio("0");
    await pressButton("Evaluate");

    expect(getText("Non-urgent")).toBeOnTheScreen();
    expect(await app.readRecords()).toMatchObject([{ evaluation: { suggestedLevel: 5 } }]);
  });

  it("remains, with no question, when Result and the form are left", async () => {
    const app = await renderPresetResult("minorWound");

    await pressBack();
    await pressBack();

    expect(getScreenTitle()).toBe("Farz");
    expect(await app.readRecords()).toMatchObject([{ triageCase: { state: "draft" } }]);
  });

  it("is evaluated again after Edit, and keeps its id and creation time", async () => {
    const record = createDraftRecord();
    const { id, createdAt } = record.triageCase;
    const app = await renderCaseDetail(record);

    await pressButton("Edit");
    await replaceText("Pain score", "8");
    await pressButton("Evaluate");

    expect(await app.readRecords()).toMatchObject([
      { triageCase: { id, createdAt, pain: 8 }, evaluation: { suggestedLevel: 2 } },
    ]);
  });
});

describe("leaving a form with unsaved changes", () => {
  async function leaveChangedForm() {
    const app = await renderBlankForm();
    await replaceText("Age", "45");
    await pressBack();
    return app;
  }

  it("keeps the input after Keep editing", async () => {
    await leaveChangedForm();
    expect(getText("Discard your changes?")).toBeOnTheScreen();

    await pressButton("Keep editing");

    expect(getField("Age")).toHaveDisplayValue("45");
  });

  it("returns to Home and stores nothing after Discard", async () => {
    const app = await leaveChangedForm();

    await pressButton("Discard");

    expect(getScreenTitle()).toBe("Farz");
    expect(await app.readRecords()).toEqual([]);
  });
});
