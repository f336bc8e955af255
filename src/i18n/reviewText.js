/** Names the cases of a review filter: { acuityChange }, { suggestedLevel } or both levels. */
export function formatReviewFilter(t, { acuityChange, suggestedLevel, finalLevel }) {
  if (acuityChange) {
    return t(`review.acuity.${acuityChange}`);
  }
  return t(finalLevel ? "history.levels" : "history.suggestedLevel", {
    suggestedLevel,
    finalLevel,
  });
}
