import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/theme";
import { MIN_KAPPA_DECISIONS } from "../../engine/agreement";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";

export function KappaCard({ kappa, unavailableReason }) {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const explanation =
    kappa === null
      ? t(`review.kappa.${unavailableReason}`, { minimum: MIN_KAPPA_DECISIONS })
      : t("review.kappa.explanation");

  return (
    <Card>
      <View accessible style={!isNarrow && styles.row}>
        {kappa !== null && (
          <AppText size="display" isBold>
            {/* Rounding first turns a tiny negative value into 0.00 instead of -0.00. */}
            {(Math.round(kappa * 100) / 100).toFixed(2)}
          </AppText>
        )}
        <View style={!isNarrow && styles.text}>
          <AppText size="small" isBold>
            {t("review.kappa.title")}
          </AppText>
          <AppText size="caption" isSecondary>
            {explanation}
          </AppText>
          <AppText size="caption" isSecondary>
            {t("review.kappa.caveat")}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  text: { flex: 1 },
});
