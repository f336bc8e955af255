import * as fc from "fast-check";

import { evaluateCase } from "../../src/engine/evaluateCase";
import { caseArbitrary, PROPERTY_OPTIONS } from "./arbitraries";

const NORMAL_VITALS = { respRate: 16, spo2: 98, systolicBp: 120, heartRate: 72, tempC: 36.8 };

function getLevel(triageCase, overrides) {
  return evaluateCase({ ...triageCase, ...overrides }).suggestedLevel;
}

/** An independent statement of the ESI path, without the NEWS2 floor. */
function getEsiLevel(triageCase) {
  const { ageYears, heartRate, respRate, spo2, pain, resources } = triageCase;
  if (triageCase.lifesaving) {
    return 1;
  }
  if (triageCase.highRisk || triageCase.consciousness !== "A" || pain >= 7) {
    return 2;
  }
  const isInDangerZone = heartRate > 100 || respRate > 20 || (spo2 !== null && spo2 < 92);
  if (resources === "2plus") {
    return ageYears >= 16 && isInDangerZone ? 2 : 3;
  }
  return resources === "1" ? 4 : 5;
}

function expectProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), PROPERTY_OPTIONS);
}

describe("for any valid case", () => {
  it("the same input gives the same output", () => {
    expectProperty(caseArbitrary, caseArbitrary, (triageCase, otherCase) => {
      const firstEvaluation = JSON.stringify(evaluateCase(triageCase));
      evaluateCase(otherCase);

      expect(JSON.stringify(evaluateCase(triageCase))).toBe(firstEvaluation);
    });
  });

  it.each(Object.entries(NORMAL_VITALS))(
    "a blank %s is never less urgent than a normal one",
    (fieldName, normalValue) => {
      expectProperty(caseArbitrary, (triageCase) => {
        expect(getLevel(triageCase, { [fieldName]: null })).toBeLessThanOrEqual(
          getLevel(triageCase, { [fieldName]: normalValue }),
        );
      });
    },
  );

  it.each([
    ["lifesaving", false, true],
    ["highRisk", false, true],
    ["resources", "0", "1"],
    ["resources", "1", "2plus"],
  ])("changing %s from %s to %s never lowers urgency", (fieldName, oldValue, newValue) => {
    expectProperty(caseArbitrary, (triageCase) => {
      expect(getLevel(triageCase, { [fieldName]: newValue })).toBeLessThanOrEqual(
        getLevel(triageCase, { [fieldName]: oldValue }),
      );
    });
  });

  it("the NEWS2 floor never lowers urgency", () => {
    expectProperty(caseArbitrary, (triageCase) => {
      expect(getLevel(triageCase)).toBeLessThanOrEqual(getEsiLevel(triageCase));
    });
  });

  it("a child never gets a NEWS2 score", () => {
    expectProperty(caseArbitrary, fc.integer({ min: 0, max: 15 }), (triageCase, ageYears) => {
      const { news2Total, news2Parts, news2Band } = evaluateCase({ ...triageCase, ageYears });

      expect(new Set([news2Total, ...Object.values(news2Parts)])).toEqual(new Set([null]));
      expect(news2Band).toBe("notApplicable");
    });
  });
});
