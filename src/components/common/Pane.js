import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { PaneWidthContext } from "../../hooks/useLayout";
import { useTheme } from "../../hooks/useTheme";

/**
 * A part of the window, whose content is laid out for `width`. `innerSide` ("start", "end" or
 * null) borders another pane, so it needs no safe-area inset.
 */
export function Pane({ width, innerSide, style, children }) {
  const insets = useSafeAreaInsets();
  const { isRightToLeft } = useTheme();
  const physicalSides = isRightToLeft
    ? { start: "right", end: "left" }
    : { start: "left", end: "right" };
  const paneInsets = innerSide ? { ...insets, [physicalSides[innerSide]]: 0 } : insets;

  return (
    <PaneWidthContext value={width}>
      <SafeAreaInsetsContext value={paneInsets}>
        <View style={style}>{children}</View>
      </SafeAreaInsetsContext>
    </PaneWidthContext>
  );
}
