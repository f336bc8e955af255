import { StyleSheet, View } from "react-native";

import { CENTERED_COLUMN, SPACING } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { SafeEdges } from "./SafeEdges";

/** The fixed bar at the bottom of a screen. */
export function ActionBar({ children }) {
  const { colors } = useTheme();
  return (
    <SafeEdges
      hasBottom
      style={[styles.bar, { backgroundColor: colors.surface, borderTopColor: colors.divider }]}
    >
      <View style={styles.content}>{children}</View>
    </SafeEdges>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  content: {
    ...CENTERED_COLUMN,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    gap: SPACING.sm,
  },
});
