import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Portal, Snackbar } from "react-native-paper";

import { LAYOUT, RADIUS } from "../../constants/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useKeyboardOverlap } from "../../hooks/useKeyboardOverlap";
import { useTheme } from "../../hooks/useTheme";
import { hideToast, useToastStore } from "../../stores/toastStore";
import { AppText } from "./AppText";

const BASE_DURATION_MS = 2000;
const DURATION_PER_CHARACTER_MS = 70;
// Clears the action bar and the tab bar.
const BOTTOM_OFFSET = 80;

function ToastMessage({ message }) {
  const { tones } = useTheme();
  const keyboardOverlap = useKeyboardOverlap();
  useAnnouncement(message);

  return (
    <Portal>
      <Snackbar
        visible
        duration={BASE_DURATION_MS + message.length * DURATION_PER_CHARACTER_MS}
        onDismiss={hideToast}
        testID="toast"

        accessibilityLiveRegion="none"
        wrapperStyle={[styles.wrapper, { bottom: keyboardOverlap + BOTTOM_OFFSET }]}
        style={styles.snackbar}
      >
        <AppText size="small" color={tones.inverse.text}>
          {message}
        </AppText>
      </Snackbar>
    </Portal>
  );
}

/** Each toast mounts a new portal, which puts it above an open dialog or sheet. */
export function Toast() {
  const { t } = useTranslation();
  const toast = useToastStore((state) => state.toast);
  return toast && <ToastMessage key={toast.id} message={t(toast.messageKey)} />;
}

const styles = StyleSheet.create({
  wrapper: { maxWidth: LAYOUT.columnMaxWidth, alignSelf: "center", pointerEvents: "none" },
  snackbar: { borderRadius: RADIUS.control },
});
