import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SPACING } from "../../constants/theme";
import { findLevelChanges } from "../../engine/findLevelChanges";
import { compareAcuity } from "../../engine/compareAcuity";
import { formatLevelChange } from "../../i18n/evaluationText";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { LinkButton } from "../common/LinkButton";
import { OutcomeRow } from "../common/OutcomeRow";

const COLLAPSED_ROW_COUNT = 3;

export function LevelChangesCard({ record: { triageCase, evaluation } }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const changes = useMemo(() => findLevelChanges(triageCase), [triageCase]);
  const visibleChanges = isExpanded ? changes : changes.slice(0, COLLAPSED_ROW_COUNT);
  const hasLessUrgentChange = changes.some(
    (change) => compareAcuity(change.suggestedLevel, evaluation.suggestedLevel) === "lower",
  );

  return (
    <Card icon="swap-horizontal-outline" title={t("levelChanges.title")}>
      {visibleChanges.map((change) => (
        <OutcomeRow
          key={`${change.fieldName}=${change.fieldValue}`}
          text={formatLevelChange(t, change)}
          level={change.suggestedLevel}
        />
      ))}
      {!hasLessUrgentChange && (
        <AppText size="small" isSecondary>
          {t("levelChanges.noneLessUrgent")}
        </AppText>
      )}
      {changes.length > COLLAPSED_ROW_COUNT && (
        <LinkButton
          label={
            isExpanded
              ? t("levelChanges.showFewer")
              : t("levelChanges.showAll", { total: changes.length })
          }
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.link}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: -SPACING.md },
});
