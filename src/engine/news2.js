import { NUMBER_FIELDS } from "./caseFields";
import { isAdult, isRecorded } from "./conditions";
import { NEWS2_BAND_LIMITS, NEWS2_PARAMETERS } from "./thresholds";

const PARAMETERS = Object.values(NEWS2_PARAMETERS);

function findParameter(fieldName) {
  return PARAMETERS.find((parameter) => parameter.fieldName === fieldName);
}

/** Returns null for a blank value, a child, or a field that NEWS2 does not score. */
export function getNews2Points(triageCase, fieldName) {
  const parameter = findParameter(fieldName);
  const value = triageCase[fieldName];
  if (!parameter || !isRecorded(value) || !isAdult(triageCase.ageYears)) {
    return null;
  }
  const match = parameter.ranges
    ? parameter.ranges.find((range) => value <= range.max)
    : parameter.choices.find((choice) => choice.values.includes(value));
  return match.points;
}

/** Returns { min, max, points } entries with inclusive bounds; the outer bounds are infinite. */
export function getNews2Ranges(fieldName) {
  const { ranges } = findParameter(fieldName);
  const scale = 10 ** NUMBER_FIELDS[fieldName].decimals;
  return ranges.map((range, index) => ({
    ...range,
    min: index === 0 ? -Infinity : (ranges[index - 1].max * scale + 1) / scale,
  }));
}

export function getBlankVitalNames(triageCase) {
  return PARAMETERS.map(({ fieldName }) => fieldName).filter(
    (fieldName) => !isRecorded(triageCase[fieldName]),
  );
}

/** With blank vitals, the sum is a lower bound of the total. */
export function sumNews2Parts(news2Parts) {
  return Object.values(news2Parts).reduce((sum, points) => sum + (points ?? 0), 0);
}

function getBand(news2Parts, isComplete) {
  const sum = sumNews2Parts(news2Parts);
  if (sum >= NEWS2_BAND_LIMITS.highMinTotal) {
    return "high";
  }
  if (sum >= NEWS2_BAND_LIMITS.mediumMinTotal) {
    return "medium";
  }
  if (Object.values(news2Parts).includes(NEWS2_BAND_LIMITS.singleParameterPoints)) {
    return "lowMedium";
  }
  // A lower bound cannot establish the low band.
  return isComplete ? "low" : "notApplicable";
}

export function scoreNews2(triageCase) {
  const news2Parts = Object.fromEntries(
    Object.entries(NEWS2_PARAMETERS).map(([partName, { fieldName }]) => [
      partName,
      getNews2Points(triageCase, fieldName),
    ]),
  );
  const isComplete = Object.values(news2Parts).every(isRecorded);
  return {
    news2Total: isComplete ? sumNews2Parts(news2Parts) : null,
    news2Parts,
    news2Band: getBand(news2Parts, isComplete),
  };
}
