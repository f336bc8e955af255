/** Returns "same", "higher" or "lower": the acuity of `level` relative to `referenceLevel`. */
export function compareAcuity(level, referenceLevel) {
  if (level === referenceLevel) {
    return "same";
  }
  return level < referenceLevel ? "higher" : "lower";
}
