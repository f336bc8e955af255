import { evaluateCase } from "../../src/engine/evaluateCase";
import { ENGINE_VERSION } from "../../src/engine/thresholds";
import { createCase } from "../fakes/createCase";

const EVALUATED_AT = "2026-03-10T09:30:00.000Z";
const BLANK_VITALS = { respRate: null, spo2: null, systolicBp: null, heartRate: null, tempC: null };
const UNWELL_ADULT = {
  ageYears: 45,
  respRate: 26,
  spo2: 90,
  systolicBp: 88,
  heartRate: 125,
  tempC: 38.5,
  resources: "1",
};
// None of these vitals is in the danger zone or scores 3.
const NEWS2_OF_4 = { systolicBp: 100, tempC: 39.1 };
const NEWS2_OF_5 = { ...NEWS2_OF_4, heartRate: 95 };
const NEWS2_OF_6 = { ...NEWS2_OF_4, onOxygen: true };
const NEWS2_OF_7 = { ...NEWS2_OF_5, onOxygen: true };

function evaluateWith(overrides) {
  return evaluateCase(createCase(overrides), EVALUATED_AT);
}

function expectLevel(overrides, suggestedLevel, reasons) {
  expect(evaluateWith(overrides)).toMatchObject({ suggestedLevel, reasons });
}

describe("an unwell adult who needs one resource", () => {
  it("has NEWS2 12 and level 2", () => {
    expect(evaluateWith({ ...UNWELL_ADULT, id: "case-1" })).toEqual({
      caseId: "case-1",
      engineVersion: ENGINE_VERSION,
      news2Total: 12,
      news2Parts: { rr: 3, spo2: 3, o2: 0, sbp: 3, hr: 2, temp: 1, cons: 0 },
      news2Band: "high",
      suggestedLevel: 2,
      reasons: ["resourcesOne", "news2FloorHigh"],
      banners: ["news2High", "hypotension"],
      evaluatedAt: EVALUATED_AT,
    });
  });

  it("stays level 2 without a temperature", () => {
    expect(evaluateWith({ ...UNWELL_ADULT, tempC: null })).toMatchObject({
      news2Total: null,
      news2Parts: { rr: 3, spo2: 3, o2: 0, sbp: 3, hr: 2, temp: null, cons: 0 },
      news2Band: "high",
      suggestedLevel: 2,
      banners: ["news2High", "hypotension", "incompleteVitals"],
    });
  });
});

describe("the ESI path", () => {
  it.each([
    [{ lifesaving: true }, 1, ["lifesaving"]],
    [{ highRisk: true }, 2, ["highRisk"]],
    [{ consciousness: "C" }, 2, ["notAlert"]],
    [{ consciousness: "V" }, 2, ["notAlert"]],
    [{ consciousness: "P" }, 2, ["notAlert"]],
    [{ consciousness: "U" }, 2, ["notAlert"]],
    [{ pain: 7 }, 2, ["severePain"]],
    [{ pain: 6 }, 5, ["resourcesNone"]],
    [{ resources: "2plus" }, 3, ["resourcesMany"]],
    [{ resources: "1" }, 4, ["resourcesOne"]],
    [{ resources: "0" }, 5, ["resourcesNone"]],
  ])("gives %j level %i", (overrides, level, reasons) => {
    expectLevel(overrides, level, reasons);
  });

  it("stops at the lifesaving step", () => {
    expectLevel({ lifesaving: true, highRisk: true, pain: 9 }, 1, ["lifesaving"]);
  });

  it("stops at the high-risk step", () => {
    expectLevel({ highRisk: true, resources: "2plus", heartRate: 120 }, 2, ["highRisk"]);
  });

  it("lists every matching high-risk condition in order", () => {
    const reasons = ["highRisk", "notAlert", "severePain"];

    expectLevel({ highRisk: true, consciousness: "V", pain: 8 }, 2, reasons);
  });

  it("matches no rule on a blank value", () => {
    expectLevel({ ...BLANK_VITALS, pain: null, resources: "2plus" }, 3, ["resourcesMany"]);
  });
});

describe("the danger zone", () => {
  it.each([
    [{ heartRate: 100 }, 3, []],
    [{ heartRate: 101 }, 2, ["dangerHeartRate"]],
    [{ respRate: 20 }, 3, []],
    [{ respRate: 21 }, 2, ["dangerRespRate"]],
    [{ spo2: 92 }, 3, []],
    [{ spo2: 91 }, 2, ["dangerSpo2"]],
    [{ heartRate: 101, ageYears: 15 }, 3, []],
    [{ heartRate: 101, ageYears: 16 }, 2, ["dangerHeartRate"]],
  ])("gives two resources with %j level %i", (overrides, level, dangerReasons) => {
    expectLevel({ ...overrides, resources: "2plus" }, level, ["resourcesMany", ...dangerReasons]);
  });

  it("lists every matching condition in order", () => {
    const reasons = ["resourcesMany", "dangerHeartRate", "dangerRespRate", "dangerSpo2"];

    expectLevel({ resources: "2plus", heartRate: 101, respRate: 21, spo2: 91 }, 2, reasons);
  });

  it.each([
    ["1", 4, "resourcesOne"],
    ["0", 5, "resourcesNone"],
  ])("does not apply with resources %s", (resources, level, reason) => {
    expectLevel({ resources, heartRate: 101, respRate: 21 }, level, [reason]);
  });
});

describe("the NEWS2 floor", () => {
  it.each([
    ["a total of 4", 5, NEWS2_OF_4, []],
    ["a single score of 3", 3, { systolicBp: 220 }, ["news2FloorTrigger"]],
    ["a total of 5", 3, NEWS2_OF_5, ["news2FloorTrigger"]],
    ["a total of 6", 3, NEWS2_OF_6, ["news2FloorTrigger"]],
    ["a total of 7", 2, NEWS2_OF_7, ["news2FloorHigh"]],
    ["a lower bound of 4", 5, { ...NEWS2_OF_4, spo2: null }, []],
    ["a lower bound of 5", 3, { ...NEWS2_OF_5, spo2: null }, ["news2FloorTrigger"]],
    ["a respiratory rate of 0", 3, { respRate: 0 }, ["news2FloorTrigger"]],
  ])("gives %s level %i", (_, level, overrides, floorReasons) => {
    expectLevel(overrides, level, ["resourcesNone", ...floorReasons]);
  });

  it("raises level 3 to level 2 in the high band", () => {
    expectLevel({ ...NEWS2_OF_7, resources: "2plus" }, 2, ["resourcesMany", "news2FloorHigh"]);
  });

  it.each([
    [1, "lifesaving", { ...NEWS2_OF_7, lifesaving: true }],
    [2, "highRisk", { ...NEWS2_OF_7, highRisk: true }],
    [2, "highRisk", { ...NEWS2_OF_5, highRisk: true }],
    [3, "resourcesMany", { ...NEWS2_OF_5, resources: "2plus" }],
  ])("adds no reason when the level is already %i through %s", (level, reason, overrides) => {
    expectLevel(overrides, level, [reason]);
  });
});

describe("a child", () => {
  it.each([0, 15])("has no NEWS2 score at age %i", (ageYears) => {
    const { news2Total, news2Parts, news2Band } = evaluateWith({ ...UNWELL_ADULT, ageYears });

    expect({ news2Total, news2Parts, news2Band }).toEqual({
      news2Total: null,
      news2Parts: { rr: null, spo2: null, o2: null, sbp: null, hr: null, temp: null, cons: null },
      news2Band: "notApplicable",
    });
  });

  it("has no NEWS2 floor", () => {
    expectLevel({ ...UNWELL_ADULT, ageYears: 15 }, 4, ["resourcesOne"]);
  });

  it("still reaches level 2 through pain", () => {
    expectLevel({ ageYears: 8, pain: 7 }, 2, ["severePain"]);
  });
});

describe("banners", () => {
  it.each([
    [{}, []],
    [NEWS2_OF_4, []],
    [NEWS2_OF_5, ["news2Trigger"]],
    [NEWS2_OF_6, ["news2Trigger"]],
    [NEWS2_OF_7, ["news2High"]],
    [{ spo2: 89 }, ["news2Trigger"]],
    [{ spo2: 88 }, ["news2Trigger", "criticalSpo2"]],
    [{ systolicBp: 90 }, ["news2Trigger"]],
    [{ systolicBp: 89 }, ["news2Trigger", "hypotension"]],
    [BLANK_VITALS, ["incompleteVitals"]],
    [{ pain: null }, []],
    [{ ageYears: 15 }, ["paediatricCaveat"]],
    [{ ageYears: 16 }, []],
  ])("for %j are %j", (overrides, banners) => {
    expect(evaluateWith(overrides).banners).toEqual(banners);
  });

  it("include the NEWS2 banner when the level is already more urgent", () => {
    expect(evaluateWith({ ...NEWS2_OF_7, lifesaving: true }).banners).toEqual(["news2High"]);
  });

  it.each([
    [45, ["news2High", "criticalSpo2", "hypotension", "incompleteVitals"]],
    [4, ["criticalSpo2", "hypotension", "incompleteVitals", "paediatricCaveat"]],
  ])("keep their order at age %i", (ageYears, banners) => {
    const evaluation = evaluateWith({ ...UNWELL_ADULT, ageYears, spo2: 85, tempC: null });

    expect(evaluation.banners).toEqual(banners);
  });
});
