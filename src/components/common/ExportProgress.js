import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "./AppText";

export function ExportProgress({ progress: { exportedCount, totalCount } }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const label = t("export.progress", { exportedCount, totalCount });

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={exportedCount}
      style={styles.progress}
    >
      <AppText size="small" isSecondary>
        {label}
      </AppText>
      <View style={[styles.track, { backgroundColor: tones.neutral.fill }]}>
        <View style={{ flexGrow: exportedCount / totalCount, backgroundColor: colors.primary }} />
        <View style={{ flexGrow: 1 - exportedCount / totalCount }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  track: { flexDirection: "row", height: 6, borderRadius: RADIUS.round, overflow: "hidden" },
});
