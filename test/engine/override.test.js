import { getRecordBanners, isLowerAcuityOverride, parseOverride } from "../../src/engine/override";
import {
  createConfirmedRecord,
  createDraftRecord,
  createOverriddenRecord,
} from "../fakes/createRecord";

function parseWith(overrides) {
  return parseOverride({
    suggestedLevel: 2,
    finalLevel: 4,
    reasonText: "Settled after rest",
    ...overrides,
  });
}

describe("parseOverride", () => {
  it("returns the trimmed reason of a valid override", () => {
    expect(parseWith({ reasonText: "  Settled after rest " })).toEqual({
      overrideReason: "Settled after rest",
      levelError: null,
      reasonError: null,
    });
  });

  it("requires a level", () => {
    expect(parseWith({ finalLevel: null }).levelError.code).toBe("levelRequired");
  });

  it("rejects the suggested level at once", () => {
    expect(parseWith({ finalLevel: 2 }).levelError).toEqual({
      code: "sameLevel",
      isImmediate: true,
    });
  });

  it("rejects a five-character reason", () => {
    expect(parseWith({ reasonText: "short" })).toMatchObject({
      overrideReason: null,
      reasonError: { code: "tooShort" },
    });
  });
});

describe("isLowerAcuityOverride", () => {
  it.each([
    [null, false],
    [2, false],
    [3, false],
    [4, true],
  ])("for final level %s and suggested level 3 is %s", (finalLevel, expectedResult) => {
    expect(isLowerAcuityOverride(finalLevel, 3)).toBe(expectedResult);
  });
});

describe("getRecordBanners", () => {
  // Level 3, with the news2Trigger and hypotension banners.
  const CASE_VALUES = { systolicBp: 85 };

  it.each([
    ["a draft", createDraftRecord(CASE_VALUES)],
    ["a confirmed case", createConfirmedRecord(CASE_VALUES)],
    ["an override to higher acuity", createOverriddenRecord(CASE_VALUES, { finalLevel: 2 })],
  ])("returns the stored banners of %s", (description, record) => {
    expect(getRecordBanners(record)).toEqual(["news2Trigger", "hypotension"]);
  });

  it("puts the derived banner first and leaves the evaluation unchanged", () => {
    const record = createOverriddenRecord(CASE_VALUES, { finalLevel: 4 });

    expect(getRecordBanners(record)).toEqual([
      "lowerAcuityOverride",
      "news2Trigger",
      "hypotension",
    ]);
    expect(record.evaluation.banners).toEqual(["news2Trigger", "hypotension"]);
  });
});
