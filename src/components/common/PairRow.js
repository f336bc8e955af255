import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/theme";
import { useLayout } from "../../hooks/useLayout";

/** Two cells side by side, or stacked when narrow. `startFlex` is relative to the end cell. */
export function PairRow({ start, end, startFlex = 1 }) {
  const { isNarrow } = useLayout();
  return (
    <View style={[styles.pair, !isNarrow && styles.row]}>
      <View style={!isNarrow && { flex: startFlex }}>{start}</View>
      {(end || !isNarrow) && <View style={!isNarrow && styles.endCell}>{end}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: SPACING.md },
  row: { flexDirection: "row" },
  endCell: { flex: 1 },
});
