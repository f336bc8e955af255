import { generateCase } from "../../../src/engine/practice/generateCase";
import { createRandom } from "../../../src/engine/practice/random";

const SCENARIO = {
  id: "example",
  complaint: "fever",
  optionalVital: "spo2",
  choices: { consciousness: "A", highRisk: true, resources: "1" },
  ranges: { ageYears: [20, 22], spo2: [96, 99], heartRate: [60, 105], tempC: [37.9, 38.3] },
};

function generateValues(fieldName) {
  const random = createRandom("seed");
  return Array.from({ length: 500 }, () => generateCase(random, SCENARIO)[fieldName]);
}

describe("generateCase", () => {
  it("copies the scenario's complaint and choices", () => {
    expect(generateCase(createRandom("seed"), SCENARIO)).toMatchObject({
      complaint: "fever",
      consciousness: "A",
      highRisk: true,
      resources: "1",
    });
  });

  it("covers an integer range, including both bounds", () => {
    expect(new Set(generateValues("ageYears"))).toEqual(new Set([20, 21, 22]));
  });

  it("generates temperatures with exactly one decimal", () => {
    expect(new Set(generateValues("tempC"))).toEqual(new Set([37.9, 38, 38.1, 38.2, 38.3]));
  });

  it("sometimes leaves the optional vital blank", () => {
    expect(new Set(generateValues("spo2"))).toEqual(new Set([null, 96, 97, 98, 99]));
  });

  it("leaves a field without a range blank", () => {
    expect(new Set(generateValues("pain"))).toEqual(new Set([null]));
  });

  it("often picks a value next to a threshold", () => {
    const boundaryValues = [89, 90, 91, 99, 100, 101];
    const values = generateValues("heartRate").filter((value) => boundaryValues.includes(value));

    // A uniform draw would give about 65 of 500.
    expect(values.length).toBeGreaterThan(150);
  });
});
