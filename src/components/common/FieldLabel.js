import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/theme";
import { AppText } from "./AppText";

/** The static label above a control; `accessory` is at the end of its row. */
export const FieldLabel = memo(function FieldLabel({ accessory, children }) {
  return (
    <View style={styles.row}>
      <AppText size="small" isBold style={styles.text}>
        {children}
      </AppText>
      {accessory}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  text: { maxWidth: "100%" },
});
