import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../constants/theme";
import { NUMBER_FIELDS } from "../../engine/caseFields";
import { formatFieldNumber } from "../../engine/caseForm";
import { useLayout } from "../../hooks/useLayout";
import { useTheme } from "../../hooks/useTheme";
import { formatFieldValue, formatList } from "../../i18n/caseText";
import { AppText } from "../common/AppText";

function formatShortValue(t, fieldName, value) {
  if (value === null) {
    return "–";
  }
  if (fieldName === "spo2" || fieldName === "onOxygen") {
    return formatFieldValue(t, fieldName, value);
  }
  return fieldName in NUMBER_FIELDS ? formatFieldNumber(fieldName, value) : value;
}

export function VitalTile({ fieldName, value, isDeciding }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { isNarrow } = useLayout();
  const labelParts = [t(`field.${fieldName}.label`), formatFieldValue(t, fieldName, value)];

  return (
    <View
      accessible
      role="img"
      aria-label={formatList(
        t,
        isDeciding ? [...labelParts, t("practice.decidingValue")] : labelParts,
      )}
      style={[
        styles.tile,
        isNarrow && styles.wideTile,
        isDeciding
          ? { backgroundColor: tones.info.fill, borderColor: colors.primary }
          : { backgroundColor: colors.background, borderColor: colors.background },
      ]}
    >
      <AppText size="caption" isSecondary isCentered>
        {t(`field.${fieldName}.short`)}
      </AppText>
      <AppText isBold isCentered>
        {formatShortValue(t, fieldName, value)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // Four tiles fit in a row, or two when narrow.
  tile: {
    flexGrow: 1,
    flexBasis: "21%",
    borderWidth: 2,
    borderRadius: RADIUS.control,
    paddingVertical: SPACING.xs,
  },
  wideTile: { flexBasis: "40%" },
});
