import { compareAcuity } from "../compareAcuity";
import { getDecidingStep } from "../rulePath";
import { PRACTICE_RULE_IDS } from "./roundCode";

/**
 * Compares `answers[index]`, a level, with the suggested level of `round[index]`. `missedRuleIds`
 * lists the deciding rules of the answers that differ, in evaluation order.
 */
export function summarizeRound(round, answers) {
  const results = answers.map((level, index) => {
    const { evaluation } = round[index];
    return {
      acuity: compareAcuity(level, evaluation.suggestedLevel),
      ruleId: getDecidingStep(evaluation).ruleId,
    };
  });
  const countByAcuity = (acuity) => results.filter((result) => result.acuity === acuity).length;
  return {
    matchedCount: countByAcuity("same"),
    lessUrgentCount: countByAcuity("lower"),
    moreUrgentCount: countByAcuity("higher"),
    missedRuleIds: PRACTICE_RULE_IDS.filter((ruleId) =>
      results.some((result) => result.ruleId === ruleId && result.acuity !== "same"),
    ),
  };
}
