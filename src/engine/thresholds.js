// The thresholds of the level and the banners. Increment ENGINE_VERSION when a value changes.
export const ENGINE_VERSION = "1.0.0";

export const ADULT_MIN_AGE = 16;

// Keyed like Evaluation.news2Parts. Ranges ascend, and each `max` is inclusive.
export const NEWS2_PARAMETERS = {
  rr: {
    fieldName: "respRate",
    ranges: [
      { max: 8, points: 3 },
      { max: 11, points: 1 },
      { max: 20, points: 0 },
      { max: 24, points: 2 },
      { max: Infinity, points: 3 },
    ],
  },
  spo2: {
    fieldName: "spo2",
    ranges: [
      { max: 91, points: 3 },
      { max: 93, points: 2 },
      { max: 95, points: 1 },
      { max: Infinity, points: 0 },
    ],
  },
  o2: {
    fieldName: "onOxygen",
    choices: [
      { values: [false], points: 0 },
      { values: [true], points: 2 },
    ],
  },
  sbp: {
    fieldName: "systolicBp",
    ranges: [
      { max: 90, points: 3 },
      { max: 100, points: 2 },
      { max: 110, points: 1 },
      { max: 219, points: 0 },
      { max: Infinity, points: 3 },
    ],
  },
  hr: {
    fieldName: "heartRate",
    ranges: [
      { max: 40, points: 3 },
      { max: 50, points: 1 },
      { max: 90, points: 0 },
      { max: 110, points: 1 },
      { max: 130, points: 2 },
      { max: Infinity, points: 3 },
    ],
  },
  temp: {
    fieldName: "tempC",
    ranges: [
      { max: 35, points: 3 },
      { max: 36, points: 1 },
      { max: 38, points: 0 },
      { max: 39, points: 1 },
      { max: Infinity, points: 2 },
    ],
  },
  cons: {
    fieldName: "consciousness",
    choices: [
      { values: ["A"], points: 0 },
      { values: ["C", "V", "P", "U"], points: 3 },
    ],
  },
};

export const NEWS2_BAND_LIMITS = {
  highMinTotal: 7,
  mediumMinTotal: 5,
  singleParameterPoints: 3,
};

// The least urgent level that each band allows.
export const NEWS2_FLOORS = {
  high: { level: 2, reason: "news2FloorHigh", banner: "news2High" },
  medium: { level: 3, reason: "news2FloorTrigger", banner: "news2Trigger" },
  lowMedium: { level: 3, reason: "news2FloorTrigger", banner: "news2Trigger" },
};

// A condition is { fieldName, operator, limit }; see matchesCondition.
export const LIFESAVING_RULE = {
  level: 1,
  conditions: {
    lifesaving: { fieldName: "lifesaving", operator: "equals", limit: true },
  },
};

export const HIGH_RISK_RULE = {
  level: 2,
  conditions: {
    highRisk: { fieldName: "highRisk", operator: "equals", limit: true },
    notAlert: { fieldName: "consciousness", operator: "oneOf", limit: ["C", "V", "P", "U"] },
    severePain: { fieldName: "pain", operator: "atLeast", limit: 7 },
  },
};

export const RESOURCE_RULES = {
  0: { level: 5, reason: "resourcesNone" },
  1: { level: 4, reason: "resourcesOne" },
  "2plus": { level: 3, reason: "resourcesMany" },
};

export const DANGER_ZONE_RULE = {
  level: 2,
  resources: "2plus",
  conditions: {
    dangerHeartRate: { fieldName: "heartRate", operator: "above", limit: 100 },
    dangerRespRate: { fieldName: "respRate", operator: "above", limit: 20 },
    dangerSpo2: { fieldName: "spo2", operator: "below", limit: 92 },
  },
};

// Banners that apply at every age.
export const VITAL_BANNER_CONDITIONS = {
  criticalSpo2: { fieldName: "spo2", operator: "atMost", limit: 88 },
  hypotension: { fieldName: "systolicBp", operator: "below", limit: 90 },
};

// Below this age, the hypotension banner states that its limit is an adult one.
export const HYPOTENSION_LIMIT_MIN_AGE = 5;
