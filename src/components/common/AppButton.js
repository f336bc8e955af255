import { StyleSheet } from "react-native";
import { Button } from "react-native-paper";

import {
  CONTROL_HEIGHT,
  FONTS,
  RADIUS,
  SINGLE_LINE_MAX_FONT_SCALE,
  SPACING,
  TEXT_SIZES,
  TOUCH_TARGET_SIZE,
} from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { formatBidiText } from "../../i18n/formatBidiText";

function getVariantProps(variant, { colors, tones }) {
  return {
    primary: { mode: "contained", rippleColor: colors.pressedOverlay },
    outline: { mode: "outlined", textColor: colors.primary },
    dangerOutline: { mode: "outlined", textColor: colors.error },
    danger: {
      mode: "contained",
      rippleColor: colors.pressedOverlay,
      buttonColor: tones.destructive.fill,
      textColor: tones.destructive.text,
    },
    onHeader: { mode: "contained", buttonColor: colors.onHeader, textColor: colors.header },
  }[variant];
}

export function AppButton({
  label,
  variant = "primary",
  icon,
  isDisabled,
  isBusy,
  onPress,
  style,
}) {
  const theme = useTheme();
  const variantProps = getVariantProps(variant, theme);

  return (
    <Button
      {...variantProps}
      compact
      icon={icon}
      disabled={isDisabled}
      loading={isBusy}
      onPress={() => onPress()}
      accessibilityLabel={label}
      maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
      style={[styles.button, { borderColor: variantProps.textColor }, style]}
      contentStyle={[styles.content, variantProps.mode === "contained" && styles.borderlessContent]}
      labelStyle={styles.label}
    >
      {formatBidiText(label, theme.isRightToLeft)}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.control, maxWidth: "100%" },
  content: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.sm },
  borderlessContent: { minHeight: CONTROL_HEIGHT },
  label: { ...TEXT_SIZES.body, fontFamily: FONTS.bold, marginVertical: SPACING.sm },
});
