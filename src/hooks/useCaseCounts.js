import { useCallback } from "react";

import { useCaseQuery } from "./useCaseQuery";

/** `data` is { all, draft, confirmed, overridden }. `search` is optional and must be memoized. */
export function useCaseCounts(search) {
  return useCaseQuery(
    useCallback(
      async ({ caseRepository }) => {
        const counts = await caseRepository.countCasesByState({ search });
        return { all: counts.draft + counts.confirmed + counts.overridden, ...counts };
      },
      [search],
    ),
  );
}
