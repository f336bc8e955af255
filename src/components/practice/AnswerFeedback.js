import { useTranslation } from "react-i18next";

import { ACUITY_APPEARANCES } from "../../constants/acuityAppearances";
import { compareAcuity } from "../../engine/override";
import { getEsiDifference } from "../../engine/practice/feedback";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { formatLevel } from "../../i18n/caseText";
import { Banner } from "../common/Banner";
import { News2Card } from "../result/News2Card";
import { RulePathCard } from "../result/RulePathCard";
import { DifferencesCard } from "../rules/DifferencesCard";

export function AnswerFeedback({ entry, answer }) {
  const { t } = useTranslation();
  const { suggestedLevel } = entry.evaluation;
  const acuity = compareAcuity(answer, suggestedLevel);
  const difference = getEsiDifference(entry.evaluation);
  const title = t(`practice.feedback.${acuity}`);
  useAnnouncement(`${title}. ${formatLevel(t, suggestedLevel)}`);

  return (
    <>
      <Banner
        {...ACUITY_APPEARANCES[acuity]}
        title={title}
        message={t(`scenario.${entry.scenarioId}.explanation`)}
      />
      <RulePathCard record={entry} />
      {difference && <DifferencesCard differences={[difference]} />}
      {difference === "news2Floor" && <News2Card record={entry} />}
    </>
  );
}
