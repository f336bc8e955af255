import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppMark } from "../components/common/AppMark";
import { AppText } from "../components/common/AppText";
import { Icon } from "../components/common/Icon";
import { Pane } from "../components/common/Pane";
import { SafeEdges } from "../components/common/SafeEdges";
import { Touchable } from "../components/common/Touchable";
import { TAB_ROLE } from "../constants/accessibility";
import {
  ICON_SIZES,
  LAYOUT,
  SINGLE_LINE_MAX_FONT_SCALE,
  SPACING,
  SYMBOL_SIZES,
} from "../constants/theme";
import { useTheme } from "../hooks/useTheme";

const TAB_ICONS = { Home: "home", History: "time", Rules: "book", Settings: "settings" };

function Tab({ name, isSelected, onPress, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = isSelected ? colors.primary : colors.secondaryText;
  const icon = isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`;

  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, style]}
    >
      <Icon name={icon} size={ICON_SIZES.lg} color={color} />
      <AppText
        size="caption"
        isBold={isSelected}
        isCentered
        color={color}
        maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
      >
        {t(`tab.${name}`)}
      </AppText>
    </Touchable>
  );
}

/** The bottom bar on a phone, and the side rail on a tablet. */
export function TabBar({ state, navigation, isRail }) {
  const { colors } = useTheme();
  const isHomeSelected = state.routes[state.index].name === "Home";
  const surfaceStyle = { backgroundColor: colors.surface, borderColor: colors.divider };
  const tabs = state.routes.map(({ key, name }, index) => (
    <Tab
      key={key}
      name={name}
      isSelected={index === state.index}
      onPress={() => navigation.navigate(name)}
      style={isRail ? styles.railTab : styles.barTab}
    />
  ));

  if (!isRail) {
    return (
      <SafeEdges hasBottom style={[styles.bar, surfaceStyle]}>
        <View role="tablist" style={styles.barTabs}>
          {tabs}
        </View>
      </SafeEdges>
    );
  }
  return (
    <Pane width={LAYOUT.railWidth} innerSide="end" style={[styles.rail, surfaceStyle]}>
      {/* Continues the header, whose colour the status bar's text is chosen for. */}
      <SafeEdges
        hasTop
        style={{ backgroundColor: isHomeSelected ? colors.surface : colors.header }}
      />
      <SafeEdges hasBottom>
        <View style={styles.mark}>
          <AppMark size={SYMBOL_SIZES.md} />
        </View>
        <View role="tablist" style={styles.railTabs}>
          {tabs}
        </View>
      </SafeEdges>
    </Pane>
  );
}

const styles = StyleSheet.create({
  tab: { alignItems: "center", justifyContent: "center" },
  bar: { borderTopWidth: 1 },
  barTabs: { flexDirection: "row" },
  barTab: { flex: 1, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  rail: { borderEndWidth: 1 },
  railTabs: { width: LAYOUT.railWidth },
  railTab: { minHeight: 64 },
  mark: { alignItems: "center", paddingVertical: SPACING.md },
});
