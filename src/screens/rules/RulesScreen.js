import { useTranslation } from "react-i18next";

import { AppText } from "../../components/common/AppText";
import { FilterTabs } from "../../components/common/FilterTabs";
import { ScreenFrame } from "../../components/common/ScreenFrame";
import { ScreenScroll } from "../../components/common/ScreenScroll";
import { PresetsSection } from "../../components/presets/PresetsSection";
import { EsiSection } from "../../components/rules/EsiSection";
import { News2Section } from "../../components/rules/News2Section";
import { SafetySection } from "../../components/rules/SafetySection";
import { useLayout } from "../../hooks/useLayout";
import { RULE_VALUES } from "../../i18n/ruleText";

const SECTIONS = {
  news2: News2Section,
  esi: EsiSection,
  safety: SafetySection,
  presets: PresetsSection,
};

export function RulesScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { hasRail } = useLayout();
  const section = params?.section ?? "news2";
  const Section = SECTIONS[section];

  return (
    <ScreenFrame title={t("tab.Rules")}>
      <FilterTabs
        options={Object.keys(SECTIONS).map((value) => ({ value, label: t(`rules.${value}.tab`) }))}
        value={section}
        onChange={(value) => navigation.setParams({ section: value })}
      />
      <ScreenScroll key={section} hasBottomInset={hasRail}>
        <AppText size="small" isSecondary>
          {t(`rules.${section}.introduction`, RULE_VALUES)}
        </AppText>
        <Section />
        <AppText size="caption" isSecondary>
          {t("rules.credits")}
        </AppText>
      </ScreenScroll>
    </ScreenFrame>
  );
}
