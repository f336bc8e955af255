import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/theme";
import { isAdult } from "../../engine/conditions";
import { sumNews2Parts } from "../../engine/news2";
import { ADULT_MIN_AGE, NEWS2_PARAMETERS } from "../../engine/thresholds";
import { formatFieldValue } from "../../i18n/caseText";
import { formatNews2Sentence } from "../../i18n/evaluationText";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { PointsBadge } from "../common/PointsBadge";
import { ValueRow } from "../common/ValueRow";
import { BandPill } from "./BandPill";
import { RangeBar } from "./RangeBar";

function Total({ evaluation }) {
  const { t } = useTranslation();
  const { news2Total, news2Parts, news2Band } = evaluation;

  return (
    <View style={styles.total}>
      <BandPill news2Band={news2Band} />
      <View
        accessible
        role="img"
        aria-label={formatNews2Sentence(t, evaluation)}
        style={styles.total}
      >
        {news2Total === null && (
          <AppText size="small" isSecondary>
            {t("news2.atLeast")}
          </AppText>
        )}
        <AppText size="display" isBold>
          {sumNews2Parts(news2Parts)}
        </AppText>
      </View>
    </View>
  );
}

function ParameterRow({ parameter: { fieldName, ranges }, value, points }) {
  const { t } = useTranslation();
  return (
    <View testID={`news2-${fieldName}`} style={styles.row}>
      <View style={styles.value}>
        <ValueRow
          label={t(`field.${fieldName}.label`)}
          value={formatFieldValue(t, fieldName, value)}
          isBlank={value === null}
        />
        {ranges && value !== null && <RangeBar fieldName={fieldName} value={value} />}
      </View>
      <PointsBadge points={points} />
    </View>
  );
}

export function News2Card({ record: { triageCase, evaluation } }) {
  const { t } = useTranslation();

  if (!isAdult(triageCase.ageYears)) {
    return (
      <Card
        icon="pulse-outline"
        title={t("news2.name")}
        accessory={<BandPill news2Band={evaluation.news2Band} isChild />}
      >
        <AppText size="small" isSecondary>
          {t("news2.adultsOnly", { age: ADULT_MIN_AGE })}
        </AppText>
      </Card>
    );
  }
  return (
    <Card
      icon="pulse-outline"
      title={t("news2.name")}
      accessory={<Total evaluation={evaluation} />}
    >
      {Object.entries(NEWS2_PARAMETERS).map(([partName, parameter]) => (
        <ParameterRow
          key={partName}
          parameter={parameter}
          value={triageCase[parameter.fieldName]}
          points={evaluation.news2Parts[partName]}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  total: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    maxWidth: "100%",
  },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  value: { flex: 1 },
});
