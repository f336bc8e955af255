import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/theme";
import { AppText } from "./AppText";

/** A label with its value at the end of the row, or below it if both do not fit. */
export function ValueRow({ label, value, isBlank, isUserText }) {
  return (
    <View accessible style={styles.row}>
      <AppText size="small" isSecondary style={styles.text}>
        {label}
      </AppText>
      <AppText
        size="small"
        isBold={!isBlank}
        isSecondary={isBlank}
        isUserText={isUserText}
        style={styles.text}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
  text: { maxWidth: "100%" },
});
