import { summarizeAgreement } from "../../src/engine/agreement";

// Moon et al., PLOS ONE 2019, which reports a weighted kappa of 0.83.
const PUBLISHED_COUNTS = [
  [15, 11, 0, 0, 0],
  [3, 183, 27, 6, 1],
  [0, 16, 400, 63, 8],
  [0, 4, 20, 420, 15],
  [0, 0, 0, 12, 63],
];

/** Builds the 5x5 table from [suggestedLevel, finalLevel, count] cells. */
function createCounts(...cells) {
  const countsByLevel = Array.from({ length: 5 }, () => Array(5).fill(0));
  for (const [suggestedLevel, finalLevel, count] of cells) {
    countsByLevel[suggestedLevel - 1][finalLevel - 1] = count;
  }
  return countsByLevel;
}

describe("summarizeAgreement", () => {
  it("reproduces the published weighted kappa", () => {
    expect(summarizeAgreement(PUBLISHED_COUNTS).kappa).toBeCloseTo(0.8296, 4);
  });

  it("counts confirmations and overrides to higher and lower acuity", () => {
    expect(summarizeAgreement(PUBLISHED_COUNTS)).toMatchObject({
      decidedCount: 1267,
      confirmedCount: 1081,
      higherCount: 55,
      lowerCount: 131,
    });
  });

  it("returns zero counts and no kappa for an empty table", () => {
    expect(summarizeAgreement(createCounts())).toEqual({
      decidedCount: 0,
      confirmedCount: 0,
      higherCount: 0,
      lowerCount: 0,
      kappa: null,
      kappaUnavailableReason: "tooFewDecisions",
    });
  });

  it("has no kappa at 9 decisions", () => {
    expect(summarizeAgreement(createCounts([2, 2, 5], [3, 3, 4]))).toMatchObject({
      kappa: null,
      kappaUnavailableReason: "tooFewDecisions",
    });
  });

  it("has kappa 1 at 10 confirmations of two levels", () => {
    expect(summarizeAgreement(createCounts([2, 2, 5], [3, 3, 5]))).toMatchObject({
      kappa: 1,
      kappaUnavailableReason: null,
    });
  });

  it("reports kappa as undefined when every decision confirms one level", () => {
    expect(summarizeAgreement(createCounts([3, 3, 12]))).toMatchObject({
      kappa: null,
      kappaUnavailableReason: "undefined",
    });
  });

  it("has kappa 0 when only one level was suggested", () => {
    expect(summarizeAgreement(createCounts([3, 3, 9], [3, 2, 3])).kappa).toBe(0);
  });

  it("has kappa -1 when two levels are always exchanged", () => {
    expect(summarizeAgreement(createCounts([1, 5, 5], [5, 1, 5])).kappa).toBe(-1);
  });
});
