import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

/** A radio group of { value, label, accessibilityLabel? } options. */
export function SegmentedControl({ label, options, value, hasError, onChange, style }) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.group,
        { borderColor: hasError ? colors.error : colors.outline, backgroundColor: colors.surface },
        style,
      ]}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel ?? option.label}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              index > 0 && { borderStartWidth: 1, borderStartColor: colors.divider },
              isSelected && { backgroundColor: colors.primary },
            ]}
          >
            <AppText
              size="small"
              isBold
              isCentered
              color={isSelected ? colors.onPrimary : colors.secondaryText}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", borderWidth: 1, borderRadius: RADIUS.control, overflow: "hidden" },
  segment: { flex: 1, justifyContent: "center", padding: SPACING.xs },
});
