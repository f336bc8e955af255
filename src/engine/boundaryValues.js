import { NUMBER_FIELDS } from "./caseFields";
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
