import { evaluateCase } from "../../../src/engine/evaluateCase";
import { summarizeRound } from "../../../src/engine/practice/summarizeRound";
import { createCase } from "../../fakes/createCase";

// The suggested levels are 2, 4, 5 and 1.
const ROUND = [
  { resources: "2plus", heartRate: 108 },
  { resources: "1" },
  { resources: "0" },
  { lifesaving: true },
].map((overrides) => ({ evaluation: evaluateCase(createCase(overrides)) }));

describe("summarizeRound", () => {
  it("counts matched, less urgent and more urgent answers", () => {
    expect(summarizeRound(ROUND, [3, 5, 4, 1])).toMatchObject({
      matchedCount: 1,
      lessUrgentCount: 2,
      moreUrgentCount: 1,
    });
  });

  it("lists each missed rule once, in evaluation order", () => {
    expect(summarizeRound(ROUND, [3, 5, 4, 1]).missedRuleIds).toEqual(["resources", "dangerZone"]);
  });

  it("lists no missed rule when every answer matches", () => {
    expect(summarizeRound(ROUND, [2, 4, 5, 1]).missedRuleIds).toEqual([]);
  });
});
