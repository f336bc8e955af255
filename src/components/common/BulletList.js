import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/theme";
import { AppText } from "./AppText";

const BULLET = "•";

export function BulletList({ items }) {
  return (
    <View role="list" style={styles.list}>
      {items.map((item) => (
        <View key={item} role="listitem" style={styles.item}>
          <AppText aria-hidden size="small" isSecondary>
            {BULLET}
          </AppText>
          <AppText size="small" style={styles.text}>
            {item}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs },
  item: { flexDirection: "row", gap: SPACING.sm },
  text: { flex: 1 },
});
