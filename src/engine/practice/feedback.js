import { NEWS2_PARAMETERS } from "../thresholds";
import { getDecidingStep, REASONS } from "../rulePath";

/** Returns the names of the fields whose values set the suggested level. */
export function getDecidingFieldNames(evaluation) {
  const { ruleId, reasons } = getDecidingStep(evaluation);
  if (ruleId === "resources") {
    return ["resources"];
  }
  if (ruleId === "news2Floor") {
    return Object.entries(NEWS2_PARAMETERS)
      .filter(([partName]) => evaluation.news2Parts[partName] > 0)
      .map(([, parameter]) => parameter.fieldName);
  }
  return reasons.map((reason) => REASONS[reason].condition.fieldName);
}

/**
 * Returns "severePain", "dangerZone" or "news2Floor" if that rule alone set the level, because
 * published ESI would not raise it automatically. Returns null otherwise.
 */
export function getEsiDifference(evaluation) {
  const { ruleId, reasons } = getDecidingStep(evaluation);
  if (ruleId === "dangerZone" || ruleId === "news2Floor") {
    return ruleId;
  }
  return reasons.every((reason) => reason === "severePain") ? "severePain" : null;
}
