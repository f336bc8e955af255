import { isAdult } from "../conditions";
import { evaluateCase } from "../evaluateCase";
import { getReassessmentPrompts } from "../getReassessmentPrompts";
import { getBlankVitalNames } from "../news2";
import { getDecidingStep } from "../rulePath";
import { generateCase } from "./generateCase";
import { createRandom, pickItem, shuffleItems } from "./random";
import { getRoundRuleIds } from "./roundCode";

export const ROUND_LENGTH = 10;
const FOCUSED_CASE_COUNT = 7;
// Bounds the search if `scenarios` cannot meet a requirement.
const MAX_ATTEMPT_COUNT = 5000;

// A requirement is a predicate on a round entry.
function requireRule(ruleId) {
  return ({ evaluation }) => getDecidingStep(evaluation).ruleId === ruleId;
}

function requireLevel(level) {
  return ({ evaluation }) => evaluation.suggestedLevel === level;
}

function requireAdjacentLevel(level) {
  return ({ evaluation }) => Math.abs(evaluation.suggestedLevel - level) === 1;
}

// One requirement per case. The first three give levels 1 and 2; the last accepts any case.
const MIXED_REQUIREMENTS = [
  requireRule("lifesaving"),
  requireRule("highRisk"),
  requireRule("dangerZone"),
  requireRule("news2Floor"),
  requireLevel(3),
  requireLevel(4),
  requireLevel(5),
  ({ triageCase }) => !isAdult(triageCase.ageYears),
  ({ triageCase }) => getBlankVitalNames(triageCase).length > 0,
  () => true,
];

function hasPrompt({ triageCase, evaluation }) {
  return getReassessmentPrompts(triageCase, evaluation.suggestedLevel).length > 0;
}

/** Returns a function that draws an entry by rejection sampling, using each scenario once. */
function createSampler(random, scenarios) {
  let unusedScenarios = scenarios;
  return (meetsRequirement) => {
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT && unusedScenarios.length > 0; attempt += 1) {
      const scenario = pickItem(random, unusedScenarios);
      const triageCase = generateCase(random, scenario);
      const entry = { scenarioId: scenario.id, triageCase, evaluation: evaluateCase(triageCase) };
      if (meetsRequirement(entry) && !hasPrompt(entry)) {
        unusedScenarios = unusedScenarios.filter((candidate) => candidate !== scenario);
        return entry;
      }
    }
    throw new Error("No unused scenario in `scenarios` meets the round's requirement.");
  };
}

function drawFocusedEntries(drawEntry, ruleIds) {
  const focusedEntries = Array.from({ length: FOCUSED_CASE_COUNT }, (_, index) =>
    drawEntry(requireRule(ruleIds[index % ruleIds.length])),
  );
  // Each remaining case is one level from a focused case, so no level answers the whole round.
  const contrastEntries = focusedEntries
    .slice(0, ROUND_LENGTH - FOCUSED_CASE_COUNT)
    .map(({ evaluation }) => drawEntry(requireAdjacentLevel(evaluation.suggestedLevel)));
  return [...focusedEntries, ...contrastEntries];
}

/**
 * Returns ROUND_LENGTH shuffled { scenarioId, triageCase, evaluation } entries. The same
 * `scenarios` and `roundCode` always give the same round.
 */
export function generateRound({ scenarios, roundCode }) {
  const random = createRandom(roundCode);
  const drawEntry = createSampler(random, scenarios);
  const ruleIds = getRoundRuleIds(roundCode);
  const entries =
    ruleIds.length > 0
      ? drawFocusedEntries(drawEntry, shuffleItems(random, ruleIds))
      : MIXED_REQUIREMENTS.map((requirement) => drawEntry(requirement));
  return shuffleItems(random, entries);
}
