import { StyleSheet, View } from "react-native";

import { ICON_SIZES, SPACING } from "../../constants/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

export function Footnote({ icon, text, isCentered }) {
  return (
    <View style={[styles.row, isCentered && styles.centered]}>
      <Icon name={icon} size={ICON_SIZES.sm} />
      <AppText size="caption" isSecondary style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  centered: { justifyContent: "center" },
  text: { flexShrink: 1 },
});
