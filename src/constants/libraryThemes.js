import { DefaultTheme } from "@react-navigation/native";
import { configureFonts, MD3DarkTheme, MD3LightTheme } from "react-native-paper";

import { FONTS } from "./theme";

// Each weight is a font family of its own, so fontWeight stays normal.
const REGULAR_FONT = { fontFamily: FONTS.regular, fontWeight: "400" };
const BOLD_FONT = { fontFamily: FONTS.bold, fontWeight: "400" };

export function createPaperTheme({ isDark, colors, tones }, isMotionReduced) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    animation: { scale: isMotionReduced ? 0 : 1 },
    // Letter spacing breaks the joins between Arabic letters.
    fonts: configureFonts({ config: { ...REGULAR_FONT, letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      secondaryContainer: tones.info.fill,
      onSecondaryContainer: tones.info.text,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: tones.neutral.fill,
      onSurfaceVariant: colors.secondaryText,
      surfaceDisabled: tones.neutral.fill,
      onSurfaceDisabled: tones.neutral.text,
      inverseSurface: tones.inverse.fill,
      inverseOnSurface: tones.inverse.text,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.error,
      backdrop: colors.backdrop,
    },
  };
}

export function createNavigationTheme({ isDark, colors }) {
  return {
    dark: isDark,
    fonts: { regular: REGULAR_FONT, medium: REGULAR_FONT, bold: BOLD_FONT, heavy: BOLD_FONT },
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
    },
  };
}
