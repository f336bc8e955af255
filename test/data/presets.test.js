import { COMPLAINT_CODES } from "../../src/data/complaints";
import presets from "../../src/data/presets.json";
import { createFormInputs, parseFormInputs } from "../../src/engine/caseForm";
import { evaluateCase } from "../../src/engine/evaluateCase";

describe("presets", () => {
  it("have the expected levels and NEWS2 results", () => {
    const results = presets.map(({ id, values }) => {
      const { suggestedLevel, news2Total, news2Band } = evaluateCase(values);
      return [id, suggestedLevel, news2Total, news2Band];
    });

    expect(results).toEqual([
      ["chest-pain", 2, 1, "low"],
      ["low-spo2", 2, 7, "high"],
      ["peds-fever", 3, null, "notApplicable"],
      ["minor-wound", 4, 0, "low"],
      ["older-confusion", 2, 6, "medium"],
    ]);
  });

  it.each(presets)("$id fills a valid form", ({ id, values }) => {
    expect(parseFormInputs(createFormInputs({ ...values, label: id })).errors).toEqual({});
  });

  it.each(presets)("$id uses a listed complaint", ({ values }) => {
    expect(COMPLAINT_CODES).toContain(values.complaint);
  });
});
