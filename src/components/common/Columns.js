import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/theme";
import { useLayout } from "../../hooks/useLayout";

/**
 * Two columns when wide, otherwise one. `start` and `end` stay mounted on rotation. `startFooter`
 * is last in one column and below `start` in two.
 */
export function Columns({ start, end, startFooter }) {
  const { isWide } = useLayout();
  const columnStyle = [styles.column, isWide && styles.wideColumn];
  return (
    <View style={[styles.column, isWide && styles.row]}>
      <View style={columnStyle}>
        {start}
        {isWide && startFooter}
      </View>
      <View style={columnStyle}>
        {end}
        {!isWide && startFooter}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  column: { gap: SPACING.md },
  wideColumn: { flex: 1 },
});
