import { getReassessmentPrompts } from "../../src/engine/getReassessmentPrompts";
import { createCase } from "../fakes/createCase";

function getPromptCodes(overrides, suggestedLevel) {
  return getReassessmentPrompts(createCase(overrides), suggestedLevel).map(({ code }) => code);
}

function expectLimit(code, { ageYears, fieldName, withinValue, beyondValue }) {
  expect(getPromptCodes({ ageYears, [fieldName]: withinValue }, 3)).not.toContain(code);
  expect(getPromptCodes({ ageYears, [fieldName]: beyondValue }, 3)).toContain(code);
}

describe("the lifesaving prompt", () => {
  it.each([
    [45, "consciousness", "V", "P"],
    [45, "consciousness", "C", "U"],
    [45, "spo2", 90, 89],
    [45, "respRate", 9, 8],
    [45, "respRate", null, 0],
    [45, "systolicBp", 70, 69],
    [12, "heartRate", 41, 40],
    [12, "heartRate", 149, 150],
    [11, "heartRate", 60, 59],
    [11, "heartRate", 199, 200],
    [0, "heartRate", 60, 59],
  ])("at age %i accepts %s %s but not %s", (ageYears, fieldName, withinValue, beyondValue) => {
    expectLimit("lifesavingCheck", { ageYears, fieldName, withinValue, beyondValue });
  });
});

describe("the high-risk prompt", () => {
  describe.each([
    [0, 180, 55, 72],
    [1, 140, 40, 86],
    [2, 140, 40, 86],
    [3, 120, 35, 89],
    [4, 120, 35, 89],
    [5, 120, 30, 90],
    [11, 120, 30, 90],
    [12, 100, 20, 90],
    [120, 100, 20, 90],
  ])("at age %i", (ageYears, maxHeartRate, maxRespRate, minSystolicBp) => {
    it.each([
      ["heartRate", maxHeartRate, maxHeartRate + 1],
      ["respRate", maxRespRate, maxRespRate + 1],
      ["spo2", 92, 91],
      ["systolicBp", minSystolicBp, minSystolicBp - 1],
    ])("accepts %s %i but not %i", (fieldName, withinValue, beyondValue) => {
      expectLimit("highRiskCheck", { ageYears, fieldName, withinValue, beyondValue });
    });
  });
});

describe("the temperature prompts", () => {
  it.each([
    ["infantTemperature", 0, 38, 38.1],
    ["infantTemperature", 0, 36, 35.9],
    ["childTemperature", 0, 39, 39.1],
    ["childTemperature", 0, 36, 35.9],
    ["childTemperature", 15, 39, 39.1],
    ["childTemperature", 15, 36, 35.9],
  ])("%s at age %i accepts %d but not %d", (code, ageYears, withinValue, beyondValue) => {
    expectLimit(code, { ageYears, fieldName: "tempC", withinValue, beyondValue });
  });

  it.each([35, 40])("ask only the child question at age 1 and %d °C", (tempC) => {
    expect(getPromptCodes({ ageYears: 1, tempC }, 3)).toEqual(["childTemperature"]);
  });

  it.each([35, 40])("ask nothing at age 16 and %d °C", (tempC) => {
    expect(getPromptCodes({ ageYears: 16, tempC }, 3)).toEqual([]);
  });
});

describe("getReassessmentPrompts", () => {
  const ALL_CODES = ["lifesavingCheck", "highRiskCheck", "infantTemperature", "childTemperature"];

  it.each([
    [1, []],
    [2, ["lifesavingCheck"]],
    [3, ALL_CODES],
    [4, ALL_CODES],
    [5, ALL_CODES],
  ])("at level %i returns %j for a very unwell infant", (suggestedLevel, codes) => {
    expect(getPromptCodes({ ageYears: 0, spo2: 85, tempC: 40 }, suggestedLevel)).toEqual(codes);
  });

  it("returns nothing for normal vitals", () => {
    expect(getPromptCodes({}, 5)).toEqual([]);
  });

  it("returns nothing for blank vitals", () => {
    const vitals = { respRate: null, spo2: null, systolicBp: null, heartRate: null, tempC: null };

    expect(getPromptCodes({ ...vitals, ageYears: 0 }, 5)).toEqual([]);
  });

  it("names each value and its limit", () => {
    const triageCase = createCase({ ageYears: 2, heartRate: 165, spo2: 91 });

    expect(getReassessmentPrompts(triageCase, 4)).toEqual([
      {
        code: "highRiskCheck",
        findings: [
          { fieldName: "heartRate", value: 165, operator: "above", limit: 140 },
          { fieldName: "spo2", value: 91, operator: "below", limit: 92 },
        ],
      },
    ]);
  });
});
