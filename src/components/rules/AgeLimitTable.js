import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../constants/theme";
import { AGE_LIMIT_OPERATORS, AGE_LIMITS } from "../../engine/promptThresholds";
import { useLayout } from "../../hooks/useLayout";
import { useTheme } from "../../hooks/useTheme";
import { formatList } from "../../i18n/caseText";
import { formatAgeRange, formatCondition } from "../../i18n/ruleText";
import { AppText } from "../common/AppText";
import { BulletList } from "../common/BulletList";

const FIELD_NAMES = Object.keys(AGE_LIMIT_OPERATORS);

function describeRow(t, limits) {
  const conditions = FIELD_NAMES.map((fieldName) =>
    formatCondition(t, {
      fieldName,
      operator: AGE_LIMIT_OPERATORS[fieldName],
      limit: limits[fieldName],
    }),
  );
  return t("rules.ageLimits.row", {
    ages: formatAgeRange(limits),
    conditions: formatList(t, conditions),
  });
}

/** A table, or one sentence per age group where five columns do not fit. */
export function AgeLimitTable() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow } = useLayout();

  if (isNarrow) {
    return <BulletList items={AGE_LIMITS.map((limits) => describeRow(t, limits))} />;
  }
  return (
    <View style={[styles.table, { borderColor: colors.divider }]}>
      <View aria-hidden style={[styles.row, { backgroundColor: colors.background }]}>
        {["ageYears", ...FIELD_NAMES].map((fieldName) => (
          <AppText key={fieldName} size="caption" isSecondary isCentered style={styles.cell}>
            {t(`rules.ageLimits.${fieldName}`)}
          </AppText>
        ))}
      </View>
      {AGE_LIMITS.map((limits) => (
        <View
          key={limits.minAge}
          accessible
          role="img"
          aria-label={describeRow(t, limits)}
          style={[styles.row, styles.bodyRow, { borderTopColor: colors.divider }]}
        >
          <AppText size="small" isBold isCentered style={styles.cell}>
            {formatAgeRange(limits)}
          </AppText>
          {FIELD_NAMES.map((fieldName) => (
            <AppText key={fieldName} size="small" isCentered style={styles.cell}>
              {limits[fieldName]}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { borderWidth: 1, borderRadius: RADIUS.control, overflow: "hidden" },
  row: { flexDirection: "row", alignItems: "center", paddingVertical: SPACING.sm },
  bodyRow: { borderTopWidth: 1 },
  cell: { flex: 1, paddingHorizontal: SPACING.xxs },
});
