import { BANNER_RULE_IDS } from "../../engine/rulePath";
import { RuleCard } from "./RuleCard";

const SAFETY_RULE_IDS = [...new Set(Object.values(BANNER_RULE_IDS)), "reassessment"];

export function SafetySection() {
  return SAFETY_RULE_IDS.map((ruleId) => <RuleCard key={ruleId} ruleId={ruleId} />);
}
