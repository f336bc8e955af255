import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../constants/theme";
import { useLayout } from "../../hooks/useLayout";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { LinkButton } from "../common/LinkButton";

/** `prompts` is a result of formatPrompts, and `link` is an optional { label, onPress }. */
export const PromptCard = memo(function PromptCard({ title, prompts, link }) {
  const { colors, tones } = useTheme();
  const { isTextOnly } = useLayout();

  if (prompts.length === 0) {
    return null;
  }
  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, borderColor: tones.warning.text }]}
    >
      {!isTextOnly && <Icon name="eye-outline" color={tones.warning.text} style={styles.icon} />}
      <View style={styles.content}>
        <AppText role="heading" isBold>
          {title}
        </AppText>
        {prompts.map((prompt) => (
          <AppText key={prompt} size="small" isSecondary>
            {prompt}
          </AppText>
        ))}
        {link && <LinkButton {...link} style={styles.link} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: SPACING.md,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    padding: SPACING.md,
  },
  icon: { marginTop: SPACING.xxs },
  content: { flex: 1, gap: SPACING.xs },
  link: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
