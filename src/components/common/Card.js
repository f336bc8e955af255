import { StyleSheet, View } from "react-native";

import { CARD_SHADOW, RADIUS, SPACING } from "../../constants/theme";
import { useLayout } from "../../hooks/useLayout";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

/** A surface with an optional title row; `accessory` is at the end of that row. */
export function Card({ title, icon, accessory, style, children }) {
  const { colors } = useTheme();
  const { isTextOnly } = useLayout();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }, style]}>
      {title !== undefined && (
        <View style={styles.header}>
          <View style={styles.title}>
            {icon && !isTextOnly && <Icon name={icon} color={colors.primary} />}
            <AppText role="heading" size={icon ? "title" : "body"} isBold style={styles.titleText}>
              {title}
            </AppText>
          </View>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.lg, gap: SPACING.md, boxShadow: CARD_SHADOW },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  title: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, maxWidth: "100%" },
  titleText: { flexShrink: 1 },
});
