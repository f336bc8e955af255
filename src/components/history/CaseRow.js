import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../constants/theme";
import { useLayout } from "../../hooks/useLayout";
import { useServices } from "../../hooks/useServices";
import { useTheme } from "../../hooks/useTheme";
import { formatLevelPair, formatList } from "../../i18n/caseText";
import { formatShortDateTime } from "../../i18n/formatDate";
import { AppText } from "../common/AppText";
import { LevelBadge } from "../common/LevelBadge";
import { StatePill } from "../common/StatePill";
import { Touchable } from "../common/Touchable";

function CaptionedLevel({ caption, level }) {
  return (
    <View style={styles.inline}>
      <AppText size="caption" isSecondary>
        {caption}
      </AppText>
      <LevelBadge level={level} />
    </View>
  );
}

/** An item of listCases. `hasReason` adds its override reason. */
export function CaseRow({ item, isSelected, hasReason, ...touchableProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getCurrentTime } = useServices();
  const { fontScale } = useLayout();
  const date = formatShortDateTime(t, item.createdAt, getCurrentTime());
  const reason = hasReason ? item.overrideReason : null;
  const levels = formatLevelPair(t, item);
  const labelParts = [item.label, t(`caseState.${item.state}`), levels, date, reason];

  return (
    <Touchable
      testID="case-row"
      aria-label={formatList(t, labelParts.filter(Boolean))}
      accessibilityState={{ selected: isSelected }}
      style={[
        styles.card,
        {
          backgroundColor: colors.surface,
          borderColor: isSelected ? colors.primary : colors.surface,
        },
      ]}
      {...touchableProps}
    >
      <View style={styles.line}>
        <AppText isBold isUserText style={[styles.label, { flexBasis: 120 * fontScale }]}>
          {item.label}
        </AppText>
        <StatePill state={item.state} />
      </View>
      <View style={styles.line}>
        <AppText size="caption" isSecondary>
          {date}
        </AppText>
        <View style={styles.inline}>
          <CaptionedLevel caption={t("level.suggested")} level={item.suggestedLevel} />
          <CaptionedLevel caption={t("level.final")} level={item.finalLevel} />
        </View>
      </View>
      {reason !== null && (
        <AppText
          size="small"
          isUserText
          style={[styles.reason, { borderTopColor: colors.divider }]}
        >
          {reason}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, borderWidth: 2, borderRadius: RADIUS.card, padding: SPACING.md },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.xs,
  },
  inline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.sm,
    maxWidth: "100%",
  },
  label: { flexGrow: 1, flexShrink: 1 },
  reason: { borderTopWidth: 1, paddingTop: SPACING.sm },
});
