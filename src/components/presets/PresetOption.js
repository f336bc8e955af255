import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/theme";
import { getDecidingStep } from "../../engine/rulePath";
import { formatNews2Total } from "../../i18n/evaluationText";
import { AppText } from "../common/AppText";
import { CheckMark } from "../common/CheckMark";
import { LevelBadge } from "../common/LevelBadge";
import { Touchable } from "../common/Touchable";

export function PresetOption({ record: { nameKey, evaluation }, isSelected, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onPress} style={styles.row}>
      <CheckMark isChecked={isSelected} />
      <View style={styles.text}>
        <AppText isBold>{t(nameKey)}</AppText>
        <AppText size="caption" isSecondary>
          {t("compare.summary", {
            news2: formatNews2Total(t, evaluation),
            rule: t(`rule.${getDecidingStep(evaluation).ruleId}.title`),
          })}
        </AppText>
      </View>
      <LevelBadge level={evaluation.suggestedLevel} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.sm },
  text: { flex: 1 },
});
