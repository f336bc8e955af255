import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../constants/theme";
import { getNews2Ranges } from "../../engine/news2";
import { useLayout } from "../../hooks/useLayout";
import { useTheme } from "../../hooks/useTheme";
import { formatFieldValue, formatList } from "../../i18n/caseText";
import { formatRange } from "../../i18n/ruleText";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";

function getCells(t, { fieldName, ranges, choices }) {
  if (ranges) {
    return getNews2Ranges(fieldName).map((range) => ({
      text: formatRange(fieldName, range),
      points: range.points,
    }));
  }
  return choices.map(({ values, points }) => ({
    text: values.length > 1 ? formatList(t, values) : formatFieldValue(t, fieldName, values[0]),
    points,
  }));
}

/** The points of one NEWS2 parameter. Ranges ascend from left to right in both languages. */
export function News2ParameterCard({ parameter }) {
  const { t } = useTranslation();
  const { pointTones, isRightToLeft } = useTheme();
  const { isNarrow } = useLayout();
  const { fieldName, ranges } = parameter;
  const rowStyle = isRightToLeft && ranges ? styles.reversedRow : styles.row;

  return (
    <Card
      title={fieldName === "spo2" ? t("rules.news2.spo2Scale") : t(`field.${fieldName}.label`)}
      accessory={
        ranges && (
          <AppText size="caption" isSecondary>
            {t(`rules.news2.unit.${fieldName}`)}
          </AppText>
        )
      }
      style={styles.card}
    >
      <View style={[styles.cells, !isNarrow && rowStyle]}>
        {getCells(t, parameter).map(({ text, points }) => (
          <View
            key={text}
            accessible
            role="img"
            aria-label={formatList(t, [text, t("news2.points", { count: points })])}
            style={[
              isNarrow ? styles.listCell : styles.cell,
              { backgroundColor: pointTones[points].fill },
            ]}
          >
            <AppText size="caption" color={pointTones[points].text}>
              {text}
            </AppText>
            <AppText isBold color={pointTones[points].text}>
              {points}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, gap: SPACING.sm },
  cells: { gap: SPACING.xxs },
  row: { flexDirection: "row" },
  reversedRow: { flexDirection: "row-reverse" },
  cell: {
    flexGrow: 1,
    minWidth: 40,
    alignItems: "center",
    borderRadius: RADIUS.badge,
    padding: SPACING.xs,
  },
  listCell: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    borderRadius: RADIUS.badge,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
