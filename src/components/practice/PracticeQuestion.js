import { useTranslation } from "react-i18next";

import { ActionBar } from "../common/ActionBar";
import { AppButton } from "../common/AppButton";
import { Card } from "../common/Card";
import { Columns } from "../common/Columns";
import { LevelPicker } from "../common/LevelPicker";
import { ScreenScroll } from "../common/ScreenScroll";
import { AnswerFeedback } from "./AnswerFeedback";
import { StoryCard } from "./StoryCard";

function getCaptions(t, answer, suggestedLevel) {
  if (answer === null) {
    return {};
  }
  return answer === suggestedLevel
    ? { [answer]: t("practice.caption.both") }
    : { [answer]: t("practice.caption.answer"), [suggestedLevel]: t("practice.caption.rules") };
}

/** One case of a round. `answer` is null until a level has been picked. */
export function PracticeQuestion({ entry, answer, isLast, onAnswer, onNext }) {
  const { t } = useTranslation();
  const { suggestedLevel } = entry.evaluation;
  const isAnswered = answer !== null;

  return (
    <>
      <ScreenScroll hasColumns>
        <Columns
          start={<StoryCard entry={entry} isAnswered={isAnswered} />}
          end={
            <>
              <Card title={t("practice.question")}>
                <LevelPicker
                  label={t("practice.question")}
                  value={answer}
                  filledLevel={isAnswered ? suggestedLevel : null}
                  captions={getCaptions(t, answer, suggestedLevel)}
                  isDisabled={isAnswered}
                  onChange={onAnswer}
                />
              </Card>
              {isAnswered && <AnswerFeedback entry={entry} answer={answer} />}
            </>
          }
        />
      </ScreenScroll>
      <ActionBar>
        <AppButton
          label={t(isLast ? "practice.finish" : "practice.next")}
          isDisabled={!isAnswered}
          onPress={onNext}
        />
      </ActionBar>
    </>
  );
}
