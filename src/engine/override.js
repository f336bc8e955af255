import { compareAcuity } from "./compareAcuity";
import { parseTextInput } from "./parseTextInput";

function findLevelError(finalLevel, suggestedLevel) {
  if (finalLevel === null) {
    return { code: "levelRequired", isImmediate: false };
  }
  return finalLevel === suggestedLevel ? { code: "sameLevel", isImmediate: true } : null;
}

/** Returns the trimmed `overrideReason`, and `levelError` and `reasonError` (null if valid). */
export function parseOverride({ finalLevel, reasonText, suggestedLevel }) {
  const reason = parseTextInput("overrideReason", reasonText);
  return {
    overrideReason: reason.value,
    levelError: findLevelError(finalLevel, suggestedLevel),
    reasonError: reason.error,
  };
}

export function isLowerAcuityOverride(finalLevel, suggestedLevel) {
  return finalLevel !== null && compareAcuity(finalLevel, suggestedLevel) === "lower";
}

/** Returns the stored banners, after the one that is derived from the decision. */
export function getRecordBanners({ evaluation, decision }) {
  return decision && isLowerAcuityOverride(decision.finalLevel, evaluation.suggestedLevel)
    ? ["lowerAcuityOverride", ...evaluation.banners]
    : evaluation.banners;
}
