import { evaluateCase } from "../../src/engine/evaluateCase";
import { createCase } from "./createCase";

export const DECIDED_AT = "2026-03-10T09:05:00.000Z";
export const OVERRIDE_REASON = "Looks unwell on reassessment";

/** Returns an evaluated draft record. `caseOverrides` are passed to createCase. */
export function createDraftRecord(caseOverrides) {
  const triageCase = createCase(caseOverrides);
  return { triageCase, evaluation: evaluateCase(triageCase, triageCase.updatedAt), decision: null };
}

function addDecision({ triageCase, evaluation }, state, decisionValues) {
  return {
    triageCase: { ...triageCase, state, updatedAt: DECIDED_AT },
    evaluation,
    decision: { caseId: triageCase.id, decidedAt: DECIDED_AT, ...decisionValues },
  };
}

export function createConfirmedRecord(caseOverrides) {
  const draftRecord = createDraftRecord(caseOverrides);
  const finalLevel = draftRecord.evaluation.suggestedLevel;
  return addDecision(draftRecord, "confirmed", { finalLevel, overrideReason: null });
}

export function createOverriddenRecord(
  caseOverrides,
  { finalLevel = 3, overrideReason = OVERRIDE_REASON } = {},
) {
  const draftRecord = createDraftRecord(caseOverrides);
  return addDecision(draftRecord, "overridden", { finalLevel, overrideReason });
}
