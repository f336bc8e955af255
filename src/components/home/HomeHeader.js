import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SINGLE_LINE_MAX_FONT_SCALE, SPACING, SYMBOL_SIZES } from "../../constants/theme";
import { useAccessibilityFocus } from "../../hooks/useAccessibilityFocus";
import { useLayout } from "../../hooks/useLayout";
import { useTheme } from "../../hooks/useTheme";
import { AppMark } from "../common/AppMark";
import { AppText } from "../common/AppText";
import { SafeEdges } from "../common/SafeEdges";

export function HomeHeader() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { hasRail } = useLayout();
  const isFocused = useIsFocused();
  const titleRef = useAccessibilityFocus(isFocused);

  return (
    <SafeEdges hasTop style={{ backgroundColor: colors.surface }}>
      {isFocused && <StatusBar style="auto" />}
      <View style={styles.row}>
        {!hasRail && <AppMark size={SYMBOL_SIZES.md} />}
        <View style={styles.text}>
          <AppText
            ref={titleRef}
            role="heading"
            size="heading"
            isBold
            maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
          >
            {t("app.name")}
          </AppText>
          <AppText size="caption" isSecondary maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}>
            {t("app.description")}
          </AppText>
        </View>
      </View>
    </SafeEdges>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  text: { flex: 1 },
});
