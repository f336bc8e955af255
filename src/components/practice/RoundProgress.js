import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LAYOUT, RADIUS, SPACING } from "../../constants/theme";
import { ROUND_LENGTH } from "../../engine/practice/generateRound";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useLayout } from "../../hooks/useLayout";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "../common/AppText";
import { SafeEdges } from "../common/SafeEdges";

export function RoundProgress({ caseIndex, roundCode }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { isNarrow } = useLayout();
  const position = t("practice.position", { number: caseIndex + 1, total: ROUND_LENGTH });
  useAnnouncement(position);

  return (
    <SafeEdges
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.divider }]}
    >
      <View style={styles.row}>
        <AppText size="caption" isSecondary>
          {position}
        </AppText>
        {!isNarrow && (
          <View aria-hidden style={styles.segments}>
            {Array.from({ length: ROUND_LENGTH }, (_, index) => (
              <View
                key={index}
                style={[
                  styles.segment,
                  { backgroundColor: index <= caseIndex ? colors.primary : tones.neutral.fill },
                ]}
              />
            ))}
          </View>
        )}
        <AppText size="caption" isSecondary>
          {t("practice.round", { roundCode })}
        </AppText>
      </View>
    </SafeEdges>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    alignSelf: "center",
    width: "100%",
    maxWidth: LAYOUT.contentMaxWidth,
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  segments: { flex: 1, flexDirection: "row", gap: SPACING.xxs },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.round },
});
