import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { BANNER_APPEARANCES } from "../../constants/bannerAppearances";
import { SPACING, SYMBOL_SIZES } from "../../constants/theme";
import { useLayout } from "../../hooks/useLayout";
import { formatRuleOutcomes, RULE_VALUES } from "../../i18n/ruleText";
import { AppText } from "../common/AppText";
import { AssessmentExamples } from "../common/AssessmentExamples";
import { Card } from "../common/Card";
import { IconCircle } from "../common/IconCircle";
import { OutcomeRow } from "../common/OutcomeRow";
import { StepMarker } from "../common/StepMarker";
import { PromptRules } from "./PromptRules";

const RULE_ICONS = {
  ...BANNER_APPEARANCES,
  reassessment: { toneName: "warning", icon: "eye" },
};
// These rules are named after the form field that the examples explain.
const RULE_IDS_WITH_EXAMPLES = ["lifesaving", "highRisk", "resources"];

export function RuleCard({ ruleId }) {
  const { t } = useTranslation();
  const { isTextOnly } = useLayout();
  const appearance = RULE_ICONS[ruleId];

  return (
    <Card>
      <View style={!isTextOnly && styles.header}>
        {appearance ? (
          <IconCircle
            name={appearance.icon}
            toneName={appearance.toneName}
            diameter={SYMBOL_SIZES.sm}
          />
        ) : (
          <StepMarker ruleId={ruleId} isActive />
        )}
        <AppText role="heading" size="title" isBold style={!isTextOnly && styles.title}>
          {t(`rule.${ruleId}.title`)}
        </AppText>
      </View>
      <AppText size="small" isSecondary>
        {t(`rule.${ruleId}.summary`, RULE_VALUES)}
      </AppText>
      {formatRuleOutcomes(t, ruleId).map((outcome) => (
        <OutcomeRow key={outcome.text} {...outcome} />
      ))}
      {RULE_IDS_WITH_EXAMPLES.includes(ruleId) && (
        <>
          <Divider bold />
          <AssessmentExamples fieldName={ruleId} />
        </>
      )}
      {ruleId === "reassessment" && <PromptRules />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  title: { flex: 1 },
});
