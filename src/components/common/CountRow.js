import { StyleSheet, View } from "react-native";

import { ACUITY_APPEARANCES } from "../../constants/acuityAppearances";
import { SPACING } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** A row of an AcuityBreakdown. With `onPress` it is a button that ends in a chevron. */
export function CountRow({ acuity, label, count, onPress }) {
  const { acuityColors } = useTheme();
  const Container = onPress ? Touchable : View;

  return (
    <Container accessible onPress={onPress} style={styles.row}>
      <Icon name={ACUITY_APPEARANCES[acuity].icon} color={acuityColors[acuity]} />
      <AppText size="small" style={styles.label}>
        {label}
      </AppText>
      <AppText isBold>{count}</AppText>
      {onPress && <Icon name="chevron-forward" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, paddingVertical: SPACING.sm },
  label: { flex: 1 },
});
