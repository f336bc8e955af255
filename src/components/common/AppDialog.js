import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Modal, Portal } from "react-native-paper";

import { RADIUS, SPACING } from "../../constants/theme";
import { useAccessibilityFocus } from "../../hooks/useAccessibilityFocus";
import { useTheme } from "../../hooks/useTheme";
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
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t("common.closeDialog")}
        style={[styles.overlay, { paddingBottom: keyboardHeight + SPACING.lg }]}
        contentContainerStyle={[styles.dialog, { backgroundColor: colors.surface }]}
      >
        <View role="dialog" aria-label={title} style={styles.frame}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <DialogTitle title={title} />
            {children}
          </ScrollView>
          <ButtonRow>{buttons}</ButtonRow>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: "center", padding: SPACING.lg },
  dialog: { width: "100%", maxWidth: 440, maxHeight: "100%", borderRadius: RADIUS.sheet },
  frame: { flexShrink: 1, padding: SPACING.xl, gap: SPACING.lg },
  content: { gap: SPACING.md },
});
