import { StyleSheet } from "react-native";

import { SPACING, TOUCH_TARGET_SIZE } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

export function LinkButton({ label, style, ...touchableProps }) {
  const { colors } = useTheme();
  return (
    <Touchable style={[styles.link, style]} {...touchableProps}>
      <AppText size="small" isBold color={colors.primary}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: TOUCH_TARGET_SIZE,
    justifyContent: "center",
    flexShrink: 1,
    paddingVertical: SPACING.md,
  },
});
