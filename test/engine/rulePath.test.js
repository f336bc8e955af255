import * as fc from "fast-check";

import { evaluateCase } from "../../src/engine/evaluateCase";
import { BANNER_RULE_IDS, getDecidingStep, getRulePath } from "../../src/engine/rulePath";
import { createCase } from "../fakes/createCase";
import { caseArbitrary, PROPERTY_OPTIONS } from "./arbitraries";

const UNMATCHED_STEPS = [
  { ruleId: "lifesaving", reasons: [], level: null },
  { ruleId: "highRisk", reasons: [], level: null },
];

function getPath(overrides) {
  return getRulePath(evaluateCase(createCase(overrides)));
}

describe("getRulePath", () => {
  it("ends at a matching lifesaving step", () => {
    expect(getPath({ lifesaving: true })).toEqual([
      { ruleId: "lifesaving", reasons: ["lifesaving"], level: 1 },
    ]);
  });

  it("groups the reasons of the high-risk step", () => {
    expect(getPath({ highRisk: true, pain: 8 })).toEqual([
      UNMATCHED_STEPS[0],
      { ruleId: "highRisk", reasons: ["highRisk", "severePain"], level: 2 },
    ]);
  });

  it("omits the danger zone with one resource", () => {
    expect(getPath({ resources: "1" })).toEqual([
      ...UNMATCHED_STEPS,
      { ruleId: "resources", reasons: ["resourcesOne"], level: 4 },
    ]);
  });

  it("ends at a matching danger zone", () => {
    expect(getPath({ resources: "2plus", heartRate: 108 })).toEqual([
      ...UNMATCHED_STEPS,
      { ruleId: "resources", reasons: ["resourcesMany"], level: 3 },
      { ruleId: "dangerZone", reasons: ["dangerHeartRate"], level: 2 },
    ]);
  });

  it("puts the floor after an unmatched danger zone", () => {
    expect(getPath({ resources: "2plus", systolicBp: 90, tempC: 39.1, onOxygen: true })).toEqual([
      ...UNMATCHED_STEPS,
      { ruleId: "resources", reasons: ["resourcesMany"], level: 3 },
      { ruleId: "dangerZone", reasons: [], level: null },
      { ruleId: "news2Floor", reasons: ["news2FloorHigh"], level: 2 },
    ]);
  });

  it("contains every reason of any evaluation, in order", () => {
    fc.assert(
      fc.property(caseArbitrary.map(evaluateCase), (evaluation) => {
        expect(getRulePath(evaluation).flatMap((step) => step.reasons)).toEqual(evaluation.reasons);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("getDecidingStep", () => {
  it.each([
    ["lifesaving", { lifesaving: true }],
    ["highRisk", { consciousness: "C" }],
    ["resources", { resources: "2plus" }],
    ["resources", { resources: "2plus", systolicBp: 220 }],
    ["dangerZone", { resources: "2plus", respRate: 25, spo2: 90, heartRate: 120 }],
    ["news2Floor", { resources: "1", systolicBp: 220 }],
  ])("returns %s for %j", (ruleId, overrides) => {
    expect(getDecidingStep(evaluateCase(createCase(overrides))).ruleId).toBe(ruleId);
  });
});

describe("BANNER_RULE_IDS", () => {
  it("has a rule for every banner of any evaluation", () => {
    fc.assert(
      fc.property(caseArbitrary.map(evaluateCase), ({ banners }) => {
        expect(banners.filter((banner) => !(banner in BANNER_RULE_IDS))).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
