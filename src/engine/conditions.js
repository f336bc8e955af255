import { ADULT_MIN_AGE } from "./thresholds";

const OPERATORS = {
  above: (value, limit) => value > limit,
  atLeast: (value, limit) => value >= limit,
  below: (value, limit) => value < limit,
  atMost: (value, limit) => value <= limit,
  equals: (value, limit) => value === limit,
  oneOf: (value, limit) => limit.includes(value),
};

export function isRecorded(value) {
  return value !== null && value !== undefined;
}

export function isAdult(ageYears) {
  return isRecorded(ageYears) && ageYears >= ADULT_MIN_AGE;
}

/** A blank value matches no condition; without the check, `null < 92` would be true. */
export function matchesCondition(triageCase, condition) {
  const { fieldName, operator, limit, minAge = 0, maxAge = Infinity } = condition;
  const value = triageCase[fieldName];
  const isInAgeRange = triageCase.ageYears >= minAge && triageCase.ageYears <= maxAge;
  return isInAgeRange && isRecorded(value) && OPERATORS[operator](value, limit);
}

/** Returns the keys of `conditionsByCode` whose condition matches, in declaration order. */
export function getMatchingCodes(triageCase, conditionsByCode) {
  return Object.keys(conditionsByCode).filter((code) =>
    matchesCondition(triageCase, conditionsByCode[code]),
  );
}
