import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Modal, Portal } from "react-native-paper";

import { LAYOUT, RADIUS, SPACING } from "../../constants/theme";
import { useAccessibilityFocus } from "../../hooks/useAccessibilityFocus";
import { useKeyboardOverlap } from "../../hooks/useKeyboardOverlap";
import { useLayout } from "../../hooks/useLayout";
import { useTheme } from "../../hooks/useTheme";
import { registerOpenDialog } from "../../stores/dialogStore";
import { AppText } from "./AppText";
import { ButtonRow } from "./ButtonRow";

function DialogTitle({ title }) {
  const titleRef = useAccessibilityFocus(true);
  return (
    <AppText ref={titleRef} role="heading" size="heading" isBold>
      {title}
    </AppText>
  );
}

/** A dialog that is open while it is mounted. `buttons` is an array of keyed AppButtons. */
export function AppDialog({ title, buttons, onDismiss, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isTextOnly } = useLayout();
  const keyboardOverlap = useKeyboardOverlap();
  // Paper's iOS Surface applies width and maxWidth to different views, so the width is computed.
  const width = Math.min(LAYOUT.dialogMaxWidth, useWindowDimensions().width - 2 * SPACING.lg);
  // Above the keyboard, or with very large text, fixed buttons would leave no room for an input.
  const areButtonsFixed = keyboardOverlap === 0 && !isTextOnly;
  const buttonRow = <ButtonRow>{buttons}</ButtonRow>;

  useEffect(() => registerOpenDialog(), []);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t("common.closeDialog")}
        style={[styles.overlay, { paddingBottom: keyboardOverlap + SPACING.lg }]}
        contentContainerStyle={[styles.dialog, { width, backgroundColor: colors.surface }]}
      >
        <View role="dialog" aria-label={title} style={styles.frame}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <DialogTitle title={title} />
            {children}
            {!areButtonsFixed && buttonRow}
          </ScrollView>
          {areButtonsFixed && buttonRow}
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: "center", padding: SPACING.lg },
  dialog: { maxHeight: "100%", borderRadius: RADIUS.sheet },
  frame: { flexShrink: 1, padding: SPACING.xl, gap: SPACING.lg },
  content: { gap: SPACING.md },
});
