import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LAYOUT, RADIUS, SPACING } from "../../constants/theme";
import { useAccessibilityFocus } from "../../hooks/useAccessibilityFocus";
import { useKeyboardOverlap } from "../../hooks/useKeyboardOverlap";
import { useLayout } from "../../hooks/useLayout";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "./AppText";

// The library's own backdrop, background and handle have English accessibility labels.
function Backdrop(props) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t("common.closeDialog")}
      accessibilityHint={t("common.closeDialogHint")}
    />
  );
}

function Background({ style }) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function Handle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.outline }]} />;
}

/**
 * A bottom sheet that is open while it is mounted. Android's back button dismisses it. If the
 * keyboard shortens it, it scrolls to `inputOffset`, the position of its text input.
 */
export function Sheet({ title, inputOffset, onDismiss, children }) {
  const scrollRef = useRef(null);
  const isKeyboardVisible = useKeyboardOverlap() > 0;
  const insets = useSafeAreaInsets();
  const { width } = useLayout();
  const titleRef = useAccessibilityFocus(true);

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  const scrollToInput = () => {
    if (isKeyboardVisible) {
      scrollRef.current.scrollTo({ y: inputOffset, animated: false });
    }
  };

  return (
    <BottomSheet
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      enablePanDownToClose
      keyboardBlurBehavior="restore"
      topInset={insets.top}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onClose={onDismiss}
      style={{
        marginHorizontal: Math.max(insets.left, insets.right, (width - LAYOUT.columnMaxWidth) / 2),
      }}
    >
      <BottomSheetScrollView
        ref={scrollRef}
        onLayout={scrollToInput}
        keyboardShouldPersistTaps="handled"
      >
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onDismiss}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}
        >
          <AppText ref={titleRef} role="heading" size="heading" isBold>
            {title}
          </AppText>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: { borderTopStartRadius: RADIUS.sheet, borderTopEndRadius: RADIUS.sheet },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginVertical: SPACING.md,
    borderRadius: RADIUS.round,
  },
  content: { paddingHorizontal: SPACING.lg, gap: SPACING.md },
});
