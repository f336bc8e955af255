import { ADULT_MIN_AGE } from "./thresholds";

// A condition with `minAge` or `maxAge` applies to those ages only, inclusive.
const LIFESAVING_CONDITIONS = [
  { fieldName: "consciousness", operator: "oneOf", limit: ["P", "U"] },
  { fieldName: "spo2", operator: "below", limit: 90 },
  { fieldName: "respRate", operator: "atMost", limit: 8 },
  { fieldName: "systolicBp", operator: "below", limit: 70 },
  { fieldName: "heartRate", operator: "atMost", limit: 40, minAge: 12 },
  { fieldName: "heartRate", operator: "atLeast", limit: 150, minAge: 12 },
  { fieldName: "heartRate", operator: "below", limit: 60, maxAge: 11 },
  { fieldName: "heartRate", operator: "atLeast", limit: 200, maxAge: 11 },
];

export const AGE_LIMIT_OPERATORS = {
  heartRate: "above",
  respRate: "above",
  spo2: "below",
  systolicBp: "below",
};

export const AGE_LIMITS = [
  { minAge: 0, maxAge: 0, heartRate: 180, respRate: 55, spo2: 92, systolicBp: 72 },
  { minAge: 1, maxAge: 2, heartRate: 140, respRate: 40, spo2: 92, systolicBp: 86 },
  { minAge: 3, maxAge: 4, heartRate: 120, respRate: 35, spo2: 92, systolicBp: 89 },
  { minAge: 5, maxAge: 11, heartRate: 120, respRate: 30, spo2: 92, systolicBp: 90 },
  { minAge: 12, maxAge: Infinity, heartRate: 100, respRate: 20, spo2: 92, systolicBp: 90 },
];

const AGE_LIMIT_CONDITIONS = AGE_LIMITS.flatMap(({ minAge, maxAge, ...limits }) =>
  Object.entries(AGE_LIMIT_OPERATORS).map(([fieldName, operator]) => ({
    fieldName,
    operator,
    limit: limits[fieldName],
    minAge,
    maxAge,
  })),
);

// Keyed by prompt code. A prompt applies from `minLevel` to level 5.
export const PROMPT_RULES = {
  lifesavingCheck: { minLevel: 2, conditions: LIFESAVING_CONDITIONS },
  highRiskCheck: { minLevel: 3, conditions: AGE_LIMIT_CONDITIONS },
  infantTemperature: {
    minLevel: 3,
    conditions: [
      { fieldName: "tempC", operator: "above", limit: 38, maxAge: 0 },
      { fieldName: "tempC", operator: "below", limit: 36, maxAge: 0 },
    ],
  },
  childTemperature: {
    minLevel: 3,
    conditions: [
      { fieldName: "tempC", operator: "above", limit: 39, maxAge: ADULT_MIN_AGE - 1 },
      { fieldName: "tempC", operator: "below", limit: 36, maxAge: ADULT_MIN_AGE - 1 },
    ],
  },
};
