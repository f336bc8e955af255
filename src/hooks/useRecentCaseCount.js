import { useCaseQuery } from "./useCaseQuery";

export const RECENT_DAY_COUNT = 7;
const DAY_MS = 24 * 60 * 60 * 1000;

function countRecentCases({ caseRepository, getCurrentTime }) {
  const startTime = new Date(getCurrentTime().getTime() - RECENT_DAY_COUNT * DAY_MS);
  return caseRepository.countCasesSince(startTime.toISOString());
}

/** Returns undefined while the count is loading or unavailable. */
export function useRecentCaseCount() {
  return useCaseQuery(countRecentCases).data;
}
