import { compareAcuity, parseOverride } from "../../src/engine/override";

function parseWith(overrides) {
  return parseOverride({
    suggestedLevel: 2,
    finalLevel: 4,
    reasonText: "Settled after rest",
    ...overrides,
  });
}

describe("compareAcuity", () => {
  it.each([
    [2, "higher"],
    [3, "same"],
    [4, "lower"],
  ])("rates level %i as %s relative to level 3", (level, acuity) => {
    expect(compareAcuity(level, 3)).toBe(acuity);
  });
});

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
