import { formatLevelPair } from "./caseText";

/** Names the cases of a review filter: { acuityChange }, { suggestedLevel } or both levels. */
export function formatReviewFilter(t, filter) {
  return filter.acuityChange
    ? t(`review.acuity.${filter.acuityChange}`)
    : formatLevelPair(t, filter);
}
