import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/theme";
import { CLINICAL_FIELD_NAMES } from "../../engine/caseFields";
import { getRulePath, PATH_RULE_IDS } from "../../engine/rulePath";
import { useLayout } from "../../hooks/useLayout";
import { formatFieldValue } from "../../i18n/caseText";
import { formatNews2Total, formatRuleStepParagraph } from "../../i18n/evaluationText";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { LevelBadge } from "../common/LevelBadge";
import { ComparisonRow } from "./ComparisonRow";

function findStep(record, ruleId) {
  return getRulePath(record.evaluation).find((step) => step.ruleId === ruleId);
}

function formatStepCell(t, record, ruleId) {
  const step = findStep(record, ruleId);
  return step ? formatRuleStepParagraph(t, step, record) : t("compare.stepNotUsed");
}

function ColumnHeadings({ records, hasLabelColumn }) {
  const { t } = useTranslation();

  // Without columns, each value is preceded by the name of its preset.
  if (useLayout().isTextOnly) {
    return null;
  }
  return (
    <View style={styles.headings}>
      {hasLabelColumn && <View style={styles.heading} />}
      {records.map(({ nameKey, evaluation }) => (
        <View key={nameKey} accessible style={styles.heading}>
          <LevelBadge level={evaluation.suggestedLevel} />
          <AppText size="small" isBold style={styles.name}>
            {t(nameKey)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** The values and the rule paths of two preset `records`, side by side. */
export function PresetComparison({ records }) {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const names = records.map(({ nameKey }) => t(nameKey));
  const ruleIds = PATH_RULE_IDS.filter((ruleId) =>
    records.some((record) => findStep(record, ruleId)),
  );

  return (
    <>
      <Card
        icon="list-outline"
        title={t("compare.values")}
        accessory={
          <AppText size="caption" isSecondary>
            {t("compare.legend")}
          </AppText>
        }
      >
        <View style={styles.table}>
          <ColumnHeadings records={records} hasLabelColumn={!isNarrow} />
          {CLINICAL_FIELD_NAMES.map((fieldName) => (
            <ComparisonRow
              key={fieldName}
              label={t(`field.${fieldName}.label`)}
              names={names}
              values={records.map(({ triageCase }) =>
                formatFieldValue(t, fieldName, triageCase[fieldName]),
              )}
            />
          ))}
          <ComparisonRow
            label={t("news2.name")}
            names={names}
            values={records.map(({ evaluation }) => formatNews2Total(t, evaluation))}
          />
        </View>
      </Card>
      <Card icon="git-branch-outline" title={t("compare.rulePaths")}>
        <View style={styles.table}>
          <ColumnHeadings records={records} />
          {ruleIds.map((ruleId) => (
            <ComparisonRow
              key={ruleId}
              label={t(`rule.${ruleId}.title`)}
              names={names}
              values={records.map((record) => formatStepCell(t, record, ruleId))}
              isStacked
            />
          ))}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.xxs, marginHorizontal: -SPACING.sm },
  headings: {
    flexDirection: "row",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  heading: { flex: 1, alignItems: "flex-start", gap: SPACING.xs },
  name: { maxWidth: "100%" },
});
