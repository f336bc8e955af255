import { I18nManager } from "react-native";

/** Returns the layoutDirection service. As on a phone, a change applies at the next start. */
export function createFakeLayoutDirection({ isInitiallyRightToLeft, isLocked }) {
  let isStoredRightToLeft = isInitiallyRightToLeft;

  return {
    isRightToLeft: () => I18nManager.isRTL,
    setRightToLeft(isRightToLeft) {
      if (!isLocked) {
        isStoredRightToLeft = isRightToLeft;
      }
    },

    /** Simulates the native start-up. Libraries read the direction from I18nManager too. */
    applyStoredDirection() {
      I18nManager.isRTL = isStoredRightToLeft;
    },
  };
}
