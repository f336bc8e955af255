import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/theme";
import { getRulePath } from "../../engine/rulePath";
import { useLayout } from "../../hooks/useLayout";
import { useOpenRule } from "../../hooks/useOpenRule";
import { useTheme } from "../../hooks/useTheme";
import { formatRuleStep } from "../../i18n/evaluationText";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { LevelBadge } from "../common/LevelBadge";
import { StepMarker } from "../common/StepMarker";
import { Touchable } from "../common/Touchable";

function RuleStep({ step, record, isLast }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isTextOnly } = useLayout();
  const openRule = useOpenRule();
  const { sentences, detail } = formatRuleStep(t, step, record);
  const isMatched = step.level !== null;

  return (
    <Touchable
      accessibilityHint={t("rules.openHint")}
      onPress={() => openRule(step.ruleId)}
      style={styles.step}
    >
      <View style={styles.track}>
        <StepMarker ruleId={step.ruleId} isActive={isMatched} />
        {!isLast && <View style={[styles.line, { backgroundColor: colors.divider }]} />}
      </View>
      <View style={[styles.text, !isLast && styles.textGap]}>
        {sentences.map((sentence) => (
          <AppText key={sentence} size="small" isBold={isMatched} isSecondary={!isMatched}>
            {sentence}
          </AppText>
        ))}
        {detail && (
          <AppText size={isMatched ? "small" : "caption"} isSecondary>
            {detail}
          </AppText>
        )}
      </View>
      {isMatched && !isTextOnly && (
        <View>
          <LevelBadge level={step.level} />
        </View>
      )}
    </Touchable>
  );
}

export function RulePathCard({ record }) {
  const { t } = useTranslation();
  const steps = getRulePath(record.evaluation);
  return (
    <Card
      icon="git-branch-outline"
      title={t("rulePath.title")}
      accessory={
        <AppText size="caption" isSecondary>
          {t("rulePath.hint")}
        </AppText>
      }
    >
      <View>
        {steps.map((step, index) => (
          <RuleStep
            key={step.ruleId}
            step={step}
            record={record}
            isLast={index === steps.length - 1}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", gap: SPACING.md },
  track: { alignItems: "center" },
  line: { flex: 1, width: 2 },
  text: { flex: 1, paddingTop: SPACING.xs },
  textGap: { paddingBottom: SPACING.md },
});
