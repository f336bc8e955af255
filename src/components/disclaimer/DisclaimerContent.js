import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING, SYMBOL_SIZES } from "../../constants/theme";
import { AppMark } from "../common/AppMark";
import { AppText } from "../common/AppText";
import { FeatureList } from "../common/FeatureList";
import { Footnote } from "../common/Footnote";

const STATEMENT_ICONS = {
  demo: "school-outline",
  notDevice: "medkit-outline",
  noRealData: "shield-checkmark-outline",
};

export function DisclaimerContent() {
  const { t } = useTranslation();
  const statements = Object.entries(STATEMENT_ICONS).map(([name, icon]) => ({
    icon,
    title: t(`disclaimer.${name}.title`),
    message: t(`disclaimer.${name}.message`),
  }));

  return (
    <>
      <View style={styles.brand}>
        <AppMark size={SYMBOL_SIZES.lg} />
        <AppText role="heading" size="display" isBold isCentered style={styles.name}>
          {t("app.name")}
        </AppText>
        <AppText isSecondary isCentered>
          {t("app.tagline")}
        </AppText>
      </View>
      <FeatureList items={statements} />
      <Footnote icon="cloud-offline-outline" text={t("disclaimer.offline")} isCentered />
    </>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: "center", paddingVertical: SPACING.sm },
  name: { marginTop: SPACING.sm },
});
