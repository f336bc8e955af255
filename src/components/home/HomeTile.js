import { StyleSheet, View } from "react-native";

import { CARD_SHADOW, RADIUS, SPACING } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "../common/AppText";
import { IconCircle } from "../common/IconCircle";
import { Touchable } from "../common/Touchable";

export function HomeTile({ icon, title, subtitle, onPress, testID }) {
  const { colors } = useTheme();
  return (
    <Touchable
      testID={testID}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.surface }]}
    >
      <IconCircle name={icon} />
      <View style={styles.text}>
        <AppText isBold>{title}</AppText>
        <AppText size="caption" isSecondary>
          {subtitle}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    borderRadius: RADIUS.card,
    padding: SPACING.md,
    boxShadow: CARD_SHADOW,
  },
  text: { flex: 1 },
});
