import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { DiscardGuard } from "../../components/common/DiscardGuard";
import { ScreenFrame } from "../../components/common/ScreenFrame";
import { TapGuard } from "../../components/common/TapGuard";
import { PracticeQuestion } from "../../components/practice/PracticeQuestion";
import { RoundProgress } from "../../components/practice/RoundProgress";
import { RoundSummary } from "../../components/practice/RoundSummary";
import scenarios from "../../data/practiceScenarios.json";
import { generateRound } from "../../engine/practice/generateRound";
import { createRoundCode } from "../../engine/practice/roundCode";
import { useServices } from "../../hooks/useServices";

export function PracticeRoundScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const { roundCode } = params;
  const round = useMemo(() => generateRound({ scenarios, roundCode }), [roundCode]);
  const [answers, setAnswers] = useState([]);
  const [caseIndex, setCaseIndex] = useState(0);
  const isFinished = caseIndex === round.length;

  const startRound = (ruleIds) =>
    navigation.replace("PracticeRound", { roundCode: createRoundCode(generateId(), ruleIds) });

  return (
    <ScreenFrame title={t("practice.title")} hasBackButton hasDemoStrip>
      {!isFinished && <RoundProgress caseIndex={caseIndex} roundCode={roundCode} />}
      <TapGuard key={caseIndex}>
        {isFinished ? (
          <RoundSummary
            round={round}
            roundCode={roundCode}
            answers={answers}
            onStartRound={startRound}
          />
        ) : (
          <PracticeQuestion
            entry={round[caseIndex]}
            answer={answers[caseIndex] ?? null}
            isLast={caseIndex === round.length - 1}
            onAnswer={(level) => setAnswers([...answers, level])}
            onNext={() => setCaseIndex(caseIndex + 1)}
          />
        )}
      </TapGuard>
      <DiscardGuard
        isActive={answers.length > 0 && !isFinished}
        title={t("practice.leave.title")}
        message={t("practice.leave.message", { roundCode })}
        cancelLabel={t("practice.leave.cancel")}
      />
    </ScreenFrame>
  );
}
