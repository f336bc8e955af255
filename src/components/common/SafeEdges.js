import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "../../hooks/useTheme";

/** Pads its content clear of the side insets and, where requested, the top or bottom inset. */
export function SafeEdges({ hasTop, hasBottom, style, children }) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { isRightToLeft } = useTheme();
  // Insets are physical sides, and padding follows the layout direction.
  const padding = {
    paddingTop: hasTop ? top : 0,
    paddingBottom: hasBottom ? bottom : 0,
    paddingStart: isRightToLeft ? right : left,
    paddingEnd: isRightToLeft ? left : right,
  };
  return <View style={[style, padding]}>{children}</View>;
}
