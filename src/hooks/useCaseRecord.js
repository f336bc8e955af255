import { useCallback } from "react";

import { useCaseQuery } from "./useCaseQuery";

/** `data` is { triageCase, evaluation, decision }, or null if the case does not exist. */
export function useCaseRecord(caseId) {
  return useCaseQuery(
    useCallback(({ caseRepository }) => caseRepository.getRecord(caseId), [caseId]),
  );
}
