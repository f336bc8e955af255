import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING, SYMBOL_SIZES } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "./AppText";

/** A square with a short value. Without a `tone` it is the dashed placeholder of a blank value. */
export function Badge({ text, tone, label, size = SYMBOL_SIZES.sm }) {
  const { colors } = useTheme();
  const toneStyle = tone
    ? { backgroundColor: tone.fill }
    : [styles.blank, { borderColor: colors.outline }];
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.badge, { minWidth: size, minHeight: size }, toneStyle]}
    >
      <AppText size="small" isBold isCentered color={tone?.text ?? colors.secondaryText}>
        {tone ? text : "–"}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { justifyContent: "center", borderRadius: RADIUS.badge, paddingHorizontal: SPACING.xs },
  blank: { borderWidth: 1, borderStyle: "dashed" },
});
