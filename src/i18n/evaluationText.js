import { NUMBER_FIELDS } from "../engine/caseFields";
import { isAdult } from "../engine/conditions";
import { getReassessmentPrompts } from "../engine/getReassessmentPrompts";
import { getBlankVitalNames, sumNews2Parts } from "../engine/news2";
import { REASONS } from "../engine/rulePath";
import {
  DANGER_ZONE_RULE,
  HYPOTENSION_LIMIT_MIN_AGE,
  NEWS2_BAND_LIMITS,
  NEWS2_FLOORS,
  VITAL_BANNER_CONDITIONS,
} from "../engine/thresholds";
import { formatFieldValue, formatFinding, formatInlineNumber, formatList } from "./caseText";

/** Formats an adult's total, or its lower bound, such as "NEWS2 is at least 11". */
export function formatNews2Sentence(t, { news2Total, news2Parts }) {
  const key = news2Total === null ? "reason.news2Minimum" : "reason.news2Total";
  return t(key, { total: sumNews2Parts(news2Parts) });
}

export function formatReason(t, reason, { triageCase, evaluation }) {
  const { ruleId, condition } = REASONS[reason];
  if (ruleId === "news2Floor") {
    return formatNews2Sentence(t, evaluation);
  }
  if (condition && condition.operator !== "equals") {
    return formatFinding(t, { ...condition, value: triageCase[condition.fieldName] });
  }
  return t(`reason.${reason}`);
}

function formatDangerZoneValues(t, triageCase) {
  const values = Object.values(DANGER_ZONE_RULE.conditions).map(({ fieldName }) =>
    t("common.labelAndValue", {
      label: t(`field.${fieldName}.label`),
      value: formatFieldValue(t, fieldName, triageCase[fieldName]),
    }),
  );
  return formatList(t, values);
}

function formatUnmatchedStep(t, ruleId, triageCase) {
  if (ruleId === "lifesaving") {
    return { sentences: [t("rulePath.unmatched.lifesaving")] };
  }
  if (ruleId === "highRisk") {
    const key = triageCase.pain === null ? "highRiskWithoutPain" : "highRisk";
    return { sentences: [t(`rulePath.unmatched.${key}`, { pain: triageCase.pain })] };
  }
  if (!isAdult(triageCase.ageYears)) {
    return { sentences: [t("rulePath.unmatched.dangerZoneChild")] };
  }
  return {
    sentences: [t("rulePath.unmatched.dangerZone")],
    detail: formatDangerZoneValues(t, triageCase),
  };
}

/** Formats a step of getRulePath as { sentences, detail }; `detail` is optional. */
export function formatRuleStep(t, { ruleId, reasons, level }, record) {
  if (reasons.length === 0) {
    return formatUnmatchedStep(t, ruleId, record.triageCase);
  }
  const outcomeKey = ruleId === "news2Floor" ? `${ruleId}.${record.evaluation.news2Band}` : ruleId;
  return {
    sentences: reasons.map((reason) => formatReason(t, reason, record)),
    detail: t(`rulePath.outcome.${outcomeKey}`, { level, ...NEWS2_BAND_LIMITS }),
  };
}

/** Formats a step of getRulePath as one paragraph. */
export function formatRuleStepParagraph(t, step, record) {
  const { sentences, detail } = formatRuleStep(t, step, record);
  return step.level === null ? sentences[0] : `${[...sentences, detail].join(". ")}.`;
}

function formatBannerMessage(t, banner, { triageCase, evaluation }) {
  if (banner in VITAL_BANNER_CONDITIONS) {
    const { fieldName, limit } = VITAL_BANNER_CONDITIONS[banner];
    const isAdultLimit =
      banner === "hypotension" && triageCase.ageYears < HYPOTENSION_LIMIT_MIN_AGE;
    return t(`banner.${banner}.${isAdultLimit ? "childMessage" : "message"}`, {
      value: formatInlineNumber(t, fieldName, triageCase[fieldName]),
      limit: formatInlineNumber(t, fieldName, limit),
    });
  }
  if (banner === "incompleteVitals") {
    const labels = getBlankVitalNames(triageCase).map((name) => t(`field.${name}.label`));
    return t("banner.incompleteVitals.message", { fields: formatList(t, labels) });
  }
  if (banner === "news2High" || banner === "news2Trigger") {
    const { level } = NEWS2_FLOORS[evaluation.news2Band];
    return t(`banner.${banner}.${evaluation.news2Band}`, { level, ...NEWS2_BAND_LIMITS });
  }
  return t(`banner.${banner}.message`, { level: evaluation.suggestedLevel });
}

export function formatBanner(t, banner, record) {
  return {
    title: t(`banner.${banner}.title`, NEWS2_BAND_LIMITS),
    message: formatBannerMessage(t, banner, record),
  };
}

/** Returns one paragraph per reassessment prompt: its findings, then its question. */
export function formatPrompts(t, triageCase, suggestedLevel) {
  return getReassessmentPrompts(triageCase, suggestedLevel).map(({ code, findings }) => {
    const sentences = findings.map((finding) =>
      t(`prompt.${code}.finding`, { finding: formatFinding(t, finding) }),
    );
    return [...sentences, t(`prompt.${code}.question`)].join(" ");
  });
}

/** Formats an entry of findLevelChanges, such as "At heart rate 101". */
export function formatLevelChange(t, { fieldName, fieldValue }) {
  if (fieldName in NUMBER_FIELDS) {
    return t("levelChanges.number", {
      field: t(`field.${fieldName}.inline`),
      value: formatInlineNumber(t, fieldName, fieldValue),
    });
  }
  return t(`levelChanges.${fieldName}.${fieldValue}`);
}

/** Formats the total of an evaluation with complete vital signs, or of a child. */
export function formatNews2Total(t, { news2Total }) {
  return news2Total === null ? t("news2.band.notApplicable") : String(news2Total);
}
