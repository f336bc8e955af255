import { matchesCondition } from "./conditions";
import { PROMPT_RULES } from "./promptThresholds";

function getFindings(triageCase, conditions) {
  return conditions
    .filter((condition) => matchesCondition(triageCase, condition))
    .map(({ fieldName, operator, limit }) => ({
      fieldName,
      value: triageCase[fieldName],
      operator,
      limit,
    }));
}

/**
 * Returns the questions that published ESI would ask the assessor, as { code, findings } entries.
 * Each finding is { fieldName, value, operator, limit }. Prompts never change the level.
 */
export function getReassessmentPrompts(triageCase, suggestedLevel) {
  return Object.entries(PROMPT_RULES)
    .filter(([, rule]) => suggestedLevel >= rule.minLevel)
    .map(([code, rule]) => ({ code, findings: getFindings(triageCase, rule.conditions) }))
    .filter((prompt) => prompt.findings.length > 0);
}
