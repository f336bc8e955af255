import { ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { LAYOUT, SPACING } from "../../constants/theme";
import { SafeEdges } from "./SafeEdges";

// Keeps the rest of the focused field and its message above the keyboard.
const KEYBOARD_PROPS = { bottomOffset: 72, keyboardShouldPersistTaps: "handled" };

/**
 * The scrolling body of a screen: a centred column of cards. Set `hasBottomInset` where neither
 * an ActionBar nor the tab bar is below it.
 */
export function ScreenScroll({ ref, contentRef, hasInputs, hasColumns, hasBottomInset, children }) {
  const Container = hasInputs ? KeyboardAwareScrollView : ScrollView;
  const maxWidth = hasColumns ? LAYOUT.contentMaxWidth : LAYOUT.columnMaxWidth;
  return (
    <Container ref={ref} style={styles.scroll} {...(hasInputs && KEYBOARD_PROPS)}>
      <SafeEdges hasBottom={hasBottomInset}>
        <View ref={contentRef} style={[styles.content, { maxWidth }]}>
          {children}
        </View>
      </SafeEdges>
    </Container>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: {
    width: "100%",
    alignSelf: "center",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    gap: SPACING.md,
  },
});
