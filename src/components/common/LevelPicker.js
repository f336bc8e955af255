import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LEVEL_TONES, RADIUS, SPACING } from "../../constants/theme";
import { LEVELS } from "../../engine/caseFields";
import { useLayout } from "../../hooks/useLayout";
import { useTheme } from "../../hooks/useTheme";
import { formatLevel, formatList } from "../../i18n/caseText";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

/**
 * A radio group of the five levels. `captions` maps a level to the text below it. `filledLevel`
 * has its level colour and defaults to `value`; a different `value` is outlined.
 */
export function LevelPicker({ label, value, filledLevel = value, captions, isDisabled, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow } = useLayout();

  const getBoxStyle = (level) => {
    if (level === filledLevel) {
      return { backgroundColor: LEVEL_TONES[level].fill, borderColor: LEVEL_TONES[level].fill };
    }
    return level === value
      ? [styles.outlinedBox, { borderColor: colors.text }]
      : { borderColor: colors.outline };
  };
  const captionedLevels = LEVELS.filter((level) => captions[level]);

  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label={label} style={[styles.row, isNarrow && styles.narrowRow]}>
        {LEVELS.map((level) => (
          <Touchable
            key={level}
            role="radio"
            aria-checked={level === value}
            aria-label={formatLevel(t, level)}
            accessibilityHint={captions[level]}
            disabled={isDisabled}
            onPress={() => onChange(level)}
            style={styles.option}
          >
            <View style={[styles.box, getBoxStyle(level)]}>
              <AppText
                size="heading"
                isBold
                isCentered
                color={level === filledLevel ? LEVEL_TONES[level].text : colors.text}
              >
                {level}
              </AppText>
              <View style={[styles.colorBar, { backgroundColor: LEVEL_TONES[level].fill }]} />
            </View>
            {!isNarrow && (
              <AppText
                size="caption"
                isCentered
                isSecondary={level !== value}
                style={styles.caption}
              >
                {captions[level] ?? " "}
              </AppText>
            )}
          </Touchable>
        ))}
      </View>
      {isNarrow && captionedLevels.length > 0 && (
        <AppText size="caption" isSecondary>
          {formatList(
            t,
            captionedLevels.map((level) =>
              t("common.labelAndValue", { label: captions[level], value: level }),
            ),
          )}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.xs },
  row: { flexDirection: "row", gap: SPACING.sm },
  narrowRow: { gap: SPACING.xs },
  option: { flex: 1, gap: SPACING.xs },
  box: {
    minHeight: 56,
    flexGrow: 1,
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: RADIUS.control,
    overflow: "hidden",
  },
  outlinedBox: { borderWidth: 3 },
  colorBar: { position: "absolute", start: 0, end: 0, bottom: 0, height: 5 },
  caption: { marginHorizontal: -SPACING.xs },
});
