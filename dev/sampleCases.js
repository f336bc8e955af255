import { evaluateCase } from "../src/engine/evaluateCase";

const MINUTE_MS = 60 * 1000;
// The newest cases are minutes apart; older ones follow at about five a day.
const RECENT_CASE_COUNT = 4;
const RECENT_INTERVAL_MINUTES = 17;
const OLDER_INTERVAL_MINUTES = 290;
const DECISION_DELAY_MINUTES = 2;

const DEFAULT_VALUES = {
  respRate: 16,
  spo2: 98,
  onOxygen: false,
  systolicBp: 124,
  heartRate: 78,
  tempC: 36.8,
  consciousness: "A",
  pain: 2,
  lifesaving: false,
  highRisk: false,
  resources: "2plus",
};

// `override` gives the final level, relative to the suggested one, and the reason for it.
const SCENARIOS = [
  {
    values: {
      label: "Chest pain at rest",
      complaint: "chestPain",
      ageYears: 58,
      heartRate: 104,
      pain: 8,
      highRisk: true,
    },
    override: { levelChange: -1, reason: "Became clammy and faint during the assessment." },
  },
  {
    values: {
      label: "ضيق تنفس مع سعال",
      complaint: "shortnessOfBreath",
      ageYears: 67,
      respRate: 24,
      spo2: 90,
      heartRate: 112,
    },
    override: { levelChange: 1, reason: "انسداد رئوي مزمن، والتشبّع عند مستواه المعتاد." },
  },
  {
    values: {
      label: "Child with fever",
      complaint: "fever",
      ageYears: 5,
      respRate: 26,
      systolicBp: 100,
      heartRate: 114,
      tempC: 39.2,
    },
    override: { levelChange: -1, reason: "Non-blanching rash seen on the legs." },
  },
  {
    values: {
      label: "Kitchen knife cut",
      complaint: "wound",
      ageYears: 29,
      pain: 3,
      resources: "1",
    },
    override: { levelChange: 1, reason: "Superficial; needs a dressing and no sutures." },
  },
  {
    values: {
      label: "ألم أسفل البطن",
      complaint: "abdominalPain",
      ageYears: 34,
      heartRate: 88,
      tempC: 37.6,
      pain: 5,
    },
    override: { levelChange: -1, reason: "اشتباه في حمل خارج الرحم." },
  },
  {
    values: {
      label: "Repeat prescription",
      complaint: "Ran out of blood pressure tablets",
      ageYears: 61,
      systolicBp: 146,
      pain: 0,
      resources: "0",
    },
    override: { levelChange: -1, reason: "Needs a kidney function test before restarting." },
  },
  {
    values: {
      label: "New confusion",
      complaint: "confusion",
      ageYears: 82,
      spo2: 95,
      heartRate: 96,
      tempC: 38.2,
      consciousness: "C",
      pain: null,
    },
    override: { levelChange: 1, reason: "The carer reports that this is her usual state." },
  },
  {
    values: {
      label: "التواء الكاحل",
      complaint: "limbInjury",
      ageYears: 22,
      tempC: null,
      pain: 4,
      resources: "1",
    },
    override: { levelChange: -1, reason: "تشوّه واضح، ويحتاج إلى أشعة واستشارة." },
  },
  {
    values: {
      label: "Collapse in the car park",
      complaint: "Found unresponsive",
      ageYears: 47,
      respRate: 6,
      spo2: 84,
      onOxygen: true,
      systolicBp: 86,
      heartRate: 52,
      consciousness: "U",
      pain: null,
      lifesaving: true,
    },
    override: { levelChange: 1, reason: "Awake and breathing unaided when reassessed." },
  },
  {
    values: {
      label: "احمرار العين",
      complaint: "حكة واحمرار في العين منذ يومين",
      ageYears: 26,
      pain: 1,
      resources: "0",
    },
    override: { levelChange: -1, reason: "تشوّش في الرؤية يستدعي استشارة طبيب العيون." },
  },
  {
    values: {
      label: "Vomiting for two days",
      complaint: "vomiting",
      ageYears: 41,
      systolicBp: 114,
      heartRate: 92,
      tempC: 37.4,
    },
    override: { levelChange: 1, reason: "Drinking again; needs blood tests only." },
  },
];

// Its length is coprime to the number of scenarios, so each scenario occurs in each state.
const STATE_CYCLE = [
  "confirmed",
  "overridden",
  "draft",
  "confirmed",
  "confirmed",
  "confirmed",
  "overridden",
  "confirmed",
  "draft",
  "confirmed",
];

// A multiplicative hash spreads the ids over the index, as random UUIDs do.
function createCaseId(index) {
  const prefix = (Math.imul(index + 1, 2654435761) >>> 0).toString(16).padStart(8, "0");
  return `${prefix}-0000-4000-8000-${String(index).padStart(12, "0")}`;
}

function getMinutesAgo(index) {
  const recentCount = Math.min(index + 1, RECENT_CASE_COUNT);
  const olderCount = index + 1 - recentCount;
  return recentCount * RECENT_INTERVAL_MINUTES + olderCount * OLDER_INTERVAL_MINUTES;
}

function varyValues(scenarioValues, repetitionIndex) {
  const values = { ...DEFAULT_VALUES, ...scenarioValues };
  return {
    ...values,
    label: repetitionIndex === 0 ? values.label : `${values.label} ${repetitionIndex + 1}`,
    ageYears: values.ageYears + (repetitionIndex % 5),
    systolicBp: values.systolicBp - (repetitionIndex % 7),
    heartRate: values.heartRate + (repetitionIndex % 6),
  };
}

function createDecision({ state, evaluation, override, decidedAt }) {
  if (state === "draft") {
    return null;
  }
  const isOverridden = state === "overridden";
  return {
    caseId: evaluation.caseId,
    finalLevel: evaluation.suggestedLevel + (isOverridden ? override.levelChange : 0),
    overrideReason: isOverridden ? override.reason : null,
    decidedAt,
  };
}

function createSampleRecord(index, currentTime) {
  const { values, override } = SCENARIOS[index % SCENARIOS.length];
  const state = STATE_CYCLE[index % STATE_CYCLE.length];
  const createdAtMs = currentTime.getTime() - getMinutesAgo(index) * MINUTE_MS;
  const createdAt = new Date(createdAtMs).toISOString();
  const decidedAt = new Date(createdAtMs + DECISION_DELAY_MINUTES * MINUTE_MS).toISOString();
  const triageCase = {
    id: createCaseId(index),
    sourcePresetId: null,
    ...varyValues(values, Math.floor(index / SCENARIOS.length)),
    state,
    createdAt,
    updatedAt: state === "draft" ? createdAt : decidedAt,
  };
  const evaluation = evaluateCase(triageCase, createdAt);
  const decision = createDecision({ state, evaluation, override, decidedAt });
  return { triageCase, evaluation, decision };
}

/** Returns `caseCount` deterministic records, newest first. `currentTime` is a Date. */
export function createSampleRecords(caseCount, currentTime) {
  return Array.from({ length: caseCount }, (_, index) => createSampleRecord(index, currentTime));
}

/** Stores the sample records oldest first, the order in which a user would have created them. */
export async function insertSampleCases(caseRepository, caseCount, currentTime) {
  const records = createSampleRecords(caseCount, currentTime).reverse();
  for (const { triageCase, evaluation, decision } of records) {
    await caseRepository.saveDraft(triageCase, evaluation);
    if (decision) {
      await caseRepository.saveDecision(decision);
    }
  }
}
