import { StyleSheet, View } from "react-native";

import { ICON_SIZES, RADIUS, SPACING } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

export function Pill({ toneName, icon, label }) {
  const { fill, text } = useTheme().tones[toneName];
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={ICON_SIZES.sm} color={text} />}
      <AppText size="caption" isBold color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    maxWidth: "100%",
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
