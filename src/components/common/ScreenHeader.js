import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SINGLE_LINE_MAX_FONT_SCALE, SPACING, TOUCH_TARGET_SIZE } from "../../constants/theme";
import { useAccessibilityFocus } from "../../hooks/useAccessibilityFocus";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { SafeEdges } from "./SafeEdges";

/** `action` is an optional { icon, label, onPress } button at the end of the header. */
export function ScreenHeader({ title, hasBackButton, action }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const titleRef = useAccessibilityFocus(isFocused);

  return (
    <SafeEdges hasTop style={{ backgroundColor: colors.header }}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.row}>
        <View style={styles.side}>
          {hasBackButton && (
            <IconButton
              icon="chevron-back"
              label={t("common.back")}
              color={colors.onHeader}
              onPress={() => navigation.goBack()}
            />
          )}
        </View>
        <AppText
          ref={titleRef}
          role="heading"
          size="heading"
          isBold
          isCentered
          color={colors.onHeader}
          maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.side}>
          {action && <IconButton {...action} color={colors.onHeader} />}
        </View>
      </View>
    </SafeEdges>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", minHeight: 52, paddingHorizontal: SPACING.sm },
  side: { width: TOUCH_TARGET_SIZE },
  title: { flex: 1 },
});
