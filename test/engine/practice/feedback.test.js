import { evaluateCase } from "../../../src/engine/evaluateCase";
import { getDecidingFieldNames, getEsiDifference } from "../../../src/engine/practice/feedback";
import { createCase } from "../../fakes/createCase";

describe("getDecidingFieldNames", () => {
  it.each([
    [{ lifesaving: true, pain: 9 }, ["lifesaving"]],
    [{ consciousness: "C", pain: 7 }, ["consciousness", "pain"]],
    [{ resources: "1", heartRate: 105 }, ["resources"]],
    [{ resources: "2plus", heartRate: 101, spo2: 91, tempC: 39 }, ["heartRate", "spo2"]],
    [{ spo2: 93, onOxygen: true, heartRate: 95, tempC: null }, ["spo2", "onOxygen", "heartRate"]],
  ])("for %j returns %j", (overrides, fieldNames) => {
    expect(getDecidingFieldNames(evaluateCase(createCase(overrides)))).toEqual(fieldNames);
  });
});

describe("getEsiDifference", () => {
  it.each([
    [{ pain: 7 }, "severePain"],
    [{ resources: "2plus", heartRate: 101 }, "dangerZone"],
    [{ systolicBp: 220 }, "news2Floor"],
    [{ pain: 7, highRisk: true }, null],
    [{ pain: 7, lifesaving: true }, null],
    [{ resources: "2plus" }, null],
  ])("for %j returns %s", (overrides, difference) => {
    expect(getEsiDifference(evaluateCase(createCase(overrides)))).toBe(difference);
  });
});
