import { ScrollView, StyleSheet, View } from "react-native";

import { TAB_ROLE } from "../../constants/accessibility";
import { CENTERED_COLUMN, SPACING } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "./AppText";
import { SafeEdges } from "./SafeEdges";
import { Touchable } from "./Touchable";

/** Underlined tabs of { value, label } options. They scroll sideways if they do not fit. */
export function FilterTabs({ options, value, onChange }) {
  const { colors } = useTheme();
  return (
    <SafeEdges
      style={[styles.bar, { backgroundColor: colors.surface, borderBottomColor: colors.divider }]}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        <View role="tablist" style={styles.tabList}>
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={option.value}
                role={TAB_ROLE}
                aria-selected={isSelected}
                onPress={() => onChange(option.value)}
                style={[styles.tab, isSelected && { borderBottomColor: colors.primary }]}
              >
                <AppText
                  size="small"
                  isCentered
                  isBold={isSelected}
                  color={isSelected ? colors.primary : colors.secondaryText}
                >
                  {option.label}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </SafeEdges>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  scroll: CENTERED_COLUMN,
  content: { flexGrow: 1 },
  tabList: { flexDirection: "row", flexGrow: 1 },
  tab: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
    borderBottomWidth: 3,
    borderBottomColor: "transparent",
  },
});
