import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../constants/theme";
import { LEVELS } from "../../engine/caseFields";
import { useLayout } from "../../hooks/useLayout";
import { useTheme } from "../../hooks/useTheme";
import { AppButton } from "../common/AppButton";
import { AppText } from "../common/AppText";

function LevelBars() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.bars}>
      {LEVELS.map((level) => (
        <View
          key={level}
          style={[styles.bar, { width: 102 - level * 14, backgroundColor: colors.onHeader }]}
        >
          <AppText size="caption" isBold color={colors.header} allowFontScaling={false}>
            {level}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function NewCaseCard({ onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow } = useLayout();

  return (
    <View style={[styles.card, { backgroundColor: colors.header }]}>
      <View style={styles.content}>
        <AppText role="heading" size="heading" isBold color={colors.onHeader}>
          {t("home.heroTitle")}
        </AppText>
        <AppText size="small" color={colors.onHeader}>
          {t("home.heroMessage")}
        </AppText>
        <AppButton
          label={t("common.newCase")}
          icon="add"
          variant="onHeader"
          onPress={onPress}
          style={styles.button}
        />
      </View>
      {!isNarrow && <LevelBars />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    borderRadius: RADIUS.card,
    padding: SPACING.lg,
  },
  content: { flex: 1 },
  button: { alignSelf: "flex-start", marginTop: SPACING.md },
  bars: { alignItems: "flex-end", gap: SPACING.xs },
  bar: { alignItems: "flex-end", borderRadius: RADIUS.round, paddingHorizontal: SPACING.sm },
});
