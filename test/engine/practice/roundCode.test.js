import {
  createRoundCode,
  getRoundRuleIds,
  parseRoundCode,
  PRACTICE_RULE_IDS,
} from "../../../src/engine/practice/roundCode";
import { REASONS } from "../../../src/engine/rulePath";

const UUID = "3f2b8c1e-7a54-4d09-9b6e-52c0d1a8e7f3";

describe("createRoundCode", () => {
  it("returns four digits for a mixed round", () => {
    expect(createRoundCode(UUID)).toMatch(/^\d{4}$/);
  });

  it("appends two digits for a focused round", () => {
    expect(createRoundCode(UUID, ["highRisk"])).toBe(`${createRoundCode(UUID)}02`);
  });

  it("spreads similar ids over different codes", () => {
    const codes = Array.from({ length: 100 }, (_, index) => createRoundCode(`id-${index}`));

    expect(new Set(codes).size).toBeGreaterThan(95);
  });
});

describe("getRoundRuleIds", () => {
  it("returns no rule ids for a mixed round", () => {
    expect(getRoundRuleIds("4821")).toEqual([]);
  });

  it("returns the encoded rule ids in evaluation order", () => {
    const roundCode = createRoundCode(UUID, ["news2Floor", "lifesaving", "dangerZone"]);

    expect(getRoundRuleIds(roundCode)).toEqual(["lifesaving", "dangerZone", "news2Floor"]);
  });

  it("can encode every rule that decides a level", () => {
    const ruleIds = Object.values(REASONS).map((reason) => reason.ruleId);

    expect(PRACTICE_RULE_IDS).toEqual([...new Set(ruleIds)]);
  });
});

describe("parseRoundCode", () => {
  it.each([
    ["4821", "4821"],
    ["0007", "0007"],
    [" 48 21 ", "4821"],
    ["٤٨٢١", "4821"],
    ["۴۸۲۱ ۰۱", "482101"],
    ["482131", "482131"],
  ])("parses %j as %s", (inputText, value) => {
    expect(parseRoundCode(inputText)).toEqual({ value, error: null });
  });

  it.each([
    [" ", "required", false],
    ["48a1", "invalidCharacter", true],
    ["48.1", "invalidCharacter", true],
    ["482", "wrongLength", false],
    ["48210", "wrongLength", false],
    ["4821011", "wrongLength", true],
    ["482100", "unknownFocus", true],
    ["482132", "unknownFocus", true],
    ["482133", "unknownFocus", true],
  ])("rejects %j with %s", (inputText, code, isImmediate) => {
    expect(parseRoundCode(inputText)).toEqual({ value: null, error: { code, isImmediate } });
  });
});
