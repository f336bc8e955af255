import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../constants/theme";
import { useLayout } from "../../hooks/useLayout";
import { useTheme } from "../../hooks/useTheme";
import { formatList } from "../../i18n/caseText";
import { AppText } from "../common/AppText";

/**
 * One property of two presets, tinted and marked with ≠ if `values` differ. `names` are the
 * presets' names, for screen readers. With `isStacked`, the label is above the values.
 */
export function ComparisonRow({ label, names, values, isStacked }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { isNarrow, isTextOnly } = useLayout();
  const isDifferent = values[0] !== values[1];
  const isInline = !isStacked && !isNarrow;
  const descriptions = values.map((value, index) =>
    t("common.labelAndValue", { label: names[index], value }),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={formatList(t, [
        label,
        t(isDifferent ? "compare.different" : "compare.same"),
        ...descriptions,
      ])}
      style={[
        styles.row,
        isInline && styles.inline,
        isDifferent && { backgroundColor: tones.info.fill },
      ]}
    >
      <AppText
        size="caption"
        color={isDifferent ? tones.info.text : undefined}
        isSecondary
        style={isInline && styles.cell}
      >
        {isDifferent ? t("compare.differentLabel", { label }) : label}
      </AppText>
      <View
        style={[styles.values, !isTextOnly && styles.valueColumns, isInline && styles.inlineValues]}
      >
        {(isTextOnly ? descriptions : values).map((value, index) => (
          <AppText
            key={names[index]}
            size="small"
            isBold={isDifferent && !isStacked}
            style={!isTextOnly && styles.cell}
          >
            {value}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: RADIUS.badge, padding: SPACING.sm },
  inline: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  values: { gap: SPACING.sm },
  valueColumns: { flexDirection: "row" },
  inlineValues: { flex: 2 },
  cell: { flex: 1 },
});
