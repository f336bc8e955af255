import { evaluateCase } from "../engine/evaluateCase";

/** Evaluates `caseValues` and stores the result as the draft `caseId`, new or existing. */
export function saveEvaluatedDraft({ caseRepository, getCurrentTime }, caseId, caseValues) {
  const currentTime = getCurrentTime().toISOString();
  const triageCase = {
    ...caseValues,
    id: caseId,
    state: "draft",
    createdAt: currentTime,
    updatedAt: currentTime,
  };
  return caseRepository.saveDraft(triageCase, evaluateCase(triageCase, currentTime));
}

/** Stores a new draft with the values of `triageCase` and returns its id. */
export async function duplicateCase(services, triageCase) {
  const caseId = services.generateId();
  await saveEvaluatedDraft(services, caseId, triageCase);
  return caseId;
}

/** Stores a confirmation if `overrideReason` is null, and an override otherwise. */
export function decideCase(
  { caseRepository, getCurrentTime },
  { caseId, finalLevel, overrideReason },
) {
  const decidedAt = getCurrentTime().toISOString();
  return caseRepository.saveDecision({ caseId, finalLevel, overrideReason, decidedAt });
}

// An exported file holds a copy of the cases. It is deleted first, so a failure keeps the cases.
export async function deleteCase({ caseRepository, fileSharing }, caseId) {
  await fileSharing.deleteExportFiles();
  await caseRepository.deleteCase(caseId);
}

export async function deleteAllCases({ caseRepository, fileSharing }) {
  await fileSharing.deleteExportFiles();
  await caseRepository.deleteAllCases();
}

export async function resetDatabase({ database, fileSharing }) {
  await fileSharing.deleteExportFiles();
  await database.reset();
}
