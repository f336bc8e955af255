const DANGER = { toneName: "danger", icon: "warning" };

export const BANNER_APPEARANCES = {
  news2High: DANGER,
  news2Trigger: { toneName: "warning", icon: "warning" },
  criticalSpo2: DANGER,
  hypotension: DANGER,
  incompleteVitals: { toneName: "warning", icon: "help-circle" },
  paediatricCaveat: { toneName: "info", icon: "information-circle" },
  lowerAcuityOverride: { toneName: "warning", icon: "arrow-down-circle" },
};
