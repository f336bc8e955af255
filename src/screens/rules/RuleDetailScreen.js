import { useTranslation } from "react-i18next";

import { AppText } from "../../components/common/AppText";
import { ScreenFrame } from "../../components/common/ScreenFrame";
import { ScreenScroll } from "../../components/common/ScreenScroll";
import { DifferencesCard } from "../../components/rules/DifferencesCard";
import { News2Section } from "../../components/rules/News2Section";
import { RuleCard } from "../../components/rules/RuleCard";
import { RULE_DIFFERENCES } from "../../i18n/ruleText";

export function RuleDetailScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { ruleId } = params;

  return (
    <ScreenFrame title={t("rules.detailTitle")} hasBackButton>
      <ScreenScroll hasBottomInset>
        <RuleCard ruleId={ruleId} />
        {ruleId in RULE_DIFFERENCES && <DifferencesCard differences={RULE_DIFFERENCES[ruleId]} />}
        {ruleId === "news2Floor" && <News2Section />}
        <AppText size="caption" isSecondary>
          {t("rules.credits")}
        </AppText>
      </ScreenScroll>
    </ScreenFrame>
  );
}
