import { StyleSheet, View } from "react-native";

import { ICON_SIZES, RADIUS, SYMBOL_SIZES } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

// The ESI decision points. The NEWS2 floor is not one of them and has an arrow.
const STEP_LETTERS = { lifesaving: "A", highRisk: "B", resources: "C", dangerZone: "D" };

export function StepMarker({ ruleId, isActive }) {
  const { colors, tones } = useTheme();
  const { fill, text } = isActive
    ? { fill: colors.primary, text: colors.onPrimary }
    : tones.neutral;
  return (
    <View style={[styles.marker, { backgroundColor: fill }]}>
      {ruleId in STEP_LETTERS ? (
        <AppText size="caption" isBold color={text} allowFontScaling={false}>
          {STEP_LETTERS[ruleId]}
        </AppText>
      ) : (
        <Icon name="arrow-up" size={ICON_SIZES.sm} color={text} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: SYMBOL_SIZES.sm,
    height: SYMBOL_SIZES.sm,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
  },
});
