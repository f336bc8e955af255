import { useTranslation } from "react-i18next";

import { ACUITY_APPEARANCES } from "../../constants/acuityAppearances";
import { compareAcuity } from "../../engine/compareAcuity";
import { getEsiDifference } from "../../engine/practice/feedback";
import { getDecidingStep } from "../../engine/rulePath";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { formatLevel } from "../../i18n/caseText";
import { formatRuleStepParagraph } from "../../i18n/evaluationText";
import { Banner } from "../common/Banner";
import { News2Card } from "../result/News2Card";
import { RulePathCard } from "../result/RulePathCard";
import { DifferencesCard } from "../rules/DifferencesCard";

// The scenario explains its flags and resources, which is not the whole answer if a value decided.
function formatExplanation(t, entry) {
  const explanation = t(`scenario.${entry.scenarioId}.explanation`);
  return getEsiDifference(entry.evaluation) === null
    ? explanation
    : `${explanation}\n${formatRuleStepParagraph(t, getDecidingStep(entry.evaluation), entry)}`;
}

export function AnswerFeedback({ entry, answer }) {
  const { t } = useTranslation();
  const { suggestedLevel } = entry.evaluation;
  const acuity = compareAcuity(answer, suggestedLevel);
  const difference = getEsiDifference(entry.evaluation);
  const title = t(`practice.feedback.${acuity}`);
  useAnnouncement(`${title}. ${formatLevel(t, suggestedLevel)}`);

  return (
    <>
      <Banner {...ACUITY_APPEARANCES[acuity]} title={title} message={formatExplanation(t, entry)} />
      <RulePathCard record={entry} />
      {difference && <DifferencesCard differences={[difference]} />}
      {difference === "news2Floor" && <News2Card record={entry} />}
    </>
  );
}
