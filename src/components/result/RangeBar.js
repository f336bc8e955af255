import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../constants/theme";
import { NUMBER_FIELDS } from "../../engine/caseFields";
import { getNews2Ranges } from "../../engine/news2";
import { useTheme } from "../../hooks/useTheme";

// Returns 0 to 1, the position of `value` within `range`.
function getRelativePosition(fieldName, range, value) {
  const min = Math.max(range.min, NUMBER_FIELDS[fieldName].min);
  const max = Math.min(range.max, NUMBER_FIELDS[fieldName].max);
  return (value - min) / (max - min);
}

/** The NEWS2 ranges of a vital sign, ascending from left to right in both languages. */
export function RangeBar({ fieldName, value }) {
  const { colors, pointTones, isRightToLeft } = useTheme();
  const direction = isRightToLeft ? styles.reversedRow : styles.row;

  return (
    <View aria-hidden style={[styles.bar, direction]}>
      {getNews2Ranges(fieldName).map((range) => {
        const position = getRelativePosition(fieldName, range, value);
        return (
          <View
            key={range.max}
            style={[styles.segment, direction, { backgroundColor: pointTones[range.points].fill }]}
          >
            {value >= range.min && value <= range.max && (
              <>
                <View style={{ flexGrow: position }} />
                <View
                  style={[
                    styles.marker,
                    { backgroundColor: colors.text, borderColor: colors.surface },
                  ]}
                />
                <View style={{ flexGrow: 1 - position }} />
              </>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  reversedRow: { flexDirection: "row-reverse" },
  bar: { gap: SPACING.xxs, paddingVertical: SPACING.xs },
  segment: {
    flex: 1,
    height: 6,
    alignItems: "center",
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.round,
  },
  marker: { width: 14, height: 14, borderWidth: 2, borderRadius: RADIUS.round },
});
