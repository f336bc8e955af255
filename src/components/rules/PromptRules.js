import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/theme";
import { PROMPT_RULES } from "../../engine/promptThresholds";
import { formatCondition } from "../../i18n/ruleText";
import { AppText } from "../common/AppText";
import { BulletList } from "../common/BulletList";
import { AgeLimitTable } from "./AgeLimitTable";

export function PromptRules() {
  const { t } = useTranslation();
  return (
    <>
      {Object.entries(PROMPT_RULES).map(([code, { minLevel, conditions }]) => (
        <View key={code} style={styles.prompt}>
          <AppText role="heading" size="small" isBold>
            {t(`prompt.${code}.question`)}
          </AppText>
          <AppText size="caption" isSecondary>
            {t("rules.promptLevels", { minLevel })}
          </AppText>
          {code === "highRiskCheck" ? (
            <AgeLimitTable />
          ) : (
            <BulletList items={conditions.map((condition) => formatCondition(t, condition))} />
          )}
        </View>
      ))}
      <AppText size="caption" isSecondary>
        {t("rules.promptSources")}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: SPACING.xs },
});
