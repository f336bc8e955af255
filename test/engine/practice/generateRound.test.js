import scenarios from "../../../src/data/practiceScenarios.json";
import { evaluateCase } from "../../../src/engine/evaluateCase";
import { getReassessmentPrompts } from "../../../src/engine/getReassessmentPrompts";
import { generateRound } from "../../../src/engine/practice/generateRound";
import { getRoundRuleIds } from "../../../src/engine/practice/roundCode";
import { getDecidingStep } from "../../../src/engine/rulePath";

const MIXED_CODES = Array.from({ length: 200 }, (_, index) => String(index * 49).padStart(4, "0"));
// Five seeds for each of the 31 combinations of rules.
const FOCUSED_CODES = MIXED_CODES.slice(0, 155).map(
  (seed, index) => seed + String((index % 31) + 1).padStart(2, "0"),
);

const ROUNDS_BY_CODE = new Map(
  [...MIXED_CODES, ...FOCUSED_CODES].map((roundCode) => [
    roundCode,
    generateRound({ scenarios, roundCode }),
  ]),
);

function getRound(roundCode) {
  return ROUNDS_BY_CODE.get(roundCode);
}

function getLevels(round) {
  return round.map(({ evaluation }) => evaluation.suggestedLevel);
}

function getRuleIds(round) {
  return round.map(({ evaluation }) => getDecidingStep(evaluation).ruleId);
}

function expectEveryRound(roundCodes, isValid) {
  expect(roundCodes.filter((roundCode) => !isValid(getRound(roundCode), roundCode))).toEqual([]);
}

describe.each([
  ["mixed", MIXED_CODES],
  ["focused", FOCUSED_CODES],
])("a %s round", (_, roundCodes) => {
  it("has ten different scenarios", () => {
    expectEveryRound(
      roundCodes,
      (round) => round.length === 10 && new Set(round.map((entry) => entry.scenarioId)).size === 10,
    );
  });

  it("is the same for the same code", () => {
    expect(generateRound({ scenarios, roundCode: roundCodes[1] })).toEqual(getRound(roundCodes[1]));
  });

  it("differs between codes", () => {
    const serializedRounds = roundCodes.map((roundCode) => JSON.stringify(getRound(roundCode)));

    expect(new Set(serializedRounds).size).toBe(roundCodes.length);
  });

  it("takes every answer from the engine", () => {
    for (const { triageCase, evaluation } of roundCodes.flatMap(getRound)) {
      expect(evaluation).toEqual(evaluateCase(triageCase));
    }
  });

  it("triggers no reassessment prompt", () => {
    const prompts = roundCodes
      .flatMap(getRound)
      .flatMap(({ triageCase, evaluation }) =>
        getReassessmentPrompts(triageCase, evaluation.suggestedLevel),
      );

    expect(prompts).toEqual([]);
  });
});

describe("a mixed round", () => {
  it("covers all five levels", () => {
    expectEveryRound(MIXED_CODES, (round) => new Set(getLevels(round)).size === 5);
  });

  it.each(["dangerZone", "news2Floor"])("has a case that %s decides", (ruleId) => {
    expectEveryRound(MIXED_CODES, (round) => getRuleIds(round).includes(ruleId));
  });

  it.each(["paediatricCaveat", "incompleteVitals"])("has a case with the %s banner", (banner) => {
    expectEveryRound(MIXED_CODES, (round) =>
      round.some(({ evaluation }) => evaluation.banners.includes(banner)),
    );
  });

  it("can start at any level", () => {
    const firstLevels = MIXED_CODES.map((roundCode) => getLevels(getRound(roundCode))[0]);

    expect(new Set(firstLevels)).toEqual(new Set([1, 2, 3, 4, 5]));
  });

  it("can contain any scenario", () => {
    const scenarioIds = MIXED_CODES.flatMap(getRound).map((entry) => entry.scenarioId);

    expect(new Set(scenarioIds)).toEqual(new Set(scenarios.map((scenario) => scenario.id)));
  });
});

describe("a focused round", () => {
  it("has at least seven cases that its rules decide", () => {
    expectEveryRound(
      FOCUSED_CODES,
      (round, roundCode) =>
        getRuleIds(round).filter((ruleId) => getRoundRuleIds(roundCode).includes(ruleId)).length >=
        7,
    );
  });

  it("covers each of its rules", () => {
    expectEveryRound(FOCUSED_CODES, (round, roundCode) =>
      getRoundRuleIds(roundCode).every((ruleId) => getRuleIds(round).includes(ruleId)),
    );
  });

  it("has at most seven cases of one level", () => {
    expectEveryRound(FOCUSED_CODES, (round) =>
      getLevels(round).every(
        (level, _, levels) => levels.filter((otherLevel) => otherLevel === level).length <= 7,
      ),
    );
  });
});

describe("generateRound", () => {
  it("throws if no scenario meets a requirement", () => {
    const stableScenarios = scenarios.filter((scenario) => !scenario.choices.lifesaving);

    expect(() => generateRound({ scenarios: stableScenarios, roundCode: "4821" })).toThrow(
      "No unused scenario",
    );
  });
});
