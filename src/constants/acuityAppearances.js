// Keyed by the result of compareAcuity(chosenLevel, suggestedLevel).
export const ACUITY_APPEARANCES = {
  same: { toneName: "confirmed", icon: "checkmark-circle" },
  lower: { toneName: "warning", icon: "arrow-down-circle" },
  higher: { toneName: "overridden", icon: "arrow-up-circle" },
};
