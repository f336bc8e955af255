import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/theme";
import { AppText } from "./AppText";
import { LevelBadge } from "./LevelBadge";

/** A condition and the level that it gives. */
export function OutcomeRow({ text, level }) {
  return (
    <View accessible style={styles.row}>
      <AppText size="small" style={styles.text}>
        {text}
      </AppText>
      <LevelBadge level={level} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
});
