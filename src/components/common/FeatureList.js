import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/theme";
import { useLayout } from "../../hooks/useLayout";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { IconCircle } from "./IconCircle";

/** A card of { icon, title, message } items. */
export function FeatureList({ items }) {
  const { isTextOnly } = useLayout();
  return (
    <Card style={styles.card}>
      {items.map(({ icon, title, message }) => (
        <View key={title} accessible style={styles.item}>
          {!isTextOnly && <IconCircle name={icon} />}
          <View style={styles.text}>
            <AppText isBold>{title}</AppText>
            <AppText size="small" isSecondary>
              {message}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  item: { flexDirection: "row", gap: SPACING.md },
  text: { flex: 1 },
});
