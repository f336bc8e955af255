import { parseTextInput } from "./parseTextInput";

/** Returns "same", "higher" or "lower": the acuity of `level` relative to `referenceLevel`. */
export function compareAcuity(level, referenceLevel) {
  if (level === referenceLevel) {
    return "same";
  }
  return level < referenceLevel ? "higher" : "lower";
}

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
