import { BOUNDARY_VALUES } from "./boundaryValues";
import { ASSESSMENT_FIELD_NAMES, CHOICE_FIELDS } from "./caseFields";
import { isRecorded } from "./conditions";
import { evaluateCase } from "./evaluateCase";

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
