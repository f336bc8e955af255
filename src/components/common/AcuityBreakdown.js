import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { CountRow } from "./CountRow";

/** A headline figure, and `rows` of { acuity, label, count, onPress? } as a bar and as text. */
export function AcuityBreakdown({ figure, caption, rows }) {
  const { acuityColors } = useTheme();
  return (
    <Card style={styles.card}>
      <View accessible style={styles.headline}>
        <AppText size="figure" isBold>
          {figure}
        </AppText>
        <AppText size="small" isSecondary style={styles.caption}>
          {caption}
        </AppText>
      </View>
      <View aria-hidden style={styles.bar}>
        {rows
          .filter(({ count }) => count > 0)
          .map(({ acuity, count }) => (
            <View
              key={acuity}
              style={[styles.segment, { flexGrow: count, backgroundColor: acuityColors[acuity] }]}
            />
          ))}
      </View>
      <View>
        {rows.map((row) => (
          <CountRow key={row.acuity} {...row} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  headline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.sm,
  },
  caption: { maxWidth: "100%" },
  bar: { flexDirection: "row", gap: SPACING.xxs },
  segment: { height: 10, minWidth: 10, borderRadius: RADIUS.round },
});
