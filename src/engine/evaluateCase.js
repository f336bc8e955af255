import { getMatchingCodes, isAdult } from "./conditions";
import { getBlankVitalNames, scoreNews2 } from "./news2";
import {
  DANGER_ZONE_RULE,
  ENGINE_VERSION,
  HIGH_RISK_RULE,
  LIFESAVING_RULE,
  NEWS2_FLOORS,
  RESOURCE_RULES,
  VITAL_BANNER_CONDITIONS,
} from "./thresholds";

function evaluateEsiPath(triageCase) {
  for (const rule of [LIFESAVING_RULE, HIGH_RISK_RULE]) {
    const reasons = getMatchingCodes(triageCase, rule.conditions);
    if (reasons.length > 0) {
      return { level: rule.level, reasons };
    }
  }

  const { level, reason } = RESOURCE_RULES[triageCase.resources];
  if (triageCase.resources === DANGER_ZONE_RULE.resources && isAdult(triageCase.ageYears)) {
    const dangerReasons = getMatchingCodes(triageCase, DANGER_ZONE_RULE.conditions);
    if (dangerReasons.length > 0) {
      return { level: DANGER_ZONE_RULE.level, reasons: [reason, ...dangerReasons] };
    }
  }
  return { level, reasons: [reason] };
}

function applyNews2Floor(esiResult, floor) {
  if (floor && floor.level < esiResult.level) {
    return { level: floor.level, reasons: [...esiResult.reasons, floor.reason] };
  }
  return esiResult;
}

function getBanners(triageCase, floor) {
  const banners = floor ? [floor.banner] : [];
  banners.push(...getMatchingCodes(triageCase, VITAL_BANNER_CONDITIONS));
  if (getBlankVitalNames(triageCase).length > 0) {
    banners.push("incompleteVitals");
  }
  if (!isAdult(triageCase.ageYears)) {
    banners.push("paediatricCaveat");
  }
  return banners;
}

/** Returns the Evaluation of a valid case. `evaluatedAt` is copied to the result unchanged. */
export function evaluateCase(triageCase, evaluatedAt) {
  const news2 = scoreNews2(triageCase);
  const floor = NEWS2_FLOORS[news2.news2Band];
  const { level, reasons } = applyNews2Floor(evaluateEsiPath(triageCase), floor);
  return {
    caseId: triageCase.id,
    engineVersion: ENGINE_VERSION,
    ...news2,
    suggestedLevel: level,
    reasons,
    banners: getBanners(triageCase, floor),
    evaluatedAt,
  };
}
