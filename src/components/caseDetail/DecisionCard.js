import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING, SYMBOL_SIZES } from "../../constants/theme";
import { useLayout } from "../../hooks/useLayout";
import { useTheme } from "../../hooks/useTheme";
import { formatDateTime } from "../../i18n/formatDate";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { LevelBadge } from "../common/LevelBadge";
import { StatePill } from "../common/StatePill";
import { CaseHeading } from "../result/CaseHeading";

function LevelSummary({ caption, level }) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.level}>
      <LevelBadge level={level} size={SYMBOL_SIZES.md} />
      <View style={styles.levelText}>
        <AppText size="caption" isSecondary>
          {caption}
        </AppText>
        <AppText size="small" isBold>
          {t(`level.name.${level}`)}
        </AppText>
      </View>
    </View>
  );
}

export function DecisionCard({ record: { triageCase, evaluation, decision } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow } = useLayout();

  return (
    <Card>
      <CaseHeading triageCase={triageCase} accessory={<StatePill state={triageCase.state} />} />
      <View
        style={[
          styles.levels,
          !isNarrow && styles.levelRow,
          { backgroundColor: colors.background },
        ]}
      >
        <LevelSummary caption={t("level.suggested")} level={evaluation.suggestedLevel} />
        {!isNarrow && <Icon name="arrow-forward" />}
        <LevelSummary caption={t("level.final")} level={decision.finalLevel} />
      </View>
      {decision.overrideReason !== null && (
        <View accessible>
          <AppText size="caption" isSecondary>
            {t("caseDetail.overrideReason")}
          </AppText>
          <AppText isUserText>{decision.overrideReason}</AppText>
        </View>
      )}
      <AppText size="caption" isSecondary>
        {t("caseDetail.decidedAt", { time: formatDateTime(t, decision.decidedAt) })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  levels: { gap: SPACING.sm, borderRadius: RADIUS.control, padding: SPACING.md },
  levelRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  level: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, flexShrink: 1 },
  levelText: { flexShrink: 1 },
});
