import { ASSESSMENT_FIELD_NAMES, CHOICE_FIELDS, NUMBER_FIELDS } from "./caseFields";
import { isRecorded } from "./conditions";
import { evaluateCase } from "./evaluateCase";
import { DANGER_ZONE_RULE, HIGH_RISK_RULE, LIFESAVING_RULE, NEWS2_PARAMETERS } from "./thresholds";

// Every { fieldName, limit } that the suggested level depends on.
const LEVEL_LIMITS = [
  ...Object.values(NEWS2_PARAMETERS).flatMap(({ fieldName, ranges = [] }) =>
    ranges.map((range) => ({ fieldName, limit: range.max })),
  ),
  ...[LIFESAVING_RULE, HIGH_RISK_RULE, DANGER_ZONE_RULE].flatMap((rule) =>
    Object.values(rule.conditions),
  ),
];

function listBoundaryValues(fieldName) {
  const { min, max, decimals } = NUMBER_FIELDS[fieldName];
  // Integer steps avoid floating-point error in the decimal values.
  const scale = 10 ** decimals;
  const values = LEVEL_LIMITS.filter((entry) => entry.fieldName === fieldName)
    .flatMap(({ limit }) => [-1, 0, 1].map((step) => (Math.round(limit * scale) + step) / scale))
    .filter((value) => value >= min && value <= max);
  return [...new Set(values)].sort((left, right) => left - right);
}

// Number field name to its valid values at or adjacent to a limit, ascending.
// The nearest value that changes the level is always one of them.
export const BOUNDARY_VALUES = Object.fromEntries(
  Object.keys(NUMBER_FIELDS).map((fieldName) => [fieldName, listBoundaryValues(fieldName)]),
);

/** Returns lists of values to try in order; each list yields at most one change. */
function getCandidateLists(fieldName, currentValue) {
  if (fieldName in CHOICE_FIELDS) {
    return CHOICE_FIELDS[fieldName]
      .filter((value) => value !== currentValue)
      .map((value) => [value]);
  }
  if (!isRecorded(currentValue)) {
    return [];
  }
  return [
    BOUNDARY_VALUES[fieldName].filter((value) => value < currentValue).reverse(),
    BOUNDARY_VALUES[fieldName].filter((value) => value > currentValue),
  ];
}

function findFirstChange(triageCase, currentLevel, fieldName, candidateValues) {
  for (const fieldValue of candidateValues) {
    const { suggestedLevel } = evaluateCase({ ...triageCase, [fieldName]: fieldValue });
    if (suggestedLevel !== currentLevel) {
      return { fieldName, fieldValue, suggestedLevel };
    }
  }
  return null;
}

/**
 * Returns the single-field changes that alter the level, as { fieldName, fieldValue,
 * suggestedLevel } in form order: the nearest lower and higher value of each recorded number, and
 * each other choice.
 */
export function findLevelChanges(triageCase) {
  const currentLevel = evaluateCase(triageCase).suggestedLevel;
  return ASSESSMENT_FIELD_NAMES.flatMap((fieldName) =>
    getCandidateLists(fieldName, triageCase[fieldName]).map((candidateValues) =>
      findFirstChange(triageCase, currentLevel, fieldName, candidateValues),
    ),
  ).filter((change) => change !== null);
}
