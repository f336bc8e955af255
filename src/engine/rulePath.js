import {
  DANGER_ZONE_RULE,
  HIGH_RISK_RULE,
  LIFESAVING_RULE,
  NEWS2_FLOORS,
  RESOURCE_RULES,
} from "./thresholds";

function describeConditionReasons(ruleId, { level, conditions }) {
  return Object.entries(conditions).map(([reason, condition]) => [
    reason,
    { ruleId, level, condition },
  ]);
}

function describeTableReasons(ruleId, table) {
  return Object.values(table).map(({ reason, level }) => [reason, { ruleId, level }]);
}

// Reason code to { ruleId, level, condition? }, in evaluation order.
export const REASONS = Object.fromEntries([
  ...describeConditionReasons("lifesaving", LIFESAVING_RULE),
  ...describeConditionReasons("highRisk", HIGH_RISK_RULE),
  ...describeTableReasons("resources", RESOURCE_RULES),
  ...describeConditionReasons("dangerZone", DANGER_ZONE_RULE),
  ...describeTableReasons("news2Floor", NEWS2_FLOORS),
]);

// The rules that can be steps of a rule path, in evaluation order.
export const PATH_RULE_IDS = [...new Set(Object.values(REASONS).map(({ ruleId }) => ruleId))];

// Banner code to the id of the rule that explains it.
export const BANNER_RULE_IDS = {
  news2High: "news2Floor",
  news2Trigger: "news2Floor",
  criticalSpo2: "criticalSpo2",
  hypotension: "hypotension",
  incompleteVitals: "incompleteVitals",
  paediatricCaveat: "paediatricCaveat",
  lowerAcuityOverride: "lowerAcuityOverride",
};

function getVisitedRuleIds(reasons) {
  const matchedRuleIds = reasons.map((reason) => REASONS[reason].ruleId);
  const visitedRuleIds = ["lifesaving"];
  if (!matchedRuleIds.includes("lifesaving")) {
    visitedRuleIds.push("highRisk");
  }
  if (matchedRuleIds.includes("resources")) {
    visitedRuleIds.push("resources");
  }
  if (reasons.includes(RESOURCE_RULES[DANGER_ZONE_RULE.resources].reason)) {
    visitedRuleIds.push("dangerZone");
  }
  if (matchedRuleIds.includes("news2Floor")) {
    visitedRuleIds.push("news2Floor");
  }
  return visitedRuleIds;
}

/**
 * Rebuilds the steps of an evaluation from its stored reasons, as { ruleId, reasons, level }.
 * A step that did not match has no reasons and a null level.
 */
export function getRulePath(evaluation) {
  return getVisitedRuleIds(evaluation.reasons).map((ruleId) => {
    const reasons = evaluation.reasons.filter((reason) => REASONS[reason].ruleId === ruleId);
    return { ruleId, reasons, level: reasons.length > 0 ? REASONS[reasons[0]].level : null };
  });
}

/** Returns the step of the rule path that set the suggested level. */
export function getDecidingStep(evaluation) {
  return getRulePath(evaluation).find((step) => step.level === evaluation.suggestedLevel);
}
