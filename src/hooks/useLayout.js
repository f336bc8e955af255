import { createContext, useContext } from "react";
import { useWindowDimensions } from "react-native";

import { LAYOUT } from "../constants/theme";

// The width of the enclosing Pane in points, or null outside one.
export const PaneWidthContext = createContext(null);

/** Larger text counts as less width, so it gets the layout of a smaller screen. */
export function useLayout() {
  const { width: windowWidth, height, fontScale } = useWindowDimensions();
  const width = useContext(PaneWidthContext) ?? windowWidth;
  const scaledWidth = width / Math.max(fontScale, 1);
  return {
    width,
    fontScale,
    hasRail: windowWidth >= LAYOUT.railMinWidth,
    // Decorative icons give way to the text, so that words do not break.
    isTextOnly: scaledWidth <= LAYOUT.textOnlyMaxWidth,
    isNarrow: scaledWidth <= LAYOUT.narrowMaxWidth,
    isSplit: scaledWidth >= LAYOUT.splitMinWidth && height >= LAYOUT.splitMinHeight,
    isWide: scaledWidth >= LAYOUT.wideMinWidth,
  };
}
