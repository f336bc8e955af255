import { useTranslation } from "react-i18next";

import { LEVELS } from "../../engine/caseFields";
import { RULE_DIFFERENCES } from "../../i18n/ruleText";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { OutcomeRow } from "../common/OutcomeRow";
import { DifferencesCard } from "./DifferencesCard";
import { RuleCard } from "./RuleCard";

const ESI_RULE_IDS = ["lifesaving", "highRisk", "resources", "dangerZone"];

export function EsiSection() {
  const { t } = useTranslation();
  return (
    <>
      {ESI_RULE_IDS.map((ruleId) => (
        <RuleCard key={ruleId} ruleId={ruleId} />
      ))}
      <Card icon="layers-outline" title={t("rules.esi.levels")}>
        {LEVELS.map((level) => (
          <OutcomeRow key={level} text={t(`level.name.${level}`)} level={level} />
        ))}
        <AppText size="caption" isSecondary>
          {t("rules.esi.levelNames")}
        </AppText>
      </Card>
      <DifferencesCard differences={Object.values(RULE_DIFFERENCES).flat()} />
    </>
  );
}
