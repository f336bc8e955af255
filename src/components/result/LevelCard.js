import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LEVEL_TONES, RADIUS, SINGLE_LINE_MAX_FONT_SCALE, SPACING } from "../../constants/theme";
import { LEVELS } from "../../engine/caseFields";
import { formatSuggestedLevel } from "../../i18n/caseText";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";

function LevelScale({ selectedLevel }) {
  return (
    <View aria-hidden style={styles.scale}>
      {LEVELS.map((level) => (
        <View key={level} style={styles.scaleStep}>
          <View
            style={[
              styles.scaleBar,
              { backgroundColor: LEVEL_TONES[level].fill },
              level !== selectedLevel && styles.inactiveBar,
            ]}
          />
          <AppText
            size="caption"
            isCentered
            isBold={level === selectedLevel}
            isSecondary={level !== selectedLevel}
          >
            {level}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function LevelCard({ level }) {
  const { t } = useTranslation();
  const { fill, text } = LEVEL_TONES[level];

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={formatSuggestedLevel(t, level)}
        style={[styles.chip, { backgroundColor: fill }]}
      >
        <AppText size="level" isBold color={text} allowFontScaling={false}>
          {level}
        </AppText>
        <View style={styles.name}>
          <AppText size="small" color={text}>
            {t("level.suggestedLevel")}
          </AppText>
          <AppText
            size="display"
            isBold
            color={text}
            maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
          >
            {t(`level.name.${level}`)}
          </AppText>
        </View>
      </View>
      <View style={styles.footer}>
        <LevelScale selectedLevel={level} />
        <AppText size="small" isSecondary>
          {t("result.suggestionOnly")}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  chip: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.lg,
    borderTopStartRadius: RADIUS.card,
    borderTopEndRadius: RADIUS.card,
    paddingHorizontal: SPACING.lg,
  },
  name: { maxWidth: "100%", paddingVertical: SPACING.sm },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.xs },
  scale: { flexDirection: "row", gap: SPACING.xs },
  scaleStep: { flex: 1, gap: SPACING.xxs },
  scaleBar: { height: 6, borderRadius: RADIUS.round },
  inactiveBar: { opacity: 0.3 },
});
