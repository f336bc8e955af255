import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/theme";

/** Stretches buttons across a row, and wraps those that do not fit. */
export function ButtonRow({ children }) {
  const buttons = Children.toArray(children);
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <View key={button.key} style={[styles.cell, buttons.length === 2 && styles.pairCell]}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.md, rowGap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: "100%" },
  // Gives two short labels the same width.
  pairCell: { minWidth: "44%" },
});
