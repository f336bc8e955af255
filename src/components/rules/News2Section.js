import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/theme";
import { NEWS2_PARAMETERS } from "../../engine/thresholds";
import { RULE_VALUES } from "../../i18n/ruleText";
import { AppText } from "../common/AppText";
import { BulletList } from "../common/BulletList";
import { Card } from "../common/Card";
import { BandPill } from "../result/BandPill";
import { News2ParameterCard } from "./News2ParameterCard";

const BANDS = ["low", "lowMedium", "medium", "high"];

export function News2Section() {
  const { t } = useTranslation();
  return (
    <>
      {Object.values(NEWS2_PARAMETERS).map((parameter) => (
        <News2ParameterCard key={parameter.fieldName} parameter={parameter} />
      ))}
      <Card icon="speedometer-outline" title={t("rules.news2.bands")}>
        {BANDS.map((band) => (
          <View key={band} accessible style={styles.band}>
            <BandPill news2Band={band} />
            <AppText size="small">{t(`rules.news2.band.${band}`, RULE_VALUES)}</AppText>
          </View>
        ))}
      </Card>
      <Card icon="alert-circle-outline" title={t("rules.news2.limitsTitle")}>
        <BulletList items={t("rules.news2.limits", { ...RULE_VALUES, returnObjects: true })} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  band: { alignItems: "flex-start", gap: SPACING.xs },
});
