import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { ACUITY_APPEARANCES } from "../../constants/acuityAppearances";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "../../constants/theme";
import { LEVELS } from "../../engine/caseFields";
import { compareAcuity } from "../../engine/override";
import { useLayout } from "../../hooks/useLayout";
import { useTheme } from "../../hooks/useTheme";
import { formatList } from "../../i18n/caseText";
import { formatReviewFilter } from "../../i18n/reviewText";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { LevelBadge } from "../common/LevelBadge";
import { Touchable } from "../common/Touchable";

/** Opens the `count` cases that match `filter`; it is disabled if there are none. */
function MatrixButton({ filter, count, onOpen, style, children }) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={formatList(t, [formatReviewFilter(t, filter), t("common.caseCount", { count })])}
      disabled={count === 0}
      onPress={() => onOpen(filter)}
      style={[styles.cell, style]}
    >
      {children}
    </Touchable>
  );
}

function MatrixRow({ suggestedLevel, counts, onOpen }) {
  const { colors, tones } = useTheme();
  const rowTotal = counts.reduce((sum, count) => sum + count, 0);

  return (
    <View style={styles.row}>
      <MatrixButton filter={{ suggestedLevel }} count={rowTotal} onOpen={onOpen}>
        <LevelBadge level={suggestedLevel} />
      </MatrixButton>
      {LEVELS.map((finalLevel) => {
        const count = counts[finalLevel - 1];
        const tone = tones[ACUITY_APPEARANCES[compareAcuity(finalLevel, suggestedLevel)].toneName];
        return (
          <MatrixButton
            key={finalLevel}
            filter={{ suggestedLevel, finalLevel }}
            count={count}
            onOpen={onOpen}
            style={{ backgroundColor: count > 0 ? tone.fill : colors.background }}
          >
            {count > 0 && (
              <AppText isBold color={tone.text}>
                {count}
              </AppText>
            )}
          </MatrixButton>
        );
      })}
    </View>
  );
}

export function AgreementMatrix({ countsByLevel, onOpen }) {
  const { t } = useTranslation();
  const { fontScale } = useLayout();
  const minWidth = (LEVELS.length + 1) * (TOUCH_TARGET_SIZE * Math.max(fontScale, 1) + SPACING.xxs);

  return (
    <Card icon="grid-outline" title={t("review.matrix.title")}>
      <ScrollView horizontal contentContainerStyle={styles.scrollContent}>
        <View style={[styles.matrix, { width: minWidth }]}>
          <View aria-hidden style={styles.row}>
            <View style={styles.corner} />
            <AppText size="caption" isSecondary isCentered style={styles.axisLabel}>
              {t("level.finalLevel")}
            </AppText>
          </View>
          <View aria-hidden style={styles.row}>
            <View style={styles.corner} />
            {LEVELS.map((level) => (
              <View key={level} style={styles.cell}>
                <LevelBadge level={level} />
              </View>
            ))}
            <AppText size="caption" isSecondary style={styles.rowAxisLabel}>
              {t("level.suggested")}
            </AppText>
          </View>
          {LEVELS.map((level) => (
            <MatrixRow
              key={level}
              suggestedLevel={level}
              counts={countsByLevel[level - 1]}
              onOpen={onOpen}
            />
          ))}
        </View>
      </ScrollView>
      <AppText size="caption" isSecondary>
        {t("review.matrix.hint")}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  matrix: { flexGrow: 1, gap: SPACING.xxs },
  row: { flexDirection: "row", gap: SPACING.xxs },
  cell: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: RADIUS.control },
  corner: { flex: 1 },
  axisLabel: { flex: LEVELS.length },
  rowAxisLabel: { position: "absolute", start: 0, bottom: 0 },
});
