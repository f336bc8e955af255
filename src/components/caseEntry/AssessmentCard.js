import { useTranslation } from "react-i18next";

import { evaluateCase } from "../../engine/evaluateCase";
import { useDeferredCaseForm } from "../../hooks/useCaseForm";
import { formatPrompts } from "../../i18n/evaluationText";
import { selectIsValid } from "../../stores/createCaseFormStore";
import { Card } from "../common/Card";
import { PromptCard } from "../result/PromptCard";
import { ChoiceField } from "./ChoiceField";
import { FlagField } from "./FlagField";
import { HelpLink } from "./HelpLink";

function LivePrompts() {
  const { t } = useTranslation();
  const prompts = useDeferredCaseForm((state) =>
    selectIsValid(state)
      ? formatPrompts(t, state.values, evaluateCase(state.values, null).suggestedLevel)
      : [],
  );
  return <PromptCard title={t("prompt.formTitle")} prompts={prompts} />;
}

export function AssessmentCard() {
  const { t } = useTranslation();
  return (
    <Card
      icon="git-branch-outline"
      title={t("caseEntry.assessment")}
      accessory={<HelpLink topic="flags" fieldNames={["lifesaving", "highRisk"]} />}
    >
      <FlagField fieldName="lifesaving" />
      <FlagField fieldName="highRisk" />
      <ChoiceField
        fieldName="resources"
        labelAccessory={<HelpLink topic="resources" fieldNames={["resources"]} />}
      />
      {/* Below the controls, so that a prompt does not move them under the finger. */}
      <LivePrompts />
    </Card>
  );
}
