import { memo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Chip } from "react-native-paper";

import {
  FONTS,
  RADIUS,
  SINGLE_LINE_MAX_FONT_SCALE,
  SPACING,
  TEXT_SIZES,
  TOUCH_TARGET_SIZE,
} from "../../constants/theme";
import { COMPLAINT_CODES } from "../../data/complaints";
import { useTheme } from "../../hooks/useTheme";
import { formatComplaint } from "../../i18n/caseText";

/** The listed complaints: one scrolling row, or all of them when `isExpanded`. */
export const ComplaintChips = memo(function ComplaintChips({ selectedCode, isExpanded, onSelect }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const selectedStyle = { backgroundColor: tones.info.fill, borderColor: colors.primary };
  const selectedTextStyle = { color: tones.info.text, fontFamily: FONTS.bold };

  const chips = COMPLAINT_CODES.map((code) => {
    const isSelected = code === selectedCode;
    return (
      <Chip
        key={code}
        mode="outlined"
        selected={isSelected}
        showSelectedCheck={false}
        maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
        onPress={() => onSelect(code, formatComplaint(t, code))}
        style={[styles.chip, isSelected ? selectedStyle : { borderColor: colors.divider }]}
        textStyle={[styles.text, isSelected ? selectedTextStyle : { color: colors.text }]}
      >
        {formatComplaint(t, code)}
      </Chip>
    );
  });

  return isExpanded ? (
    <View style={styles.grid}>{chips}</View>
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.row}
    >
      {chips}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  // The row scrolls to the edges of the card.
  scroll: { marginHorizontal: -SPACING.lg },
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  chip: { borderRadius: RADIUS.round, maxWidth: "100%" },
  text: {
    ...TEXT_SIZES.small,
    marginVertical: (TOUCH_TARGET_SIZE - TEXT_SIZES.small.lineHeight) / 2,
  },
});
