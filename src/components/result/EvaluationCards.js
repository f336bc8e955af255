import { useTranslation } from "react-i18next";

import { useOpenRule } from "../../hooks/useOpenRule";
import { formatPrompts } from "../../i18n/evaluationText";
import { Columns } from "../common/Columns";
import { BannerList } from "./BannerList";
import { LevelCard } from "./LevelCard";
import { LevelChangesCard } from "./LevelChangesCard";
import { News2Card } from "./News2Card";
import { PromptCard } from "./PromptCard";
import { RulePathCard } from "./RulePathCard";

/** The evaluation of a record, for Result and Case detail. `header` and `footer` are extra cards. */
export function EvaluationCards({ record, header, footer, onReviewAssessment }) {
  const { t } = useTranslation();
  const openRule = useOpenRule();
  const { triageCase, evaluation, decision } = record;
  const isDraft = decision === null;
  const promptLink = isDraft
    ? { label: t("prompt.reviewAssessment"), onPress: onReviewAssessment }
    : { label: t("prompt.readRule"), onPress: () => openRule("reassessment") };

  return (
    <Columns
      start={
        <>
          {header}
          <BannerList record={record} />
          <PromptCard
            title={t(isDraft ? "prompt.draftTitle" : "prompt.decidedTitle")}
            prompts={formatPrompts(t, triageCase, evaluation.suggestedLevel)}
            link={promptLink}
          />
          {isDraft && <LevelCard level={evaluation.suggestedLevel} />}
        </>
      }
      end={
        <>
          <RulePathCard record={record} />
          <News2Card record={record} />
        </>
      }
      startFooter={
        <>
          {isDraft && <LevelChangesCard record={record} />}
          {footer}
        </>
      }
    />
  );
}
