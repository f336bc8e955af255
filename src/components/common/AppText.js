import { memo } from "react";
import { StyleSheet, Text } from "react-native";

import { FONTS, TEXT_SIZES } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { formatBidiText } from "../../i18n/formatBidiText";

/** The only text component. Text with `isUserText` is rendered unchanged, in its own direction. */
export const AppText = memo(function AppText({
  size = "body",
  color,
  isBold,
  isSecondary,
  isCentered,
  isUserText,
  style,
  children,
  ...textProps
}) {
  const { colors, isRightToLeft } = useTheme();
  const isFormatted = typeof children === "string" && !isUserText;

  return (
    <Text
      style={[
        sizeStyles[size],
        isBold ? styles.bold : styles.regular,
        isCentered ? styles.centered : styles.start,
        { color: color ?? (isSecondary ? colors.secondaryText : colors.text) },
        style,
      ]}
      {...textProps}
    >
      {isFormatted ? formatBidiText(children, isRightToLeft) : children}
    </Text>
  );
});

const sizeStyles = StyleSheet.create(TEXT_SIZES);

const styles = StyleSheet.create({
  regular: { fontFamily: FONTS.regular },
  bold: { fontFamily: FONTS.bold },
  // React Native swaps left and right in a right-to-left layout.
  start: { textAlign: "left" },
  centered: { textAlign: "center" },
});
