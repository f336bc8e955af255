import * as fc from "fast-check";

import { ASSESSMENT_FIELD_NAMES, CHOICE_FIELDS, NUMBER_FIELDS } from "../../src/engine/caseFields";
import { evaluateCase } from "../../src/engine/evaluateCase";
import { findLevelChanges } from "../../src/engine/findLevelChanges";
import { createCase } from "../fakes/createCase";
import { caseArbitrary, PROPERTY_OPTIONS } from "./arbitraries";

function listValidValues(fieldName) {
  const { min, max, decimals } = NUMBER_FIELDS[fieldName];
  const step = 10 ** -decimals;
  return Array.from({ length: Math.round((max - min) / step) + 1 }, (_, index) =>
    Number((min + index * step).toFixed(decimals)),
  );
}

function findChangesByBruteForce(triageCase) {
  const currentLevel = evaluateCase(triageCase).suggestedLevel;
  return ASSESSMENT_FIELD_NAMES.flatMap((fieldName) => {
    const currentValue = triageCase[fieldName];
    if (currentValue === null) {
      return [];
    }
    const changes = (CHOICE_FIELDS[fieldName] ?? listValidValues(fieldName))
      .map((fieldValue) => ({
        fieldName,
        fieldValue,
        suggestedLevel: evaluateCase({ ...triageCase, [fieldName]: fieldValue }).suggestedLevel,
      }))
      .filter((change) => change.suggestedLevel !== currentLevel);
    if (fieldName in CHOICE_FIELDS) {
      return changes;
    }
    return [
      changes.findLast((change) => change.fieldValue < currentValue),
      changes.find((change) => change.fieldValue > currentValue),
    ].filter(Boolean);
  });
}

function listChanges(overrides) {
  return findLevelChanges(createCase(overrides)).map((change) => [
    change.fieldName,
    change.fieldValue,
    change.suggestedLevel,
  ]);
}

describe("findLevelChanges", () => {
  it("equals a brute-force search over every valid value", () => {
    fc.assert(
      fc.property(caseArbitrary, (triageCase) => {
        expect(findLevelChanges(triageCase)).toEqual(findChangesByBruteForce(triageCase));
      }),
      { ...PROPERTY_OPTIONS, numRuns: 300 },
    );
  });

  it("lists changes in form order, the lower value before the higher", () => {
    expect(listChanges({ resources: "1" })).toEqual([
      ["respRate", 8, 3],
      ["respRate", 25, 3],
      ["spo2", 91, 3],
      ["systolicBp", 90, 3],
      ["systolicBp", 220, 3],
      ["heartRate", 40, 3],
      ["heartRate", 131, 3],
      ["tempC", 35, 3],
      ["consciousness", "C", 2],
      ["consciousness", "V", 2],
      ["consciousness", "P", 2],
      ["consciousness", "U", 2],
      ["pain", 7, 2],
      ["lifesaving", true, 1],
      ["highRisk", true, 2],
      ["resources", "0", 5],
      ["resources", "2plus", 3],
    ]);
  });

  it("finds the value that enters the danger zone", () => {
    expect(listChanges({ resources: "2plus" })).toContainEqual(["heartRate", 101, 2]);
  });

  it("finds the value that leaves the danger zone", () => {
    expect(listChanges({ resources: "2plus", heartRate: 108 })).toContainEqual([
      "heartRate",
      100,
      3,
    ]);
  });

  it("returns temperatures with exactly one decimal", () => {
    expect(listChanges({ onOxygen: true, spo2: 93 })).toContainEqual(["tempC", 38.1, 3]);
  });

  it("skips a blank vital", () => {
    expect(listChanges({ spo2: null }).map(([fieldName]) => fieldName)).not.toContain("spo2");
  });

  it("finds no vital sign that changes a child's level", () => {
    const fieldNames = listChanges({ ageYears: 8 }).map(([fieldName]) => fieldName);

    expect(new Set(fieldNames)).toEqual(
      new Set(["consciousness", "pain", "lifesaving", "highRisk", "resources"]),
    );
  });

  it("finds only the lifesaving flag at level 1", () => {
    expect(listChanges({ lifesaving: true })).toEqual([["lifesaving", false, 5]]);
  });
});
