import { COMPLAINT_CODES } from "../../src/data/complaints";
import scenarios from "../../src/data/practiceScenarios.json";
import { CHOICE_FIELDS, NUMBER_FIELDS } from "../../src/engine/caseFields";

const VITAL_NAMES = ["respRate", "spo2", "systolicBp", "heartRate", "tempC"];

function expectEveryScenario(isValid) {
  expect(scenarios.filter((scenario) => !isValid(scenario)).map(({ id }) => id)).toEqual([]);
}

describe("practice scenarios", () => {
  it("number at least 30", () => {
    expect(scenarios.length).toBeGreaterThanOrEqual(30);
  });

  it("have unique ids", () => {
    expect(new Set(scenarios.map(({ id }) => id)).size).toBe(scenarios.length);
  });

  it("use listed complaints", () => {
    expectEveryScenario(({ complaint }) => COMPLAINT_CODES.includes(complaint));
  });

  it("set every choice field to a valid choice", () => {
    expectEveryScenario(({ choices }) =>
      Object.entries(CHOICE_FIELDS).every(([fieldName, values]) =>
        values.includes(choices[fieldName]),
      ),
    );
  });

  it("have a range for the age and every vital", () => {
    expectEveryScenario(({ ranges }) =>
      ["ageYears", ...VITAL_NAMES].every((fieldName) => fieldName in ranges),
    );
  });

  it("have ascending ranges within the form's limits", () => {
    expectEveryScenario(({ ranges }) =>
      Object.entries(ranges).every(
        ([fieldName, [min, max]]) =>
          NUMBER_FIELDS[fieldName].min <= min && min <= max && max <= NUMBER_FIELDS[fieldName].max,
      ),
    );
  });

  it("make only a vital optional", () => {
    expectEveryScenario(({ optionalVital }) => [undefined, ...VITAL_NAMES].includes(optionalVital));
  });
});
