import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ACUITY_APPEARANCES } from "../../constants/acuityAppearances";
import { RADIUS, SPACING, TEXT_SIZES, TOUCH_TARGET_SIZE } from "../../constants/theme";
import { LEVELS } from "../../engine/caseFields";
import { compareAcuity } from "../../engine/compareAcuity";
import { useLayout } from "../../hooks/useLayout";
import { useTheme } from "../../hooks/useTheme";
import { formatList } from "../../i18n/caseText";
import { formatReviewFilter } from "../../i18n/reviewText";
import { AppText } from "../common/AppText";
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

function RowAxisLabel() {
  const { t } = useTranslation();
  const { isRightToLeft } = useTheme();
  const { fontScale } = useLayout();
  const rotation = { transform: [{ rotate: isRightToLeft ? "90deg" : "-90deg" }] };

  return (
    <View
      aria-hidden
      style={[styles.rowAxis, { width: TEXT_SIZES.caption.lineHeight * fontScale }]}
    >
      <View style={[styles.rowAxisLabel, rotation]}>
        <AppText size="caption" isSecondary isCentered>
          {t("level.suggestedLevel")}
        </AppText>
      </View>
    </View>
  );
}

export function AgreementMatrix({ countsByLevel, onOpen }) {
  const { t } = useTranslation();
  return (
    <View style={styles.frame}>
      <RowAxisLabel />
      <View style={styles.matrix}>
        <View aria-hidden style={styles.row}>
          <View style={styles.corner} />
          <AppText size="caption" isSecondary isCentered style={styles.columnAxisLabel}>
            {t("level.finalLevel")}
          </AppText>
        </View>
        <View aria-hidden style={[styles.row, styles.headerRow]}>
          <View style={styles.corner} />
          {LEVELS.map((level) => (
            <View key={level} style={styles.cell}>
              <LevelBadge level={level} />
            </View>
          ))}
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
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends into the card's padding, so that six 48-point columns fit a 360-point screen.
  frame: { flexDirection: "row", marginStart: -SPACING.md, marginEnd: -SPACING.sm },
  matrix: { flex: 1, gap: SPACING.xxs },
  row: { flexDirection: "row", gap: SPACING.xxs },
  cell: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: RADIUS.control },
  headerRow: { paddingVertical: SPACING.xs },
  corner: { flex: 1 },
  columnAxisLabel: { flex: LEVELS.length },
  rowAxis: { alignItems: "center", justifyContent: "center", paddingTop: TOUCH_TARGET_SIZE },
  // Before rotation, the label is as wide as the rows are high.
  rowAxisLabel: { width: LEVELS.length * TOUCH_TARGET_SIZE },
});
