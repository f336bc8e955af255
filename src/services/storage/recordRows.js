import { COMPLAINT_CODES } from "../../data/complaints";
import { normalizeSearchText } from "../../utils/normalizeSearchText";

// A column has the name of its field.
export const CASE_COLUMNS = [
  "id",
  "label",
  "sourcePresetId",
  "ageYears",
  "complaint",
  "respRate",
  "spo2",
  "onOxygen",
  "systolicBp",
  "heartRate",
  "tempC",
  "consciousness",
  "pain",
  "lifesaving",
  "highRisk",
  "resources",
  "state",
  "createdAt",
  "updatedAt",
];

// These two lists omit caseId, which equals the id of the case.
export const EVALUATION_COLUMNS = [
  "engineVersion",
  "news2Total",
  "news2Parts",
  "news2Band",
  "suggestedLevel",
  "reasons",
  "banners",
  "evaluatedAt",
];
export const DECISION_COLUMNS = ["finalLevel", "overrideReason", "decidedAt"];

function pickColumns(source, columns) {
  return Object.fromEntries(columns.map((column) => [column, source[column]]));
}

// Normalized text has no line break, so a query cannot match across the separator.
function createSearchText({ label, complaint }) {
  const searchedTexts = COMPLAINT_CODES.includes(complaint) ? [label] : [label, complaint];
  return searchedTexts.map(normalizeSearchText).join("\n");
}

export function createDraftRow(triageCase) {
  return {
    ...pickColumns(triageCase, CASE_COLUMNS),
    state: "draft",
    searchText: createSearchText(triageCase),
  };
}

export function createEvaluationRow(caseId, evaluation) {
  return {
    caseId,
    ...pickColumns(evaluation, EVALUATION_COLUMNS),
    news2Parts: JSON.stringify(evaluation.news2Parts),
    reasons: JSON.stringify(evaluation.reasons),
    banners: JSON.stringify(evaluation.banners),
  };
}

/** Converts a joined row of the three tables to { triageCase, evaluation, decision }. */
export function parseRecordRow(row) {
  return {
    triageCase: {
      ...pickColumns(row, CASE_COLUMNS),
      onOxygen: Boolean(row.onOxygen),
      lifesaving: Boolean(row.lifesaving),
      highRisk: Boolean(row.highRisk),
    },
    evaluation: {
      caseId: row.id,
      ...pickColumns(row, EVALUATION_COLUMNS),
      news2Parts: JSON.parse(row.news2Parts),
      reasons: JSON.parse(row.reasons),
      banners: JSON.parse(row.banners),
    },
    decision:
      row.state === "draft" ? null : { caseId: row.id, ...pickColumns(row, DECISION_COLUMNS) },
  };
}
