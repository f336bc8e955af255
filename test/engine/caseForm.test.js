import * as fc from "fast-check";

import { BLANK_CASE_VALUES, createFormInputs, parseFormInputs } from "../../src/engine/caseForm";
import { createCase } from "../fakes/createCase";
import { caseArbitrary, PROPERTY_OPTIONS } from "./arbitraries";

function parseWith(inputOverrides) {
  return parseFormInputs({ ...createFormInputs(createCase()), ...inputOverrides });
}

describe("a blank form", () => {
  it("starts oxygen and both flags at No", () => {
    expect(createFormInputs(BLANK_CASE_VALUES)).toMatchObject({
      onOxygen: false,
      lifesaving: false,
      highRisk: false,
    });
  });

  it("reports the required fields in form order", () => {
    const { errors } = parseFormInputs(createFormInputs(BLANK_CASE_VALUES));

    expect(Object.entries(errors).map(([fieldName, { code }]) => [fieldName, code])).toEqual([
      ["complaint", "required"],
      ["label", "required"],
      ["ageYears", "required"],
      ["consciousness", "required"],
      ["resources", "required"],
    ]);
  });
});

describe("createFormInputs", () => {
  it.each([
    ["tempC", 37, "37.0"],
    ["heartRate", 72, "72"],
    ["pain", 0, "0"],
    ["spo2", null, ""],
  ])("formats %s %s as %j", (fieldName, value, text) => {
    expect(createFormInputs(createCase({ [fieldName]: value }))[fieldName]).toBe(text);
  });
});

describe("parseFormInputs", () => {
  it("reports only the invalid field", () => {
    expect(parseWith({ spo2: "130" }).errors).toEqual({
      spo2: { code: "outOfRange", isImmediate: true },
    });
  });

  it("trims the label and a typed complaint", () => {
    expect(parseWith({ label: " Bed 4 ", complaint: " Earache\n" }).values).toMatchObject({
      label: "Bed 4",
      complaint: "Earache",
    });
  });

  it("restores the values of any valid case", () => {
    fc.assert(
      fc.property(caseArbitrary, (triageCase) => {
        const values = { ...triageCase, label: "Bed 4", complaint: "fever" };

        expect(parseFormInputs(createFormInputs(values))).toEqual({ values, errors: {} });
      }),
      PROPERTY_OPTIONS,
    );
  });
});
