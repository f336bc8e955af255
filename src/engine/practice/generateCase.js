import { NUMBER_FIELDS } from "../caseFields";
import { BLANK_CASE_VALUES } from "../caseForm";
import { BOUNDARY_VALUES } from "../boundaryValues";
import { pickInteger, pickItem } from "./random";

const BOUNDARY_PROBABILITY = 0.35;
const BLANK_PROBABILITY = 0.25;

function pickNumber(random, fieldName, [min, max]) {
  const boundaryValues = BOUNDARY_VALUES[fieldName].filter((value) => value >= min && value <= max);
  if (boundaryValues.length > 0 && random() < BOUNDARY_PROBABILITY) {
    return pickItem(random, boundaryValues);
  }
  const scale = 10 ** NUMBER_FIELDS[fieldName].decimals;
  return pickInteger(random, Math.round(min * scale), Math.round(max * scale)) / scale;
}

/**
 * Returns form values for a scenario: { id, complaint, optionalVital?, choices, ranges }.
 * `ranges` holds an inclusive [min, max] per number field; a field without a range is blank.
 * `optionalVital` names a field that is sometimes left blank.
 */
export function generateCase(random, { id, complaint, optionalVital, choices, ranges }) {
  const triageCase = { ...BLANK_CASE_VALUES, label: id, complaint, ...choices };
  for (const [fieldName, range] of Object.entries(ranges)) {
    const isBlank = fieldName === optionalVital && random() < BLANK_PROBABILITY;
    triageCase[fieldName] = isBlank ? null : pickNumber(random, fieldName, range);
  }
  return triageCase;
}
