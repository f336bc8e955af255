import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/theme";
import { getDecidingFieldNames } from "../../engine/practice/feedback";
import { formatAge, formatComplaint, formatList } from "../../i18n/caseText";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { VitalTile } from "./VitalTile";

const TILE_FIELD_NAMES = [
  "respRate",
  "spo2",
  "onOxygen",
  "systolicBp",
  "heartRate",
  "tempC",
  "consciousness",
  "pain",
];

export function StoryCard({ entry: { scenarioId, triageCase, evaluation }, isAnswered }) {
  const { t } = useTranslation();
  const decidingFieldNames = isAnswered ? getDecidingFieldNames(evaluation) : [];
  const hasBlankTile = TILE_FIELD_NAMES.some((fieldName) => triageCase[fieldName] === null);

  return (
    <Card>
      <View>
        <AppText role="heading" isBold>
          {formatList(t, [
            formatComplaint(t, triageCase.complaint),
            formatAge(t, triageCase.ageYears),
          ])}
        </AppText>
        <AppText size="small">{t(`scenario.${scenarioId}.story`)}</AppText>
      </View>
      <View style={styles.tiles}>
        {TILE_FIELD_NAMES.map((fieldName) => (
          <VitalTile
            key={fieldName}
            fieldName={fieldName}
            value={triageCase[fieldName]}
            isDeciding={decidingFieldNames.includes(fieldName)}
          />
        ))}
      </View>
      {hasBlankTile && (
        <AppText size="caption" isSecondary>
          {t("practice.blankLegend")}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
});
