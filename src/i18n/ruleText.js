import { TEXT_FIELDS } from "../engine/caseFields";
import { formatFieldNumber } from "../engine/caseForm";
import { REASONS } from "../engine/rulePath";
import {
  ADULT_MIN_AGE,
  HIGH_RISK_RULE,
  HYPOTENSION_LIMIT_MIN_AGE,
  NEWS2_BAND_LIMITS,
  NEWS2_FLOORS,
  VITAL_BANNER_CONDITIONS,
} from "../engine/thresholds";
import { formatInlineNumber, formatList } from "./caseText";

// The thresholds that the prose of the Rules screen can name.
export const RULE_VALUES = {
  ...NEWS2_BAND_LIMITS,
  adultAge: ADULT_MIN_AGE,
  mediumMaxTotal: NEWS2_BAND_LIMITS.highMinTotal - 1,
  lowMaxTotal: NEWS2_BAND_LIMITS.mediumMinTotal - 1,
  severePain: HIGH_RISK_RULE.conditions.severePain.limit,
  criticalSpo2: VITAL_BANNER_CONDITIONS.criticalSpo2.limit,
  hypotension: VITAL_BANNER_CONDITIONS.hypotension.limit,
  hypotensionAge: HYPOTENSION_LIMIT_MIN_AGE,
  reasonMinLength: TEXT_FIELDS.overrideReason.minLength,
};

// Rule id to the keys, under `difference`, of its differences from published ESI.
export const RULE_DIFFERENCES = {
  highRisk: ["severePain", "notAlert"],
  dangerZone: ["dangerZone", "vitalSigns"],
  news2Floor: ["news2Floor"],
};

/** Formats a range of getNews2Ranges, such as "≤8", "9–11" or "≥25". */
export function formatRange(fieldName, { min, max }) {
  if (min === -Infinity) {
    return `≤${formatFieldNumber(fieldName, max)}`;
  }
  if (max === Infinity) {
    return `≥${formatFieldNumber(fieldName, min)}`;
  }
  return `${formatFieldNumber(fieldName, min)}–${formatFieldNumber(fieldName, max)}`;
}

export function formatAgeRange({ minAge, maxAge }) {
  return minAge === maxAge ? String(minAge) : formatRange("ageYears", { min: minAge, max: maxAge });
}

/** Formats a condition without a case's value, such as "Heart rate above 100". */
export function formatCondition(t, { fieldName, operator, limit, minAge, maxAge }) {
  const condition = t(`condition.${operator}`, {
    field: t(`field.${fieldName}.label`),
    limit: operator === "oneOf" ? formatList(t, limit) : formatInlineNumber(t, fieldName, limit),
  });
  if (minAge !== undefined) {
    return t("condition.fromAge", { condition, age: minAge });
  }
  return maxAge === undefined ? condition : t("condition.underAge", { condition, age: maxAge + 1 });
}

/** Returns the { text, level } rows of a rule; a rule that sets no level has none. */
export function formatRuleOutcomes(t, ruleId) {
  if (ruleId === "news2Floor") {
    return Object.entries(NEWS2_FLOORS).map(([band, { level }]) => ({
      text: t(`rules.news2.band.${band}`, RULE_VALUES),
      level,
    }));
  }
  return Object.entries(REASONS)
    .filter(([, reason]) => reason.ruleId === ruleId)
    .map(([code, { condition, level }]) => ({
      text:
        condition && condition.operator !== "equals"
          ? formatCondition(t, condition)
          : t(`reason.${code}`),
      level,
    }));
}
